import { useRef } from 'react';
import { useOnline } from '../../hooks/useApi';
import { useSubmissionForm } from '../../hooks/useSubmissionForm';
import { t } from '../../i18n';
import { haptics } from '../../utils/haptics';
import Button from '../Button';
import Card from '../Card';
import DraftNotice from '../DraftNotice';
import FormField from '../FormField';
import Notice from '../Notice';
import Screen from '../Screen';
import Section from '../Section';
import IdentityFields from './IdentityFields';
import PhotoSlots from './PhotoSlots';

/**
 * The screen that sends a product in, corrects it, or answers a moderator's `question`. `instead` takes its place,
 * but never once the shopper has begun. See `useSubmissionForm` for the other props.
 */
export default function SubmissionForm({
  title,
  submitTitle = t('requests.form.submit'),
  question,
  notice,
  instead,
  ...options
}) {
  const { form, photoSlots, startOver, send } = useSubmissionForm(options);
  const {
    errors: { root: failure, ...problems },
    isSubmitting,
    isSubmitted,
  } = form.formState;
  const isOnline = useOnline();
  const page = useRef(null);
  if (instead && !form.draft.isEdited && !isSubmitting && !isSubmitted) return instead;

  function showProblems({ photos }) {
    haptics.warning();
    if (photos) page.current?.scrollTo({ y: 0 });
  }

  const footer = (
    <>
      {failure && <Notice tone="failed" message={failure.message} />}
      <Button
        icon="paper-plane-outline"
        title={submitTitle}
        busy={isSubmitting}
        disabled={photoSlots.isBusy}
        onPress={() => form.handleSubmit(send, showProblems)()}
      />
    </>
  );

  return (
    <Screen title={title} backTo="/requests" footer={footer} scrollProps={{ ref: page }}>
      {Object.keys(problems).length > 0 && <Notice tone="failed" message={t('requests.form.problems')} />}
      {!isOnline && (
        <Notice tone="waiting" icon="cloud-offline-outline" message={t('requests.form.offline')} />
      )}
      {notice}
      <DraftNotice form={form} onDiscard={startOver} />
      {Boolean(question) && (
        <Card>
          <Notice tone="progress" title={t('requests.detail.question')} message={question} />
          <FormField multiline control={form.control} name="reply" label={t('requests.fields.reply')} />
        </Card>
      )}
      <PhotoSlots control={form.control} slots={photoSlots} />
      <Section card icon="pricetag-outline" title={t('requests.form.details')}>
        <FormField
          control={form.control}
          name="barcode"
          variant="code"
          label={t('requests.fields.barcode')}
          hint={t('requests.form.barcodeHint')}
          inputMode="numeric"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('name')}
        />
        <IdentityFields form={form} />
      </Section>
    </Screen>
  );
}
