import { REQUEST_PHOTO_LIMIT } from '../../domain/request';
import { useMarkSeen } from '../../hooks/useRequests';
import { t } from '../../i18n';
import Divider from '../Divider';
import Notice from '../Notice';
import Section from '../Section';
import PhotoGrid from './PhotoGrid';
import QueueStanding from './QueueStanding';
import RequestSummary from './RequestSummary';
import StepTracker from './StepTracker';
import Timeline from './Timeline';
import UnsentRequestCard from './UnsentRequestCard';

function Outcome({ request: { status, moderatorNote, productId } }) {
  if (status === 'approved') return <Notice tone="done" message={t('requests.detail.verified')} />;
  if (status === 'rejected') {
    return <Notice tone="failed" title={t('requests.detail.reason')} message={moderatorNote} />;
  }
  const viewProduct = { title: t('requests.viewProduct'), href: `/product/${productId}` };
  return (
    <>
      {status === 'needs_info' && (
        <Notice tone="progress" title={t('requests.detail.question')} message={moderatorNote} />
      )}
      {productId && <Notice tone="done" message={t('requests.detail.listed')} action={viewProduct} />}
    </>
  );
}

/** A request as its owner follows it. `unsentReply` is their edit while it is in the outbox. */
export default function RequestDetail({ request, unsentReply }) {
  useMarkSeen(request);
  return (
    <>
      <RequestSummary request={request}>
        <Divider />
        <StepTracker status={request.status} />
      </RequestSummary>
      <Outcome request={request} />
      {unsentReply && <UnsentRequestCard entry={unsentReply} />}
      {request.queue && <QueueStanding queue={request.queue} />}
      <Timeline events={request.events} />
      <Section card icon="images-outline" title={t('requests.fields.photoUrls')}>
        <PhotoGrid urls={request.photoUrls} columns={REQUEST_PHOTO_LIMIT} />
      </Section>
    </>
  );
}
