import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { DAY_MS, HOUR_MS } from '../../domain/limits.js';
import { personAddress } from '../../domain/person.js';
import { sweepSignIns } from '../../server/auth/sweep.js';
import { openDatabase } from '../../server/db/database.js';
import { migrate } from '../../server/db/migrate.js';
import { sqliteEngine } from '../../server/db/sqlite.js';
import { reviewActions } from '../support/reviews.js';
import { standInFor } from '../support/standIn.js';

const codeOf = async (reply) => (await reply).body.error?.code;

async function setUp(t, options) {
  const standIn = await standInFor(t, options);
  const as = (email) => standIn.signIn({ email });
  return { ...standIn, ...reviewActions(standIn), as, product: await standIn.seed.product() };
}

test('a tag, or dots at Gmail, make no new person', () => {
  const isSame = (...emails) =>
    new Set(emails.map((subject) => personAddress({ provider: 'email', subject }))).size === 1;
  assert.ok(isSame('ana@example.com', 'ana+1@example.com', 'ana+a+b@example.com'));
  assert.ok(isSame('analee@gmail.com', 'ana.lee+x@gmail.com', 'a.n.a.lee@googlemail.com'));
  assert.ok(!isSame('analee@example.com', 'ana.lee@example.com'));
  assert.ok(!isSame('ana@example.com', 'ana@example.org'));
  assert.ok(!isSame('+1@example.com', '+2@example.com'));
});

test('a person’s accounts share one review of a product, even when they post at once', async (t) => {
  const { product, as, save, rating, context } = await setUp(t);
  const accounts = await Promise.all(['ana@gmail.com', 'a.na@gmail.com', 'ana+2@gmail.com'].map(as));
  const codes = await Promise.all(accounts.map((account) => codeOf(save(account, product))));
  assert.deepEqual(codes.sort(), ['already_reviewed', 'already_reviewed', undefined]);
  assert.deepEqual(await rating(product), [4, 1]);

  const row = await context.db.selectFrom('reviews').selectAll().executeTakeFirst();
  const twin = context.db.insertInto('reviews').values({ ...row, id: 'twin', userId: null });
  await assert.rejects(twin.execute(), context.engine.isUniqueViolation);
});

test('a person’s accounts are one reporter, before and after a dismissal', async (t) => {
  const { product, as, signIn, post, report, reportBy, decide, rating } = await setUp(t);
  const review = await post(product);
  const accounts = await Promise.all([1, 2, 3].map((tag) => as(`ana+${tag}@example.com`)));
  await Promise.all(accounts.map((account) => report(account, review, { note: account.email })));
  await reportBy(1, review);
  assert.deepEqual(await rating(product), [4, 1]);

  await decide(await signIn({ isModerator: true }), 'dismiss', review);
  assert.equal(await codeOf(report(await as('ana+4@example.com'), review)), 'already_reported');
});

test('after a deletion a person waits 30 days to review, mark or count towards hiding, and is then forgotten', async (t) => {
  const { product, as, context, advanceClock, post, save, report, reportBy, rating } = await setUp(t);
  const review = await post(product);
  const [first, madeEarlier] = [await as('ana@example.com'), await as('ana+spare@example.com')];
  await save(first, product);
  await first.delete('/me');

  await reportBy(2, review);
  for (const account of [await as('ana@example.com'), madeEarlier]) {
    assert.equal(await codeOf(save(account, product)), 'account_too_new');
    assert.equal(await codeOf(account.put(`/reviews/${review.id}/helpful`)), 'account_too_new');
    assert.equal((await report(account, review, { note: account.email })).status, 201);
    assert.ok((await account.get('/me/standing')).body.waitsUntil);
  }
  assert.deepEqual(await rating(product), [4, 2]);

  await (await as('gone@example.com')).delete('/me');
  const countPeople = async () => (await context.db.selectFrom('people').select('id').execute()).length;
  const known = await countPeople();
  await sweepSignIns(context);
  assert.equal(await countPeople(), known);
  advanceClock(30 * DAY_MS);
  await sweepSignIns(context);
  assert.equal(await countPeople(), known - 1);
  assert.equal((await save(await as('ana@example.com'), product)).status, 200);
});

test('sign-in codes and reports are limited by person', async (t) => {
  const { guest, as, seed, advanceClock, report } = await setUp(t, { environment: { RATE_LIMITS: 'on' } });
  assert.equal((await guest.post('/auth/email/start', { email: 'ana@gmail.com' })).status, 200);
  assert.equal(await codeOf(guest.post('/auth/email/start', { email: 'a.na+2@gmail.com' })), 'rate_limited');

  const send = async (tag) =>
    (await report(await as(`noor+${tag}@example.com`), await seed.product(), { targetType: 'product' }))
      .status;
  for (let tag = 0; tag < 10; tag += 1) assert.equal(await send(tag), 201);
  assert.equal(await send(10), 429);
  advanceClock(HOUR_MS);
  assert.equal(await send(11), 201);
});

test('an upgrade keeps every review and report of a person’s several accounts', async (t) => {
  const database = openDatabase(sqliteEngine(':memory:'));
  t.after(database.close);
  const { db } = database;
  await migrate(database, '013-reports');
  await sql`pragma foreign_keys = off`.execute(db);
  const createdAt = '2026-01-01T00:00:00.000Z';
  for (const id of ['a', 'b']) {
    const times = { createdAt, updatedAt: createdAt, writtenAt: createdAt };
    const rows = {
      users: { id, displayName: id, createdAt },
      identities: { provider: 'email', subject: `ana+${id}@example.com`, userId: id, createdAt },
      reviews: { id, productId: 'p', userId: id, stars: 5, status: 'visible', edited: 0, text: id, ...times },
      reports: {
        id,
        caseId: 'c',
        reporterId: id,
        reason: 'spam',
        status: 'open',
        reportedDigest: id,
        note: id,
        createdAt,
      },
    };
    for (const [table, row] of Object.entries(rows)) await db.insertInto(table).values(row).execute();
  }

  await migrate(database);
  const read = async (table, column) =>
    (await db.selectFrom(table).select(column).orderBy('id').execute()).map((row) => row[column]);
  const [personId] = await read('people', 'id');
  assert.deepEqual(await read('users', 'personId'), [personId, personId]);
  assert.deepEqual(await read('reviews', 'status'), ['visible', 'visible']);
  assert.deepEqual(await read('reviews', 'personId'), [personId, null]);
  assert.deepEqual(await read('reports', 'note'), ['a', 'b']);
  assert.deepEqual(await read('reports', 'isFollowUp'), [0, 1]);
});
