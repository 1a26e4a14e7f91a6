import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../../server/config/store.js';
import { hasSamples, loadSamples, removeSamples } from '../../server/samples/index.js';
import { KINDS } from '../../server/transfer/kinds/index.js';
import { requestActions } from '../support/requestActions.js';
import { standInFor } from '../support/standIn.js';
import { transferFor } from '../support/transfer.js';

const [VERIFIED, UNVERIFIED, UNKNOWN, SERUM] = [
  '9520000000011',
  '9520000000028',
  '9529999999993',
  '9520000000035',
];

const scan = async ({ guest }, code) => (await guest.get(`/products?barcode=${code}`)).body.items[0];

async function storedFiles({ context }) {
  const names = [];
  for await (const { name } of context.files.list()) names.push(name);
  return names;
}

test('samples load once when two servers start together, and go without a trace', async (t) => {
  const standIn = await standInFor(t);
  const { context, guest } = standIn;
  const { save, load, list } = transferFor(standIn);
  assert.deepEqual((await Promise.all([loadSamples(context), loadSamples(context)])).sort(), [false, true]);

  await t.test("the README's three barcodes give its three outcomes", async () => {
    const cleanser = await scan(standIn, VERIFIED);
    assert.deepEqual(
      [cleanser.name, cleanser.verified, cleanser.sample],
      ['Dewy Morning Gel Cleanser', true, true],
    );
    for (const url of cleanser.imageUrls) assert.equal((await guest.get(url)).status, 200);
    assert.equal((await scan(standIn, UNVERIFIED)).verified, false);
    assert.equal(await scan(standIn, UNKNOWN), undefined);
    assert.ok(
      (await list('products')).every(
        ({ barcode, brand }) => barcode.startsWith('952') && brand.endsWith('(sample)'),
      ),
    );
  });

  await t.test(
    "every kind's export imports back unchanged, and into an empty server as it was",
    async (inner) => {
      const other = await standInFor(inner);
      for (const kind of Object.keys(KINDS)) {
        const exported = await save(kind);
        const { unchanged = 0, ...others } = (await load(kind, exported)).counts;
        assert.deepEqual([unchanged, others], [(await list(kind)).length, {}], kind);
        await transferFor(other).load(kind, exported);
        assert.equal(await transferFor(other).save(kind), exported, kind);
      }
      assert.equal(await hasSamples(other.context), true);
    },
  );

  await t.test('removal takes the records, media, moderator and settings, for good', async () => {
    const moderator = await standIn.signIn({ email: 'moderator@example.com' });
    assert.equal(moderator.user.isModerator, true);
    assert.equal((await guest.get('/config')).body.pointsActive, true);

    await removeSamples(context);
    for (const kind of Object.keys(KINDS)) assert.deepEqual(await list(kind), [], kind);
    assert.deepEqual(await storedFiles(standIn), []);
    assert.equal((await moderator.get('/me')).status, 401);
    assert.equal((await standIn.signIn({ email: 'moderator@example.com' })).user.isModerator, false);
    assert.equal((await guest.get('/config')).body.pointsActive, false);
    assert.deepEqual([await loadSamples(context), await hasSamples(context)], [false, false]);
  });
});

test('samples stay out of a database that has content', async (t) => {
  const { context, seed } = await standInFor(t);
  await seed.product();
  assert.deepEqual([await loadSamples(context), await hasSamples(context)], [false, false]);
});

test("removal keeps the operator's work, and copes with what shoppers did to samples", async (t) => {
  const standIn = await standInFor(t);
  const { context, seed } = standIn;
  const { load, list } = transferFor(standIn);
  await seed.config({ pointsActive: true });
  await loadSamples(context);
  const [cleanser, cream, serum] = await Promise.all(
    [VERIFIED, UNVERIFIED, SERUM].map((code) => scan(standIn, code)),
  );

  await seed.config({ nearbyRegions: ['FR'] });
  await load('products', `barcode,name,category\n${seed.barcode(1)},Our Toner,Toners`);
  await load('articles', 'id,title\nsample-three-steps,Our routine');
  await seed.changeProduct(serum.id, { name: 'Our Serum' });
  await seed.changeProduct(cream.id, { verified: true });

  const shopper = await standIn.signIn();
  const photoUrls = [(await shopper.upload(await seed.photo())).body.url];
  const submission = { barcode: UNKNOWN, name: 'Mask', brand: 'Any', categoryId: 'sample-masks', photoUrls };
  const replies = [
    await shopper.put(`/products/${cleanser.id}/review`, { stars: 4, text: 'Gentle and fresh.' }),
    await shopper.put(`/favorites/product/${cleanser.id}`),
    await shopper.put('/favorites/article/sample-check-a-pack'),
    await shopper.post('/reports', { targetType: 'seller', targetId: 'sample-petal-row', reason: 'spam' }),
    await shopper.post('/reports', { targetType: 'product', targetId: cleanser.id, reason: 'spam' }),
    await shopper.post('/requests', submission),
  ];
  assert.deepEqual(
    replies.filter(({ status }) => status >= 300),
    [],
  );

  const { decide } = requestActions(standIn);
  const moderator = await standIn.signIn({ email: 'moderator@example.com' });
  const linked = (await shopper.post('/requests', { ...submission, barcode: seed.barcode(2) })).body;
  await decide(moderator, linked, 'approve', {
    productId: cleanser.id,
    product: { imageUrls: linked.photoUrls },
  });
  const ticket = (await shopper.post('/tickets', { subject: 'Help', category: 'other', message: 'Hello' }))
    .body;
  await moderator.post(`/staff/tickets/${ticket.id}/reply`, { body: 'Answered' });

  assert.deepEqual((await removeSamples(context)).kept, ['Our Serum']);
  assert.equal(await hasSamples(context), false);
  assert.deepEqual(
    (await list('products')).map(({ name }) => name),
    ['Our Serum', 'Our Toner'],
  );
  assert.deepEqual(
    (await list('categories')).map(({ name }) => name),
    ['Serums', 'Toners'],
  );
  const [article, ...otherArticles] = await list('articles');
  assert.deepEqual([article.title, otherArticles], ['Our routine', []]);
  for (const url of [article.coverUrl, ...serum.imageUrls])
    assert.equal((await standIn.guest.get(url)).status, 200);
  const { pointsActive, nearbyRegions, faceAnalysisRegions } = await readConfig(context.db);
  assert.deepEqual([pointsActive, nearbyRegions, faceAnalysisRegions], [true, ['FR'], []]);

  for (const table of ['reviews', 'favorites', 'reportCases']) {
    assert.deepEqual(await context.db.selectFrom(table).selectAll().execute(), [], table);
  }
  assert.equal((await shopper.get('/requests')).body.items.length, 2);
  assert.equal((await shopper.get(`/tickets/${ticket.id}`)).body.messages.at(-1).body, 'Answered');
  const [photo] = linked.photoUrls;
  assert.deepEqual([(await standIn.guest.get(photo)).status, (await shopper.get(photo)).status], [404, 200]);
});
