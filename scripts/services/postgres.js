import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chown, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './freePort.js';

const run = promisify(execFile);
const DEBIAN_FOLDER = '/usr/lib/postgresql';

// Debian keeps the server's programs off the PATH.
async function programsFolder() {
  if (!existsSync(DEBIAN_FOLDER)) return '';
  const versions = (await readdir(DEBIAN_FOLDER)).map(Number);
  return path.join(DEBIAN_FOLDER, String(Math.max(...versions)), 'bin');
}

// PostgreSQL refuses to run as root.
async function unprivilegedAccount() {
  if (process.getuid?.() !== 0) return null;
  const [uid, gid] = await Promise.all(
    ['-u', '-g'].map(async (flag) => Number((await run('id', [flag, 'postgres'])).stdout)),
  );
  return { uid, gid };
}

/**
 * Starts a throwaway PostgreSQL server on a free loopback port. It keeps its files under `parent`, and syncs
 * them only if `durable`.
 */
export async function startPostgres({ durable = false, parent = tmpdir() } = {}) {
  const [programs, account, port] = await Promise.all([programsFolder(), unprivilegedAccount(), freePort()]);
  const folder = await mkdtemp(path.join(parent, 'skincare-postgres-'));
  if (account) await chown(folder, account.uid, account.gid);

  const call = (program, ...options) =>
    run(path.join(programs, program), ['-D', folder, ...options], { ...account, cwd: folder });
  const options = `-h 127.0.0.1 -p ${port} -k ${folder} -c max_connections=300 -c fsync=${durable}`;
  const control = (...command) =>
    call('pg_ctl', '--wait', '--log', path.join(folder, 'server.log'), '-o', options, ...command);

  await call('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  await control('start');

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    restart: (mode = 'fast') => control('--mode', mode, 'restart'),
    async stop() {
      await control('--mode', 'immediate', 'stop');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
