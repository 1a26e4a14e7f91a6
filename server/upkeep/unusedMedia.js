import { sql } from 'kysely';
import { DAY_MS } from '../../domain/limits.js';
import { shiftTime } from '../../domain/time.js';
import { databaseCreatedAt } from '../db/migrate.js';
import { isMediaFileName, removeFiles, removeUnrecordedFiles } from '../media/store.js';
import { deleteInBatches } from './expiredRows.js';

// A phone that comes back later is told `upload_missing`, and sends its own copy again.
const UPLOAD_LIFETIME_MS = DAY_MS;
const FILES_PER_CHECK = 500;

/**
 * Removes uploads that nothing came to use, and at once those that have lost their owner. The record goes
 * first, so a request that attaches the upload either keeps it whole or is told that it is gone.
 */
export function sweepUploads({ db, files, now }, signal) {
  const cutoff = shiftTime(now(), -UPLOAD_LIFETIME_MS);
  return deleteInBatches(db, {
    table: 'media',
    key: ['name'],
    // Both engines use the partial index only when they see the literal.
    where: sql`is_attached = 0 and (created_at < ${cutoff} or owner_id is null)`,
    signal,
    onDeleted: (rows) =>
      removeFiles(
        files,
        rows.map(({ name }) => name),
      ),
  });
}

/**
 * Removes files that a crash left without a record. Files older than the database are never touched: a server
 * that is started on a new database by mistake must not empty the media store.
 */
export async function sweepStrayFiles(context, signal) {
  const from = await databaseCreatedAt(context.db);
  const until = shiftTime(context.now(), -UPLOAD_LIFETIME_MS);
  const names = [];
  for await (const { name, modifiedAt } of context.files.list()) {
    if (signal?.aborted) return;
    if (isMediaFileName(name) && modifiedAt >= from && modifiedAt < until) names.push(name);
    if (names.length === FILES_PER_CHECK) await removeUnrecordedFiles(context, names.splice(0));
  }
  await removeUnrecordedFiles(context, names);
}
