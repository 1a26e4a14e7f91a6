import bwipjs from 'bwip-js';
import { photoOfBarcodes } from '../tests/support/barcodePhotos.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';

const CODE = '4005900136107';
const OTHER_CODE = '3337875597197';

test.use({ sample: false });

test('a photo of a pack leads to its verdict once the digits are confirmed', async ({ page, api }) => {
  await api.seed.product({ name: 'Dew Serum', barcode: CODE });
  const sheet = page.getByRole('dialog', { name: 'Scan from a photo' });

  async function choose(buffer, type = 'jpeg') {
    const choosing = page.waitForEvent('filechooser');
    await sheet.getByRole('button', { name: /^Choose (a|another) photo$/ }).click();
    await (await choosing).setFiles({ name: `pack.${type}`, mimeType: `image/${type}`, buffer });
  }

  async function expectState(text, name) {
    await expect(sheet.getByText(text)).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, `photo-scan-${name}`);
  }

  await page.goto('/scan');
  await page.getByRole('button', { name: 'From a photo' }).click();
  await expectState('Sent for reading, not kept', 'intro');
  await choose(await photoOfBarcodes());
  await expectState('No barcode we could read', 'none');
  await choose(await photoOfBarcodes(CODE, OTHER_CODE));
  await expectState('We found 2 barcodes', 'several');
  const blackOnTransparent = await bwipjs.toBuffer({ bcid: 'ean13', text: CODE, scale: 3, padding: 20 });
  await choose(blackOnTransparent, 'png');
  await expectState('We found a barcode', 'found');
  await expect(sheet.getByText(CODE)).toBeVisible();

  await sheet.getByRole('button', { name: 'They match, check it' }).click();
  await expect(page.getByRole('heading', { name: 'Dew Serum' })).toBeVisible();
});
