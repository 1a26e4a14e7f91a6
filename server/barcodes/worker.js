import { findCodes } from '../../reader/findCodes.js';
import { loadDecoders } from './loadDecoders.js';

const decoders = await loadDecoders();

/** Reads one picture on the pool's thread. Answers null when its turn came too late to start. */
export default async function readPlane({ plane, startBy, readingLimitMs }) {
  if (Date.now() > startBy) return null;
  const stopAt = performance.now() + readingLimitMs;
  return findCodes(plane, { decoders, hasTime: () => performance.now() < stopAt });
}
