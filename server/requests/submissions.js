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
  findRequest,
  findShownPhotos,
  insertRequest,
} from './store.js';
import { checkTransition } from './transition.js';

const TRACKED_FIELDS = ['barcode', 'name', 'brand', 'categoryId', 'photoUrls'];

function codeFields(body) {
  const [barcode, otherBarcode = null] = keysOfSubmission(body);
  return { barcode, otherBarcode, symbology: body.symbology ?? null };
}

async function refusalWith(trx, code, request) {
  const details = { request: requestDetailSchema.parse(await detailForOwner(trx, request)) };
  return new Refusal(code, { details });
}

async function assertMayAsk(trx, { keys, userId }) {
  if (keys.length === 0) return;
  const [existing] = await findOpenRequests(trx, { keys, userId });
  if (existing) throw await refusalWith(trx, 'duplicate_open_request', existing);

  const products = (await findByBarcodes(trx, keys)).map(presentProduct);
  const product = products.find(({ verified }) => verified);
  if (product) throw new Refusal('already_verified', { details: { product } });
  if (products.filter(({ withdrawn }) => withdrawn).length === keys.length) {
    throw new Refusal('product_withdrawn');
  }
}

// A photo that an earlier request of the sender's shows is kept already, and staff may have published it since.
async function attachPhotos(trx, { urls, userId }) {
  const shown = await findShownPhotos(trx, { userId, urls });
  await attachUploads(trx, { urls: urls.filter((url) => !shown.includes(url)), ownerId: userId });
}

function readEdit(request, body) {
  const { name, brand, categoryId, photoUrls } = body;
  const fields = { ...(body.barcode && codeFields(body)), name, brand, categoryId, photoUrls };
  return { fields, changes: listChanges(request, fields, TRACKED_FIELDS), note: body.reply };
}

// The queue is ordered by when a request was first sent, so an edit keeps its place.
async function applyEdit(trx, request, { fields, changes, note, now }) {
  const { userId } = request;
  const newKeys = keysOfRequest(fields).filter((key) => !keysOfRequest(request).includes(key));
  await assertMayAsk(trx, { keys: newKeys, userId });
  if (fields.categoryId) await chooseCategory(trx, fields.categoryId);
  await attachPhotos(trx, { urls: fields.photoUrls ?? [], userId });

  const edited = await changeRequest(trx, {
    request,
    // A product listed for the old barcode is not the product of a corrected one.
    fields: { ...fields, status: 'pending', ...(newKeys.length > 0 && { productId: null }) },
    event: { type: request.status === 'pending' ? 'corrected' : 'edited', note, changes },
    now,
  });
  await regroup(trx, [request.barcode, edited.barcode]);
  return detailForOwner(trx, edited);
}

// A phone that never got its reply cannot know that the request exists, so it sends its correction under the same id.
async function resubmit({ trx, user, body, now }, request) {
  if (request.userId !== user.id) throw new Refusal('idempotency_key_reused');
  const edit = readEdit(request, body);
  if (edit.changes.length === 0) return detailForOwner(trx, request);
  if (request.status !== 'pending') throw await refusalWith(trx, 'invalid_transition', request);
  return applyEdit(trx, request, { ...edit, now });
}

/** Opens a pending request, unless the user has one for this barcode or there is nothing left to verify. */
export async function submitRequest(call) {
  const { trx, user, person, body, now } = call;
  const earlier = body.id && (await findRequest(trx, body.id));
  if (earlier) return resubmit(call, earlier);

  const { id, name, brand, categoryId, photoUrls } = body;
  const fields = { ...codeFields(body), id, userId: user.id, name, brand, categoryId, photoUrls };
  await assertMayAsk(trx, { keys: keysOfRequest(fields), userId: user.id });
  if ((await countOpenRequests(trx, person.id)) >= OPEN_REQUEST_LIMIT) {
    throw new Refusal('too_many_open_requests');
  }
  await chooseCategory(trx, categoryId);
  await attachPhotos(trx, { urls: photoUrls, userId: user.id });

  const request = await insertRequest(trx, { fields, now });
  await regroup(trx, [request.barcode]);
  return detailForOwner(trx, request);
}

/** Corrects a pending request, or answers a moderator's question with corrections, a reply or both. */
export async function editRequest({ trx, user, params, body, now }) {
  const request = found(await findOwnRequest(trx, { id: params.id, userId: user.id }));
  checkTransition(request, { action: 'edit', version: body.version });
  const edit = readEdit(request, body);
  if (edit.changes.length === 0 && !edit.note) {
    throw new Refusal('invalid_input', { message: 'Change something or write a reply.' });
  }
  return applyEdit(trx, request, { ...edit, now });
}
