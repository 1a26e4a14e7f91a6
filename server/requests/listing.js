import { barcodeKeys, keysToStore } from '../../domain/barcode.js';
import { needsConfirmation } from '../../domain/moderation.js';
import { keysOfRequest } from '../../domain/request.js';
import { chooseCategory } from '../catalog/categories.js';
import { Refusal, found } from '../errors.js';
import { publishMedia } from '../media/store.js';
import { findByBarcodes, findProduct, presentWholeProduct } from '../products/store.js';
import { insertProducts, lockCatalog, updateProduct } from '../products/writer.js';

function keptKeys(request, chosenBarcode) {
  const keys = keysOfRequest(request);
  const kept = chosenBarcode ? keys.filter((key) => barcodeKeys(chosenBarcode).includes(key)) : keys;
  if (kept.length === 0) throw new Refusal('invalid_input', { message: "barcode: not this request's" });
  return kept;
}

function chosenPhotos(request, imageUrls = []) {
  if (!imageUrls.every((url) => request.photoUrls.includes(url))) {
    throw new Refusal('invalid_input', { message: "product.imageUrls: choose among the request's photos" });
  }
  return [...new Set(imageUrls)];
}

// The row of the product to link, if any, and those of the keys that no other product holds.
async function findTarget(trx, { keys, approval: { productId, productVersion, confirmed } }) {
  const holders = await findByBarcodes(trx, keys);
  if (productId === null && holders.length > 0) throw new Refusal('stale_version');
  const target = productId ? found(await findProduct(trx, productId)) : holders[0];
  if (target?.hiddenAt) throw new Refusal('product_withdrawn');
  if (productVersion && productVersion !== target?.version) throw new Refusal('stale_version');
  if (target && needsConfirmation(presentWholeProduct(target)) && !confirmed)
    throw new Refusal('needs_confirmation');

  const taken = holders.filter((holder) => holder.id !== target.id).map((holder) => holder.matchedBarcode);
  const freeKeys = keysToStore(keys, (key) => taken.includes(key));
  if (freeKeys.length === 0) throw new Refusal('barcode_taken');
  return { target, freeKeys };
}

async function createProduct(trx, { request, corrections, keys, photos, by, now }) {
  const { name, brand, categoryId } = request;
  const fields = { name, brand, categoryId, ...corrections, imageUrls: photos, barcodes: keys };
  const [id] = await insertProducts(trx, [{ ...fields, verified: true, by }], now);
  return id;
}

async function linkProduct(trx, { request, target, corrections, keys, photos, by, now }) {
  const before = presentWholeProduct(target);
  const wrongReadings = keysOfRequest(request).filter((key) => !keys.includes(key));
  const fields = {
    ...corrections,
    imageUrls: [...new Set([...before.imageUrls, ...photos])],
    barcodes: [...new Set([...before.barcodes, ...keys])].filter((key) => !wrongReadings.includes(key)),
  };
  await updateProduct(trx, { id: target.id, changes: { ...fields, verified: true }, by, now });
  return target.id;
}

/**
 * Makes an approved request's barcode find a verified product: a new one, the one that already holds the
 * barcode, or the one that the moderator chose. Returns its id.
 */
export async function listProduct(trx, { request, approval, moderatorId, now }) {
  const { imageUrls, ...corrections } = { ...approval.product, checks: approval.checks };
  const photos = chosenPhotos(request, imageUrls);
  if (corrections.categoryId) await chooseCategory(trx, corrections.categoryId);

  await lockCatalog(trx);
  const { target, freeKeys: keys } = await findTarget(trx, {
    keys: keptKeys(request, approval.barcode),
    approval,
  });
  const save = target ? linkProduct : createProduct;
  const by = { moderatorId, requestId: request.id, publishedUrls: photos, checks: approval.checks };
  const id = await save(trx, { request, target, corrections, keys, photos, by, now });

  await publishMedia(trx, { urls: photos });
  return id;
}
