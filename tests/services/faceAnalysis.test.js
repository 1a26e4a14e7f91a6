import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { before, describe, test } from 'node:test';
import fc from 'fast-check';
import jpeg from 'jpeg-js';
import sharp from 'sharp';
import { decodeHalfFloats } from '../../services/face/halfFloats.js';
import { estimateHints } from '../../services/face/skinHints.js';
import { locateRegions } from '../../services/face/skinRegions.js';
import { sharedPath, withoutSharedData } from '../support/sharedData.js';

// Hermes has neither a DOM nor process.versions.node, so TensorFlow.js finds no platform there.
// It is loaded under the same conditions here, and every test below runs that way.
Object.defineProperty(process, 'versions', { value: {} });
const { tf } = await import('../../services/face/tensorflow.js');
const { createFaceFinder } = await import('../../services/face/faceFinder.js');

const readProjectFile = (path) => readFileSync(new URL(`../../${path}`, import.meta.url));
const findFace = createFaceFinder(JSON.parse(readProjectFile('assets/face/blazeFace.json')));
const decodePhoto = (bytes) => jpeg.decode(bytes, { useTArray: true });
const drawFace = async (edit = (image) => image) =>
  decodePhoto(
    await edit(sharp(readProjectFile('tests/fixtures/drawnFace.svg')))
      .jpeg({ quality: 95 })
      .toBuffer(),
  );

const LEVELS = ['low', 'moderate', 'high'];
const rank = (hint) => LEVELS.indexOf(hint.level);

function repaint(pixels, change) {
  const data = Uint8ClampedArray.from(pixels.data);
  for (let index = 0; index < data.length / 4; index += 1) {
    const place = { x: index % pixels.width, y: Math.floor(index / pixels.width) };
    data.set(change([data[4 * index], data[4 * index + 1], data[4 * index + 2]], place), 4 * index);
  }
  return { ...pixels, data };
}

function repaintRegions({ pixels, face }, names, change) {
  const discs = names.map((name) => locateRegions(face)[name]);
  return repaint(pixels, (colour, { x, y }) => {
    const nearness = Math.max(
      ...discs.map((disc) => 1 - Math.hypot(x - disc.x, y - disc.y) / (2 * disc.radius)),
    );
    return nearness > 0 ? change(colour, nearness) : colour;
  });
}

const dim = (pixels, gain) => repaint(pixels, (colour) => colour.map((value) => value * gain));
const addShine = (portrait) =>
  repaintRegions(portrait, ['forehead', 'nose'], (colour, nearness) =>
    colour.map((value) => value + 90 * nearness),
  );
const addRedness = (portrait) =>
  repaintRegions(portrait, ['rightCheek', 'leftCheek'], ([red, green, blue], nearness) => [
    red,
    green * (1 - 0.22 * nearness),
    blue * (1 - 0.15 * nearness),
  ]);
const analyze = async (pixels) => estimateHints(pixels, await findFace(pixels));

describe('a drawn face', () => {
  let drawn;
  before(async () => {
    const pixels = await drawFace();
    drawn = { pixels, face: await findFace(pixels) };
  });

  test('is found where TensorFlow.js registers no platform, and no tensor outlives the search', () => {
    assert.equal(tf.env().platformName, 'react-native');
    assert.ok(Math.hypot(drawn.face.rightEye.x - 187, drawn.face.rightEye.y - 289) < 15);
    assert.ok(Math.hypot(drawn.face.mouth.x - 240, drawn.face.mouth.y - 403) < 15);
    assert.equal(tf.memory().numTensors, 0);
  });

  test('a cancelled search stops and frees its tensors', async () => {
    const cancel = new AbortController();
    const search = findFace(drawn.pixels, { signal: cancel.signal });
    cancel.abort();
    await assert.rejects(search, /cancelled/);
    assert.equal(tf.memory().numTensors, 0);
  });

  test('skin tone and white balance do not decide the hints', () => {
    for (const gains of [
      [1, 1, 1],
      [1.1, 1.25, 1.35],
      [0.55, 0.45, 0.4],
      [1.1, 0.85, 0.8],
    ]) {
      const pixels = repaint(drawn.pixels, (colour) =>
        colour.map((value, channel) => value * gains[channel]),
      );
      const portrait = { pixels, face: drawn.face };
      const plain = estimateHints(pixels, drawn.face);
      assert.deepEqual([plain.oiliness.level, plain.redness.level], ['low', 'low'], `${gains}`);
      assert.ok(rank(estimateHints(addShine(portrait), drawn.face).oiliness) > 0, `${gains}`);
      assert.equal(estimateHints(addRedness(portrait), drawn.face).redness.level, 'high', `${gains}`);
    }
  });

  test('shine does not pass for redness, nor redness for shine', () => {
    assert.equal(estimateHints(addRedness(drawn), drawn.face).oiliness.level, 'low');
    assert.notEqual(estimateHints(addShine(drawn), drawn.face).redness.level, 'high');
  });

  const UNREADABLE = {
    tooDark: ({ pixels }) => dim(pixels, 0.3),
    tooBright: ({ pixels }) => dim(pixels, 1.8),
    unevenLight: ({ pixels }) =>
      repaint(pixels, (colour, { x }) => colour.map((value) => (x < 220 ? value / 2.2 : value))),
    outOfFrame: ({ pixels }) => ({ ...pixels, height: 340 }),
    covered: (portrait) =>
      repaintRegions(portrait, ['forehead', 'nose', 'chin'], (colour, nearness) =>
        nearness > 0.45 ? [30, 20, 15] : colour,
      ),
  };
  for (const [reason, spoil] of Object.entries(UNREADABLE)) {
    test(`says that it can't tell: ${reason}`, () => {
      const hint = { level: null, reason };
      assert.deepEqual(estimateHints(spoil(drawn), drawn.face), { oiliness: hint, redness: hint });
    });
  }

  test("says that it can't tell from a face too small to sample", async () => {
    const { oiliness } = await analyze(await drawFace((image) => image.resize(96)));
    assert.deepEqual(oiliness, { level: null, reason: 'tooFar' });
  });

  test('any pixels and points give a level or a reason, never a made-up number', () => {
    const point = fc.record({ x: fc.integer({ min: -10, max: 110 }), y: fc.integer({ min: -10, max: 110 }) });
    const face = fc.record({ rightEye: point, leftEye: point, mouth: point });
    fc.assert(
      fc.property(face, fc.uint8Array({ minLength: 1, maxLength: 12 }), (points, pattern) => {
        const data = new Uint8Array(40_000).map((_, index) => pattern[index % pattern.length]);
        return Object.values(estimateHints({ width: 100, height: 100, data }, points)).every((hint) =>
          hint.level === null ? typeof hint.reason === 'string' : Number.isFinite(hint.score),
        );
      }),
      { seed: 6, numRuns: 500 },
    );
  });
});

describe('real photos', { skip: withoutSharedData }, () => {
  const photos = [];
  const portraits = () => photos.filter(({ name }) => name.startsWith('face-'));
  before(async () => {
    for (const name of readdirSync(sharedPath('faces')).filter((file) => file.endsWith('.jpg'))) {
      const pixels = decodePhoto(readFileSync(sharedPath('faces', name)));
      photos.push({ name, pixels, face: await findFace(pixels) });
    }
  });

  test('all 19 are classed rightly', () => {
    assert.equal(photos.length, 19);
    for (const { name, face } of photos) assert.equal(face !== null, name.startsWith('face-'), name);
  });

  test('added shine raises the oiliness hint of every face', async () => {
    for (const portrait of portraits()) {
      const original = estimateHints(portrait.pixels, portrait.face).oiliness;
      const { oiliness } = await analyze(addShine(portrait));
      assert.ok(rank(oiliness) > rank(original), `${portrait.name}: ${original.score} to ${oiliness.score}`);
    }
  });

  test('added redness raises the redness hint of the colour photo', async () => {
    const portrait = photos.find(({ name }) => name.includes('colour'));
    assert.equal(estimateHints(portrait.pixels, portrait.face).redness.level, 'low');
    assert.ok(rank((await analyze(addRedness(portrait))).redness) > 0);
  });

  test('a photo with no colour gives no redness', () => {
    for (const { name, pixels, face } of portraits().filter(({ name }) => !name.includes('colour'))) {
      assert.deepEqual(estimateHints(pixels, face).redness, { level: null, reason: 'noColour' }, name);
    }
  });

  test('darkening the whole photo raises no hint', async () => {
    for (const { name, pixels, face } of portraits()) {
      const original = estimateHints(pixels, face);
      const darkened = await analyze(dim(pixels, 0.6));
      assert.ok(rank(darkened.oiliness) <= rank(original.oiliness), name);
      assert.ok(rank(darkened.redness) <= rank(original.redness), name);
      assert.equal(estimateHints(dim(pixels, 0.2), face).oiliness.reason, 'tooDark', name);
    }
  });
});

test('half-precision weights widen exactly', () => {
  const bits = Uint16Array.of(0x3c00, 0xc000, 0x7bff, 0x0001, 0x0000);
  const values = decodeHalfFloats(Buffer.from(bits.buffer).toString('base64'));
  assert.deepEqual([...values], [1, -2, 65504, 2 ** -24, 0]);
});
