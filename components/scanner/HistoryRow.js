import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { entryHref } from '../../services/scanner/links';
import { formatAge } from '../../utils/dates';
import { radii, space } from '../../utils/theme';
import CapsuleRow from '../CapsuleRow';
import Card from '../Card';
import ItemLine from '../ItemLine';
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
    <Card label={label} href={entryHref(entry)} style={styles.row}>
      <ItemLine
        title={name ?? digits}
        leading={
          <Picture url={imageUrl} thumbnail size={60} radius={radii.md} fallbackIcon="barcode-outline" />
        }
      >
        <CapsuleRow>
          <OutcomeCapsule outcome={outcome} />
          {news && <StatusCapsule tone="ink" icon="notifications" label={news} />}
        </CapsuleRow>
        <Text variant="caption">{when}</Text>
      </ItemLine>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md },
});
