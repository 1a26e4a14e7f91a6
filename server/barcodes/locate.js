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
const MAX_REGIONS = 8;

/** Sums the gradient's structure tensor in each cell. Angles are doubled so that both edges of a bar agree. */
function measureCells({ data, width, height }) {
  const columns = Math.floor(width / CELL_PX);
  const rows = Math.floor(height / CELL_PX);
  const [cos, sin, energy] = [0, 0, 0].map(() => new Float32Array(columns * rows));
  for (let y = 1; y < rows * CELL_PX - 1; y++) {
    const firstCell = Math.floor(y / CELL_PX) * columns;
    for (let x = 1; x < columns * CELL_PX - 1; x++) {
      const at = y * width + x;
      const falling = data[at + width + 1] - data[at - width - 1];
      const rising = data[at - width + 1] - data[at + width - 1];
      const dx = 3 * (falling + rising) + 10 * (data[at + 1] - data[at - 1]);
      const dy = 3 * (falling - rising) + 10 * (data[at + width] - data[at - width]);
      const cell = firstCell + Math.floor(x / CELL_PX);
      cos[cell] += dx * dx - dy * dy;
      sin[cell] += 2 * dx * dy;
      energy[cell] += dx * dx + dy * dy;
    }
  }
  return { columns, rows, cos, sin, energy };
}

function neighbours({ columns, rows }, cell, reach) {
  const column = cell % columns;
  const row = (cell - column) / columns;
  const cells = [];
  for (let y = Math.max(row - reach, 0); y <= Math.min(row + reach, rows - 1); y++) {
    for (let x = Math.max(column - reach, 0); x <= Math.min(column + reach, columns - 1); x++) {
      cells.push(y * columns + x);
    }
  }
  return cells;
}

/** Each cell's direction and strength. The strength is 0 unless its surroundings all run one way. */
function findStripes(grid) {
  const angles = new Float32Array(grid.energy.length);
  const strengths = new Float32Array(grid.energy.length);
  for (let cell = 0; cell < angles.length; cell++) {
    const own = Math.sqrt(grid.energy[cell]) / (32 * CELL_PX);
    if (own < MIN_GRADIENT) continue;
    let [cos, sin, energy] = [0, 0, 0];
    for (const near of neighbours(grid, cell, 1)) {
      cos += grid.cos[near];
      sin += grid.sin[near];
      energy += grid.energy[near];
    }
    const coherence = Math.hypot(cos, sin) / energy;
    if (coherence < MIN_COHERENCE) continue;
    angles[cell] = Math.atan2(sin, cos) / 2;
    strengths[cell] = own * coherence ** 4;
  }
  return { angles, strengths };
}

function growPatch({ grid, stripes: { angles, strengths }, taken, seed }) {
  const patch = [seed];
  taken[seed] = 1;
  // A wide bar or space can fill a cell and leave it blank, so a patch may step over one cell across its bars.
  const leap = Math.round(2 * Math.sin(angles[seed])) * grid.columns + Math.round(2 * Math.cos(angles[seed]));
  for (const cell of patch) {
    const leaps = neighbours(grid, cell, 2).filter((near) => Math.abs(near - cell) === Math.abs(leap));
    for (const near of [...neighbours(grid, cell, 1), ...leaps]) {
      if (taken[near] || strengths[near] < strengths[seed] * MIN_SHARE_OF_SEED) continue;
      if (Math.abs(Math.sin(angles[near] - angles[seed])) > MAX_TURN_RAD) continue;
      taken[near] = 1;
      patch.push(near);
    }
  }
  return patch;
}

function extent(values) {
  values.sort((a, b) => a - b);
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
  const seeds = [...stripes.strengths.keys()]
    .filter((cell) => stripes.strengths[cell] > 0)
    .sort((a, b) => stripes.strengths[b] - stripes.strengths[a]);
  const regions = [];
  for (const seed of seeds) {
    if (taken[seed]) continue;
    const patch = growPatch({ grid, stripes, taken, seed });
    if (patch.length >= MIN_CELLS) regions.push(describePatch({ grid, stripes, patch, scale }));
  }
  return regions.filter((region) => region.length >= MIN_LENGTH_PX * scale);
}

/** Finds the places that may hold a barcode, at any angle and size, likeliest first. */
export function locateRegions(pyramid) {
  return pyramid
    .flatMap((plane, level) => findInLevel(plane, 2 ** level))
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_REGIONS);
}

/** Whether a point lies in the part of a region from `top` to `bottom` (0 to 1 along its bars). */
export function regionHolds({ region, top, bottom }, point) {
  const [dx, dy] = [point.x - region.x, point.y - region.y];
  const [cos, sin] = [Math.cos(region.angle), Math.sin(region.angle)];
  const along = (dy * cos - dx * sin) / region.height + 0.5;
  return Math.abs(dx * cos + dy * sin) <= region.length / 2 && along >= top && along <= bottom;
}
