import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/limits.js';
import { sweepSignIns } from '../../server/auth/sweep.js';
import { apiClient } from '../support/apiClient.js';
import { startMailServer } from '../support/signInServices.js';
import { standInFor } from '../support/standIn.js';

const EMAIL = 'ada.lovelace@example.com';
const LIMITED = { environment: { RATE_LIMITS: 'on' } };

const outcomeOf = ({ status, body }) => body.error?.code ?? status;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const times = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));
const countOf = (replies, outcome) => replies.filter((reply) => outcomeOf(reply) === outcome).length;

async function setUp(t, options) {
  const standIn = await standInFor(t, options);
  const start = (email = EMAIL) => standIn.guest.post('/auth/email/start', { email });
  const verify = (code, fields) =>
    standIn.guest.post('/auth/email/verify', { email: EMAIL, code, ...fields });
  async function newCode() {
    assert.equal((await start()).status, 200);
    return standIn.lastCode(EMAIL);
  }
  return { standIn, start, verify, newCode };
}

test('a code creates the user once, whatever the case and spaces of the address', async (t) => {
  const { standIn, start, verify, newCode } = await setUp(t);
  const first = await verify(await newCode(), { region: 'gb' });
  assert.match(first.body.user.displayName, /^Shopper \d+$/);
  assert.deepEqual([first.body.user.region, first.body.user.authMethods], ['GB', ['email']]);
  assert.deepEqual((await apiClient(standIn.origin, first.body.token).get('/me')).body, first.body.user);

  await start(' Ada.Lovelace@EXAMPLE.com ');
  const second = await verify(standIn.lastCode(EMAIL), { email: 'ADA.lovelace@example.com', region: 'US' });
  assert.deepEqual(second.body.user, first.body.user);
  assert.notEqual(second.body.token, first.body.token);
});

test('replies do not tell who has an account', async (t) => {
  const { standIn, start, verify } = await setUp(t, LIMITED);
  const { email: known } = await standIn.signIn();
  const replies = [];
  for (const email of [known, EMAIL]) {
    const [unasked, sent] = [await verify('123456', { email }), await start(email)];
    const wrong = await verify(otherThan(standIn.lastCode(email)), { email });
    replies.push([unasked.body, { ...sent.body, to: null }, wrong.body, (await start(email)).body]);
  }
  assert.deepEqual(replies[0], replies[1]);
});

test('a code works once, for ten minutes, for its own address, until a newer one is sent', async (t) => {
  const { standIn, verify, newCode } = await setUp(t);
  const code = await newCode();
  assert.equal(outcomeOf(await verify(code, { email: 'other@example.com' })), 'code_expired');
  standIn.advanceClock(9 * MINUTE_MS);
  assert.equal(countOf(await times(8, () => verify(code)), 200), 1);

  const late = await newCode();
  standIn.advanceClock(10 * MINUTE_MS);
  assert.equal(outcomeOf(await verify(late)), 'code_expired');

  const [older, newer] = [await newCode(), await newCode()];
  if (older !== newer) assert.equal(outcomeOf(await verify(older)), 'wrong_code');
  assert.equal((await verify(newer)).status, 200);
});

test('five wrong tries lock the address for ten minutes, and resending does not reset them', async (t) => {
  const { standIn, start, verify, newCode } = await setUp(t);
  const first = await newCode();
  await times(3, () => verify(otherThan(first)));
  const second = await newCode();
  assert.equal(countOf(await times(2, () => verify(otherThan(second))), 'wrong_code'), 2);
  assert.equal(outcomeOf(await verify(second)), 'too_many_attempts');
  assert.equal(outcomeOf(await start()), 'too_many_attempts');

  standIn.advanceClock(10 * MINUTE_MS);
  assert.equal(outcomeOf(await verify(second)), 'code_expired');
  assert.equal((await verify(await newCode())).status, 200);
});

test('of thirty simultaneous guesses only five are judged', async (t) => {
  const { verify, newCode } = await setUp(t);
  const guess = otherThan(await newCode());
  const replies = await times(30, () => verify(guess));
  assert.deepEqual([countOf(replies, 'wrong_code'), countOf(replies, 'too_many_attempts')], [5, 25]);
});

test('an address gets a code every 30 seconds, five an hour and fifteen a day', async (t) => {
  const { standIn, start, verify, newCode } = await setUp(t, LIMITED);
  assert.equal(countOf(await times(10, () => start()), 200), 1);
  assert.equal(
    (await verify(standIn.lastCode(EMAIL))).status,
    200,
    'a refused send keeps the code that was sent',
  );

  for (let hour = 0; hour < 3; hour += 1) {
    for (let sent = 0; sent < 5; sent += 1) {
      await newCode();
      standIn.advanceClock(30_000);
    }
    assert.equal(outcomeOf(await start()), 'rate_limited');
    standIn.advanceClock(HOUR_MS);
  }
  assert.equal(outcomeOf(await start()), 'rate_limited');
  standIn.advanceClock(DAY_MS);
  await newCode();
});

test('one caller gets a hundred codes an hour', async (t) => {
  const { start } = await setUp(t, LIMITED);
  assert.equal(countOf(await times(103, (index) => start(`person${index}@example.com`)), 'rate_limited'), 3);
});

test('bad input is refused and costs no try', async (t) => {
  const { start, verify, newCode } = await setUp(t);
  const code = await newCode();
  for (const email of [
    '',
    'ada',
    'a@b',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ]) {
    assert.equal(outcomeOf(await start(email)), 'invalid_email');
  }
  for (const typed of ['', '12345', '1234567', 'abcdef', 123456, null])
    assert.equal((await verify(typed)).status, 400);
  assert.equal((await verify(code)).status, 200);
});

test('signing out revokes that session and no other', async (t) => {
  const standIn = await standInFor(t);
  const [phone, tablet] = [await standIn.signIn({ email: EMAIL }), await standIn.signIn({ email: EMAIL })];
  assert.equal((await phone.post('/auth/sign-out')).status, 204);
  assert.deepEqual([(await phone.get('/me')).status, (await tablet.get('/me')).status], [401, 200]);
});

test('the sweep removes what has expired and keeps a lock', async (t) => {
  const { standIn, start, verify, newCode } = await setUp(t, LIMITED);
  const guess = otherThan(await newCode());
  standIn.advanceClock(9 * MINUTE_MS);
  await times(5, () => verify(guess));
  standIn.advanceClock(2 * MINUTE_MS);
  await sweepSignIns(standIn.context);
  assert.equal(outcomeOf(await start()), 'too_many_attempts');

  standIn.advanceClock(DAY_MS);
  await sweepSignIns(standIn.context);
  for (const table of ['signInCodes', 'signInLimits']) {
    assert.deepEqual(await standIn.context.db.selectFrom(table).selectAll().execute(), []);
  }
});

test('codes go through SMTP, a refusal can be retried at once, and the log names nobody', async (t) => {
  const mail = await startMailServer();
  t.after(mail.close);
  const environment = {
    SMTP_URL: mail.url,
    MAIL_FROM: 'Shop <hello@example.com>',
    RATE_LIMITS: 'on',
    LOG_LEVEL: 'debug',
  };
  const { standIn, start, verify } = await setUp(t, { deliverCodes: true, environment });
  const printed = t.mock.method(console, 'log', () => {});

  mail.isRefusing = true;
  assert.equal(outcomeOf(await start()), 'delivery_failed');
  mail.isRefusing = false;
  const sent = await start();
  const [{ from, to, source }] = mail.messages;
  assert.deepEqual([from, to], ['hello@example.com', [EMAIL]]);
  const [, code] = /sign-in code is (\d{6})/.exec(source);
  assert.deepEqual(sent.body, { to: EMAIL, resendInMs: 30_000 });
  const { token } = (await verify(code)).body;

  const log = standIn.logLines.map((line) => JSON.stringify({ ...JSON.parse(line), time: 0 })).join();
  assert.match(log, /could not be sent/);
  for (const secret of ['lovelace', code, token]) assert.ok(!log.includes(secret));
  assert.equal(printed.mock.callCount(), 0);
});

test('with no mail server the code is printed, except in production, where email is not offered', async (t) => {
  const printed = t.mock.method(console, 'log', () => {});
  const development = await setUp(t, { deliverCodes: true });
  await development.start();
  const [, code] = /^Sign-in code for ada\.lovelace@example\.com: (\d{6})$/.exec(
    printed.mock.calls[0].arguments[0],
  );
  assert.equal((await development.verify(code)).status, 200);

  const production = await setUp(t, { deliverCodes: true, environment: { NODE_ENV: 'production' } });
  assert.deepEqual((await production.standIn.guest.get('/config')).body.signInMethods, []);
  assert.equal(outcomeOf(await production.start()), 'method_disabled');
  assert.equal(printed.mock.callCount(), 1);
});
