import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { OperatorError } from '../errors.js';

const BUSY_TIMEOUT_MS = 5000;
const ROW_LOCKS = new Set(['ForUpdate', 'ForNoKeyUpdate', 'ForShare', 'ForKeyShare', 'SkipLocked']);
const OPENING_PAUSE_MS = 20;

const isBusy = (error) => String(error.code).startsWith('SQLITE_BUSY');

// A transaction that takes the write lock late fails at once if another process wrote in between.
class ImmediateDriver extends SqliteDriver {
  async beginTransaction(connection, { accessMode }) {
    await connection.executeQuery(
      CompiledQuery.raw(accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }
}

// That write lock already excludes every other writer, so a query's row locks have nothing left to do.
class LockFreeCompiler extends SqliteQueryCompiler {
  visitSelectModifier(node) {
    if (!ROW_LOCKS.has(node.modifier)) super.visitSelectModifier(node);
  }
}

// Migrations then run inside one transaction, which makes two processes that start together safe.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class Dialect extends SqliteDialect {
  constructor(database) {
    super({ database });
    this.createDriver = () => new ImmediateDriver({ database });
    this.createQueryCompiler = () => new LockFreeCompiler();
    this.createAdapter = () => new TransactionalAdapter();
  }
}

// SQLite does not wait its turn for this change, so one of two processes that start together is refused.
function enterWalMode(connection) {
  for (const giveUpAt = Date.now() + BUSY_TIMEOUT_MS; ;) {
    try {
      return connection.pragma('journal_mode = WAL');
    } catch (error) {
      if (!isBusy(error) || Date.now() > giveUpAt) throw error;
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, OPENING_PAUSE_MS);
    }
  }
}

function openWriter(file) {
  try {
    const connection = new Database(file, { timeout: BUSY_TIMEOUT_MS });
    enterWalMode(connection);
    return connection;
  } catch (error) {
    if (!(error instanceof Database.SqliteError)) throw error;
    const advice = isBusy(error) ? ' A restore may be running.' : '';
    throw new OperatorError(`Cannot open ${file}: ${error.message}.${advice}`);
  }
}

// A statement on the writer's connection would see the rows of a transaction that is still open.
function openReader(file) {
  const connection = new Database(file, { readonly: true, timeout: BUSY_TIMEOUT_MS });
  // Enough for the barcode index of a million products.
  connection.pragma('cache_size = -64000');
  return connection;
}

// Waiting for a lock stops the whole process.
function withoutWaiting(connection, work) {
  connection.pragma('busy_timeout = 0');
  try {
    return work();
  } finally {
    connection.pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
  }
}

// Every open connection holds a shared lock on the file. The exclusive one is kept until this one closes.
function lockOthersOut(connection) {
  connection.pragma('locking_mode = EXCLUSIVE');
  try {
    withoutWaiting(connection, () => connection.exec('begin immediate; commit'));
    return true;
  } catch (error) {
    connection.pragma('locking_mode = NORMAL');
    if (isBusy(error)) return false;
    throw error;
  }
}

/** The SQLite engine, on a file or on `:memory:`. */
export function sqliteEngine(file) {
  const writer = openWriter(file);
  writer.pragma('synchronous = FULL');
  writer.pragma('foreign_keys = ON');
  writer.pragma('secure_delete = ON');
  writer.pragma('cache_size = -32000');
  writer.pragma('journal_size_limit = 67108864');
  // Opened on first use, so that a restore does not find it in its way.
  let reader = writer.memory ? writer : undefined;
  const statements = new LRUCache({ max: 300, memoMethod: (sql) => writer.prepare(sql) });

  return {
    name: 'sqlite',
    dialect: new Dialect({
      prepare: (sql) => statements.memo(sql),
      close() {},
      get inTransaction() {
        return writer.inTransaction;
      },
    }),
    types: { key: 'text', real: 'real', long: 'integer', clustered: 'without rowid' },
    prepare(sql) {
      reader ??= openReader(file);
      const statement = reader.prepare(sql).raw();
      return (parameters) => statement.all(parameters);
    },
    shouldRetry: () => false,
    isBusy,
    claim: () => lockOthersOut(writer),
    // The write-ahead log keeps earlier copies of pages, erased rows included, until it is emptied.
    forgetErased: (db) =>
      db
        .connection()
        .execute(async () => withoutWaiting(writer, () => writer.pragma('wal_checkpoint(TRUNCATE)'))),
    // The queries are written for the plans that SQLite picks without statistics.
    analyze() {},
    isUniqueViolation: (error) =>
      ['SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(error.code),
    close() {
      reader?.close();
      writer.close();
    },
  };
}
