import { z } from 'zod';
import { idParams, pageOf } from '../../domain/fields.js';
import { hiddenReviewerSchema } from '../../domain/review.js';
import { pageQuery } from '../http/paging.js';
import { write } from '../http/write.js';
import { hideReviewer, listHiddenReviewers, showReviewer } from './hiddenReviewers.js';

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
