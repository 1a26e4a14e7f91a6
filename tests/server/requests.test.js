import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, OPEN_REQUEST_LIMIT } from '../../domain/limits.js';
import { insertRequest } from '../../server/requests/store.js';
import { TWO_WAY } from '../support/requestActions.js';
import { refusalOf, requestDesk } from '../support/requests.js';

test('acceptance check 2: a submission with two photos is listed as pending', async (t) => {
  const { ana, submit, upload } = await requestDesk(t);
  const photoUrls = [await upload(ana), await upload(ana)];
  const { status, body } = await submit(ana, { barcode: '0 36000-29145 2', name: ' Dew <b>Gel ', photoUrls });

  assert.equal(status, 201);
  assert.deepEqual([body.barcode, body.name, body.version], ['0036000291452', 'Dew <b>Gel', 1]);
  assert.deepEqual(body.queue, { place: 1, peopleCount: 1, typicalWaitMs: null });
  const [listed] = (await ana.get('/requests')).body.items;
  assert.deepEqual([listed.id, listed.status, listed.photoUrls], [body.id, 'pending', photoUrls]);
});

test('acceptance check 3: a second attempt, in any form of the code, gets the first request', async (t) => {
  const { ana, ben, open, submit } = await requestDesk(t);
  const first = await open(ana, { barcode: '04252614', symbology: 'upc_e' });
  for (const barcode of ['04252614', '042100005264', '0042100005264']) {
    const again = await submit(ana, { barcode });
    assert.deepEqual(refusalOf(again), [409, 'duplicate_open_request']);
    assert.deepEqual(again.body.request, first);
  }
  assert.equal((await ana.get('/requests')).body.items.length, 1);
  assert.equal((await submit(ben, { barcode: '04252614' })).status, 201);
});

test('typed digits that are valid both ways hold both keys, and the database enforces it', async (t) => {
  const { ana, context, open, submit } = await requestDesk(t);
  const { id } = await open(ana, { barcode: TWO_WAY.digits });
  for (const symbology of ['ean8', 'upc_e']) {
    assert.equal((await submit(ana, { barcode: TWO_WAY.digits, symbology })).body.request.id, id);
  }
  const fields = { userId: ana.user.id, barcode: TWO_WAY.upcE, name: 'N', brand: 'B', photoUrls: [] };
  await assert.rejects(
    context.transact((trx) => insertRequest(trx, { fields, now: context.now() })),
    context.engine.isUniqueViolation,
  );
});

test('20 simultaneous submissions make one request', async (t) => {
  const { ana, seed, submit, upload } = await requestDesk(t);
  const fields = { barcode: seed.barcode(7), photoUrls: [await upload(ana)] };
  const replies = await Promise.all(Array.from({ length: 20 }, () => submit(ana, fields)));

  assert.deepEqual(replies.map((reply) => reply.status).sort(), [201, ...Array(19).fill(409)]);
  assert.equal(new Set(replies.map(({ body }) => (body.request ?? body).id)).size, 1);
});

test('a retry after a lost reply gets the same request', async (t) => {
  const { ana, faults, seed, submit } = await requestDesk(t);
  const send = () => submit(ana, { barcode: seed.barcode(7) }, { 'idempotency-key': 'once' });
  faults.add({ kind: 'loseReply', method: 'POST', path: '/requests', times: 1 });
  await assert.rejects(send());

  assert.equal((await send()).status, 201);
  assert.equal((await ana.get('/requests')).body.items.length, 1);
});

test('a verified or hidden product cannot be requested, and an unverified one can', async (t) => {
  const { ana, context, seed, submit } = await requestDesk(t);
  const [verified, hidden] = [await seed.product(), await seed.product()];
  const unverified = await seed.product({ verified: false });
  await seed.changeProduct(hidden.id, { hiddenAt: context.now() });

  const late = await submit(ana, { barcode: verified.barcode });
  assert.deepEqual([...refusalOf(late), late.body.product.id], [409, 'already_verified', verified.id]);
  assert.deepEqual(refusalOf(await submit(ana, { barcode: hidden.barcode })), [409, 'product_withdrawn']);
  assert.equal((await submit(ana, { barcode: unverified.barcode })).status, 201);
});

test('bad submissions are refused and store nothing', async (t) => {
  const { ana, ben, submit, upload } = await requestDesk(t);
  const url = await upload(ana);
  for (const [fields, code] of [
    [{ barcode: '036000291453' }, 'invalid_barcode'],
    [{ name: '   ' }, 'invalid_input'],
    [{ brand: 'a\0b' }, 'unsupported_text'],
    [{ status: 'approved' }, 'invalid_input'],
    [{ categoryId: 'nothing' }, 'unknown_category'],
    [{ photoUrls: [] }, 'invalid_input'],
    [{ photoUrls: Array(5).fill(url) }, 'invalid_input'],
    [{ photoUrls: ['/elsewhere/a.jpg'] }, 'invalid_input'],
    [{ photoUrls: [await upload(ben)] }, 'upload_missing'],
  ]) {
    assert.deepEqual(refusalOf(await submit(ana, { photoUrls: [url], ...fields })), [400, code]);
  }
  assert.deepEqual((await ana.get('/requests')).body.items, []);
});

test('a user may have 50 open requests, listed in pages and by state', async (t) => {
  const { ana, staff, decide, open, submit, upload } = await requestDesk(t);
  const fields = { photoUrls: [await upload(ana)] };
  const first = await open(ana, fields);
  for (let count = 1; count < OPEN_REQUEST_LIMIT; count += 1) await open(ana, fields);
  assert.deepEqual(refusalOf(await submit(ana, fields)), [409, 'too_many_open_requests']);

  await decide(staff, first, 'reject', { note: 'No' });
  assert.equal((await submit(ana, { ...fields, barcode: first.barcode })).status, 201);
  const page = (await ana.get('/requests?state=open&limit=30')).body;
  const rest = (await ana.get(`/requests?state=open&limit=30&cursor=${page.nextCursor}`)).body;
  assert.equal(new Set([...page.items, ...rest.items].map(({ id }) => id)).size, OPEN_REQUEST_LIMIT);
  const closed = (await ana.get('/requests?state=closed')).body.items;
  assert.deepEqual([closed.length, closed[0].id], [1, first.id]);
});

test('pending, needs_info, an edit and approval all stay on the timeline', async (t) => {
  const { ana, ben, staff, decide, open, reread, upload } = await requestDesk(t);
  const request = await open(ana);
  await open(ben);
  const edit = (body) => ana.patch(`/requests/${request.id}`, body);

  await decide(staff, request, 'ask', { note: 'Which size?' });
  assert.deepEqual(refusalOf(await edit({ version: 1, reply: 'Late' })), [409, 'stale_version']);
  assert.deepEqual(refusalOf(await edit({ name: request.name })), [400, 'invalid_input']);
  assert.deepEqual(refusalOf(await edit({ photoUrls: [await upload(ben)] })), [400, 'upload_missing']);
  const edited = (await edit({ version: 2, name: 'Calm Cream 50 ml', reply: 'The small one' })).body;
  assert.deepEqual([edited.status, edited.queue.place], ['pending', 1]);

  await decide(staff, edited, 'approve', { note: 'Thanks' });
  const { events, productId } = await reread(ana, request);
  assert.deepEqual(
    events.map(({ type, status, note }) => [type, status, note]),
    [
      ['submitted', 'pending', null],
      ['needs_info', 'needs_info', 'Which size?'],
      ['edited', 'pending', 'The small one'],
      ['approved', 'approved', 'Thanks'],
    ],
  );
  assert.deepEqual(events[2].changes, [{ field: 'name', from: 'Calm Cream', to: 'Calm Cream 50 ml' }]);
  assert.equal((await ana.get(`/products/${productId}`)).body.name, 'Calm Cream 50 ml');
  assert.deepEqual(refusalOf(await edit({ reply: 'More' })), [409, 'invalid_transition']);
});

test('correcting the barcode frees the old one and cannot double another request', async (t) => {
  const { ana, staff, decide, open, seed, submit } = await requestDesk(t);
  const [request, other] = [await open(ana), await open(ana)];
  await decide(staff, request, 'ask', { note: 'Check the digits' });
  const correct = (barcode) => ana.patch(`/requests/${request.id}`, { barcode });

  assert.deepEqual(refusalOf(await correct(other.barcode)), [409, 'duplicate_open_request']);
  assert.equal((await correct(seed.barcode(77))).body.barcode, seed.barcode(77));
  assert.equal((await submit(ana, { barcode: request.barcode })).status, 201);
  assert.equal((await submit(ana, { barcode: seed.barcode(77) })).status, 409);
});

test('news stays unread until its own event has been seen', async (t) => {
  const { ana, ben, staff, decide, open, reread } = await requestDesk(t);
  const request = await open(ana);
  const unread = async () => (await ana.get('/requests/unread')).body;
  const see = (position) => ana.put(`/requests/${request.id}/seen`, { position });
  assert.deepEqual(await unread(), { count: 0, latest: null });

  await decide(staff, request, 'ask', { note: 'Which size?' });
  await decide(staff, await open(ben, { barcode: request.barcode }), 'approve');
  await see(2);
  assert.deepEqual([(await unread()).count, (await unread()).latest.id], [1, request.id]);
  await see(3);
  assert.deepEqual([(await unread()).count, (await reread(ana, request)).unread], [0, false]);
});

test('the place in the queue counts barcodes, and the typical wait appears with history', async (t) => {
  const { ana, ben, staff, advanceClock, decide, open, reread } = await requestDesk(t);
  const earlier = [];
  for (let count = 0; count < 6; count += 1) earlier.push(await open(ben));
  const last = await open(ana);
  const joined = await open(ana, { barcode: earlier[5].barcode });
  assert.deepEqual([last.queue.place, joined.queue.place, joined.queue.peopleCount], [7, 6, 2]);

  advanceClock(3 * HOUR_MS);
  for (const request of earlier.slice(0, 5)) await decide(staff, request, 'approve');
  const { place, typicalWaitMs } = (await reread(ana, last)).queue;
  assert.deepEqual([place, Math.round(typicalWaitMs / HOUR_MS)], [2, 3]);
});

test("nobody else can read or change a shopper's request, or see its unpublished photos", async (t) => {
  const { ana, ben, guest, staff, decide, open, upload } = await requestDesk(t);
  const [chosen, other] = [await upload(ana), await upload(ana)];
  const request = await open(ana, { photoUrls: [chosen, other] });
  const path = `/requests/${request.id}`;
  const statuses = (url) => Promise.all([guest, ben, ana].map(async (one) => (await one.get(url)).status));

  assert.deepEqual(await statuses(path), [401, 404, 200]);
  assert.deepEqual(await statuses(`/staff${path}`), [401, 403, 403]);
  assert.equal((await ben.patch(path, { reply: 'Mine' })).status, 404);
  assert.equal((await ben.put(`${path}/seen`, { position: 1 })).status, 404);
  assert.deepEqual(await statuses(chosen), [404, 404, 200]);
  assert.equal((await staff.get(chosen)).status, 200);

  await decide(staff, request, 'approve', { product: { imageUrls: [chosen] } });
  assert.deepEqual(await statuses(chosen), [200, 200, 200]);
  assert.deepEqual(await statuses(other), [404, 404, 200]);
});
