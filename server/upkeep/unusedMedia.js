import { sql } from 'kysely';
import { DAY_MS } from '../../domain/limits.js';
import { shiftTime } from '../../domain/time.js';
import { removeOwnFiles, removeUnrecordedMedia } from '../media/ownership.js';
import { deleteInBatches } from './expiredRows.js';

// A phone that comes back later is told `upload_missing`, and sends its own copy again.
const UPLOAD_LIFETIME_MS = DAY_MS;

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
      removeOwnFiles(
        { db, files },
        rows.map(({ name }) => name),
      ),
  });
}

/** Removes the files that a crash or a failed deletion left without a record. */
export async function sweepStrayFiles(context, signal) {
  const cutoff = shiftTime(context.now(), -UPLOAD_LIFETIME_MS);
  await removeUnrecordedMedia(context, { claimedBy: cutoff, signal });
  await context.files.removeUnfinished(cutoff);
}
