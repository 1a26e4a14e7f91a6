import { seedBulkyCatalog } from '../tests/support/content.js';
import { drawLabel, launchFakeCamera } from './support/fakeCamera.js';
import { expect, expectAccessible, decodersLoaded, screenshot, test } from './support/fixtures.js';

test.use({ sample: false });

test('offline after one update, a product never opened scans to its verdict', async ({ api, openPage }) => {
  // Old, and outranked by a railful of others, so that no list can have cached it.
  const { barcode } = await api.seed.product({
    name: 'Never Opened Balm',
    createdAt: '2020-01-01T00:00:00.000Z',
  });
  for (let others = 0; others < 20; others += 1) await api.seed.product();
  const camera = await launchFakeCamera();
  await camera.show(await drawLabel(barcode, 'ean13'));
  const page = await openPage({ browser: camera.browser, serviceWorkers: 'allow' });

  await page.goto('/history');
  await expect(page.getByText('Ready to scan with no signal')).toBeVisible();
  await screenshot(page, 'copy-ready');
  await decodersLoaded(page);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await api.close();
  await page.context().setOffline(true);

  await page.goto('/scan');
  await expect(page.getByText('Never Opened Balm')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Verified', exact: true }).last()).toBeVisible();
  await expect(page.getByText(/just now/).first()).toBeVisible();
  await screenshot(page, 'copy-verdict');
  await camera.close();
});

test('a download above 5 MB asks first, and shows its progress', async ({ page, api }) => {
  await seedBulkyCatalog(api.context);
  api.faults.add({ kind: 'slow', delayMs: 700, path: '/catalog-copy/changes' });
  await page.goto('/');
  await expect(page.getByText(/The download is about 5\.\d MB/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'copy-ask');

  await page.getByRole('button', { name: 'Download' }).click();
  await expect(page.getByText(/^[1-9]\d?% of about/)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Catalog download' })).toBeHidden();
});
