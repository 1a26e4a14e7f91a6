import formBody from '@fastify/formbody';
import { z } from 'zod';
import { region } from '../../domain/fields.js';
import { MINUTE_MS } from '../../domain/limits.js';
import { PROVIDERS, nonceSchema } from '../../domain/signIn.js';
import { sessionSchema } from '../../domain/user.js';
import { PUBLIC } from '../http/access.js';
import {
  beginBrowserSignIn,
  issueAppleNonce,
  receiveProviderAnswer,
  redeemHandoff,
  signInWithAppleCredential,
} from './providerSignIn.js';

// Each of these calls writes a row for a guest.
const config = { ...PUBLIC, rateLimit: { max: 60, timeWindow: MINUTE_MS } };
const SEE_OTHER = 303;

const secret = z.string().regex(/^[\w-]{32,128}$/);
const providerText = z.string().min(1).max(8000);
const beginQuery = z.strictObject({
  returnUrl: z.string().max(2000),
  challenge: z.string().regex(/^[0-9a-f]{64}$/),
  region: region.optional(),
});
// Not strict, because providers add fields of their own.
const answerSchema = z.object({
  state: secret,
  code: providerText.optional(),
  error: providerText.optional(),
});

function browserRoutes(app, context) {
  for (const provider of PROVIDERS) {
    app.get(
      `/auth/${provider}/start`,
      { config, schema: { summary: `Send the browser to ${provider} to sign in`, querystring: beginQuery } },
      async ({ query }, reply) =>
        reply.redirect(await beginBrowserSignIn(context, { ...query, provider }), SEE_OTHER),
    );
  }

  const sendBack = async (reply, answer) =>
    reply.redirect(await receiveProviderAnswer(context, answer), SEE_OTHER);

  app.get(
    '/auth/google/callback',
    {
      config,
      exposeHeadRoute: false,
      schema: { summary: "Receive Google's answer", querystring: answerSchema },
    },
    ({ query }, reply) => sendBack(reply, { ...query, provider: 'google' }),
  );

  app.register(async (forms) => {
    await forms.register(formBody);
    forms.post(
      '/auth/apple/callback',
      { config, schema: { summary: "Receive Apple's answer, a form post", body: answerSchema } },
      ({ body }, reply) => sendBack(reply, { ...body, provider: 'apple' }),
    );
  });

  app.post(
    '/auth/handoff',
    {
      config,
      schema: {
        summary: 'Sign in with the handoff code that the browser brought back',
        body: z.strictObject({ handoff: secret, verifier: secret }),
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => redeemHandoff(context, body),
  );
}

function appleSheetRoutes(app, context) {
  app.post(
    '/auth/apple/nonce',
    { config, schema: { summary: 'A nonce for Sign in with Apple on iOS', response: { 200: nonceSchema } } },
    () => issueAppleNonce(context),
  );

  app.post(
    '/auth/apple/verify',
    {
      config,
      schema: {
        summary: 'Sign in with the credential that iOS gave',
        body: z.strictObject({
          identityToken: providerText,
          authorizationCode: providerText,
          nonce: secret,
          region: region.optional(),
        }),
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => signInWithAppleCredential(context, body),
  );
}

export function providerRoutes(app, context) {
  browserRoutes(app, context);
  appleSheetRoutes(app, context);
}
