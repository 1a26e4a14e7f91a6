const FLAGGED_TABLES = ['products', 'sellers', 'articles', 'videos'];

async function someHasRows(queries) {
  for (const query of queries) if (await query.select('id').limit(1).executeTakeFirst()) return true;
  return false;
}

/** Whether the database has no content, and has never had samples loaded or removed. */
export async function isUntouched(db) {
  return !(await someHasRows(
    ['sampleState', 'categories', ...FLAGGED_TABLES].map((table) => db.selectFrom(table)),
  ));
}

/** Whether any sample record, or the sample moderator, is still there. */
export function holdsSamples(db) {
  return someHasRows([
    db.selectFrom('sampleState').where('isLoaded', '=', 1),
    ...FLAGGED_TABLES.map((table) => db.selectFrom(table).where('isSample', '=', 1)),
  ]);
}
