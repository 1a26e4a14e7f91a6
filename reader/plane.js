/** @typedef {{ data: Uint8Array | Float32Array, width: number, height: number }} Plane Grey pixels, row by row. */

const SMALLEST_SIDE_PX = 100;

function halve({ data, width, height }) {
  const half = { width: width >> 1, height: height >> 1 };
  const pixels = new Uint8Array(half.width * half.height);
  for (let y = 0; y < half.height; y++) {
    for (let x = 0; x < half.width; x++) {
      const at = 2 * (y * width + x);
      const sum = data[at] + data[at + 1] + data[at + width] + data[at + width + 1];
      pixels[y * half.width + x] = (sum + 2) >> 2;
    }
  }
  return { ...half, data: pixels };
}

/** The plane at full size, half size, quarter size and so on. */
export function buildPyramid(plane) {
  const levels = [plane];
  while (Math.min(levels.at(-1).width, levels.at(-1).height) >= 2 * SMALLEST_SIDE_PX) {
    levels.push(halve(levels.at(-1)));
  }
  return levels;
}

function cubic(data, at, fraction) {
  return blend(data[at - 1], data[at], data[at + 1], data[at + 2], fraction);
}

function blend(before, from, to, after, fraction) {
  const bend = 2 * before - 5 * from + 4 * to - after + fraction * (3 * (from - to) + after - before);
  return from + 0.5 * fraction * (to - before + fraction * bend);
}

/** Brightness between pixels (Catmull-Rom, which keeps one-pixel bars apart). The border repeats outwards. */
export function samplePlane({ data, width, height }, x, y) {
  const insideX = Math.min(Math.max(x, 1), width - 2.001);
  const insideY = Math.min(Math.max(y, 1), height - 2.001);
  const column = Math.floor(insideX);
  const row = Math.floor(insideY);
  const at = row * width + column;
  const fraction = insideX - column;
  return blend(
    cubic(data, at - width, fraction),
    cubic(data, at, fraction),
    cubic(data, at + width, fraction),
    cubic(data, at + 2 * width, fraction),
    insideY - row,
  );
}
