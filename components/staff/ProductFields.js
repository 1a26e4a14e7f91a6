import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SKIN_TYPES, TAGS } from '../../domain/tags';
import { useCategories } from '../../hooks/useCatalog';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import FormField from '../FormField';
import Notice from '../Notice';
import PillBar from '../PillBar';
import IdentityFields from '../requests/IdentityFields';
import Text from '../Text';

const LISTING_FIELDS = ['name', 'brand', 'categoryId', 'ingredients'];

const describeTag = (tag) => t(`skin.${SKIN_TYPES.includes(tag) ? 'skinType' : 'concerns'}.options.${tag}`);

// The listing changed under a field that the moderator had typed in. Saving would replace its value.
function Conflict({ form, name }) {
  const theirs = form.draft.conflicts[name];
  const category = useCategories().items.find(({ id }) => id === theirs);
  const field = t(`staff.fields.${name}`);
  return (
    <Notice
      tone="waiting"
      icon="git-compare-outline"
      title={t('staff.conflict.title', { field })}
      message={(name === 'categoryId' ? category?.name : theirs) || t('staff.conflict.empty')}
      action={{
        title: t('staff.conflict.use'),
        label: `${t('staff.conflict.use')}: ${field}`,
        onPress: () => form.setValue(name, theirs),
      }}
    />
  );
}

/** The fields of a listing that staff write, in a `useDraftForm`. `anchor` comes from `useFormScroll`. */
export default function ProductFields({ form, anchor }) {
  const { field: tags } = useController({ control: form.control, name: 'tags' });
  return (
    <>
      {LISTING_FIELDS.filter((name) => name in form.draft.conflicts).map((name) => (
        <Conflict key={name} form={form} name={name} />
      ))}
      <View ref={anchor('categoryId')} style={styles.identity}>
        <IdentityFields form={form} />
      </View>
      <FormField
        multiline
        optional
        control={form.control}
        name="ingredients"
        label={t('staff.fields.ingredients')}
      />
      <View style={styles.field}>
        <Text variant="labelSmall">{t('staff.fields.tags')}</Text>
        <PillBar
          wrap
          mode="multiple"
          label={t('staff.fields.tags')}
          options={TAGS.map((tag) => ({ value: tag, label: describeTag(tag) }))}
          value={tags.value}
          onChange={tags.onChange}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { gap: space.md },
  field: { gap: space.xxs },
});
