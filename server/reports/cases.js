import { newId } from '../db/ids.js';

// A case is one reported target with all its reports. Lock the target before changing either.

/** A case's `place` in the queue, which puts reviews that reports have hidden first. */
export const PLACES = { autoHidden: 0, ordinary: 1 };

const targetColumn = (targetType) => `${targetType}Id`;

export const targetIdOf = (reportCase) => reportCase[targetColumn(reportCase.targetType)];

export function findCase(db, id) {
  return db.selectFrom('reportCases').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Changes a case and raises its version, so that a decision made on an older view of it is refused. */
export function updateCase(trx, id, changes) {
  return trx
    .updateTable('reportCases')
    .set((row) => ({ ...changes, version: row('version', '+', 1) }))
    .where('id', '=', id)
    .execute();
}

/** The id of a target's case, which is made or put back in the queue as needed. */
export async function openCase(trx, { targetType, targetId, now }) {
  const opened = { status: 'open', place: PLACES.ordinary, since: now };
  const known = await trx
    .selectFrom('reportCases')
    .select(['id', 'status'])
    .where(targetColumn(targetType), '=', targetId)
    .executeTakeFirst();
  if (known) {
    await updateCase(trx, known.id, known.status === 'open' ? {} : opened);
    return known.id;
  }

  const id = newId();
  await trx
    .insertInto('reportCases')
    .values({ id, targetType, [targetColumn(targetType)]: targetId, version: 1, ...opened })
    .execute();
  return id;
}

/** Notes that an author changed a review. Returns whether it has ever been reported. */
export async function markReviewChanged(trx, reviewId) {
  const reportCase = await trx
    .selectFrom('reportCases')
    .select('id')
    .where('reviewId', '=', reviewId)
    .executeTakeFirst();
  if (reportCase) await updateCase(trx, reportCase.id, {});
  return Boolean(reportCase);
}

/** A query for the reports that a case in its present status is about. */
export function selectReports(db, { id, status }) {
  return db.selectFrom('reports').where('caseId', '=', id).where('status', '=', status);
}

/** `{ reason, count }` for a case, the commonest first. */
export function countReasons(db, reportCase) {
  return selectReports(db, reportCase)
    .select((query) => ['reason', query.fn.countAll().as('count')])
    .groupBy('reason')
    .orderBy('count', 'desc')
    .orderBy('reason')
    .execute();
}
