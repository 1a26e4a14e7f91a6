import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reviewActions } from '../support/reviews.js';
import { standInFor } from '../support/standIn.js';

const NOTE = 'Posting advertisements';

// Sam has a visible review, one that a moderator hid, one that is held, and a pending request.
async function setUp(t) {
  const standIn = await standInFor(t);
  const { seed, signIn } = standIn;
  const actions = reviewActions(standIn);
  const [sam, alias] = [
    await signIn({ email: 'sam@example.com' }),
    await signIn({ email: 'sam+2@example.com' }),
  ];
  const moderator = await signIn({ isModerator: true, displayName: 'Lee' });
  const products = [await seed.product(), await seed.product(), await seed.product()];
  await actions.save(alias, products[0]);
  const hidden = (await actions.save(sam, products[1])).body;
  await moderator.post(`/staff/reviews/${hidden.id}/hide`, { reason: 'spam' });
  await actions.save(sam, products[2], { text: 'See https://spam.example now' });
  const { url } = (await sam.upload(await seed.photo())).body;
  const submission = {
    barcode: seed.barcode(1),
    name: 'Balm',
    brand: 'Fern',
    categoryId: 'serums',
    photoUrls: [url],
  };
  const request = (await sam.post('/requests', submission)).body;

  const path = `/staff/users/${sam.user.id}`;
  const suspend = (fields) => moderator.put(`${path}/suspension`, { note: NOTE, ...fields });
  return { ...standIn, ...actions, sam, alias, moderator, products, request, path, suspend };
}

test('a suspension hides all of a person’s reviews, and lifting it restores exactly what it hid', async (t) => {
  const { moderator, products, path, suspend, rating, queue } = await setUp(t);
  const state = async () => ({
    ratings: await Promise.all(products.map(rating)),
    reviews: (await moderator.get(`${path}/reviews`)).body.items,
    queue: await queue(moderator),
  });
  const before = await state();
  assert.deepEqual(
    [before.ratings, before.queue.length],
    [
      [
        [4, 1],
        [0, 0],
        [0, 0],
      ],
      1,
    ],
  );

  assert.equal((await suspend()).status, 204);
  const during = await state();
  assert.deepEqual([during.ratings.flat(), during.queue], [Array(6).fill(0), []]);

  assert.equal((await moderator.delete(`${path}/suspension`)).status, 204);
  assert.deepEqual(await state(), before);
  const { actions, counts, otherAccounts } = (await moderator.get(path)).body;
  assert.deepEqual(
    actions.map(({ action, by }) => `${by} ${action}`),
    ['Lee user.lift_suspension', 'Lee user.suspend'],
  );
  assert.deepEqual(
    [counts, otherAccounts.length],
    [{ reviews: 3, requests: 1, pendingRequests: 1, tickets: 0 }, 1],
  );
});

test('a suspended person’s writes are refused with the reason, but they can scan and appeal', async (t) => {
  const { sam, alias, products, request, suspend, save, report, seed } = await setUp(t);
  await suspend({ rejectRequests: true });

  for (const reply of [
    await save(alias, products[0], { stars: 1 }),
    await report(sam, products[0], { targetType: 'product' }),
    await sam.patch('/me', { displayName: 'Someone else' }),
    await sam.upload(await seed.photo()),
  ]) {
    assert.deepEqual(
      [reply.status, reply.body.error?.code, reply.body.suspension?.note],
      [403, 'suspended', NOTE],
    );
  }
  assert.equal((await sam.get(`/requests/${request.id}`)).body.status, 'rejected');
  assert.equal((await sam.get(`/products?barcode=${products[0].barcode}`)).body.items.length, 1);
  const ticket = await sam.post('/tickets', {
    subject: 'Appeal',
    category: 'account',
    message: 'Please look again.',
  });
  assert.equal(ticket.status, 201);
  assert.ok((await sam.post(`/tickets/${ticket.body.id}/messages`, { body: 'Any news?' })).status < 300);
});

test('a suspension outlasts deleting the account, whose hidden reviews go with it', async (t) => {
  const { sam, alias, moderator, products, context, signIn, suspend, save } = await setUp(t);
  await suspend();
  for (const account of [sam, alias]) assert.equal((await account.delete('/me')).status, 204);
  assert.deepEqual(await context.db.selectFrom('reviews').select('id').execute(), []);

  const returned = await signIn({ email: 'sam+3@example.com' });
  assert.equal((await save(returned, products[0])).body.error.code, 'suspended');
  assert.equal((await returned.get('/me/standing')).body.suspension.note, null);
  await moderator.delete(`/staff/users/${returned.user.id}/suspension`);
  assert.equal((await returned.get('/me/standing')).body.suspension, null);
});
