import { samplePlane } from './plane.js';
import { sampleSignal } from './signal.js';

/**
 * @typedef {object} Band A strip across a region's bars.
 * @property {() => Float32Array} profile Its brightness from one side to the other, 0 to 255.
 * @property {number} top Where it starts along the bars, from 0 to 1.
 * @property {number} bottom Where it ends.
 */

// About six for each of an EAN-13's 95 modules.
const REGION_SAMPLES = 560;
// On each side, for the quiet zone and for bars that the region missed.
const MARGIN_SAMPLES = 170;

const WIDTH = REGION_SAMPLES + 2 * MARGIN_SAMPLES;
const ROWS = 72;
// Wide bands average noise away; narrow ones slip between glare, creases and print.
export const WIDE_BANDS = 3;
const BAND_COUNTS = [WIDE_BANDS, 9];

/** One row of a region, resampled so that its bars stand upright. */
function straightenRow(pyramid, region, row) {
  const step = region.length / REGION_SAMPLES;
  const level = Math.min(Math.max(Math.floor(Math.log2(step)), 0), pyramid.length - 1);
  const scale = 2 ** level;
  const [cos, sin] = [Math.cos(region.angle), Math.sin(region.angle)];
  const along = ((row + 0.5) / ROWS - 0.5) * region.height;
  const samples = new Float32Array(WIDTH);
  for (let column = 0; column < WIDTH; column++) {
    const across = (column - WIDTH / 2) * step;
    const x = (region.x + across * cos - along * sin) / scale - 0.5;
    const y = (region.y + across * sin + along * cos) / scale - 0.5;
    samples[column] = samplePlane(pyramid[level], x, y);
  }
  return samples;
}

/** Under perspective, bars fan out. Fits their sideways drift per row as a line in the column, by least squares. */
function fitLean(rows) {
  let [weight, moment, spread, drift, driftMoment] = [1e-6, 0, 1e-6, 0, 0];
  for (let row = 1; row < rows.length; row++) {
    const [above, below] = [rows[row - 1], rows[row]];
    for (let column = MARGIN_SAMPLES; column < WIDTH - MARGIN_SAMPLES; column++) {
      const dx = (above[column + 1] - above[column - 1] + below[column + 1] - below[column - 1]) / 4;
      const dy = below[column] - above[column];
      const offset = column - WIDTH / 2;
      weight += dx * dx;
      moment += dx * dx * offset;
      spread += dx * dx * offset * offset;
      drift -= dx * dy;
      driftMoment -= dx * dy * offset;
    }
  }
  const fan = (weight * driftMoment - moment * drift) / (weight * spread - moment * moment);
  return { shear: (drift - fan * moment) / weight, fan };
}

function averageAlongBars(rows) {
  const { shear, fan } = fitLean(rows);
  const profile = new Float32Array(WIDTH);
  rows.forEach((samples, row) => {
    const fromMiddle = row - (rows.length - 1) / 2;
    for (let column = 0; column < WIDTH; column++) {
      const shifted = column + fromMiddle * (shear + fan * (column - WIDTH / 2));
      profile[column] += sampleSignal(samples, shifted) / rows.length;
    }
  });
  return profile;
}

/** Cuts a region into bands, the wide ones first. Most are never looked at, so each profile is made on first use. */
export function cutBands(pyramid, region) {
  const rows = [];
  const rowAt = (row) => (rows[row] ??= straightenRow(pyramid, region, row));
  return BAND_COUNTS.flatMap((count) =>
    Array.from({ length: count }, (_, band) => {
      const length = ROWS / count;
      let profile;
      return {
        profile: () =>
          (profile ??= averageAlongBars(Array.from({ length }, (_, row) => rowAt(band * length + row)))),
        top: band / count,
        bottom: (band + 1) / count,
      };
    }),
  );
}
