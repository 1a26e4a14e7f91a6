import { newId } from '../db/ids.js';

// A case is one row of the Reports queue: a review, product or seller with all its reports. Its status is that of
// its latest reports, or 'paused' while a review's author is suspended. Lock the target before changing either.

/** A case's `place` in the queue, which puts first the reviews that are out of sight until staff decide. */
export const PLACES = { outOfSight: 0, ordinary: 1 };

const targetColumn = (targetType) => `${targetType}Id`;

export const targetIdOf = (reportCase) => reportCase[targetColumn(reportCase.targetType)];

export function findCase(db, id) {
  return db.selectFrom('reportCases').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findCaseOf(db, { targetType, targetId }) {
  return db
    .selectFrom('reportCases')
    .selectAll()
    .where(targetColumn(targetType), '=', targetId)
    .executeTakeFirst();
}

/** Changes a case. Its version rises, so that a decision on an older view is refused, and the last cannot be undone. */
export function updateCase(trx, id, changes) {
  return trx
    .updateTable('reportCases')
    .set((row) => ({ beforeDecision: null, ...changes, version: row('version', '+', 1) }))
    .where('id', '=', id)
    .execute();
}

/** The id of a target's case, which is made or put back in the queue as needed. An open one keeps its turn. */
export async function openCase(trx, { targetType, targetId, place, now }) {
  const opened = { status: 'open', place: place ?? PLACES.ordinary, since: now };
  const known = await findCaseOf(trx, { targetType, targetId });
  if (known) {
    await updateCase(trx, known.id, known.status === 'open' ? { place } : opened);
    return known.id;
  }

  const id = newId();
  await trx
    .insertInto('reportCases')
    .values({ id, targetType, [targetColumn(targetType)]: targetId, version: 1, ...opened })
    .execute();
  return id;
}

/** A query for the reports that a case in its present status is about. */
export function selectReports(db, { id, status }) {
  return db.selectFrom('reports').where('caseId', '=', id).where('status', '=', status);
}

/** `{ reason, count }` for a case, the commonest first. A person's further notes add nothing to the counts. */
export function countReasons(db, reportCase) {
  return selectReports(db, reportCase)
    .select((query) => ['reason', query.fn.countAll().as('count')])
    .where('isFollowUp', '=', 0)
    .groupBy('reason')
    .orderBy('count', 'desc')
    .orderBy('reason')
    .execute();
}

/**
 * Brings a review's case in line with what its author just did, and returns whether it has one. A held review needs
 * staff, and so does one that a moderator hid and that `isReworded`.
 */
export async function followReview(trx, { review, isReworded, now }) {
  const target = { targetType: 'review', targetId: review.id };
  const known = await findCaseOf(trx, target);
  const isJudged = review.hiddenBy === 'moderator';
  const isAppealed = isJudged && (isReworded || known?.status === 'open');
  if (review.status !== 'deleted' && (review.heldFor || isAppealed)) {
    await openCase(trx, { ...target, place: PLACES.outOfSight, now });
    return true;
  }
  if (!known) return false;

  const reports = await trx
    .selectFrom('reports')
    .select('status')
    .distinct()
    .where('caseId', '=', known.id)
    .execute();
  if (reports.length === 0 && !isJudged) {
    await trx.deleteFrom('reportCases').where('id', '=', known.id).execute();
    return false;
  }
  const closed = isJudged ? 'actioned' : 'dismissed';
  await updateCase(trx, known.id, {
    status: reports.some(({ status }) => status === 'open') ? 'open' : closed,
    place: review.hiddenBy === 'reports' ? PLACES.outOfSight : PLACES.ordinary,
  });
  return true;
}

/** Takes the open cases of some reviews (a subquery of ids) out of the queue, or puts them back in their turn. */
export function setCasesPaused(trx, { reviewIds, isPaused }) {
  const [from, to] = isPaused ? ['open', 'paused'] : ['paused', 'open'];
  return trx
    .updateTable('reportCases')
    .set({ status: to })
    .where('reviewId', 'in', reviewIds)
    .where('status', '=', from)
    .execute();
}

/** Removes from a review's reports all that could tell who wrote it: the copies, and notes, which may name them. */
export async function forgetReportedAuthor(trx, reviewId) {
  await trx
    .updateTable('reports')
    .set({ reportedTitle: null, reportedText: null, reportedStars: null, note: null })
    .where('caseId', 'in', trx.selectFrom('reportCases').select('id').where('reviewId', '=', reviewId))
    .execute();
}
