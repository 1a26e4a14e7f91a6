import { sql } from 'kysely';
import { MINUTE_MS } from '../../domain/limits.js';
import { MEDIA_PREFIX, mediaName } from '../../domain/media.js';
import { shiftTime } from '../../domain/time.js';
import { inBatches, insertRows, selectInBatches } from '../db/batches.js';
import { removeOwnFiles } from './ownership.js';

const ROWS_PER_QUERY = 500;
const IMPORT_LIFETIME_MS = 60 * MINUTE_MS;
const MEDIA_NAMES = new RegExp(`(?<=${MEDIA_PREFIX})[\\w-]+\\.\\w+`, 'g');

/** Every column of the catalog's content that can hold a media address. */
const MEDIA_COLUMNS = [
  ['products', 'imageUrls'],
  ['sellers', 'logoUrl'],
  ['articles', 'coverUrl'],
  ['articles', 'body'],
  ['videos', 'coverUrl'],
  ['videos', 'streamUrl'],
];

/**
 * Ends the publication of media. A shopper's photo goes back to being private on their request. Whatever has no
 * owner is handed to the sweep, and those names are returned.
 */
export async function takeDownMedia(trx, urls) {
  const released = [];
  for (const names of inBatches(urls.map(mediaName).filter(Boolean), ROWS_PER_QUERY)) {
    const rows = await trx
      .updateTable('media')
      .set({ isPublic: 0, isAttached: sql`case when owner_id is null then 0 else is_attached end` })
      .where('name', 'in', names)
      .returning(['name', 'ownerId'])
      .execute();
    released.push(...rows.filter(({ ownerId }) => ownerId === null).map(({ name }) => name));
  }
  return released;
}

async function* namesShownIn(db, table, column) {
  let rows = [];
  do {
    rows = await db
      .selectFrom(table)
      .select(['id', column])
      .where(column, 'like', `%${MEDIA_PREFIX}%`)
      .where('id', '>', rows.at(-1)?.id ?? '')
      .orderBy('id')
      .limit(ROWS_PER_QUERY)
      .execute();
    yield rows.flatMap((row) => row[column].match(MEDIA_NAMES) ?? []);
  } while (rows.length === ROWS_PER_QUERY);
}

/** `takeDownMedia` for those of `urls` that no record shows. It reads the whole catalog, so no route uses it. */
export async function takeDownUnshown(db, urls) {
  const unshown = new Set(urls.filter(mediaName));
  if (unshown.size === 0) return [];
  for (const [table, column] of MEDIA_COLUMNS) {
    for await (const names of namesShownIn(db, table, column)) {
      for (const name of names) unshown.delete(MEDIA_PREFIX + name);
    }
  }
  return takeDownMedia(db, [...unshown]);
}

/**
 * For media that an import has taken off its records, in that change's own transaction. A shopper's photo is private
 * again at once. The operator's files may be shown elsewhere, so they are listed for `takeDownReplaced`.
 */
export async function noteReplaced(trx, urls, now) {
  const media = await selectInBatches([...new Set(urls.map(mediaName).filter(Boolean))], (names) =>
    trx.selectFrom('media').select(['name', 'ownerId']).where('name', 'in', names),
  );
  await takeDownMedia(
    trx,
    media.filter(({ ownerId }) => ownerId).map(({ name }) => MEDIA_PREFIX + name),
  );
  const rows = media.filter(({ ownerId }) => !ownerId).map(({ name }) => ({ name, replacedAt: now }));
  await insertRows(trx, 'replacedMedia', rows, (insert) =>
    insert.onConflict((conflict) => conflict.doNothing()),
  );
}

/** Takes down the files that imports replaced up to the time `until`, unless a record shows them. */
export async function takeDownReplaced(db, until) {
  const rows = await db.selectFrom('replacedMedia').select('name').where('replacedAt', '<=', until).execute();
  await takeDownUnshown(
    db,
    rows.map(({ name }) => MEDIA_PREFIX + name),
  );
  for (const batch of inBatches(rows, ROWS_PER_QUERY)) {
    await db
      .deleteFrom('replacedMedia')
      .where(
        'name',
        'in',
        batch.map(({ name }) => name),
      )
      .execute();
  }
}

/** Finishes the work of an import that was interrupted. One that still runs may yet give a file to another record. */
export const sweepReplaced = ({ db, now }) => takeDownReplaced(db, shiftTime(now(), -IMPORT_LIFETIME_MS));

/** Removes released media without waiting for the sweep, which still finds any that a failure leaves. */
export async function removeReleased({ db, files }, names) {
  for (const name of names) {
    await removeOwnFiles({ db, files }, [name]);
    await db.deleteFrom('media').where('name', '=', name).execute();
  }
}
