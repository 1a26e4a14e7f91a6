import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { CamelCasePlugin, Kysely } from 'kysely';
import { postgresEngine } from './postgres.js';
import { sqliteEngine } from './sqlite.js';

const TRANSACTION_TRIES = 4;

/**
 * PostgreSQL when `DATABASE_URL` is set, otherwise a SQLite file in `DATA_DIR`. Beside its dialect, an engine has
 * `claim()` (whether this process is the database's only user), `forgetErased(db)` and `analyze(tables)`.
 */
export function chooseEngine({ DATABASE_URL, DATA_DIR }, log) {
  if (DATABASE_URL) return postgresEngine(DATABASE_URL, log);
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  return sqliteEngine(path.join(DATA_DIR, 'skincare.sqlite'));
}

/**
 * Kysely on an engine. Both engines store times as ISO text, flags as 0 or 1 and lists as JSON text,
 * so a query and its rows are the same on either.
 */
export function openDatabase(engine) {
  const db = new Kysely({ dialect: engine.dialect, plugins: [new CamelCasePlugin()] });

  /** Runs `work(trx)` in a transaction, again if it lost a deadlock: it must touch nothing but `trx`. */
  async function transact(work, triesLeft = TRANSACTION_TRIES) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (triesLeft === 1 || !engine.shouldRetry(error)) throw error;
      return transact(work, triesLeft - 1);
    }
  }

  async function close() {
    await db.destroy();
    await engine.close();
  }

  return { db, engine, transact, close };
}
