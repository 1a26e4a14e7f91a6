import { keysOfRequest } from '../../domain/request.js';
import { accountsOf, findPerson } from '../accounts/people.js';
import { lockUser } from '../accounts/users.js';
import { recordAudit } from '../audit.js';
import { Refusal, found } from '../errors.js';
import { awardPoints } from '../points/ledger.js';
import { barcodesOf, findByBarcodes, findProduct } from '../products/store.js';
import { regroup } from './groups.js';
import { listProduct } from './listing.js';
import { isOwnCase } from './ownCase.js';
import { detailForOwner, findFinishingListing } from './queue.js';
import { changeRequest, findOpenRequests, findOwnRequest, findRequest, presentRequest } from './store.js';
import { checkTransition } from './transition.js';

function auditDecision(trx, { request, action, moderatorId, now }) {
  const target = { targetType: 'request', targetId: request.id };
  return recordAudit(trx, { ...target, moderatorId, action: `request.${action}`, now });
}

async function beginDecision({ trx, user, params, body, now }, action) {
  const request = found(await findRequest(trx, params.id));
  const status = checkTransition(request, { action, version: body.version });
  if (await isOwnCase(trx, { moderatorId: user.id, authorId: request.userId })) throw new Refusal('own_case');
  await auditDecision(trx, { request, action, moderatorId: user.id, now });
  return { request, status };
}

async function changeWithNote(trx, { request, status, note, mail, now }) {
  const fields = { status, moderatorNote: note };
  const decided = await changeRequest(trx, { request, fields, event: { type: status, note }, mail, now });
  await regroup(trx, [request.barcode]);
  return decided;
}

/** Rejects a request or asks its sender for more. Other people's requests for the barcode stay pending. */
export async function decideWithNote(call, action) {
  const { trx, body, now } = call;
  const { request, status } = await beginDecision(call, action);
  const decided = await changeWithNote(trx, { request, status, note: body.note, now });
  return { ...decided, decidedCount: 1 };
}

/**
 * Rejects all of a user's pending requests, under the queue's lock, with no mail, and returns how many.
 * Those that need information are not in the queue, and only their sender can move them.
 */
export async function rejectRequestsOf(trx, { userId, moderatorId, note, now }) {
  const rows = await trx
    .selectFrom('requests')
    .selectAll()
    .where('userId', '=', userId)
    .where('isOpen', '=', 1)
    .where('status', '=', 'pending')
    .execute();
  for (const request of rows.map(presentRequest)) {
    await auditDecision(trx, { request, action: 'reject', moderatorId, now });
    await changeWithNote(trx, { request, status: 'rejected', note, mail: false, now });
  }
  return rows.length;
}

// Points need the rows of everyone who may be approved, and those come before the catalog in the order of locks.
async function lockSenders(trx, { request, productId }) {
  const keys = keysOfRequest(request);
  const products = productId ? [found(await findProduct(trx, productId))] : await findByBarcodes(trx, keys);
  const requests = await findOpenRequests(trx, { keys: [...keys, ...products.flatMap(barcodesOf)] });
  for (const { userId } of requests) await lockUser(trx, userId);
}

// A person is paid once for a product, whichever of their accounts asks and however often it regains its badge.
async function rewardSender(trx, { userId, productId, now }) {
  const award = { action: 'approved_submission', source: productId };
  const person = await findPerson(trx, userId);
  const accounts = await accountsOf(trx, person.id)
    .leftJoin('pointsEntries', (join) =>
      join.onRef('userId', '=', 'users.id').on('action', '=', award.action).on('source', '=', award.source),
    )
    .select(['isModerator', 'delta'])
    .execute();
  const earnsNothing = accounts.some(({ isModerator, delta }) => isModerator || delta !== null);
  return earnsNothing ? 0 : awardPoints(trx, { userId, ...award, now });
}

async function approveOne(trx, { request, listing: { productId, keys }, note, mail, now }) {
  const [barcode, otherBarcode = null] = keysOfRequest(request).filter((key) => keys.includes(key));
  const fields = {
    status: 'approved',
    productId,
    moderatorNote: note || null,
    barcode,
    otherBarcode,
    // A two-way code's second key is its UPC-E reading. When that is the one kept, it prints as UPC-E.
    symbology: barcode === request.barcode ? request.symbology : 'upc_e',
  };
  const points = await rewardSender(trx, { userId: request.userId, productId, now });
  return changeRequest(trx, { request, fields, event: { type: 'approved', note, points }, mail, now });
}

/**
 * Approves a request and every other pending one for any barcode of its product. Only its sender can move a request
 * that needs information, so those are told that they can finish it. The moderator's note goes to one person only.
 */
export async function approveRequest(call) {
  const { trx, user, body, now } = call;
  const { request } = await beginDecision(call, 'approve');
  await lockSenders(trx, { request, productId: body.productId });
  const productId = await listProduct(trx, { request, approval: body, moderatorId: user.id, now });
  const listing = { productId, keys: barcodesOf(await findProduct(trx, productId)) };
  const approved = await approveOne(trx, { request, listing, note: body.note, now });

  const others = await findOpenRequests(trx, { keys: listing.keys });
  const pending = others.filter((other) => other.status === 'pending');
  const untold = others.filter((other) => other.status !== 'pending' && other.productId !== productId);
  for (const other of pending) await approveOne(trx, { request: other, listing, now });
  for (const other of untold) {
    await changeRequest(trx, {
      request: other,
      fields: { productId },
      event: { type: 'product_listed' },
      now,
    });
  }

  await regroup(trx, [request.barcode, ...pending.map((other) => other.barcode)]);
  return { ...approved, decidedCount: pending.length + 1 };
}

/** The sender closes a request that needs information but whose product is verified: pending, then approved. */
export async function finishRequest({ trx, user, params, now }) {
  const asked = found(await findOwnRequest(trx, { id: params.id, userId: user.id }));
  const listing = await findFinishingListing(trx, asked);
  if (!listing) throw new Refusal('invalid_transition');

  const fields = { status: 'pending' };
  const request = await changeRequest(trx, { request: asked, fields, event: { type: 'finished' }, now });
  const approved = await approveOne(trx, { request, listing, mail: false, now });
  await regroup(trx, [asked.barcode]);
  return detailForOwner(trx, approved);
}
