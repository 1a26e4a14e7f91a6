import { StyleSheet, View } from 'react-native';
import { useToggleHelpful } from '../../hooks/useReviews';
import { t } from '../../i18n';
import IconButton from '../IconButton';
import Pill from '../Pill';
import { PendingHide } from '../reports/HideReviewSheet';
import PendingReport from '../reports/PendingReport';
import ReviewCard from './ReviewCard';

/** Somebody else's review, with its Helpful mark and the button that opens its options. */
export default function PublicReview({ review, inset, onOptions }) {
  const label = t('reviews.options', { name: review.displayName ?? t('reviews.formerUser') });
  const toggleHelpful = useToggleHelpful();
  const { helpfulCount: count, isMarked } = review;
  return (
    <ReviewCard
      review={review}
      inset={inset}
      action={
        <IconButton icon="ellipsis-horizontal" color="meta" label={label} onPress={() => onOptions(review)} />
      }
    >
      <View style={styles.helpful}>
        <Pill
          icon={isMarked ? 'thumbs-up' : 'thumbs-up-outline'}
          label={t(count > 0 ? 'reviews.helpfulCount' : 'reviews.helpful', { count })}
          selected={isMarked}
          onPress={() => toggleHelpful(review)}
        />
      </View>
      <PendingReport targetId={review.id} />
      <PendingHide reviewId={review.id} />
    </ReviewCard>
  );
}

const styles = StyleSheet.create({
  helpful: { flexDirection: 'row' },
});
