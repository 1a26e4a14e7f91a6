import { createNetwork } from './network.js';

const INPUT_SIDE = 128;
const ANCHOR_GRIDS = [
  { cells: 16, perCell: 2 },
  { cells: 8, perCell: 6 },
];
// Each anchor's row is a box (centre, width, height) and then six points, all in input pixels.
const ROW_LENGTH = 16;
const POINT_COLUMNS = { rightEye: 4, leftEye: 6, mouth: 10 };
// MediaPipe's usual 0.5 accepts some animals and textures.
const LEAST_SCORE = 0.75;

const ANCHORS = ANCHOR_GRIDS.flatMap(({ cells, perCell }) =>
  Array.from({ length: cells * cells * perCell }, (_, index) => {
    const cell = Math.floor(index / perCell);
    const cellSide = INPUT_SIDE / cells;
    return { x: ((cell % cells) + 0.5) * cellSide, y: (Math.floor(cell / cells) + 0.5) * cellSide };
  }),
);

/** How the photo sits, centred and whole, in the square input. `scale` is photo pixels per input pixel. */
function letterbox({ width, height }) {
  const side = Math.max(width, height);
  return { scale: side / INPUT_SIDE, left: (width - side) / 2, top: (height - side) / 2 };
}

/** The photo's rows or columns under one input row or column: at least one, or none in the margin. */
function coveredSpan(start, scale, limit) {
  const from = Math.round(start);
  return [Math.max(from, 0), Math.min(Math.max(Math.round(start + scale), from + 1), limit)];
}

/** Area-averages the photo to RGB between -1 and 1, with black margins. */
function toInput({ width, height, data }, { scale, left, top }) {
  const input = new Float32Array(INPUT_SIDE * INPUT_SIDE * 3).fill(-1);
  for (let row = 0; row < INPUT_SIDE; row += 1) {
    const [fromY, toY] = coveredSpan(top + row * scale, scale, height);
    for (let column = 0; column < INPUT_SIDE; column += 1) {
      const [fromX, toX] = coveredSpan(left + column * scale, scale, width);
      const weight = 1 / (127.5 * (toX - fromX) * (toY - fromY));
      const target = (row * INPUT_SIDE + column) * 3;
      for (let y = fromY; y < toY; y += 1) {
        for (let x = fromX; x < toX; x += 1) {
          const source = (y * width + x) * 4;
          input[target] += data[source] * weight;
          input[target + 1] += data[source + 1] * weight;
          input[target + 2] += data[source + 2] * weight;
        }
      }
    }
  }
  return input;
}

/**
 * A face finder over the BlazeFace model. It takes `{ width, height, data }` with RGBA bytes and resolves to
 * the most certain face as `{ score, rightEye, leftEye, mouth }` in photo pixels, or to null.
 */
export function createFaceFinder(model) {
  const runNetwork = createNetwork(model);

  return async function findFace(pixels, { signal } = {}) {
    const frame = letterbox(pixels);
    const [rows, logits] = await runNetwork(toInput(pixels, frame), { signal });
    const best = logits.indexOf(Math.max(...logits));
    const score = 1 / (1 + Math.exp(-logits[best]));
    if (score < LEAST_SCORE) return null;

    const pointAt = (column) => ({
      x: frame.left + (ANCHORS[best].x + rows[best * ROW_LENGTH + column]) * frame.scale,
      y: frame.top + (ANCHORS[best].y + rows[best * ROW_LENGTH + column + 1]) * frame.scale,
    });
    const points = Object.entries(POINT_COLUMNS).map(([name, column]) => [name, pointAt(column)]);
    return { score, ...Object.fromEntries(points) };
  };
}
