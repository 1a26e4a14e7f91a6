import { isOpen, keysOfRequest } from '../../domain/request.js';
import { accountsOf } from '../accounts/people.js';
import { countRows } from '../db/count.js';
import { newId } from '../db/ids.js';
import { paginate } from '../http/paging.js';
import { queueNews } from '../mail/store.js';

const STAFF_EVENTS = ['needs_info', 'product_listed', 'approved', 'rejected'];
const EVENTS_WITH_PRODUCT = ['product_listed', 'approved'];
const LATEST_CHANGE_FIRST = { updatedAt: 'text', id: 'text' };

export function presentRequest(row) {
  return row && { ...row, photoUrls: JSON.parse(row.photoUrls), unread: row.unreadEvent !== null };
}

const selectRequests = (db) => db.selectFrom('requests').selectAll('requests');

export async function findRequest(db, id) {
  return presentRequest(await selectRequests(db).where('id', '=', id).executeTakeFirst());
}

/** Someone else's request is as absent as one that never existed. */
export async function findOwnRequest(db, { id, userId }) {
  const request = await findRequest(db, id);
  return request?.userId === userId ? request : undefined;
}

/** The open requests under any of `keys`, oldest first: everybody's, or one user's. */
export async function findOpenRequests(db, { keys, userId }) {
  const ids = db
    .selectFrom('openRequestKeys')
    .select('requestId')
    .where('barcode', 'in', keys)
    .$if(Boolean(userId), (all) => all.where('userId', '=', userId));
  const rows = await selectRequests(db).where('id', 'in', ids).orderBy('createdAt').orderBy('id').execute();
  return rows.map(presentRequest);
}

/** How many open requests a person has, over all of their accounts. */
export function countOpenRequests(db, personId) {
  const open = db.selectFrom('requests').where('isOpen', '=', 1);
  return countRows(db, open.where('userId', 'in', accountsOf(db, personId)));
}

/** Those of `urls` that any of a user's requests shows. */
export async function findShownPhotos(db, { userId, urls }) {
  const rows = await db
    .selectFrom('requests')
    .select('photoUrls')
    .where('userId', '=', userId)
    .where((where) => where.or(urls.map((url) => where('photoUrls', 'like', `%${url}%`))))
    .execute();
  const shown = rows.flatMap((row) => JSON.parse(row.photoUrls));
  return urls.filter((url) => shown.includes(url));
}

export function listOwnRequests(db, { userId, state, cursor, limit }) {
  const query = selectRequests(db)
    .where('userId', '=', userId)
    .$if(Boolean(state), (all) => all.where('isOpen', '=', Number(state === 'open')));
  return paginate(query, { by: LATEST_CHANGE_FIRST, cursor, limit }, presentRequest);
}

export async function readUnread(db, userId) {
  const unread = db.selectFrom('requests').where('userId', '=', userId).where('unreadEvent', 'is not', null);
  const count = await countRows(db, unread);
  const latest = await unread.selectAll().orderBy('updatedAt', 'desc').limit(1).executeTakeFirst();
  return { count, latest: presentRequest(latest) ?? null };
}

/** Clears the unread mark, unless staff did something after the event at `position`. */
export async function markSeen(trx, { id, position }) {
  await trx
    .updateTable('requests')
    .set({ unreadEvent: null })
    .where('id', '=', id)
    .where('unreadEvent', '<=', position)
    .execute();
}

export async function readEvents(db, request) {
  const rows = await db
    .selectFrom('requestEvents')
    .selectAll()
    .where('requestId', '=', request.id)
    .orderBy('position')
    .execute();
  return rows.map((row) => ({
    ...row,
    changes: JSON.parse(row.changes),
    productId: EVENTS_WITH_PRODUCT.includes(row.type) ? request.productId : null,
  }));
}

function appendEvent(trx, request, { type, note, changes = [], points = 0 }) {
  return trx
    .insertInto('requestEvents')
    .values({
      requestId: request.id,
      position: request.eventCount,
      type,
      status: request.status,
      note: note || null,
      changes: JSON.stringify(changes),
      points,
      createdAt: request.updatedAt,
    })
    .execute();
}

// The primary key of these rows is what allows a user only one open request per barcode.
function claimKeys(trx, request) {
  const rows = keysOfRequest(request).map((barcode) => ({
    barcode,
    userId: request.userId,
    requestId: request.id,
  }));
  return trx.insertInto('openRequestKeys').values(rows).execute();
}

/** Stores a new pending request with the first entry of its timeline. */
export async function insertRequest(trx, { fields, now }) {
  const row = await trx
    .insertInto('requests')
    .values({
      ...fields,
      id: fields.id ?? newId(),
      photoUrls: JSON.stringify(fields.photoUrls),
      status: 'pending',
      isOpen: 1,
      version: 1,
      eventCount: 1,
      createdAt: now,
      updatedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await claimKeys(trx, row);
  await appendEvent(trx, row, { type: 'submitted' });
  return presentRequest(row);
}

/**
 * Changes a request's `fields` and appends `event` to its timeline, so that neither happens without the other.
 * What staff do is unread news for the sender, and is emailed to them unless `mail` is false. The version rises with
 * the status and with a correction, so a note alone does not make the sender's unsent reply stale.
 */
export async function changeRequest(trx, { request, fields, event, now, mail = true }) {
  const isNews = STAFF_EVENTS.includes(event.type);
  const status = fields.status ?? request.status;
  const staysOpen = isOpen({ status });
  const eventCount = request.eventCount + 1;
  const row = await trx
    .updateTable('requests')
    .set({
      ...fields,
      photoUrls: fields.photoUrls && JSON.stringify(fields.photoUrls),
      isOpen: Number(staysOpen),
      version: request.version + Number(status !== request.status || event.type === 'corrected'),
      eventCount,
      unreadEvent: isNews ? eventCount : null,
      updatedAt: now,
      decidedAt: staysOpen ? null : now,
    })
    .where('id', '=', request.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await trx.deleteFrom('openRequestKeys').where('requestId', '=', request.id).execute();
  if (staysOpen) await claimKeys(trx, row);
  await appendEvent(trx, row, event);
  if (isNews && mail) {
    const news = { kind: event.type, about: row.name, note: event.note, path: `/requests/${row.id}` };
    await queueNews(trx, { userId: row.userId, ...news, now });
  }
  return presentRequest(row);
}
