import { useEffect } from 'react';
import { PAGE_LIMIT } from '../domain/limits';
import {
  arrangeReviews,
  helpfulMarksSchema,
  hiddenReviewerSchema,
  matchesFilter,
  reviewPageSchema,
} from '../domain/review';
import { refreshResources } from '../services/queries';
import { useApiList, useApiQuery } from './useApi';
import { usePendingWrites } from './useOutbox';
import { useOwnReview } from './useOwnReviews';
import { useSession } from './useSession';
import { useSignInGate } from './useSignIn';

const READ = { resource: 'reviews', refreshOnFocus: true };

export const refreshReviews = () => refreshResources(['reviews', 'products']);

/**
 * A product's visible reviews in one sort and filter, with the `ratings` from the same reply. The plain list is kept
 * on the device, and when it is whole it stands in for any other that is older or cannot be read.
 */
function useProductReviews(productId, { sort = 'newest', stars, skinType, isSensitive }) {
  const list = { ...READ, path: `/products/${productId}/reviews`, schema: reviewPageSchema };
  const view = { sort, stars, skinType, isSensitive };
  const isPlain = sort === 'newest' && !stars && !skinType && !isSensitive;
  const plain = useApiList({ ...list, query: { sort: 'newest' }, persist: true });
  const arranged = useApiList({
    ...list,
    query: { ...view, sort: isPlain ? undefined : sort },
    enabled: !isPlain,
    staleTime: 0,
  });

  const standsIn = !plain.hasNextPage && plain.dataUpdatedAt > arranged.dataUpdatedAt;
  const query = isPlain || standsIn ? plain : arranged;
  const items = query === plain ? arrangeReviews(plain.items, view) : arranged.items;
  return { query, items, ratings: (query.data ?? plain.data)?.pages[0].ratings };
}

/** Everybody whose reviews the user has hidden, with changes that are not yet sent already applied. */
export function useHiddenReviewers() {
  const query = useApiList({
    resource: 'hiddenReviewers',
    path: '/me/hidden-reviewers',
    query: { limit: PAGE_LIMIT },
    item: hiddenReviewerSchema,
    isPrivate: true,
    persist: true,
  });
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  // Review lists are filtered by this one, so it has to be whole.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  const reviewers = new Map(query.items.map((reviewer) => [reviewer.id, reviewer]));
  for (const { payload } of usePendingWrites('reviewer.')) {
    if (payload.isHidden) reviewers.set(payload.reviewer.id, payload.reviewer);
    else reviewers.delete(payload.reviewer.id);
  }
  return { query, reviewers: [...reviewers.values()] };
}

/** `(reviewer, isHidden)`: hides or shows a person's reviews, after sign-in for a guest. */
export function useSetReviewerHidden() {
  const gate = useSignInGate();
  return (reviewer, isHidden) =>
    gate({ write: { command: 'reviewer.setHidden', payload: { reviewer, isHidden } } });
}

/** `(review) => review` with `isMarked`, and a `helpfulCount` that follows the user's marks before they are sent. */
function useHelpfulMarks(productId) {
  const { data } = useApiQuery({
    ...READ,
    path: `/products/${productId}/helpful-marks`,
    schema: helpfulMarksSchema,
    isPrivate: true,
    persist: true,
  });
  const writes = new Map(usePendingWrites('helpful.').map(({ payload }) => [payload.reviewId, payload]));
  return (review) => {
    const write = writes.get(review.id);
    if (write) return { ...review, isMarked: write.isMarked, helpfulCount: write.shownCount };
    return { ...review, isMarked: Boolean(data?.reviewIds.includes(review.id)) };
  };
}

/** `(review)`: gives a review of `useReviewFeed` the user's mark or takes it back, after sign-in for a guest. */
export function useToggleHelpful() {
  const gate = useSignInGate();
  return ({ id: reviewId, isMarked, helpfulCount = 0 }) => {
    const shownCount = Math.max(0, helpfulCount + (isMarked ? -1 : 1));
    return gate({
      write: { command: 'helpful.set', payload: { reviewId, isMarked: !isMarked, shownCount } },
    });
  };
}

/**
 * A product's reviews as this reader sees them: the `ratings` by group, their `own` `{ review, pending }` to pin
 * first, and the `others`, without the `hiddenCount` by people whom they have hidden.
 */
export function useReviewFeed(product, view) {
  const { user } = useSession();
  const { query, items, ratings = { all: product } } = useProductReviews(product.id, view);
  const { query: ownQuery, review, pending } = useOwnReview(product.id);
  const withMark = useHelpfulMarks(product.id);
  const hiddenIds = new Set(useHiddenReviewers().reviewers.map((reviewer) => reviewer.id));

  // The product's own figures show elsewhere on the screen, and have to catch up.
  const { ratingAvg, ratingCount } = ratings.all;
  const isProductBehind = ratingAvg !== product.ratingAvg || ratingCount !== product.ratingCount;
  useEffect(() => {
    if (isProductBehind) refreshResources(['products']);
  }, [isProductBehind, ratingAvg, ratingCount]);

  const isOwn = (listed) => Boolean(user) && listed.userId === user.id;
  const listedOwn = !pending && query.dataUpdatedAt > ownQuery.dataUpdatedAt && items.find(isOwn);
  const ownReview = listedOwn || review;
  const notOwn = items.filter((listed) => !isOwn(listed));
  const others = notOwn.filter((listed) => !hiddenIds.has(listed.userId)).map(withMark);

  return {
    query,
    ratings,
    own: ownReview && matchesFilter(ownReview, view) ? { review: ownReview, pending } : null,
    others,
    hiddenCount: notOwn.length - others.length,
  };
}
