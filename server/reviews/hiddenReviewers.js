import { z } from 'zod';
import { idParams, pageOf } from '../../domain/fields.js';
import { hiddenReviewerSchema } from '../../domain/review.js';
import { Refusal, found } from '../errors.js';
import { pageQuery, paginate } from '../http/paging.js';
import { write } from '../http/write.js';

const BY_AGE = { 'hiddenReviewers.createdAt': 'text', 'users.id': 'text' };

function listHiddenReviewers(db, { userId, cursor, limit }) {
  const hidden = db
    .selectFrom('hiddenReviewers')
    .innerJoin('users', 'users.id', 'hiddenReviewers.reviewerId')
    .select(['users.id', 'users.displayName', 'users.avatarUrl', 'hiddenReviewers.createdAt'])
    .where('hiddenReviewers.userId', '=', userId)
    .where('users.deletedAt', 'is', null);
  return paginate(hidden, { by: BY_AGE, cursor, limit });
}

async function hideReviewer({ trx, user, params, now }) {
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

async function showReviewer({ trx, user, params }) {
  await trx
    .deleteFrom('hiddenReviewers')
    .where('userId', '=', user.id)
    .where('reviewerId', '=', params.id)
    .execute();
}

/** The people whose reviews a user does not want to see. Review lists stay public: the app leaves them out. */
export function hiddenReviewerRoutes(app, context) {
  const schema = { params: idParams, response: { 204: z.null() } };

  app.get(
    '/me/hidden-reviewers',
    {
      schema: {
        summary: 'The people whose reviews the caller has hidden',
        querystring: pageQuery,
        response: { 200: pageOf(hiddenReviewerSchema) },
      },
    },
    ({ user, query }) => listHiddenReviewers(context.db, { userId: user.id, ...query }),
  );

  app.put(
    '/me/hidden-reviewers/:id',
    { schema: { summary: "Hide a person's reviews from the caller", ...schema } },
    write(context, hideReviewer),
  );

  app.delete(
    '/me/hidden-reviewers/:id',
    { schema: { summary: "Show a person's reviews again", ...schema } },
    write(context, showReviewer),
  );
}
