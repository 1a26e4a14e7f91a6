import { z } from 'zod';
import { idParams, pageOf } from '../../domain/fields.js';
import { deletionStateSchema, pointsEntrySchema, profileChangesSchema } from '../../domain/profile.js';
import { userSchema } from '../../domain/user.js';
import { readUser } from '../accounts/users.js';
import { PUBLIC } from '../http/access.js';
import { pageQuery } from '../http/paging.js';
import { write } from '../http/write.js';
import { listPoints } from '../points/ledger.js';
import { deleteAccount } from './deletion.js';
import { editProfile } from './editing.js';

export function profileRoutes(app, context) {
  const { db } = context;

  app.get('/me', { schema: { summary: 'The signed-in user', response: { 200: userSchema } } }, ({ user }) =>
    readUser(db, user.id),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change name, picture or region',
        body: profileChangesSchema,
        response: { 200: userSchema },
      },
    },
    write(context, ({ trx, user, body }) => editProfile(trx, { userId: user.id, changes: body })),
  );

  app.delete(
    '/me',
    {
      schema: {
        summary: 'Delete the account. Reviews stay, anonymised, unless deleteReviews is true.',
        querystring: z.strictObject({ deleteReviews: z.stringbool().default(false) }),
        response: { 204: z.null() },
      },
    },
    async ({ user, query }, reply) => {
      await deleteAccount(context, { userId: user.id, deleteReviews: query.deleteReviews });
      return reply.code(204).send(null);
    },
  );

  // Public, because the device that asks has lost its session.
  app.get(
    '/users/:id/deletion',
    {
      config: PUBLIC,
      schema: {
        summary: 'Whether an account has been deleted, so that its other devices can erase what they hold',
        params: idParams,
        response: { 200: deletionStateSchema },
      },
    },
    async ({ params }) => {
      const user = await db
        .selectFrom('users')
        .select('deletedAt')
        .where('id', '=', params.id)
        .executeTakeFirst();
      return { deleted: Boolean(user?.deletedAt) };
    },
  );

  app.get(
    '/me/points',
    {
      schema: {
        summary: 'Points history, newest first. Empty while the program is off.',
        querystring: pageQuery,
        response: { 200: pageOf(pointsEntrySchema) },
      },
    },
    ({ user, query }) => listPoints(db, { userId: user.id, ...query }),
  );
}
