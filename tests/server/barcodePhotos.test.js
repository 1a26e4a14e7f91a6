import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import sharp from 'sharp';
import { createBarcodeReader } from '../../server/barcodes/reader.js';
import { drawBarcode, photoOfBarcodes, photoOfLabels } from '../support/barcodePhotos.js';
import { readSharedCsv, sharedPath, withoutSharedData } from '../support/sharedData.js';
import { standInFor, startStandIn } from '../support/standIn.js';

const CODE = '4005900136107';
const FOUND = { digits: CODE, symbology: 'ean13', keys: [CODE] };
const OTHER_CODE = '3337875597197';
// Long enough that a slow machine changes no result.
const UNHURRIED = { waitLimitMs: 600_000, readingLimitMs: 600_000 };

const reader = createBarcodeReader(UNHURRIED);
let standIn;

before(async () => {
  standIn = await startStandIn();
});
after(() => Promise.all([standIn.close(), reader.close()]));

const keysIn = async (bytes) => (await reader.read(bytes)).flatMap(({ keys }) => keys);
const send = (bytes) => standIn.guest.upload(bytes, '/barcodes/read');
const altered = async (change) => change(sharp(await photoOfBarcodes(CODE))).toBuffer();
const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white' } });

test('a guest gets the key of a code that the catalog does not know, and nothing is stored', async () => {
  const { status, body } = await send(await photoOfBarcodes(CODE));
  assert.deepEqual({ status, body }, { status: 200, body: { barcodes: [CODE], codes: [FOUND] } });
  assert.deepEqual(await standIn.context.db.selectFrom('media').selectAll().execute(), []);
});

for (const [format, printed, key] of [
  ['upca', '036000291452', '0036000291452'],
  ['ean8', '96385074', '0000096385074'],
  ['upce', '04252614', '0042100005264'],
]) {
  test(`${format} is read as its printed digits and its 13-digit key`, async () => {
    const [{ digits, keys }] = await reader.read(await drawBarcode(printed, { format }));
    assert.deepEqual([digits, keys], [printed, [key]]);
  });
}

for (const [name, change] of Object.entries({
  'tilted by 37 degrees': (image) => image.rotate(37),
  'on its side': (image) => image.rotate(90),
  'upside down': (image) => image.rotate(180),
  'printed light on dark': (image) => image.negate(),
  faint: (image) => image.linear(0.15, 140),
  'blurred until its bars run together': (image) => image.gamma(2, 1).blur(3.6),
  'in a 12-megapixel photo': (image) => image.extend({ left: 2000, right: 1200, bottom: 2200 }),
  'in a 16-bit PNG with transparency': (image) => image.ensureAlpha(0.9).toColourspace('rgb16').png(),
})) {
  test(`a barcode ${name} is read`, async () => {
    assert.deepEqual(await keysIn(await altered(change)), [CODE]);
  });
}

test('a screenshot with one pixel to a bar is read', async () => {
  const label = await drawBarcode(CODE, { modulePixels: 1 });
  const screenshot = await blank(390, 844)
    .composite([{ input: label }])
    .png()
    .toBuffer();
  assert.deepEqual(await keysIn(screenshot), [CODE]);
});

test('two barcodes in one photo are both returned', async () => {
  const keys = await keysIn(await photoOfBarcodes(CODE, OTHER_CODE));
  assert.deepEqual(keys.toSorted(), [OTHER_CODE, CODE]);
});

const PACK = { batch: 'B7K21', expiresOn: '2028-11-30' };
const matrixOf = (batch, options) =>
  drawBarcode(`(01)0${CODE}(10)${batch}(17)281100`, { format: 'gs1datamatrix', ...options });
const qrOf = (link) => drawBarcode(link, { format: 'qrcode' });

test('a GS1 DataMatrix or Digital Link gives the key, batch and date, turned or light on dark too', async () => {
  const matrix = await photoOfLabels([await matrixOf('B7K21')]);
  for (const photo of [
    matrix,
    await sharp(matrix).rotate(160).negate().toBuffer(),
    await photoOfLabels([await qrOf(`https://example.com/01/0${CODE}/10/B7K21?17=281130`)]),
  ]) {
    assert.deepEqual((await send(photo)).body, { barcodes: [CODE], codes: [{ ...FOUND, pack: PACK }] });
  }
});

test('a pack with both kinds of code is one code with its batch, and two batches stay two', async () => {
  for (const modulePixels of [3, 6]) {
    const labels = [
      await drawBarcode(CODE, { modulePixels }),
      await matrixOf('B7K21', { modulePixels: modulePixels / 1.5 }),
    ];
    const photo = await photoOfLabels(labels, { width: 1280, height: 1280 });
    assert.deepEqual(await reader.read(photo), [{ ...FOUND, pack: PACK }]);
  }
  const { body } = await send(await photoOfLabels([await matrixOf('A1'), await matrixOf('A2')]));
  assert.deepEqual([body.barcodes, body.codes.map(({ pack }) => pack.batch).sort()], [[CODE], ['A1', 'A2']]);
});

test('another QR code gives no code, and does not hide the barcode beside it', async () => {
  const advert = await qrOf('https://example.com/offer');
  assert.deepEqual(await keysIn(await photoOfLabels([advert])), []);
  assert.deepEqual(await keysIn(await photoOfLabels([advert, await drawBarcode(CODE)])), [CODE]);
});

test('half of a barcode is not passed off as a shorter one', async () => {
  const label = await drawBarcode(CODE);
  const { width, height } = await sharp(label).metadata();
  for (const share of [0.54, 0.57, 0.6]) {
    const cut = sharp(label).extract({ left: 0, top: 0, width: Math.round(width * share), height });
    assert.deepEqual(await keysIn(await cut.toBuffer()), []);
  }
});

test('other kinds of barcode, blank photos and specks give no code', async () => {
  const shippingLabel = await photoOfLabels([await drawBarcode(CODE, { format: 'code128' })]);
  for (const photo of [shippingLabel, await photoOfLabels([]), await blank(1, 1).png().toBuffer()]) {
    assert.deepEqual(await keysIn(photo), []);
  }
});

test('what is not a whole photo within the limits is refused, and the next photo is still read', async () => {
  const photo = await photoOfBarcodes(CODE);
  const oversized = await blank(8000, 6300).png({ compressionLevel: 1 }).toBuffer();
  for (const [bytes, status, code] of [
    [Buffer.from('a shopping list'), 400, 'not_an_image'],
    [Buffer.alloc(0), 400, 'not_an_image'],
    [photo.subarray(0, photo.length / 2), 400, 'not_an_image'],
    [oversized, 413, 'photo_too_large'],
  ]) {
    const reply = await send(bytes);
    assert.deepEqual([reply.status, reply.body.error.code], [status, code]);
  }
  assert.deepEqual((await send(photo)).body.barcodes, [CODE]);
});

test('a full queue answers busy, and takes photos again once it has drained', async (t) => {
  const small = createBarcodeReader({ ...UNHURRIED, queueLimit: 1 });
  t.after(small.close);
  const photo = await photoOfBarcodes(CODE);
  const accepted = [small.read(photo), small.read(photo)];
  await assert.rejects(small.read(photo), { code: 'busy', statusCode: 503 });
  assert.deepEqual(await Promise.all(accepted), [[FOUND], [FOUND]]);
  assert.deepEqual(await small.read(photo), [FOUND]);
});

test('a photo that has waited too long answers busy, and reading stops at its time limit', async (t) => {
  const late = createBarcodeReader({ waitLimitMs: -1 });
  const hurried = createBarcodeReader({ ...UNHURRIED, readingLimitMs: 0 });
  t.after(() => Promise.all([late.close(), hurried.close()]));
  const photo = await photoOfBarcodes(CODE);
  await assert.rejects(late.read(photo), { code: 'busy' });
  assert.deepEqual(await hurried.read(photo), []);
});

test('one address may send twenty photos a minute', async (t) => {
  const { guest } = await standInFor(t, { environment: { RATE_LIMITS: 'on' } });
  const statuses = [];
  for (let sent = 0; sent < 21; sent++) statuses.push((await guest.post('/barcodes/read')).status);
  assert.equal(statuses.indexOf(429), 20);
});

test('most of a sample of real photos is read, and none wrongly', { skip: withoutSharedData }, async () => {
  const sample = readSharedCsv('barcode-photos', 'expected.csv').filter((_, row) => row % 18 === 0);
  let missed = 0;
  for (const { file, barcode, also_in_photo: second } of sample) {
    const keys = await keysIn(await readFile(sharedPath('barcode-photos', file)));
    assert.deepEqual(
      keys.filter((key) => key !== barcode && key !== second),
      [],
      file,
    );
    if (barcode && !keys.includes(barcode)) missed += 1;
  }
  assert.ok(missed <= 2, `${missed} of ${sample.length} were missed`);
});
