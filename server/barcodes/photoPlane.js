import { decodePhoto } from '../media/images.js';

// Sampling between pixels needs a few of them.
const MIN_SIDE_PIXELS = 8;

/** A photo as upright grey pixels of bounded size, or null when it is too small to hold a barcode. */
export async function toPlane(bytes) {
  const plane = await decodePhoto(bytes, 'grey');
  return Math.min(plane.width, plane.height) < MIN_SIDE_PIXELS ? null : plane;
}
