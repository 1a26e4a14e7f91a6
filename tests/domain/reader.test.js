import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { agreeingReads } from '../../reader/agreement.js';
import { findCodes } from '../../reader/findCodes.js';
import { runningMax } from '../../reader/signal.js';
import { loadDecoders } from '../../server/barcodes/loadDecoders.js';
import { photoOfBarcodes } from '../support/barcodePhotos.js';

const KEY = '4005900136107';

test('one decoder never confirms itself, however often it agrees', () => {
  const readsBy = (decoder) =>
    [0, 1, 2, 3, 4, 5].map((band) => ({ key: KEY, symbology: 'ean13', decoder, band }));
  assert.deepEqual(agreeingReads([...readsBy('zxing'), ...readsBy('zxing')]), []);
  assert.equal(agreeingReads([...readsBy('zxing'), ...readsBy('zbar')]).length, 12);
});

test('a sharp barcode is certain from one frame, and a blurred one needs the full reader and a second frame', async () => {
  const decoders = await loadDecoders();
  const photo = await photoOfBarcodes(KEY);
  async function read(image, isQuick) {
    const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
    const reads = await findCodes({ data, ...info }, { decoders, isQuick });
    return reads.map((found) => [found.data, Boolean(found.isCertain)]);
  }
  const blurred = () => sharp(photo).gamma(2, 1).blur(3.6);
  assert.deepEqual(await read(sharp(photo), true), [[KEY, true]]);
  assert.deepEqual(await read(blurred(), true), []);
  assert.deepEqual(await read(blurred(), false), [[KEY, false]]);
});

test('the running maximum is that of each window', () => {
  const signals = fc.array(fc.nat(255), { minLength: 1, maxLength: 120, size: 'max' });
  const property = fc.property(signals, fc.nat(50), (values, reach) => {
    const expected = values.map((_, at) =>
      Math.max(...values.slice(Math.max(at - reach, 0), at + reach + 1)),
    );
    assert.deepEqual([...runningMax(Float32Array.from(values), reach)], expected);
  });
  fc.assert(property, { seed: 2027 });
});
