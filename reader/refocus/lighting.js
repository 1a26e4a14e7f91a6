import { mean } from '../signal.js';
import { MODEL_SAMPLES, QUIET_MODULES, SAMPLES_PER_MODULE } from './pattern.js';

// Lighting is five numbers: the paper's brightness (level, slope, curve) and the ink's contrast (level, slope).
const TERMS = 5;
const QUIET_SAMPLES = QUIET_MODULES * SAMPLES_PER_MODULE;

const fromCentre = (sample) => (2 * sample) / MODEL_SAMPLES - 1;

// Normal equations are positive definite, so elimination needs no pivoting.
function solve(equations) {
  for (let pivot = 0; pivot < TERMS; pivot++) {
    for (const equation of equations) {
      if (equation === equations[pivot]) continue;
      const factor = equation[pivot] / equations[pivot][pivot];
      for (let term = pivot; term <= TERMS; term++) equation[term] -= factor * equations[pivot][term];
    }
  }
  return equations.map((equation, term) => equation[TERMS] / equation[term]);
}

/** A first guess, from the quiet zones and from the fact that about half of any symbol is ink. */
export function guessLighting(seen) {
  const left = mean(seen.subarray(0, QUIET_SAMPLES / 2));
  const right = mean(seen.subarray(-QUIET_SAMPLES / 2));
  const [paper, slope] = [(left + right) / 2, (right - left) / 2];
  const leftInk = paper - slope / 2 - mean(seen.subarray(QUIET_SAMPLES, MODEL_SAMPLES / 2));
  const rightInk = paper + slope / 2 - mean(seen.subarray(MODEL_SAMPLES / 2, -QUIET_SAMPLES));
  return [paper, slope, 0, leftInk + rightInk, rightInk - leftInk];
}

/** The lighting under which a drawing looks most like what was seen, by least squares. */
export function fitLighting(seen, drawing) {
  const equations = Array.from({ length: TERMS }, () => new Float64Array(TERMS + 1));
  const terms = new Float64Array(TERMS + 1).fill(1);
  for (let sample = 0; sample < MODEL_SAMPLES; sample++) {
    const x = fromCentre(sample);
    terms[1] = x;
    terms[2] = x * x;
    terms[3] = -drawing[sample];
    terms[4] = -drawing[sample] * x;
    terms[5] = seen[sample];
    for (let row = 0; row < TERMS; row++) {
      const equation = equations[row];
      for (let term = 0; term <= TERMS; term++) equation[term] += terms[row] * terms[term];
    }
  }
  return solve(equations);
}

/** Whether the ink is darker than the paper from end to end. */
export function isPlausible([, , , contrast, contrastSlope]) {
  return contrast > Math.abs(contrastSlope);
}

/** Brightness as an amount of ink, from 0 to 1. */
export function toInk(seen, [paper, slope, curve, contrast, contrastSlope]) {
  const ink = new Float32Array(MODEL_SAMPLES);
  for (let sample = 0; sample < MODEL_SAMPLES; sample++) {
    const x = fromCentre(sample);
    ink[sample] = (paper + x * (slope + x * curve) - seen[sample]) / (contrast + x * contrastSlope);
  }
  return ink;
}
