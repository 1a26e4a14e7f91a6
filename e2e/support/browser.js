import { existsSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../../scripts/support.js';

export const WEB_DIR = path.resolve(ROOT, process.env.WEB_DIR ?? 'dist/web');
export const OUTPUT_DIR = path.resolve(ROOT, process.env.E2E_DIR ?? 'test-results');

/** The context options of the phone that the tests hold. */
export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US', timezoneId: 'UTC' };

function findChromium() {
  const folders = process.env.PATH.split(path.delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    folders.map((folder) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!found) throw new Error('Install Chromium, or set CHROMIUM_PATH to its executable.');
  return found;
}

/** Options for `chromium.launch`, with further command-line `args`. */
export function launchOptions({ args = [] } = {}) {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic', ...args] };
}

/** Chromium's arguments for a camera that plays the file `film`, or to which access `isDenied`. */
export const fakeCameraArguments = (film, { isDenied = false } = {}) => [
  '--use-fake-device-for-media-stream',
  `--use-fake-ui-for-media-stream${isDenied ? '=deny' : ''}`,
  `--use-file-for-fake-video-capture=${film}`,
];

/** Resolves once the page has fetched the Scanner's decoders, which come last, so that it can be taken offline. */
export async function decodersLoaded(page) {
  await page.waitForFunction(() => performance.getEntriesByName('decoders-loaded').length > 0);
}

/** Saves a picture of the page, once its fonts and fades have settled, and answers its path. */
export async function screenshot(page, name) {
  const file = path.join(OUTPUT_DIR, 'screenshots', `${name}.png`);
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: file, animations: 'disabled' });
  return file;
}
