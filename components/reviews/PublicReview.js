import { t } from '../../i18n';
import IconButton from '../IconButton';
import PendingReport from '../reports/PendingReport';
import ReviewCard from './ReviewCard';

/** Somebody else's review, with the button that opens its options. */
export default function PublicReview({ review, inset, onOptions }) {
  const label = t('reviews.options', { name: review.displayName ?? t('reviews.formerUser') });
  return (
    <ReviewCard
      review={review}
      inset={inset}
      action={
        <IconButton icon="ellipsis-horizontal" color="meta" label={label} onPress={() => onOptions(review)} />
      }
    >
      <PendingReport targetId={review.id} />
    </ReviewCard>
  );
}
