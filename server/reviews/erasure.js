import { forgetReportedAuthor } from '../reportCases/store.js';
import { markedReviewIds, unmarkHelpful } from './helpfulMarks.js';
import { forgetWordings, lockReview } from './store.js';
import { removeReview, updateReview } from './writer.js';

const ANONYMOUS = {
  userId: null,
  personId: null,
  saveId: null,
  textDigest: null,
  skinType: null,
  isSensitive: 0,
};

/**
 * Cuts every link between an account and its reviews, which stay anonymised unless `deleteReviews`. Those under a
 * suspension go too, since nothing could bring them back.
 */
export async function eraseReviewsOf(trx, { userId, person, deleteReviews, now }) {
  const own = await trx.selectFrom('reviews').select('id').where('userId', '=', userId).execute();

  for (const { id } of own) {
    const review = await lockReview(trx, id);
    if (deleteReviews || review.status === 'deleted' || review.isSuspended) {
      await removeReview(trx, review, now);
    } else {
      await updateReview(trx, { review, changes: ANONYMOUS, now });
      await forgetWordings(trx, id);
      await forgetReportedAuthor(trx, id);
    }
  }

  for (const reviewId of await markedReviewIds(trx, { personId: person.id, userId })) {
    await unmarkHelpful(trx, { reviewId, personId: person.id });
  }
  await trx
    .deleteFrom('hiddenReviewers')
    .where((where) => where.or([where('userId', '=', userId), where('reviewerId', '=', userId)]))
    .execute();
}
