import { randomUUID } from 'node:crypto';
import { open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

async function syncFolder(folder) {
  // Windows cannot flush a folder, and journals the rename itself.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Writes a buffer or stream under a temporary name, so that `file` is whole and on disk, or as it was. */
export async function writeWholeFile(file, content, options) {
  const folder = path.dirname(file);
  const partial = path.join(folder, `${randomUUID()}.partial`);
  try {
    await writeFile(partial, content, { ...options, flush: true });
    await rename(partial, file);
    await syncFolder(folder);
  } finally {
    await rm(partial, { force: true });
  }
}
