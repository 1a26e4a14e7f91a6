import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refusalOf, requestDesk } from '../support/requests.js';

test('edits and badge changes take effect at once, and each is in the history', async (t) => {
  const { guest, staff, seed } = await requestDesk(t);
  const product = await seed.product({ name: 'Old' });
  const path = `/staff/products/${product.id}`;
  const scan = async (barcode = product.barcode) =>
    (await guest.get(`/products?barcode=${barcode}`)).body.items;

  await staff.patch(path, { version: 1, name: 'New', brand: product.brand, verified: true });
  assert.deepEqual(await scan(), [{ ...product, name: 'New' }]);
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
    [{ version: 2, categoryId: 'nothing' }, [400, 'unknown_category']],
    [{ version: 2, imageUrls: [await upload(ana)] }, [400, 'invalid_input']],
  ]) {
    assert.deepEqual(refusalOf(await staff.patch(path, body)), refusal);
  }
  assert.deepEqual((await staff.get(path)).body, saved);
});
