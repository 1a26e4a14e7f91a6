import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { barcodeKeys, printedBarcode } from '../../domain/barcode.js';
import { updateProduct } from '../../server/products/writer.js';
import { runCli } from '../support/cli.js';
import { createScratch } from '../support/scratch.js';
import { testBarcode, testPhoto } from '../support/seed.js';
import { readSharedCsv, sharedPath, withoutSharedData } from '../support/sharedData.js';
import { standInFor } from '../support/standIn.js';
import { transferFor } from '../support/transfer.js';

const [A, B, C] = [1, 2, 3].map(testBarcode);
const BOTH_WAYS = '02345673';
const [AS_EAN8, AS_UPC_E] = barcodeKeys(BOTH_WAYS);

async function setUp(t) {
  const standIn = await standInFor(t);
  const scan = async (code) => (await standIn.guest.get(`/products?barcode=${code}`)).body.items[0];
  const revision = async () =>
    (await standIn.context.db.selectFrom('catalogState').selectAll().executeTakeFirst()).revision;
  return { ...standIn, ...transferFor(standIn), scan, revision };
}

test('good rows load, bad ones are named by line, and a second run writes nothing', async (t) => {
  const { load, scan, revision } = await setUp(t);
  const file = `code,product_name,brands,category,verified
${A},Rose Oil,Petal,Face oils,yes
3.60055E+12,Lost,Petal,Other things,yes
${B},Oat Cream,,FACE_OILS,
${C},,Petal,,
0${A},Rose Oil again,Petal,,`;
  const first = await load('products', file);
  assert.deepEqual(first.counts, { added: 2, bad: 3 });
  assert.match(
    first.problems.join('\n'),
    /^3: .*scientific.*\n5: A new product needs name.\n6: The same product is on line 2/,
  );
  assert.deepEqual([...first.notes.newCategories.values()], ['Face oils']);
  const [rose, oat] = [await scan(A), await scan(B)];
  assert.deepEqual(
    [rose.name, rose.verified, oat.verified, oat.categoryName],
    ['Rose Oil', true, false, 'Face oils'],
  );

  const before = await revision();
  assert.deepEqual((await load('products', file)).counts, { unchanged: 2, bad: 3 });
  assert.equal(await revision(), before);
});

test("Open Beauty Facts' columns load, with the narrowest category", async (t) => {
  const { load, scan } = await setUp(t);
  const file = `code\tcreated_t\tproduct_name\tbrands\tcategories\tingredients_text
${A}\t1\t"Glow"\tPetal\tHair, en:Shampoos\t"Aqua`;
  await load('products', file);
  const { name, categoryName, ingredients } = await scan(A);
  assert.deepEqual([name, categoryName, ingredients], ['"Glow"', 'Shampoos', '"Aqua']);
  assert.deepEqual((await load('products', file)).counts, { unchanged: 1 });
});

test('a dry run reports what the real run does, across batches, and writes nothing', async (t) => {
  const { load, list } = await setUp(t);
  const rows = Array.from(
    { length: 1100 },
    (_, index) => `${testBarcode(index % 1050)},Cream ${index},Creams`,
  );
  const file = `barcode,name,category\n${rows.join('\n')}`;
  const dryRun = await load('products', file, { dryRun: true });
  assert.deepEqual([await list('products'), await list('categories')], [[], []]);
  assert.deepEqual({ ...(await load('products', file)), report: dryRun.report }, dryRun);
  assert.deepEqual(dryRun.counts, { added: 1050, bad: 50 });
  assert.equal((await list('products')).length, 1050);
});

test('an empty or absent cell erases neither a value nor a badge', async (t) => {
  const { load, scan, seed } = await setUp(t);
  const before = await seed.product({ barcode: A, ingredients: 'Aqua', tags: ['dry'] });
  const result = await load('products', `barcode,name,brand,verified,ingredients\n${A},New name,,,`, {
    overwrite: true,
  });
  assert.deepEqual(result.counts, { updated: 1 });
  assert.deepEqual(await scan(A), { ...before, name: 'New name', revision: before.revision + 1 });
});

test('verified products and withdrawn badges change only with --overwrite', async (t) => {
  const { load, scan, seed } = await setUp(t);
  await seed.product({ barcode: A, name: 'Checked' });
  await seed.changeProduct((await seed.product({ barcode: B })).id, { verified: false });
  await seed.product({ barcode: C, verified: false });
  const file = `barcode,name,verified\n${A},Renamed,\n${B},,yes\n${C},,yes`;

  const guarded = await load('products', file);
  assert.deepEqual(guarded.counts, { updated: 1, skipped: 2 });
  assert.match(guarded.problems.join('\n'), /^2: .*name of a verified product.*\n3: .*badge was withdrawn/);
  assert.deepEqual(
    [(await scan(A)).name, (await scan(B)).verified, (await scan(C)).verified],
    ['Checked', false, true],
  );

  assert.deepEqual((await load('products', file, { overwrite: true })).counts, { updated: 2, unchanged: 1 });
  assert.deepEqual([(await scan(A)).name, (await scan(B)).verified], ['Renamed', true]);
});

test('a product that staff verify while its row waits to be written is left alone', async (t) => {
  const standIn = await setUp(t);
  const { id } = await standIn.seed.product({ barcode: A, name: 'Checked', verified: false });
  async function transact(work) {
    await standIn.seed.changeProduct(id, { verified: true });
    return standIn.context.transact(work);
  }
  const { load } = transferFor({ context: { ...standIn.context, transact } });
  assert.deepEqual((await load('products', `barcode,name\n${A},Renamed`)).counts, { skipped: 1 });
  assert.equal((await standIn.scan(A)).name, 'Checked');
});

test('a code that is valid both ways takes both keys, and not back one that staff removed', async (t) => {
  const { load, scan, seed } = await setUp(t);
  const file = `barcode,name\n${BOTH_WAYS},Lip Balm`;
  await load('products', file);
  const { id } = await scan(AS_EAN8);
  assert.equal((await scan(AS_UPC_E)).id, id);

  await seed.changeProduct(id, { barcodes: [AS_UPC_E] });
  assert.deepEqual((await load('products', file)).counts, { unchanged: 1 });
  assert.deepEqual((await load('products', `barcode,name\n${BOTH_WAYS},Soap`)).counts, { added: 1 });
  assert.deepEqual([(await scan(AS_EAN8)).name, (await scan(AS_UPC_E)).name], ['Soap', 'Lip Balm']);
});

test("a row takes neither another product's barcode nor its id", async (t) => {
  const { load, scan, seed } = await setUp(t);
  const { id } = await seed.product({ barcode: A, name: 'First' });
  const { problems } = await load(
    'products',
    `id,barcode,name,otherBarcodes\n,${B},Second,${A}\n${id},${C},Third,`,
  );
  assert.match(problems.join('\n'), /^2: .*belongs to "First".$/);
  assert.deepEqual([(await scan(A)).id === id, (await scan(C)).id === id], [true, false]);
});

test("a shop's own ids cost no row", async (t) => {
  const { load } = await setUp(t);
  const file = `ID,Name,EAN\nAG 200.ML,Wash,${A}\n7,Mist,${B}\n7,Oil,${C}`;
  assert.deepEqual((await load('products', file)).counts, { added: 3 });
});

test('eight digits never change a product that only their other reading finds', async (t) => {
  const { load, scan } = await setUp(t);
  await load('products', `barcode,name,brand\n${AS_UPC_E},Day Cream,Acme`);
  const before = await scan(AS_UPC_E);
  const unnamed = await load('products', `barcode,verified\n${BOTH_WAYS},yes`);
  assert.match(unnamed.problems[0], /may mean 0000002345673 \(not listed\) or 0023456000073 \("Day Cream"\)/);

  await load('products', `barcode,name,brand,verified\n${BOTH_WAYS},Lip Balm,Acme,yes`);
  assert.deepEqual([await scan(AS_UPC_E), (await scan(AS_EAN8)).name], [before, 'Lip Balm']);
  const third = await load('products', `barcode,name,brand\n${BOTH_WAYS},Soap,Acme`, { overwrite: true });
  assert.deepEqual(third.counts, { bad: 1 });
});

test('nor does a full code change a product that holds it only as a possible reading', async (t) => {
  const { load, scan, save } = await setUp(t);
  await load('products', `barcode,name\n${BOTH_WAYS},Lip Balm`);
  const { problems } = await load('products', `barcode,name,verified\n${AS_UPC_E},Day Cream,yes`);
  assert.match(problems[0], /one reading of 02345673, which is listed as "Lip Balm"/);

  await load('products', (await save('products')).replace('Lip Balm', 'Lip Butter'));
  assert.equal((await scan(AS_UPC_E)).name, 'Lip Butter');
});

test("only --overwrite undoes staff's corrections to an unverified product", async (t) => {
  const { load, scan, seed, context } = await setUp(t);
  const file = `barcode,name,brand\n${A},Rose Oli,Petal\n${B},Oat Cream,Petal`;
  await load('products', file);
  const by = { moderatorId: (await seed.session({ isModerator: true })).user.id };
  const correct = async (code, changes) => {
    const { id } = await scan(code);
    await context.transact((trx) => updateProduct(trx, { id, changes, by, now: context.now() }));
  };
  await correct(A, { name: 'Rose Oil' });
  await correct(B, { barcodes: [C] });

  const { counts, problems } = await load('products', file);
  assert.deepEqual(counts, { skipped: 2 });
  assert.match(problems.join('\n'), /whose name staff corrected.*\n.*staff took this barcode off/);
  assert.deepEqual((await load('products', `barcode,brand\n${A},Moor`)).counts, { updated: 1 });

  assert.deepEqual((await load('products', file, { overwrite: true })).counts, { added: 1, updated: 1 });
  assert.deepEqual((await load('products', `barcode,name\n${A},Rose Elixir`)).counts, { updated: 1 });
});

test('other ingredients take the badge, unless the row verifies the product anew', async (t) => {
  const { load, scan } = await setUp(t);
  const CASES = [
    ['"Aqua, Parfum",,', null],
    ['"Aqua, Parfum",yes,2026-02-01T09:30:00.000Z', null],
    ['"Aqua, Parfum",yes,2026-02-01', null],
    ['"Aqua, Parfum",yes,2026-03-14', /^2026-03-14T00:00/],
    ['"Aqua, Parfum",yes,', /^(?!2026-02)/],
    ['" AQUA,glycerin",yes,2026-02-01', /^2026-02-01T09:30/],
  ];
  for (const [index, [cells, verifiedAt]] of CASES.entries()) {
    const row = (rest) =>
      `barcode,name,ingredients,verified,verifiedAt\n${testBarcode(index)},Lotion,${rest}`;
    await load('products', row('"Aqua, Glycerin",yes,2026-02-01 09:30'));
    assert.deepEqual((await load('products', row(cells))).counts, { skipped: 1 }, cells);
    const { problems } = await load('products', row(cells), { overwrite: true });
    assert.deepEqual(
      (await load('products', row(cells), { overwrite: true })).counts,
      { unchanged: 1 },
      cells,
    );

    const product = await scan(testBarcode(index));
    if (verifiedAt) assert.match(product.verifiedAt, verifiedAt);
    else assert.deepEqual([product.verified, product.withdrawalReason], [false, 'formula_changed'], cells);
    assert.equal(/is withdrawn: its ingredients changed/.test(problems), !verifiedAt, cells);
  }
});

test('decoding the entities that an earlier import stored is no new formula', async (t) => {
  const { load, scan, seed } = await setUp(t);
  await seed.product({ barcode: A, ingredients: 'Parfum &lt;1%' });
  await load('products', `barcode,ingredients\n${A},Parfum &lt;1%`, { overwrite: true });
  assert.equal((await scan(A)).verified, true);
});

test('local pictures are stored once, and a file that is not a picture fails only its row', async (t) => {
  const { load, scan, guest, context } = await setUp(t);
  await writeFile(path.join(context.settings.DATA_DIR, 'front.jpg'), await testPhoto());
  await writeFile(path.join(context.settings.DATA_DIR, 'notes.jpg'), 'not a picture');
  const file = `barcode,name,images\n${A},One,front.jpg | https://example.com/b.jpg\n${B},Two,notes.jpg\n${C},Three,gone.jpg`;
  await load('products', file, { dryRun: true });
  assert.deepEqual(await context.db.selectFrom('media').selectAll().execute(), []);

  const { problems } = await load('products', file);
  assert.match(
    problems.join('\n'),
    /^3: The file "notes.jpg" cannot be used.*\n4: .*Nothing is at .*gone.jpg/,
  );
  const [local, remote] = (await scan(A)).imageUrls;
  assert.equal((await guest.get(local)).headers.get('content-type'), 'image/jpeg');
  assert.equal(remote, 'https://example.com/b.jpg');
  assert.deepEqual((await load('products', file)).counts, { unchanged: 1, bad: 2 });
});

test('an export imports back unchanged, and into an empty server as the same catalog', async (t) => {
  const [here, there] = [await setUp(t), await setUp(t)];
  await here.seed.product({
    barcodes: [AS_UPC_E, A, ...Array.from({ length: 20 }, (_, n) => testBarcode(100 + n))],
    badgeSource: 'staff',
    checks: ['barcode', 'photos'],
    name: '=1+1  "Cre\u0300me"',
    brand: "'@home &amp; away",
    ingredients: '- Aqua;\r\n- Oil',
    tags: ['dry', 'acne'],
    imageUrls: ['https://example.com/a,b.jpg'],
  });
  await here.seed.changeProduct((await here.seed.product({ barcode: B })).id, {
    verified: false,
    withdrawalReason: 'counterfeit_reports',
  });
  await here.seed.changeProduct((await here.seed.product({ barcode: C })).id, {
    hiddenAt: here.context.now(),
  });

  const exported = await here.save('products');
  assert.ok((await here.list('products')).flatMap(Object.values).every((cell) => !/^[=+\-@]/.test(cell)));
  assert.deepEqual((await here.load('products', exported, { overwrite: true })).counts, { unchanged: 3 });

  await there.load('products', exported);
  const tidied = exported.replace('  ', ' ').replace('\r', '').normalize();
  assert.equal(await there.save('products'), tidied);
  assert.equal((await there.scan(C)).withdrawn, true);
  assert.deepEqual((await there.scan(A)).checks, ['barcode', 'photos']);
  assert.equal((await there.scan(B)).withdrawalReason, 'counterfeit_reports');
});

test(
  'real products: 284 load, 9 are named, and each is found in every form of its code',
  { skip: withoutSharedData },
  async (t) => {
    const { load, scan } = await setUp(t);
    const { counts, problems } = await load('products', await readFile(sharedPath('products.csv')));
    assert.deepEqual(counts, { added: 284, bad: 9 });
    assert.deepEqual(
      problems.map((problem) => parseInt(problem, 10)),
      [2, 4, 5, 14, 16, 34, 74, 78, 205],
    );

    for (const { code, product_name: name } of readSharedCsv('products.csv')) {
      const forms = barcodeKeys(code).flatMap((key) => [
        code,
        key,
        printedBarcode(key),
        printedBarcode(key, 'upc_e'),
      ]);
      for (const form of new Set(forms))
        assert.equal((await scan(form)).name, name.normalize().replace(/\s+/g, ' ').trim(), form);
    }
  },
);

test('the command line reports an import, exports it, and fails with the cause', async (t) => {
  const { folder, environment, remove } = await createScratch();
  t.after(remove);
  const file = path.join(folder, 'products.csv');
  await writeFile(file, `EAN;Name;Shelf;Category\n${A};Rose Oil;4;Oils\n123456;Lost;;\n`);

  const imported = await runCli(['import', 'products', file], environment);
  assert.equal(imported.status, 0);
  assert.match(
    imported.stdout,
    /^Line 3: .*shop's own number.*\nBarcodes were read from the column "EAN".\nColumns not used: "Shelf".\nCategories created.*"Oils"/,
  );
  assert.match(imported.stdout, /1 added, 0 updated, 0 unchanged, 0 skipped, 1 bad.\n$/);

  const [exported, missing, wrongKind] = await Promise.all(
    [
      ['export', 'products'],
      ['import', 'products', `${file}.gone`],
      ['export', 'users'],
    ].map((words) => runCli(words, environment)),
  );
  assert.match(exported.stdout, new RegExp(`,${A},Rose Oil,,Oils,`));
  assert.deepEqual([missing.status, wrongKind.status], [1, 1]);
  assert.match(missing.stderr, /there is no such file/);
  assert.match(wrongKind.stderr, /no kind "users"/);
});
