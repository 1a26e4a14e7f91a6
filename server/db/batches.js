import { PrimitiveValueListNode, ValuesNode, sql } from 'kysely';

// Far under both engines' limits on bound values, and small enough that SQLite's cache of statements stays small.
const VALUES_PER_STATEMENT = 2000;

/** `items` in slices of at most `size`. */
export function* inBatches(items, size) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

const perStatement = (rows) =>
  inBatches(rows, Math.floor(VALUES_PER_STATEMENT / Object.keys(rows[0] ?? [0]).length));

/** The rows of `queryFor(some)` for any number of `values`, which it gets a slice at a time. */
export async function selectInBatches(values, queryFor) {
  const results = [];
  for (const some of inBatches(values, VALUES_PER_STATEMENT)) results.push(await queryFor(some).execute());
  return results.flat();
}

/** Inserts any number of rows that have the same columns. `finish` may add an `onConflict` clause. */
export async function insertRows(trx, table, rows, finish = (insert) => insert) {
  for (const batch of perStatement(rows)) await finish(trx.insertInto(table).values(batch)).execute();
}

// Rows as a table called `given`. PostgreSQL takes bound values for text, so a first row of nulls lends them the
// types of `table`'s columns. Kysely's own node for a list of values spares building a node for each value.
function givenRows(table, rows) {
  const columns = Object.keys(rows[0]);
  const nulls = columns.map(
    (column) => sql`(select ${sql.ref(column)} from ${sql.table(table)} where false)`,
  );
  const lists = rows.map((row) => PrimitiveValueListNode.create(columns.map((column) => row[column])));
  const values = {
    toOperationNode: () => ValuesNode.create([sql`(${sql.join(nulls)})`.toOperationNode(), ...lists]),
  };
  return sql`with given (${sql.join(columns.map(sql.ref))}) as (${values})`;
}

/** Gives the row whose `key` column matches each of `rows` the values of its other columns, which are the same in all. */
export async function updateRows(trx, table, { key, rows }) {
  for (const batch of perStatement(rows)) {
    const settings = Object.keys(batch[0])
      .filter((column) => column !== key)
      .map((column) => sql`${sql.ref(column)} = ${sql.ref(`given.${column}`)}`);
    await sql`${givenRows(table, batch)} update ${sql.table(table)} set ${sql.join(settings)}
      from given where ${sql.ref(`${table}.${key}`)} = ${sql.ref(`given.${key}`)}`.execute(trx);
  }
}

/** Deletes the rows that match any of `keys`, which are objects with the same columns. */
export async function deleteRows(trx, table, keys) {
  for (const batch of perStatement(keys)) {
    const columns = sql.join(Object.keys(batch[0]).map(sql.ref));
    await sql`${givenRows(table, batch)} delete from ${sql.table(table)}
      where (${columns}) in (select ${columns} from given)`.execute(trx);
  }
}
