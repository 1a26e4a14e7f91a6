import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { renewCatalogId } from '../catalogCopy/feed.js';
import { inBatches, insertRows } from '../db/batches.js';
import { MIGRATION_NAMES, repeatMigrations } from '../db/migrate.js';
import { OperatorError } from '../errors.js';
import { isPhoto, recordNameOf } from '../media/fileNames.js';
import { claimMedia, removeUnrecordedMedia } from '../media/ownership.js';
import { deleteAccount } from '../profile/deletion.js';
import { readContents, verifyArchive } from './contents.js';
import { describeTables, holdsData } from './schema.js';

const PHOTOS_AT_ONCE = 8;
const IDS_PER_QUERY = 500;

async function assertReplaceable({ db, engine }, { tables, overwrite }) {
  if (!(await engine.claim())) {
    throw new OperatorError('A server or another command is using this database. Stop it, then restore.');
  }
  if (!overwrite && (await holdsData(db, tables))) {
    throw new OperatorError(
      'This database already holds data. Add --overwrite to replace it with the backup.',
    );
  }
}

// A few photos are stored at once, since each waits on a flush or a round trip. A video is streamed.
function createMediaWriter(files) {
  const photos = [];

  async function flush() {
    const results = await Promise.allSettled(
      photos.splice(0).map(({ name, bytes }) => files.put(name, bytes)),
    );
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }

  async function add({ name, size, content }) {
    if (!isPhoto(name)) return files.put(name, Readable.from(content, { objectMode: false }), size);
    if (photos.push({ name, bytes: await buffer(content) }) === PHOTOS_AT_ONCE) await flush();
  }

  return { add, flush };
}

function insertPage(trx, tables, { table, columns, rows }) {
  if (!tables.some(({ name }) => name === table)) {
    throw new OperatorError(
      `The backup has a table "${table}" that its release did not. Nothing was changed.`,
    );
  }
  const toRecord = (values) => Object.fromEntries(columns.map((column, index) => [column, values[index]]));
  return insertRows(trx.withoutPlugins(), table, rows.map(toRecord));
}

// The tables are rebuilt as the backup's release had them, filled, and then brought up to date.
async function replaceData(trx, { engine, file, migrations, tables, mediaWriter }) {
  const ownMedia = await trx.selectFrom('ownMedia').selectAll().execute();
  const archivedTables = await describeTables(migrations.at(-1));
  for (const { name } of tables.toReversed()) await trx.schema.dropTable(name).execute();
  await repeatMigrations(trx, engine, migrations);
  for (const { name } of archivedTables.toReversed()) await trx.deleteFrom(name).execute();

  for await (const { media, page } of readContents(file)) {
    if (media) await mediaWriter.add(media);
    if (page) await insertPage(trx, archivedTables, page);
  }
  await mediaWriter.flush();
  await repeatMigrations(trx, engine, MIGRATION_NAMES.slice(migrations.length));
  // The backup lists the files that its own database stored, and this database keeps its own list.
  await trx.deleteFrom('ownMedia').execute();
  await insertRows(trx, 'ownMedia', ownMedia);
  await renewCatalogId(trx);
}

// A file that is in the store already may belong to a database that is still in use.
async function claimNewMedia({ db, files, now }, mediaNames) {
  const alreadyStored = new Set();
  for await (const { name } of files.list()) alreadyStored.add(recordNameOf(name));
  await claimMedia(db, { names: mediaNames.filter((name) => !alreadyStored.has(name)), now: now() });
}

async function deleteAgain(context, deletedUsers) {
  let count = 0;
  for (const batch of inBatches(deletedUsers, IDS_PER_QUERY)) {
    const ids = batch.map(({ id }) => id);
    const alive = context.db.selectFrom('users').select('id').where('deletedAt', 'is', null);
    for (const { id } of await alive.where('id', 'in', ids).execute()) {
      await deleteAccount(context, { userId: id, deleteReviews: false });
      count += 1;
    }
  }
  return count;
}

/**
 * Replaces the database and media with a backup's, wholly or not at all. Accounts that the replaced data knew as
 * deleted are deleted again. `takeOver` makes the backup's files this database's own, even if another stored them.
 * Returns what `verifyArchive` found, and the count `deletedAgain`.
 */
export async function restore(context, { file, overwrite = false, takeOver = false }) {
  const { db, engine, files } = context;
  const tables = await describeTables();
  await assertReplaceable(context, { tables, overwrite });
  const { mediaNames, ...archive } = await verifyArchive(file);
  const deletedUsers = await db.selectFrom('users').select('id').where('deletedAt', 'is not', null).execute();

  await claimNewMedia(context, mediaNames);
  try {
    const source = {
      engine,
      file,
      migrations: archive.migrations,
      tables,
      mediaWriter: createMediaWriter(files),
    };
    await db.transaction().execute(async (trx) => {
      await replaceData(trx, source);
      if (takeOver) await claimMedia(trx, { names: mediaNames, now: context.now() });
    });
  } finally {
    // Files were only added so far. Whichever data the database now holds, the other's files go.
    await removeUnrecordedMedia(context);
  }
  const deletedAgain = await deleteAgain(context, deletedUsers);
  await engine.analyze(tables.map(({ name }) => name));
  return { ...archive, deletedAgain };
}
