import { invert, runningMax, sampleSignal, smooth } from './signal.js';

const LIGHTING_REACH = 45;
const SHARPENING_SIGMA = 5;
const SHARPENING_STRENGTHS = [0, 1.5, 4];
// Ink spreads on some packs and glare thins it on others, so the cut between bar and space moves both ways.
const THRESHOLDS = [0.5, 0.38, 0.62];
const EDGE_GAIN = 3;
const ENLARGEMENT = 2;
const PAPER_MARGIN_PX = 60;

const envelope = (profile) => smooth(runningMax(profile, LIGHTING_REACH), LIGHTING_REACH / 2);

/** Evens out shade and gloss, so that ink is about 0 and paper about 1 all the way across. */
function levelLighting(profile) {
  const paper = envelope(profile);
  const ink = invert(envelope(invert(profile)));
  const contrasts = paper.map((value, at) => value - ink[at]);
  // Without a floor, the grain of a blank margin would be stretched into bars.
  const floor = Math.max(0.4 * contrasts.toSorted()[Math.floor(contrasts.length * 0.7)], 1);
  return profile.map((value, at) => 1 - (paper[at] - value) / Math.max(contrasts[at], floor));
}

// The white margin stands in for a quiet zone that the photo's edge cut off.
function drawLine(width, brightnessAt) {
  const line = new Uint8ClampedArray(width + 2 * PAPER_MARGIN_PX).fill(255);
  for (let x = 0; x < width; x++) line[PAPER_MARGIN_PX + x] = brightnessAt(x);
  return line;
}

/** A band's profile as rows of pixels for the decoders, at several sharpnesses and thresholds. */
export function renderScanLines(profile) {
  const levelled = levelLighting(profile);
  const soft = smooth(levelled, SHARPENING_SIGMA);
  return SHARPENING_STRENGTHS.flatMap((strength) => {
    const sharp = levelled.map((value, at) => value + strength * (value - soft[at]));
    return THRESHOLDS.map((threshold) =>
      drawLine(
        sharp.length * ENLARGEMENT,
        (x) => 128 + (sampleSignal(sharp, x / ENLARGEMENT) - threshold) * 255 * EDGE_GAIN,
      ),
    );
  });
}

/** A string of modules, 1 for a bar and 0 for a space, as a row of pixels for the decoders. */
export function renderModules(modules) {
  return drawLine(modules.length * ENLARGEMENT, (x) =>
    modules[Math.floor(x / ENLARGEMENT)] === '1' ? 0 : 255,
  );
}
