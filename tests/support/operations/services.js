import { startPostgres } from '../../../scripts/services/postgres.js';
import { CLI, startProcess } from '../cli.js';

// Whatever a server prints counts as its log.
const JOIN_OUTPUTS = 'data:text/javascript,process.stderr.write = process.stdout.write.bind(process.stdout)';

/** Starts a PostgreSQL server, on which `installationFor` then makes its databases. */
export async function providePostgres(options) {
  const postgres = await startPostgres(options);
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres;
}

/** Starts `serve` on an installation, until that is removed: `{ origin, pid, lines, stop(signal) }`. */
export async function serve({ environment, beforeRemoval }, settings) {
  const server = await startProcess(['--import', JOIN_OUTPUTS, CLI, 'serve'], {
    ...environment,
    ...settings,
  });
  beforeRemoval(() => server.stop('SIGKILL'));
  return server;
}
