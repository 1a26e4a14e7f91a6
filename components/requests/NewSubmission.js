import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { SYMBOLOGIES } from '../../domain/barcode';
import { keysOfSubmission } from '../../domain/request';
import { discardWrite, useHoldWrite, usePendingWrites } from '../../hooks/useOutbox';
import { requestIdOf, useOwnRequestFor } from '../../hooks/useRequests';
import { submissionOf } from '../../hooks/useSubmissionForm';
import { t } from '../../i18n';
import { toastError } from '../../stores/toast';
import Screen from '../Screen';
import NothingToEdit from './NothingToEdit';
import RequestPage from './RequestPage';
import SubmissionForm from './SubmissionForm';
import UnsentRequestCard from './UnsentRequestCard';

// With the shopper still waiting at the form, a request that is not needed gives way to the reason why.
function leave({ entry, status, error }) {
  if (status !== 'failed') return router.dismissTo('/requests?submitted=yes');
  if (!['duplicate_open_request', 'already_verified'].includes(error.code))
    return router.dismissTo('/requests');

  const { product, request } = error.details;
  toastError(error);
  router.replace(product ? `/product/${product.id}` : `/requests/${request.id}`);
  return discardWrite(entry.id);
}

/** The form for a new request. A second attempt at a barcode opens the first instead. */
export function FirstAttempt({
  start,
  draftName = `request/${keysOfSubmission(start)[0] ?? 'new'}`,
  notice,
}) {
  const { unsent, request, isChecking } = useOwnRequestFor(start);
  const unsentPage = unsent && (
    <Screen title={t('requests.detail.title')} backTo="/requests">
      <UnsentRequestCard entry={unsent} />
    </Screen>
  );
  return (
    <SubmissionForm
      title={t('requests.form.title')}
      start={start}
      draftName={draftName}
      notice={notice}
      instead={request && !isChecking ? <Redirect href={`/requests/${request.id}`} /> : unsentPage}
      queue={(values, form) => form.queue('request.create', values)}
      onQueued={leave}
    />
  );
}

function UnsentEdit({ entryId }) {
  const entries = usePendingWrites('request.create');
  // Remembered, because saving the form replaces the entry.
  const [entry] = useState(() => entries.find(({ id, state }) => id === entryId && state !== 'sent'));
  useHoldWrite(entry?.id);
  if (!entry) return <NothingToEdit title={t('requests.form.title')} />;

  // Under the same request id, it corrects the request if an earlier try arrived after all.
  const queue = (values, form) =>
    form.queue('request.create', { ...values, requestId: requestIdOf(entry) }, { replaces: entryId });
  return (
    <SubmissionForm
      title={t('requests.form.title')}
      start={entry.payload}
      draftName={`request/unsent/${entryId}`}
      queue={queue}
      onQueued={leave}
    />
  );
}

/**
 * The Submission Form for a scanned `barcode`, for the outbox's `entry` that is still unsent, or for sending a
 * rejected request `again`.
 */
export default function NewSubmission({ entry, again, barcode = '', symbology, name, brand, categoryId }) {
  if (entry) return <UnsentEdit key={entry} entryId={entry} />;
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
