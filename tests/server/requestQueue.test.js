import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import fc from 'fast-check';
import { eraseRequestsOf } from '../../server/requests/erasure.js';
import { TWO_WAY } from '../support/requestActions.js';
import { requestDesk } from '../support/requests.js';

const read = async (staff, path) => (await staff.get(`/staff/requests${path}`)).body;
const rowsOf = (page) => page.items.map(({ id, peopleCount }) => [id, peopleCount]);

test('the queue is oldest first, one row a barcode, with filters, pages and a next request', async (t) => {
  const { ana, ben, staff, decide, open, seed } = await requestDesk(t);
  const masks = await seed.category({ id: 'masks', name: 'Masks' });
  const [first, second] = [await open(ana), await open(ana, { categoryId: masks.id })];
  const [third, asked] = [await open(ana), await open(ana)];
  const repeat = await open(ben, { barcode: first.barcode });
  await decide(staff, asked, 'ask', { note: 'Blurred' });

  const page = await read(staff, '?limit=2');
  assert.deepEqual(rowsOf(page), [
    [first.id, 2],
    [second.id, 1],
  ]);
  assert.deepEqual(rowsOf(await read(staff, `?cursor=${page.nextCursor}`)), [[third.id, 1]]);
  assert.deepEqual(rowsOf(await read(staff, '?shared=true')), [[first.id, 2]]);
  assert.deepEqual(rowsOf(await read(staff, '?categoryId=masks')), [[second.id, 1]]);
  assert.deepEqual(rowsOf(await read(staff, '?status=needs_info')), [[asked.id, 1]]);
  assert.deepEqual((await read(staff, '/counts')).pending, { barcodes: 3, requests: 4 });

  const detail = await read(staff, `/${first.id}`);
  assert.deepEqual([detail.others[0].id, detail.nextId], [repeat.id, second.id]);
  assert.equal((await read(staff, `/${third.id}`)).nextId, first.id);
  assert.equal((await read(staff, `/${second.id}?categoryId=masks`)).nextId, null);
});

test('a category lists a barcode when any of its requests is filed there, once and in turn', async (t) => {
  const { ana, ben, staff, open, seed, signIn } = await requestDesk(t);
  const { id: categoryId } = await seed.category({ id: 'masks', name: 'Masks' });
  const { barcode } = await open(ana);
  const first = await open(ana, { categoryId });
  const second = await open(ben, { barcode, categoryId });
  await open(await signIn(), { barcode, categoryId });
  const third = await open(ana, { categoryId });

  const page = await read(staff, '?categoryId=masks&limit=2');
  assert.deepEqual(rowsOf(page), [
    [first.id, 1],
    [second.id, 3],
  ]);
  assert.deepEqual(rowsOf(await read(staff, `?categoryId=masks&cursor=${page.nextCursor}`)), [[third.id, 1]]);
  assert.deepEqual(rowsOf(await read(staff, '?categoryId=masks&shared=true')), [[second.id, 3]]);
  assert.equal((await read(staff, `/${second.id}?categoryId=masks`)).nextId, third.id);
});

test('groups and totals match the requests after any mix of writes and erasures', async (t) => {
  const { ana, ben, context, staff, decide, seed, signIn, submit, upload } = await requestDesk(t);
  const people = [ana, ben, await signIn()];
  const photos = await Promise.all(people.map((person) => upload(person)));
  const barcodes = [TWO_WAY.digits, TWO_WAY.upcE, ...[1, 2, 3].map(seed.barcode)];
  const everyRequest = () => context.db.selectFrom('requests').selectAll().orderBy('id').execute();
  const actions = ['submit', 'submit', 'ask', 'ask', 'edit', 'edit', 'reject', 'approve', 'erase'];
  const steps = fc.tuple(fc.constantFrom(...actions), fc.nat(2), fc.constantFrom(...barcodes));

  async function perform([action, who, barcode]) {
    const person = people[who];
    const from = action === 'edit' ? 'needs_info' : 'pending';
    const own = (await everyRequest()).find((row) => row.userId === person.user.id && row.status === from);
    if (action === 'erase')
      return context.transact((trx) => eraseRequestsOf(trx, { userId: person.user.id }));
    if (action === 'submit' || !own) return submit(person, { barcode, photoUrls: [photos[who]] });
    if (action === 'edit') return person.patch(`/requests/${own.id}`, { barcode, reply: 'Here' });
    const confirmation = action === 'approve' && { confirmed: true };
    const decision = await decide(staff, own, action, { note: 'Note', ...confirmation });
    if (decision.body.productId) await seed.changeProduct(decision.body.productId, { verified: false });
    return decision;
  }

  for (const step of fc.sample(steps, { numRuns: 70, seed: 3 })) {
    assert.notEqual((await perform(step))?.status, 500);
    const counts = await read(staff, '/counts');
    for (const status of ['pending', 'needs_info']) {
      const requests = (await everyRequest()).filter((row) => row.status === status);
      const groups = [...new Set(requests.map((row) => row.barcode))]
        .map((barcode) => requests.filter((row) => row.barcode === barcode))
        .map((members) => [members[0].id, members.length]);
      assert.deepEqual(rowsOf(await read(staff, `?status=${status}`)), groups);
      assert.deepEqual(counts[status], { barcodes: groups.length, requests: requests.length });
    }
  }
});

test("a request shows its sender's earlier outcomes and the barcode's earlier rejections", async (t) => {
  const { ben, staff, decide, open, signIn } = await requestDesk(t);
  const cleo = await signIn({ displayName: 'Cleo' });
  const refused = await open(ben);
  await decide(staff, refused, 'reject', { note: 'Crisps' });
  await decide(staff, await open(cleo), 'approve');
  for (const note of ['No', 'No again']) await decide(staff, await open(cleo), 'reject', { note });

  const { sender, rejections } = await read(staff, `/${(await open(cleo, { barcode: refused.barcode })).id}`);
  assert.deepEqual(sender, { displayName: 'Cleo', approved: 1, rejected: 2 });
  assert.deepEqual(
    rejections.map(({ userId, moderatorNote }) => [userId, moderatorNote]),
    [[ben.user.id, 'Crisps']],
  );
});

test('likely matches survive extra words and put the closest first', async (t) => {
  const { ana, staff, open, seed } = await requestDesk(t);
  const closest = await seed.product({ brand: 'Fernleaf', name: 'Calm Cream', verified: false });
  const near = await seed.product({ brand: 'Fernleaf', name: 'Calm Toner' });
  await seed.product({ brand: 'Other', name: 'Night Oil' });
  const request = await open(ana, { name: 'Calm cream 50 ml' });
  assert.deepEqual(
    (await read(staff, `/${request.id}/matches`)).items.map(({ id }) => id),
    [closest.id, near.id],
  );
});

test('each photo is read once, and a failing reader fails nothing else', async (t) => {
  const { ana, context, guest, staff, open, upload } = await requestDesk(t);
  const label = await readFile(new URL('../../docs/images/barcode-unknown.png', import.meta.url));
  const [barcode] = (await guest.upload(label, '/barcodes/read')).body.barcodes;
  const reading = t.mock.method(context.barcodeReader, 'read');
  reading.mock.mockImplementationOnce(() => Promise.reject(new Error('busy')));
  const request = await open(ana, { barcode, photoUrls: [await upload(ana), await upload(ana, label)] });
  const check = async () =>
    (await read(staff, `/${request.id}/photo-check`)).photos.map((one) => one.barcodes);

  assert.deepEqual(await check(), [null, [barcode]]);
  assert.deepEqual(await check(), [[], [barcode]]);
  assert.deepEqual(await check(), [[], [barcode]]);
  assert.equal(reading.mock.callCount(), 3);
});

test('saved reasons are shared by the team, kept once and removable', async (t) => {
  const { staff, signIn } = await requestDesk(t);
  const colleague = await signIn({ isModerator: true });
  const reason = { decision: 'ask', text: 'Show the batch code' };
  const { id } = (await staff.post('/staff/reasons', reason)).body;
  await colleague.post('/staff/reasons', reason);

  assert.deepEqual((await colleague.get('/staff/reasons')).body.items, [{ id, ...reason }]);
  assert.equal((await colleague.delete(`/staff/reasons/${id}`)).status, 204);
  assert.deepEqual((await staff.get('/staff/reasons')).body.items, []);
});
