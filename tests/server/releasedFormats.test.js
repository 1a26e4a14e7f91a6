import assert from 'node:assert/strict';
import { cp } from 'node:fs/promises';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { openContext } from '../../server/context.js';
import { readSettings } from '../../server/settings.js';
import { apiClient } from '../support/apiClient.js';
import { runCli, startServer } from '../support/cli.js';
import { createScratch } from '../support/scratch.js';
import { seeder, testBarcode } from '../support/seed.js';

// Written by the release that introduced each format. Add a fixture for a new format; never rewrite one.
const fixture = (name) => fileURLToPath(new URL(`../fixtures/format-1/${name}`, import.meta.url));

async function assertOpensWhole(t, { environment, remove }) {
  const server = await startServer(environment);
  const context = await openContext(readSettings(environment));
  t.after(() => Promise.all([server.stop(), context.close()]).then(remove));
  const signIn = async (email) => apiClient(server.origin, (await seeder(context).session({ email })).token);
  const [shopper, staff] = [await signIn('shopper@example.com'), await signIn('staff@example.com')];
  const read = async (path, person = shopper) => (await person.get(path)).body;
  const column = async (path, field, person) => (await read(path, person)).items.map((item) => item[field]);

  const [product] = (await read(`/products?barcode=${testBarcode(1)}`)).items;
  assert.deepEqual(
    [product.verified, product.ratingAvg, product.favoriteCount, product.tags],
    [true, 4, 1, ['dry']],
  );
  assert.deepEqual(await column('/products?q=creme+ser', 'id'), ['serum']);
  assert.deepEqual(await column(`/products?barcode=${testBarcode(2)}`, 'name'), ['Approved Balm']);
  assert.deepEqual(await column('/products/serum/reviews', 'text'), ['A sample review 🌸']);
  assert.deepEqual(await column('/products/serum/sellers', 'priceText'), ['£9']);
  assert.deepEqual(await column('/sellers?lat=51.5&lng=-0.1', 'id'), ['shop']);
  assert.deepEqual(
    [await column('/articles', 'id'), await column('/videos', 'id')],
    [['article'], ['video']],
  );

  const { displayName, points } = await read('/me');
  assert.deepEqual(
    [displayName, points, (await read('/me/skin-profile')).skinType],
    ['Sample Shopper', 25, 'dry'],
  );
  assert.deepEqual((await column('/requests', 'status')).sort(), ['approved', 'pending']);
  assert.deepEqual(await column('/tickets', 'status'), ['answered']);
  for (const [url] of await column('/requests', 'photoUrls'))
    assert.equal((await shopper.get(url)).status, 200);
  assert.deepEqual(
    [(await read('/staff/requests', staff)).items.length, (await read('/staff/reports', staff)).items.length],
    [1, 1],
  );
}

test('a format 1 data folder opens whole', async (t) => {
  const scratch = await createScratch({ engine: 'sqlite' });
  await cp(fixture('data'), scratch.folder, { recursive: true });
  await assertOpensWhole(t, scratch);
});

test('a format 1 backup restores whole', async (t) => {
  const scratch = await createScratch();
  assert.equal((await runCli(['restore', fixture('backup.tar.gz')], scratch.environment)).stderr, '');
  await assertOpensWhole(t, scratch);
});
