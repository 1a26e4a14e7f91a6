import { useHiddenReviewers } from './useHiddenReviewers';
import { useOwnReview, useProductReviews } from './useReviews';
import { useSession } from './useSession';

const passes = (review, { stars, skinType }) =>
  (!stars || review.stars === stars) && (!skinType || review.skinType === skinType);

/**
 * A product's reviews as this reader sees them: their `own` `{ review, pending }` to pin first, and the `others`
 * without people whom they have hidden.
 */
export function useReviewFeed(productId, filter) {
  const { user } = useSession();
  const query = useProductReviews(productId, filter);
  const { query: ownQuery, review, pending } = useOwnReview(productId);
  const hiddenIds = new Set(useHiddenReviewers().reviewers.map((reviewer) => reviewer.id));

  const isOwn = (listed) => Boolean(user) && listed.userId === user.id;
  const ownReview = ownQuery.data || pending ? review : query.items.find(isOwn);
  const notOwn = query.items.filter((listed) => !isOwn(listed));
  const others = notOwn.filter((listed) => !hiddenIds.has(listed.userId));

  return {
    query,
    own: ownReview && passes(ownReview, filter) ? { review: ownReview, pending } : null,
    others,
    hasHiddenPeople: others.length < notOwn.length,
  };
}
