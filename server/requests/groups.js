import { OPEN_STATUSES } from '../../domain/request.js';
import { countRows } from '../db/count.js';

/**
 * Holds the queue until the transaction ends. Every change to a request takes it before any other lock,
 * so decisions happen one at a time and the groups and totals stay exact.
 */
export function lockQueue(trx) {
  return trx
    .selectFrom('requestTotals')
    .select('status')
    .where('status', '=', 'pending')
    .forNoKeyUpdate()
    .execute();
}

/** A query for the requests of one barcode in one status. */
export function membersOf(db, { barcode, status }) {
  return db.selectFrom('requests').where('barcode', '=', barcode).where('status', '=', status);
}

async function rebuildGroup(trx, group) {
  const before = await trx
    .deleteFrom('requestGroups')
    .where('barcode', '=', group.barcode)
    .where('status', '=', group.status)
    .returning('peopleCount')
    .executeTakeFirst();
  const peopleCount = await countRows(trx, membersOf(trx, group));

  if (peopleCount > 0) {
    const oldest = await membersOf(trx, group)
      .select(['id as requestId', 'createdAt as oldestAt'])
      .orderBy('createdAt')
      .orderBy('id')
      .limit(1)
      .executeTakeFirst();
    await trx
      .insertInto('requestGroups')
      .values({ ...group, ...oldest, peopleCount, isShared: Number(peopleCount > 1) })
      .execute();
  }

  const countBefore = before?.peopleCount ?? 0;
  if (peopleCount === countBefore) return;
  await trx
    .updateTable('requestTotals')
    .set((totals) => ({
      barcodes: totals('barcodes', '+', Math.sign(peopleCount) - Math.sign(countBefore)),
      requests: totals('requests', '+', peopleCount - countBefore),
    }))
    .where('status', '=', group.status)
    .execute();
}

/** Brings the queue's rows and totals up to date after requests for `barcodes` changed. */
export async function regroup(trx, barcodes) {
  for (const barcode of new Set(barcodes)) {
    for (const status of OPEN_STATUSES) await rebuildGroup(trx, { barcode, status });
  }
}
