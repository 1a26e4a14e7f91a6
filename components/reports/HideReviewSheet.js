import { hideReview, usePendingHide } from '../../hooks/useReports';
import { describeError, t } from '../../i18n';
import PendingWrite from '../PendingWrite';
import { announceDecision } from './announceDecision';
import HideSheet from './HideSheet';

/** A moderator's hide of a review, while it waits or after it was refused. */
export function PendingHide({ reviewId }) {
  const entry = usePendingHide(reviewId);
  return (
    <PendingWrite
      entry={entry}
      refusal={entry?.state === 'failed' ? describeError(entry.error) : undefined}
    />
  );
}

/** Lets a moderator hide the review in a `useSelection`, whether or not anyone reported it. */
export default function HideReviewSheet({ selection: { selected: review, isOpen, close } }) {
  if (!review) return null;
  return (
    <HideSheet
      key={review.id}
      targetType="review"
      visible={isOpen}
      onHide={(reason) => announceDecision(hideReview(review, reason), t('reports.queue.done.hide'))}
      onClose={close}
    />
  );
}
