import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SKIN_TYPES, TAGS } from '../../domain/tags';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import FormField from '../FormField';
import PillBar from '../PillBar';
import IdentityFields from '../requests/IdentityFields';
import Text from '../Text';

const describeTag = (tag) => t(`skin.${SKIN_TYPES.includes(tag) ? 'skinType' : 'concerns'}.options.${tag}`);

/** The fields of a listing that staff write. */
export default function ProductFields({ form }) {
  const { field: tags } = useController({ control: form.control, name: 'tags' });
  return (
    <>
      <IdentityFields form={form} />
      <FormField
        multiline
        optional
        control={form.control}
        name="ingredients"
        label={t('requests.fields.ingredients')}
      />
      <View style={styles.field}>
        <Text variant="labelSmall">{t('requests.fields.tags')}</Text>
        <PillBar
          wrap
          mode="multiple"
          label={t('requests.fields.tags')}
          options={TAGS.map((tag) => ({ value: tag, label: describeTag(tag) }))}
          value={tags.value}
          onChange={tags.onChange}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xxs },
});
