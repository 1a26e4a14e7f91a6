import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { entryHref } from '../../services/scanner/links';
import { formatAge } from '../../utils/dates';
import { radii, space } from '../../utils/theme';
import Card from '../Card';
import Icon from '../Icon';
import Picture from '../Picture';
import StatusCapsule from '../StatusCapsule';
import Text from '../Text';
import OutcomeCapsule from './OutcomeCapsule';

export default function HistoryRow({ entry }) {
  const { digits, name, outcome, imageUrl, scannedAt, isWaiting, isUnseen } = entry;
  const when = t(isWaiting ? 'scan.history.waiting' : 'scan.history.scanned', { age: formatAge(scannedAt) });
  const news = isUnseen && t('scan.history.unseen');
  const label = [name ?? digits, t(`scan.outcomes.${outcome}`), news, when].filter(Boolean).join(', ');

  return (
    <Card row label={label} href={entryHref(entry)} style={styles.row}>
      <Picture url={imageUrl} thumbnail size={60} radius={radii.md} fallbackIcon="barcode-outline" />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {name ?? digits}
        </Text>
        <View style={styles.capsules}>
          <OutcomeCapsule outcome={outcome} />
          {news && <StatusCapsule plain tone="ink" label={news} />}
        </View>
        <Text variant="caption">{when}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="chevron" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md },
  words: { flex: 1, gap: space.xs },
  capsules: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
