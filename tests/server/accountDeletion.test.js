import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { mediaName } from '../../domain/media.js';
import { hashAddress } from '../../server/auth/codeStore.js';
import { standInFor } from '../support/standIn.js';

const EMAIL = 'wilhelmina.quist@example.com';
const NAME = 'Wilhelmina Quist';
const REVIEW = 'Calmed my cheeks within a week.';
const ANSWERS = {
  skinType: 'combination',
  concerns: ['dark-spots'],
  sensitivity: 'high',
  routineSteps: ['exfoliant'],
  ageBand: '45-54',
};
const PRIVATE_WORDS = {
  request: 'Midnight Quince Balm',
  reply: 'Bought in Tromsø',
  ticket: 'My rash came back',
  report: 'Seen at my aunt’s shop',
};

let keyCount = 0;

/** A write as the outbox sends it, so that it leaves a receipt. */
async function send(person, method, address, body) {
  const reply = await person.call(method, address, body, { 'idempotency-key': `key-${(keyCount += 1)}` });
  assert.ok(reply.status < 300, `${method} ${address}: ${JSON.stringify(reply.body)}`);
  return reply.body;
}

/** Takes one person through every feature that stores something of theirs, with staff and others responding. */
async function liveALife({ signIn, seed, guest }) {
  const [person, other, staff] = [
    await signIn({ email: EMAIL }),
    await signIn(),
    await signIn({ isModerator: true }),
  ];
  const product = await seed.product();
  const upload = async () => (await person.upload(await seed.photo())).body.url;
  const [oldAvatar, avatar, unused, pending, published, withheld] = await Promise.all(
    Array.from({ length: 6 }, upload),
  );

  await guest.post('/auth/email/start', { email: EMAIL });
  await send(person, 'PATCH', '/me', { displayName: NAME, avatarUrl: oldAvatar });
  await send(person, 'PATCH', '/me', { avatarUrl: avatar });
  await send(person, 'PUT', `/favorites/product/${product.id}`);
  await send(person, 'PATCH', '/me/skin-profile', ANSWERS);
  await send(person, 'PUT', '/me/face-traits', { redness: 'moderate' });

  const review = await send(person, 'PUT', `/products/${product.id}/review`, { stars: 4, text: REVIEW });
  await send(other, 'POST', '/reports', {
    targetType: 'review',
    targetId: review.id,
    reason: 'spam',
    note: `${NAME} again`,
  });
  await send(person, 'POST', '/reports', {
    targetType: 'product',
    targetId: product.id,
    reason: 'other',
    note: PRIVATE_WORDS.report,
  });

  const ticket = await send(person, 'POST', '/tickets', {
    subject: PRIVATE_WORDS.ticket,
    category: 'other',
    message: `Write to ${EMAIL}`,
  });
  await send(staff, 'POST', `/staff/tickets/${ticket.id}/reply`, { body: `Hello ${NAME}` });

  const submit = (n, name, photoUrls) =>
    send(person, 'POST', '/requests', {
      barcode: seed.barcode(n),
      name,
      brand: 'Brand',
      categoryId: product.categoryId,
      photoUrls,
    });
  const open = await submit(1, PRIVATE_WORDS.request, [pending]);
  await send(staff, 'POST', `/staff/requests/${open.id}/ask`, {
    version: open.version,
    note: `Where from, ${NAME}?`,
  });
  await send(person, 'PATCH', `/requests/${open.id}`, { reply: PRIVATE_WORDS.reply });
  const approved = await submit(2, 'Day Cream', [published, withheld]);
  await send(staff, 'POST', `/staff/requests/${approved.id}/approve`, {
    version: approved.version,
    product: { imageUrls: [published] },
  });

  return { person, other, product, published, privatePhotos: [oldAvatar, avatar, unused, pending, withheld] };
}

async function setUp(t, config) {
  const standIn = await standInFor(t, { environment: { RATE_LIMITS: 'on' } });
  await standIn.seed.config({ pointsActive: true, faceAnalysisRegions: ['US'], ...config });
  return { standIn, ...(await liveALife(standIn)) };
}

/** Where each of `traces` is found, among all tables and the media folder. */
async function search({ db, settings }, traces) {
  const places = {
    'media folder': (await readdir(path.join(settings.DATA_DIR, 'media'), { recursive: true })).join(),
  };
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db.withoutPlugins());
    places[name] = JSON.stringify(rows, (key, value) =>
      value?.type === 'Buffer' ? Buffer.from(value.data).toString() : value,
    );
  }
  const holds = (content, trace) => content.toLowerCase().includes(trace.toLowerCase());
  return traces.flatMap((trace) =>
    Object.keys(places)
      .filter((place) => holds(places[place], trace))
      .map((place) => ({ trace, place })),
  );
}

test('after deletion no table and no media file holds a trace of the person', async (t) => {
  const { standIn, person, product, published, privatePhotos } = await setUp(t);
  const { context, guest } = standIn;
  const traces = [
    'wilhelmina',
    hashAddress('email', EMAIL),
    ...['combination', 'dark-spots', 'exfoliant', 'redness'],
    ...Object.values(PRIVATE_WORDS),
    ...privatePhotos.map((url) => path.parse(mediaName(url)).name),
  ];
  const before = await search(context, traces);
  assert.deepEqual(
    [...new Set(before.map(({ trace }) => trace))],
    traces,
    'the search finds each trace beforehand',
  );

  assert.equal((await person.delete('/me')).status, 204);
  assert.deepEqual(await search(context, traces), []);
  assert.deepEqual(
    (await search(context, [person.user.id])).map(({ place }) => place),
    ['users'],
  );
  assert.equal((await person.get('/me')).status, 401);

  const { items } = (await guest.get(`/products/${product.id}/reviews`)).body;
  assert.deepEqual(
    items.map(({ text }) => text),
    [REVIEW],
  );
  const { ratingCount, favoriteCount } = (await guest.get(`/products/${product.id}`)).body;
  assert.deepEqual([ratingCount, favoriteCount], [1, 0]);
  assert.equal((await guest.get(published)).status, 200);

  await guest.post('/auth/email/start', { email: EMAIL });
  const { user } = (await guest.post('/auth/email/verify', { email: EMAIL, code: standIn.lastCode(EMAIL) }))
    .body;
  assert.notEqual(user.id, person.user.id);
  assert.equal(user.points, 0);
});

test('"also delete my reviews" removes their words and their stars', async (t) => {
  const { standIn, person, other, product } = await setUp(t);
  const replies = await Promise.all([
    person.delete('/me?deleteReviews=true'),
    person.delete('/me?deleteReviews=true'),
  ]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [204, 401]);
  assert.deepEqual(await search(standIn.context, [REVIEW]), []);
  assert.equal((await other.get(`/products/${product.id}`)).body.ratingCount, 0);
  assert.equal((await other.get('/me')).status, 200);
});

test('photos that cannot be removed at once are hidden and left for the sweep', async (t) => {
  const standIn = await standInFor(t, { environment: { LOG_LEVEL: 'silent' } });
  const person = await standIn.signIn();
  const { url } = (await person.upload(await standIn.seed.photo())).body;
  await person.patch('/me', { avatarUrl: url });
  t.mock.method(standIn.context.files, 'remove', () => Promise.reject(new Error('The store is down')));

  assert.equal((await person.delete('/me')).status, 204);
  assert.equal((await standIn.guest.get(url)).status, 404);
  const media = await standIn.context.db.selectFrom('media').select(['ownerId', 'isAttached']).execute();
  assert.deepEqual(media, [{ ownerId: null, isAttached: 0 }]);
});

test('a review, an approval and a skin profile earn points only while the program is active', async (t) => {
  const [active, inactive] = [await setUp(t), await setUp(t, { pointsActive: false })];
  assert.equal((await active.person.get('/me')).body.points, 35);

  await inactive.standIn.seed.config({ pointsActive: true });
  assert.equal((await inactive.person.get('/me')).body.points, 0);
  assert.deepEqual((await inactive.person.get('/me/points')).body.items, []);
});
