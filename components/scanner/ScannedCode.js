import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { startScan } from '../../services/scanner/currentScan';
import { colors, radii, space } from '../../utils/theme';
import Button from '../Button';
import Icon from '../Icon';
import Text from '../Text';
import BarcodeForm from './BarcodeForm';

/** The digits that were looked up, to compare with the pack and correct. */
export default function ScannedCode({ code }) {
  const [isEditing, setIsEditing] = useState(false);

  function check(corrected) {
    setIsEditing(false);
    startScan(corrected);
  }

  if (isEditing) {
    return <BarcodeForm autoFocus digits={code.digits} label={t('scan.manual.corrected')} onCode={check} />;
  }
  return (
    <View style={styles.code}>
      <Icon name="barcode-outline" size={24} color="supporting" />
      <Text variant="code" selectable style={styles.digits}>
        {code.digits}
      </Text>
      <Button
        compact
        variant="quiet"
        title={t('common.edit')}
        label={t('scan.manual.edit')}
        onPress={() => setIsEditing(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  code: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.button,
    backgroundColor: colors.inset,
  },
  digits: { flexGrow: 1 },
});
