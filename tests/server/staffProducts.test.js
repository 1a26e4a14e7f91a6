import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refusalOf, requestDesk } from '../support/requests.js';
import { transferFor } from '../support/transfer.js';

test('edits and badge changes take effect at once, and each is in the history', async (t) => {
  const { guest, staff, seed } = await requestDesk(t);
  const product = await seed.product({ name: 'Old' });
  const path = `/staff/products/${product.id}`;
  const scan = async (barcode = product.barcode) =>
    (await guest.get(`/products?barcode=${barcode}`)).body.items;

  await staff.patch(path, { version: 1, name: 'New', brand: product.brand, verified: true });
  assert.deepEqual(await scan(), [{ ...product, name: 'New', revision: product.revision + 1 }]);
  await staff.patch(path, { version: 2, verified: false, note: 'Recalled' });
  assert.equal((await scan())[0].verified, false);
  await staff.patch(path, { version: 3, withdrawn: true });
  assert.equal((await scan())[0].withdrawn, true);
  await staff.patch(path, { version: 4, verified: true, withdrawn: false });
  await staff.patch(path, { version: 5, barcodes: ['036000291452'] });
  assert.deepEqual([await scan(), (await scan('0036000291452'))[0].verified], [[], true]);

  const history = (await staff.get(`${path}/history`)).body.items.reverse();
  assert.deepEqual(
    history.map(({ action }) => action.replace('product.', '')),
    ['edit', 'withdraw_badge', 'hide', 'verify', 'restore', 'edit'],
  );
  assert.deepEqual(history[0].changes, [{ field: 'name', from: 'Old', to: 'New' }]);
  assert.deepEqual([history[1].moderatorName, history[1].note], ['Mo', 'Recalled']);
});

test('a late or impossible edit overwrites nothing', async (t) => {
  const { ana, staff, seed, upload } = await requestDesk(t);
  const [product, other] = [await seed.product(), await seed.product()];
  const path = `/staff/products/${product.id}`;
  const saved = (await staff.patch(path, { version: 1, name: 'First' })).body;
  for (const [body, refusal] of [
    [{ version: 1, name: 'Late' }, [409, 'stale_version']],
    [{ version: 2, barcodes: [other.barcode] }, [409, 'barcode_taken']],
    [{ version: 2, barcodes: [] }, [400, 'invalid_input']],
    [{ version: 2, barcodes: ['01234565'] }, [400, 'invalid_input']],
    [{ version: 2, newImageUrls: [await upload(ana)] }, [400, 'upload_missing']],
    [{ version: 2, categoryId: 'nothing' }, [400, 'unknown_category']],
    [{ version: 2, imageUrls: [await upload(ana)] }, [400, 'invalid_input']],
  ]) {
    assert.deepEqual(refusalOf(await staff.patch(path, body)), refusal);
  }
  assert.deepEqual((await staff.get(path)).body, saved);
});

test('staff add a product and pictures, and a removed picture stops answering', async (t) => {
  const { guest, staff, seed, upload } = await requestDesk(t);
  const [front, back] = [await upload(staff), await upload(staff)];
  const listing = { name: 'Night Oil', barcodes: [seed.barcode(9)] };
  const { id, verified } = (await staff.post('/staff/products', { ...listing, newImageUrls: [front] })).body;
  assert.equal(verified, false);
  assert.deepEqual(refusalOf(await staff.post('/staff/products', listing)), [409, 'barcode_taken']);

  const path = `/staff/products/${id}`;
  assert.deepEqual((await staff.patch(path, { version: 1, newImageUrls: [back] })).body.imageUrls, [
    front,
    back,
  ]);
  await staff.patch(path, { version: 2, imageUrls: [back] });
  assert.deepEqual([(await guest.get(front)).status, (await guest.get(back)).status], [404, 200]);
});

test('other ingredients cost the badge unless the edit says what was compared', async (t) => {
  const { staff, seed } = await requestDesk(t);
  for (const [edit, verified] of [
    [{ ingredients: 'AQUA ,  urea' }, true],
    [{ ingredients: 'Aqua' }, false],
    [{ ingredients: 'Aqua', verified: true }, false],
    [{ ingredients: 'Aqua', verified: true, checks: ['ingredients'] }, true],
  ]) {
    const { id } = await seed.product({ ingredients: 'Aqua, Urea' });
    assert.equal(
      (await staff.patch(`/staff/products/${id}`, { version: 1, ...edit })).body.verified,
      verified,
    );
  }
});

test("the history holds the operator's imports and each warning", async (t) => {
  const desk = await requestDesk(t);
  const { staff, seed } = desk;
  const { id, barcode } = await seed.product({ name: 'Old' });
  await transferFor(desk).load('products', `barcode,name\n${barcode},Imported`, { overwrite: true });
  const warning = { kind: 'recall', text: 'Mould', batches: ['A1'] };
  const { id: warningId } = (await staff.post(`/staff/products/${id}/warnings`, warning)).body;
  await staff.put(`/staff/warnings/${warningId}`, { ...warning, batches: [] });

  const history = (await staff.get(`/staff/products/${id}/history`)).body.items.reverse();
  assert.deepEqual(
    history.map(({ action, byOperator, warning: said, reason }) => [
      action,
      byOperator,
      said?.changed,
      reason,
    ]),
    [
      ['product.edit', true, undefined, null],
      ['warning.issue', false, [], null],
      ['warning.correct', false, ['batches'], null],
      ['product.withdraw_badge', false, undefined, 'recall'],
    ],
  );
});
