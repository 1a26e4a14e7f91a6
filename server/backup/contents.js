import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { MIGRATION_NAMES, assertKnownMigrations } from '../db/migrate.js';
import { OperatorError } from '../errors.js';
import { isMediaFileName, recordNameOf } from '../media/fileNames.js';
import { FORMAT, readArchive } from './archive.js';

const manifestSchema = z.object({ createdAt: z.iso.datetime(), migrations: z.array(z.string()).min(1) });
const pageSchema = z.object({ columns: z.array(z.string()), rows: z.custom(Array.isArray) });

function checkManifest(value) {
  if (value.format > FORMAT) {
    throw new OperatorError(
      'This backup was written by a newer release. Upgrade skincare-verify to restore it.',
    );
  }
  const manifest = manifestSchema.parse(value);
  assertKnownMigrations(manifest.migrations);
  if (manifest.migrations.some((name, index) => name !== MIGRATION_NAMES[index])) {
    throw new Error('its migrations are out of order');
  }
  return manifest;
}

/** What an archive holds, in order: `{ manifest }`, each `{ media }`, each `{ page }` and `{ totals }`. */
export async function* readContents(file) {
  for await (const { path, size, content } of readArchive(file)) {
    const [folder, name] = path.split('/');
    if (path === 'manifest.json') yield { manifest: checkManifest(await json(content)) };
    else if (path === 'totals.json') yield { totals: await json(content) };
    else if (folder === 'media' && isMediaFileName(name)) yield { media: { name, size, content } };
    else if (folder === 'tables') yield { page: { table: name, ...pageSchema.parse(await json(content)) } };
    else throw new Error('it holds a file that no backup has');
  }
}

async function tally(file) {
  const found = { rows: 0, files: 0 };
  const mediaNames = new Set();
  for await (const { media, page, ...summary } of readContents(file)) {
    if (media) found.files += 1;
    if (media) mediaNames.add(recordNameOf(media.name));
    if (page) found.rows += page.rows.length;
    Object.assign(found, summary);
  }
  const { manifest, totals, rows, files } = found;
  if (!manifest || totals?.rows !== rows || totals.files !== files) throw new Error('part of it is missing');
  return { ...manifest, rows, files, mediaNames: [...mediaNames] };
}

/** Reads a whole archive against its checksum and totals. Returns `{ createdAt, migrations, rows, files, mediaNames }`. */
export function verifyArchive(file) {
  return tally(file).catch((error) => {
    if (error instanceof OperatorError) throw error;
    if (error.syscall) throw new OperatorError(`Cannot read ${file} (${error.code}).`);
    const reason =
      error instanceof SyntaxError || error instanceof z.ZodError ? 'unreadable content' : error.message;
    throw new OperatorError(`${file} is damaged or is not a backup (${reason}). Nothing was changed.`);
  });
}
