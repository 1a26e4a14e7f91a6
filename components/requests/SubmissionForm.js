import { useRef } from 'react';
import { useOnline } from '../../hooks/useApi';
import { useDraft } from '../../hooks/useForms';
import { submissionDraftSchema, useSubmissionForm } from '../../hooks/useSubmissionForm';
import { t } from '../../i18n';
import { haptics } from '../../utils/haptics';
import Button from '../Button';
import Card from '../Card';
import FormField from '../FormField';
import Notice from '../Notice';
import Screen from '../Screen';
import Section from '../Section';
import SkeletonCards from '../SkeletonCards';
import IdentityFields from './IdentityFields';
import PhotoSlots from './PhotoSlots';

function LoadedForm({ title, question, ...options }) {
  const { form, photoSlots, isRestored, failure, startOver, send } = useSubmissionForm(options);
  const { errors, isSubmitting } = form.formState;
  const isOnline = useOnline();
  const page = useRef(null);

  function showProblems({ photos }) {
    haptics.warning();
    if (photos) page.current?.scrollTo({ y: 0 });
  }

  const footer = (
    <>
      {failure && <Notice tone="failed" message={failure} />}
      <Button
        icon="paper-plane-outline"
        title={t(question ? 'requests.form.send' : 'requests.form.submit')}
        busy={isSubmitting}
        disabled={photoSlots.isBusy}
        onPress={() => form.handleSubmit(send, showProblems)()}
      />
    </>
  );

  return (
    <Screen title={title} backTo="/requests" footer={footer} scrollProps={{ ref: page }}>
      {Object.keys(errors).length > 0 && <Notice tone="failed" message={t('requests.form.problems')} />}
      {!isOnline && (
        <Notice tone="waiting" icon="cloud-offline-outline" message={t('requests.form.offline')} />
      )}
      {isRestored && (
        <Notice
          message={t('requests.form.draft')}
          action={{ title: t('requests.form.startOver'), onPress: startOver }}
        />
      )}
      {question && (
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

/**
 * The screen that sends a product in, or answers a moderator's `question`. What is entered is kept under
 * `draftName`, so leaving loses nothing. See `useSubmissionForm` for the other props.
 */
export default function SubmissionForm({ draftName, ...props }) {
  const stored = useDraft(draftName, submissionDraftSchema);
  if (stored.isLoaded) return <LoadedForm key={draftName} stored={stored} {...props} />;
  return (
    <Screen title={props.title} backTo="/requests">
      <SkeletonCards />
    </Screen>
  );
}
