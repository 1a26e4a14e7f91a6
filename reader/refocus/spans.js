import { mean, runningMax } from '../signal.js';

const QUIET_SAMPLES = 26;
const EDGE_SAMPLES = 5;
const GUARD_SAMPLES = 18;
const EDGES_TRIED = 3;
const MIN_SYMBOL_SAMPLES = 300;

/** The places in a profile's first half where a stretch of paper most clearly gives way to ink. */
function findOpenings(profile) {
  const drops = profile.slice(0, profile.length / 2).map((_, at) => {
    if (at <= EDGE_SAMPLES) return 0;
    const quietEnd = at - EDGE_SAMPLES;
    const quiet = profile.subarray(Math.max(quietEnd - QUIET_SAMPLES, 0), quietEnd);
    return Math.min(...quiet) - mean(profile.subarray(at, at + GUARD_SAMPLES));
  });
  const peaks = runningMax(drops, QUIET_SAMPLES);
  return [...drops.keys()]
    .filter((at) => drops[at] > 0 && drops[at] === peaks[at])
    .sort((a, b) => drops[b] - drops[a])
    .slice(0, EDGES_TRIED);
}

/** Where a symbol may start and end, clearest first. Each is a pair of `{ profile, from, to }`: upright, upside down. */
export function findSpans(profile) {
  const mirrored = profile.toReversed();
  const closings = findOpenings(mirrored);
  const last = profile.length - 1;
  return findOpenings(profile)
    .flatMap((opening) =>
      closings.map((closing) => [
        { profile, from: opening, to: last - closing },
        { profile: mirrored, from: closing, to: last - opening },
      ]),
    )
    .filter(([{ from, to }]) => to - from >= MIN_SYMBOL_SAMPLES);
}
