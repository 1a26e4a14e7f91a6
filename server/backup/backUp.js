import { lstat } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { inBatches } from '../db/batches.js';
import { assertKnownMigrations } from '../db/migrate.js';
import { OperatorError } from '../errors.js';
import { fileNamesOf, isMissingFile, isPhoto } from '../media/fileNames.js';
import { writeWholeFile } from '../media/wholeFile.js';
import { FORMAT, bufferEntry, jsonEntry, packArchive } from './archive.js';
import { describeTables, holdsData, readPages } from './schema.js';

const ROWS_PER_PAGE = 2000;
const RECORDS_AT_ONCE = 4;
const SNAPSHOT_TRIES = 20;
const MEDIA = { name: 'media', columns: ['name', 'byte_size'], key: ['name'] };

// The entries of one media record, or null if a file of it is gone. A video is streamed.
async function openMedia(files, { name, byte_size: size }) {
  try {
    if (!isPhoto(name)) return [{ path: `media/${name}`, size, content: await files.read(name) }];
    const read = async (file) => bufferEntry(`media/${file}`, await buffer(await files.read(file)));
    return await Promise.all(fileNamesOf(name).map(read));
  } catch (error) {
    if (isMissingFile(error)) return null;
    throw error;
  }
}

// Yields the files of the records that have not been copied yet, and returns the names of those that have none.
async function* copyMedia(db, { files, copied, totals }) {
  const missing = [];
  for await (const page of readPages(db, MEDIA, ROWS_PER_PAGE)) {
    const waiting = page.filter(({ name }) => !copied.has(name));
    const photos = inBatches(
      waiting.filter(({ name }) => isPhoto(name)),
      RECORDS_AT_ONCE,
    );
    const videos = inBatches(
      waiting.filter(({ name }) => !isPhoto(name)),
      1,
    );
    for (const batch of [...photos, ...videos]) {
      const opened = await Promise.all(batch.map((record) => openMedia(files, record)));
      batch.forEach(({ name }, index) => (opened[index] ? copied.add(name) : missing.push(name)));
      const entries = opened.filter(Boolean).flat();
      totals.files += entries.length;
      yield* entries;
    }
  }
  return missing;
}

async function* copyRows(snapshot, { tables, totals }) {
  for (const table of tables) {
    let number = 0;
    for await (const page of readPages(snapshot, table, ROWS_PER_PAGE)) {
      const { name, columns } = table;
      const rows = page.map((row) => columns.map((column) => row[column]));
      totals.rows += rows.length;
      yield jsonEntry(`tables/${name}/${(number += 1)}.json`, { columns, rows });
    }
  }
}

// Files cannot be frozen as rows can. So most are copied first, and then the few that the snapshot adds.
// If one of those has just been deleted, a later snapshot will not mention it.
async function* listEntries(context, { migrations, tables, totals }) {
  const db = context.db.withoutPlugins();
  const progress = { files: context.files, copied: new Set(), totals };
  yield jsonEntry('manifest.json', { format: FORMAT, createdAt: context.now(), migrations });
  let missing = yield* copyMedia(db, progress);

  for (let tries = 0; tries < SNAPSHOT_TRIES; tries += 1) {
    const snapshot = await db
      .startTransaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute();
    try {
      const missingBefore = new Set(missing);
      missing = yield* copyMedia(snapshot, progress);
      if (missing.some((name) => !missingBefore.has(name))) continue;
      yield* copyRows(snapshot, { tables, totals });
    } finally {
      await snapshot.rollback().execute();
    }
    totals.missing = missing;
    return yield jsonEntry('totals.json', totals);
  }
  throw new OperatorError('Media kept being deleted while it was copied. Run the backup again.');
}

async function checkDestination(file, { overwrite, doubt }) {
  const [folder, existing] = await Promise.all(
    [path.dirname(file), file].map((name) => lstat(name).catch(() => null)),
  );
  if (!folder) throw new OperatorError(`There is no folder ${path.dirname(file)}.`);
  if (existing && !existing.isFile())
    throw new OperatorError(`${file} is not a plain file. Name a file to write.`);
  if (existing && !overwrite)
    throw new OperatorError(`${file} exists. Choose another name, or add --overwrite.`);
  if (existing && doubt) {
    throw new OperatorError(
      `${doubt}, so ${file} was left as it is. Check DATA_DIR, DATABASE_URL and S3_URL.`,
    );
  }
}

/**
 * Writes the database as of one moment, and its media, to `file`. Returns `{ rows, files, missing }`, where
 * `missing` names media records whose files were not in the store. Settings that lead to an empty database or
 * the wrong store never cost an earlier backup.
 */
export async function backUp(context, { file, overwrite = false, signal }) {
  // The database may be an earlier release's, which a backup must not migrate.
  const applied = await context.db.selectFrom('kysely_migration').select('name').orderBy('name').execute();
  const migrations = applied.map(({ name }) => name);
  assertKnownMigrations(migrations);
  const tables = await describeTables(migrations.at(-1));
  const isEmpty = !(await holdsData(context.db, tables));
  await checkDestination(file, { overwrite, doubt: isEmpty && 'The database is empty' });
  const totals = { rows: 0, files: 0 };
  const entries = listEntries(context, { migrations, tables, totals });

  async function* bytes() {
    yield* packArchive(entries);
    // A photo is two files.
    const isHollow = totals.missing.length > totals.files / 2;
    await checkDestination(file, { overwrite, doubt: isHollow && 'Most of the media is not in the store' });
  }

  try {
    await writeWholeFile(file, bytes(), { mode: 0o600, signal });
  } finally {
    // Ends the snapshot after a failed write.
    await entries.return();
  }
  return totals;
}
