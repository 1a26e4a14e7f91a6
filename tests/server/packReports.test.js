import assert from 'node:assert/strict';
import { test } from 'node:test';
import { standInFor } from '../support/standIn.js';

async function setUp(t) {
  const standIn = await standInFor(t);
  const product = await standIn.seed.product();
  const moderator = await standIn.signIn({ isModerator: true });
  const staffPath = `/staff/products/${product.id}/pack-reports`;

  async function send(person, fields) {
    const { url } = (await person.upload(await standIn.seed.photo())).body;
    const body = { photoUrls: [url], batch: 'L24', boughtAt: 'A market stall', ...fields };
    return (await person.post(`/products/${product.id}/pack-reports`, body)).body;
  }
  const decide = async (reports, fields) =>
    (await moderator.post(`${staffPath}/decide`, { reportIds: reports.map(({ id }) => id), ...fields })).body
      .error?.code;
  return { ...standIn, product, moderator, staffPath, send, decide };
}

test('pack reports reach staff grouped by product, and no number of them changes the product', async (t) => {
  const { product, moderator, guest, signIn, send } = await setUp(t);
  const before = (await guest.get(`/products/${product.id}`)).body;
  for (const name of ['a', 'a+2', 'b', 'c', 'd']) await send(await signIn({ email: `${name}@example.com` }));

  assert.deepEqual((await guest.get(`/products/${product.id}`)).body, before);
  const { items } = (await moderator.get('/staff/pack-reports')).body;
  assert.deepEqual(
    items.map((group) => [group.id, group.reportCount, group.peopleCount]),
    [[product.id, 5, 4]],
  );
  assert.deepEqual((await moderator.get('/staff/reports/count')).body, { count: 0, packCount: 1 });
});

test('a decision covers only the reports that the moderator saw, and their senders see it', async (t) => {
  const { product, moderator, context, staffPath, signIn, send, decide } = await setUp(t);
  const shopper = await signIn();
  const [seen, later] = [await send(shopper), await send(await signIn())];
  assert.equal(await decide([seen], { outcome: 'warned' }), 'invalid_transition', 'there is no warning');
  assert.equal(await decide([seen], { outcome: 'genuine', note: 'New box this year.' }), undefined);
  assert.equal(await decide([seen, later], { outcome: 'unclear' }), 'stale_version');

  const [mine] = (await shopper.get('/me/pack-reports')).body.items;
  assert.deepEqual([mine.status, mine.staffNote], ['genuine', 'New box this year.']);
  assert.deepEqual(await context.db.selectFrom('mailQueue').select(['userId', 'kind']).execute(), [
    { userId: shopper.user.id, kind: 'pack_genuine' },
  ]);
  assert.deepEqual((await moderator.get(staffPath)).body.items, [later]);
  assert.equal(await decide([await send(moderator)], { outcome: 'genuine' }), 'own_case');

  await moderator.post(`/staff/products/${product.id}/warnings`, {
    kind: 'counterfeit',
    text: 'Fakes of batch L24 are on sale.',
  });
  assert.equal(await decide([later], { outcome: 'warned' }), undefined);
});

test('pack photos are private to the sender and staff, and go with the account', async (t) => {
  const { moderator, guest, staffPath, signIn, send } = await setUp(t);
  const [shopper, other] = [await signIn(), await signIn()];
  const { photoUrls } = await send(shopper);
  const statuses = (...people) =>
    Promise.all(people.map(async (person) => (await person.get(photoUrls[0])).status));
  assert.deepEqual(await statuses(guest, other, shopper, moderator), [404, 404, 200, 200]);
  assert.equal((await send(other, { photoUrls })).error.code, 'upload_missing');
  assert.equal((await send(other, { boughtAt: ' ' })).error.code, 'invalid_input');

  await shopper.delete('/me');
  assert.deepEqual(await statuses(moderator), [404]);
  assert.deepEqual((await moderator.get(staffPath)).body.items, []);
});
