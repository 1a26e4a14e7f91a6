import { sql } from 'kysely';
import { MEDIA_PREFIX, mediaName } from '../../domain/media.js';
import { inBatches } from '../db/batches.js';
import { removeFiles } from './store.js';

const ROWS_PER_QUERY = 500;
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

/** `takeDownMedia` for those of `urls` that no record shows. It reads the whole catalog, so only commands use it. */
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

/** Removes released media without waiting for the sweep, which still finds any that a failure leaves. */
export async function removeReleased({ db, files }, names) {
  for (const name of names) {
    await removeFiles(files, [name]);
    await db.deleteFrom('media').where('name', '=', name).execute();
  }
}
