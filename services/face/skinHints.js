import { eyeDistance, sampleRegions } from './skinRegions.js';

// Brightness runs from 0 to 255.
const LEAST_EYE_DISTANCE_PX = 28;
const LEAST_HIGHLIGHT = 70;
const MOST_CHEEK_BRIGHTNESS = 228;
const MOST_CHEEK_IMBALANCE = 1.8;
// A region much darker than both cheeks is under a fringe, a beard or a shadow.
const LEAST_BARE_SKIN_RATIO = 0.72;
// Skin of every tone reflects more red than blue, unless the photo is grey or the light is strongly tinted.
const LEAST_WARMTH = 1.04;

const SHINE_LEVELS = { moderate: 35, high: 60 };
const REDNESS_LEVELS = { moderate: 0.06, high: 0.13 };

const sum = (values) => values.reduce((total, value) => total + value, 0);
const mean = (values) => sum(values) / values.length;
const brightnessAt = (samples, share) => samples[Math.floor(samples.length * share)].brightness;
const typical = (samples) => brightnessAt(samples, 0.5);
const highlight = (samples) => brightnessAt(samples, 0.95);

/** Red over another channel, leaving out stray hairs at the dark end and reflections at the bright end. */
function redOver(channel, samples) {
  const matte = samples.slice(Math.floor(samples.length * 0.1), Math.ceil(samples.length * 0.6));
  return sum(matte.map(({ red }) => red)) / Math.max(1, sum(matte.map((sample) => sample[channel])));
}

const cannotTell = (reason) => ({ level: null, reason });

function grade(score, { moderate, high }) {
  if (score >= high) return { level: 'high', score };
  return { level: score >= moderate ? 'moderate' : 'low', score };
}

function findObstacle({ forehead, nose, rightCheek, leftCheek }) {
  const needed = [forehead, nose, rightCheek, leftCheek];
  if (needed.some((samples) => samples.length === 0)) return 'outOfFrame';
  if (Math.max(...needed.map(highlight)) < LEAST_HIGHLIGHT) return 'tooDark';
  const cheeks = [rightCheek, leftCheek].map(typical);
  if (Math.max(...cheeks) > MOST_CHEEK_BRIGHTNESS) return 'tooBright';
  if (Math.max(...cheeks) > Math.min(...cheeks) * MOST_CHEEK_IMBALANCE) return 'unevenLight';
  return null;
}

function keepBareSkin(regions, cheeks) {
  const darkest = Math.min(...cheeks.map(typical)) * LEAST_BARE_SKIN_RATIO;
  return regions.filter((samples) => samples.length > 0 && typical(samples) >= darkest);
}

/**
 * How far the highlights of forehead and nose stand above the better-lit cheek. A reflection adds light
 * whatever lies under it, so this is a difference: a ratio would call darker skin shinier.
 */
function estimateOiliness({ forehead, nose }, cheeks) {
  const zones = keepBareSkin([forehead, nose], cheeks);
  if (zones.length === 0) return cannotTell('covered');
  return grade(mean(zones.map(highlight)) - Math.max(...cheeks.map(typical)), SHINE_LEVELS);
}

/**
 * The cheeks' log of red over green, less the forehead's (the chin's, under a fringe). Skin tone, exposure
 * and white balance multiply both regions alike, so they cancel.
 */
function estimateRedness({ forehead, chin }, cheeks) {
  if (cheeks.some((cheek) => redOver('blue', cheek) < LEAST_WARMTH)) return cannotTell('noColour');
  const [reference] = keepBareSkin([forehead, chin], cheeks);
  if (!reference) return cannotTell('covered');
  const rednessOf = (samples) => Math.log(redOver('green', samples));
  return grade(mean(cheeks.map(rednessOf)) - rednessOf(reference), REDNESS_LEVELS);
}

/**
 * Coarse hints for a face found in `pixels`: `{ oiliness, redness }`. Each is `{ level, score }` with a level
 * of low, moderate or high, or `{ level: null, reason }` when this photo cannot show it.
 */
export function estimateHints(pixels, face) {
  const regions = sampleRegions(pixels, face);
  const obstacle = eyeDistance(face) < LEAST_EYE_DISTANCE_PX ? 'tooFar' : findObstacle(regions);
  if (obstacle) return { oiliness: cannotTell(obstacle), redness: cannotTell(obstacle) };
  const cheeks = [regions.rightCheek, regions.leftCheek];
  return { oiliness: estimateOiliness(regions, cheeks), redness: estimateRedness(regions, cheeks) };
}
