import { barcodeKeys } from '../../domain/barcode.js';
import { listChanges } from '../../domain/request.js';
import { tagMask, tagsOfMask } from '../../domain/tags.js';
import { recordAudit } from '../audit.js';
import { chooseCategory } from '../catalog/categories.js';
import { Refusal, found } from '../errors.js';
import { takeDownMedia } from '../media/takeDown.js';
import { findProduct } from '../products/store.js';
import { lockCatalog, updateProduct } from '../products/writer.js';
import { EDITED_FIELDS, listPublishedPhotos, presentForStaff } from './store.js';

export async function readStaffProduct(db, id) {
  return presentForStaff(db, found(await findProduct(db, id)));
}

// In the form in which they are stored, so that saying the same thing another way is not a change.
function storedForm(edit) {
  return {
    ...edit,
    ingredients: edit.ingredients === '' ? null : edit.ingredients,
    tags: edit.tags && tagsOfMask(tagMask(edit.tags)),
    barcodes: edit.barcodes && [...new Set(edit.barcodes.flatMap((barcode) => barcodeKeys(barcode)))],
    imageUrls: edit.imageUrls && [...new Set(edit.imageUrls)],
  };
}

function listActions(product, { verified, withdrawn }, changes) {
  return [
    changes.length > 0 && { action: 'product.edit', changes },
    verified === !product.verified && { action: verified ? 'product.verify' : 'product.withdraw_badge' },
    withdrawn === !product.withdrawn && { action: withdrawn ? 'product.hide' : 'product.restore' },
  ].filter(Boolean);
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

  const edit = storedForm(body);
  if (edit.categoryId) await chooseCategory(trx, edit.categoryId);
  if (edit.imageUrls?.some((url) => !product.imageUrls.includes(url))) {
    throw new Refusal('invalid_input', { message: "imageUrls: choose among the product's pictures" });
  }
  const changes = listChanges(product, edit, EDITED_FIELDS);
  const actions = listActions(product, edit, changes);
  if (actions.length === 0) return product;

  const fields = Object.fromEntries(changes.map(({ field, to }) => [field, to]));
  if (edit.verified === !product.verified) fields.verified = edit.verified;
  if (edit.withdrawn === !product.withdrawn) fields.hiddenAt = edit.withdrawn ? now : null;
  await updateProduct(trx, { id: product.id, changes: fields, now });
  if (fields.imageUrls) await takeDownPhotos(trx, product, fields.imageUrls);

  const audit = { moderatorId: user.id, targetType: 'product', targetId: product.id, now };
  for (const { action, ...details } of actions) {
    await recordAudit(trx, { ...audit, action, details: { ...details, note: body.note || null } });
  }
  return readStaffProduct(trx, product.id);
}
