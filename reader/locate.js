/**
 * @typedef {object} Region A patch of parallel lines, in full-size pixels.
 * @property {number} x Its centre.
 * @property {number} y
 * @property {number} angle The direction across the bars, in radians.
 * @property {number} length Its extent across the bars.
 * @property {number} height Its extent along the bars.
 * @property {number} score How much it looks like a barcode.
 */

const CELL_PX = 6;
const MIN_COHERENCE = 0.6;
const MIN_GRADIENT = 2.5;
const MIN_SHARE_OF_SEED = 0.2;
const MAX_TURN_RAD = 0.3;
const MIN_LENGTH_PX = 45;
const MIN_CELLS = 14;
export const MAX_REGIONS = 8;

export const byScore = (a, b) => b.score - a.score;

// A cell is judged by every second pixel of every second row.
const SAMPLES_PER_CELL_SIDE = CELL_PX / 2;

/** Sums the gradient's structure tensor in each cell. Angles are doubled so that both edges of a bar agree. */
function measureCells({ data, width, height }) {
  const columns = Math.floor((width - 2) / CELL_PX);
  const rows = Math.floor((height - 2) / CELL_PX);
  const [cos, sin, energy] = [0, 0, 0].map(() => new Float32Array(columns * rows));
  for (let y = 1; y < rows * CELL_PX; y += 2) {
    // Rows start in turn on an odd and an even pixel, or bars two pixels wide could fall between the samples.
    let at = y * width + 1 + ((y >> 1) & 1);
    const firstCell = Math.floor(y / CELL_PX) * columns;
    for (let cell = firstCell; cell < firstCell + columns; cell++) {
      let xx = 0;
      let yy = 0;
      let xy = 0;
      for (const end = at + CELL_PX; at < end; at += 2) {
        const falling = data[at + width + 1] - data[at - width - 1];
        const rising = data[at - width + 1] - data[at + width - 1];
        const dx = 3 * (falling + rising) + 10 * (data[at + 1] - data[at - 1]);
        const dy = 3 * (falling - rising) + 10 * (data[at + width] - data[at - width]);
        xx += dx * dx;
        yy += dy * dy;
        xy += dx * dy;
      }
      cos[cell] += xx - yy;
      sin[cell] += 2 * xy;
      energy[cell] += xx + yy;
    }
  }
  return { columns, rows, cos, sin, energy };
}

/** Each cell's direction and strength. The strength is 0 unless its surroundings all run one way. */
function findStripes(grid) {
  const { columns, rows } = grid;
  const angles = new Float32Array(columns * rows);
  const strengths = new Float32Array(columns * rows);
  for (let row = 0, cell = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++, cell++) {
      const own = Math.sqrt(grid.energy[cell]) / (32 * SAMPLES_PER_CELL_SIDE);
      if (own < MIN_GRADIENT) continue;
      let cos = 0;
      let sin = 0;
      let energy = 0;
      for (let y = Math.max(row - 1, 0); y <= Math.min(row + 1, rows - 1); y++) {
        for (let x = Math.max(column - 1, 0); x <= Math.min(column + 1, columns - 1); x++) {
          cos += grid.cos[y * columns + x];
          sin += grid.sin[y * columns + x];
          energy += grid.energy[y * columns + x];
        }
      }
      const coherence = Math.sqrt(cos * cos + sin * sin) / energy;
      if (coherence < MIN_COHERENCE) continue;
      angles[cell] = Math.atan2(sin, cos) / 2;
      strengths[cell] = own * (coherence * coherence) ** 2;
    }
  }
  return { angles, strengths };
}

const TOUCHING = [-1, 0, 1].flatMap((dy) => [-1, 0, 1].map((dx) => ({ dx, dy })));

/** The cells that connect to `seed` and run its way. It marks them as `taken`. */
function growPatch({ grid: { columns, rows }, stripes: { angles, strengths }, taken, seed }) {
  const patch = [seed];
  taken[seed] = 1;
  // A wide bar or space can fill a cell and leave it blank, so a patch may step over one cell across its bars.
  const leap = { dx: Math.round(2 * Math.cos(angles[seed])), dy: Math.round(2 * Math.sin(angles[seed])) };
  const steps = [...TOUCHING, leap, { dx: -leap.dx, dy: -leap.dy }];
  for (const cell of patch) {
    const column = cell % columns;
    const row = (cell - column) / columns;
    for (const { dx, dy } of steps) {
      if (column + dx < 0 || column + dx >= columns || row + dy < 0 || row + dy >= rows) continue;
      const near = cell + dy * columns + dx;
      if (taken[near] || strengths[near] < strengths[seed] * MIN_SHARE_OF_SEED) continue;
      if (Math.abs(Math.sin(angles[near] - angles[seed])) > MAX_TURN_RAD) continue;
      taken[near] = 1;
      patch.push(near);
    }
  }
  return patch;
}

function extent(positions) {
  const values = Float32Array.from(positions).sort();
  const stray = Math.floor(values.length * 0.02);
  const [low, high] = [values[stray], values.at(-1 - stray)];
  return { middle: (low + high) / 2, size: high - low + CELL_PX };
}

function describePatch({ grid, stripes, patch, scale }) {
  const total = (values) => patch.reduce((sum, cell) => sum + values[cell], 0);
  const angle = Math.atan2(total(grid.sin), total(grid.cos)) / 2;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const centres = patch.map((cell) => ({
    x: ((cell % grid.columns) + 0.5) * CELL_PX,
    y: (Math.floor(cell / grid.columns) + 0.5) * CELL_PX,
  }));
  const across = extent(centres.map(({ x, y }) => x * cos + y * sin));
  const along = extent(centres.map(({ x, y }) => y * cos - x * sin));
  const fill = Math.min(1, (patch.length * CELL_PX ** 2) / (across.size * along.size));
  // Size counts for more than contrast, or crisp words such as "fill" would outrank a faint barcode.
  const area = across.size * Math.min(along.size, across.size);
  return {
    x: (across.middle * cos - along.middle * sin) * scale,
    y: (across.middle * sin + along.middle * cos) * scale,
    angle,
    length: across.size * scale,
    height: along.size * scale,
    score: fill * Math.sqrt((total(stripes.strengths) / patch.length) * area * scale),
  };
}

function findInLevel(plane, scale) {
  const grid = measureCells(plane);
  const stripes = findStripes(grid);
  const taken = new Uint8Array(stripes.strengths.length);
  const seeds = [];
  for (let cell = 0; cell < taken.length; cell++) if (stripes.strengths[cell] > 0) seeds.push(cell);
  seeds.sort((a, b) => stripes.strengths[b] - stripes.strengths[a]);
  const regions = [];
  for (const seed of seeds) {
    if (taken[seed]) continue;
    const patch = growPatch({ grid, stripes, taken, seed });
    if (patch.length >= MIN_CELLS) regions.push(describePatch({ grid, stripes, patch, scale }));
  }
  return regions.filter((region) => region.length >= MIN_LENGTH_PX * scale);
}

/** The places that may hold a barcode, at any angle, in these `levels` of the pyramid. The likeliest come first. */
export function locateRegions(pyramid, levels) {
  return levels
    .flatMap((level) => findInLevel(pyramid[level], 2 ** level))
    .sort(byScore)
    .slice(0, MAX_REGIONS);
}

/** Whether a point lies in one band of a region. */
export function regionHolds(region, { top, bottom }, point) {
  const [dx, dy] = [point.x - region.x, point.y - region.y];
  const [cos, sin] = [Math.cos(region.angle), Math.sin(region.angle)];
  const along = (dy * cos - dx * sin) / region.height + 0.5;
  return Math.abs(dx * cos + dy * sin) <= region.length / 2 && along >= top && along <= bottom;
}
