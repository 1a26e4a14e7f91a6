import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { barcodeText } from '../../domain/fields';
import { describeCode } from '../../domain/scannedCode';
import { useSchemaForm } from '../../hooks/useForms';
import { t } from '../../i18n';
import { sizes, space } from '../../utils/theme';
import Button from '../Button';
import FormField from '../FormField';

// All thirteen digits stay in view beside the button.
const DIGITS_SCALE = 1.3;

const schema = z.object({ barcode: barcodeText });

/** Manual entry. `onCode` hears only of valid codes, so an invalid one costs no request. */
export default function BarcodeForm({ digits = '', label, autoFocus, onCode }) {
  const { control, handleSubmit, reset } = useSchemaForm(schema, {
    defaultValues: { barcode: digits },
    mode: 'onSubmit',
  });
  const submit = handleSubmit(({ barcode }) => {
    Keyboard.dismiss();
    reset();
    onCode(describeCode(barcode));
  });

  return (
    <View style={styles.form}>
      <FormField
        control={control}
        name="barcode"
        label={label}
        hideLabel
        placeholder={t('scan.manual.placeholder')}
        maxFontSizeMultiplier={DIGITS_SCALE}
        inputMode="numeric"
        returnKeyType="done"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={autoFocus}
        maxLength={64}
        onSubmitEditing={submit}
        style={styles.field}
      />
      <Button compact title={t('scan.manual.check')} haptic={null} onPress={submit} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  field: { flex: 1 },
  button: { minHeight: sizes.header + space.xxs, paddingHorizontal: space.lg },
});
