import { sql } from 'kysely';
import { countRows } from '../db/count.js';
import { openDatabase } from '../db/database.js';
import { migrate } from '../db/migrate.js';
import { sqliteEngine } from '../db/sqlite.js';

const rowsOf = async (db, query) => (await query.execute(db)).rows;

async function describeTable(db, name) {
  const columns = await rowsOf(db, sql`select name, pk from pragma_table_info(${name}) order by cid`);
  const references = await rowsOf(db, sql`select "table" from pragma_foreign_key_list(${name})`);
  const key = columns.filter(({ pk }) => pk > 0).sort((a, b) => a.pk - b.pk);
  if (key.length === 0) throw new Error(`Backups page through ${name} by its primary key, and it has none.`);
  return {
    name,
    columns: columns.map((column) => column.name),
    key: key.map((column) => column.name),
    parents: references.map(({ table }) => table),
    seededRows: await countRows(db, db.selectFrom(name)),
  };
}

function parentsFirst(tables) {
  if (tables.length === 0) return [];
  const isReady = ({ parents }) => !tables.some(({ name }) => parents.includes(name));
  const ready = tables.filter(isReady);
  if (ready.length === 0) {
    throw new Error(
      `Backups cannot order a circle of foreign keys among: ${tables.map(({ name }) => name)}.`,
    );
  }
  return [...ready, ...parentsFirst(tables.filter((table) => !isReady(table)))];
}

/**
 * The service's tables as they stand after a migration (by default the latest), parents first, under their
 * SQL names: `{ name, columns, key, seededRows }`. They are read from an empty database in memory, so the
 * answer is the same for both engines and leaves out any table that an operator keeps beside ours.
 */
export async function describeTables(migration) {
  const model = openDatabase(sqliteEngine(':memory:'));
  try {
    await migrate(model, migration);
    const db = model.db.withoutPlugins();
    const tables = (await db.introspection.getTables()).filter(({ isView }) => !isView);
    return parentsFirst(await Promise.all(tables.map(({ name }) => describeTable(db, name))));
  } finally {
    await model.close();
  }
}

/** A table's rows in key order, `pageSize` at a time. `db` must not rename columns. */
export async function* readPages(db, { name, columns, key }, pageSize) {
  const first = key
    .reduce((query, column) => query.orderBy(column), db.selectFrom(name).select(columns))
    .limit(pageSize);
  const keyColumns = sql.join(key.map((column) => sql.ref(column)));
  const after = (row) => first.where(sql`(${keyColumns}) > (${sql.join(key.map((column) => row[column]))})`);
  for (let rows = await first.execute(); rows.length > 0; rows = await after(rows.at(-1)).execute())
    yield rows;
}

/** Whether any of `tables` has more rows than a new database does. */
export async function holdsData(db, tables) {
  for (const { name, seededRows } of tables) {
    if ((await countRows(db, db.selectFrom(name).limit(seededRows + 1))) > seededRows) return true;
  }
  return false;
}
