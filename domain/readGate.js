import { codeOfRead } from './scannedCode.js';

/** How long a first read waits for a second that agrees. */
export const AGREEMENT_MS = 2000;

/** How long the pack that was just scanned must be out of view before it can be scanned again. */
export const ABSENCE_MS = 2500;

/**
 * Turns a camera's stream of reads into scans. A misread can pass the check digit, so a code needs two reads.
 * They need not be consecutive, since a camera alternates between two codes in view. Times are milliseconds.
 */
export function createReadGate() {
  const firstReadAt = new Map();
  let held = null;

  /** Answers `{ code }` for a scan, `{ repeated }` for the pack that was just scanned, and otherwise `{}`. */
  function offer(read, now) {
    const code = codeOfRead(read);
    if (!code) return {};
    const [key] = code.keys;
    if (held?.key === key && now - held.seenAt < ABSENCE_MS) {
      held.seenAt = now;
      return { repeated: code };
    }

    for (const [earlierKey, readAt] of firstReadAt) {
      if (now - readAt > AGREEMENT_MS) firstReadAt.delete(earlierKey);
    }
    if (!firstReadAt.has(key)) {
      firstReadAt.set(key, now);
      return {};
    }
    firstReadAt.clear();
    held = { key, seenAt: now };
    return { code };
  }

  /** The camera is looking again. The time that it was not does not count as the pack's absence. */
  function resume(now) {
    if (held) held.seenAt = now;
  }

  /** Lets the same pack be scanned again at once. */
  function release() {
    held = null;
  }

  return { offer, resume, release };
}
