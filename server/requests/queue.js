import { PLACE_LIMIT, isOpen, keysOfRequest, typicalWait } from '../../domain/request.js';
import { readConfig } from '../config/store.js';
import { countRows } from '../db/count.js';
import { afterCursor, paginate } from '../http/paging.js';
import { findByBarcodes, presentWholeProduct } from '../products/store.js';
import { membersOf } from './groups.js';
import { isOwnCase } from './ownCase.js';
import { presentRequest, readEvents } from './store.js';

const OLDEST_FIRST = { by: { oldestAt: 'text', requestId: 'text' }, direction: 'asc' };
const WAIT_SAMPLE_SIZE = 50;
const OTHERS_SHOWN = 10;
const REJECTIONS_SHOWN = 3;

function selectGroups(db, { status, shared }) {
  return db
    .selectFrom('requestGroups')
    .where('requestGroups.status', '=', status)
    .$if(Boolean(shared), (all) => all.where('isShared', '=', 1))
    .select(['requestGroups.barcode', 'peopleCount']);
}

// People may file one barcode under different categories. In each, its oldest request there stands for it.
function selectInCategory(db, filters) {
  const older = db
    .selectFrom('requests as older')
    .select('older.id')
    .whereRef('older.barcode', '=', 'requests.barcode')
    .whereRef('older.status', '=', 'requests.status')
    .whereRef('older.categoryId', '=', 'requests.categoryId')
    .where(({ eb, refTuple }) =>
      eb(refTuple('older.createdAt', 'older.id'), '<', refTuple('requests.createdAt', 'requests.id')),
    );
  return selectGroups(db, filters)
    .innerJoin('requests', 'requests.barcode', 'requestGroups.barcode')
    .where('requests.status', '=', filters.status)
    .where('requests.categoryId', '=', filters.categoryId)
    .where(({ not, exists }) => not(exists(older)))
    .select(['requests.id as requestId', 'requests.createdAt as oldestAt']);
}

/** The queue within `filters`: a row of `{ barcode, peopleCount, requestId, oldestAt }` for each barcode. */
function selectQueue(db, filters) {
  const rows = filters.categoryId
    ? selectInCategory(db, filters)
    : selectGroups(db, filters).select(['requestId', 'oldestAt']);
  return db.selectFrom(rows.as('queue'));
}

function findQueueRow(db, barcode, filters) {
  return selectQueue(db, filters).selectAll().where('barcode', '=', barcode).executeTakeFirst();
}

const findGroup = (db, { barcode, status }) => findQueueRow(db, barcode, { status });

const comparedWith = (operator, row) => (where) =>
  where(where.refTuple('oldestAt', 'requestId'), operator, where.tuple(row.oldestAt, row.requestId));

/** A page of the queue: for each barcode, its oldest request and how many people ask. */
export function listQueue(db, { cursor, limit, ...filters }) {
  const query = selectQueue(db, filters)
    .innerJoin('requests', 'requests.id', 'queue.requestId')
    .selectAll('requests')
    .select(['oldestAt', 'requestId', 'peopleCount']);
  return paginate(query, { ...OLDEST_FIRST, cursor, limit }, presentRequest);
}

export async function readQueueCounts(db) {
  const rows = await db.selectFrom('requestTotals').selectAll().execute();
  return Object.fromEntries(rows.map((row) => [row.status, row]));
}

async function placeOf(db, group) {
  const groupsAhead = selectQueue(db, { status: 'pending' }).where(comparedWith('<', group));
  const ahead = await countRows(db, afterCursor(groupsAhead, OLDEST_FIRST).limit(PLACE_LIMIT));
  return ahead < PLACE_LIMIT ? ahead + 1 : null;
}

async function readTypicalWait(db) {
  const recent = await db
    .selectFrom('requests')
    .select(['createdAt', 'decidedAt'])
    .where('decidedAt', 'is not', null)
    .orderBy('decidedAt', 'desc')
    .limit(WAIT_SAMPLE_SIZE)
    .execute();
  return typicalWait(recent.map((row) => Date.parse(row.decidedAt) - Date.parse(row.createdAt)));
}

/** The verified product that a request which needs information was about, if its barcode now finds one. */
export async function findFinishingListing(db, request) {
  if (request.status !== 'needs_info') return undefined;
  const rows = await findByBarcodes(db, keysOfRequest(request));
  const row = rows.find((product) => product.verified && !product.hiddenAt);
  return row && { productId: row.id, keys: [row.matchedBarcode] };
}

/** A request as its owner follows it: with its timeline and, while it is pending, its standing in the queue. */
export async function detailForOwner(db, request) {
  const group = request.status === 'pending' ? await findGroup(db, request) : undefined;
  const queue = group && {
    place: await placeOf(db, group),
    peopleCount: group.peopleCount,
    typicalWaitMs: await readTypicalWait(db),
  };
  const { pointsActive } = await readConfig(db);
  const events = (await readEvents(db, request)).map((event) =>
    pointsActive ? event : { ...event, points: 0 },
  );
  const canFinish = Boolean(await findFinishingListing(db, request));
  return { ...request, events, queue: queue ?? null, canFinish };
}

// At the end of the queue it starts again, so that nothing skipped or newly answered is left behind.
async function findNextId(db, request, filters) {
  const row =
    request.status === filters.status ? await findQueueRow(db, request.barcode, filters) : undefined;
  const others = afterCursor(selectQueue(db, filters), OLDEST_FIRST)
    .select('requestId')
    .$if(Boolean(row), (all) => all.where('barcode', '!=', request.barcode))
    .limit(1);
  const place = row ?? { oldestAt: request.createdAt, requestId: request.id };
  const next =
    (await others.where(comparedWith('>', place)).executeTakeFirst()) ?? (await others.executeTakeFirst());
  return next?.requestId ?? null;
}

function listOthers(db, request) {
  return membersOf(db, request)
    .selectAll()
    .where('id', '!=', request.id)
    .orderBy('createdAt')
    .orderBy('id')
    .limit(OTHERS_SHOWN)
    .execute();
}

function listRejections(db, request) {
  return db
    .selectFrom('requests')
    .selectAll()
    .where('barcode', 'in', keysOfRequest(request))
    .where('status', '=', 'rejected')
    .where('id', '!=', request.id)
    .orderBy('createdAt', 'desc')
    .limit(REJECTIONS_SHOWN)
    .execute();
}

async function describeSender(db, { id, userId }) {
  const user = await db.selectFrom('users').select('displayName').where('id', '=', userId).executeTakeFirst();
  const earlier = db.selectFrom('requests').where('userId', '=', userId).where('id', '!=', id);
  const count = (status) => countRows(db, earlier.where('status', '=', status));
  return { ...user, approved: await count('approved'), rejected: await count('rejected') };
}

/** Everything that a moderator needs to decide a request and move on to the next within `filters`. */
export async function detailForStaff(db, request, { filters, moderatorId }) {
  const group = isOpen(request) ? await findGroup(db, request) : undefined;
  const listings = await findByBarcodes(db, keysOfRequest(request));
  return {
    ...request,
    peopleCount: group?.peopleCount ?? 1,
    events: await readEvents(db, request),
    others: group ? (await listOthers(db, request)).map(presentRequest) : [],
    listings: listings.map((row) => ({ ...presentWholeProduct(row), version: row.version })),
    sender: await describeSender(db, request),
    rejections: await listRejections(db, request),
    isOwnCase: await isOwnCase(db, { moderatorId, authorId: request.userId }),
    nextId: await findNextId(db, request, filters),
  };
}
