import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { drawBarcode } from '../../tests/support/barcodePhotos.js';
import { fakeCameraArguments, launchOptions } from './browser.js';

const SMALL_FRAME = { width: 640, height: 480 };
const BACKDROP = '#c8c0b8';

// A hand never holds still, and expo-camera drops a read whose position is exactly that of the one before.
const DRIFT_PIXELS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 7, 6, 5, 4, 3, 2, 1];
const MARGIN = Math.max(...DRIFT_PIXELS);

const emptyView = () => sharp({ create: { ...SMALL_FRAME, channels: 3, background: BACKDROP } });

/** A picture of a label, for `show`. `symbology` is named as expo-camera names it. */
export async function drawLabel(digits, symbology, { degrees = 0 } = {}) {
  const label = await drawBarcode(digits, { format: symbology.replace('_', '') });
  const input = await sharp(label).rotate(degrees, { background: BACKDROP }).toBuffer();
  return emptyView().composite([{ input }]).png().toBuffer();
}

async function filmOf(picture, { width, height }) {
  const pixels = await (picture ? sharp(picture) : emptyView())
    .resize(width, height, { fit: 'contain', background: BACKDROP })
    .extend({ right: MARGIN, bottom: MARGIN, extendWith: 'copy' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc((width * height) / 2, 128);
  const frames = DRIFT_PIXELS.flatMap((drift) => {
    const rows = Array.from({ length: height }, (_, row) => {
      const start = (row + (drift >> 1)) * (width + MARGIN) + drift;
      return pixels.subarray(start, start + width);
    });
    return [Buffer.from('FRAME\n'), ...rows, noColour];
  });
  return Buffer.concat([Buffer.from(`YUV4MPEG2 W${width} H${height} F30:1 Ip A1:1 C420jpeg\n`), ...frames]);
}

/**
 * A Chromium whose camera films a picture at 30 frames a second. `show(picture)` takes an image's path or bytes,
 * or nothing for an empty view, and takes effect when a page next opens the camera.
 */
export async function launchFakeCamera({ isDenied = false, frame = SMALL_FRAME } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'fake-camera-'));
  const film = path.join(folder, 'film.y4m');

  async function show(picture) {
    await writeFile(`${film}.next`, await filmOf(picture, frame));
    await rename(`${film}.next`, film);
  }

  await show();
  const args = fakeCameraArguments(film, { isDenied });
  const browser = await chromium.launch(launchOptions({ args }));

  async function close() {
    await browser.close();
    await rm(folder, { recursive: true });
  }

  return { browser, show, close };
}
