import { photoOfBarcodes } from '../tests/support/barcodePhotos.js';
import { requestActions } from '../tests/support/requestActions.js';
import { testBarcode, testPhoto } from '../tests/support/seed.js';
import { expect, expectAccessible, decodersLoaded, screenshot, test } from './support/fixtures.js';

const BARCODE = testBarcode(4242);
const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function typeScan(page) {
  await field(page, 'Barcode').fill(BARCODE);
  await button(page, 'Check').click();
}

async function addPhotos(page, count) {
  const buffer = await testPhoto();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  const files = Array.from({ length: count }, (_, n) => ({
    name: `${n}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await choosing).setFiles(files);
}

async function fillForm(page, photoCount) {
  await addPhotos(page, photoCount);
  await expect(button(page, /^Remove photo/)).toHaveCount(photoCount);
  await field(page, 'Product name').fill('Calm Cream');
  await field(page, 'Brand').fill('Fernleaf');
  await page.getByRole('radio').first().click();
}

async function check(page, name) {
  await expectAccessible(page);
  await screenshot(page, name);
}

test('acceptance checks 2 and 3: a miss is submitted, and a second attempt opens it', async ({
  page,
  signIn,
}) => {
  const shopper = await signIn(page);
  await page.goto('/scan');
  await typeScan(page);
  await button(page, 'Submit for verification').click();
  await fillForm(page, 2);
  await check(page, 'request-form');
  await button(page, 'Submit').click();
  await expect(button(page, /^Calm Cream.*Pending/)).toBeVisible();
  await check(page, 'my-requests');

  await page.goto('/scan');
  await typeScan(page);
  await expect(shown(page, 'Your request is pending')).toBeVisible();
  await page.goto(`/requests/new?barcode=${BARCODE}`);
  const { items } = (await shopper.get('/requests')).body;
  await expect(page).toHaveURL(`/requests/${items[0].id}`);
  await expect(shown(page, 'Place in the queue')).toBeVisible();
  await check(page, 'request-pending');
  expect(items.map(({ photoUrls }) => photoUrls.length)).toEqual([2]);
});

test('acceptance check 4: a question is answered, and approval gives a link and 20 points', async ({
  page,
  api,
  signIn,
  openPage,
}) => {
  const { open, upload } = requestActions(api);
  const shopper = await signIn(page);
  const photoUrls = [await upload(shopper), await upload(shopper, await photoOfBarcodes(BARCODE))];
  await open(shopper, { barcode: BARCODE, photoUrls });
  await open(await api.signIn(), { name: 'Night Oil' });
  const staff = await openPage();
  await signIn(staff, { isModerator: true });

  await staff.goto('/staff');
  await expect(staff.getByRole('tab', { name: 'Requests, 2' })).toBeVisible();
  await check(staff, 'staff-queue');
  await button(staff, /^Calm Cream/).click();
  await expect(shown(staff, 'Barcode confirmed in photo 2')).toBeVisible({ timeout: 20_000 });
  await check(staff, 'staff-decision');
  await button(staff, 'Ask').click();
  await button(staff, /readable photo of the ingredient list/).click();
  await screenshot(staff, 'staff-ask');
  await button(staff, 'Send question').click();
  await expect(staff.getByRole('heading', { name: 'Night Oil' })).toBeVisible();

  await page.goto('/');
  await button(page, /^Your request needs more information/).click();
  await button(page, 'Edit and reply').click();
  await field(page, 'Your reply').fill('Here it is');
  await addPhotos(page, 1);
  await expect(button(page, /^Remove photo/)).toHaveCount(3);
  await screenshot(page, 'request-reply');
  await button(page, 'Send reply').click();
  await expect(shown(page, 'Photos: 1 added, 0 removed')).toBeVisible();

  await button(staff, 'Back').click();
  await button(staff, /^Calm Cream/).click();
  await expect(shown(staff, 'Here it is')).toBeVisible();
  await field(staff, 'Ingredients').fill('Aqua, Glycerin');
  await button(staff, 'Approve').click();
  await expect(staff.getByRole('heading', { name: 'Night Oil' })).toBeVisible();

  await page.reload();
  await expect(shown(page, '+20 points')).toBeVisible();
  await check(page, 'request-approved');
  await button(page, 'View product').click();
  await expect(page).toHaveURL(/\/product\//);
  expect((await shopper.get('/me')).body.points).toBe(20);

  await staff.goto(page.url().replace('/product/', '/staff/products/'));
  await expect(field(staff, 'Ingredients')).toHaveValue('Aqua, Glycerin');
  await button(staff, 'Withdraw badge').click();
  await staff.getByRole('radio', { name: /^Another reason/ }).click();
  await button(staff, 'Confirm').click();
  await expect(button(staff, 'Restore badge')).toBeEnabled();
  await check(staff, 'staff-product');
});

test('a request made offline with four photos survives a reload and arrives exactly once', async ({
  page,
  context,
  api,
  signIn,
}) => {
  const shopper = await signIn(page);
  await page.goto(`/requests/new?barcode=${BARCODE}`);
  await expect(page.getByRole('radio').first()).toBeVisible();
  await decodersLoaded(page);
  await context.setOffline(true);
  await fillForm(page, 4);
  await button(page, 'Submit').click();
  await expect(shown(page, 'It will be sent when you reconnect')).toBeVisible();
  await check(page, 'request-unsent');

  // The page itself has to load again, so only the API stays out of reach.
  api.faults.add({ kind: 'offline' });
  await context.setOffline(false);
  await page.reload();
  await expect(shown(page, 'Calm Cream')).toBeVisible();
  // Closed first, since an upload that a reload cuts short is rightly sent again.
  await page.goto('about:blank');
  api.faults.clear();
  api.faults.add({ kind: 'loseReply', method: 'POST', path: '/requests', times: 1 });
  await page.goto('/requests');

  await expect(button(page, /^Calm Cream.*Pending/)).toBeVisible();
  await expect(button(page, 'Discard')).toHaveCount(0);
  const { items } = (await shopper.get('/requests')).body;
  expect(items.map(({ photoUrls }) => photoUrls.length)).toEqual([4]);
  expect(api.calls.filter(({ method, url }) => method === 'POST' && url.endsWith('/media'))).toHaveLength(4);
});
