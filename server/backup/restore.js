import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { renewCatalogId } from '../catalogCopy/feed.js';
import { insertRows } from '../db/batches.js';
import { countRows } from '../db/count.js';
import { MIGRATION_NAMES, repeatMigrations } from '../db/migrate.js';
import { OperatorError } from '../errors.js';
import { fileNamesOf, isPhoto, removeUnrecordedFiles } from '../media/store.js';
import { readContents, verifyArchive } from './contents.js';
import { describeTables } from './schema.js';

const PHOTOS_AT_ONCE = 8;

async function assertReplaceable({ db, engine }, { tables, overwrite }) {
  if (!(await engine.claim())) {
    throw new OperatorError('A server or another command is using this database. Stop it, then restore.');
  }
  if (overwrite) return;
  for (const { name, seededRows } of tables) {
    if ((await countRows(db, db.selectFrom(name).limit(seededRows + 1))) > seededRows) {
      throw new OperatorError(
        'This database already holds data. Add --overwrite to replace it with the backup.',
      );
    }
  }
}

// A few photos are stored at once, since each waits on a flush or a round trip. A video is streamed.
function createMediaWriter(files) {
  const names = [];
  const photos = [];

  async function flush() {
    const results = await Promise.allSettled(
      photos.splice(0).map(({ name, bytes }) => files.put(name, bytes)),
    );
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }

  async function add({ name, size, content }) {
    names.push(name);
    if (!isPhoto(name)) return files.put(name, Readable.from(content, { objectMode: false }), size);
    if (photos.push({ name, bytes: await buffer(content) }) === PHOTOS_AT_ONCE) await flush();
  }

  return { names, add, flush };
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
  await renewCatalogId(trx);
}

/** Replaces the database and media with a backup's, wholly or not at all. Returns what `verifyArchive` found. */
export async function restore(context, { file, overwrite = false }) {
  const { db, engine, files } = context;
  const tables = await describeTables();
  await assertReplaceable(context, { tables, overwrite });
  const archive = await verifyArchive(file);

  const formerMedia = await db.selectFrom('media').select('name').execute();
  const alreadyStored = new Set();
  for await (const { name } of files.list()) alreadyStored.add(name);
  const mediaWriter = createMediaWriter(files);

  try {
    const { migrations } = archive;
    await db
      .transaction()
      .execute((trx) => replaceData(trx, { engine, file, migrations, tables, mediaWriter }));
  } finally {
    // Files were only added so far. Whichever data the database now holds, the other's files go.
    const added = mediaWriter.names.filter((name) => !alreadyStored.has(name));
    await removeUnrecordedFiles(context, [...added, ...formerMedia.flatMap(({ name }) => fileNamesOf(name))]);
  }
  await engine.analyze(tables.map(({ name }) => name));
  return archive;
}
