import { sql } from 'kysely';

// Far under both engines' limits on bound values, and small enough that SQLite's cache of statements stays small.
const VALUES_PER_STATEMENT = 1024;
const FEW_ITEMS = 32;

/** `items` in slices of at most `size`. */
export function* inBatches(items, size) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

// Many items go in slices whose sizes are powers of two, so that the same few statements are prepared once and reused.
function* perStatement(items, valuesEach) {
  const fullSize = 2 ** Math.floor(Math.log2(VALUES_PER_STATEMENT / valuesEach));
  for (let start = 0, size = fullSize; start < items.length; start += size) {
    if (items.length > FEW_ITEMS) while (start + size > items.length) size /= 2;
    yield items.slice(start, start + size);
  }
}

const columnsOf = (rows) => Object.keys(rows[0] ?? {});

/** The rows of `queryFor(some)` for any number of `values`, which it gets a slice at a time. */
export async function selectInBatches(values, queryFor) {
  const results = [];
  for (const some of perStatement(values, 1)) results.push(await queryFor(some).execute());
  return results.flat();
}

// Building a statement takes longer than running it, so each size is built once, around blank rows, and then run with
// each slice's values. Those must come before any other values in the statement.
async function runForRows(trx, rows, statementFor) {
  const columns = columnsOf(rows);
  const blank = Object.fromEntries(columns.map((column) => [column, null]));
  const bySize = new Map();
  for (const slice of perStatement(rows, columns.length)) {
    if (!bySize.has(slice.length))
      bySize.set(slice.length, statementFor(slice.map(() => blank)).compile(trx));
    const statement = bySize.get(slice.length);
    const parameters = [...statement.parameters];
    let position = 0;
    for (const row of slice) for (const column of columns) parameters[position++] = row[column] ?? null;
    await trx.executeQuery({ ...statement, parameters });
  }
}

/** Inserts any number of rows that have the same columns. `finish` may add an `onConflict` clause. */
export const insertRows = (trx, table, rows, finish = (insert) => insert) =>
  runForRows(trx, rows, (slice) => finish(trx.insertInto(table).values(slice)));

// Runs `statement` with the rows as a table called `given`. PostgreSQL would take bound values for text, so a first
// row of nulls lends them the types of `table`'s columns.
function withGivenRows(trx, statement, { table, rows }) {
  const columns = columnsOf(rows).map(sql.ref);
  const nulls = columns.map((column) => sql`(select ${column} from ${sql.table(table)} where false)`);
  return runForRows(trx, rows, (slice) => {
    const lists = [nulls, ...slice.map(Object.values)].map((values) => sql`(${sql.join(values)})`);
    return sql`with given (${sql.join(columns)}) as (values ${sql.join(lists)}) ${statement}`;
  });
}

/** Updates each row of `table` whose `key` column matches one of `rows`, which all have the same columns. */
export function updateRows(trx, table, { key, rows }) {
  const given = (column) => sql.ref(`given.${column}`);
  const settings = columnsOf(rows)
    .filter((column) => column !== key)
    .map((column) => sql`${sql.ref(column)} = ${given(column)}`);
  const update = sql`update ${sql.table(table)} set ${sql.join(settings)}
    from given where ${sql.ref(`${table}.${key}`)} = ${given(key)}`;
  return withGivenRows(trx, update, { table, rows });
}

/** Deletes the rows of `table` that match any of `keys`, which are objects with the same columns. */
export function deleteRows(trx, table, keys) {
  const columns = sql.join(columnsOf(keys).map(sql.ref));
  const deletion = sql`delete from ${sql.table(table)} where (${columns}) in (select ${columns} from given)`;
  return withGivenRows(trx, deletion, { table, rows: keys });
}
