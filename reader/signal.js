/** The mean of a non-empty list of numbers. */
export function mean(values) {
  let sum = 0;
  for (const value of values) sum += value;
  return sum / values.length;
}

/** A signal's value between two samples. Its ends repeat outwards. */
export function sampleSignal(signal, position) {
  const inside = Math.min(Math.max(position, 0), signal.length - 1.001);
  const left = Math.floor(inside);
  return signal[left] + (inside - left) * (signal[left + 1] - signal[left]);
}

/** The mean of the samples within `reach` of each sample. The ends repeat outwards. */
function runningMean(signal, reach) {
  const last = signal.length - 1;
  const means = new Float32Array(signal.length);
  let sum = 0;
  for (let at = -reach; at < reach; at++) sum += signal[Math.min(Math.max(at, 0), last)];
  for (let at = 0; at <= last; at++) {
    sum += signal[Math.min(at + reach, last)];
    means[at] = sum / (2 * reach + 1);
    sum -= signal[Math.max(at - reach, 0)];
  }
  return means;
}

/** Three running means, which come close to Gaussian smoothing with `sigma` samples at a fraction of its cost. */
export function smooth(signal, sigma) {
  const reach = Math.floor(sigma);
  return runningMean(runningMean(runningMean(signal, reach), reach - 1), reach);
}

/** The highest value within `reach` samples of each sample. */
export function runningMax(signal, reach) {
  const last = signal.length - 1;
  let highest = signal;
  // Each round widens the window by up to its own half-width, so it takes a few rounds and not `reach` of them.
  for (let covered = 0; covered < reach;) {
    const step = Math.min(Math.max(covered, 1), reach - covered);
    const wider = new Float32Array(signal.length);
    for (let at = 0; at <= last; at++) {
      wider[at] = Math.max(highest[Math.max(at - step, 0)], highest[at], highest[Math.min(at + step, last)]);
    }
    highest = wider;
    covered += step;
  }
  return highest;
}

/** The same picture with light and dark swapped, for light bars on a dark pack. */
export function invert(profile) {
  const negative = new Float32Array(profile.length);
  for (let at = 0; at < profile.length; at++) negative[at] = 255 - profile[at];
  return negative;
}
