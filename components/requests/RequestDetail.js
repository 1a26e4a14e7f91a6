import { useState } from 'react';
import { REQUEST_PHOTO_LIMIT, isOpen } from '../../domain/request';
import { isListed } from '../../domain/verdict';
import { queueWrite, usePendingWrites } from '../../hooks/useOutbox';
import { cancelRequest, useMarkSeen, useRequestListing } from '../../hooks/useRequests';
import { t } from '../../i18n';
import { toastError } from '../../stores/toast';
import { goBack } from '../../utils/navigation';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import Divider from '../Divider';
import Notice from '../Notice';
import PendingWrite from '../PendingWrite';
import Screen from '../Screen';
import Section from '../Section';
import StaleNotice from '../StaleNotice';
import ListingNow from './ListingNow';
import PhotoGrid from './PhotoGrid';
import QueueStanding from './QueueStanding';
import RequestSummary from './RequestSummary';
import StepTracker from './StepTracker';
import Timeline from './Timeline';
import UnsentRequestCard from './UnsentRequestCard';

function Outcome({ request: { status, moderatorNote }, canFinish }) {
  if (status === 'approved')
    return <Notice tone="accent" icon="heart-outline" message={t('requests.detail.approved')} />;
  if (status === 'rejected') {
    return <Notice tone="failed" title={t('requests.detail.reason')} message={moderatorNote} />;
  }
  if (canFinish) return <Notice tone="progress" message={t('requests.detail.canFinish')} />;
  if (status === 'pending') return null;
  return <Notice tone="progress" title={t('requests.detail.question')} message={moderatorNote} />;
}

function nextStep({ id, status, productId }, { canFinish, mayAskAgain }) {
  if (canFinish) {
    const finish = () => queueWrite('request.finish', { id }).catch(toastError);
    return <Button icon="checkmark" title={t('requests.detail.finish')} onPress={finish} />;
  }
  if (status === 'pending') {
    const title = t('requests.form.correctTitle');
    return <Button variant="secondary" icon="create-outline" title={title} href={`/requests/${id}/edit`} />;
  }
  if (status === 'needs_info')
    return <Button title={t('requests.form.editTitle')} href={`/requests/${id}/edit`} />;
  if (status === 'rejected')
    return (
      mayAskAgain && <Button title={t('requests.detail.submitAgain')} href={`/requests/new?again=${id}`} />
    );
  return productId && <Button title={t('requests.viewProduct')} href={`/product/${productId}`} />;
}

function CancelButton({ request }) {
  const [isAsking, setIsAsking] = useState(false);
  const cancel = () => cancelRequest(request).then(() => goBack('/requests'), toastError);
  return (
    <>
      <Button variant="quiet" title={t('requests.cancel.action')} onPress={() => setIsAsking(true)} />
      <ConfirmSheet
        destructive
        visible={isAsking}
        title={t('requests.cancel.title')}
        message={t('requests.cancel.message')}
        confirmTitle={t('requests.cancel.confirm')}
        cancelTitle={t('requests.cancel.keep')}
        onConfirm={cancel}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

/** The screen on which its sender follows the request that `query` read. */
export default function RequestDetail({ query }) {
  const request = query.data;
  const { listing, mayAskAgain } = useRequestListing(request);
  const canFinish = request.canFinish && listing?.verdict === 'verified';
  useMarkSeen(request);
  const unsent = usePendingWrites('request.').find(
    ({ command, payload }) => payload.id === request.id && command !== 'request.seen',
  );

  return (
    <Screen
      title={t('requests.detail.title')}
      backTo="/requests"
      footer={!unsent && nextStep(request, { canFinish, mayAskAgain })}
      onRefresh={query.refetch}
    >
      <StaleNotice query={query} />
      <RequestSummary request={request}>
        <Divider />
        <StepTracker status={request.status} />
      </RequestSummary>
      <Outcome request={request} canFinish={canFinish} />
      {listing && (request.status === 'approved' || isListed(listing)) && <ListingNow listing={listing} />}
      {unsent?.command === 'request.cancel' && <Notice message={t('requests.cancel.underWay')} />}
      {unsent?.command === 'request.edit' ? (
        <UnsentRequestCard entry={unsent} />
      ) : (
        <PendingWrite entry={unsent} />
      )}
      {request.queue && <QueueStanding queue={request.queue} />}
      <Timeline events={request.events} />
      <Section card icon="images-outline" title={t('requests.fields.photoUrls')}>
        <PhotoGrid urls={request.photoUrls} columns={REQUEST_PHOTO_LIMIT} />
      </Section>
      {isOpen(request) && !unsent && <CancelButton request={request} />}
    </Screen>
  );
}
