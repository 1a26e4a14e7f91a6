import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useCategories } from '../../hooks/useCatalog';
import { t } from '../../i18n';
import { sizes, space } from '../../utils/theme';
import FieldError from '../FieldError';
import FormField from '../FormField';
import PillBar from '../PillBar';
import QueryView from '../QueryView';
import Skeleton from '../Skeleton';
import Text from '../Text';

function CategoryField({ control }) {
  const categories = useCategories();
  const { field, fieldState } = useController({ control, name: 'categoryId' });
  const label = t('requests.fields.categoryId');
  const options = categories.items.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <View style={styles.field}>
      <Text variant="labelSmall">{label}</Text>
      <QueryView compact query={categories} skeleton={<Skeleton height={sizes.touch} />}>
        {() => <PillBar wrap label={label} options={options} value={field.value} onChange={field.onChange} />}
      </QueryView>
      <FieldError message={fieldState.error && t('errors.field.choose')} />
    </View>
  );
}

/** A product's name, brand and category, in a shopper's form or a moderator's. */
export default function IdentityFields({ form }) {
  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label={t('requests.fields.name')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('brand')}
      />
      <FormField
        control={form.control}
        name="brand"
        label={t('requests.fields.brand')}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <CategoryField control={form.control} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xxs },
});
