import { retally } from './ratings.js';

// Every write to `reviews` goes through this file, which keeps the ratings in step. Lock the product first.

export async function insertReview(trx, review, now) {
  await trx.insertInto('reviews').values(review).execute();
  await retally(trx, { after: review, now });
}

export async function updateReview(trx, { review, changes, now }) {
  await trx.updateTable('reviews').set(changes).where('id', '=', review.id).execute();
  await retally(trx, { before: review, after: { ...review, ...changes }, now });
}

/** Removes a review for good, with any reports about it. */
export async function removeReview(trx, review, now) {
  await trx.deleteFrom('reviews').where('id', '=', review.id).execute();
  await retally(trx, { before: review, now });
}

/** Hides a review (`hiddenBy` 'reports' or 'moderator') or, with null, restores it. A deleted one stays deleted. */
export function setReviewHidden(trx, { review, hiddenBy, hiddenReason = null, now }) {
  const shown = hiddenBy ? 'hidden' : 'visible';
  const status = review.status === 'deleted' ? 'deleted' : shown;
  return updateReview(trx, { review, changes: { status, hiddenBy, hiddenReason }, now });
}
