import { z } from 'zod';
import { idParams, pageOf } from '../../domain/fields.js';
import { accountHistorySchema, standingSchema, suspensionInput } from '../../domain/person.js';
import { myReviewSchema } from '../../domain/review.js';
import { accountsOf, findPerson, standingOf } from '../accounts/people.js';
import { found } from '../errors.js';
import { pageQuery } from '../http/paging.js';
import { write } from '../http/write.js';
import { lockQueue } from '../requests/groups.js';
import { listReviewsBy } from '../reviews/lists.js';
import { readHistory } from './history.js';
import { liftSuspension, suspend } from './suspension.js';

export function staffUserRoutes(app, context) {
  const { db } = context;

  app.get(
    '/me/standing',
    {
      schema: {
        summary: 'Whether the caller is suspended, or must wait to review',
        response: { 200: standingSchema },
      },
    },
    async ({ user }) => standingOf(found(await findPerson(db, user.id)), context.now()),
  );

  app.get(
    '/staff/users/:id',
    {
      schema: { summary: "An account's history", params: idParams, response: { 200: accountHistorySchema } },
    },
    ({ user, params }) => readHistory(db, { userId: params.id, viewerId: user.id }),
  );

  app.get(
    '/staff/users/:id/reviews',
    {
      schema: {
        summary: "The reviews of an account's person, hidden ones too",
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(myReviewSchema) },
      },
    },
    async ({ params, query }) => {
      const person = found(await findPerson(db, params.id));
      return listReviewsBy(db, { userIds: accountsOf(db, person.id), ...query });
    },
  );

  app.put(
    '/staff/users/:id/suspension',
    {
      schema: {
        summary: "Suspend an account's person",
        params: idParams,
        body: suspensionInput,
        response: { 204: z.null() },
      },
    },
    write(context, suspend, { lockFirst: lockQueue }),
  );

  app.delete(
    '/staff/users/:id/suspension',
    { schema: { summary: 'Lift a suspension', params: idParams, response: { 204: z.null() } } },
    write(context, liftSuspension),
  );
}
