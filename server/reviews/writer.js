import { awardPoints } from '../points/ledger.js';
import { retally } from './ratings.js';

// Every change to what a review says or to who can see it goes through this file, which keeps the ratings in step.
// Lock the product first.

// Three things hide a review, and each is lifted by itself: reports or a moderator, the filter, and a suspension.
function statusOf({ status, hiddenBy, heldFor, isSuspended }) {
  if (status === 'deleted') return status;
  return hiddenBy || heldFor || isSuspended ? 'hidden' : 'visible';
}

/** Returns the review as stored. */
export async function insertReview(trx, fields, now) {
  const review = { ...fields, status: statusOf(fields) };
  await trx.insertInto('reviews').values(review).execute();
  await retally(trx, { after: review, now });
  return review;
}

/** Returns the review as it now stands. A deleted one stays deleted unless `changes` has another status. */
export async function updateReview(trx, { review, changes, now }) {
  const status = statusOf({ ...review, ...changes });
  await trx
    .updateTable('reviews')
    .set({ ...changes, status })
    .where('id', '=', review.id)
    .execute();
  const after = { ...review, ...changes, status };
  await retally(trx, { before: review, after, now });
  return after;
}

/** Removes a review for good, with any reports about it. */
export async function removeReview(trx, review, now) {
  await trx.deleteFrom('reviews').where('id', '=', review.id).execute();
  await retally(trx, { before: review, now });
}

/** Awards the points for a review that is new or was held until now, if readers can see it. Returns them. */
export function rewardReview(trx, { status, userId, productId }, now) {
  return status === 'visible' && userId
    ? awardPoints(trx, { userId, action: 'review', source: productId, now })
    : 0;
}
