import { refuseIfWaiting } from '../accounts/people.js';
import { Refusal, found } from '../errors.js';
import { lockReview } from './store.js';

function shiftCount(trx, reviewId, change) {
  return trx
    .updateTable('reviews')
    .set((review) => ({ helpfulCount: review('helpfulCount', '+', change) }))
    .where('id', '=', reviewId)
    .execute();
}

/** Gives a review the caller's one "Helpful" mark. Safe to repeat. */
export async function markHelpful({ trx, user, person, params, now }) {
  const review = found(await lockReview(trx, params.id));
  if (review.authorPersonId === person.id) throw new Refusal('own_content');
  if (review.status !== 'visible') throw new Refusal('not_found');
  refuseIfWaiting(person, now);

  const added = await trx
    .insertInto('helpfulMarks')
    .values({ reviewId: review.id, personId: person.id, userId: user.id, productId: review.productId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('reviewId')
    .executeTakeFirst();
  if (added) await shiftCount(trx, review.id, 1);
}

/** Takes a person's mark off a review. Safe to repeat. */
export async function unmarkHelpful(trx, { reviewId, personId }) {
  await lockReview(trx, reviewId);
  const removed = await trx
    .deleteFrom('helpfulMarks')
    .where('reviewId', '=', reviewId)
    .where('personId', '=', personId)
    .returning('reviewId')
    .executeTakeFirst();
  if (removed) await shiftCount(trx, reviewId, -1);
}

/** The ids of the reviews that a person has marked, among the marks whose columns equal `where`. */
export async function markedReviewIds(db, where) {
  const marks = db.selectFrom('helpfulMarks').select('reviewId');
  return (await marks.where((mark) => mark.and(where)).execute()).map((mark) => mark.reviewId);
}
