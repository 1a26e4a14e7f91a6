import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { insertProducts } from '../../server/products/writer.js';
import { readAllPages } from '../support/pages.js';
import { testBarcode } from '../support/seed.js';
import { standInFor } from '../support/standIn.js';

const namesFor = async (guest, q, more) =>
  (await readAllPages(guest, '/products', { q, ...more })).map(({ name }) => name);

test('search matches word beginnings whatever the case, accents, apostrophes or script', async (t) => {
  const { seed, guest } = await standInFor(t);
  const products = [
    ['Crème Hydratante', "L'Oréal", ['creme hydra', 'CRÈME', 'loreal', 'l’oréal', 'oreal cr']],
    ['Weiße Tonerde™', 'Søstrene', ['weisse', 'tonerde', 'sostrene']],
    ['Крем для лица', 'Чистая линия', ['крем', 'ЧИСТ лиц']],
    ['極潤ヒアルロン化粧水', '肌ラボ', ['化粧水', 'ヒアル', '肌']],
    ['수분크림', '이니스프리', ['크림', '이니']],
    ['كَرِيم مرطب', 'نور', ['كريم', 'مرط']],
    ['100% Aloe_Gel', 'Plain', ['100%', 'aloe gel']],
  ];
  for (const [name, brand] of products) await seed.product({ name, brand });

  for (const [name, , queries] of products) {
    for (const q of queries) assert.deepEqual(await namesFor(guest, q), [name], q);
  }
  for (const q of ['reme', 'creme крем', '%', '_', "'; drop table products; --"]) {
    assert.deepEqual(await namesFor(guest, q), [], q);
  }
});

test('punctuation, spaces in a brand or beside a number, and "and" do not matter either way round', async (t) => {
  const { seed, guest } = await standInFor(t);
  const alike = [
    ['brand', ['A-Derma', 'Aderma', 'a derma']],
    ['brand', ['La Roche-Posay', 'LaRoche Posay', 'larocheposay']],
    ['brand', ['q.r.s.', 'QRS', 'Q R S']],
    ['brand', ['Salt & Fig', 'Salt and Fig', 'salt&fig']],
    ['brand', ["Dr. O'Hara+", 'DrOHara', 'dr ohara']],
    ['name', ['Fluid SPF50+', 'Fluid SPF 50', 'fluid spf-50']],
    ['name', ['Mist 30ml', 'Mist 30 ml']],
    ['name', ['Anti-Age', 'Antiage']],
  ];
  for (const [field, spellings] of alike) {
    for (const spelling of spellings)
      await seed.product({ name: 'Thing', brand: 'House', [field]: spelling });
  }
  for (const [field, spellings] of alike) {
    for (const q of spellings) {
      const found = await readAllPages(guest, '/products', { q });
      assert.deepEqual(found.map((product) => product[field]).sort(), spellings.toSorted(), q);
    }
  }
  assert.equal((await namesFor(guest, 'saltandfig')).length, 3);
  assert.equal((await namesFor(guest, 'laroche')).length, 3);
});

test("a number typed against its letters stays with them, and is not a barcode's start", async (t) => {
  const { seed, guest } = await standInFor(t);
  await seed.product({ name: 'Balm SPF 30 5 ml', barcode: '5000000000005' });
  await seed.product({ name: 'Vitamin B5' });
  assert.deepEqual(await namesFor(guest, 'b5'), ['Vitamin B5']);
  assert.deepEqual(await namesFor(guest, 'spf 50'), []);
  assert.deepEqual(await namesFor(guest, 'balm 50000'), ['Balm SPF 30 5 ml']);
});

test("a category's name finds its products, in the singular or plural, and follows a new name", async (t) => {
  const { seed, guest, context } = await standInFor(t);
  const sun = await seed.category({ id: 'sun', name: 'Sunscreens' });
  const serum = await seed.category({ id: 'serum', name: 'Serum' });
  await seed.product({ name: 'Open Sky', brand: 'Moor', categoryId: sun.id });
  await seed.product({ name: 'Deep Well', brand: 'Moor', categoryId: serum.id });
  await seed.product({ name: 'Sunscreen Stick', brand: 'Fell', categoryId: serum.id });

  assert.deepEqual(await namesFor(guest, 'sunscreen'), ['Sunscreen Stick', 'Open Sky']);
  assert.deepEqual(await namesFor(guest, 'moor serums'), ['Deep Well']);
  await context.db.updateTable('categories').set({ name: 'Sun care' }).where('id', '=', sun.id).execute();
  assert.deepEqual(await namesFor(guest, 'care'), ['Open Sky']);
});

test('a barcode in any form finds its product, unverified too, and its first digits find it', async (t) => {
  const { seed, guest } = await standInFor(t);
  await seed.product({ name: 'Unchecked', barcode: '0897580000168', verified: false });

  for (const q of ['897580000168', '0897580000168', '8 97580 00016 8']) {
    assert.deepEqual(await namesFor(guest, q), ['Unchecked'], q);
  }
  assert.deepEqual(await namesFor(guest, '089758', { verified: false }), ['Unchecked']);
  assert.deepEqual(await namesFor(guest, 'unchecked'), []);
});

test('a renamed product is found by its new name only, and a hidden one not at all', async (t) => {
  const { seed, guest, context } = await standInFor(t);
  const { id, barcode } = await seed.product({ name: 'Old Tonic' });

  await seed.changeProduct(id, { name: 'Fresh Tonic' });
  assert.deepEqual([await namesFor(guest, 'old'), await namesFor(guest, 'fresh')], [[], ['Fresh Tonic']]);

  await seed.changeProduct(id, { hiddenAt: context.now() });
  assert.deepEqual([await namesFor(guest, 'fresh'), await namesFor(guest, barcode)], [[], []]);
});

test('search agrees with a brute-force answer, for common words too', async (t) => {
  const { seed, guest, context } = await standInFor(t);
  const [categoryA, categoryB] = [await seed.category({ id: 'a' }), await seed.category({ id: 'b' })];
  const rareWords = ['aloe', 'aloha', 'balm', 'bar', 'clay', 'dew', 'dewy', 'elm'];
  const drawn = fc.record({
    rare: fc.subarray(rareWords, { maxLength: 2 }),
    verified: fc.integer({ min: 0, max: 9 }).map(Boolean),
    categoryId: fc.constantFrom(categoryA.id, categoryB.id),
    day: fc.integer({ min: 1, max: 9 }),
  });
  // "cream" and "night" are both too common to sort outright, and meet only among the oldest products.
  const products = fc
    .sample(drawn, { seed: 5, numRuns: 7000, unbiased: true })
    .map(({ rare, day, ...fields }, n) => ({
      ...fields,
      id: `p${n}`,
      barcodes: [testBarcode(n)],
      name: [
        n % 2 === 0 || n < 40 ? 'cream' : '',
        n % 2 === 1 ? 'night' : '',
        ...(n % 20 === 0 ? rare : []),
      ].join(' '),
      brand: 'house',
      createdAt: `2020-01-${n < 40 ? '01' : 10 + day}T00:00:00.000Z`,
    }));
  await context.transact((trx) => insertProducts(trx, products, context.now()));
  const newestFirst = products.toReversed().toSorted((a, b) => b.createdAt.localeCompare(a.createdAt));

  async function agrees({ words, verified, categoryId, sort }) {
    const expected = newestFirst
      .filter(
        (product) => (product.verified || !verified) && (!categoryId || product.categoryId === categoryId),
      )
      .filter(({ name, brand }) =>
        words.every((start) => `${name} ${brand}`.split(' ').some((word) => word.startsWith(start))),
      )
      .map(({ id }) => id);
    const query = new URLSearchParams({ q: words.join(' '), verified, categoryId, sort, limit: 15 });
    const first = (await guest.get(`/products?${query}`)).body;
    const second = first.nextCursor
      ? (await guest.get(`/products?${query}&cursor=${first.nextCursor}`)).body.items
      : [];
    assert.deepEqual(
      [...first.items, ...second].map(({ id }) => id),
      expected.slice(0, 30),
    );
  }

  const word = fc.constantFrom(...rareWords, 'cream', 'cr', 'night', 'n', 'house', 'al', 'zinc');
  const search = fc.record({
    words: fc.array(word, { maxLength: 3 }),
    verified: fc.boolean(),
    categoryId: fc.constantFrom('', categoryA.id),
    sort: fc.constantFrom('new', 'popular'),
  });
  const examples = [[{ words: ['cream', 'night'], verified: true, categoryId: '', sort: 'new' }]];
  await fc.assert(fc.asyncProperty(search, agrees), { seed: 11, numRuns: 100, examples });
});
