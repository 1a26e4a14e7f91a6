import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildApp } from '../../server/app.js';
import { createLog } from '../../server/log.js';
import { readSettings } from '../../server/settings.js';
import { standInFor } from '../support/standIn.js';

test("a caller's address is taken from forwarding headers only as far as TRUST_PROXY allows", async (t) => {
  const { context } = await standInFor(t);
  const cases = [
    ['', '127.0.0.1'],
    ['0', '127.0.0.1'],
    ['1', '203.0.113.9'],
    ['2', '198.51.100.1'],
    ['loopback', '203.0.113.9'],
    ['192.0.2.1', '127.0.0.1'],
    ['127.0.0.1, 203.0.113.0/24', '198.51.100.1'],
  ];

  for (const [TRUST_PROXY, expected] of cases) {
    const app = buildApp({ ...context, settings: { ...context.settings, ...readSettings({ TRUST_PROXY }) } });
    app.get('/caller', async (request) => request.ip);
    const { body } = await app.inject({
      url: '/caller',
      headers: { 'x-forwarded-for': '198.51.100.1, 203.0.113.9' },
    });
    assert.equal(body, expected, TRUST_PROXY);
    await app.close();
  }
});

test('a setting that cannot work is refused by name', () => {
  const keys = { S3_ACCESS_KEY: 'a', S3_SECRET_KEY: 'b' };
  const mistakes = [
    [{ TRUST_PROXY: 'true' }, /TRUST_PROXY: must be/],
    [{ TRUST_PROXY: '0.0.0.0/0' }, /TRUST_PROXY: must be/],
    [{ S3_URL: 'https://s3.example.com/media' }, /S3_URL: needs S3_ACCESS_KEY/],
    [{ ...keys, S3_URL: 'https://s3.example.com' }, /S3_URL: must name a server and a bucket/],
    [{ ...keys, S3_URL: 's3://media' }, /S3_URL: must be an http/],
  ];
  for (const [environment, message] of mistakes) assert.throws(() => readSettings(environment), message);
});

test('in production an error is logged by its kind and place, without the values that it quotes', () => {
  const lines = [];
  const log = createLog(readSettings({ NODE_ENV: 'production' }), { write: (line) => lines.push(line) });
  const error = Object.assign(new Error('invalid input: "ana@example.com"\n    at ana@example.com'), {
    code: '22P02',
    detail: 'Key (subject)=(ana@example.com)',
  });
  log.error(error);
  log.error({ err: error });
  log.error({ err: error, req: { method: 'GET', url: '/?email=ana@example.com' } }, error.message);

  assert.equal(lines.length, 3);
  for (const line of lines) assert.match(line, /22P02.*deployment\.test\.js/);
  assert.doesNotMatch(lines.join(), /ana@/);
});
