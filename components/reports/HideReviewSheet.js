import { hideReview } from '../../hooks/useReports';
import { t } from '../../i18n';
import { announceDecision } from './announceDecision';
import HideSheet from './HideSheet';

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
