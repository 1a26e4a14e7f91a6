import { setTimeout as wait } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '../../domain/limits.js';
import { sweepSignIns } from '../auth/sweep.js';
import { sweepReplaced } from '../media/takeDown.js';
import { sweepReceipts, sweepSessions } from './expiredRows.js';
import { sweepStrayFiles, sweepUploads } from './unusedMedia.js';

const INTERVAL_MS = 10 * MINUTE_MS;

const CHORES = {
  signIns: sweepSignIns,
  sessions: sweepSessions,
  receipts: sweepReceipts,
  replacedMedia: sweepReplaced,
  uploads: sweepUploads,
  erasedPages: ({ engine }) => engine.forgetErased(),
};
// Finding stray files means reading every media record.
const DAILY_CHORES = { ...CHORES, strayFiles: sweepStrayFiles };

/** Removes what has expired. Any number of instances may do so at once, and one failed chore stops no other. */
export async function sweep(context, { signal, isDaily = true } = {}) {
  for (const [chore, run] of Object.entries(isDaily ? DAILY_CHORES : CHORES)) {
    if (signal?.aborted) return;
    try {
      await run(context, signal);
    } catch (error) {
      context.log.error({ err: error, chore }, 'a sweep failed and will be tried again');
    }
  }
}

/** Sweeps soon and then every ten minutes. Returns a function that stops it after the batch in hand. */
export function startUpkeep(context, { intervalMs = INTERVAL_MS } = {}) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const pause = (milliseconds) => wait(milliseconds, true, { signal }).catch(() => false);

  async function keepSweeping() {
    const roundsPerDay = Math.ceil(DAY_MS / intervalMs);
    // Instances that start together then sweep at different moments.
    const firstPauseMs = ((1 + Math.random()) * intervalMs) / 20;
    for (let round = 0; await pause(round === 0 ? firstPauseMs : intervalMs); round += 1) {
      await sweep(context, { signal, isDaily: round % roundsPerDay === 0 });
    }
  }

  const sweeping = keepSweeping();
  return () => {
    stopping.abort();
    return sweeping;
  };
}
