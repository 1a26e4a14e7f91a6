import sharp from 'sharp';
import { checkDigit } from '../../domain/barcode.js';
import { startSession } from '../../server/accounts/sessions.js';
import { findOrCreateUser, readUser, setModerator } from '../../server/accounts/users.js';
import { saveConfig } from '../../server/config/store.js';
import { findProduct, presentWholeProduct } from '../../server/products/store.js';
import { insertProducts, updateProduct } from '../../server/products/writer.js';

/** The nth valid EAN-13 under the demonstration prefix, clear of the samples. */
export function testBarcode(n) {
  const digits = `9525${String(n).padStart(8, '0')}`;
  return digits + checkDigit(digits);
}

/** A plain JPEG. */
export function testPhoto({ width = 64, height = 48, colour = '#c98b8b' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
}

/** Shortcuts that put records in place through the server's own code. */
export function seeder({ db, transact, now }) {
  let count = 0;
  const next = () => (count += 1);

  async function category({ id = 'serums', name = 'Serums', kind = 'skincare', order = 0 } = {}) {
    await db
      .insertInto('categories')
      .values({ id, name, kind, position: order })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return { id, name, kind, order };
  }

  async function product({ barcode = testBarcode(90_000_000 + next()), ...fields } = {}) {
    const categoryId = fields.categoryId ?? (await category()).id;
    const whole = {
      barcodes: [barcode],
      name: `Test Serum ${count}`,
      brand: 'Testbrand',
      verified: true,
      categoryId,
    };
    const [id] = await transact((trx) => insertProducts(trx, [{ ...whole, ...fields }], now()));
    return presentWholeProduct(await findProduct(db, id));
  }

  function session({
    email = `person${next()}@example.com`,
    isModerator = false,
    region = 'US',
    displayName,
  } = {}) {
    return transact(async (trx) => {
      const userId = await findOrCreateUser(trx, { provider: 'email', subject: email, region, now: now() });
      if (isModerator) await setModerator(trx, { userId, isModerator });
      if (displayName) await trx.updateTable('users').set({ displayName }).where('id', '=', userId).execute();
      return {
        email,
        token: await startSession(trx, { userId, now: now() }),
        user: await readUser(trx, userId),
      };
    });
  }

  return {
    category,
    product,
    session,
    barcode: testBarcode,
    photo: testPhoto,
    config: (changes) => saveConfig(db, changes),
    changeProduct: (id, changes) => transact((trx) => updateProduct(trx, { id, changes, now: now() })),
  };
}
