// Under both engines' limits on bound values: 32,766 in SQLite and 65,535 in PostgreSQL.
const VALUES_PER_STATEMENT = 10_000;

/** `items` in slices of at most `size`. */
export function* inBatches(items, size) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Inserts any number of rows that have the same columns. `finish` may add an `onConflict` clause. */
export async function insertRows(trx, table, rows, finish = (insert) => insert) {
  if (rows.length === 0) return;
  const rowsPerStatement = Math.floor(VALUES_PER_STATEMENT / Object.keys(rows[0]).length);
  for (const batch of inBatches(rows, rowsPerStatement)) {
    await finish(trx.insertInto(table).values(batch)).execute();
  }
}
