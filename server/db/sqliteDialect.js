import { SqliteAdapter, SqliteDialect, SqliteDriver, SqliteQueryCompiler } from 'kysely';

const ROW_LOCKS = new Set(['ForUpdate', 'ForNoKeyUpdate', 'ForShare', 'ForKeyShare', 'SkipLocked']);

// Kysely asks for a connection before it says what for. So it gets this, which borrows a real one for each
// transaction or lone statement: a reader if that only reads, and otherwise the writer.
class Borrower {
  constructor(borrow) {
    this.borrow = borrow;
  }

  async begin({ onlyReads }) {
    this.loan = await this.borrow({ onlyReads });
    // A transaction that takes the write lock late fails at once if another process wrote in between.
    await this.loan.connection.execute({ sql: onlyReads ? 'begin' : 'begin immediate' });
  }

  async executeQuery({ query, sql, parameters }) {
    if (this.loan) return this.loan.connection.execute({ sql, parameters, isInTransaction: true });
    const { connection, giveBack } = await this.borrow({ onlyReads: query.kind === 'SelectQueryNode' });
    try {
      return await connection.execute({ sql, parameters });
    } finally {
      giveBack();
    }
  }

  end() {
    this.loan?.giveBack();
    this.loan = undefined;
  }
}

class BorrowingDriver extends SqliteDriver {
  constructor(borrow) {
    super({});
    this.acquireConnection = async () => new Borrower(borrow);
  }

  async init() {}

  beginTransaction(borrower, { accessMode }) {
    return borrower.begin({ onlyReads: accessMode === 'read only' });
  }

  async releaseConnection(borrower) {
    borrower.end();
  }
}

// SQLite's one write lock already excludes every other writer, so a query's row locks have nothing left to do.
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

/** Kysely's dialect for SQLite. `borrow({ onlyReads })` resolves to `{ connection, giveBack }`. */
export class Dialect extends SqliteDialect {
  constructor(borrow) {
    super({});
    this.createDriver = () => new BorrowingDriver(borrow);
    this.createQueryCompiler = () => new LockFreeCompiler();
    this.createAdapter = () => new TransactionalAdapter();
  }
}
