import { forgetReportedAuthor } from '../reports/erasure.js';
import { lockReview } from './store.js';
import { removeReview, updateReview } from './writer.js';

/** Cuts every link between a person and their reviews, which stay anonymised unless `deleteReviews`. */
export async function eraseReviewsOf(trx, { userId, deleteReviews, now }) {
  const own = await trx.selectFrom('reviews').select('id').where('userId', '=', userId).execute();

  for (const { id } of own) {
    const review = await lockReview(trx, id);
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
