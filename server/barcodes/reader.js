import { codesOfPicture } from '../../domain/scannedCode.js';
import { Refusal } from '../errors.js';

// Sampling between pixels needs a few of them.
const MIN_SIDE_PIXELS = 8;

const POOL_OPTIONS = {
  filename: new URL('./worker.js', import.meta.url).href,
  // One photo at a time bounds memory and leaves the other cores to look-ups.
  maxThreads: 1,
  minThreads: 0,
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 96, maxYoungGenerationSizeMb: 16 },
};

/**
 * Reads barcodes from photos on a worker thread, which starts with the first photo and stops when idle.
 * `read(bytes)` resolves to the photo's codes, one for each pack. It refuses with the media errors, or with `busy` when more than
 * `queueLimit` photos are waiting or this one has waited past `waitLimitMs`.
 */
export function createBarcodeReader({ queueLimit = 6, waitLimitMs = 20_000, readingLimitMs = 8_000 } = {}) {
  let starting;
  let inProgress = 0;
  let isClosed = false;

  return {
    async read(bytes) {
      if (inProgress > queueLimit) throw new Refusal('busy');
      inProgress += 1;
      try {
        const startBy = Date.now() + waitLimitMs;
        // Loaded here so that commands which read no photo start without sharp.
        const { decodePhoto } = await import('../media/images.js');
        const plane = await decodePhoto(bytes, 'grey');
        if (Math.min(plane.width, plane.height) < MIN_SIDE_PIXELS) return [];
        if (isClosed) throw new Refusal('busy');
        starting ??= import('piscina').then(({ Piscina }) => new Piscina(POOL_OPTIONS));
        const reads = await (await starting).run({ plane, startBy, readingLimitMs });
        if (!reads) throw new Refusal('busy');
        return codesOfPicture(reads, Date.now());
      } finally {
        inProgress -= 1;
      }
    },

    /** Lets the photo in hand finish, and drops the rest. */
    async close() {
      isClosed = true;
      await (await starting)?.close({ force: true });
    },
  };
}
