import { API_PREFIX } from '../../domain/media.js';
import { APP_RETURN_URL, SIGN_IN_PATH } from '../../domain/signIn.js';
import { Refusal } from '../errors.js';
import { findOrLinkUser, openSession } from './accounts.js';
import { saveAppleGrant } from './appleGrants.js';
import { assertOffered } from './methods.js';
import { openIdClient } from './openId.js';
import { describeFailure } from './outsideCalls.js';
import { hexDigest, newSecret } from './secrets.js';
import { beginStep, takeStep } from './steps.js';

const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

const callbackUrl = ({ PUBLIC_URL }, provider) => `${PUBLIC_URL}${API_PREFIX}/auth/${provider}/callback`;
const withFields = (url, fields) => `${url}?${new URLSearchParams(fields)}`;

function noteFailure({ log }, provider, error) {
  log.warn({ provider, ...describeFailure(error) }, 'a sign-in with a provider failed');
}

// A browser is showing these steps, so a failure has to travel back to the app instead of being an error reply.
async function orBackToApp(context, { provider, returnUrl }, nextUrl) {
  try {
    return await nextUrl();
  } catch (error) {
    noteFailure(context, provider, error);
    return withFields(returnUrl, { failure: 'sign_in_failed' });
  }
}

async function admit(trx, { person, clientId, refreshToken, region, now }) {
  const userId = await findOrLinkUser(trx, { ...person, region, now });
  if (person.provider === 'apple' && refreshToken)
    await saveAppleGrant(trx, { userId, clientId, refreshToken, now });
  return userId;
}

/** Where to send the browser first. `challenge` is the SHA-256 of a verifier that stays in the app. */
export async function beginBrowserSignIn(context, { provider, returnUrl, challenge, region }) {
  const { db, settings, now } = context;
  await assertOffered(context, provider);
  if (![APP_RETURN_URL, settings.PUBLIC_URL + SIGN_IN_PATH].includes(returnUrl)) {
    throw new Refusal('invalid_return_address');
  }

  const details = { provider, returnUrl, challenge, region, nonce: newSecret(), verifier: newSecret() };
  const state = await beginStep(db, { purpose: 'state', details, now: now() });
  const redirectUri = callbackUrl(settings, provider);
  return orBackToApp(context, details, () =>
    openIdClient(context, { provider }).authorizeUrl({ ...details, state, redirectUri }),
  );
}

/** Checks the provider's answer, and gives the app's address with a handoff code that only that app can redeem. */
export async function receiveProviderAnswer(context, { provider, state, code, error }) {
  const { db, settings, now } = context;
  await assertOffered(context, provider);
  const attempt = await takeStep(db, { purpose: 'state', secret: state, now: now() });
  const { returnUrl, challenge, region, nonce, verifier } = attempt;
  if (CANCELLATIONS.includes(error)) return withFields(returnUrl, { failure: 'cancelled' });

  return orBackToApp(context, attempt, async () => {
    if (!code || attempt.provider !== provider) throw new Refusal('sign_in_failed');
    const client = openIdClient(context, { provider });
    const redirectUri = callbackUrl(settings, provider);
    const { idToken, refreshToken } = await client.exchangeCode({ code, redirectUri, verifier });
    const person = await client.verifyIdToken(idToken, nonce);

    const handoff = await context.transact(async (trx) => {
      const userId = await admit(trx, {
        person,
        clientId: client.clientId,
        refreshToken,
        region,
        now: now(),
      });
      return beginStep(trx, { purpose: 'handoff', userId, details: { challenge }, now: now() });
    });
    return withFields(returnUrl, { handoff });
  });
}

/** Trades a handoff code, and the verifier that the app began with, for a session. */
export async function redeemHandoff({ db, transact, now }, { handoff, verifier }) {
  const { userId, challenge } = await takeStep(db, { purpose: 'handoff', secret: handoff, now: now() });
  if (hexDigest(verifier) !== challenge) throw new Refusal('sign_in_failed');
  return transact((trx) => openSession(trx, { userId, now: now() }));
}

/** A single-use nonce for Apple's own sheet on iOS. The app passes Apple its SHA-256. */
export async function issueAppleNonce(context) {
  await assertOffered(context, 'apple');
  return { nonce: await beginStep(context.db, { purpose: 'nonce', now: context.now() }) };
}

/** Trades the credential from Apple's own sheet for a session. */
export async function signInWithAppleCredential(
  context,
  { identityToken, authorizationCode, nonce, region },
) {
  const { db, settings, now } = context;
  await assertOffered(context, 'apple');
  await takeStep(db, { purpose: 'nonce', secret: nonce, now: now() });

  const client = openIdClient(context, { provider: 'apple', clientId: settings.APPLE_BUNDLE_ID });
  let person, tokens;
  try {
    person = await client.verifyIdToken(identityToken, hexDigest(nonce));
    tokens = await client.exchangeCode({ code: authorizationCode });
  } catch (error) {
    noteFailure(context, 'apple', error);
    throw new Refusal('sign_in_failed');
  }

  return context.transact(async (trx) => {
    const grant = { clientId: client.clientId, refreshToken: tokens.refreshToken };
    const userId = await admit(trx, { person, ...grant, region, now: now() });
    return openSession(trx, { userId, now: now() });
  });
}
