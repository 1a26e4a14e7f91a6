import { randomUUID } from 'node:crypto';
import { mkdir, open, opendir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Media files in one folder. `s3Files` has the same methods. */
export async function diskFiles(folder) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const pathOf = (name) => path.join(folder, name);

  async function syncFolder() {
    // Windows cannot flush a folder, and journals the rename itself.
    if (process.platform === 'win32') return;
    const handle = await open(folder);
    await handle.sync().finally(() => handle.close());
  }

  return {
    /** Stores a buffer or stream. The file is whole and on disk, or absent. */
    async put(name, content) {
      const partial = pathOf(`${randomUUID()}.partial`);
      try {
        await writeFile(partial, content, { flush: true });
        await rename(partial, pathOf(name));
        await syncFolder();
      } finally {
        await rm(partial, { force: true });
      }
    },

    /** A stream of the file, or of its bytes from `start` to `end` inclusive. */
    async read(name, range) {
      return (await open(pathOf(name))).createReadStream(range);
    },

    remove: (name) => rm(pathOf(name), { force: true }),

    async *list() {
      for await (const { name } of await opendir(folder)) {
        const details = await stat(pathOf(name)).catch(() => null);
        if (details) yield { name, byteSize: details.size, modifiedAt: details.mtime.toISOString() };
      }
    },
  };
}
