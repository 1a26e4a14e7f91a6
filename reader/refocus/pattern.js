/** An EAN-13 or UPC-A symbol is 95 modules wide. The model also covers a little paper on each side. */
export const SYMBOL_MODULES = 95;
export const QUIET_MODULES = 4;
export const SAMPLES_PER_MODULE = 2;
export const MODEL_SAMPLES = (SYMBOL_MODULES + 2 * QUIET_MODULES) * SAMPLES_PER_MODULE;

const ODD_DIGITS = [
  '0001101',
  '0011001',
  '0010011',
  '0111101',
  '0100011',
  '0110001',
  '0101111',
  '0111011',
  '0110111',
  '0001011',
];
const RIGHT_DIGITS = ODD_DIGITS.map((modules) => modules.replace(/./g, (bit) => 1 - bit));
const EVEN_DIGITS = RIGHT_DIGITS.map((modules) => [...modules].reverse().join(''));
const QUIET = '0'.repeat(QUIET_MODULES);

// What each stretch of the symbol may hold, from left to right. Neither parity nor the check digit narrows the
// choice, so both remain independent tests of the result.
const SLOTS = [
  [`${QUIET}101`],
  ...Array(6).fill([...ODD_DIGITS, ...EVEN_DIGITS]),
  ['01010'],
  ...Array(6).fill(RIGHT_DIGITS),
  [`101${QUIET}`],
];

// The logistic curve stands in for the integral of a Gaussian.
const blurredEdge = (distance, blur) => 1 / (1 + Math.exp((-1.702 * distance) / blur));

/** The ink that `modules` casts on `count` samples, starting `from` modules after its left edge. */
function castInk(modules, { from, count, blur, spread }) {
  const ink = new Float32Array(count);
  for (const { index, 0: bar } of modules.matchAll(/1+/g)) {
    for (let sample = 0; sample < count; sample++) {
      const at = from + (sample + 0.5) / SAMPLES_PER_MODULE - index;
      ink[sample] += blurredEdge(at + spread, blur) - blurredEdge(at - bar.length - spread, blur);
    }
  }
  return ink;
}

function dot(short, long, offset = 0) {
  let sum = 0;
  for (let sample = 0; sample < short.length; sample++) sum += short[sample] * long[offset + sample];
  return sum;
}

/**
 * Draws every choice as the lens would see it. A joint runs from the middle of one slot to the middle of the next,
 * so its ink depends on those two choices alone.
 */
export function drawJoints({ blur, spread }) {
  return SLOTS.slice(1).map((choices, joint) => {
    const earlier = SLOTS[joint];
    const before = joint === 0 ? earlier[0].length : earlier[0].length / 2;
    const after = joint === SLOTS.length - 2 ? choices[0].length : choices[0].length / 2;
    const lens = { count: (before + after) * SAMPLES_PER_MODULE, blur, spread };
    const tails = earlier.map((modules) => castInk(modules, { ...lens, from: modules.length - before }));
    const heads = choices.map((modules) => castInk(modules, { ...lens, from: -before }));
    const squares = heads.flatMap((head) =>
      tails.map((tail) => dot(tail, tail) + 2 * dot(tail, head) + dot(head, head)),
    );
    return { count: lens.count, tails, heads, squares: Float64Array.from(squares) };
  });
}

// One photo needs thousands of matches, so they share their working arrays.
const MOST_CHOICES = ODD_DIGITS.length + EVEN_DIGITS.length;
const errors = new Float64Array(MOST_CHOICES);
const viaTail = new Float64Array(MOST_CHOICES);
const origins = new Uint8Array(SLOTS.length * MOST_CHOICES);

/** The sequence of choices whose drawing is nearest to the ink seen (Viterbi): its modules and that drawing. */
export function matchPattern(ink, joints) {
  errors[0] = 0;
  let offset = 0;
  // The squared distance from the ink to tail + head is ink² - 2 ink·tail - 2 ink·head + (tail + head)². The first
  // term is the same for every choice and the last is in `squares`, so a pair of choices costs one addition.
  for (let joint = 0; joint < joints.length; joint++) {
    const { count, tails, heads, squares } = joints[joint];
    for (let tail = 0; tail < tails.length; tail++)
      viaTail[tail] = errors[tail] - 2 * dot(tails[tail], ink, offset);
    for (let head = 0, pair = 0; head < heads.length; head++) {
      let least = Infinity;
      for (let tail = 0; tail < tails.length; tail++, pair++) {
        if (viaTail[tail] + squares[pair] >= least) continue;
        least = viaTail[tail] + squares[pair];
        origins[joint * MOST_CHOICES + head] = tail;
      }
      errors[head] = least - 2 * dot(heads[head], ink, offset);
    }
    offset += count;
  }

  const drawing = new Float32Array(MODEL_SAMPLES);
  let modules = SLOTS.at(-1)[0];
  for (let joint = joints.length - 1, head = 0; joint >= 0; joint--) {
    const { count, tails, heads } = joints[joint];
    const tail = origins[joint * MOST_CHOICES + head];
    offset -= count;
    for (let sample = 0; sample < count; sample++)
      drawing[offset + sample] = tails[tail][sample] + heads[head][sample];
    modules = SLOTS[joint][tail] + modules;
    head = tail;
  }
  return { modules, drawing };
}
