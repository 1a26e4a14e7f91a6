import { randomUUID } from 'node:crypto';
import { PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;
const APPLICATION = 'skincare-verify';
const DEADLOCK = '40P01';
const UNIQUE_VIOLATION = '23505';

const OTHER_PROCESSES = `
  select 1 from pg_stat_activity
  where datname = current_database()
    and application_name like '${APPLICATION} %'
    and application_name <> current_setting('application_name')`;

/** The PostgreSQL engine. */
export function postgresEngine(connectionString, log) {
  // Counts and averages otherwise arrive as strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    // One named connection stays open, which is how a restore sees an idle server.
    application_name: `${APPLICATION} ${randomUUID()}`,
    min: 1,
  });
  // An unheard 'error' event would end the process when the database restarts.
  const noteLostConnection = (error) => log.warn({ code: error.code }, 'database connection lost');
  pool.on('error', noteLostConnection);
  pool.on('connect', (client) => client.on('error', noteLostConnection));
  let preparedCount = 0;

  return {
    name: 'postgres',
    dialect: new PostgresDialect({ pool: { connect: () => pool.connect(), end: async () => {} } }),
    // Keys sort by their bytes, as in SQLite, whatever the database's locale.
    types: { key: 'text collate "C"', real: 'double precision', long: 'bigint', clustered: '' },
    prepare(text) {
      const name = `read_${(preparedCount += 1)}`;
      return async (values) => (await pool.query({ name, text, values, rowMode: 'array' })).rows;
    },
    shouldRetry: (error) => error.code === DEADLOCK,
    isBusy: () => false,
    claim: async () => (await pool.query(OTHER_PROCESSES)).rowCount === 0,
    forgetErased() {},
    analyze: (tables) => pool.query(`analyze ${tables.map(pg.escapeIdentifier).join(', ')}`),
    isUniqueViolation: (error) => error.code === UNIQUE_VIOLATION,
    close: () => pool.end(),
  };
}
