import { photoOfBarcodes } from '../../tests/support/barcodePhotos.js';
import { requestActions } from '../../tests/support/requestActions.js';
import { samplePicture } from './busyWeek.js';

export const DESK = { width: 1440, height: 900 };

/** That many pending requests, oldest first, each from another person and with two photos. */
export async function openRequestsFor(api, count) {
  const { open, upload } = requestActions(api);
  const front = await samplePicture('9520000000035-front');
  const requests = [];
  for (let n = 1; n <= count; n += 1) {
    const sender = await api.signIn({ displayName: `Shopper ${n}` });
    const barcode = api.seed.barcode(5000 + n);
    const photoUrls = [await upload(sender, front), await upload(sender, await photoOfBarcodes(barcode))];
    requests.push(await open(sender, { barcode, name: `Balm No. ${n}`, photoUrls }));
  }
  return requests;
}

/** Decides the request on screen with keys alone, and waits until the `next` one shows with its photo. */
export async function decideByKeys(page, decision, next) {
  const { keyboard } = page;
  await page.getByRole('button', { name: 'Reject', exact: true }).waitFor();
  if (decision === 'approve') {
    for (const key of '12pi') await keyboard.press(key);
    await keyboard.insertText('Aqua, Glycerin');
    await page.getByRole('button', { name: 'Approve', exact: true, disabled: false }).waitFor();
  } else {
    await keyboard.press(decision === 'reject' ? 'r' : 'q');
    await page.getByRole('dialog').waitFor();
    await keyboard.press('1');
  }
  await keyboard.press('Control+Enter');
  await page.getByRole('heading', { name: next.name, exact: true }).waitFor();
  await page.waitForFunction(
    () => document.querySelector('[role=img][aria-label="1 of 2"] img')?.naturalWidth > 0,
  );
}
