import { DEFAULT_CONFIG } from '../../domain/config.js';

/** The remote config. It is read afresh each time, so a change reaches every instance at once. */
export async function readConfig(db) {
  const rows = await db.selectFrom('config').selectAll().execute();
  return { ...DEFAULT_CONFIG, ...Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.value)])) };
}

export async function saveConfig(trx, changes) {
  for (const [name, setting] of Object.entries(changes)) {
    const value = JSON.stringify(setting);
    await trx
      .insertInto('config')
      .values({ name, value })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
      .execute();
  }
}
