// Builds the web app into WEB_DIR, unless what is there was made from the same sources.
import { existsSync, readdirSync } from 'node:fs';
import { copyFile, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import lockfile from 'proper-lockfile';
import { resolveInstalled, ROOT, runExpo } from './support.js';
import { compressFolder } from './web/compress.js';
import { fingerprintSources } from './web/sources.js';

const STAMP = '.build.json';
const ZBAR_WASM = resolveInstalled('@undecaf/zbar-wasm/dist/zbar.wasm');
// What services/scanner/decoderWorker.js fetches from the site's root.
const DECODER_FILES = {
  'zxing_reader.wasm': resolveInstalled('zxing-wasm/reader/zxing_reader.wasm'),
  'zbar.wasm': ZBAR_WASM,
  'zbar.js': path.join(path.dirname(ZBAR_WASM), 'index.js'),
};
// A second build waits up to half an hour for the first. A lock that a killed build left is taken over once stale.
const LOCK = { realpath: false, stale: 30_000, retries: { retries: 1800, factor: 1, minTimeout: 1000 } };

const webDir = path.resolve(ROOT, process.env.WEB_DIR ?? 'dist/web');
const stampFile = path.join(webDir, STAMP);
const requestedAt = Date.now();

async function isFresh() {
  if (!existsSync(stampFile)) return false;
  const { fingerprint, startedAt } = JSON.parse(await readFile(stampFile, 'utf8'));
  // A build that began while this one waited for the lock has seen everything that this one was asked to build.
  return startedAt > requestedAt || fingerprint === fingerprintSources();
}

async function build() {
  console.log('Building the web app. The first build takes a minute or two.');
  const stamp = { startedAt: Date.now(), fingerprint: fingerprintSources() };
  const next = `${webDir}.next`;
  const previous = `${webDir}.previous`;
  const { writeServiceWorker } = await import('./web/serviceWorker.js');

  // The server that serves the web app is also its API, whatever address a phone build is given.
  const env = { CI: '1', API_URL: undefined };
  await runExpo(['export', '--platform', 'web', '--output-dir', next], {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  for (const [name, source] of Object.entries(DECODER_FILES)) await copyFile(source, path.join(next, name));
  await writeServiceWorker(next);
  await compressFolder(next);
  await writeFile(path.join(next, STAMP), JSON.stringify(stamp));

  await rm(previous, { recursive: true, force: true });
  if (existsSync(webDir)) await rename(webDir, previous);
  await rename(next, webDir);
  await rm(previous, { recursive: true, force: true });
  console.log(`Built ${webDir}`);
}

if (existsSync(webDir) && readdirSync(webDir).length > 0 && !existsSync(stampFile)) {
  throw new Error(`${webDir} holds files that this script did not build. Set WEB_DIR to another folder.`);
}
if (!(await isFresh())) {
  await mkdir(path.dirname(webDir), { recursive: true });
  const release = await lockfile.lock(webDir, LOCK);
  try {
    if (!(await isFresh())) await build();
  } finally {
    await release();
  }
}
