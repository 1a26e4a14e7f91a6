import { listChanges } from '../../domain/request';
import { queueWrite, usePendingWrites } from '../../hooks/useOutbox';
import { submissionOf } from '../../hooks/useSubmissionForm';
import { t } from '../../i18n';
import { goBack } from '../../utils/navigation';
import NothingToEdit from './NothingToEdit';
import SubmissionForm from './SubmissionForm';

const EDITABLE = ['barcode', 'name', 'brand', 'categoryId', 'photos'];

/** Answers a moderator's question, starting from an earlier answer if that is still unsent. */
export default function ReplyForm({ request }) {
  const { id, version, status, moderatorNote } = request;
  const title = t('requests.form.editTitle');
  const unsent = usePendingWrites('request.edit').find(({ payload }) => payload.id === id);
  if (status !== 'needs_info' || unsent?.state === 'sent') return <NothingToEdit title={title} />;

  function queue(values, form) {
    if (values.reply || listChanges(submissionOf(request), values, EDITABLE).length > 0) {
      return queueWrite('request.edit', { ...values, id, version }, { replaces: unsent?.id });
    }
    form.setError('reply', { message: t('requests.form.nothingChanged') }, { shouldFocus: true });
    return false;
  }

  return (
    <SubmissionForm
      title={title}
      question={moderatorNote}
      start={unsent?.payload ?? submissionOf(request)}
      draftName={`request/reply/${id}/${unsent?.id ?? version}`}
      queue={queue}
      onQueued={() => goBack(`/requests/${id}`)}
    />
  );
}
