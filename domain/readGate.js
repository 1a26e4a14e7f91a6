import { codeOfRead, isSamePack, MATRIX_TYPES, mergeCodes } from './scannedCode.js';

/** How long a first read waits for a second that agrees. */
export const AGREEMENT_MS = 2000;

/** How long the pack that was just scanned must be out of view before it can be scanned again. */
export const ABSENCE_MS = 2500;

export const TICK_MS = 500;

/** Reads closer together than this came out of one frame. Cameras give a frame every 33 ms. */
export const ONE_FRAME_MS = 20;

/**
 * Turns a camera's stream of reads into scans. A misread can pass the check digit, so bars need reads in two frames.
 * They need not be consecutive, since a camera alternates between two codes in view. A 2D code corrects its own
 * errors, and a read that `isCertain` has been confirmed by a second decoder, so for those one frame is enough.
 * Times are milliseconds.
 */
export function createReadGate() {
  const firstReadAt = new Map();
  let held = null;
  let tickedAt = null;

  function isSecondRead(key, now) {
    for (const [earlierKey, readAt] of firstReadAt) {
      if (now - readAt > AGREEMENT_MS || now < readAt) firstReadAt.delete(earlierKey);
    }
    if (!firstReadAt.has(key)) firstReadAt.set(key, now);
    return now - firstReadAt.get(key) >= ONE_FRAME_MS;
  }

  /**
   * Answers `{ code }` for a scan, `{ repeated }` for the pack that was just scanned, `{ isUnrelated }` for a 2D
   * code that names no product, and otherwise `{}`.
   */
  function offer(read, now) {
    if (tickedAt !== null) tick(now);
    const code = codeOfRead(read, now);
    const isMatrix = MATRIX_TYPES.includes(read.type);
    if (!code) return isMatrix ? { isUnrelated: true } : {};
    if (held && isSamePack(held.code, code) && now - held.seenAt < ABSENCE_MS) {
      held = { code: mergeCodes(held.code, code), seenAt: now };
      return { repeated: held.code };
    }
    if (!isMatrix && !read.isCertain && !isSecondRead(code.keys[0], now)) return {};
    firstReadAt.clear();
    held = { code, seenAt: now };
    return { code };
  }

  /** The camera is looking again. The time that it was not does not count as the pack's absence. */
  function resume(now) {
    if (held) held.seenAt = now;
  }

  /** Call every TICK_MS. A tick that comes late shows that the app had stalled and was looking at no frames. */
  function tick(now) {
    if (now - (tickedAt ?? now) > 2 * TICK_MS) resume(now);
    tickedAt = now;
  }

  /** Lets the same pack be scanned again at once. */
  function release() {
    held = null;
  }

  return { offer, resume, tick, release };
}
