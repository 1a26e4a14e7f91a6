import { setTimeout as wait } from 'node:timers/promises';
import { sql } from 'kysely';
import { RECEIPT_LIFETIME_MS, SESSION_IDLE_MS } from '../../domain/limits.js';
import { shiftTime } from '../../domain/time.js';

const BATCH_SIZE = 500;
const PAUSE_MS = 10;

/**
 * Deletes the rows of `table` that `where` picks, a short batch at a time, and passes each batch's `key`
 * columns to `onDeleted`. A row that a request or another instance has locked is left for the next sweep.
 */
export async function deleteInBatches(db, { table, key, where, signal, onDeleted }) {
  const batch = db.selectFrom(table).select(key).where(where).limit(BATCH_SIZE).forUpdate().skipLocked();
  const keyColumns = sql`(${sql.join(key.map((column) => sql.ref(column)))})`;
  while (!signal?.aborted) {
    const rows = await db.deleteFrom(table).where(keyColumns, 'in', batch).returning(key).execute();
    await onDeleted?.(rows);
    if (rows.length < BATCH_SIZE) return;
    await wait(PAUSE_MS);
  }
}

export function sweepSessions({ db, now }, signal) {
  const where = (session) => session('lastUsedAt', '<=', shiftTime(now(), -SESSION_IDLE_MS));
  return deleteInBatches(db, { table: 'sessions', key: ['tokenHash'], where, signal });
}

export function sweepReceipts({ db, now }, signal) {
  const where = (receipt) => receipt('createdAt', '<', shiftTime(now(), -RECEIPT_LIFETIME_MS));
  return deleteInBatches(db, { table: 'receipts', key: ['userId', 'idempotencyKey'], where, signal });
}
