import { useEffect } from 'react';
import { PAGE_LIMIT } from '../domain/limits';
import {
  hiddenReviewerSchema,
  myReviewSchema,
  ownReviewStateSchema,
  reviewSchema,
  skinRatingSchema,
  writingTime,
} from '../domain/review';
import { refreshResources } from '../services/queries';
import { useApiList, useApiQuery } from './useApi';
import { queueWrite, usePendingWrites } from './useOutbox';
import { useSession } from './useSession';
import { useSignInGate } from './useSignIn';

const READ = { resource: 'reviews', refreshOnFocus: true };

export const refreshReviews = () => refreshResources(['reviews', 'products']);

/** A product's visible reviews. The unfiltered list is kept for reading offline. */
export function useProductReviews(productId, { sort = 'newest', stars, skinType }) {
  return useApiList({
    ...READ,
    path: `/products/${productId}/reviews`,
    query: { sort, stars, skinType },
    item: reviewSchema,
    persist: sort === 'newest' && !stars && !skinType,
  });
}

/** A product's rating for each skin type that has one, or undefined until known. */
export function useSkinRatings(productId) {
  const path = `/products/${productId}/skin-ratings`;
  const { data, items } = useApiList({ ...READ, path, item: skinRatingSchema, persist: true });
  return data && items;
}

// A review as its author last left it: the server's, under their latest write that it does not show yet.
function layer(stored, pending, author) {
  if (!pending) return stored;
  const isSent = pending.state === 'sent';
  if (pending.command === 'review.delete') return isSent ? null : stored;
  if (isSent && pending.reply) return pending.reply;
  const { productId, review } = pending.payload;
  const { displayName, avatarUrl } = author;
  return { productId, displayName, avatarUrl, createdAt: pending.createdAt, ...stored, ...review };
}

/** The user's review of a product (null when there is none) and the `pending` write behind it. */
export function useOwnReview(productId) {
  const { user } = useSession();
  const query = useApiQuery({
    ...READ,
    path: `/products/${productId}/review`,
    schema: ownReviewStateSchema,
    isPrivate: true,
    persist: true,
  });
  const pending = usePendingWrites('review.').findLast((entry) => entry.payload.productId === productId);
  return { query, pending, review: layer(query.data?.review ?? null, pending, user) };
}

/** The user's reviews as `rows` of `{ product, review, pending }`, those that the server lacks first. */
export function useMyReviews() {
  const { user } = useSession();
  const query = useApiList({
    ...READ,
    path: '/me/reviews',
    item: myReviewSchema,
    isPrivate: true,
    persist: true,
  });
  const writes = new Map(usePendingWrites('review.').map((entry) => [entry.payload.productId, entry]));
  const unsent = [...writes.values()]
    .filter(({ payload }) => !query.items.some((review) => review.productId === payload.productId))
    .map(({ payload }) => ({ product: { id: payload.productId, name: payload.productName }, stored: null }));

  const rows = [...unsent, ...query.items.map((stored) => ({ product: stored.product, stored }))]
    .map(({ product, stored }) => {
      const pending = writes.get(product.id);
      return { product, pending, review: layer(stored, pending, user) };
    })
    .filter(({ review }) => review);
  return { query, rows };
}

const about = (product) => ({ productId: product.id, productName: product.name });

/** Queues the user's review. `seen` is the server's version that they were editing, if any. */
export function saveReview({ product, values, seen }) {
  const writtenAt = writingTime(new Date().toISOString(), seen);
  return queueWrite('review.save', { ...about(product), review: { ...values, writtenAt } });
}

export const deleteReview = (product) => queueWrite('review.delete', about(product));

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
