import { keysOfRequest } from '../../domain/request.js';
import { lockUser } from '../accounts/users.js';
import { recordAudit } from '../audit.js';
import { found } from '../errors.js';
import { awardPoints } from '../points/ledger.js';
import { regroup } from './groups.js';
import { listProduct } from './listing.js';
import { changeRequest, findOpenRequests, findRequest } from './store.js';
import { checkTransition } from './transition.js';

async function beginDecision({ trx, user, params, body, now }, action) {
  const request = found(await findRequest(trx, params.id));
  const status = checkTransition(request, { action, version: body.version });
  await recordAudit(trx, {
    moderatorId: user.id,
    action: `request.${action}`,
    targetType: 'request',
    targetId: request.id,
    now,
  });
  return { request, status };
}

/** Rejects a request or asks its sender for more. Other people's requests for the barcode stay pending. */
export async function decideWithNote(call, action) {
  const { trx, body, now } = call;
  const { request, status } = await beginDecision(call, action);
  const fields = { status, moderatorNote: body.note };
  const event = { type: status, note: body.note };
  const decided = await changeRequest(trx, { request, fields, event, now });
  await regroup(trx, [request.barcode]);
  return { ...decided, decidedCount: 1 };
}

// Points need the senders' rows, which come before the catalog in the order of locks.
async function lockSenders(trx, request) {
  for (const { userId } of await findOpenRequests(trx, { keys: keysOfRequest(request) })) {
    await lockUser(trx, userId);
  }
}

async function rewardSender(trx, { userId, id }, now) {
  const { isModerator } = await trx
    .selectFrom('users')
    .select('isModerator')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return isModerator ? 0 : awardPoints(trx, { userId, action: 'approved_submission', source: id, now });
}

async function approveOne(trx, { request, listing, note, now }) {
  const [barcode, otherBarcode = null] = keysOfRequest(request).filter((key) => listing.keys.includes(key));
  const fields = {
    status: 'approved',
    productId: listing.productId,
    moderatorNote: note || null,
    barcode,
    otherBarcode,
    // Eight typed digits of which the second reading was kept are a UPC-E code, and print as one.
    symbology: barcode === request.barcode ? request.symbology : 'upc_e',
  };
  const event = { type: 'approved', note, points: await rewardSender(trx, request, now) };
  return changeRequest(trx, { request, fields, event, now });
}

/**
 * Approves a request and every other pending one for its barcode. Those waiting on their sender cannot move,
 * so they get a note with the product. The moderator's note is meant for one person and goes to no other.
 */
export async function approveRequest(call) {
  const { trx, user, body, now } = call;
  const { request } = await beginDecision(call, 'approve');
  await lockSenders(trx, request);
  const listing = await listProduct(trx, { request, approval: body, moderatorId: user.id, now });
  const approved = await approveOne(trx, { request, listing, note: body.note, now });

  const others = await findOpenRequests(trx, { keys: listing.keys });
  const pending = others.filter((other) => other.status === 'pending');
  const untold = others.filter(
    (other) => other.status !== 'pending' && other.productId !== listing.productId,
  );
  for (const other of pending) await approveOne(trx, { request: other, listing, now });
  for (const other of untold) {
    const fields = { productId: listing.productId };
    await changeRequest(trx, { request: other, fields, event: { type: 'product_listed' }, now });
  }

  await regroup(trx, [request.barcode, ...pending.map((other) => other.barcode)]);
  return { ...approved, decidedCount: pending.length + 1 };
}
