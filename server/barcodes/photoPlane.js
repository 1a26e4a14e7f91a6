import { READING_SIDE_PIXELS } from '../../domain/photoScan.js';
import { decodePhoto } from '../media/images.js';

// Sampling between pixels needs a few of them.
const MIN_SIDE_PIXELS = 8;

/** A photo as upright grey pixels of bounded size, or null when it is too small to hold a barcode. */
export async function toPlane(bytes) {
  const { data, info } = await decodePhoto(bytes, READING_SIDE_PIXELS, (image) =>
    image.greyscale().raw().toBuffer({ resolveWithObject: true }),
  );
  const { width, height } = info;
  return Math.min(width, height) < MIN_SIDE_PIXELS ? null : { data, width, height };
}
