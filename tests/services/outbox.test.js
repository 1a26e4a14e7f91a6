import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../domain/limits.js';
import { ApiError } from '../../services/apiCall.js';
import { createPhone } from '../support/outboxPhone.js';

const ANA = { token: 'ana-token', user: { id: 'ana' } };
const BEN = { token: 'ben-token', user: { id: 'ben' } };
const OFFLINE = { code: 'unreachable' };

/** A signed-in phone whose server refuses a call with whatever `server.refuse(call)` returns. */
function setUp() {
  const server = { calls: [], refuse: () => null };
  const phone = createPhone({
    async transport(path, options) {
      server.calls.push({ path, ...options });
      const refusal = server.refuse({ path, ...options });
      if (refusal) throw new ApiError(refusal);
      return { url: `/api/v1/media/upload-${server.calls.length}.jpg` };
    },
  });
  phone.signIn(ANA);
  const reply = (ticketId, body) => phone.outbox.enqueue('ticket.reply', { ticketId, body });
  const states = () => phone.entries.map(({ payload, state }) => [payload.body, state]);
  return { phone, server, reply, states };
}

test('a write made before loading ends joins the stored ones, behind them', async () => {
  const { phone, server, reply } = setUp();
  server.refuse = () => OFFLINE;
  await reply('t', 'first');
  await reply('t', 'second');
  await phone.settle();

  Object.assign(server, { calls: [], refuse: () => null });
  phone.kill();
  await reply('t', 'third');
  await phone.settle();
  assert.deepEqual(
    server.calls.map(({ body }) => body.body),
    ['first', 'second', 'third'],
  );
  assert.equal(phone.disk.size, 0);
});

test('a write that cannot be stored is refused, not queued', async () => {
  const { phone, server, reply } = setUp();
  phone.isDiskFull = true;
  await assert.rejects(reply('t', 'lost?'));
  assert.deepEqual([phone.entries, server.calls], [[], []]);
});

test('transient failures back off, keep one key, and are never dropped', async () => {
  const { phone, server, reply, states } = setUp();
  const failures = [OFFLINE, { code: 'internal', status: 500 }, { code: 'rate_limited', status: 429 }];
  server.refuse = () => failures[server.calls.length % failures.length];
  const callsAfter = async (milliseconds) => {
    phone.pass(milliseconds);
    await phone.settle();
    return server.calls.length;
  };
  await reply('t', 'patient');

  assert.deepEqual(
    [await callsAfter(0), await callsAfter(999), await callsAfter(1), await callsAfter(1999)],
    [1, 1, 2, 2],
  );
  for (let round = 0; round < 50; round += 1) await callsAfter(MINUTE_MS);
  assert.equal(server.calls.length, 52);
  assert.equal(new Set(server.calls.map((call) => call.idempotencyKey)).size, 1);
  assert.deepEqual(states(), [['patient', 'waiting']]);
});

test("a retry waits out the server's Retry-After, through a reconnect too", async () => {
  const { phone, server, reply } = setUp();
  server.refuse = () => ({ code: 'busy', status: 503, retryAfterMs: 2 * MINUTE_MS });
  await reply('t', 'patient');
  await phone.settle();

  server.refuse = () => null;
  phone.pass(2 * MINUTE_MS - 1);
  phone.outbox.wake();
  await phone.settle();
  assert.equal(server.calls.length, 1);
  phone.pass(1);
  await phone.settle();
  assert.deepEqual([server.calls.length, phone.entries], [2, []]);
});

test('a write that is being edited stays back until it is let go', async () => {
  const { phone, server, reply, states } = setUp();
  server.refuse = () => OFFLINE;
  const { entry } = await reply('t', 'typo');
  await phone.settle();

  server.refuse = () => null;
  phone.outbox.hold(entry.id, true);
  phone.outbox.wake();
  await phone.settle();
  assert.deepEqual(states(), [['typo', 'held']]);
  phone.outbox.hold(entry.id, false);
  await phone.settle();
  assert.deepEqual(states(), []);
});

test('a refused write keeps its text across a restart, and blocks only its own subject', async () => {
  const { phone, server, reply, states } = setUp();
  server.refuse = ({ body }) => body.body === 'refused' && { code: 'ticket_full', status: 409 };
  const { entry, outcome } = await reply('a', 'refused');
  await reply('a', 'behind it');
  await reply('b', 'elsewhere');
  assert.equal((await outcome).error.code, 'ticket_full');
  await phone.settle();
  phone.kill();
  await phone.settle();
  assert.deepEqual(states(), [
    ['refused', 'failed'],
    ['behind it', 'waiting'],
  ]);

  await phone.outbox.discard(entry.id);
  await phone.settle();
  assert.deepEqual(
    server.calls.map(({ body }) => body.body),
    ['refused', 'elsewhere', 'behind it'],
  );
});

test('after a 401 a write waits for its owner, and never goes out as someone else', async () => {
  const { phone, server, reply, states } = setUp();
  server.refuse = ({ token }) => token === ANA.token && { code: 'unauthorized', status: 401 };
  await reply('t', 'mine');
  await phone.settle();
  assert.equal(phone.session.token, null);

  phone.signIn(BEN);
  phone.pass(DAY_MS);
  await phone.settle();
  assert.deepEqual(states(), [['mine', 'waiting']]);

  phone.signIn({ ...ANA, token: 'fresh' });
  await phone.settle();
  assert.deepEqual([server.calls.map(({ token }) => token), states()], [[ANA.token, 'fresh'], []]);
});

test('a write older than 30 days is sent only once the user confirms it', async () => {
  const { phone, server, reply, states } = setUp();
  server.refuse = () => OFFLINE;
  const { entry } = await reply('t', 'old');
  await phone.settle();

  server.refuse = () => null;
  phone.pass(31 * DAY_MS);
  await phone.settle();
  assert.deepEqual([states(), server.calls.length], [[['old', 'stale']], 1]);

  await phone.outbox.retry(entry.id);
  await phone.settle();
  assert.deepEqual([states(), server.calls.length], [[], 2]);
});

test('a newer desired state replaces unsent ones, but follows one that may have arrived', async () => {
  const { phone, server } = setUp();
  server.refuse = () => OFFLINE;
  for (const isSaved of [true, false, true, false]) {
    await phone.outbox.enqueue('favorite.set', { targetType: 'product', targetId: 'p', target: {}, isSaved });
    await phone.settle();
  }

  Object.assign(server, { calls: [], refuse: () => null });
  phone.outbox.wake();
  await phone.settle();
  assert.deepEqual(
    server.calls.map(({ method }) => method),
    ['PUT', 'DELETE'],
  );
});

for (const [fate, befall] of [
  ['is refused', ({ server }) => (server.refuse = ({ method }) => method === 'PUT' && { code: 'not_found' })],
  ['has gone stale', ({ phone }) => phone.pass(2 * DAY_MS)],
]) {
  test(`a desired state that ${fate} does not block the newer one behind it`, async () => {
    const { phone, server } = setUp();
    const favorite = { targetType: 'product', targetId: 'p', target: {} };
    server.refuse = () => OFFLINE;
    await phone.outbox.enqueue('favorite.set', { ...favorite, isSaved: true });
    await phone.settle();
    phone.pass(29 * DAY_MS);
    await phone.outbox.enqueue('favorite.set', { ...favorite, isSaved: false });
    await phone.settle();

    server.refuse = () => null;
    befall({ phone, server });
    phone.outbox.wake();
    await phone.settle();
    await phone.settle();
    assert.deepEqual([server.calls.at(-1).method, phone.entries, phone.disk.size], ['DELETE', [], 0]);
  });
}

test('records of another release keep their order or stay on the device, and never stop the start', async () => {
  const { phone, server, reply } = setUp();
  server.refuse = () => OFFLINE;
  const { entry } = await reply('t', 'readable');
  await phone.settle();
  const record = JSON.parse(phone.disk.get(entry.id));
  const store = (changes) => phone.disk.set(changes.id, JSON.stringify({ ...record, ...changes }));
  store({ id: entry.id, subject: 'an older way to name it' });
  store({ id: 'unknown', command: 'ticket.rate' });
  store({ id: 'reshaped', command: 'request.create', payload: {} });

  phone.kill();
  await phone.settle();
  assert.deepEqual([phone.entries.map(({ subject }) => subject), phone.disk.size], [['ticket:t'], 3]);
});

test("signing out erases that person's writes and nobody else's", async () => {
  const { phone, server, reply, states } = setUp();
  server.refuse = () => OFFLINE;
  await reply('t', 'from Ana');
  phone.signIn(BEN);
  await reply('t', 'from Ben');

  await phone.outbox.forget('ben');
  phone.kill();
  await phone.settle();
  assert.deepEqual(states(), [['from Ana', 'waiting']]);
});

function submitPhotos(phone, photos) {
  const fields = { barcode: '9529999999993', name: 'Balm', brand: 'House', categoryId: 'c' };
  return phone.outbox.enqueue('request.create', { ...fields, photos });
}

test('uploads resume after a restart, go again if the server lost one, and stay until the request is confirmed', async () => {
  const { phone, server } = setUp();
  phone.photos.set('a.jpg', 'A').set('b.jpg', 'B');
  const refusals = {
    2: OFFLINE,
    4: { code: 'upload_missing', status: 400, details: { missingUrls: ['/api/v1/media/upload-1.jpg'] } },
  };
  server.refuse = () => refusals[server.calls.length];
  await submitPhotos(phone, ['a.jpg', 'b.jpg']);
  await phone.settle();
  assert.deepEqual([phone.entries[0].uploaded, phone.entries[0].photoCount], [1, 2]);

  phone.kill();
  await phone.settle();
  assert.equal(phone.photos.size, 2);
  phone.pass(MINUTE_MS);
  await phone.settle();

  const sent = server.calls.map(({ path, body }) => (path === '/media' ? body.get('file').name : path));
  assert.deepEqual(sent, ['a.jpg', 'b.jpg', 'b.jpg', '/requests', 'a.jpg', '/requests']);
  assert.deepEqual(server.calls.at(-1).body.photoUrls, [
    '/api/v1/media/upload-5.jpg',
    '/api/v1/media/upload-3.jpg',
  ]);
  assert.deepEqual([phone.photos.size, phone.entries], [0, []]);
});

test('a write whose photo has gone is set aside with the reason, and the rest go on', async () => {
  const { phone, server, reply } = setUp();
  await submitPhotos(phone, ['gone.jpg']);
  await reply('t', 'unaffected');
  await phone.settle();

  assert.deepEqual(
    phone.entries.map(({ state, error }) => [state, error.code]),
    [['failed', 'photo_lost']],
  );
  assert.equal(server.calls.length, 1);
});

test('a lost photo that this device cannot send again fails the write, for the shopper to edit', async () => {
  const { phone, server } = setUp();
  const missingUrls = ['/api/v1/media/earlier.jpg'];
  server.refuse = () => ({ code: 'upload_missing', status: 400, details: { missingUrls } });
  const { outcome } = await submitPhotos(phone, missingUrls);

  assert.equal((await outcome).status, 'failed');
});
