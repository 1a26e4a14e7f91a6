import { Refusal } from '../errors.js';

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
 * `read(bytes)` resolves to 13-digit keys. It refuses with the media errors, or with `busy` when more than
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
        const { toPlane } = await import('./photoPlane.js');
        const plane = await toPlane(bytes);
        if (!plane) return [];
        if (isClosed) throw new Refusal('busy');
        starting ??= import('piscina').then(({ Piscina }) => new Piscina(POOL_OPTIONS));
        const keys = await (await starting).run({ plane, startBy, readingLimitMs });
        if (!keys) throw new Refusal('busy');
        return keys;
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
