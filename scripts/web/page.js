import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const COMMON_SCRIPT = /<script src="([^"]*\/__common-[^"]+)" defer><\/script>/;

/** Stops the first screen from waiting for the common chunk, which config/webRoutes.js fetches when it is needed. */
export async function deferCommonChunk(folder) {
  const file = path.join(folder, 'index.html');
  const page = await readFile(file, 'utf8');
  await writeFile(file, page.replace(COMMON_SCRIPT, '<meta name="common-chunk" content="$1" />'));
}
