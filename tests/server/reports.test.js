import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveSellers } from '../../server/sellers/writer.js';
import { REVIEW_TEXT, reviewActions } from '../support/reviews.js';
import { standInFor } from '../support/standIn.js';

const REWORDED = 'On second thoughts it is rather nice.';

async function setUp(t) {
  const standIn = await standInFor(t);
  const actions = reviewActions(standIn);
  const product = await standIn.seed.product();
  const review = await actions.post(product, { displayName: 'Mara' });
  const ownPath = `/products/${product.id}/review`;
  const own = async () => (await review.author.get(ownPath)).body;
  const moderator = await standIn.signIn({ isModerator: true });
  return { ...standIn, ...actions, product, review, author: review.author, moderator, ownPath, own };
}

const codeOf = async (reply) => (await reply).body.error?.code;

test('acceptance check 6: a third person’s report hides the review, and its author sees why', async (t) => {
  const { product, review, author, own, report, reportBy, listed, rating } = await setUp(t);
  const [first] = await reportBy(2, review, { reason: 'offensive' });
  assert.equal(await codeOf(report(first, review)), 'already_reported');
  assert.equal(await codeOf(report(author, review)), 'own_content');
  assert.equal((await listed(product)).length, 1);

  await reportBy(1, review);
  assert.deepEqual(await listed(product), []);
  assert.deepEqual(await rating(product), [0, 0]);
  const { status, hiddenBy, hiddenReason } = (await own()).review;
  assert.deepEqual([status, hiddenBy, hiddenReason], ['hidden', 'reports', 'offensive']);
});

test('reports need sign-in, a real target and a known reason, and the queue needs a moderator', async (t) => {
  const { review, author, guest, moderator, report } = await setUp(t);
  assert.equal((await report(guest, review)).status, 401);
  for (const targetType of ['review', 'product', 'seller']) {
    assert.equal((await report(moderator, { id: 'missing' }, { targetType })).status, 404);
  }
  for (const fields of [{ reason: 'dislike' }, { note: 'a'.repeat(501) }, { targetType: 'user' }]) {
    assert.equal((await report(moderator, review, fields)).status, 400);
  }
  assert.equal((await author.get('/staff/reports')).status, 403);
  assert.equal((await author.post('/staff/reports/any/dismiss', { version: 1 })).status, 403);
  assert.equal((await moderator.post('/staff/reports/missing/hide', { version: 1 })).status, 404);
});

test('dismissal restores the stars, and the same people cannot report that text again', async (t) => {
  const { product, review, author, moderator, save, report, reportBy, decide, rating, queue } =
    await setUp(t);
  const [first] = await reportBy(3, review);
  await save(author, product, { text: REWORDED });
  await decide(moderator, 'dismiss', review);
  assert.deepEqual(await rating(product), [4, 1]);

  assert.equal(await codeOf(report(first, review)), 'already_reported', 'the text that was judged');
  await save(author, product, { stars: 5 });
  assert.equal(await codeOf(report(first, review)), 'already_reported', 'the text that was reported');
  assert.deepEqual(await queue(moderator), []);

  await save(author, product, { text: 'Buy followers at my shop.' });
  assert.equal((await report(first, review)).status, 201);
  assert.deepEqual(await rating(product), [4, 1], 'dismissed reports no longer count');
});

test('neither editing nor deleting and rewriting clears open reports or a hide', async (t) => {
  const { product, review, author, moderator, ownPath, own, save, reportBy, decide, rating } = await setUp(t);
  async function startOver() {
    await author.delete(ownPath);
    return (await save(author, product, { text: REWORDED })).body.status;
  }

  await reportBy(2, review);
  assert.equal(await startOver(), 'visible');
  await reportBy(1, review);
  assert.equal((await save(author, product, { stars: 5 })).body.status, 'hidden');
  assert.equal(await startOver(), 'hidden');

  await decide(moderator, 'hide', review, { reason: 'false_information' });
  assert.equal((await own()).review.hiddenReason, 'false_information');
  assert.equal(await startOver(), 'hidden');
  await author.delete(ownPath);
  assert.deepEqual(await own(), { review: null, staysHidden: true });

  await decide(moderator, 'restore', review);
  assert.deepEqual(await rating(product), [0, 0], 'restoring does not bring back what its author deleted');
  assert.equal(await startOver(), 'visible');
});

test('the queue has one row per target, auto-hidden first, with the text as reported', async (t) => {
  const { product, review, author, moderator, save, reportBy, queue } = await setUp(t);
  await reportBy(1, product, { targetType: 'product' });
  const reporters = await reportBy(2, review);
  await reportBy(1, review, { reason: 'other', note: 'Copied from the box' });
  await save(author, product, { text: REWORDED });

  const cases = await queue(moderator);
  assert.deepEqual(
    cases.map((row) => [row.targetId, row.autoHidden]),
    [
      [review.id, true],
      [product.id, false],
    ],
  );
  const [{ reasons, reported, current, notes }] = cases;
  assert.deepEqual(reasons, [
    { reason: 'spam', count: 2 },
    { reason: 'other', count: 1 },
  ]);
  assert.deepEqual(reported, [{ title: 'Mara', text: REVIEW_TEXT, stars: 4, isCurrent: false }]);
  assert.deepEqual([current.text, notes[0].note], [REWORDED, 'Copied from the box']);
  assert.deepEqual(cases[0].product, { id: product.id, name: product.name });
  assert.ok(!JSON.stringify(cases).includes(reporters[0].user.id));
  assert.deepEqual((await moderator.get('/staff/reports/count')).body, { count: 2, packCount: 0 });

  const { nextCursor } = (await moderator.get('/staff/reports?limit=1')).body;
  assert.deepEqual((await moderator.get(`/staff/reports?cursor=${nextCursor}`)).body.items, [cases[1]]);
});

test('a decision on an outdated view is refused, and each one made is audited', async (t) => {
  const { product, review, author, moderator, context, save, reportBy, queue, decide, rating } =
    await setUp(t);
  await reportBy(1, review);
  const [{ id, version }] = await queue(moderator);
  const send = (decision) => codeOf(moderator.post(`/staff/reports/${id}/${decision}`, { version }));
  assert.equal(await send('restore'), 'invalid_transition');
  await save(author, product, { text: REWORDED });
  assert.equal(await send('dismiss'), 'stale_version');

  await decide(moderator, 'hide', review);
  assert.deepEqual(await rating(product), [0, 0]);
  await decide(moderator, 'restore', review);
  assert.deepEqual(await rating(product), [4, 1]);
  await reportBy(1, review);
  await decide(moderator, 'dismiss', review);

  const audit = await context.db.selectFrom('auditEntries').selectAll().orderBy('id').execute();
  assert.deepEqual(
    audit.map((entry) => [entry.action, entry.moderatorId, entry.targetId]),
    ['hide', 'restore', 'dismiss'].map((decision) => [`report.${decision}`, moderator.user.id, review.id]),
  );
});

test('only a moderator hides a product, which leaves the catalog and scans as withdrawn', async (t) => {
  const { product, moderator, guest, reportBy, decide } = await setUp(t);
  async function seen() {
    const [scanned] = (await guest.get(`/products?barcode=${product.barcode}`)).body.items;
    const { items } = (await guest.get('/products?verified=false')).body;
    return { listed: items.length, verified: scanned.verified, withdrawn: scanned.withdrawn };
  }

  await reportBy(3, product, { targetType: 'product' });
  assert.deepEqual(await seen(), { listed: 1, verified: true, withdrawn: false });
  await decide(moderator, 'hide', product);
  assert.deepEqual(await seen(), { listed: 0, verified: false, withdrawn: true });
  await decide(moderator, 'restore', product);
  assert.deepEqual(await seen(), { listed: 1, verified: true, withdrawn: false });
});

test('a reported seller can be hidden and restored', async (t) => {
  const { moderator, guest, context, reportBy, decide, queue } = await setUp(t);
  const seller = { id: 'shop', name: 'Shop', description: 'Small', addressText: '1 High Street', hours: '' };
  await context.transact((trx) =>
    saveSellers(trx, [{ ...seller, lat: 1, lng: 1, region: 'US', verified: true }]),
  );
  const listed = async () => (await guest.get('/sellers')).body.items.length;

  await reportBy(1, seller, { targetType: 'seller' });
  await decide(moderator, 'hide', seller, { reason: 'false_information' });
  assert.equal(await listed(), 0);
  assert.equal((await queue(moderator, 'actioned'))[0].hideReason, 'false_information');
  assert.equal((await moderator.get('/staff/sellers/shop')).body.name, 'Shop');
  await decide(moderator, 'restore', seller);
  assert.equal(await listed(), 1);
});

test('a shop or product can be reported again after a dismissal, and a second note joins an open report', async (t) => {
  const { product, moderator, report, reportBy, decide, queue } = await setUp(t);
  const targetType = 'product';
  const [shopper] = await reportBy(1, product, { targetType });
  await decide(moderator, 'dismiss', product);

  const notes = ['They sold me a counterfeit today', 'And another one since'];
  for (const note of notes) assert.equal((await report(shopper, product, { targetType, note })).status, 201);
  assert.equal(await codeOf(report(shopper, product, { targetType, note: notes[0] })), 'already_reported');

  const [row] = await queue(moderator);
  assert.deepEqual(
    row.notes.map(({ note }) => note),
    notes,
  );
  assert.deepEqual(row.reasons, [{ reason: 'spam', count: 1 }]);
  assert.deepEqual(row.reporters, [{ reason: 'spam', upheld: 0, dismissed: 1 }]);
});

test('one person’s notes never add up to a hide', async (t) => {
  const { product, review, signIn, report, rating } = await setUp(t);
  const shopper = await signIn();
  for (const note of ['One', 'Two', 'Three'])
    assert.equal((await report(shopper, review, { note })).status, 201);
  assert.deepEqual(await rating(product), [4, 1]);
});

test('staff see the text that the reader saw, though the author edited it before the report', async (t) => {
  const { product, review, author, moderator, save, reportBy, queue } = await setUp(t);
  await save(author, product, { text: REWORDED });
  await reportBy(1, review, { seenUpdatedAt: review.updatedAt });
  await reportBy(1, review, { seenUpdatedAt: '2020-01-01T00:00:00.000Z' });

  const [{ reported, current, unkeptCount }] = await queue(moderator);
  assert.deepEqual(reported, [{ title: 'Mara', text: REVIEW_TEXT, stars: 4, isCurrent: false }]);
  assert.deepEqual([current.text, unkeptCount], [REWORDED, 1]);
});

test('each decision can be undone, until something else happens to the case', async (t) => {
  const { product, review, author, moderator, save, reportBy, decide, queue, own } = await setUp(t);
  const undo = async (status) => {
    const [{ id, version }] = await queue(moderator, status);
    return codeOf(moderator.post(`/staff/reports/${id}/undo`, { version }));
  };
  const view = async (status) => [
    { ...(await queue(moderator, status))[0], version: 0, canUndo: false },
    await own(),
  ];

  await reportBy(3, review);
  for (const [decision, from, to] of [
    ['dismiss', 'open', 'dismissed'],
    ['hide', 'open', 'actioned'],
  ]) {
    const before = await view(from);
    await decide(moderator, decision, review);
    assert.equal(await undo(to), undefined);
    assert.deepEqual(await view(from), before, decision);
  }

  await decide(moderator, 'hide', review, { reason: 'offensive' });
  const hidden = await view('actioned');
  assert.equal(hidden[0].hideReason, 'offensive');
  await decide(moderator, 'restore', review);
  await undo('dismissed');
  assert.deepEqual(await view('actioned'), hidden);

  await decide(moderator, 'restore', review);
  await save(author, product, { text: REWORDED });
  assert.equal(await undo('dismissed'), 'invalid_transition');
});

test('staff hide an unreported review as they saw it, and a rewrite returns it to them', async (t) => {
  const { product, review, author, moderator, ownPath, save, decide, queue, rating } = await setUp(t);
  const hide = ({ updatedAt }) =>
    codeOf(moderator.post(`/staff/reviews/${review.id}/hide`, { reason: 'spam', seenUpdatedAt: updatedAt }));
  const edited = (await save(author, product, { stars: 5 })).body;
  assert.equal(await hide(review), 'stale_version');
  assert.equal(await hide(edited), undefined);
  assert.deepEqual([await rating(product), await queue(moderator)], [[0, 0], []]);

  await save(author, product, { text: REWORDED });
  await author.delete(ownPath);
  assert.deepEqual(await queue(moderator), [], 'nothing is left to decide');

  await save(author, product, { text: REWORDED });
  const [row] = await queue(moderator);
  assert.deepEqual([row.isRewritten, row.hideReason, row.current.text], [true, 'spam', REWORDED]);
  assert.deepEqual(await rating(product), [0, 0]);
  await decide(moderator, 'dismiss', review);
  assert.deepEqual(await rating(product), [4, 1]);
});

test('no moderator decides about their own review, from any of their accounts', async (t) => {
  const { product, signIn, save, reportBy, queue } = await setUp(t);
  const moderator = await signIn({ email: 'lee@example.com', isModerator: true });
  const review = (await save(await signIn({ email: 'lee+shop@example.com' }), product)).body;
  await reportBy(3, review);

  const [{ id, version, isOwn }] = await queue(moderator);
  assert.equal(isOwn, true);
  assert.equal(await codeOf(moderator.post(`/staff/reports/${id}/dismiss`, { version })), 'own_case');
  assert.equal(
    await codeOf(moderator.post(`/staff/reviews/${review.id}/hide`, { reason: 'spam' })),
    'own_case',
  );
  assert.equal(
    await codeOf(moderator.put(`/staff/users/${review.userId}/suspension`, { note: 'No' })),
    'own_case',
  );
});
