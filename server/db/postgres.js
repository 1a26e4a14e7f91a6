import { randomUUID } from 'node:crypto';
import { CompiledQuery, PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;
// Writes, slow reads and the offline copy's builder cannot take all the shared connections, and look-ups have their own.
const CONNECTIONS = { shared: 10, writes: 5, slowReads: 3, lookUps: 4 };
const LIMIT_LOCK_WAITS = CompiledQuery.raw("set lock_timeout = '5s'");
const APPLICATION = 'skincare-verify';
const DEADLOCK = '40P01';
const LOCK_NOT_AVAILABLE = '55P03';
const UNIQUE_VIOLATION = '23505';

const OTHER_PROCESSES = `
  select 1 from pg_stat_activity
  where datname = current_database()
    and application_name like '${APPLICATION} %'
    and application_name <> current_setting('application_name')`;

/** The PostgreSQL engine. A server (`isServing`) does not wait long for a lock. */
export function postgresEngine(connectionString, { log, isServing = false }) {
  // Counts and averages otherwise arrive as strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const applicationName = `${APPLICATION} ${randomUUID()}`;
  // An unheard 'error' event would end the process when the database restarts.
  const noteLostConnection = (error) => log.warn({ code: error.code }, 'database connection lost');

  const createPool = (max) =>
    new pg.Pool({
      connectionString,
      types,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      // One named connection stays open, which is how a restore sees an idle server.
      application_name: applicationName,
      min: 1,
      max,
    })
      .on('error', noteLostConnection)
      .on('connect', (client) => client.on('error', noteLostConnection));
  const pool = createPool(CONNECTIONS.shared);
  const lookUps = createPool(CONNECTIONS.lookUps);
  let preparedCount = 0;

  return {
    name: 'postgres',
    dialect: new PostgresDialect({
      pool: { connect: () => pool.connect(), end: async () => {} },
      onCreateConnection: isServing ? (connection) => connection.executeQuery(LIMIT_LOCK_WAITS) : undefined,
    }),
    writesAtOnce: isServing ? CONNECTIONS.writes : undefined,
    slowReadsAtOnce: CONNECTIONS.slowReads,
    // Keys sort by their bytes, as in SQLite, whatever the database's locale.
    types: { key: 'text collate "C"', real: 'double precision', long: 'bigint', clustered: '' },
    prepare(text) {
      const name = `read_${(preparedCount += 1)}`;
      return async (values) => (await lookUps.query({ name, text, values, rowMode: 'array' })).rows;
    },
    shouldRetry: (error) => error.code === DEADLOCK,
    isBusy: (error) => error.code === LOCK_NOT_AVAILABLE,
    claim: async () => (await pool.query(OTHER_PROCESSES)).rowCount === 0,
    forgetErased() {},
    expectBulkWrites() {},
    analyze: (tables) => pool.query(`analyze ${tables.map(pg.escapeIdentifier).join(', ')}`),
    isUniqueViolation: (error) => error.code === UNIQUE_VIOLATION,
    close: () => Promise.all([pool.end(), lookUps.end()]),
  };
}
