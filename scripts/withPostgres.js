// Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL server.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './services/postgres.js';

const [command, ...commandArguments] = process.argv.slice(2);
const postgres = await startPostgres();
const { status } = spawnSync(command, commandArguments, {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
await postgres.stop();
process.exitCode = status ?? 1;
