import Database from 'better-sqlite3';
import { OperatorError } from '../errors.js';
import { createGate } from './gate.js';
import { BUSY_TIMEOUT_MS, connect, isBusy } from './sqliteConnection.js';
import { Dialect } from './sqliteDialect.js';
import { connectOnThread } from './sqliteThread.js';

// Beside the slow reads, one thread can build the offline copy and one is left for everything else.
const SLOW_READS = 2;
const READER_THREADS = SLOW_READS + 2;
// The look-up's is enough for the barcode index of a million products.
const CACHE_MB = { writer: 32, lookUp: 64, reader: 4 };

function connectOrExplain(options) {
  try {
    return connect(options);
  } catch (error) {
    if (!(error instanceof Database.SqliteError)) throw error;
    const advice = isBusy(error) ? ' A restore may be running.' : '';
    throw new OperatorError(`Cannot open ${options.file}: ${error.message}.${advice}`);
  }
}

// Lends each connection to one caller at a time, and opens another only when all are in use.
function createPool({ size, open, waitLimitMs }) {
  const gate = createGate({ atOnce: size, waitLimitMs });
  const opened = new Set();
  const idle = [];

  return {
    async borrow() {
      const leave = await gate.enter();
      const connection = idle.pop() ?? open();
      opened.add(connection);
      function giveBack() {
        idle.push(connection);
        leave();
      }
      return { connection, giveBack };
    },

    close: () => Promise.all([...opened].map((connection) => connection.close())),
  };
}

/**
 * The SQLite engine, on a file or on `:memory:`. A command does everything on one connection. In a server
 * (`isServing`), only prepared look-ups run on the event loop: one thread writes and waits for locks, and others read.
 */
export function sqliteEngine(file, { isServing = false } = {}) {
  const writing = { file, cacheMb: CACHE_MB.writer };
  const reading = { file, cacheMb: CACHE_MB.reader, readonly: true };
  const local = connectOrExplain(writing);
  if (isServing) local.close();
  const writer = isServing ? connectOnThread(writing) : local;

  const waitLimitMs = isServing ? BUSY_TIMEOUT_MS : Infinity;
  const writers = createPool({ size: 1, open: () => writer, waitLimitMs });
  const readers = isServing
    ? createPool({ size: READER_THREADS, open: () => connectOnThread(reading), waitLimitMs })
    : writers;
  // A look-up on the writer's connection would see the rows of a transaction that is still open.
  // Its own is opened on first use, so that a restore does not find it in its way.
  let lookUps = file === ':memory:' ? local : undefined;

  async function withWriter(work) {
    const { connection, giveBack } = await writers.borrow();
    try {
      return await work(connection);
    } finally {
      giveBack();
    }
  }

  return {
    name: 'sqlite',
    dialect: new Dialect(({ onlyReads }) => (onlyReads ? readers : writers).borrow()),
    types: { key: 'text', real: 'real', long: 'integer', clustered: 'without rowid' },
    slowReadsAtOnce: SLOW_READS,
    prepare(sql) {
      lookUps ??= connect({ ...reading, cacheMb: CACHE_MB.lookUp });
      const statement = lookUps.database.prepare(sql).raw();
      return (parameters) => statement.all(parameters);
    },
    shouldRetry: () => false,
    isBusy,
    claim: () => withWriter((connection) => connection.lockOthersOut()),
    // The write-ahead log keeps earlier copies of pages, erased rows included, until it is emptied.
    forgetErased: () => withWriter((connection) => connection.emptyLog()),
    expectBulkWrites: () => writer.expectBulkWrites(),
    // The queries are written for the plans that SQLite picks without statistics.
    analyze() {},
    isUniqueViolation: (error) =>
      ['SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(error.code),
    async close() {
      lookUps?.close();
      if (isServing) await readers.close();
      // Last, because only a writer can fold the write-ahead log into the file as it closes.
      await writer.close();
    },
  };
}
