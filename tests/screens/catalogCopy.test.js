import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openApp, restartApp, setOnline } from '../support/app';
import { camera } from '../support/device/camera';
import { copyCaughtUp } from '../support/verdicts';

async function scanOffline(barcode) {
  await setOnline(false);
  await restartApp('/scan');
  await waitFor(() => expect(camera.props?.onBarcodeScanned).toBeTruthy());
  await camera.emit({ type: 'ean13', data: barcode });
  await camera.emit({ type: 'ean13', data: barcode });
}

test('offline after one update, a product never opened scans to its verdict', async () => {
  // Unverified, so that no list on Home can have cached it.
  const { barcode } = await standIn.seed.product({ name: 'Never Opened Balm', verified: false });
  await openApp('/history');
  await copyCaughtUp();
  await scanOffline(barcode);

  expect(await screen.findByText('Never Opened Balm')).toBeOnTheScreen();
  expect(screen.getAllByText('Unverified').length).toBeGreaterThan(0);
  expect(screen.getAllByText(/just now/).length).toBeGreaterThan(0);
});

test("a code that the copy lacks couldn't be checked, and is never called not found", async () => {
  await standIn.seed.product();
  await openApp('/history');
  await copyCaughtUp();
  await scanOffline('9529999999993');

  expect((await screen.findAllByText("Couldn't check")).length).toBeGreaterThan(0);
  expect(screen.queryByText(/not found/i)).toBeNull();
});

test('a download above 5 MB asks first and names its size', async () => {
  const { seedBulkyCatalog } = await global.host.importModule('./content.js');
  await seedBulkyCatalog(standIn.context);
  await openApp('/');

  expect(await screen.findByText(/The download is about 5\.\d MB/)).toBeOnTheScreen();
  expect(standIn.calls.filter(({ url }) => url.includes('/changes'))).toEqual([]);
  standIn.faults.add({ kind: 'slow', delayMs: 500, path: '/catalog-copy/changes' });
  fireEvent.press(screen.getByRole('button', { name: 'Download' }));
  expect(await screen.findByRole('progressbar', { name: 'Catalog download' })).toBeOnTheScreen();
  await copyCaughtUp();
});
