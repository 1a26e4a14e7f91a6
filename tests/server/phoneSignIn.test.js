import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startSmsGateway } from '../support/signInServices.js';
import { standInFor } from '../support/standIn.js';

const NUMBER = '+12025550123';

async function setUp(t, path = '/send') {
  const gateway = await startSmsGateway();
  t.after(gateway.close);
  const environment = { SMS_URL: gateway.origin + path, SMS_TOKEN: 'gateway-token' };
  const standIn = await standInFor(t, { deliverCodes: true, environment });
  await standIn.seed.config({ signInMethods: ['email', 'phone'] });
  const start = (phone, region) => standIn.guest.post('/auth/phone/start', { phone, region });
  const verify = (phone, code) => standIn.guest.post('/auth/phone/verify', { phone, code });
  return { gateway, standIn, start, verify };
}

test('a texted code signs in once, and every spelling of a number is one account', async (t) => {
  const { gateway, start, verify } = await setUp(t);
  const users = [];
  for (const [typed, region] of [['(202) 555-0123', 'US'], ['+1 202 555 0123', 'GB'], ['+١٢٠٢٥٥٥٠١٢٣']]) {
    assert.equal((await start(typed, region)).body.to, NUMBER);
    const { method, authorization, body } = gateway.calls.at(-1);
    const { to, text } = JSON.parse(body);
    assert.deepEqual([method, authorization, to], ['POST', 'Bearer gateway-token', NUMBER]);
    const [code] = /\d{6}/.exec(text);
    users.push((await verify(NUMBER, code)).body.user);
    assert.equal((await verify(NUMBER, code)).body.error.code, 'code_expired');
  }
  assert.deepEqual(users, [users[0], users[0], users[0]]);
  assert.deepEqual(users[0].authMethods, ['phone']);
  assert.match(users[0].displayName, /^Shopper/);
});

test('a gateway address with placeholders is called with the number and text in its query', async (t) => {
  const { gateway, start, verify } = await setUp(t, '/cgi-bin/sendsms?username=app&to={to}&text={text}');
  await start(NUMBER);
  const [{ method, query }] = gateway.calls;
  assert.deepEqual([method, query.username, query.to], ['GET', 'app', NUMBER]);
  assert.equal((await verify(NUMBER, /\d{6}/.exec(query.text)[0])).status, 200);
});

test('what is not a mobile number is refused and nothing is sent', async (t) => {
  const { gateway, start } = await setUp(t);
  for (const [typed, region] of [
    ['hello'],
    ['202 555 0123'],
    ['202 555 0123', 'ZZ'],
    ['+1 202 555'],
    ['+44 20 7946 0958'],
  ]) {
    assert.equal((await start(typed, region)).body.error.code, 'invalid_phone', typed);
  }
  assert.deepEqual(gateway.calls, []);
});

test('a failing gateway is a 502, logged without the number', async (t) => {
  const { gateway, standIn, start } = await setUp(t, '/send?to={to}&text={text}');
  gateway.status = 503;
  assert.equal((await start(NUMBER)).status, 502);
  assert.match(standIn.logLines.join(), /"status":503/);
  assert.doesNotMatch(standIn.logLines.join(), /2025550123/);
});

test('a method is offered only with both its config entry and its credentials', async (t) => {
  const { gateway, standIn, start, verify } = await setUp(t);
  await standIn.seed.config({ signInMethods: ['google', 'apple', 'phone'] });
  assert.deepEqual((await standIn.guest.get('/config')).body.signInMethods, ['phone']);
  assert.equal((await standIn.guest.post('/auth/apple/nonce')).body.error.code, 'method_disabled');
  assert.equal((await standIn.guest.post('/auth/email/start', { email: 'a@example.com' })).status, 403);

  await start(NUMBER);
  await standIn.seed.config({ signInMethods: ['email'] });
  assert.equal(
    (await verify(NUMBER, /\d{6} /.exec(gateway.calls[0].body)[0])).body.error.code,
    'method_disabled',
  );
  assert.equal((await start(NUMBER)).body.error.code, 'method_disabled');
});
