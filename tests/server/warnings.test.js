import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STAMP_HEADER, parseStamp } from '../../domain/verdict.js';
import { API_PREFIX } from '../../domain/media.js';
import { deleteProduct } from '../../server/products/writer.js';
import { refusalOf } from '../support/requests.js';
import { standInFor } from '../support/standIn.js';
import { transferFor } from '../support/transfer.js';
import { createVerdictDevice } from '../support/verdictDevice.js';

const RECALL = { kind: 'recall', text: 'Stop using it.' };

async function setUp(t, fields) {
  const standIn = await standInFor(t);
  const staff = await standIn.signIn({ isModerator: true });
  const product = await standIn.seed.product({ tags: ['dry'], ...fields });
  const path = `/staff/products/${product.id}`;
  return {
    ...standIn,
    staff,
    product,
    scan: async () => (await standIn.guest.get(`/products?barcode=${product.barcode}`)).body.items[0],
    warn: (warning) => staff.post(`${path}/warnings`, warning),
    edit: async (changes) => staff.patch(path, { version: (await staff.get(path)).body.version, ...changes }),
    history: async () =>
      (await staff.get(`${path}/history`)).body.items.map(({ action }) => action).reverse(),
  };
}

test('staff issue, correct and lift a warning, and the product leaves the rails meanwhile', async (t) => {
  const { guest, staff, product, scan, warn, history } = await setUp(t);
  await staff.put(`/favorites/product/${product.id}`);
  async function recommendations() {
    const rails = (await guest.get('/rails')).body;
    return [rails.new, rails.popular, (await guest.get('/recommendations?tags=dry')).body.items].map(
      (list) => list.length,
    );
  }

  const { status, body: issued } = await warn({
    ...RECALL,
    batches: ['A1'],
    sourceUrl: 'https://example.com/a',
  });
  assert.deepEqual([status, (await scan()).warnings, (await scan()).verified], [201, [issued], true]);
  assert.deepEqual(await recommendations(), [0, 0, 0]);
  assert.deepEqual((await guest.get('/products')).body.items[0].warnings, [issued]);

  await staff.put(`/staff/warnings/${issued.id}`, { ...RECALL, batches: ['A1', 'A2'] });
  assert.deepEqual((await scan()).warnings, [{ ...issued, batches: ['A1', 'A2'], sourceUrl: null }]);
  assert.equal((await staff.call('DELETE', `/staff/warnings/${issued.id}`)).status, 204);
  assert.deepEqual([(await scan()).warnings, await recommendations()], [[], [1, 1, 1]]);
  assert.deepEqual(await history(), ['warning.issue', 'warning.correct', 'warning.lift']);
  assert.deepEqual(refusalOf(await staff.put(`/staff/warnings/${issued.id}`, RECALL)), [
    409,
    'invalid_transition',
  ]);
});

test('words that stand for every batch are never stored as the name of one', async (t) => {
  const { scan, warn } = await setUp(t);
  for (const batches of [['All'], ['all batches'], ['A1', 'any other'], ['Unknown']])
    assert.deepEqual((await warn({ ...RECALL, batches })).body.batches, [], String(batches));
  assert.deepEqual((await warn({ ...RECALL, batches: ['ALL7', 'A1', 'A1'] })).body.batches, ['ALL7', 'A1']);
  assert.equal((await scan()).verified, false);
});

test('a recall of every batch takes the badge, and only staff give it back', async (t) => {
  const standIn = await setUp(t);
  const { staff, product, scan, warn, edit } = standIn;
  const { body: issued } = await warn(RECALL);
  await staff.call('DELETE', `/staff/warnings/${issued.id}`);
  await transferFor(standIn).load('products', `barcode,verified\n${product.barcode},yes`, {
    overwrite: true,
  });
  const { verified, withdrawalReason, badgeWithdrawnAt } = await scan();
  assert.deepEqual([verified, withdrawalReason, Boolean(badgeWithdrawnAt)], [false, 'recall', true]);

  await edit({ verified: true, checks: ['photos', 'barcode'] });
  const restored = await scan();
  assert.deepEqual(
    [restored.badgeSource, restored.checks, restored.badgeWithdrawnAt],
    ['staff', ['barcode', 'photos'], null],
  );
});

test('a hidden listing keeps its warning, and a link that is no web address is refused', async (t) => {
  const { scan, warn, edit } = await setUp(t);
  assert.equal((await warn({ ...RECALL, sourceUrl: 'javascript:alert(1)' })).status, 400);
  await warn({ kind: 'safety', text: 'The cap comes off.' });
  await edit({ withdrawn: true });
  const { withdrawn, brand, warnings } = await scan();
  assert.deepEqual([withdrawn, brand, warnings.length], [true, '', 1]);
});

test('other ingredients take the badge, but other spacing or letter case does not', async (t) => {
  const { seed, product, scan } = await setUp(t, { ingredients: 'Aqua, Glycerin' });
  await seed.changeProduct(product.id, { ingredients: 'AQUA,glycerin ' });
  assert.equal((await scan()).verifiedAt, product.verifiedAt);
  await seed.changeProduct(product.id, { ingredients: 'Aqua, Parfum' });
  assert.equal((await scan()).withdrawalReason, 'formula_changed');
});

test("an import that returns a withdrawn badge is in the product's history", async (t) => {
  const standIn = await setUp(t);
  await standIn.edit({ verified: false, withdrawalReason: 'counterfeit_reports' });
  await transferFor(standIn).load('products', `barcode,verified\n${standIn.product.barcode},yes`, {
    overwrite: true,
  });
  assert.deepEqual(await standIn.history(), ['product.withdraw_badge', 'product.verify']);
  assert.equal((await standIn.scan()).badgeSource, 'import');
});

test('every reply that carries products is stamped, a miss and a deleted product too', async (t) => {
  const { origin, guest, context, staff, seed, product } = await setUp(t);
  const gone = await seed.product();
  await context.transact((trx) => deleteProduct(trx, gone.id));
  const { catalogId, revision } = (await guest.get('/catalog-copy')).body;

  for (const path of [
    `/products?barcode=${product.barcode}`,
    `/products?barcode=${gone.barcode}`,
    `/products/${product.id}`,
    `/products/${gone.id}`,
    '/products?q=serum',
    '/rails',
    '/recommendations?tags=dry',
    '/favorites/product',
  ]) {
    const { headers } = await fetch(origin + API_PREFIX + path, {
      headers: { authorization: `Bearer ${staff.token}` },
    });
    assert.deepEqual(parseStamp(headers.get(STAMP_HEADER)), { catalogId, revision }, path);
  }
});

test('the warned copy alone carries a warning with its text and batches, and its lifting', async (t) => {
  const { origin, staff, product, warn } = await setUp(t);
  const { body: issued } = await warn({ kind: 'recall', text: 'Two\tlines\nof text.', batches: ['A1'] });
  const verdicts = await createVerdictDevice(origin).open();
  await verdicts.warned.update();
  const [{ name, warnings }] = await verdicts.findWarned([product.barcode]);
  assert.deepEqual([name, warnings], [product.name, [issued]]);

  await staff.call('DELETE', `/staff/warnings/${issued.id}`);
  await verdicts.warned.update();
  assert.deepEqual(await verdicts.findWarned([product.barcode]), []);
});
