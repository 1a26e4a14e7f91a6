import { transferFor } from '../tests/support/transfer.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';

const VERIFIED = '9520000000011';
const BATCH_RECALLED = '9520000000257';

// A small phone, in a time zone that is still in the day before when UTC's begins.
test.use({ viewport: { width: 360, height: 640 }, timezoneId: 'America/Los_Angeles' });

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function check(page, barcode) {
  await page.getByLabel('Barcode', { exact: true }).fill(barcode);
  await page.getByRole('button', { name: 'Check', exact: true }).click();
}

async function expectInFirstView(page, locators) {
  const footer = await page.getByRole('button', { name: 'Scan another' }).boundingBox();
  for (const locator of locators) {
    const { y, height } = await locator.boundingBox();
    expect(y + height).toBeLessThan(footer.y);
  }
}

test('the first view of a result holds the verdict, name, brand and picture', async ({ page, api }) => {
  const name =
    'Ultra Hydrating Overnight Barrier Repair Cream With Ceramides For Dry And Very Dry Skin 250 ml';
  const barcode = api.seed.barcode(1);
  await transferFor(api).load(
    'products',
    `barcode,name,brand,verified,verifiedAt\n${barcode},${name},Long Name Labs,yes,2026-03-14`,
  );
  await page.goto('/scan');
  await check(page, VERIFIED);
  await expect(page.getByText('Compared with the pack')).toBeVisible();
  await expectInFirstView(page, [
    heading(page, 'Verified'),
    heading(page, 'Dewy Morning Gel Cleanser'),
    page.getByText('Petalune (sample)').last(),
    page.getByRole('button', { name: 'Enlarge the picture' }),
  ]);
  await screenshot(page, 'result-verified');

  await page.getByRole('button', { name: 'Scan another' }).click();
  await check(page, barcode);
  await expect(page.getByText("From the operator's catalog, as of 14 Mar 2026.")).toBeVisible();
  await expectInFirstView(page, [
    heading(page, 'Verified'),
    heading(page, name),
    page.getByText('Long Name Labs').last(),
  ]);
  await screenshot(page, 'result-imported');
});

test('a recall reaches an earlier scanner on Home, a batch recall shows offline, and lifting clears both', async ({
  page,
  context,
  api,
}) => {
  await page.goto('/scan');
  await check(page, VERIFIED);
  await expect(heading(page, 'Verified')).toBeVisible();
  await page.goto('about:blank');
  await transferFor(api).load('warnings', `barcode,kind,text,batches\n${VERIFIED},recall,The pump leaks.,A1`);

  await page.goto('/');
  await expect(heading(page, 'Warnings on your products')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'home-warning');

  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Scan' }).click();
  await check(page, BATCH_RECALLED);
  await expect(heading(page, 'Last known result')).toBeVisible();
  await page.getByRole('dialog').getByLabel("Your pack's batch").fill('b7k22');
  await expect(page.getByText('Batch b7k22 is listed. Do not use this pack.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'result-batch-recall-offline');

  const staff = await api.signIn({ isModerator: true });
  for (const barcode of [VERIFIED, BATCH_RECALLED]) {
    const [{ warnings }] = (await api.guest.get(`/products?barcode=${barcode}`)).body.items;
    await staff.call('DELETE', `/staff/warnings/${warnings[0].id}`);
  }
  await context.setOffline(false);
  await expect(heading(page, 'Verified')).toBeVisible();
  await page.goto('/');
  await expect(page.getByRole('button', { name: /Dewy Morning.*Verified.*Scanned/ })).toBeVisible();
  await expect(page.getByText(/recalled|Warnings on your products/)).toHaveCount(0);
});

test("two tabs keep each other's scans", async ({ page, context }) => {
  const other = await context.newPage();
  await Promise.all([page.goto('/scan'), other.goto('/scan')]);
  await check(page, VERIFIED);
  await expect(heading(page, 'Verified')).toBeVisible();
  await check(other, '9520000000028');
  await expect(heading(other, 'Unverified')).toBeVisible();

  await page.goto('/history');
  await expect(page.getByRole('button', { name: /Scanned just now/ })).toHaveCount(2);
});
