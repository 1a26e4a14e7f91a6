import { mean, sampleSignal } from '../signal.js';
import { fitLighting, guessLighting, isPlausible, toInk } from './lighting.js';
import {
  drawJoints,
  matchPattern,
  MODEL_SAMPLES,
  QUIET_MODULES,
  SAMPLES_PER_MODULE,
  SYMBOL_MODULES,
} from './pattern.js';
import { findSpans } from './spans.js';

/**
 * @typedef {object} Shape How the pack and the lens changed a symbol, in modules.
 * @property {number} start How far its first bar lies from the span's start.
 * @property {number} end How far its last bar lies from the span's end.
 * @property {number} bow How far perspective moves its middle.
 * @property {number} twist How far a round pack squeezes its ends.
 * @property {number} blur The lens's blur, as a standard deviation.
 * @property {number} spread How far ink has spread past each edge.
 */

const FIRST_INSETS = [-0.7, 0.4, 1.5];
const FIRST_BOWS = [-3, -1.5, 0, 1.5, 3];
const FIRST_BLUR = 1.2;
const BLURS = { low: 0.3, high: 1.8, step: 0.1 };
const SPREADS = { low: -0.3, high: 0.3, step: 0.05 };
const STARTS_REFINED = 4;
const STEPS = { start: 0.5, end: 0.5, bow: 0.5, twist: 0.4, blur: 0.2, spread: 0.1 };
const STEP_SCALES = [1, 1, 1, 0.5, 0.5, 0.5, 0.25];
const CLOSE_SHARE_OF_LIMIT = 0.75;
const MAX_ERROR = 0.15;
const MAX_ERROR_AT_UNIT_BLUR = 0.1;

const byError = (a, b) => a.error - b.error;
const snap = (value, { low, high, step }) => Math.round(Math.min(Math.max(value, low), high) / step) * step;

// Snapping keeps this to about 200 small entries.
const jointsByLens = new Map();

function jointsFor(shape) {
  const blur = snap(shape.blur, BLURS);
  const spread = snap(shape.spread, SPREADS);
  const lens = `${blur} ${spread}`;
  if (!jointsByLens.has(lens)) jointsByLens.set(lens, drawJoints({ blur, spread }));
  return jointsByLens.get(lens);
}

function resample({ profile, from, to }, { start, end, bow, twist }) {
  const seen = new Float32Array(MODEL_SAMPLES);
  const moduleWidth = (to - from) / SYMBOL_MODULES;
  for (let sample = 0; sample < MODEL_SAMPLES; sample++) {
    const module = (sample + 0.5) / SAMPLES_PER_MODULE - QUIET_MODULES;
    const done = module / SYMBOL_MODULES;
    const left = 1 - done;
    const shift = start * left + end * done + done * left * (4 * bow + 10 * twist * (left - done));
    seen[sample] = sampleSignal(profile, from + (module + shift) * moduleWidth);
  }
  return seen;
}

function unexplainedShare(ink, drawing) {
  const average = mean(drawing);
  let missed = 0;
  let variance = 0;
  for (let sample = 0; sample < MODEL_SAMPLES; sample++) {
    missed += (ink[sample] - drawing[sample]) ** 2;
    variance += (drawing[sample] - average) ** 2;
  }
  return missed / variance;
}

function tryShape({ span, shape, lighting: assumed }) {
  const seen = resample(span, shape);
  const { modules, drawing } = matchPattern(toInk(seen, assumed ?? guessLighting(seen)), jointsFor(shape));
  const lighting = fitLighting(seen, drawing);
  const error = isPlausible(lighting) ? unexplainedShare(toInk(seen, lighting), drawing) : Infinity;
  return { span, shape, lighting, modules, error };
}

function roughFit(span, bow) {
  const shapes = FIRST_INSETS.flatMap((start) =>
    FIRST_INSETS.map((inset) => ({ start, end: -inset, bow, twist: 0, blur: FIRST_BLUR, spread: 0 })),
  );
  return shapes.map((shape) => tryShape({ span, shape })).sort(byError)[0];
}

function nudge(fit, name, step) {
  for (const change of [step, -step]) {
    const next = tryShape({ ...fit, shape: { ...fit.shape, [name]: fit.shape[name] + change } });
    if (next.error < fit.error) return next;
  }
  return fit;
}

function refine(rough) {
  let fit = rough;
  for (const scale of STEP_SCALES) {
    for (const [name, step] of Object.entries(STEPS)) fit = nudge(fit, name, step * scale);
  }
  return fit;
}

// The more blur, the more alike all patterns look, so the closer a fit has to be.
const errorLimit = ({ shape }) => Math.min(MAX_ERROR, MAX_ERROR_AT_UNIT_BLUR / snap(shape.blur, BLURS) ** 2);

/**
 * Recovers bars that blur has run together, by finding the EAN-13 pattern that looks most like the
 * profile once it is blurred, bent and lit in the same way. The decoders then say whether it is a barcode.
 * @returns {string | null} Its modules, 1 for a bar and 0 for a space, or null when nothing fits closely.
 */
export function refocus(profile) {
  // Blur mixes light, and a photo stores roughly its square root.
  const light = profile.map((value) => (Math.max(value, 0) / 255) ** 2);
  const rough = [];
  for (const bothWaysUp of findSpans(light)) {
    const fits = bothWaysUp.flatMap((span) => FIRST_BOWS.map((bow) => roughFit(span, bow))).sort(byError);
    // One of the clearest spans is usually right, and a close fit there saves trying the rest.
    const early = rough.every(({ error }) => error > fits[0].error) && refine(fits[0]);
    if (early && early.error < errorLimit(early) * CLOSE_SHARE_OF_LIMIT) return early.modules;
    rough.push(...fits);
  }
  const [best] = rough.sort(byError).slice(0, STARTS_REFINED).map(refine).sort(byError);
  return best && best.error < errorLimit(best) ? best.modules : null;
}
