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

/** Gaussian smoothing, with `sigma` in samples. */
export function smooth(signal, sigma) {
  const reach = Math.ceil(2.5 * sigma);
  const weights = Float32Array.from({ length: 2 * reach + 1 }, (_, at) =>
    Math.exp(-((at - reach) ** 2) / (2 * sigma ** 2)),
  );
  const total = mean(weights) * weights.length;
  const padded = new Float32Array(signal.length + 2 * reach);
  padded.fill(signal[0], 0, reach).fill(signal.at(-1), reach).set(signal, reach);
  return signal.map((_, at) => {
    let sum = 0;
    for (let step = 0; step < weights.length; step++) sum += weights[step] * padded[at + step];
    return sum / total;
  });
}

/** The highest value within `reach` samples of each sample. */
export function runningMax(signal, reach) {
  return signal.map((value, at) => {
    let highest = value;
    const last = Math.min(at + reach, signal.length - 1);
    for (let near = Math.max(at - reach, 0); near <= last; near++) {
      if (signal[near] > highest) highest = signal[near];
    }
    return highest;
  });
}

/** The same picture with light and dark swapped, for light bars on a dark pack. */
export function invert(profile) {
  return profile.map((value) => 255 - value);
}
