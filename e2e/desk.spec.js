import { DESK, decideByKeys, openRequestsFor } from './support/desk.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';

test('at a desk the queue, a large photo and the form stay in view, and keys decide', async ({
  api,
  openPage,
  signIn,
}) => {
  const [approved, skipped, rejected, asked, last] = await openRequestsFor(api, 5);
  const page = await openPage({ viewport: DESK });
  const staff = await signIn(page, { isModerator: true });
  const read = async ({ id }) => (await staff.get(`/staff/requests/${id}`)).body;
  await page.goto(`/staff/requests/${approved.id}`);

  const photo = page.getByRole('img', { name: '1 of 2' });
  await page.getByRole('textbox', { name: 'Note to the sender' }).fill('Prqn, then any other key');
  await expect(photo).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: /^Balm No\. 2/ })).toBeInViewport();
  await expectAccessible(page);
  await screenshot(page, 'desk');
  const { width } = await photo.boundingBox();
  expect(width).toBeGreaterThan(600);
  await page.keyboard.press('Escape');
  await page.keyboard.press('z');
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(2 * width);

  await decideByKeys(page, 'approve', skipped);
  await page.keyboard.press('n');
  await expect(page.getByRole('heading', { name: rejected.name })).toBeVisible();
  await decideByKeys(page, 'reject', asked);
  await decideByKeys(page, 'ask', last);

  const after = await Promise.all([approved, skipped, rejected, asked].map(read));
  expect(after.map(({ status }) => status)).toEqual(['approved', 'pending', 'rejected', 'needs_info']);
  expect(after[0].listings).toMatchObject([
    { ingredients: 'Aqua, Glycerin', checks: ['barcode', 'name'], imageUrls: [approved.photoUrls[0]] },
  ]);
});

test('on a phone, a choice that stops a save is scrolled into view', async ({ api, page, signIn }) => {
  const product = await api.seed.product({ categoryId: null });
  await signIn(page, { isModerator: true });
  await page.goto(`/staff/products/${product.id}`);
  await page.getByRole('textbox', { name: 'Barcodes' }).fill(`${product.barcode}\n${api.seed.barcode(5000)}`);
  await page.getByRole('heading', { name: 'History' }).scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Choose one.')).toBeInViewport();
  await screenshot(page, 'staff-missing-category');
});
