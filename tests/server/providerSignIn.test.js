import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { SignJWT, decodeJwt, decodeProtectedHeader, generateKeyPair, jwtVerify } from 'jose';
import { MINUTE_MS } from '../../domain/limits.js';
import { APP_RETURN_URL } from '../../domain/signIn.js';
import { hexDigest, newSecret } from '../../server/auth/secrets.js';
import { sweepSignIns } from '../../server/auth/sweep.js';
import { apiClient } from '../support/apiClient.js';
import { startIdentityProvider } from '../support/signInServices.js';
import { standInFor } from '../support/standIn.js';

const BAD_CLAIMS = {
  'wrong audience': { aud: 'another-app' },
  'wrong issuer': { iss: 'https://issuer.example' },
  'wrong nonce': { nonce: 'another-nonce' },
  'no nonce': { nonce: undefined },
  'expired token': { exp: Math.floor(Date.now() / 1000) - 120 },
};

let provider;
before(async () => (provider = await startIdentityProvider()));
after(() => provider.close());

const locationOf = (reply) => new URL(reply.headers.get('location'));
const fieldsOf = (reply) => Object.fromEntries(locationOf(reply).searchParams);
const assertRefused = (reply, why) => assert.equal(reply.body.error?.code, 'sign_in_failed', why);

async function setUp(t) {
  Object.assign(provider, { claims: {}, calls: { token: [], revoke: [] }, revocationStatus: 200 });
  const standIn = await standInFor(t, { environment: provider.environment });
  const { guest, origin, context } = standIn;
  context.settings.PUBLIC_URL = origin;
  await standIn.seed.config({ signInMethods: ['email', 'google', 'apple'] });

  const start = (name, { returnUrl = APP_RETURN_URL, verifier = newSecret() } = {}) =>
    guest.get(
      `/auth/${name}/start?${new URLSearchParams({ returnUrl, challenge: hexDigest(verifier), region: 'GB' })}`,
    );

  // The mock always redirects, so Apple's form post is made here.
  const deliver = (name, answer) =>
    name === 'google'
      ? guest.get(`/auth/google/callback?${new URLSearchParams(answer)}`)
      : fetch(`${origin}/api/v1/auth/apple/callback`, {
          method: 'POST',
          redirect: 'manual',
          body: new URLSearchParams(answer),
        });

  async function visitProvider(name) {
    const verifier = newSecret();
    const asked = await start(name, { verifier });
    return {
      verifier,
      asked: fieldsOf(asked),
      answer: fieldsOf(await fetch(locationOf(asked), { redirect: 'manual' })),
    };
  }

  async function browse(name, claims) {
    provider.claims = claims;
    const visit = await visitProvider(name);
    return { ...visit, ...fieldsOf(await deliver(name, visit.answer)) };
  }

  const redeem = ({ handoff, verifier }) => guest.post('/auth/handoff', { handoff, verifier });
  const signIn = async (name, claims) => (await redeem(await browse(name, claims))).body;

  async function appleCredential(claims) {
    const { nonce } = (await guest.post('/auth/apple/nonce')).body;
    const identityToken = await provider.appleToken({ nonce: hexDigest(nonce), ...claims });
    return { nonce, identityToken, authorizationCode: 'from-the-sheet' };
  }

  const verifyApple = (credential) => guest.post('/auth/apple/verify', credential);
  const countUsers = async () => (await context.db.selectFrom('users').select('id').execute()).length;
  return {
    standIn,
    start,
    deliver,
    visitProvider,
    browse,
    redeem,
    signIn,
    appleCredential,
    verifyApple,
    countUsers,
  };
}

for (const name of ['google', 'apple']) {
  test(`${name} in a browser: the subject is the account, and no token is in an address or the log`, async (t) => {
    const { standIn, browse, redeem, signIn } = await setUp(t);
    const visit = await browse(name, { sub: 'one' });
    assert.equal(visit.asked.redirect_uri, `${standIn.origin}/api/v1/auth/${name}/callback`);
    assert.equal(visit.asked.response_mode, name === 'apple' ? 'form_post' : undefined);
    assert.equal(visit.asked.code_challenge_method, name === 'google' ? 'S256' : undefined);

    const { token, user } = (await redeem(visit)).body;
    assert.deepEqual([user.authMethods, user.region], [[name], 'GB']);
    assert.equal((await apiClient(standIn.origin, token).get('/me')).body.id, user.id);
    assert.equal((await apiClient(standIn.origin, visit.handoff).get('/me')).status, 401);
    assert.equal((await signIn(name, { sub: 'one' })).user.id, user.id);
    assert.notEqual((await signIn(name, { sub: 'two' })).user.id, user.id);
    for (const secret of [token, visit.handoff, visit.answer.code])
      assert.ok(!standIn.logLines.join().includes(secret));
  });

  test(`${name} in a browser: a wrong audience, issuer or nonce and an expired token are refused`, async (t) => {
    const { browse, countUsers } = await setUp(t);
    for (const [why, claims] of Object.entries(BAD_CLAIMS)) {
      const { failure, handoff } = await browse(name, claims);
      assert.deepEqual([failure, handoff], ['sign_in_failed', undefined], why);
    }
    assert.equal(await countUsers(), 0);
  });

  test(`${name} in a browser: a reused answer or code is refused`, async (t) => {
    const { browse, deliver, visitProvider } = await setUp(t);
    const { answer } = await browse(name, {});
    assert.equal((await deliver(name, answer)).status, 400);
    const { state } = (await visitProvider(name)).answer;
    assert.deepEqual(fieldsOf(await deliver(name, { state, code: answer.code })), {
      failure: 'sign_in_failed',
    });
  });
}

test('only the app and our own web address may receive a sign-in', async (t) => {
  const { standIn, start } = await setUp(t);
  const ours = `${standIn.origin}/auth/sign-in`;
  assert.equal((await start('google', { returnUrl: ours })).status, 303);
  for (const returnUrl of [
    'https://other.example/auth/sign-in',
    `${ours}/more`,
    `${ours}?to=x`,
    'other://auth/sign-in',
    '',
  ]) {
    assert.equal((await start('google', { returnUrl })).body.error.code, 'invalid_return_address', returnUrl);
  }
});

test('a handoff code works once, for two minutes, with its own verifier', async (t) => {
  const { standIn, browse, redeem } = await setUp(t);
  const [used, mismatched, late] = [
    await browse('google', {}),
    await browse('google', {}),
    await browse('google', {}),
  ];
  const replies = await Promise.all([redeem(used), redeem(used), redeem(used)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400, 400]);
  assertRefused(await redeem({ ...mismatched, verifier: used.verifier }));
  assertRefused(await redeem(mismatched));
  standIn.advanceClock(2 * MINUTE_MS);
  assertRefused(await redeem(late));
});

test("a cancellation, another provider's answer and a method turned off sign nobody in", async (t) => {
  const { standIn, start, deliver, visitProvider, countUsers } = await setUp(t);
  const { state } = (await visitProvider('google')).answer;
  assert.deepEqual(fieldsOf(await deliver('google', { state, error: 'access_denied' })), {
    failure: 'cancelled',
  });
  assert.deepEqual(fieldsOf(await deliver('google', (await visitProvider('apple')).answer)), {
    failure: 'sign_in_failed',
  });

  const { answer } = await visitProvider('google');
  await standIn.seed.config({ signInMethods: ['email'] });
  assert.deepEqual([(await deliver('google', answer)).status, (await start('google')).status], [403, 403]);
  assert.equal(await countUsers(), 0);
});

test('accounts join only on an address that the provider vouches for', async (t) => {
  const { standIn, signIn } = await setUp(t);
  const cases = [
    ['google', { email: 'a@gmail.com', email_verified: true }, true],
    ['google', { email: 'b@example.com', email_verified: true, hd: 'example.com' }, true],
    ['google', { email: 'c@example.com', email_verified: true }, false],
    ['google', { email: 'd@gmail.com', email_verified: false }, false],
    ['apple', { email: 'E@example.com', email_verified: 'true' }, true],
    ['apple', { email: 'f@example.com', email_verified: 'false' }, false],
  ];
  for (const [index, [name, claims, isJoined]] of cases.entries()) {
    const byEmail = await standIn.signIn({ email: claims.email.toLowerCase() });
    const { user } = await signIn(name, { sub: `person-${index}`, ...claims });
    assert.equal(user.id === byEmail.user.id, isJoined, claims.email);
  }
});

test("Apple's sheet reaches the same account as the browser, and its credential works once", async (t) => {
  const { signIn, appleCredential, verifyApple } = await setUp(t);
  const credential = await appleCredential();
  const { user } = (await verifyApple(credential)).body;
  assertRefused(await verifyApple(credential));
  assert.equal((await signIn('apple', { sub: 'apple-person' })).user.id, user.id);

  for (const [index, subject] of ['com.example.app', 'com.example.web'].entries()) {
    const expected = { issuer: 'TEAM123456', audience: provider.origin, subject, algorithms: ['ES256'] };
    const secret = await jwtVerify(
      provider.calls.token[index].client_secret,
      provider.applePublicKey,
      expected,
    );
    assert.equal(secret.protectedHeader.kid, 'KEY1234567');
  }
});

test("Apple's sheet: bad claims, the web audience and a stranger's signature are refused", async (t) => {
  const { appleCredential, verifyApple, countUsers } = await setUp(t);
  for (const [why, claims] of Object.entries({ ...BAD_CLAIMS, 'web audience': { aud: 'com.example.web' } })) {
    assertRefused(await verifyApple(await appleCredential(claims)), why);
  }
  const credential = await appleCredential();
  const identityToken = await new SignJWT(decodeJwt(credential.identityToken))
    .setProtectedHeader(decodeProtectedHeader(credential.identityToken))
    .sign((await generateKeyPair('RS256')).privateKey);
  assertRefused(await verifyApple({ ...credential, identityToken }));
  assert.equal(await countUsers(), 0);
});

test("deleting the account revokes Apple's token, and the sweep retries while Apple is down", async (t) => {
  const { standIn, appleCredential, verifyApple } = await setUp(t);
  const { token } = (await verifyApple(await appleCredential())).body;
  await sweepSignIns(standIn.context);
  assert.deepEqual(provider.calls.revoke, []);

  provider.revocationStatus = 503;
  assert.equal((await apiClient(standIn.origin, token).delete('/me')).status, 204);
  provider.revocationStatus = 200;
  await sweepSignIns(standIn.context);
  await sweepSignIns(standIn.context);

  const revocation = ['com.example.app', provider.calls.token[0].issuedRefreshToken];
  assert.deepEqual(
    provider.calls.revoke.map((call) => [call.client_id, call.token]),
    [revocation, revocation],
  );
  assert.deepEqual(await standIn.context.db.selectFrom('appleGrants').selectAll().execute(), []);
});
