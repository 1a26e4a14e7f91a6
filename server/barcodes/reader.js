import { Refusal } from '../errors.js';

const POOL_OPTIONS = {
  filename: new URL('./worker.js', import.meta.url).href,
  // One photo at a time bounds memory and leaves the other cores to look-ups.
  maxThreads: 1,
  minThreads: 0,
  idleTimeout: 60_000,
  // The worker awaits sharp, which a thread parked in Atomics.wait would starve.
  atomics: 'disabled',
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

  return {
    async read(bytes) {
      if (inProgress > queueLimit) throw new Refusal('busy');
      inProgress += 1;
      try {
        starting ??= import('piscina').then(({ Piscina }) => new Piscina(POOL_OPTIONS));
        const task = { bytes, startBy: Date.now() + waitLimitMs, readingLimitMs };
        const { keys, refusal } = await (await starting).run(task);
        if (refusal) throw new Refusal(refusal);
        return keys;
      } finally {
        inProgress -= 1;
      }
    },

    /** Lets the photo in hand finish, since stopping a thread inside sharp is unsafe, and drops the rest. */
    async close() {
      await (await starting)?.close({ force: true });
    },
  };
}
