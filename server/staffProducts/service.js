import { barcodeKeys } from '../../domain/barcode.js';
import { chooseCategory } from '../catalog/categories.js';
import { Refusal, found } from '../errors.js';
import { takeDownMedia } from '../media/takeDown.js';
import { findProduct, presentWholeProduct } from '../products/store.js';
import { lockCatalog, updateProduct } from '../products/writer.js';
import { listPublishedPhotos } from './store.js';

export async function readStaffProduct(db, id) {
  const row = found(await findProduct(db, id));
  return { ...presentWholeProduct(row), version: row.version };
}

// The operator's pictures may be shared between products, so only shoppers' photos are taken down.
async function takeDownPhotos(trx, product, keptUrls) {
  const published = await listPublishedPhotos(trx, product.id);
  await takeDownMedia(
    trx,
    product.imageUrls.filter((url) => published.includes(url) && !keptUrls.includes(url)),
  );
}

/** Applies a moderator's edit to the version of a product that they saw, and records what it changed. */
export async function editProduct({ trx, user, params, body, now }) {
  await lockCatalog(trx);
  const product = await readStaffProduct(trx, params.id);
  if (body.version !== product.version) throw new Refusal('stale_version');

  const { version, note, withdrawn, barcodes, ...edit } = body;
  if (edit.categoryId) await chooseCategory(trx, edit.categoryId);
  if (edit.imageUrls?.some((url) => !product.imageUrls.includes(url))) {
    throw new Refusal('invalid_input', { message: "imageUrls: choose among the product's pictures" });
  }
  const changes = {
    ...edit,
    // Repeating that a product is verified verifies nothing anew. Saying what was compared does.
    verified: edit.verified && product.verified && !edit.checks ? undefined : edit.verified,
    barcodes: barcodes?.flatMap((barcode) => barcodeKeys(barcode)),
    hiddenAt: withdrawn === undefined ? undefined : withdrawn ? now : null,
  };
  await updateProduct(trx, {
    id: product.id,
    changes,
    by: { moderatorId: user.id, note: note || null },
    now,
  });
  if (edit.imageUrls) await takeDownPhotos(trx, product, edit.imageUrls);
  return readStaffProduct(trx, product.id);
}
