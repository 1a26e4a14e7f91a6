import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { renewCatalogId } from '../../server/catalogCopy/feed.js';
import { deleteProduct, insertProducts } from '../../server/products/writer.js';
import { seedBulkyCatalog } from '../support/content.js';
import { testBarcode } from '../support/seed.js';
import { standInFor } from '../support/standIn.js';
import { createVerdictDevice } from '../support/verdictDevice.js';

const PRODUCTS = 4500;

function fill({ transact, now }, count = PRODUCTS) {
  const product = (_, n) => ({
    id: `p${n}`,
    barcodes: [testBarcode(n * 2)],
    name: `Item ${n}`,
    brand: 'House',
    verified: true,
  });
  return transact((trx) => insertProducts(trx, Array.from({ length: count }, product), now()));
}

const openCopy = async (device) => (await device.open()).catalog;
const verdictAt = async (copy, barcode) => (await copy.find([barcode]))[0].verdict;

/** Every line of the device's copy, and of a copy made from nothing just now. */
async function assertUpToDate(device, origin) {
  const fresh = createVerdictDevice(origin);
  await (await openCopy(fresh)).update();
  const lines = ({ manifest, disk }) =>
    manifest().blocks.flatMap(({ file }) => disk.get(file).trim().split('\n'));
  assert.deepEqual(lines(device), lines(fresh));
}

test('the copy answers for every product from one file, and follows each kind of change', async (t) => {
  const { origin, context, seed } = await standInFor(t);
  await fill(context);
  const odd = await seed.product({
    barcode: '0000048512343',
    name: 'Crème\tdouce\n🌸',
    verifiedAt: '2026-03-01T18:40:12.000Z',
  });
  const device = createVerdictDevice(origin);
  const copy = await openCopy(device);
  await copy.update();

  device.filesRead = 0;
  const [{ verdict, decidedAt, name, brand }] = await copy.find([odd.barcode]);
  assert.deepEqual(
    [verdict, decidedAt, name, brand],
    ['verified', '2026-03-01T18:30:00.000Z', 'Crème douce 🌸', 'Testbrand'],
  );
  assert.equal(device.filesRead, 1);
  for (let n = 0; n < PRODUCTS * 2; n += 7)
    assert.equal(await verdictAt(copy, testBarcode(n)), n % 2 ? 'unlisted' : 'verified');

  await seed.changeProduct('p1', { verified: false });
  await seed.changeProduct('p2000', { hiddenAt: context.now() });
  await seed.changeProduct('p3000', { barcodes: [testBarcode(6001)] });
  await context.transact((trx) => deleteProduct(trx, 'p4000'));
  device.calls = [];
  await copy.update();

  const verdicts = await Promise.all([2, 4000, 6000, 6001, 8000].map((n) => verdictAt(copy, testBarcode(n))));
  assert.deepEqual(verdicts, ['badgeWithdrawn', 'withdrawn', 'unlisted', 'verified', 'unlisted']);
  assert.equal(device.calls.length, 2);
  assert.equal(device.disk.size, device.manifest().blocks.length);
});

test('an update cut off at any step leaves a whole copy, and resumes where it stopped', async (t) => {
  const { origin, context, seed } = await standInFor(t);
  await fill(context);
  const device = createVerdictDevice(origin);
  const probes = [0, 1500, 3000, 4499].map((n) => testBarcode(n * 2));
  const cutAfter = (steps) => () => assert.ok((steps -= 1) >= 0, 'cut off');

  device.beforeStep = cutAfter(8);
  await assert.rejects((await openCopy(device)).update(), /cut off/);
  Object.assign(device, { beforeStep() {}, calls: [] });
  await (await openCopy(device)).update();
  assert.ok(device.calls.find(({ path }) => path.endsWith('changes')).cursor);

  for (let steps = 0; steps < 12; steps += 1) {
    for (const id of ['p0', 'p3000']) await seed.changeProduct(id, { verified: steps % 2 === 1 });
    device.beforeStep = cutAfter(steps);
    await (await openCopy(device)).update().catch((error) => assert.match(error.message, /cut off/));
    assert.equal(
      (await (await openCopy(device)).find(probes)).filter(({ name }) => name).length,
      probes.length,
    );
  }
  device.beforeStep = () => {};
  await (await openCopy(device)).update();
  await assertUpToDate(device, origin);
});

test('the feed misses nothing while several writers work during updates', async (t) => {
  const { origin, context, seed } = await standInFor(t);
  await fill(context);
  const device = createVerdictDevice(origin);
  const copy = await openCopy(device);
  const change = fc.record({
    n: fc.nat(PRODUCTS - 1),
    verified: fc.boolean(),
    hiddenAt: fc.constantFrom(null, context.now()),
  });
  const changes = fc.sample(change, { seed: 8, numRuns: 240, unbiased: true });

  async function writer() {
    while (changes.length > 0) {
      const { n, ...fields } = changes.pop();
      await seed.changeProduct(`p${n}`, fields);
      await new Promise(setImmediate);
    }
  }
  const writing = Promise.all(Array.from({ length: 4 }, writer));
  while (changes.length > 0) await copy.update();
  await writing;
  await copy.update();
  await assertUpToDate(device, origin);
});

test('a restored catalog, or a file that the device lost, makes the copy start over', async (t) => {
  const { origin, context, seed } = await standInFor(t);
  await fill(context, 20);
  const device = createVerdictDevice(origin);
  const copy = await openCopy(device);
  await copy.update();

  await context.db.deleteFrom('productBarcodes').where('barcode', '=', testBarcode(38)).execute();
  await renewCatalogId(context.db);
  await copy.update();
  assert.deepEqual(
    [await verdictAt(copy, testBarcode(38)), await verdictAt(copy, testBarcode(36))],
    ['unlisted', 'verified'],
  );

  device.disk.clear();
  await copy.update();
  assert.equal(await verdictAt(copy, testBarcode(0)), 'verified');
  await seed.changeProduct('p0', { verified: false });
  await copy.update();
  await assertUpToDate(device, origin);
});

test('a download above 5 MB waits for approval', async (t) => {
  const { origin, context } = await standInFor(t);
  await seedBulkyCatalog(context);
  const device = createVerdictDevice(origin);
  const copy = await openCopy(device);

  const { awaitingApproval } = await copy.update();
  assert.ok(awaitingApproval.estimatedBytes > 5e6 && awaitingApproval.estimatedBytes < 6e6);
  assert.equal(device.disk.size, 0);

  assert.deepEqual(await copy.update({ isApproved: true }), {});
  assert.equal(await verdictAt(copy, testBarcode(3199)), 'unverified');
});
