import { z } from 'zod';
import { region } from '../../domain/fields.js';
import { ADDRESS_FIELDS, CODE_CHANNELS, codeSentSchema, signInCode } from '../../domain/signIn.js';
import { sessionSchema } from '../../domain/user.js';
import { PUBLIC } from '../http/access.js';
import { readPhoneNumber, sendCode, signInWithCode } from './codeSignIn.js';
import { assertOffered } from './methods.js';

function addChannel(app, context, channel) {
  const addressBody = z.strictObject({ [channel]: ADDRESS_FIELDS[channel], region: region.optional() });

  async function recipientOf(body) {
    await assertOffered(context, channel);
    return { channel, to: channel === 'phone' ? await readPhoneNumber(body.phone, body.region) : body.email };
  }

  app.post(
    `/auth/${channel}/start`,
    {
      config: PUBLIC,
      schema: {
        summary: `Send a sign-in code by ${channel}`,
        body: addressBody,
        response: { 200: codeSentSchema },
      },
    },
    async ({ body, ip }) => sendCode(context, { ...(await recipientOf(body)), callerAddress: ip ?? '' }),
  );

  app.post(
    `/auth/${channel}/verify`,
    {
      config: PUBLIC,
      schema: {
        summary: `Sign in with a code sent by ${channel}`,
        body: addressBody.extend({ code: signInCode }),
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) =>
      signInWithCode(context, { ...(await recipientOf(body)), code: body.code, region: body.region }),
  );
}

export function codeRoutes(app, context) {
  for (const channel of CODE_CHANNELS) addChannel(app, context, channel);
}
