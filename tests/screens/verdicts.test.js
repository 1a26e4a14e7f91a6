import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { HOUR_MS } from '../../domain/limits';
import { readText } from '../../services/files';
import { useScanHistory } from '../../stores/scan';
import { closeApp, currentPath, openApp, press, restartApp, setOnline } from '../support/app';
import { cardOf, check, copyCaughtUp, expectNoVerified, heading, withoutCopy } from '../support/verdicts';

const EAN13 = '4006381333931';
const OTHER = '0052000328660';

const go = (href) => act(async () => router.navigate(href));
const goBack = () => act(async () => router.back());
const serum = (fields) => standIn.seed.product({ barcode: EAN13, name: 'Dew Serum', ...fields });
const change = ({ id }, changes) => standIn.seed.changeProduct(id, changes);
const hide = (product) => change(product, { hiddenAt: new Date().toISOString() });

async function scanToVerified() {
  await check(EAN13);
  await heading('Verified');
  await screen.findByText('Up to date with the catalog');
  await press('Scan another');
  await waitFor(() => expect(currentPath()).toBe('/scan'));
}

async function shopperWhoSaved(product) {
  const shopper = await standIn.signIn();
  await shopper.put(`/favorites/product/${product.id}`);
  return shopper;
}

test('1: the history and Recent scans follow the copy, for a withdrawn badge and for a product added since', async () => {
  const product = await serum();
  await openApp('/scan');
  await scanToVerified();
  await check(OTHER);
  await heading('Not found');
  await waitFor(() => expect(useScanHistory.getState().entries).toHaveLength(2));
  await closeApp();
  await change(product, { verified: false });
  await standIn.seed.product({ barcode: OTHER, name: 'Added Since', verified: false });

  await restartApp('/history');
  await press('Update now');
  await cardOf('Dew Serum', 'Badge withdrawn, New result');
  await cardOf('Added Since', 'Unverified, New result');
  await go('/');
  await cardOf('Dew Serum', 'Badge withdrawn');
  expectNoVerified();
});

test('2: offline after an update, Favorites, Catalog and a seller show the withdrawal', async () => {
  const { seedOffer, seedSellers } = await global.host.importModule('./content.js');
  const product = await serum();
  await seedSellers(standIn.context, [{ id: 'shop' }]);
  await seedOffer(standIn.context, { sellerId: 'shop', productId: product.id });
  const screens = ['/favorites', '/catalog', '/seller/shop'];
  await openApp('/history', { as: await shopperWhoSaved(product) });
  for (const path of screens) {
    await restartApp(path);
    await cardOf('Dew Serum', 'Verified');
  }
  await change(product, { verified: false });
  await restartApp('/history');
  await copyCaughtUp();

  await setOnline(false);
  for (const path of screens) {
    await restartApp(path);
    await cardOf('Dew Serum', 'Badge withdrawn');
    expectNoVerified();
  }
});

test("3: what a product's page learns reaches the lists behind it, with no copy at all", async () => {
  withoutCopy();
  const product = await serum({ tags: ['dry'] });
  const shopper = await shopperWhoSaved(product);
  await shopper.patch('/me/skin-profile', { skinType: 'dry' });
  await openApp('/', { as: shopper });
  await heading('For you');
  for (const path of ['/catalog', '/favorites']) {
    await go(path);
    await cardOf('Dew Serum', 'Verified');
  }

  await change(product, { verified: false });
  fireEvent.press(await cardOf('Dew Serum', 'Verified'));
  await heading('Badge withdrawn');
  await setOnline(false);
  await goBack();
  for (const path of ['/favorites', '/catalog', '/']) {
    await go(path);
    await cardOf('Dew Serum', 'Badge withdrawn');
    expectNoVerified();
  }
});

test('4: a barcode taken off its listing is no longer listed, offline and from its history row', async () => {
  const product = await serum();
  await openApp('/scan');
  await scanToVerified();
  await copyCaughtUp();
  await change(product, { barcodes: [OTHER] });

  withoutCopy();
  await restartApp('/history');
  fireEvent.press(await cardOf('Dew Serum', 'Verified'));
  await heading('No longer listed');
  expect(screen.queryByText(EAN13)).toBeNull();
  expectNoVerified();

  standIn.faults.clear();
  await restartApp('/history');
  await copyCaughtUp();
  await cardOf('Dew Serum', 'No longer listed');
  await setOnline(false);
  await restartApp('/scan');
  await check(EAN13);
  await heading('No longer listed');
  expectNoVerified();
});

describe("5: once Home's rails have dropped a product, an offline scan", () => {
  async function scanAfterRailsDropIt(beforeGoingOffline) {
    await change(product, { verified: false });
    await go('/history');
    await go('/');
    await waitFor(() => expect(screen.queryAllByText('Dew Serum').length).toBe(0));
    await beforeGoingOffline?.();
    await setOnline(false);
    await go('/scan');
    await check(EAN13);
  }

  let product;
  beforeEach(async () => {
    product = await serum();
    await openApp('/');
    await cardOf('Dew Serum', 'Verified');
    await copyCaughtUp();
  });

  test('shows the withdrawal, since their stamp started an update', async () => {
    await scanAfterRailsDropIt(copyCaughtUp);
    await heading('Badge withdrawn');
    expectNoVerified();
  });

  test('says only that it was verified, if that update failed', async () => {
    withoutCopy();
    await scanAfterRailsDropIt();
    await heading('Was verified');
    expectNoVerified();
  });
});

test('6: on a slow connection a saved verdict gives its age and says that it is being checked', async () => {
  const product = await serum();
  await openApp('/catalog');
  const card = await cardOf('Dew Serum', 'Verified');
  await hide(product);
  standIn.faults.add({ kind: 'slow', delayMs: 1500, path: `/products/${product.id}` });

  fireEvent.press(card);
  expect(screen.getByText('Checking for the latest. Saved just now.')).toBeOnTheScreen();
  await heading('Listing withdrawn');
  expect(screen.queryByText('Ingredients')).toBeNull();
});

test('7: a Verified from when the clock was an hour fast loses to the newer copy', async () => {
  const product = await serum();
  const realNow = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + HOUR_MS);
  await openApp('/scan');
  await scanToVerified();
  await closeApp();
  clock.mockRestore();

  await hide(product);
  await restartApp('/history');
  await copyCaughtUp();
  await setOnline(false);
  await restartApp('/scan');
  await check(EAN13);
  await heading('Listing withdrawn');
  expectNoVerified();
});

test("the copy's verdict shows with its age until the server's answer replaces it", async () => {
  const product = await serum();
  await openApp('/history');
  await copyCaughtUp();
  withoutCopy();
  await change(product, { barcodes: [OTHER] });
  standIn.faults.add({ kind: 'slow', delayMs: 60_000, path: '/products?barcode=' });
  await go('/scan');
  await check(EAN13);
  await screen.findByText('Checking for the latest. Saved just now.');
  await press('Cancel');

  await setOnline(false);
  await check(EAN13);
  await heading('Last known result');
  expect(screen.getByText('Verdict saved on this device just now')).toBeOnTheScreen();

  standIn.faults.clear();
  await setOnline(true);
  await heading('Not found');
  expectNoVerified();
});

test('opening a miss from the history is no new scan, and clearing leaves nothing that tells of a scan', async () => {
  const { id } = await serum({ verified: false });
  await openApp('/scan');
  await check(OTHER);
  await press('Scan another');
  await waitFor(() => expect(screen.queryAllByText('Not found').length).toBe(0));
  await check(EAN13);
  await heading('Ingredients');
  await restartApp('/history');
  const before = await waitFor(() => useScanHistory.getState().entries[1].scannedAt);

  await press(/^052000328660, Not found/);
  await heading('Not found');
  await restartApp('/history');
  await cardOf('Dew Serum', 'Unverified');
  expect(useScanHistory.getState().entries[1]).toMatchObject({ digits: '052000328660', scannedAt: before });

  await press('Clear history');
  await press('Clear');
  await heading('No scans yet');
  const stored = async () => `${await readText('queries.json')} ${await readText('verdicts.json')}`;
  await waitFor(async () => expect(await stored()).not.toMatch(new RegExp(`${id}|${EAN13}|${OTHER}`)));

  await setOnline(false);
  await press('Update now');
  expect(await screen.findByText(/Couldn't update/)).toBeOnTheScreen();
});
