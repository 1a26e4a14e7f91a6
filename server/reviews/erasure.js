import { forgetReportedAuthor } from '../reports/erasure.js';
import { lockReview } from './store.js';
import { removeReview, updateReview } from './writer.js';

/** Cuts every link between a person and their reviews, which stay anonymised unless `deleteReviews`. */
export async function eraseReviewsOf(trx, { userId, deleteReviews, now }) {
  // Two deletions at once then lock their products in the same order.
  const own = await trx
    .selectFrom('reviews')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('productId')
    .execute();

  for (const { id } of own) {
    const review = await lockReview(trx, id);
    // Its product may have been removed while the lock was awaited.
    if (!review) continue;
    if (deleteReviews || review.status === 'deleted') {
      await removeReview(trx, review, now);
    } else {
      await updateReview(trx, { review, changes: { userId: null, skinType: null }, now });
      await forgetReportedAuthor(trx, id);
    }
  }

  await trx
    .deleteFrom('hiddenReviewers')
    .where((where) => where.or([where('userId', '=', userId), where('reviewerId', '=', userId)]))
    .execute();
}
