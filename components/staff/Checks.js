import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { CHECKS } from '../../domain/product';
import { useKeys } from '../../hooks/useKeys';
import { t } from '../../i18n';
import PillBar from '../PillBar';
import Text from '../Text';

/** What the moderator compared with the pack, as the form's `checks`. Shoppers see it, so none starts ticked. */
export default function Checks({ control, withKeys = false }) {
  const { value, onChange } = useController({ control, name: 'checks' }).field;
  const toggle = (check) =>
    onChange(value.includes(check) ? value.filter((other) => other !== check) : [...value, check]);
  useKeys(withKeys ? Object.fromEntries(CHECKS.map((check, index) => [index + 1, () => toggle(check)])) : {});

  return (
    <View>
      <Text variant="labelSmall">{t('verdict.compared')}</Text>
      <PillBar
        wrap
        mode="multiple"
        label={t('verdict.compared')}
        options={CHECKS.map((check) => ({ value: check, label: t(`verdict.checks.${check}`) }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
