import { Refusal } from '../errors.js';
import { openImage } from '../media/images.js';
import { READING_SIDE_PIXELS } from '../../domain/photoScan.js';

const DECODING_LIMIT_SECONDS = 10;
// Sampling between pixels needs a few of them.
const MIN_SIDE_PIXELS = 8;

/** A photo as upright grey pixels of bounded size, or null when it is too small to hold a barcode. */
export async function toPlane(bytes) {
  const image = await openImage(bytes);
  const { data, info } = await image
    .resize(READING_SIDE_PIXELS, READING_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .timeout({ seconds: DECODING_LIMIT_SECONDS })
    .toBuffer({ resolveWithObject: true })
    .catch(() => Promise.reject(new Refusal('not_an_image')));
  const { width, height } = info;
  return Math.min(width, height) < MIN_SIDE_PIXELS ? null : { data, width, height };
}
