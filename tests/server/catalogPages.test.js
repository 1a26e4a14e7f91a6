import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { unpackChanges } from '../../domain/catalogCopy.js';
import { createPages, gunzip } from '../../server/catalogCopy/pages.js';
import { insertProducts } from '../../server/products/writer.js';
import { testBarcode } from '../support/seed.js';
import { standInFor } from '../support/standIn.js';

const PRODUCTS = 5000;
const idOf = (n) => `p${n}`;

async function catalogFor(t) {
  const standIn = await standInFor(t);
  const { context } = standIn;
  const add = (numbers) =>
    context.transact((trx) =>
      insertProducts(
        trx,
        numbers.map((n) => ({ id: idOf(n), barcodes: [testBarcode(n)], name: `Cream ${n}`, brand: 'Fern' })),
        context.now(),
      ),
    );
  await add(Array.from({ length: PRODUCTS }, (_, n) => 2 * n));

  // Counts the queries that read a page's products.
  const built = { count: 0 };
  const db = context.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (result.rows[0]?.name !== undefined) built.count += 1;
      return result;
    },
  });
  return { ...standIn, add, built, pages: createPages(db) };
}

async function download(pages, query) {
  const all = [];
  for (let cursor; cursor !== null; cursor = all.at(-1).nextCursor) {
    all.push(JSON.parse(await gunzip((await pages.page({ since: 0, ...query, cursor })).body)));
  }
  return all;
}

test('many phones cost one build of each page, and a new product costs one more', async (t) => {
  const { pages, built, add } = await catalogFor(t);
  const [first] = await Promise.all(Array.from({ length: 20 }, () => download(pages)));
  assert.deepEqual([first.length, built.count], [3, 3]);

  await add([1]);
  const later = await download(pages);
  assert.equal(built.count, 4);
  assert.equal(later.flatMap(unpackChanges).length, PRODUCTS + 1);
  assert.ok(later.every(({ revision }) => revision === first[0].revision + 1));
});

test('a kept page says what a new one would, whatever changed in between', async (t) => {
  const { pages, context, seed, add } = await catalogFor(t);
  const edges = (await download(pages)).flatMap((page) => [0, -1].map((end) => page.names.at(end)));
  const picked = fc.oneof(
    fc.constantFrom(...edges.map((name) => Number(name.split(' ')[1]))),
    fc.nat(PRODUCTS - 1).map((n) => 2 * n),
  );
  const changes = [
    (n) => seed.changeProduct(idOf(n), { verified: true }),
    (n, step) => seed.changeProduct(idOf(n), { name: `Renamed at step ${step}` }),
    (n, step) => seed.changeProduct(idOf(n), { barcodes: [testBarcode(50_000 + step)] }),
    (n, step) => add([n + 1 + 20_000 * step]),
  ];
  const linesOf = async (source, query) => (await download(source, query)).flatMap(unpackChanges);

  for (const [step, n] of fc.sample(picked, { seed: 17, numRuns: 16 }).entries()) {
    await changes[step % changes.length](n, step);
    for (const query of [{ since: 0 }, { since: 1 }]) {
      assert.deepEqual(await linesOf(pages, query), await linesOf(createPages(context.db), query));
    }
  }
});

test('a proxy may keep a page for its plan, and must ask again for any other', async (t) => {
  const { guest, seed } = await standInFor(t);
  const product = await seed.product();
  const planned = async () => {
    const { catalogId, revision } = (await guest.get('/catalog-copy')).body;
    return { catalogId, revision };
  };
  const page = (query, headers) => guest.get(`/catalog-copy/changes?${new URLSearchParams(query)}`, headers);
  const plan = await planned();
  const first = await page(plan);
  const validator = { 'if-none-match': first.headers.get('etag') };
  assert.equal(first.headers.get('cache-control'), 'public, max-age=0, s-maxage=300');
  assert.equal((await page({}, validator)).status, 304);
  assert.deepEqual((await page({}, { 'accept-encoding': 'identity' })).body, first.body);

  await seed.changeProduct(product.id, { verified: false });
  assert.equal((await page(plan, validator)).status, 304);
  assert.equal((await page(await planned(), validator)).body.verdicts, 'b');
  for (const query of [{}, { ...plan, catalogId: 'another' }, { ...plan, revision: 99 }]) {
    const { body, headers } = await page(query, validator);
    assert.deepEqual([body.verdicts, headers.get('cache-control')], ['b', 'public, no-cache']);
  }
});
