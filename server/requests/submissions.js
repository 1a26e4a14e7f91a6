import { OPEN_REQUEST_LIMIT } from '../../domain/limits.js';
import { keysOfRequest, keysOfSubmission, listChanges, requestDetailSchema } from '../../domain/request.js';
import { chooseCategory } from '../catalog/categories.js';
import { Refusal, found } from '../errors.js';
import { attachUploads } from '../media/store.js';
import { findByBarcodes, presentProduct } from '../products/store.js';
import { regroup } from './groups.js';
import { detailForOwner } from './queue.js';
import {
  changeRequest,
  countOpenRequests,
  findOpenRequests,
  findOwnRequest,
  insertRequest,
} from './store.js';
import { checkTransition } from './transition.js';

const TRACKED_FIELDS = ['barcode', 'name', 'brand', 'categoryId', 'photoUrls'];

function codeFields(body) {
  const [barcode, otherBarcode = null] = keysOfSubmission(body);
  return { barcode, otherBarcode, symbology: body.symbology ?? null };
}

async function assertMayAsk(trx, { keys, userId }) {
  if (keys.length === 0) return;
  const [existing] = await findOpenRequests(trx, { keys, userId });
  if (existing) {
    const request = requestDetailSchema.parse(await detailForOwner(trx, existing));
    throw new Refusal('duplicate_open_request', { details: { request } });
  }

  const products = (await findByBarcodes(trx, keys)).map(presentProduct);
  const product = products.find(({ verified }) => verified);
  if (product) throw new Refusal('already_verified', { details: { product } });
  if (products.filter(({ withdrawn }) => withdrawn).length === keys.length) {
    throw new Refusal('product_withdrawn');
  }
}

/** Opens a pending request, unless the user has one for this barcode or there is nothing left to verify. */
export async function submitRequest({ trx, user, body, now }) {
  const { name, brand, categoryId, photoUrls } = body;
  const fields = { ...codeFields(body), userId: user.id, name, brand, categoryId, photoUrls };

  await assertMayAsk(trx, { keys: keysOfRequest(fields), userId: user.id });
  if ((await countOpenRequests(trx, user.id)) >= OPEN_REQUEST_LIMIT) {
    throw new Refusal('too_many_open_requests');
  }
  await chooseCategory(trx, categoryId);
  await attachUploads(trx, { urls: photoUrls, ownerId: user.id });

  const request = await insertRequest(trx, { fields, now });
  await regroup(trx, [request.barcode]);
  return detailForOwner(trx, request);
}

/** Answers a moderator's question with corrections, a reply or both. The request regains its old place. */
export async function editRequest({ trx, user, params, body, now }) {
  const request = found(await findOwnRequest(trx, { id: params.id, userId: user.id }));
  const status = checkTransition(request, { action: 'edit', version: body.version });

  const { name, brand, categoryId, photoUrls } = body;
  const fields = { ...(body.barcode && codeFields(body)), name, brand, categoryId, photoUrls, status };
  const changes = listChanges(request, fields, TRACKED_FIELDS);
  if (changes.length === 0 && !body.reply) {
    throw new Refusal('invalid_input', { message: 'Change something or write a reply.' });
  }

  const newKeys = keysOfRequest(fields).filter((key) => !keysOfRequest(request).includes(key));
  await assertMayAsk(trx, { keys: newKeys, userId: user.id });
  if (categoryId) await chooseCategory(trx, categoryId);
  const newUrls = (photoUrls ?? []).filter((url) => !request.photoUrls.includes(url));
  await attachUploads(trx, { urls: newUrls, ownerId: user.id });

  // A product listed for the old barcode is not the product of a corrected one.
  if (newKeys.length > 0) fields.productId = null;
  const event = { type: 'edited', note: body.reply, changes };
  const edited = await changeRequest(trx, { request, fields, event, now });
  await regroup(trx, [request.barcode, edited.barcode]);
  return detailForOwner(trx, edited);
}
