import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useScreen';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import Card from '../Card';
import Icon from '../Icon';
import IconWell from '../IconWell';
import Text from '../Text';

function CodeCard({ code: { digits, pack }, onPress }) {
  const batch = pack?.batch && t('photoScan.batch', pack);
  const label = [t('photoScan.check', { digits }), batch].filter(Boolean).join(', ');
  return (
    <Card row {...(onPress && { onPress, label })}>
      <IconWell icon={pack ? 'qr-code-outline' : 'barcode-outline'} size={40} />
      <View style={styles.digits}>
        <Text variant="code">{digits}</Text>
        {batch && <Text variant="caption">{batch}</Text>}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="chevron" />}
    </Card>
  );
}

/** The digits to compare with the pack. When there are several codes, each is a button. */
export default function FoundBarcodes({ codes, onChoose }) {
  const count = codes.length;
  useAnnouncement(t('photoScan.found', { count }));
  return (
    <View style={styles.found}>
      <View style={styles.words}>
        <Text variant="strong">{t('photoScan.found', { count })}</Text>
        <Text variant="supporting">{t('photoScan.compare', { count })}</Text>
      </View>
      {codes.map((code) => (
        <CodeCard
          key={`${code.digits} ${code.pack?.batch}`}
          code={code}
          onPress={count > 1 ? () => onChoose(code) : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  found: { gap: space.md },
  words: { gap: space.xxs },
  digits: { flex: 1 },
});
