import { tagMask } from '../../domain/tags.js';
import { insertRows } from '../db/batches.js';
import { newId } from '../db/ids.js';
import { Refusal, found } from '../errors.js';
import { addToIndex, removeFromIndex, searchWordsOf } from '../search/wordIndex.js';
import { barcodesOf } from './store.js';

/**
 * Takes the catalog's lock until the transaction ends, and returns the revision for its changes.
 * Revisions therefore commit in order, so a reader of the change feed never skips one. Call it before
 * deciding whether a barcode is free.
 */
export function lockCatalog(trx, newProducts = 0) {
  return trx
    .updateTable('catalogState')
    .set((state) => ({
      revision: state('revision', '+', 1),
      lastNumber: state('lastNumber', '+', newProducts),
    }))
    .returning(['revision', 'lastNumber'])
    .executeTakeFirstOrThrow();
}

// A barcode's row outlives its product, so that the change feed can report the removal.
function pointBarcodes(trx, rows) {
  return insertRows(trx, 'productBarcodes', rows, (insert) =>
    insert.onConflict((conflict) =>
      conflict.column('barcode').doUpdateSet((row) => ({
        productNumber: row.ref('excluded.productNumber'),
        revision: row.ref('excluded.revision'),
      })),
    ),
  );
}

async function assertFree(trx, barcodes) {
  if (barcodes.length === 0) return;
  const taken = await trx
    .selectFrom('productBarcodes')
    .select('barcode')
    .where('barcode', 'in', barcodes)
    .where('productNumber', 'is not', null)
    .executeTakeFirst();
  if (taken) throw new Refusal('barcode_taken');
}

/**
 * Adds products and returns their ids. Each needs `barcodes` (free keys, the main one first), `name` and
 * `brand`, and may have `id`, `categoryId`, `imageUrls`, `ingredients`, `tags`, `verified`, `verifiedAt`,
 * `createdAt` and `isSample`.
 */
export async function insertProducts(trx, products, now) {
  if (products.length === 0) return [];
  const { revision, lastNumber } = await lockCatalog(trx, products.length);
  await assertFree(
    trx,
    products.flatMap((product) => product.barcodes),
  );

  const rows = products.map((product, index) => ({
    number: lastNumber - products.length + index + 1,
    id: product.id ?? newId(),
    barcode: product.barcodes[0],
    name: product.name,
    brand: product.brand,
    categoryId: product.categoryId ?? null,
    verified: Number(product.verified ?? false),
    verifiedAt: product.verified ? (product.verifiedAt ?? now) : null,
    isSample: Number(product.isSample ?? false),
    tagMask: tagMask(product.tags ?? []),
    createdAt: product.createdAt ?? now,
    searchWords: searchWordsOf(product),
    imageUrls: JSON.stringify(product.imageUrls ?? []),
    ingredients: product.ingredients || null,
  }));
  await insertRows(trx, 'products', rows);
  await pointBarcodes(
    trx,
    products.flatMap(({ barcodes }, index) =>
      barcodes.map((barcode) => ({ barcode, productNumber: rows[index].number, revision })),
    ),
  );
  await addToIndex(trx, rows);
  return rows.map((row) => row.id);
}

function badgeColumns(product, { verified, verifiedAt }, now) {
  if (verified) return { verified: 1, verifiedAt: verifiedAt ?? now, badgeWithdrawnAt: null };
  if (verified === false && product.verified) return { verified: 0, verifiedAt: null, badgeWithdrawnAt: now };
  return {};
}

/**
 * Changes the given fields of a product: any that `insertProducts` takes, and `hiddenAt`. `barcodes`
 * replaces its keys. `verified: true` dates the badge anew, and `verified: false` withdraws one.
 */
export async function updateProduct(trx, { id, changes, now }) {
  const { revision } = await lockCatalog(trx);
  const product = found(await trx.selectFrom('products').selectAll().where('id', '=', id).executeTakeFirst());
  const oldBarcodes = await barcodesOf(trx, product);
  const { barcodes = oldBarcodes, name = product.name, brand = product.brand, imageUrls, tags } = changes;
  await assertFree(
    trx,
    barcodes.filter((barcode) => !oldBarcodes.includes(barcode)),
  );

  const searchWords = searchWordsOf({ name, brand, barcodes });
  await trx
    .updateTable('products')
    .set({
      barcode: barcodes[0],
      name,
      brand,
      searchWords,
      categoryId: changes.categoryId,
      ingredients: changes.ingredients === '' ? null : changes.ingredients,
      createdAt: changes.createdAt,
      hiddenAt: changes.hiddenAt,
      isSample: changes.isSample === undefined ? undefined : Number(changes.isSample),
      imageUrls: imageUrls && JSON.stringify(imageUrls),
      tagMask: tags && tagMask(tags),
      version: product.version + 1,
      ...badgeColumns(product, changes, now),
    })
    .where('id', '=', id)
    .execute();

  const touched = [...new Set([...barcodes, ...oldBarcodes])];
  await pointBarcodes(
    trx,
    touched.map((barcode) => ({
      barcode,
      productNumber: barcodes.includes(barcode) ? product.number : null,
      revision,
    })),
  );
  if (searchWords !== product.searchWords) {
    await removeFromIndex(trx, product);
    await addToIndex(trx, [{ number: product.number, searchWords }]);
  }
}

/** Removes a product for good, with its favorites. Staff hide one instead, through `hiddenAt`. */
export async function deleteProduct(trx, id) {
  const { revision } = await lockCatalog(trx);
  const product = found(await trx.selectFrom('products').selectAll().where('id', '=', id).executeTakeFirst());
  await trx
    .updateTable('productBarcodes')
    .set({ productNumber: null, revision })
    .where('productNumber', '=', product.number)
    .execute();
  await removeFromIndex(trx, product);
  await trx.deleteFrom('favorites').where('targetType', '=', 'product').where('targetId', '=', id).execute();
  await trx.deleteFrom('products').where('id', '=', id).execute();
}
