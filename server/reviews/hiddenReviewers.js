import { Refusal, found } from '../errors.js';
import { paginate } from '../http/paging.js';

const BY_AGE = { 'hiddenReviewers.createdAt': 'text', 'users.id': 'text' };

export function listHiddenReviewers(db, { userId, cursor, limit }) {
  const hidden = db
    .selectFrom('hiddenReviewers')
    .innerJoin('users', 'users.id', 'hiddenReviewers.reviewerId')
    .select(['users.id', 'users.displayName', 'users.avatarUrl', 'hiddenReviewers.createdAt'])
    .where('hiddenReviewers.userId', '=', userId)
    .where('users.deletedAt', 'is', null);
  return paginate(hidden, { by: BY_AGE, cursor, limit });
}

export async function hideReviewer({ trx, user, params, now }) {
  if (params.id === user.id) throw new Refusal('own_content');
  // The list shows names, so it takes only people who have put theirs on a review.
  const reviews = trx.selectFrom('reviews').select('id').where('userId', '=', params.id);
  found(await reviews.where('status', '!=', 'deleted').limit(1).executeTakeFirst());
  await trx
    .insertInto('hiddenReviewers')
    .values({ userId: user.id, reviewerId: params.id, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function showReviewer({ trx, user, params }) {
  await trx
    .deleteFrom('hiddenReviewers')
    .where('userId', '=', user.id)
    .where('reviewerId', '=', params.id)
    .execute();
}
