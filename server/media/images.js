import { PHOTO_LIMIT_BYTES, PHOTO_LIMIT_PIXELS } from '../../domain/limits.js';
import { Refusal } from '../errors.js';
import { renderApart } from './decoderProcess.js';
import { readPhoto, render } from './renderings.js';

const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff']);
const MEGAPIXEL = 1_000_000;
const SIDE_LIMIT_PIXELS = 10_000;
const WHOLE_LIMIT_MEGAPIXELS = 13;
const COSTLY_LIMIT_MEGAPIXELS = 4;
// The operator's pictures arrive in bulk through a command, where speed matters more than memory.
const SMALL_SIDE_PIXELS = { upload: 800, operator: 2_000 };
const TOO_LONG = 'That photo is past the limit of 10,000 pixels on a side.';

const notAnImage = () => Promise.reject(new Refusal('not_an_image'));

// A plain, opaque JPEG or PNG is decoded some rows at a time. Any other picture may be held whole, and AVIF or 16-bit
// colour takes several times the memory for each pixel.
function megapixelLimitOf({ format, depth, channels, isProgressive }) {
  if (format === 'heif' || depth !== 'uchar') return COSTLY_LIMIT_MEGAPIXELS;
  return isProgressive || channels > 3 || !['jpeg', 'png'].includes(format)
    ? WHOLE_LIMIT_MEGAPIXELS
    : Infinity;
}

/** Checks a photo's header against the formats and limits, and returns `{ side, isPlain }`. */
export async function openImage(bytes) {
  if (bytes.length > PHOTO_LIMIT_BYTES) throw new Refusal('photo_too_large');
  if (bytes.length === 0) return notAnImage();
  const header = await readPhoto(bytes).metadata().catch(notAnImage);
  const { format, width, height } = header;
  if (!PHOTO_FORMATS.has(format)) return notAnImage();

  const side = Math.max(width, height);
  const megapixels = megapixelLimitOf(header);
  if (width * height > PHOTO_LIMIT_PIXELS) throw new Refusal('photo_too_large');
  if (side > SIDE_LIMIT_PIXELS) throw new Refusal('photo_too_large', { message: TOO_LONG });
  if (width * height > megapixels * MEGAPIXEL) {
    const message = `That kind of picture has a limit of ${megapixels} megapixels. Save it as an ordinary (not progressive) JPEG.`;
    throw new Refusal('photo_too_large', { message });
  }
  return { side, isPlain: megapixels > COSTLY_LIMIT_MEGAPIXELS && !header.isProgressive };
}

/** One of the renderings of renderings.js, by name. Small photos run side by side, and the rest take turns. */
export async function decodePhoto(bytes, rendering, source = 'upload') {
  const { side, isPlain } = await openImage(bytes);
  const isSmall = isPlain && side <= SMALL_SIDE_PIXELS[source];
  return (await (isSmall ? render : renderApart)(bytes, rendering)) ?? notAnImage();
}
