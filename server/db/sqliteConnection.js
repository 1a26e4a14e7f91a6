import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { rowMaker } from './rows.js';

export const BUSY_TIMEOUT_MS = 5000;
const CHANGES_TABLES = /^\s*(alter|drop) /im;
const OPENING_PAUSE_MS = 20;
// Long enough for the server's own reads to end, and too short to hold writes up behind a backup.
const CHECKPOINT_WAIT_MS = 250;

export const isBusy = (error) => String(error.code).startsWith('SQLITE_BUSY');

// SQLite does not wait for this change's lock, so it would refuse one of two processes that start together.
function enterWalMode(database) {
  for (const giveUpAt = Date.now() + BUSY_TIMEOUT_MS; ;) {
    try {
      return database.pragma('journal_mode = WAL');
    } catch (error) {
      if (!isBusy(error) || Date.now() > giveUpAt) throw error;
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, OPENING_PAUSE_MS);
    }
  }
}

// Returns a function that runs the statement and gives Kysely's form of the result.
function prepare(database, sql) {
  const statement = database.prepare(sql);
  if (!statement.reader) {
    return (parameters) => {
      const { changes, lastInsertRowid } = statement.run(parameters);
      return { rows: [], numAffectedRows: BigInt(changes), insertId: BigInt(lastInsertRowid) };
    };
  }
  // better-sqlite3 is slower at making row objects than `rowMaker` is.
  const columns = statement.raw().columns();
  const toRow = rowMaker(columns.map(({ name }) => name));
  return (parameters) => ({ rows: statement.all(parameters).map(toRow) });
}

/** One connection to a SQLite file. Its methods block the thread that calls them, also while they wait for a lock. */
export function connect({ file, readonly = false, cacheMb }) {
  const database = new Database(file, { readonly, timeout: BUSY_TIMEOUT_MS });
  if (!readonly) enterWalMode(database);
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  database.pragma(`cache_size = -${cacheMb * 1000}`);
  database.pragma('journal_size_limit = 67108864');
  const statements = new LRUCache({ max: 300, memoMethod: (sql) => prepare(database, sql) });

  function waitingAtMost(milliseconds, work) {
    database.pragma(`busy_timeout = ${milliseconds}`);
    try {
      return work();
    } finally {
      database.pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
    }
  }

  return {
    database,

    /** Runs a statement, and returns Kysely's form of its result. */
    execute({ sql, parameters = [], isInTransaction }) {
      // After some errors, such as a full disk, SQLite rolls back by itself. What follows must not commit alone.
      if (isInTransaction && !database.inTransaction) {
        if (sql === 'rollback') return { rows: [] };
        throw new Error('SQLite has already rolled this transaction back.');
      }
      // Prepared statements remember their columns' names.
      if (CHANGES_TABLES.test(sql)) statements.clear();
      return statements.memo(sql)(parameters);
    },

    /** Whether no other connection is open. If so, none can open until this one closes. */
    lockOthersOut() {
      database.pragma('locking_mode = EXCLUSIVE');
      try {
        waitingAtMost(0, () => database.exec('begin immediate; commit'));
        return true;
      } catch (error) {
        database.pragma('locking_mode = NORMAL');
        if (isBusy(error)) return false;
        throw error;
      }
    },

    /** Empties the write-ahead log, unless a long read still needs it. */
    emptyLog: () => waitingAtMost(CHECKPOINT_WAIT_MS, () => database.pragma('wal_checkpoint(TRUNCATE)')),

    /** Otherwise a statement of many rows keeps its undo journal in a file, and each commit is copied at once. */
    expectBulkWrites() {
      database.pragma('temp_store = MEMORY');
      database.pragma('wal_autocheckpoint = 16000');
    },

    close: () => void database.close(),
  };
}
