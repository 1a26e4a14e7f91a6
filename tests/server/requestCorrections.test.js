import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as wait } from 'node:timers/promises';
import { mediaName } from '../../domain/media.js';
import { refusalOf, requestDesk } from '../support/requests.js';

const ID = '0123456789abcdef0123456789abcdef';
const typesOf = ({ events }) => events.map(({ type }) => type);

test('a correction keeps its place, joins the timeline and stops a decision on the old text', async (t) => {
  const { ana, ben, staff, open, decide } = await requestDesk(t);
  const request = await open(ana);
  await open(ben);
  const { body } = await ana.patch(`/requests/${request.id}`, {
    name: 'Night Cream',
    version: request.version,
  });

  assert.deepEqual(
    [body.status, body.queue.place, typesOf(body)],
    ['pending', 1, ['submitted', 'corrected']],
  );
  assert.deepEqual(body.events[1].changes, [{ field: 'name', from: 'Calm Cream', to: 'Night Cream' }]);
  assert.deepEqual(refusalOf(await decide(staff, request, 'approve')), [409, 'stale_version']);
  await decide(staff, body, 'approve');
  assert.deepEqual(refusalOf(await ana.patch(`/requests/${request.id}`, { name: 'X' })), [
    409,
    'invalid_transition',
  ]);
});

test('sending an id again corrects that request, until staff have answered it', async (t) => {
  const { ana, ben, staff, seed, open, submit, decide } = await requestDesk(t);
  const { barcode, photoUrls } = await open(ana, { id: ID });
  const again = (fields) => submit(ana, { id: ID, barcode, photoUrls, ...fields });
  assert.deepEqual(typesOf((await again()).body), ['submitted']);

  const { body } = await again({ barcode: seed.barcode(77) });
  assert.deepEqual(
    [body.id, body.barcode, typesOf(body)],
    [ID, seed.barcode(77), ['submitted', 'corrected']],
  );
  assert.equal((await ana.get('/requests')).body.items.length, 1);
  assert.deepEqual(refusalOf(await submit(ben, { id: ID })), [409, 'idempotency_key_reused']);

  await decide(staff, body, 'ask', { note: 'Which size?' });
  const late = await again({ name: 'Too late' });
  assert.deepEqual([...refusalOf(late), late.body.request.status], [409, 'invalid_transition', 'needs_info']);
});

test('cancelling removes a request and its private photos, and the next sender takes its turn', async (t) => {
  const { ana, ben, staff, context, open, upload, decide } = await requestDesk(t);
  const rejected = await open(ana);
  await decide(staff, rejected, 'reject', { note: 'Blurred' });
  const [shared, replaced, latest] = [rejected.photoUrls[0], await upload(ana), await upload(ana)];
  const { id, barcode } = await open(ana, { photoUrls: [shared, replaced] });
  await ana.patch(`/requests/${id}`, { photoUrls: [shared, latest] });
  const next = await open(ben, { barcode });

  assert.equal((await ben.delete(`/requests/${id}`)).status, 404);
  assert.deepEqual(refusalOf(await ana.delete(`/requests/${rejected.id}`)), [409, 'invalid_transition']);
  assert.equal((await ana.delete(`/requests/${id}`)).status, 204);

  const statuses = await Promise.all(
    [`/requests/${id}`, replaced, latest, shared].map(async (path) => (await ana.get(path)).status),
  );
  assert.deepEqual(statuses, [404, 404, 404, 200]);
  const queue = (await staff.get('/staff/requests')).body.items;
  assert.deepEqual(
    queue.map((item) => [item.id, item.peopleCount]),
    [[next.id, 1]],
  );

  // The files go just after the reply.
  async function isStored(url) {
    for await (const { name } of context.files.list()) if (name === mediaName(url)) return true;
    return false;
  }
  for (let tries = 0; tries < 500 && ((await isStored(latest)) || (await isStored(replaced))); tries += 1)
    await wait(10);
  assert.deepEqual(await Promise.all([replaced, latest, shared].map(isStored)), [false, false, true]);
  assert.equal((await open(ana, { barcode })).status, 'pending');
});

test("a photo that staff published can be sent again by its owner, and outlasts that request's cancelling", async (t) => {
  const { ana, ben, staff, guest, open, submit, decide } = await requestDesk(t);
  const first = await open(ana);
  const { photoUrls } = first;
  await decide(staff, first, 'approve', { product: { imageUrls: photoUrls } });

  assert.deepEqual(refusalOf(await submit(ben, { photoUrls })), [400, 'upload_missing']);
  const second = await submit(ana, { photoUrls });
  assert.equal(second.status, 201);
  await ana.delete(`/requests/${second.body.id}`);
  assert.equal((await guest.get(photoUrls[0])).status, 200);
});
