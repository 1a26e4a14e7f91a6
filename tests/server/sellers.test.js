import assert from 'node:assert/strict';
import { test } from 'node:test';
import { geoDistance } from 'd3-geo';
import fc from 'fast-check';
import { seedOffer, seedSellers } from '../support/content.js';
import { readAllPages } from '../support/pages.js';
import { standInFor } from '../support/standIn.js';

const ids = (items) => items.map(({ id }) => id);

test('only verified, unhidden sellers are listed, by name, and search covers the address', async (t) => {
  const { guest, context } = await standInFor(t);
  await seedSellers(context, [
    { id: 'zest', name: 'zest' },
    { id: 'eclat', name: 'Éclat', addressText: '2 Rue Haute, Orléans' },
    { id: 'unchecked', verified: false },
    { id: 'hidden' },
  ]);
  await context.db
    .updateTable('sellers')
    .set({ hiddenAt: context.now() })
    .where('id', '=', 'hidden')
    .execute();

  assert.deepEqual(ids(await readAllPages(guest, '/sellers', { limit: 1 })), ['eclat', 'zest']);
  assert.deepEqual(ids(await readAllPages(guest, '/sellers', { q: 'ECL orleans' })), ['eclat']);
  assert.deepEqual(ids(await readAllPages(guest, '/sellers', { lat: 0, lng: 0 })), ['eclat', 'zest']);
  assert.deepEqual(await readAllPages(guest, '/sellers', { q: '%' }), []);
  for (const path of ['/sellers/unchecked', '/sellers/hidden', '/sellers/hidden/products']) {
    assert.equal((await guest.get(path)).status, 404, path);
  }
});

test('offers are read from both sides, without hidden products or unverified sellers', async (t) => {
  const { guest, seed, context } = await standInFor(t);
  const [product, hidden] = [await seed.product(), await seed.product()];
  await seed.changeProduct(hidden.id, { hiddenAt: context.now() });
  await seedSellers(context, [{ id: 'shop' }, { id: 'unchecked', verified: false }]);
  await seedOffer(context, { sellerId: 'shop', productId: product.id, priceText: '£9' });
  await seedOffer(context, { sellerId: 'shop', productId: hidden.id });
  await seedOffer(context, { sellerId: 'unchecked', productId: product.id });
  const offers = async (path) =>
    (await readAllPages(guest, path)).map(({ id, priceText }) => [id, priceText]);

  assert.deepEqual(await offers('/sellers/shop/products'), [[product.id, '£9']]);
  assert.deepEqual(await offers(`/products/${product.id}/sellers`), [['shop', '£9']]);
  assert.deepEqual(await offers(`/products/${hidden.id}/sellers`), []);
});

test('a position needs both halves, within range, and is never logged', async (t) => {
  const { guest, logLines } = await standInFor(t, { environment: { LOG_LEVEL: 'debug' } });
  for (const query of [
    'lat=51.5074',
    'lat=&lng=0',
    'lat=%20&lng=%20',
    'lat=91&lng=0',
    'lat=51.5074&lng=x',
    'lat=1&lng=1&radiusKm=51',
  ]) {
    assert.equal((await guest.get(`/sellers?${query}`)).status, 400, query);
  }
  assert.equal((await guest.get('/sellers?lat=51.5074&lng=-0.1278')).status, 200);
  assert.doesNotMatch(logLines.join(), /51\.5074/);
});

test('Near me agrees with a brute-force answer across cell edges, the date line and the poles', async (t) => {
  const { guest, context } = await standInFor(t);
  const offset = (spread) => fc.integer({ min: -1000, max: 1000 }).map((share) => (share / 1000) * spread);
  const place = fc
    .constantFrom(
      [0, 0, 0.6],
      [45, 90, 0.6],
      [-16.8, 180, 0.6],
      [65, -180, 1.2],
      [89.7, 0, 180],
      [-89.8, 0, 180],
    )
    .chain(([lat, lng, spread]) =>
      fc.record({
        lat: offset(0.6).map((north) => Math.max(-90, Math.min(90, lat + north))),
        lng: offset(spread).map((east) => ((lng + east + 540) % 360) - 180),
      }),
    );
  const sellers = fc.sample(place, { seed: 3, numRuns: 600 }).map((where, n) => ({ id: `s${n}`, ...where }));
  await seedSellers(context, sellers);
  let matches = 0;

  async function agrees({ lat, lng }, radiusKm) {
    const kilometres = (seller) => geoDistance([lng, lat], [seller.lng, seller.lat]) * 6371.0088;
    const items = await readAllPages(guest, '/sellers', {
      lat,
      lng,
      radiusKm,
      limit: radiusKm === 50 ? 3 : 40,
    });
    assert.deepEqual(
      ids(items).sort(),
      ids(sellers.filter((seller) => kilometres(seller) <= radiusKm)).sort(),
    );
    for (const [index, item] of items.entries()) {
      assert.ok(Math.abs(item.distanceKm - kilometres(item)) < 1e-6);
      assert.ok(index === 0 || items[index - 1].distanceKm <= item.distanceKm);
    }
    matches += items.length;
  }
  await fc.assert(fc.asyncProperty(place, fc.constantFrom(10, 25, 50), agrees), { seed: 4, numRuns: 80 });
  assert.ok(matches > 500);
});
