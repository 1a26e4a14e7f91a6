// Makes docs/images/screens.png, the README's strip of six screens, from the sample catalog.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { fakeCameraArguments, launchOptions, PHONE, WEB_DIR } from '../e2e/support/browser.js';
import { skipOnboarding, storeSession } from '../e2e/support/device.js';
import { startStandIn } from '../tests/support/standIn.js';
import { BARCODE, drawPackInView, stageSamples } from './screenshots/staging.js';
import { ROOT, runScript } from './support.js';

const PIXEL_RATIO = 1.5;
const WIDTH = PHONE.viewport.width * PIXEL_RATIO;
const HEIGHT = PHONE.viewport.height * PIXEL_RATIO;
const GAP = 30;
const FADE_MS = 800;
const RECALLED = '9520000000257';

async function photograph(page, address, text) {
  await page.goto(address);
  await page.getByText(text).first().waitFor();
  await page.waitForFunction(() =>
    [...document.querySelectorAll('video')].every((video) => video.readyState === 4),
  );
  await page.waitForTimeout(FADE_MS);
  return page.screenshot();
}

async function joinAsStrip(screens) {
  const outline = (paint) =>
    Buffer.from(
      `<svg width="${WIDTH}" height="${HEIGHT}"><rect x="1" y="1" width="${WIDTH - 2}" height="${HEIGHT - 2}" rx="42" ${paint}/></svg>`,
    );
  const frame = [
    { input: outline('fill="black"'), blend: 'dest-in' },
    { input: outline('fill="none" stroke="#d9cec7" stroke-width="2"') },
  ];
  const phones = await Promise.all(screens.map((screen) => sharp(screen).composite(frame).toBuffer()));
  const width = screens.length * (WIDTH + GAP) - GAP;
  return sharp({ create: { width, height: HEIGHT, channels: 4, background: 'transparent' } })
    .composite(phones.map((input, position) => ({ input, left: position * (WIDTH + GAP), top: 0 })))
    .png({ palette: true, dither: 0.6, effort: 10 });
}

await runScript('scripts/buildWeb.js');
const api = await startStandIn({ samples: true, environment: { WEB_DIR } });
const scratch = await mkdtemp(path.join(tmpdir(), 'screenshots-'));
const film = path.join(scratch, 'pack.mjpeg');
await writeFile(film, await drawPackInView());
const browser = await chromium.launch(launchOptions({ args: fakeCameraArguments(film) }));

try {
  const { shopper, product, request } = await stageSamples(api);
  const context = await browser.newContext({
    ...PHONE,
    deviceScaleFactor: PIXEL_RATIO,
    baseURL: api.origin,
    serviceWorkers: 'block',
  });
  await skipOnboarding(context);
  await storeSession(context, shopper);
  // The decoder never arrives, so the Scanner stays on the moment before it reads the pack.
  await context.route('**/*.wasm', () => {});
  const page = await context.newPage();

  // The request comes first, which marks it read before Home is drawn.
  const timeline = await photograph(page, `/requests/${request.id}`, 'Timeline');
  const home = await photograph(page, '/', 'Popular');
  const scanner = await photograph(page, '/scan', 'Hold the barcode');
  const verdict = await photograph(page, `/product/${product.id}`, BARCODE);
  const reviews = await photograph(page, `/product/${product.id}/reviews`, 'Sample reviewer');
  const [recalled] = (await api.guest.get(`/products?barcode=${RECALLED}`)).body.items;
  const warning = await photograph(page, `/product/${recalled.id}`, RECALLED);
  const strip = await joinAsStrip([home, scanner, verdict, warning, timeline, reviews]);
  await strip.toFile(path.join(ROOT, 'docs/images/screens.png'));
} finally {
  await browser.close();
  await api.close();
  await rm(scratch, { recursive: true });
}
