import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  BATCHES_LIMIT,
  BATCH_LENGTH_LIMIT,
  WARNING_KINDS,
  WARNING_TEXT_LIMIT,
  isFullRecall,
  settleBatches,
  warningFields,
} from '../../domain/warning';
import { useDraftForm } from '../../hooks/useForms';
import { useFormScroll } from '../../hooks/useLayout';
import { useStaffWrite } from '../../hooks/useStaffProduct';
import { t } from '../../i18n';
import { goBack } from '../../utils/navigation';
import Button from '../Button';
import Card from '../Card';
import ChoiceList from '../ChoiceList';
import DraftNotice from '../DraftNotice';
import FormField from '../FormField';
import Notice from '../Notice';
import Screen from '../Screen';
import Text from '../Text';
import FormProblems from './FormProblems';
import StaffWriteState from './StaffWriteState';

const listBatches = (lines) =>
  settleBatches(
    lines
      .split(/[\n,;|]/)
      .map((batch) => batch.trim())
      .filter(Boolean),
  );

const formSchema = z.object({
  ...warningFields,
  batches: z
    .string()
    .transform(listBatches)
    .refine((batches) => warningFields.batches.safeParse(batches).success),
  sourceUrl: z
    .string()
    .transform((url) => url.trim() || null)
    .pipe(warningFields.sourceUrl),
});

/** Corrects a product's `warning`, or issues a new one that starts from `suggested` (`{ kind, batches }`). */
export default function WarningForm({ product, warning, suggested }) {
  const action = warning ? 'correct' : 'issue';
  const { kind, text = '', batches, sourceUrl } = warning ?? suggested;
  const form = useDraftForm(formSchema, {
    name: `staff-warning/${warning?.id ?? product.id}`,
    start: {
      kind: WARNING_KINDS.includes(kind) ? kind : null,
      text,
      batches: batches.join('\n'),
      sourceUrl: sourceUrl ?? '',
    },
    emptiesOnQueue: !warning,
  });
  const { control } = form;
  const write = useStaffWrite('staff.changeWarning', { ...product, warningId: warning?.id }, form);
  const { page, anchor, showError, showTop } = useFormScroll();
  const { field: kindField, fieldState } = useController({ control, name: 'kind' });
  const typedBatches = listBatches(useWatch({ control, name: 'batches' }));
  const takesBadge = product.verified && isFullRecall({ kind: kindField.value, batches: typedBatches });
  const editor = `/staff/products/${product.id}`;

  const save = (body) =>
    write.send(
      { action, body },
      {
        message: t(`staff.warning.done.${action}`),
        onTaken: () => goBack(editor),
        onRefused: showTop,
      },
    );
  const footer = (
    <>
      {takesBadge && <Notice tone="waiting" icon="shield-outline" message={t('staff.warning.takesBadge')} />}
      <FormProblems control={control} />
      <Button
        title={t(`staff.warning.${action}Action`)}
        busy={form.formState.isSubmitting}
        onPress={() => form.handleSubmit(save, showError)()}
      />
    </>
  );

  return (
    <Screen
      title={t(`staff.warning.${action}Title`)}
      backTo={editor}
      footer={footer}
      scrollProps={{ ref: page }}
    >
      <StaffWriteState entry={write.entry} />
      <DraftNotice form={form} />
      <Card ref={anchor('kind')}>
        <Text variant="serifTitle" heading={2}>
          {product.name}
        </Text>
        <ChoiceList
          label={t('staff.fields.kind')}
          options={WARNING_KINDS.map((value) => ({
            value,
            label: t(`staff.warning.kinds.${value}`),
            hint: t(`staff.warning.kindHints.${value}`),
          }))}
          value={kindField.value}
          onChange={kindField.onChange}
          error={fieldState.error?.message}
        />
      </Card>
      <Card>
        <FormField
          multiline
          control={control}
          name="text"
          label={t('staff.fields.text')}
          hint={t('staff.warning.textHint')}
          limit={WARNING_TEXT_LIMIT}
        />
        <FormField
          multiline
          optional
          control={control}
          name="batches"
          variant="code"
          autoCapitalize="characters"
          autoCorrect={false}
          label={t('staff.fields.batches')}
          hint={t('staff.warning.batchesHint')}
          error={
            form.formState.errors.batches &&
            t('staff.warning.batchesError', { count: BATCHES_LIMIT, length: BATCH_LENGTH_LIMIT })
          }
        />
        <FormField
          optional
          control={control}
          name="sourceUrl"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          label={t('staff.fields.sourceUrl')}
          hint={t('staff.warning.sourceHint')}
          error={form.formState.errors.sourceUrl && t('staff.warning.sourceError')}
        />
      </Card>
    </Screen>
  );
}
