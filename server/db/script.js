import { sql } from 'kysely';

/** Runs SQL statements that each end with a semicolon at the end of a line. */
export async function runScript(db, script) {
  const statements = script.split(/;$/m).filter((statement) => statement.trim());
  for (const statement of statements) await sql.raw(statement).execute(db);
}
