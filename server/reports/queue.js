import { countRows } from '../db/count.js';
import { paginate } from '../http/paging.js';
import { PLACES, countReasons, selectReports, targetIdOf } from './cases.js';
import { TARGETS } from './targets.js';

const BY_TURN = { place: 'integer', since: 'text', id: 'text' };
const DETAIL_LIMIT = 20;

async function reportedWordings(db, reportCase, current) {
  const wordings = await selectReports(db, reportCase)
    .select(['reportedTitle as title', 'reportedText as text', 'reportedStars as stars'])
    .where('reportedText', 'is not', null)
    .groupBy(['reportedTitle', 'reportedText', 'reportedStars'])
    .orderBy((query) => query.fn.min('id'))
    .limit(DETAIL_LIMIT)
    .execute();
  return wordings.map((wording) => ({
    ...wording,
    isCurrent: Object.entries(wording).every(([field, value]) => current?.[field] === value),
  }));
}

function firstNotes(db, reportCase) {
  return selectReports(db, reportCase)
    .select(['id', 'reason', 'note'])
    .where('note', 'is not', null)
    .orderBy('createdAt')
    .orderBy('id')
    .limit(DETAIL_LIMIT)
    .execute();
}

async function describeCase(db, reportCase) {
  const target = TARGETS[reportCase.targetType];
  const row = await target.find(db, targetIdOf(reportCase));
  // Staff can also bring a product back from its own editor.
  if (!row || (reportCase.status === 'actioned' && !target.isRemoved(row))) return null;
  const current = target.contentOf(row);
  return {
    ...reportCase,
    targetId: row.id,
    autoHidden: reportCase.place === PLACES.autoHidden,
    product: row.productId ? await TARGETS.product.find(db, row.productId) : null,
    current,
    reasons: await countReasons(db, reportCase),
    reported: await reportedWordings(db, reportCase, current),
    notes: await firstNotes(db, reportCase),
  };
}

/** A page of the queue: open cases with auto-hidden reviews first and then the oldest, or the latest hides. */
export async function listCases(db, { status, cursor, limit }) {
  const cases = db.selectFrom('reportCases').selectAll().where('status', '=', status);
  const direction = status === 'open' ? 'asc' : 'desc';
  const page = await paginate(cases, { by: BY_TURN, direction, cursor, limit });
  const items = [];
  for (const reportCase of page.items) items.push(await describeCase(db, reportCase));
  return { ...page, items: items.filter(Boolean) };
}

export function countOpenCases(db) {
  return countRows(db, db.selectFrom('reportCases').where('status', '=', 'open'));
}
