import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testBarcode } from '../support/seed.js';
import { standInFor } from '../support/standIn.js';
import { transferFor } from '../support/transfer.js';

const [A, B, C] = [1, 2, 3].map(testBarcode);
const LIST = `id,barcode,name,kind,text,batches,sourceUrl,issuedAt
A12/7,${A},,Recall,Mould was found.,"B7, B8",https://example.com/7,2026-03-14
A12/7,${B},Oat Cream,recall,Mould was found.,All batches,,
,${B},,safety,"Stings, rarely.",,,`;

async function setUp(t) {
  const standIn = await standInFor(t);
  await standIn.seed.product({ barcode: A, name: 'Rose Oil' });
  const scan = async (code) => (await standIn.guest.get(`/products?barcode=${code}`)).body.items[0];
  const staff = await standIn.signIn({ isModerator: true });
  return { ...standIn, ...transferFor(standIn), scan, staff };
}

test("a regulator's list loads once, and lists the products that it names", async (t) => {
  const { load, scan } = await setUp(t);
  const file = `${LIST}\n,${C},,recall,Unknown.,,,\n,${A},,rumour,Odd.,,,\n,${A},,safety,Odd.,,javascript:x,`;
  const dryRun = await load('warnings', file, { dryRun: true });
  assert.equal(await scan(B), undefined);
  const { counts, problems, report } = await load('warnings', file);
  assert.deepEqual([counts, dryRun.counts], [{ added: 3, bad: 3 }, counts]);
  assert.match(problems.join('\n'), /^5: .*Give its name.*\n6: kind.*\n7: sourceUrl/);
  assert.match(report, /not listed: 1\./);

  const [rose, oat] = [await scan(A), await scan(B)];
  const [{ batches, sourceUrl, issuedAt }] = rose.warnings;
  assert.deepEqual(
    [rose.verified, batches, sourceUrl, issuedAt],
    [true, ['B7', 'B8'], 'https://example.com/7', '2026-03-14T00:00:00.000Z'],
  );
  assert.deepEqual(
    [oat.name, oat.verified, oat.warnings.map((warning) => warning.batches)],
    ['Oat Cream', false, [[], []]],
  );

  assert.deepEqual((await load('warnings', file)).counts, { unchanged: 3, bad: 3 });
  assert.deepEqual([await scan(A), await scan(B)], [rose, oat]);
});

test('a row with an id corrects its warning, and more batches with no id are never swallowed', async (t) => {
  const { load, scan } = await setUp(t);
  await load('warnings', LIST);
  assert.deepEqual((await load('warnings', LIST.replace('B7, B8', 'B7, B9'))).counts, {
    updated: 1,
    unchanged: 2,
  });
  await load('warnings', `barcode,kind,text,batches\n${A},recall,Mould was found.,C1`);
  assert.deepEqual((await scan(A)).warnings.map(({ batches }) => batches.join()).sort(), ['B7,B9', 'C1']);
});

test('what staff lift or correct stays so when the list is loaded again', async (t) => {
  const { load, scan, staff } = await setUp(t);
  await load('warnings', LIST);
  for (const { id } of (await scan(B)).warnings) await staff.delete(`/staff/warnings/${id}`);
  const correction = { kind: 'recall', text: 'Do not use.', batches: ['B7'] };
  await staff.put(`/staff/warnings/${(await scan(A)).warnings[0].id}`, correction);

  const { counts, problems } = await load('warnings', LIST);
  assert.deepEqual(counts, { skipped: 3 });
  assert.match(problems.join('\n'), /^2: .*staff worded.*\n3: .*staff lifted/);
  assert.deepEqual((await load('warnings', LIST, { overwrite: true })).counts, { updated: 1, skipped: 2 });
  assert.deepEqual([(await scan(A)).warnings.length, (await scan(B)).warnings], [1, []]);
});

test('a product import neither drops a warning nor returns the badge that a recall took', async (t) => {
  const { load, save, scan, staff } = await setUp(t);
  const before = await save('products');
  const { problems } = await load('warnings', `barcode,kind,text\n${A},recall,Do not use.`);
  assert.match(problems[0], /badge of "Rose Oil" is withdrawn/);

  async function staysUnverified(warningCount) {
    for (const file of [before, `barcode,name,verified,warnings\n${A},Renamed,yes,`]) {
      assert.match((await load('products', file, { overwrite: true })).problems[0], /only staff can verify/);
      const { verified, warnings } = await scan(A);
      assert.deepEqual([verified, warnings.length], [false, warningCount]);
    }
  }
  await staysUnverified(1);
  await staff.delete(`/staff/warnings/${(await scan(A)).warnings[0].id}`);
  await staysUnverified(0);
});

test('an export holds the standing warnings, and imports as no change here and as the same elsewhere', async (t) => {
  const [here, there] = [await setUp(t), await setUp(t)];
  await here.load('warnings', LIST);
  const { id, warnings } = await here.scan(B);
  await here.staff.delete(`/staff/warnings/${warnings[0].id}`);
  await here.staff.post(`/staff/products/${id}/warnings`, {
    kind: 'counterfeit',
    text: '=Fakes &amp; copies\nare about.',
    batches: ['12,5', 'A|1'],
  });

  const exported = await here.save('warnings');
  assert.deepEqual((await here.load('warnings', exported, { overwrite: true })).counts, { unchanged: 3 });
  assert.deepEqual((await there.load('warnings', exported)).counts, { added: 3 });
  assert.equal(await there.save('warnings'), exported);
});

test('a warning past the most that a product can have costs only its row', async (t) => {
  const { load } = await setUp(t);
  const rows = Array.from({ length: 21 }, (_, n) => `${A},recall,Mould.,B${n}`);
  assert.deepEqual((await load('warnings', `barcode,kind,text,batch\n${rows.join('\n')}`)).counts, {
    added: 20,
    bad: 1,
  });
});
