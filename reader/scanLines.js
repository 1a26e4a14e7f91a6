import { invert, runningMax, smooth } from './signal.js';

const LIGHTING_REACH = 45;
const SHARPENING_SIGMA = 5;
const SHARPENING_STRENGTHS = [0, 1.5, 4];
// Ink spreads on some packs and glare thins it on others, so the cut between bar and space moves both ways.
const THRESHOLDS = [0.5, 0.38, 0.62];
const EDGE_GAIN = 3 * 255;
// UPC-E, the shortest code, has 17 bars. A line with fewer is not worth a decoder's time.
const MIN_BARS = 17;
const PAPER_MARGIN_PX = 60;

const envelope = (profile) => smooth(runningMax(profile, LIGHTING_REACH), LIGHTING_REACH / 2);

/** Evens out shade and gloss, so that ink is about 0 and paper about 1 all the way across. */
function levelLighting(profile) {
  const paper = envelope(profile);
  const ink = invert(envelope(invert(profile)));
  const contrasts = new Float32Array(profile.length);
  for (let at = 0; at < profile.length; at++) contrasts[at] = paper[at] - ink[at];
  // Without a floor, the grain of a blank margin would be stretched into bars.
  const typical = contrasts.filter((_, at) => at % 8 === 0).sort();
  const floor = Math.max(0.4 * typical[Math.floor(typical.length * 0.7)], 1);
  return profile.map((value, at) => 1 - (paper[at] - value) / Math.max(contrasts[at], floor));
}

// The white margin stands in for a quiet zone that the photo's edge cut off.
const blankLine = (width) => new Uint8ClampedArray(width + 2 * PAPER_MARGIN_PX).fill(255);

/** A signal at twice its size, black below `threshold` and white above it, with a soft step between. */
function drawLine(signal, threshold) {
  const line = blankLine(2 * signal.length);
  for (let at = 0; at < signal.length; at++) {
    const halfway = (signal[at] + signal[Math.min(at + 1, signal.length - 1)]) / 2;
    line[PAPER_MARGIN_PX + 2 * at] = 128 + (signal[at] - threshold) * EDGE_GAIN;
    line[PAPER_MARGIN_PX + 2 * at + 1] = 128 + (halfway - threshold) * EDGE_GAIN;
  }
  return line;
}

/** A band's profile as rows of pixels for the decoders, at several sharpnesses and thresholds. */
export function renderScanLines(profile) {
  const levelled = levelLighting(profile);
  const soft = smooth(levelled, SHARPENING_SIGMA);
  return SHARPENING_STRENGTHS.flatMap((strength) => {
    const sharp = levelled.map((value, at) => value + strength * (value - soft[at]));
    return THRESHOLDS.map((threshold) => drawLine(sharp, threshold));
  }).filter((line) => countBars(line) >= MIN_BARS);
}

function countBars(line) {
  let bars = 0;
  for (let x = 1; x < line.length; x++) if (line[x] < 128 && line[x - 1] >= 128) bars += 1;
  return bars;
}

/** A string of modules, 1 for a bar and 0 for a space, as a row of pixels for the decoders. */
export function renderModules(modules) {
  const line = blankLine(2 * modules.length);
  line.set(
    [...modules].flatMap((module) => (module === '1' ? [0, 0] : [255, 255])),
    PAPER_MARGIN_PX,
  );
  return line;
}
