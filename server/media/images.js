import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { PHOTO_LIMIT_BYTES, PHOTO_LIMIT_PIXELS, PHOTO_SIDE_PIXELS } from '../../domain/limits.js';
import { Refusal } from '../errors.js';

const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff']);
const THUMBNAIL_SIDE_PIXELS = 480;
const DECODING_LIMIT_SECONDS = 30;
const SHRINKER = fileURLToPath(new URL('./shrinker.js', import.meta.url));
/** How the shrinker ends when it was given a picture that cannot be decoded. */
export const UNDECODABLE_STATUS = 65;

// A plain JPEG or PNG is decoded some rows at a time, so its width sets the memory that it takes.
// Any other picture may be held whole.
const STREAMED_FORMATS = new Set(['jpeg', 'png']);
const SIDE_LIMIT_PIXELS = 10_000;
const WHOLE_LIMIT_PIXELS = 13_000_000;
const LARGE_FROM = { sidePixels: 4_100, wholePixels: 2_000_000 };

const TOO_LONG = 'That photo is past the limit of 10,000 pixels on a side.';
const TOO_LARGE_TO_HOLD =
  'That kind of picture has a limit of 13 megapixels. Save it as an ordinary (not progressive) JPEG or PNG.';

// Every photo is seen once, so a cache would only hold memory.
sharp.cache(false);

const notAnImage = () => Promise.reject(new Refusal('not_an_image'));

/** Checks a photo's header against the formats and limits. Returns an upright sharp pipeline, not yet decoded. */
export async function openImage(bytes) {
  if (bytes.length > PHOTO_LIMIT_BYTES) throw new Refusal('photo_too_large');
  if (bytes.length === 0) return notAnImage();
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error', autoOrient: true });
  const { format, width, height, isProgressive } = await image.metadata().catch(notAnImage);
  if (!PHOTO_FORMATS.has(format)) return notAnImage();

  const side = Math.max(width, height);
  const wholePixels = isProgressive || !STREAMED_FORMATS.has(format) ? width * height : 0;
  if (width * height > PHOTO_LIMIT_PIXELS) throw new Refusal('photo_too_large');
  if (side > SIDE_LIMIT_PIXELS) throw new Refusal('photo_too_large', { message: TOO_LONG });
  if (wholePixels > WHOLE_LIMIT_PIXELS) throw new Refusal('photo_too_large', { message: TOO_LARGE_TO_HOLD });
  return { image, isLarge: side > LARGE_FROM.sidePixels || wholePixels > LARGE_FROM.wholePixels };
}

// glibc keeps a large decode's memory for the thread that ran it, so in time every thread would hold that
// much. A process that ends gives it all back.
async function shrinkApart(bytes, sidePixels) {
  const options = { encoding: 'buffer', maxBuffer: Infinity, timeout: 2 * DECODING_LIMIT_SECONDS * 1000 };
  const shrinking = promisify(execFile)(process.execPath, [SHRINKER, sidePixels], options);
  // A broken pipe means that the process ended, which its status reports.
  shrinking.child.stdin?.on('error', () => {}).end(bytes);
  const { stdout } = await shrinking.catch((error) =>
    error.code === UNDECODABLE_STATUS ? notAnImage() : Promise.reject(error),
  );
  return sharp(stdout);
}

// Memory belongs to the machine, so every caller waits in the same line.
let lastLargeDecode = Promise.resolve();

/**
 * Runs `render(pipeline)` on a photo that is upright, on white and no larger than `sidePixels`.
 * Large photos take turns, and ordinary ones run side by side.
 */
export async function decodePhoto(bytes, sidePixels, render) {
  const { image, isLarge } = await openImage(bytes);
  if (!isLarge) return render(fitWithin(image, sidePixels)).catch(notAnImage);
  const decoding = lastLargeDecode.then(async () =>
    render(await shrinkApart(bytes, sidePixels)).catch(notAnImage),
  );
  lastLargeDecode = Promise.allSettled([decoding]).then(() => undefined);
  return decoding;
}

/** A pipeline that is on white and no longer than `side`. */
export function fitWithin(image, side) {
  return image
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .timeout({ seconds: DECODING_LIMIT_SECONDS });
}

const toJpeg = (image) => image.jpeg({ quality: 85 }).toBuffer();

/** The photo and its thumbnail as fresh JPEGs, which carry none of the original's metadata. */
export async function reencodePhoto(bytes) {
  const photo = await decodePhoto(bytes, PHOTO_SIDE_PIXELS, toJpeg);
  return { photo, thumbnail: await toJpeg(fitWithin(sharp(photo), THUMBNAIL_SIDE_PIXELS)) };
}
