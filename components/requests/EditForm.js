import { useState } from 'react';
import { listChanges } from '../../domain/request';
import { useHoldWrite, usePendingWrites } from '../../hooks/useOutbox';
import { editDraftName } from '../../hooks/useRequests';
import { submissionOf } from '../../hooks/useSubmissionForm';
import { t } from '../../i18n';
import { goBack } from '../../utils/navigation';
import Notice from '../Notice';
import { FirstAttempt } from './NewSubmission';
import NothingToEdit from './NothingToEdit';
import SubmissionForm from './SubmissionForm';

const EDITABLE = ['barcode', 'name', 'brand', 'categoryId', 'photos'];

/** Corrects a pending request or answers a moderator's question, starting from an edit that is still unsent. */
export default function EditForm({ request }) {
  const { id, version, status, moderatorNote } = request;
  const isAsked = status === 'needs_info';
  const edits = usePendingWrites('request.edit');
  // Remembered, because saving the form replaces the entry.
  const [unsent] = useState(() => edits.find(({ payload, state }) => payload.id === id && state !== 'sent'));
  useHoldWrite(unsent?.id);

  const title = t(isAsked ? 'requests.form.editTitle' : 'requests.form.correctTitle');
  const start = unsent?.payload ?? submissionOf(request);
  const draftName = unsent ? `request/reply/${id}/${unsent.id}` : editDraftName(id);
  if (status === 'approved') return <NothingToEdit title={title} />;
  if (status === 'rejected') {
    // Rejected before the edit was sent, so what was typed becomes a new request.
    const notice = (
      <Notice tone="failed" title={t('requests.form.rejectedMeanwhile')} message={moderatorNote} />
    );
    return <FirstAttempt start={start} draftName={draftName} notice={notice} />;
  }

  function queue(values, form) {
    if (values.reply || listChanges(submissionOf(request), values, EDITABLE).length > 0) {
      return form.queue('request.edit', { ...values, id, version }, { replaces: unsent?.id });
    }
    if (isAsked)
      form.setError('reply', { message: t('requests.form.nothingChanged') }, { shouldFocus: true });
    else form.setError('root', { message: t('requests.form.nothingCorrected') });
    return null;
  }

  return (
    <SubmissionForm
      title={title}
      submitTitle={t(isAsked ? 'requests.form.send' : 'requests.form.correct')}
      question={isAsked && moderatorNote}
      notice={!isAsked && <Notice icon="list-outline" message={t('requests.form.keepsPlace')} />}
      start={start}
      draftName={draftName}
      queue={queue}
      onQueued={() => goBack(`/requests/${id}`)}
    />
  );
}
