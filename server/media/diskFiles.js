import { mkdir, open, opendir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { isMissingFile } from './fileNames.js';
import { writeWholeFile } from './wholeFile.js';

/** Media files in one folder. `s3Files` has the same methods. */
export async function diskFiles(folder) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const pathOf = (name) => path.join(folder, name);

  return {
    /** Stores a buffer or stream. The file is whole and on disk, or absent. */
    put: (name, content) => writeWholeFile(pathOf(name), content),

    /** A stream of the file, or of its bytes from `start` to `end` inclusive. */
    async read(name, range) {
      return (await open(pathOf(name))).createReadStream(range);
    },

    has: (name) =>
      stat(pathOf(name)).then(Boolean, (error) => (isMissingFile(error) ? false : Promise.reject(error))),

    remove: (name) => rm(pathOf(name), { force: true }),

    /** Removes what a crash left half written before that time. */
    async removeUnfinished(before) {
      for await (const { name } of await opendir(folder)) {
        const details = name.endsWith('.partial') && (await stat(pathOf(name)).catch(() => null));
        if (details && details.mtime.toISOString() < before) await rm(pathOf(name), { force: true });
      }
    },

    async *list() {
      for await (const entry of await opendir(folder)) if (entry.isFile()) yield { name: entry.name };
    },
  };
}
