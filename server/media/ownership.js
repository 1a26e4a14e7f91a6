// Two databases can share a bucket or folder, as when production's backup is restored into staging. So each lists in
// `ownMedia` the media whose files it put there itself, and it never deletes any other.
import { inBatches, insertRows } from '../db/batches.js';
import { countRows } from '../db/count.js';
import { fileNamesOf } from './fileNames.js';

const NAMES_PER_QUERY = 500;

// An operator's picture is named after its content, so two databases can arrive at one name. The second leaves
// this file beside it, which stops the first from deleting it.
const sharingMarkOf = (name) => `${name}.shared`;

/** Lists media as this database's own. Do so before storing its files, so that the sweep finds what a crash leaves. */
export function claimMedia(db, { names, now }) {
  return insertRows(
    db,
    'ownMedia',
    names.map((name) => ({ name, claimedAt: now })),
    (insert) => insert.onConflict((conflict) => conflict.column('name').doUpdateSet({ claimedAt: now })),
  );
}

async function ownAmong(db, names) {
  const rows = await db.selectFrom('ownMedia').select('name').where('name', 'in', names).execute();
  return rows.map(({ name }) => name);
}

/** Claims a name that is about to be stored, unless another database has already stored it. */
export async function claimOrShare({ db, files, now }, name) {
  const isAnothers = (await files.has(name)) && (await ownAmong(db, [name])).length === 0;
  if (isAnothers) await files.put(sharingMarkOf(name), Buffer.from('A second database uses this file.\n'));
  else await claimMedia(db, { names: [name], now: now() });
}

/** Deletes the files of media that this database no longer uses, if it stored them. */
export async function removeOwnFiles({ db, files }, names) {
  for (const batch of inBatches(names, NAMES_PER_QUERY)) {
    const own = await ownAmong(db, batch);
    for (const name of own) {
      if (await files.has(sharingMarkOf(name))) continue;
      await Promise.all(fileNamesOf(name).map((file) => files.remove(file)));
    }
    if (own.length > 0) await db.deleteFrom('ownMedia').where('name', 'in', own).execute();
  }
}

/** Deletes the files of own media that has no record, and was claimed no later than `claimedBy` if that is given. */
export async function removeUnrecordedMedia(context, { claimedBy, signal } = {}) {
  const unrecorded = context.db
    .selectFrom('ownMedia')
    .leftJoin('media', 'media.name', 'ownMedia.name')
    .select('ownMedia.name')
    .where('media.name', 'is', null)
    .$if(Boolean(claimedBy), (all) => all.where('claimedAt', '<=', claimedBy))
    .limit(NAMES_PER_QUERY);
  while (!signal?.aborted) {
    const names = (await unrecorded.execute()).map(({ name }) => name);
    await removeOwnFiles(context, names);
    if (names.length < NAMES_PER_QUERY) return;
  }
}

/** How many of this database's media another database stored. */
export function countBorrowedMedia(db) {
  const media = db.selectFrom('media').leftJoin('ownMedia', 'ownMedia.name', 'media.name');
  return countRows(db, media.where('ownMedia.name', 'is', null));
}
