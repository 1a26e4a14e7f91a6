import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';

const BUSY_TIMEOUT_MS = 5000;
const ROW_LOCKS = new Set(['ForUpdate', 'ForNoKeyUpdate', 'ForShare', 'ForKeyShare']);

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

/** The SQLite engine, on a file or on `:memory:`. */
export function sqliteEngine(file) {
  const writer = new Database(file, { timeout: BUSY_TIMEOUT_MS });
  writer.pragma('journal_mode = WAL');
  writer.pragma('synchronous = FULL');
  writer.pragma('foreign_keys = ON');
  writer.pragma('secure_delete = ON');
  writer.pragma('cache_size = -32000');
  writer.pragma('journal_size_limit = 67108864');
  // A statement on the writer's connection would see the rows of a transaction that is still open.
  const reader = writer.memory ? writer : new Database(file, { readonly: true, timeout: BUSY_TIMEOUT_MS });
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
      const statement = reader.prepare(sql).raw();
      return (parameters) => statement.all(parameters);
    },
    shouldRetry: () => false,
    isUniqueViolation: (error) =>
      ['SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(error.code),
    close() {
      reader.close();
      writer.close();
    },
  };
}
