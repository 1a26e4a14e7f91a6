import formBody from '@fastify/formbody';
import { z } from 'zod';
import { mailChoiceSchema, mailSettingsSchema } from '../../domain/mail.js';
import { hasCredentials } from '../config/signInMethods.js';
import { PUBLIC } from '../http/access.js';
import { write } from '../http/write.js';
import { readMailSettings, setNews, unsubscribe } from './store.js';
import { UNSUBSCRIBED_PAGE, UNSUBSCRIBE_PAGE } from './wording.js';

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
};
const params = z.strictObject({ token: z.string().regex(/^[\w-]{1,64}$/) });

export async function mailRoutes(app, context) {
  const { db, settings, transact } = context;
  await app.register(formBody);

  async function readOwn(source, user) {
    const { isOn, address } = await readMailSettings(source, user.id);
    return { isOn, address: hasCredentials('email', settings) ? address : null };
  }

  app.get(
    '/me/mail',
    {
      schema: { summary: 'Whether you get news by email, and where', response: { 200: mailSettingsSchema } },
    },
    ({ user }) => readOwn(db, user),
  );

  app.put(
    '/me/mail',
    {
      schema: {
        summary: 'Turn news by email on or off',
        body: mailChoiceSchema,
        response: { 200: mailSettingsSchema },
      },
    },
    write(
      context,
      async ({ trx, user, body }) => {
        await setNews(trx, { userId: user.id, isOn: body.isOn });
        return readOwn(trx, user);
      },
      { whileSuspended: true },
    ),
  );

  // Mail filters open every link in a message, so a GET only asks.
  app.get(
    '/mail/unsubscribe/:token',
    { config: PUBLIC, schema: { summary: 'A page that offers to stop news by email', params } },
    (request, reply) => reply.headers(PAGE_HEADERS).send(UNSUBSCRIBE_PAGE),
  );

  app.post(
    '/mail/unsubscribe/:token',
    { config: PUBLIC, schema: { summary: 'Stop news by email, in one click (RFC 8058)', params } },
    async (request, reply) => {
      await transact((trx) => unsubscribe(trx, request.params.token));
      return reply.headers(PAGE_HEADERS).send(UNSUBSCRIBED_PAGE);
    },
  );
}
