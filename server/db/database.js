import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { CamelCasePlugin, Kysely } from 'kysely';
import { OperatorError } from '../errors.js';
import { createGate } from './gate.js';
import { postgresEngine } from './postgres.js';
import { sqliteEngine } from './sqlite.js';

const TRANSACTION_TRIES = 4;
const WRITE_WAIT_MS = 5000;
const SLOW_READ_WAIT_MS = 1000;

/**
 * PostgreSQL when `DATABASE_URL` is set, otherwise a SQLite file in `DATA_DIR`. Beside its dialect, an engine has
 * `claim()` (whether this process is the database's only user), `forgetErased()`, `expectBulkWrites()` and
 * `analyze(tables)`.
 */
export function chooseEngine({ DATABASE_URL, DATA_DIR }, log, { isServing, ifMissing = 'create' } = {}) {
  if (DATABASE_URL) return postgresEngine(DATABASE_URL, { log, isServing });
  const file = path.join(DATA_DIR, 'skincare.sqlite');
  if (ifMissing === 'create') mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  else if (!existsSync(file)) {
    if (ifMissing === 'imagine') return sqliteEngine(':memory:');
    throw new OperatorError(`There is no database at ${file}. Check DATA_DIR or DATABASE_URL.`);
  }
  return sqliteEngine(file, { isServing });
}

/**
 * Kysely on an engine. Both engines store times as ISO text, flags as 0 or 1 and lists as JSON text,
 * so a query and its rows are the same on either.
 */
export function openDatabase(engine) {
  const db = new Kysely({ dialect: engine.dialect, plugins: [new CamelCasePlugin()] });
  const writes = createGate({ atOnce: engine.writesAtOnce ?? Infinity, waitLimitMs: WRITE_WAIT_MS });
  const slowReads = createGate({ atOnce: engine.slowReadsAtOnce, waitLimitMs: SLOW_READ_WAIT_MS });

  /** Runs `work(trx)` in a transaction, again if it lost a deadlock: it must touch nothing but `trx`. */
  async function transact(work, triesLeft = TRANSACTION_TRIES) {
    try {
      return await writes.run(() => db.transaction().execute(work));
    } catch (error) {
      if (triesLeft === 1 || !engine.shouldRetry(error)) throw error;
      return transact(work, triesLeft - 1);
    }
  }

  /**
   * Runs `work(snapshot)`, a read that may be slow, on the database as of one moment. Few run at once, so that
   * other calls always find a connection, and one that cannot start soon is refused as `busy`.
   */
  const readSlowly = (work) =>
    slowReads.run(() =>
      db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work),
    );

  async function close() {
    await db.destroy();
    await engine.close();
  }

  return { db, engine, transact, readSlowly, close };
}
