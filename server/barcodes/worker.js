import { Refusal } from '../errors.js';
import { loadDecoders } from './decoders.js';
import { findBarcodes } from './findBarcodes.js';
import { toPlane } from './photoPlane.js';

const decoders = await loadDecoders();

/** Reads one photo on the pool's thread. A refusal goes back as its code, since an error loses its class on the way. */
export default async function readPhoto({ bytes, startBy, readingLimitMs }) {
  if (Date.now() > startBy) return { refusal: 'busy' };
  try {
    const plane = await toPlane(bytes);
    const stopAt = performance.now() + readingLimitMs;
    const hasTime = () => performance.now() < stopAt;
    return { keys: plane ? await findBarcodes(plane, { decoders, hasTime }) : [] };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error.code };
    throw error;
  }
}
