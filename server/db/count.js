import { sql } from 'kysely';

/** How many rows a query finds. Give it a `limit` to stop counting there. */
export async function countRows(db, query) {
  const rows = query.select(sql.lit(1).as('one')).as('counted');
  const { count } = await db.selectFrom(rows).select(db.fn.countAll().as('count')).executeTakeFirst();
  return count;
}
