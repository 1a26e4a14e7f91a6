import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/limits.js';
import { standInFor } from '../support/standIn.js';

const TICKET = { subject: 'Help', category: 'other', message: 'A question.' };
const keyed = (key) => ({ 'idempotency-key': key });

test('a repeated key gets the first reply and changes nothing, even when the repeats overlap', async (t) => {
  const { signIn, faults } = await standInFor(t);
  const shopper = await signIn();
  faults.add({ kind: 'loseReply', method: 'POST', times: 1 });
  await assert.rejects(shopper.post('/tickets', TICKET, keyed('one')));

  const replies = await Promise.all(
    Array.from({ length: 8 }, () => shopper.post('/tickets', TICKET, keyed('one'))),
  );
  const { items } = (await shopper.get('/tickets')).body;
  assert.equal(items.length, 1);
  for (const { status, body } of replies) assert.deepEqual([status, body.id], [201, items[0].id]);
});

test('a key belongs to one person and one route, and a refused write leaves no receipt', async (t) => {
  const { signIn, seed } = await standInFor(t);
  const [shopper, other] = [await signIn(), await signIn()];
  const first = await shopper.post('/tickets', TICKET, keyed('one'));

  assert.notEqual((await other.post('/tickets', TICKET, keyed('one'))).body.id, first.body.id);
  assert.equal(
    (await shopper.put('/favorites/product/p', undefined, keyed('one'))).body.error.code,
    'idempotency_key_reused',
  );
  assert.equal((await shopper.put('/favorites/product/p', undefined, keyed('two'))).status, 404);
  await seed.product({ id: 'p' });
  assert.equal((await shopper.put('/favorites/product/p', undefined, keyed('two'))).status, 204);
});

test('a session lasts 30 days from its last use, and only its hash is stored', async (t) => {
  const { signIn, advanceClock, context } = await standInFor(t);
  const shopper = await signIn();
  const statusAfter = async (days) => {
    advanceClock(days * DAY_MS);
    return (await shopper.get('/me')).status;
  };

  assert.deepEqual([await statusAfter(29), await statusAfter(29), await statusAfter(31)], [200, 200, 401]);
  assert.ok(
    !JSON.stringify(await context.db.selectFrom('sessions').selectAll().execute()).includes(shopper.token),
  );
});

test('writes and errors are logged by route, and successful reads are not', async (t) => {
  const { signIn, guest, logLines } = await standInFor(t);
  await guest.get('/products?barcode=9529999999993');
  await guest.get('/products?barcode=9529999999994');
  await (await signIn()).post('/tickets', TICKET);
  await guest.get('/health');

  const requests = logLines.map((line) => JSON.parse(line)).filter(({ msg }) => msg === 'request');
  assert.deepEqual(
    requests.map(({ method, route, status }) => [method, route, status]),
    [
      ['GET', '/api/v1/products', 400],
      ['POST', '/api/v1/tickets', 201],
    ],
  );
  assert.doesNotMatch(logLines.join(), /952999/);
});

test('errors have one shape, name the limit, and carry security headers', async (t) => {
  const { signIn, guest } = await standInFor(t);
  const tooLarge = await (await signIn()).post('/tickets', { ...TICKET, message: 'x'.repeat(100_000) });
  assert.deepEqual([tooLarge.status, tooLarge.body.error.code], [413, 'body_too_large']);
  assert.match(tooLarge.body.error.message, /100 kB/);

  const { status, body, headers } = await guest.get('/no-such-route');
  assert.deepEqual(
    [status, body.error.code, headers.get('x-content-type-options')],
    [404, 'not_found', 'nosniff'],
  );
});

test('blank parameters, null notes and a JSON content type with no body all count as left out', async (t) => {
  const { guest, signIn, seed } = await standInFor(t);
  const [shopper, product] = [await signIn(), await seed.product(), await seed.product({ verified: false })];
  assert.deepEqual((await guest.get('/products?q=&categoryId=&verified=&sort=')).body.items, [product]);
  assert.equal((await guest.get('/sellers?q=&lat=&lng=&radiusKm=')).status, 200);

  const report = { targetType: 'product', targetId: product.id, reason: 'other', note: null };
  assert.equal((await shopper.post('/reports', report)).status, 201);
  const json = { 'content-type': 'application/json' };
  assert.equal((await shopper.post('/reports', undefined, json)).status, 400);
  assert.equal((await shopper.delete('/me', undefined, json)).status, 204);
});

test('a flood from one address is told when to come back', async (t) => {
  const shopper = await (await standInFor(t, { environment: { RATE_LIMITS: 'on' } })).signIn();
  let reply;
  for (let call = 0; call <= 60; call += 1) reply = await shopper.upload(Buffer.from('x'));

  assert.deepEqual([reply.status, reply.body.error.code], [429, 'rate_limited']);
  assert.ok(Number(reply.headers.get('retry-after')) > 0);
});

test('the OpenAPI document describes every route, and which need a session', async (t) => {
  const { guest, routes } = await standInFor(t);
  const { paths } = (await guest.get('/openapi.json')).body;
  const documented = routes.filter(
    ({ url, method, schema }) => url.startsWith('/api/') && method !== 'HEAD' && !schema?.hide,
  );

  assert.ok(documented.length > 50);
  for (const { url, method, config } of documented) {
    for (const verb of [method].flat()) {
      const operation = paths[url.replace(/:(\w+)/g, '{$1}')][verb.toLowerCase()];
      assert.ok(operation.summary, url);
      assert.equal(Boolean(operation.security), !config?.isPublic, url);
    }
  }
});
