import { barcodeKeys } from '../../domain/barcode.js';
import { chooseCategory } from '../catalog/categories.js';
import { Refusal, found } from '../errors.js';
import { attachUploads, publishMedia, releaseMedia } from '../media/store.js';
import { takeDownMedia } from '../media/takeDown.js';
import { findProduct, presentWholeProduct } from '../products/store.js';
import { insertProducts, lockCatalog, updateProduct } from '../products/writer.js';
import { listAddedPictures } from './store.js';

export async function readStaffProduct(db, id) {
  const row = found(await findProduct(db, id));
  return { ...presentWholeProduct(row), version: row.version };
}

// A moderator can see the pack, so eight digits that are valid both ways never give a product both keys.
function keyOf(barcode) {
  const keys = barcodeKeys(barcode);
  if (keys.length === 1) return keys[0];
  const message = `barcodes: ${barcode} is ${keys[0]} as EAN-8 and ${keys[1]} as UPC-E. Give the one on the pack.`;
  throw new Refusal('invalid_input', { message });
}

async function publishUploads(trx, { urls, ownerId }) {
  await attachUploads(trx, { urls, ownerId });
  await publishMedia(trx, { urls });
}

/** Lists a product that no request asked for. */
export async function addProduct({ trx, user, body, now }) {
  const { barcodes, newImageUrls: urls = [], ...fields } = body;
  if (fields.categoryId) await chooseCategory(trx, fields.categoryId);
  const by = { moderatorId: user.id, uploadedUrls: urls, checks: fields.verified ? fields.checks : [] };
  const product = { brand: '', ...fields, barcodes: barcodes.map(keyOf), imageUrls: urls, by };
  const [id] = await insertProducts(trx, [product], now);
  await publishUploads(trx, { urls, ownerId: user.id });
  return readStaffProduct(trx, id);
}

// A shopper's photo goes back to their request, and a moderator's upload is deleted. The operator's pictures may be
// shared between products, so they stay.
async function takeDownPictures(trx, { productId, urls }) {
  if (urls.length === 0) return;
  const { publishedUrls, uploadedUrls } = await listAddedPictures(trx, productId);
  const among = (added) => urls.filter((url) => added.includes(url));
  await takeDownMedia(trx, among(publishedUrls));
  await releaseMedia(trx, among(uploadedUrls));
}

/** Applies a moderator's edit to the version of a product that they saw, and records what it changed. */
export async function editProduct({ trx, user, params, body, now }) {
  await lockCatalog(trx);
  const product = await readStaffProduct(trx, params.id);
  if (body.version !== product.version) throw new Refusal('stale_version');

  const {
    version,
    note,
    withdrawn,
    barcodes,
    imageUrls: keptUrls = product.imageUrls,
    newImageUrls: urls = [],
    ...edit
  } = body;
  if (edit.categoryId) await chooseCategory(trx, edit.categoryId);
  if (keptUrls.some((url) => !product.imageUrls.includes(url))) {
    throw new Refusal('invalid_input', { message: "imageUrls: choose among the product's pictures" });
  }
  const changes = {
    ...edit,
    // Repeating that a product is verified verifies nothing anew. Saying what was compared does.
    verified: edit.verified && product.verified && !edit.checks ? undefined : edit.verified,
    barcodes: barcodes?.map(keyOf),
    imageUrls: [...keptUrls, ...urls],
    hiddenAt: withdrawn === undefined ? undefined : withdrawn ? now : null,
  };
  const by = { moderatorId: user.id, note: note || null, uploadedUrls: urls };
  await updateProduct(trx, { id: product.id, changes, by, now });
  await publishUploads(trx, { urls, ownerId: user.id });
  await takeDownPictures(trx, {
    productId: product.id,
    urls: product.imageUrls.filter((url) => !keptUrls.includes(url)),
  });
  return readStaffProduct(trx, product.id);
}
