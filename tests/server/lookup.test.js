import assert from 'node:assert/strict';
import { test } from 'node:test';
import { standInFor } from '../support/standIn.js';

const lookUp = async (guest, query) =>
  (await guest.get(`/products?${new URLSearchParams(query)}`)).body.items;

test('every form of a code finds the whole product under its key', async (t) => {
  const { seed, guest } = await standInFor(t);
  const product = await seed.product({
    barcode: '0042100005264',
    ingredients: 'Aqua, "Glycerin"\n',
    tags: ['dry'],
  });

  for (const barcode of ['0042100005264', '042100005264', '04252614', '0 425261-4', '٠٤٢٥٢٦١٤']) {
    assert.deepEqual(await lookUp(guest, { barcode }), [product], barcode);
  }
  assert.deepEqual((await guest.get(`/products/${product.id}`)).body, product);
});

test('a miss has no items, and an invalid code is refused', async (t) => {
  const { guest } = await standInFor(t);
  assert.deepEqual((await guest.get('/products?barcode=9529999999993')).body, {
    items: [],
    nextCursor: null,
  });

  for (const query of [
    'barcode=',
    'barcode=9529999999994',
    'barcode=ABC-abc-1234',
    'barcode=04252614&symbology=ean8',
  ]) {
    const { status, body } = await guest.get(`/products?${query}`);
    assert.deepEqual([status, body.error.code], [400, 'invalid_barcode'], query);
  }
});

test('eight digits that are valid both ways follow the symbology, and find both when typed', async (t) => {
  const { seed, guest } = await standInFor(t);
  await seed.product({ name: 'As EAN-8', barcode: '0000012345670' });
  await seed.product({ name: 'As UPC-E', barcode: '0123456000070' });
  const names = async (query) =>
    (await lookUp(guest, { barcode: '12345670', ...query })).map(({ name }) => name);

  assert.deepEqual(await names({ symbology: 'ean8' }), ['As EAN-8']);
  assert.deepEqual(await names({ symbology: 'upc_e' }), ['As UPC-E']);
  assert.deepEqual(await names(), ['As EAN-8', 'As UPC-E']);
});

test('one product under both readings is found once', async (t) => {
  const { seed, guest } = await standInFor(t);
  await seed.product({ barcodes: ['0000012345670', '0123456000070'] });

  assert.equal((await lookUp(guest, { barcode: '12345670' })).length, 1);
});

test('a withdrawn badge and a hidden listing show on the very next look-up', async (t) => {
  const { seed, guest, context } = await standInFor(t);
  const { id, barcode, name } = await seed.product({ ingredients: 'Aqua' });
  const current = async () => (await lookUp(guest, { barcode }))[0];
  assert.equal((await current()).verified, true);

  await seed.changeProduct(id, { verified: false });
  assert.deepEqual([(await current()).verified, (await current()).verifiedAt], [false, null]);

  await seed.changeProduct(id, { verified: true, hiddenAt: context.now() });
  const { verified, withdrawn, brand, ingredients, ...rest } = await current();
  assert.deepEqual([verified, withdrawn, brand, ingredients, rest.name], [false, true, '', null, name]);
  assert.equal((await guest.get(`/products?barcode=${barcode}`)).headers.get('cache-control'), 'no-store');
});

test('scans that arrive together each get their own answer', async (t) => {
  const { seed, guest } = await standInFor(t);
  for (let n = 0; n < 40; n += 2) await seed.product({ barcode: seed.barcode(n), name: `Product ${n}` });
  const wanted = Array.from({ length: 100 }, (_, index) => index % 40);

  const answers = await Promise.all(wanted.map((n) => lookUp(guest, { barcode: seed.barcode(n) })));
  assert.deepEqual(
    answers.map((items) => items.map(({ name }) => name)),
    wanted.map((n) => (n % 2 === 0 ? [`Product ${n}`] : [])),
  );
});
