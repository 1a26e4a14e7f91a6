import { StyleSheet, View } from 'react-native';
import { printedBarcode } from '../../domain/barcode';
import { useAnnouncement } from '../../hooks/useScreen';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import Card from '../Card';
import Icon from '../Icon';
import IconWell from '../IconWell';
import Text from '../Text';

function BarcodeCard({ barcode, onPress }) {
  const digits = printedBarcode(barcode);
  // A key does not say whether the pack printed it in full or as UPC-E.
  const shortDigits = printedBarcode(barcode, 'upc_e');
  return (
    <Card row {...(onPress && { onPress, label: t('photoScan.check', { digits }) })}>
      <IconWell icon="barcode-outline" size={40} />
      <View style={styles.digits}>
        <Text variant="code">{digits}</Text>
        {shortDigits !== digits && (
          <Text variant="caption">{t('photoScan.shortForm', { digits: shortDigits })}</Text>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="chevron" />}
    </Card>
  );
}

/** The digits to compare with the pack. When there are several codes, each is a button. */
export default function FoundBarcodes({ barcodes, onChoose }) {
  const count = barcodes.length;
  useAnnouncement(t('photoScan.found', { count }));
  return (
    <View style={styles.found}>
      <View style={styles.words}>
        <Text variant="strong">{t('photoScan.found', { count })}</Text>
        <Text variant="supporting">{t('photoScan.compare', { count })}</Text>
      </View>
      {barcodes.map((barcode) => (
        <BarcodeCard
          key={barcode}
          barcode={barcode}
          onPress={count > 1 ? () => onChoose(barcode) : undefined}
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
