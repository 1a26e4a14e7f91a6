import { NO_REVIEW, REPLACES_LIMIT, myReviewSchema, ownReviewStateSchema } from '../domain/review';
import { newId } from '../services/ids';
import { useApiList, useApiQuery } from './useApi';
import { queueWrite, usePendingWrites } from './useOutbox';
import { useSession } from './useSession';

const READ = { resource: 'reviews', isPrivate: true, persist: true, refreshOnFocus: true };
const MY_REVIEWS = { ...READ, path: '/me/reviews', item: myReviewSchema };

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

/** `{ review }` as the server has it (null once deleted) when it refused a write as out of date. Else undefined. */
export function conflictOf(pending) {
  const isConflict =
    pending?.state === 'failed' && ['review_changed', 'stale_version'].includes(pending.error.code);
  return isConflict ? { review: pending.error.details?.review ?? null } : undefined;
}

const saveIdOf = (review) => (review ? (review.saveId ?? review.id) : NO_REVIEW);

// The versions that the author knows of. A write that is still queued may or may not reach the server first, so
// both it and what it would replace are among them.
function knownSaves(stored, pending) {
  if (!pending) return [saveIdOf(stored)];
  if (conflictOf(pending)) return [saveIdOf(conflictOf(pending).review)];
  const { saveId, replaces = [saveIdOf(stored)] } = pending.payload.review ?? pending.payload;
  const written = pending.command === 'review.delete' ? NO_REVIEW : (saveId ?? saveIdOf(stored));
  const [first, ...later] = new Set([...replaces, written]);
  return [first, ...later.slice(1 - REPLACES_LIMIT)];
}

/**
 * The user's `review` of a product (null when there is none), the `pending` write behind it, and the versions that
 * their next write `replaces`. It is taken from My reviews when that list was read more recently.
 */
export function useOwnReview(productId) {
  const { user } = useSession();
  const query = useApiQuery({ ...READ, path: `/products/${productId}/review`, schema: ownReviewStateSchema });
  const list = useApiList({ ...MY_REVIEWS, enabled: false });
  const listed =
    list.dataUpdatedAt > query.dataUpdatedAt && list.items.find((review) => review.productId === productId);
  const stored = listed || (query.data?.review ?? null);
  const pending = usePendingWrites('review.').findLast((entry) => entry.payload.productId === productId);
  return { query, pending, review: layer(stored, pending, user), replaces: knownSaves(stored, pending) };
}

/** The user's reviews as `rows` of `{ product, review, pending }`, those that the server lacks first. */
export function useMyReviews() {
  const { user } = useSession();
  const query = useApiList(MY_REVIEWS);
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

/** Queues the `values` of the editor's `form` as the user's review. */
export function saveReview(form, { product, values, replaces }) {
  return form.queue('review.save', { ...about(product), review: { ...values, saveId: newId(), replaces } });
}

export const deleteReview = (product, replaces) =>
  queueWrite('review.delete', { ...about(product), replaces });

/** Sends a write again over the version that it conflicted with, which the author has now seen. */
export function overrideConflict(pending) {
  const { command, payload } = pending;
  const replaces = knownSaves(null, pending);
  const changes = payload.review ? { review: { ...payload.review, replaces } } : { replaces };
  return queueWrite(command, { ...payload, ...changes });
}
