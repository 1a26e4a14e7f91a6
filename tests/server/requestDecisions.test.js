import assert from 'node:assert/strict';
import { test } from 'node:test';
import { finishRequest, rejectRequestsOf } from '../../server/requests/decisions.js';
import { TWO_WAY } from '../support/requestActions.js';
import { refusalOf, requestDesk } from '../support/requests.js';
import { transferFor } from '../support/transfer.js';

const pointsOf = async (person) => (await person.get('/me')).body.points;
const scan = async (person, query) => (await person.get(`/products?barcode=${query}`)).body.items;

test('acceptance check 4: approval lists the product and awards 20 points', async (t) => {
  const { ana, staff, decide, open, reread, seed } = await requestDesk(t);
  await seed.config({ pointsActive: true });
  const request = await open(ana);
  const product = { brand: 'Fern Leaf', ingredients: 'Aqua', tags: ['dry'], imageUrls: request.photoUrls };
  const decision = await decide(staff, request, 'approve', { product });

  const [listed] = await scan(ana, request.barcode);
  assert.deepEqual(listed, { ...listed, ...product, name: 'Calm Cream', verified: true });
  assert.ok(listed.verifiedAt);
  const { status, productId, events } = await reread(ana, request);
  assert.deepEqual([status, productId, events.at(-1).points], ['approved', listed.id, 20]);
  assert.equal(await pointsOf(ana), 20);
  assert.doesNotMatch(JSON.stringify(decision.body), /Calm Cream/);
});

test("no points are given while the program is off, or for a moderator's own request", async (t) => {
  const { ana, staff, decide, open, seed } = await requestDesk(t);
  await decide(staff, await open(ana), 'approve');
  await seed.config({ pointsActive: true });
  assert.equal((await decide(staff, await open(staff), 'approve')).status, 200);
  assert.deepEqual([await pointsOf(ana), await pointsOf(staff)], [0, 0]);
});

test('points that were earned leave the timeline while the program is off', async (t) => {
  const { ana, staff, decide, open, reread, seed } = await requestDesk(t);
  await seed.config({ pointsActive: true });
  const request = await open(ana);
  await decide(staff, request, 'approve', { note: null, product: { ingredients: null } });
  await seed.config({ pointsActive: false });
  const { status, points } = (await reread(ana, request)).events.at(-1);
  assert.deepEqual([status, points], ['approved', 0]);
});

test('a server with no categories offers one, so that requests can be sent and approved', async (t) => {
  const { ana, guest, staff, decide, seed, upload } = await requestDesk(t);
  const [category, ...others] = (await guest.get('/categories')).body.items;
  assert.deepEqual([category.name, others], ['Other', []]);

  const photoUrls = [await upload(ana)];
  const submission = { barcode: seed.barcode(1), name: 'Balm', brand: 'Fernleaf', photoUrls };
  const unknown = await ana.post('/requests', { ...submission, categoryId: 'nothing' });
  assert.deepEqual(refusalOf(unknown), [400, 'unknown_category']);
  const request = (await ana.post('/requests', { ...submission, categoryId: category.id })).body;
  await decide(staff, request, 'approve');
  assert.equal((await scan(guest, request.barcode))[0].categoryName, 'Other');
  assert.deepEqual((await guest.get('/categories')).body.items, [category]);
});

test('a request whose product an import verifies stays in the queue, and is approved onto it', async (t) => {
  const desk = await requestDesk(t);
  const { ana, staff, decide, open } = desk;
  const request = await open(ana);
  await transferFor(desk).load('products', `barcode,name,verified\n${request.barcode},Imported,yes`);

  const { status, listings } = (await staff.get(`/staff/requests/${request.id}`)).body;
  assert.deepEqual([status, listings[0].verified], ['pending', true]);
  assert.equal((await decide(staff, request, 'approve')).body.productId, listings[0].id);
  assert.equal((await scan(ana, request.barcode))[0].name, 'Imported');
});

test('approval settles the other pending requests, and tells those that need information', async (t) => {
  const { ana, ben, staff, decide, open, reread, seed, signIn } = await requestDesk(t);
  await seed.config({ pointsActive: true });
  const cleo = await signIn();
  const first = await open(ana);
  const { barcode } = first;
  const [second, asked] = [await open(ben, { barcode }), await open(cleo, { barcode })];
  await decide(staff, asked, 'ask', { note: 'Blurred' });
  const { productId, decidedCount } = (await decide(staff, first, 'approve', { note: 'For Ana' })).body;

  const settled = await reread(ben, second);
  assert.deepEqual([settled.status, settled.productId, settled.moderatorNote], ['approved', productId, null]);
  const told = await reread(cleo, asked);
  const { type, productId: linkedId } = told.events.at(-1);
  assert.deepEqual(
    [told.status, told.version, type, linkedId],
    ['needs_info', 2, 'product_listed', productId],
  );
  assert.deepEqual([decidedCount, await pointsOf(ben), await pointsOf(cleo)], [2, 20, 0]);

  const answered = (await cleo.patch(`/requests/${asked.id}`, { barcode, reply: 'Here' })).body;
  assert.equal((await decide(staff, answered, 'approve')).body.productId, productId);
});

test('moderators deciding at once make one decision, one product and one award each', async (t) => {
  const { ana, ben, staff, decide, open, reread, seed, signIn } = await requestDesk(t);
  await seed.config({ pointsActive: true });
  const colleague = await signIn({ isModerator: true });
  const first = await open(ana);
  const second = await open(ben, { barcode: first.barcode });
  const replies = await Promise.all([
    decide(staff, first, 'approve'),
    decide(colleague, first, 'approve'),
    decide(colleague, second, 'approve'),
  ]);

  const stale = [409, 'stale_version'];
  assert.deepEqual(replies.map(refusalOf).sort(), [[200, undefined], stale, stale]);
  assert.equal((await reread(ana, first)).events.length, 2);
  assert.equal((await ana.get('/products')).body.items.length, 1);
  assert.deepEqual([await pointsOf(ana), await pointsOf(ben)], [20, 20]);
});

test('rejecting and asking need a note, touch one request, and only a pending one', async (t) => {
  const { ana, ben, staff, decide, open, reread } = await requestDesk(t);
  for (const action of ['reject', 'ask']) {
    const request = await open(ana);
    const other = await open(ben, { barcode: request.barcode });
    assert.equal((await decide(staff, request, action)).status, 400);
    assert.equal((await decide(staff, request, action, { note: ' ' })).status, 400);

    const decided = (await decide(staff, request, action, { note: 'Blurred' })).body;
    assert.equal((await reread(ana, request)).moderatorNote, 'Blurred');
    assert.equal((await reread(ben, other)).status, 'pending');
    assert.deepEqual(refusalOf(await decide(staff, decided, 'approve')), [409, 'invalid_transition']);
  }
});

test('approval verifies the record that holds the barcode, keeping what was not corrected', async (t) => {
  const { ana, staff, decide, open, seed } = await requestDesk(t);
  const record = await seed.product({ verified: false, name: 'Imported', imageUrls: ['/a.jpg'] });
  const request = await open(ana, { barcode: record.barcode });
  const asNew = await decide(staff, request, 'approve', { productId: null, product: { name: 'Late' } });
  assert.deepEqual(refusalOf(asNew), [409, 'stale_version']);

  await decide(staff, request, 'approve', { product: { brand: 'Fixed', imageUrls: request.photoUrls } });
  const [{ id, name, brand, verified, imageUrls }] = await scan(ana, record.barcode);
  assert.deepEqual([id, name, brand, verified], [record.id, 'Imported', 'Fixed', true]);
  assert.deepEqual(imageUrls, ['/a.jpg', ...request.photoUrls]);
});

test('linking to a product under another barcode makes both barcodes find it', async (t) => {
  const { ana, staff, decide, open, seed } = await requestDesk(t);
  const product = await seed.product();
  const request = await open(ana);
  await decide(staff, request, 'approve', { productId: product.id });
  for (const barcode of [product.barcode, request.barcode]) {
    assert.equal((await scan(ana, barcode))[0].id, product.id);
  }
});

test('a refused approval changes nothing', async (t) => {
  const { ana, ben, context, staff, decide, open, reread, seed, upload } = await requestDesk(t);
  const [holder, other, hidden] = await Promise.all([1, 2, 3].map(() => seed.product({ verified: false })));
  await seed.changeProduct(hidden.id, { hiddenAt: context.now() });
  const request = await open(ana, { barcode: holder.barcode });
  for (const [body, refusal] of [
    [{ productId: other.id }, [409, 'barcode_taken']],
    [{ productId: hidden.id }, [409, 'product_withdrawn']],
    [{ productId: 'nothing' }, [404, 'not_found']],
    [{ barcode: other.barcode }, [400, 'invalid_input']],
    [{ product: { categoryId: 'nothing' } }, [400, 'unknown_category']],
    [{ product: { imageUrls: [await upload(ben)] } }, [400, 'invalid_input']],
  ]) {
    assert.deepEqual(refusalOf(await decide(staff, request, 'approve', body)), refusal);
  }
  assert.deepEqual(await reread(ana, request), request);
  assert.deepEqual(
    await context.db.selectFrom('auditEntries').selectAll().where('moderatorId', 'is not', null).execute(),
    [],
  );
});

test('of digits valid both ways, only the reading that the moderator keeps is listed', async (t) => {
  const { ana, ben, staff, decide, open, reread, signIn } = await requestDesk(t);
  const cleo = await signIn();
  const typed = await open(ana, { barcode: TWO_WAY.digits });
  const asUpcE = await open(ben, { barcode: TWO_WAY.digits, symbology: 'upc_e' });
  const asEan8 = await open(cleo, { barcode: TWO_WAY.digits, symbology: 'ean8' });
  await decide(staff, typed, 'approve', { barcode: TWO_WAY.upcE });

  assert.deepEqual([(await scan(ana, TWO_WAY.upcE)).length, await scan(ana, TWO_WAY.ean8)], [1, []]);
  const { barcode, otherBarcode } = await reread(ana, typed);
  assert.deepEqual([barcode, otherBarcode], [TWO_WAY.upcE, null]);
  assert.equal((await reread(ben, asUpcE)).status, 'approved');
  assert.equal((await reread(cleo, asEan8)).status, 'pending');
});

test("linking settles the requests for the product's own barcode too", async (t) => {
  const { ana, ben, staff, decide, open, reread, seed } = await requestDesk(t);
  const product = await seed.product({ verified: false });
  const [linked, own] = [await open(ana), await open(ben, { barcode: product.barcode })];
  assert.equal((await decide(staff, linked, 'approve', { productId: product.id })).body.decidedCount, 2);

  const { status, productId } = await reread(ben, own);
  assert.deepEqual([status, productId], ['approved', product.id]);
  assert.deepEqual((await staff.get('/staff/requests')).body.items, []);
});

test('a sender who was asked for more can finish the request while its product is verified', async (t) => {
  const { ana, ben, context, staff, decide, open, seed } = await requestDesk(t);
  await seed.config({ pointsActive: true });
  const asked = await open(ana);
  await decide(staff, asked, 'ask', { note: 'Blurred' });
  const finish = () =>
    context.transact((trx) => finishRequest({ trx, user: ana.user, params: asked, now: context.now() }));
  await assert.rejects(finish, { code: 'invalid_transition' });

  const { productId } = (await decide(staff, await open(ben, { barcode: asked.barcode }), 'approve')).body;
  await seed.changeProduct(productId, { verified: false });
  await assert.rejects(finish, { code: 'invalid_transition' });
  await seed.changeProduct(productId, { verified: true });
  assert.deepEqual(
    (await finish()).events.map(({ status }) => status),
    ['pending', 'needs_info', 'needs_info', 'pending', 'approved'],
  );
  assert.equal(await pointsOf(ana), 20);
  assert.equal((await staff.get('/staff/requests/counts')).body.needs_info.requests, 0);
});

test('a moderator leaves their own request to a colleague', async (t) => {
  const { staff, decide, open, signIn } = await requestDesk(t);
  const colleague = await signIn({ isModerator: true });
  const request = await open(staff);
  assert.equal((await staff.get(`/staff/requests/${request.id}`)).body.isOwnCase, true);
  for (const action of ['approve', 'reject', 'ask']) {
    assert.deepEqual(refusalOf(await decide(staff, request, action, { note: 'Mine' })), [403, 'own_case']);
  }
  assert.equal((await decide(colleague, request, 'approve')).status, 200);
});

test("an account's pending requests are rejected together, and other people's stay", async (t) => {
  const { ana, ben, context, staff, decide, open, reread } = await requestDesk(t);
  const [first, second, asked] = [await open(ana), await open(ana), await open(ana)];
  const other = await open(ben, { barcode: first.barcode });
  await decide(staff, asked, 'ask', { note: 'Blurred' });
  const rejection = { userId: ana.user.id, moderatorId: staff.user.id, note: 'Spam', now: context.now() };
  assert.equal(await context.transact((trx) => rejectRequestsOf(trx, rejection)), 2);
  assert.deepEqual(
    await context.db.selectFrom('mailQueue').select('id').where('kind', '=', 'rejected').execute(),
    [],
  );

  const after = await Promise.all([first, second, asked].map((request) => reread(ana, request)));
  assert.deepEqual(
    after.map(({ status }) => status),
    ['rejected', 'rejected', 'needs_info'],
  );
  assert.deepEqual(
    (await staff.get('/staff/requests')).body.items.map(({ id }) => id),
    [other.id],
  );
});

test('restoring a withdrawn badge by approval needs confirmation, and pays nobody twice', async (t) => {
  const { ana, ben, staff, decide, open, seed } = await requestDesk(t);
  await seed.config({ pointsActive: true });
  const first = await open(ana);
  const { barcode } = first;
  const { productId } = (await decide(staff, first, 'approve')).body;
  await seed.changeProduct(productId, { verified: false });
  const [again] = [await open(ana, { barcode }), await open(ben, { barcode })];

  assert.deepEqual(refusalOf(await decide(staff, again, 'approve')), [409, 'needs_confirmation']);
  assert.equal((await scan(ana, barcode))[0].verified, false);
  await decide(staff, again, 'approve', { confirmed: true });
  assert.equal((await scan(ana, barcode))[0].verified, true);
  assert.deepEqual([await pointsOf(ana), await pointsOf(ben)], [20, 20]);
});

test('linking to a product with a warning needs confirmation, for the version that was seen', async (t) => {
  const { ana, staff, decide, open, seed } = await requestDesk(t);
  const { id: productId } = await seed.product();
  const path = `/staff/products/${productId}`;
  const seen = (await staff.get(path)).body.version;
  await staff.post(`${path}/warnings`, { kind: 'counterfeit', text: 'Fakes are about.' });
  const request = await open(ana);
  const approve = async (body) => refusalOf(await decide(staff, request, 'approve', { productId, ...body }));

  assert.deepEqual(await approve({ productVersion: seen, confirmed: true }), [409, 'stale_version']);
  const productVersion = (await staff.get(path)).body.version;
  assert.deepEqual(await approve({ productVersion }), [409, 'needs_confirmation']);
  assert.deepEqual(await approve({ productVersion, confirmed: true }), [200, undefined]);
  assert.equal((await scan(ana, request.barcode))[0].warnings.length, 1);
});

test('a badge records what the moderator ticked, and claims nothing else', async (t) => {
  const { ana, staff, decide, open } = await requestDesk(t);
  const [ticked, plain] = [await open(ana), await open(ana)];
  await decide(staff, ticked, 'approve', { checks: ['name', 'barcode'] });
  await decide(staff, plain, 'approve');
  assert.deepEqual((await scan(ana, ticked.barcode))[0].checks, ['barcode', 'name']);
  assert.deepEqual((await scan(ana, plain.barcode))[0].checks, []);
});

test("a second account under the same mailbox is not paid again, nor a moderator's at all", async (t) => {
  const { decide, open, seed, signIn } = await requestDesk(t);
  await seed.config({ pointsActive: true });
  const emails = ['cleo@example.com', 'cleo+2@example.com', 'mo+shop@example.com'];
  const [first, second, moderators] = await Promise.all(emails.map((email) => signIn({ email })));
  const mo = await signIn({ email: 'mo@example.com', isModerator: true });
  const request = await open(first);
  await open(second, { barcode: request.barcode });
  const own = await open(moderators, { barcode: request.barcode });

  assert.deepEqual(refusalOf(await decide(mo, own, 'approve')), [403, 'own_case']);
  assert.equal((await decide(mo, request, 'approve')).body.decidedCount, 3);
  assert.deepEqual(await Promise.all([first, second, moderators].map(pointsOf)), [20, 0, 0]);
});
