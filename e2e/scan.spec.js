import sharp from 'sharp';
import { drawBarcode, photoOfBarcodes, photoOfLabels } from '../tests/support/barcodePhotos.js';
import { drawLabel, launchFakeCamera } from './support/fakeCamera.js';
import { expect, expectAccessible, decodersLoaded, screenshot, test as base } from './support/fixtures.js';
import { readSharedCsv, sharedPath, withoutSharedData } from '../tests/support/sharedData.js';

const test = base.extend({
  isDenied: [false, { option: true }],
  async camera({ isDenied }, provide) {
    const camera = await launchFakeCamera({ isDenied });
    await provide(camera);
    await camera.close();
  },
  phone: async ({ camera, openPage }, provide) => provide(await openPage({ browser: camera.browser })),
});

const SAMPLE = '9520000000011';
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const tab = (page, name) => page.getByRole('tab', { name });

async function type(page, digits) {
  await page.getByRole('textbox', { name: 'Barcode' }).fill(digits);
  await button(page, 'Check').click();
}

/** Counts the page's open camera tracks. Call before it loads. */
async function watchCamera(page) {
  await page.addInitScript(() => {
    const { mediaDevices } = navigator;
    const open = mediaDevices.getUserMedia.bind(mediaDevices);
    window.tracks = [];
    mediaDevices.getUserMedia = async (constraints) => {
      const stream = await open(constraints);
      window.tracks.push(...stream.getTracks());
      return stream;
    };
  });
  return () => page.evaluate(() => window.tracks.filter(({ readyState }) => readyState === 'live').length);
}

test('acceptance check 1: a guest scans a verified product in each format', async ({
  api,
  camera,
  phone,
}) => {
  const packs = [
    ['ean13', '4006381333931', '4006381333931'],
    ['ean8', '96385074', '0000096385074', { degrees: 90 }],
    ['upc_a', '036000291452', '0036000291452', { degrees: 40 }],
    ['upc_e', '04252614', '0042100005264'],
  ];
  const openTracks = await watchCamera(phone);
  await phone.goto('/');
  for (const [symbology, digits, barcode, tilt] of packs) {
    const { name } = await api.seed.product({ barcode });
    await camera.show(await drawLabel(digits, symbology, tilt));
    if (symbology === 'ean13') await tab(phone, 'Scan').click();
    else await button(phone, 'Back').click();

    await expect(heading(phone, name)).toBeVisible();
    await expect(heading(phone, 'Verified')).toBeInViewport();
    await expect(phone.getByText(digits, { exact: true }).filter({ visible: true })).toBeVisible();
    await expect.poll(openTracks).toBe(0);
  }
  expect(api.calls.filter(({ url }) => url.includes('?barcode='))).toHaveLength(packs.length);

  await button(phone, 'Back').click();
  await expect(phone.getByText('You just scanned this pack')).toBeVisible();
  await screenshot(phone, 'scanner-repeat');
  await expectAccessible(phone);

  await tab(phone, 'Home').click();
  await expect(heading(phone, 'Recent scans')).toBeVisible();
  await expect.poll(openTracks).toBe(0);
  await tab(phone, 'Scan').click();
  await expect(heading(phone, 'Verified')).toBeVisible();
});

test('photos of real packs scan to their products', async ({ api, camera, phone }) => {
  test.skip(Boolean(withoutSharedData), withoutSharedData);
  const photos = [
    ['ean13-1_1', 'ean13-1_25', 'ean13-2_07', 'ean13-3_13'],
    ['ean8-1_2', 'ean8-1_4', 'ean8-1_6'],
    ['upca-1_11', 'upca-2_24', 'upca-3_18', 'upca-5_08'],
    ['upce-1_2', 'upce-2_09', 'upce-2_31'],
  ].flat();
  const expected = readSharedCsv('barcode-photos', 'expected.csv');
  for (const photo of photos) {
    const { barcode } = expected.find(({ file }) => file === `${photo}.jpg`);
    await api.seed.product({ barcode, name: `Pack ${photo}` });
    await camera.show(sharedPath('barcode-photos', `${photo}.jpg`));
    if (photo === photos[0]) await phone.goto('/scan');
    else await button(phone, 'Back').click();
    await expect(heading(phone, `Pack ${photo}`)).toBeVisible();
  }
});

test('light bars on a dark pack, a blurred code and GS1 codes scan, and no link is opened', async ({
  api,
  camera,
  phone,
}) => {
  const requested = [];
  phone.context().on('request', (request) => requested.push(request.url()));
  const advert = await drawBarcode('https://example.com/offer', { format: 'qrcode' });
  await camera.show(await photoOfLabels([advert]));
  await phone.goto('/scan');
  await expect(phone.getByText(/Look for the barcode/)).toBeVisible();
  await screenshot(phone, 'scanner-other-qr');

  const altered = (change) => async (key) => change(sharp(await photoOfBarcodes(key))).toBuffer();
  const square = (format, textOf) => async (key) =>
    photoOfLabels([await drawBarcode(textOf(key), { format })]);
  for (const draw of [
    altered((image) => image.negate({ alpha: false })),
    altered((image) => image.gamma(2, 1).blur(3.2)),
    square('gs1datamatrix', (key) => `(01)0${key}(17)281130(10)B7K21`),
    square('qrcode', (key) => `https://example.com/01/0${key}/10/B7K21`),
    async (key) => photoOfLabels([advert, await drawBarcode(key)]),
  ]) {
    const { barcode, name } = await api.seed.product();
    await camera.show(await draw(barcode));
    await phone.goto('/scan');
    await expect(heading(phone, name)).toBeVisible();
  }
  expect(requested.filter((url) => url.includes('example.com'))).toEqual([]);
});

test('a scan with no signal is kept, and opens its product on reconnect', async ({ api, camera, phone }) => {
  await phone.goto('/');
  await decodersLoaded(phone);
  await phone.context().setOffline(true);
  const { barcode, name } = await api.seed.product();
  await camera.show(await drawLabel(barcode, 'ean13'));
  await tab(phone, 'Scan').click();

  const sheet = phone.getByRole('dialog', { name: "Couldn't check" });
  await expect(button(sheet, 'Submit for verification')).toBeInViewport();
  await screenshot(phone, 'scan-unreachable');
  await phone.context().setOffline(false);
  await expect(heading(phone, name)).toBeVisible();
});

test.describe('with the camera denied', () => {
  test.use({ isDenied: true });

  test('a typed code reaches its result, and the verdict needs no scrolling on a small phone', async ({
    phone,
  }) => {
    await phone.setViewportSize({ width: 360, height: 640 });
    await phone.goto('/scan');
    await expect(heading(phone, 'Camera access is off')).toBeVisible();
    await type(phone, '4006381333932');
    await expect(phone.getByText('Not a valid barcode')).toBeInViewport();
    await screenshot(phone, 'scanner-denied');

    await type(phone, '4006381333931');
    const sheet = phone.getByRole('dialog', { name: 'Not found' });
    await expect(button(sheet, 'Submit for verification')).toBeInViewport();
    await expectAccessible(phone);
    await screenshot(phone, 'scan-not-found');
    await button(sheet, 'Edit the barcode').click();
    await type(sheet, SAMPLE);

    await expect(button(phone, 'Enlarge photo 1 of 3')).toBeVisible();
    await expect(phone.getByText(/A counterfeit can copy/).filter({ visible: true })).toBeInViewport({
      ratio: 1,
    });
    await expectAccessible(phone);
    await screenshot(phone, 'product-small');
    await button(phone, 'Enlarge photo 1 of 3').click();
    await expect(phone.getByRole('dialog', { name: 'Photos' })).toBeVisible();

    await phone.goto('/history');
    await phone.getByRole('button', { name: /^4006381333931 Not found/ }).click();
    await expect(sheet).toBeVisible();
  });
});
