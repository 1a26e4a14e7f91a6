import { execFile } from 'node:child_process';
import { createReadStream } from 'node:fs';
import { mkdtemp, rm, statfs, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const SIZE_BYTES = 256 * 1024 * 1024;

const limitFileSize = (pids, limit) =>
  Promise.all(pids.map((pid) => run('prlimit', [`--pid=${pid}`, `--fsize=${limit}:`])));

/**
 * A folder that can run out of space without harm to the machine: a tmpfs where mounting is allowed.
 * Elsewhere `fill(pids)` stops those processes from writing to any file.
 */
export async function createSmallDisk() {
  const folder = await mkdtemp(path.join(tmpdir(), 'skincare-disk-'));
  const ballast = path.join(folder, 'ballast');
  const mounting = run('mount', ['-t', 'tmpfs', '-o', `size=${SIZE_BYTES}`, 'tmpfs', folder]);
  const isMounted = await mounting.then(
    () => true,
    () => false,
  );
  if (!isMounted) await run('chmod', ['755', folder]);

  async function fillMount() {
    const { blocks, bsize } = await statfs(folder);
    if (blocks * bsize > SIZE_BYTES) throw new Error(`${folder} is not the small disk.`);
    const zeros = createReadStream('/dev/zero', { end: SIZE_BYTES, highWaterMark: 4 * 1024 * 1024 });
    await writeFile(ballast, zeros).catch((error) => error.code === 'ENOSPC' || Promise.reject(error));
  }

  return {
    folder,
    kind: isMounted ? 'tmpfs' : 'file-size limit',
    fill: (pids) => (isMounted ? fillMount() : limitFileSize(pids, 1)),
    free: (pids) => (isMounted ? rm(ballast) : limitFileSize(pids, 'unlimited')),
    async remove() {
      if (isMounted) await run('umount', ['--lazy', folder]);
      await rm(folder, { recursive: true, force: true });
    },
  };
}
