import { Redirect, router } from 'expo-router';
import { SYMBOLOGIES } from '../../domain/barcode';
import { keysOfSubmission } from '../../domain/request';
import { queueWrite, usePendingWrites } from '../../hooks/useOutbox';
import { useOwnRequestFor } from '../../hooks/useRequests';
import { submissionOf } from '../../hooks/useSubmissionForm';
import { t } from '../../i18n';
import Screen from '../Screen';
import NothingToEdit from './NothingToEdit';
import RequestPage from './RequestPage';
import SubmissionForm from './SubmissionForm';
import UnsentRequestCard from './UnsentRequestCard';

function CreateForm({ replaces, ...form }) {
  return (
    <SubmissionForm
      title={t('requests.form.title')}
      queue={(values) => queueWrite('request.create', values, { replaces })}
      onQueued={() => router.dismissTo('/requests')}
      {...form}
    />
  );
}

// A second attempt at a barcode opens the first.
function FirstAttempt({ start }) {
  const { unsent, request, isChecking } = useOwnRequestFor(start);
  if (request && !isChecking) return <Redirect href={`/requests/${request.id}`} />;
  if (unsent) {
    return (
      <Screen title={t('requests.detail.title')} backTo="/requests">
        <UnsentRequestCard entry={unsent} />
      </Screen>
    );
  }
  return <CreateForm start={start} draftName={`request/${keysOfSubmission(start)[0] ?? 'new'}`} />;
}

function UnsentEdit({ entryId }) {
  const entry = usePendingWrites('request.create').find(
    ({ id, state }) => id === entryId && state !== 'sent',
  );
  if (!entry) return <NothingToEdit title={t('requests.form.title')} />;
  return <CreateForm start={entry.payload} draftName={`request/unsent/${entryId}`} replaces={entryId} />;
}

/**
 * The Submission Form for a scanned `barcode`, for the outbox's `entry` that is still unsent, or for sending a
 * rejected request `again`.
 */
export default function NewSubmission({ entry, again, barcode = '', symbology, name, brand, categoryId }) {
  if (entry) return <UnsentEdit entryId={entry} />;
  if (again) {
    return (
      <RequestPage id={again} title={t('requests.form.title')}>
        {(request) => <FirstAttempt start={submissionOf(request)} />}
      </RequestPage>
    );
  }
  const scannedAs = SYMBOLOGIES.includes(symbology) ? symbology : undefined;
  return <FirstAttempt start={{ barcode: String(barcode), symbology: scannedAs, name, brand, categoryId }} />;
}
