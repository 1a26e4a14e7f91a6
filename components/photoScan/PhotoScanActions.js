import { StyleSheet, View } from 'react-native';
import { isTransient } from '../../domain/errors';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import Button from '../Button';

function mainAction({ status, barcodes, error, retry }, onConfirm) {
  if (status === 'found' && barcodes.length === 1) {
    return { title: t('photoScan.confirm'), icon: 'checkmark', onPress: () => onConfirm(barcodes[0]) };
  }
  if (status === 'failed' && isTransient(error)) {
    return { title: t('common.retry'), icon: 'refresh', onPress: retry };
  }
  return null;
}

export default function PhotoScanActions({ scan, onConfirm, onCancel }) {
  if (scan.status === 'reading') {
    return <Button variant="secondary" title={t('common.cancel')} onPress={onCancel} />;
  }

  const main = mainAction(scan, onConfirm);
  return (
    <View style={styles.actions}>
      {main && <Button {...main} />}
      <Button
        variant={main || scan.status === 'found' ? 'secondary' : 'primary'}
        icon="images-outline"
        title={t(scan.status === 'idle' ? 'photoScan.choose' : 'photoScan.chooseAnother')}
        onPress={scan.choosePhoto}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm },
});
