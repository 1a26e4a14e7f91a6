import { z } from 'zod';
import { pageOf } from '../../domain/fields.js';
import { pointsEntrySchema, profileChangesSchema } from '../../domain/profile.js';
import { userSchema } from '../../domain/user.js';
import { readUser } from '../accounts/users.js';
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
