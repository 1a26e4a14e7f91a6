import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/limits.js';
import { shiftTime } from '../../domain/time.js';
import { seedArticle, seedVideo } from '../support/content.js';
import { readAllPages } from '../support/pages.js';
import { standInFor } from '../support/standIn.js';

const names = (items) => items.map((item) => item.name ?? item.title);
const daysAgo = ({ now }, days) => shiftTime(now(), -days * DAY_MS);
const review = (person, { id }, stars) =>
  person.put(`/products/${id}/review`, { stars, text: `Worth ${stars} stars to me.` });

test('New holds the verified products of the last 30 days', async (t) => {
  const { seed, guest, context } = await standInFor(t);
  await seed.product({ name: 'Old', createdAt: daysAgo(context, 31) });
  await seed.product({ name: 'Recent', createdAt: daysAgo(context, 29) });
  await seed.product({ name: 'Today' });
  await seed.product({ name: 'Unchecked', verified: false });

  assert.deepEqual(names((await guest.get('/rails')).body.new), ['Today', 'Recent']);
});

test('Popular counts every favorite, and a review twice for 30 days; ties go to the newest', async (t) => {
  const { seed, guest, signIn, advanceClock } = await standInFor(t);
  const [reviewed, saved] = [await seed.product({ name: 'Reviewed' }), await seed.product({ name: 'Saved' })];
  const newest = await seed.product({ name: 'Newest' });
  await seed.product({ name: 'No score' });
  const shopper = await signIn();
  for (const { id } of [saved, newest]) await shopper.put(`/favorites/product/${id}`);
  await review(shopper, reviewed, 3);
  const popular = async () => names((await guest.get('/rails')).body.popular);

  assert.deepEqual(await popular(), ['Reviewed', 'Newest', 'Saved']);
  advanceClock(31 * DAY_MS);
  assert.deepEqual(await popular(), ['Newest', 'Saved']);
});

test('the rating sort pages through verified and unverified products together', async (t) => {
  const { seed, guest, signIn } = await standInFor(t);
  const shopper = await signIn();
  for (const stars of [2, 5, 3, 4]) {
    await review(shopper, await seed.product({ name: `${stars} stars`, verified: stars % 2 === 0 }), stars);
  }

  const items = await readAllPages(guest, '/products', { sort: 'rating', verified: false, limit: 1 });
  assert.deepEqual(names(items), ['5 stars', '4 stars', '3 stars', '2 stars']);
  assert.equal((await guest.get('/products?cursor=nonsense')).status, 400);
  assert.match((await guest.get('/products?limit=101')).body.error.message, /100/);
});

test('recommendations rank verified products by matching tags, then by age', async (t) => {
  const { seed, guest } = await standInFor(t);
  await seed.product({ name: 'Both', tags: ['dry', 'acne', 'pores'] });
  await seed.product({ name: 'Older one', tags: ['dry'] });
  await seed.product({ name: 'Newer one', tags: ['acne'] });
  await seed.product({ name: 'Neither', tags: ['oily'] });
  await seed.product({ name: 'Unchecked', tags: ['dry', 'acne'], verified: false });

  assert.deepEqual(names((await guest.get('/recommendations?tags=dry,acne')).body.items), [
    'Both',
    'Newer one',
    'Older one',
  ]);
});

test('articles and videos rank by matching tags, then by age, and wait for their publication time', async (t) => {
  const { guest, context } = await standInFor(t);
  for (const [path, seedLesson] of [
    ['/articles', seedArticle],
    ['/videos', seedVideo],
  ]) {
    await seedLesson(context, { id: 'old-match', tags: ['dry'], publishedAt: daysAgo(context, 9) });
    await seedLesson(context, { id: 'older', publishedAt: daysAgo(context, 2) });
    await seedLesson(context, { id: 'newer', tags: ['oily'], publishedAt: daysAgo(context, 1) });
    await seedLesson(context, { id: 'tomorrow', publishedAt: daysAgo(context, -1) });

    assert.deepEqual(names(await readAllPages(guest, path, { tags: 'dry', limit: 1 })), [
      'old-match',
      'newer',
      'older',
    ]);
    assert.deepEqual(names(await readAllPages(guest, path, { limit: 2 })), ['newer', 'older', 'old-match']);
    assert.equal((await guest.get(`${path}/tomorrow`)).status, 404);
  }
});

test("an article's excerpt is its first paragraph as plain text", async (t) => {
  const { guest, context } = await standInFor(t);
  await seedArticle(context, {
    id: 'one',
    body: '# Title\n\nGo **gently**,\nsee [this](https://example.com).\n\nMore.',
  });

  assert.equal((await guest.get('/articles')).body.items[0].excerpt, 'Go gently, see this.');
});

test('saving is a desired state: repeats change nothing, and each person counts once', async (t) => {
  const { seed, guest, signIn, context } = await standInFor(t);
  const product = await seed.product();
  await seedArticle(context, { id: 'read-later' });
  const [shopper, other] = [await signIn(), await signIn()];
  const path = `/favorites/product/${product.id}`;
  const count = async () => (await guest.get(`/products/${product.id}`)).body.favoriteCount;

  await Promise.all([
    shopper.put(path),
    shopper.put(path),
    other.put(path),
    shopper.put('/favorites/article/read-later'),
  ]);
  assert.equal(await count(), 2);
  assert.deepEqual((await shopper.get('/favorites')).body, {
    product: [product.id],
    article: ['read-later'],
    barcodes: [product.barcode],
  });
  assert.deepEqual(names(await readAllPages(shopper, '/favorites/product')), [product.name]);
  assert.deepEqual(names(await readAllPages(other, '/favorites/article')), []);

  await Promise.all([shopper.delete(path), shopper.delete(path)]);
  assert.equal(await count(), 1);
  assert.equal((await shopper.put('/favorites/product/missing')).status, 404);
});
