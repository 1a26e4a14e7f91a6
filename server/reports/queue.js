import { countRows } from '../db/count.js';
import { paginate } from '../http/paging.js';
import { countReasons, selectReports, targetIdOf } from '../reportCases/store.js';
import { TARGETS } from './targets.js';

const BY_TURN = { place: 'integer', since: 'text', id: 'text' };
const DETAIL_LIMIT = 20;
const NOTE_LIMIT = 100;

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
    .limit(NOTE_LIMIT)
    .execute();
}

// How each reporter's other reports ended. One whose account is deleted has no record, and is left out.
function reporterRecords(db, reportCase) {
  const ended = (report, status) =>
    report
      .selectFrom('reports as other')
      .select((other) => other.fn.countAll().as('count'))
      .whereRef('other.personId', '=', 'reports.personId')
      .where('other.status', '=', status)
      .where('other.isFollowUp', '=', 0);
  return selectReports(db, reportCase)
    .select((report) => [
      'reason',
      ended(report, 'actioned').as('upheld'),
      ended(report, 'dismissed').as('dismissed'),
    ])
    .where('personId', 'is not', null)
    .where('isFollowUp', '=', 0)
    .orderBy('createdAt')
    .orderBy('id')
    .limit(DETAIL_LIMIT)
    .execute();
}

async function describeCase(db, { reportCase, viewer }) {
  const target = TARGETS[reportCase.targetType];
  const row = await target.find(db, targetIdOf(reportCase));
  // Staff can also bring a product back from its own editor.
  if (!row || (reportCase.status === 'actioned' && !target.isRemoved(row))) return null;
  const current = target.contentOf(row);
  const isOpen = reportCase.status === 'open';
  const isRewritten = isOpen && row.hiddenBy === 'moderator';
  // Staff judge a rewrite beside the reports that the hide upheld.
  const reports = isRewritten ? { ...reportCase, status: 'actioned' } : reportCase;
  const reasons = await countReasons(db, reports);
  const wasHidden = isRewritten || reportCase.status === 'actioned';
  return {
    ...reportCase,
    targetId: row.id,
    autoHidden: row.hiddenBy === 'reports',
    heldFor: row.heldFor ?? null,
    isRewritten,
    hideReason: wasHidden ? (row.hiddenReason ?? reportCase.hideReason ?? reasons[0]?.reason ?? null) : null,
    authorId: row.userId ?? null,
    isOwn: row.authorPersonId === viewer.id,
    canUndo: reportCase.beforeDecision !== null,
    product: row.productId ? await TARGETS.product.find(db, row.productId) : null,
    current,
    reasons,
    reported: await reportedWordings(db, reports, current),
    unkeptCount: await countRows(db, selectReports(db, reports).where('reportedText', 'is', null)),
    notes: await firstNotes(db, reports),
    reporters: isOpen ? await reporterRecords(db, reportCase) : [],
  };
}

/** A page of the queue: open cases with hidden reviews first and then the oldest, or the latest decided ones. */
export async function listCases(db, { status, viewer, cursor, limit }) {
  const cases = db.selectFrom('reportCases').selectAll().where('status', '=', status);
  const direction = status === 'open' ? 'asc' : 'desc';
  const page = await paginate(cases, { by: BY_TURN, direction, cursor, limit });
  const items = [];
  for (const reportCase of page.items) items.push(await describeCase(db, { reportCase, viewer }));
  return { ...page, items: items.filter(Boolean) };
}

export function countOpenCases(db) {
  return countRows(db, db.selectFrom('reportCases').where('status', '=', 'open'));
}
