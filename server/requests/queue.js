import { PLACE_LIMIT, isOpen, keysOfRequest, typicalWait } from '../../domain/request.js';
import { readConfig } from '../config/store.js';
import { countRows } from '../db/count.js';
import { afterCursor, paginate } from '../http/paging.js';
import { findByBarcodes, presentWholeProduct } from '../products/store.js';
import { membersOf } from './groups.js';
import { presentRequest, readEvents } from './store.js';

const OLDEST_FIRST = { by: { oldestAt: 'text', requestId: 'text' }, direction: 'asc' };
const WAIT_SAMPLE_SIZE = 50;
const OTHERS_SHOWN = 10;

function selectGroups(db, { status, categoryId, shared }) {
  return db
    .selectFrom('requestGroups')
    .where('requestGroups.status', '=', status)
    .$if(Boolean(categoryId), (all) => all.where('requestGroups.categoryId', '=', categoryId))
    .$if(Boolean(shared), (all) => all.where('isShared', '=', 1));
}

function findGroup(db, { barcode, status }) {
  return selectGroups(db, { status }).selectAll().where('barcode', '=', barcode).executeTakeFirst();
}

const comparedWith = (operator, group) => (where) =>
  where(where.refTuple('oldestAt', 'requestId'), operator, where.tuple(group.oldestAt, group.requestId));

/** A page of the queue: for each barcode, its oldest request and how many people ask. */
export function listQueue(db, { cursor, limit, ...filters }) {
  const query = selectGroups(db, filters)
    .innerJoin('requests', 'requests.id', 'requestGroups.requestId')
    .selectAll('requests')
    .select(['oldestAt', 'requestId', 'peopleCount']);
  return paginate(query, { ...OLDEST_FIRST, cursor, limit }, presentRequest);
}

export async function readQueueCounts(db) {
  const rows = await db.selectFrom('requestTotals').selectAll().execute();
  return Object.fromEntries(rows.map((row) => [row.status, row]));
}

async function placeOf(db, group) {
  const groupsAhead = selectGroups(db, { status: group.status }).where(comparedWith('<', group));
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
  return { ...request, events, queue: queue ?? null };
}

// At the end of the queue it starts again, so that nothing skipped or newly answered is left behind.
async function findNextId(db, { request, group, filters }) {
  const others = afterCursor(selectGroups(db, filters), OLDEST_FIRST)
    .select('requestId')
    .$if(group?.status === filters.status, (all) => all.where('barcode', '!=', request.barcode))
    .limit(1);
  const place = group ?? { oldestAt: request.createdAt, requestId: request.id };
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

/** Everything that a moderator needs to decide a request and move on to the next within `filters`. */
export async function detailForStaff(db, request, filters) {
  const group = isOpen(request) ? await findGroup(db, request) : undefined;
  const listings = await findByBarcodes(db, keysOfRequest(request));
  return {
    ...request,
    peopleCount: group?.peopleCount ?? 1,
    events: await readEvents(db, request),
    others: group ? (await listOthers(db, request)).map(presentRequest) : [],
    listings: listings.map((row) => ({ ...presentWholeProduct(row), barcode: row.matchedBarcode })),
    nextId: await findNextId(db, { request, group, filters }),
  };
}
