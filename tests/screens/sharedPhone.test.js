import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { Buffer } from 'node:buffer';
import { queryClient } from '../../services/queries';
import { ownerKey, writeStored } from '../../services/storage';
import { currentPath, openApp, press, restartApp, setOnline, type } from '../support/app';
import { disk, writeTemporary } from '../support/device/fileSystem';
import { picker } from '../support/device/pictures';
import { location } from '../support/device/places';
import { keychain } from '../support/device/secureStore';
import { signInThroughScreen } from '../support/signInScreen';

// What a device holds for nobody in particular. A new key or file fails these tests until it is erased or listed here.
const DEVICE_KEYS = /^(format|preferences|scanHistory|(catalog|warned)Copy)$/;
const CATALOG_COPY = /\/(catalog|warned)-\w+\.txt$/;
const DEVICE_FILES = /\/(queries|verdicts)\.json$/;

let her;
beforeEach(async () => {
  her = await (await global.host.importModule('./person.js')).seedPerson(standIn);
});

async function storage() {
  const files = [...disk].filter(([uri]) => !CATALOG_COPY.test(uri));
  const values = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const contents = files.map(([uri, bytes]) => uri + Buffer.from(bytes));
  return {
    text: [...values, ...contents, ...keychain].join(),
    strangers: [
      ...values.map(([key]) => key).filter((key) => !DEVICE_KEYS.test(key)),
      ...files.map(([uri]) => uri).filter((uri) => !DEVICE_FILES.test(uri)),
    ],
  };
}

const storedTrace = async () =>
  (await storage()).text.match(new RegExp(`.{0,80}(${her.traces.source})`, 'i'))?.[0];
const shownTrace = () =>
  screen.queryAllByText(her.traces, { includeHiddenElements: true })[0]?.props.children ??
  screen.queryAllByDisplayValue(her.traces, { includeHiddenElements: true })[0]?.props.value;

async function visit(path) {
  act(() => (router.canDismiss() ? router.dismissAll() : null));
  act(() => router.navigate(path));
  await waitFor(() => expect([currentPath(), queryClient.isFetching()]).toEqual([path, 0]));
}

async function scan(barcode, shows) {
  await visit('/scan');
  await type('Barcode', barcode);
  await press('Check');
  await screen.findAllByText(shows);
}

async function leaveTraces() {
  await scan(her.product.barcode, 'Private Balm');
  await visit('/catalog');
  await type(/Search/, 'wilhelmina');
  await screen.findByRole('heading', { name: 'Results' });
  await visit('/sellers');
  location.isAllowed = false;
  await press('Near me', 'tab');
  await type('Search cities', 'Yonkers');
  await press('Yonkers, NY');
  await screen.findByText(/Around Yonkers/);
}

async function useEverything() {
  await openApp('/', { as: her });
  await leaveTraces();
  for (const path of her.paths) await visit(path);
  await visit(`/product/${her.product.id}`);
  await press('Save Private Balm to favorites');
  await visit('/tickets/new');
  await type('Subject', 'A draft by Wilhelmina');
  await visit('/profile/edit');
  picker.assets = [await standIn.seed.photo()];
  await press('Choose photo');
  await waitFor(async () => expect((await storage()).text).toContain(`photo-${her.user.id}`));
  writeTemporary('A private photo', 'image_cache');
  await scan(her.missed, /Submit for verification/);
  await visit('/profile');
}

// Offline, the screens can show only what the device holds.
async function expectNothingLeft() {
  await waitFor(async () =>
    expect([await storedTrace(), (await storage()).strangers]).toEqual([undefined, []]),
  );
  expect(Image.clearDiskCache).toHaveBeenCalled();
  await setOnline(false);
  for (const path of her.paths) {
    await visit(path);
    expect([path, shownTrace()]).toEqual([path, undefined]);
  }
  await restartApp('/');
  await screen.findByText('Public Serum');
  expect(await storedTrace()).toBeUndefined();
}

test('signing out says what it clears, and leaves nothing of the person', async () => {
  await useEverything();
  await press('Sign out');
  await screen.findByText(/scan history, searches, chosen city/);
  await press('Clear and sign out');
  await screen.findByText("You're signed out");
  await expectNothingLeft();
});

test('deleting the account leaves nothing of the person', async () => {
  await useEverything();
  await press('Delete account');
  await press('Delete my account');
  await press('Delete for good');
  await screen.findByText('Your account is deleted');
  await expectNothingLeft();
});

test('a second phone erases everything when it learns of the deletion', async () => {
  await openApp('/', { as: her });
  await scan(her.product.barcode, 'Words by Wilhelmina.');
  await visit('/tickets/new');
  await type('Subject', 'A draft by Wilhelmina');
  await her.delete('/me');
  await restartApp('/');
  await waitFor(async () =>
    expect([await storedTrace(), (await storage()).strangers]).toEqual([undefined, []]),
  );
});

test('after a session ends, another person clears its traces but not its unsent work', async () => {
  await openApp('/', { as: her });
  await leaveTraces();
  await visit('/tickets/new');
  await type('Subject', 'Unsent words');
  await her.post('/auth/sign-out');
  await visit('/profile');
  await press('Sign in');
  await screen.findByText(/different account clears the scan history/);
  await waitFor(async () => expect((await storage()).text).not.toContain('dark-spots'));
  await signInThroughScreen('ben@example.com');

  for (const path of ['/history', '/catalog', '/sellers', '/tickets/new']) await visit(path);
  expect(shownTrace()).toBeUndefined();
  expect(screen.queryByDisplayValue('Unsent words')).toBeNull();
  expect((await storage()).text).not.toMatch(/private balm|wilhelmina/i);
  expect((await storage()).text).toContain('Unsent words');
});

test("a guest's scans carry into their sign-in, and outlast its session", async () => {
  await openApp('/');
  await scan(her.product.barcode, 'Private Balm');
  for (let session = 0; session < 2; session += 1) {
    await restartApp('/profile');
    await press('Sign in');
    await signInThroughScreen(her.email);
    await press('Scan history');
    await screen.findByText('Private Balm');
    standIn.advanceClock(31 * 24 * 3_600_000);
  }
});

test('an erasure that was cut short is finished at the next start', async () => {
  await writeStored(ownerKey(her.user.id, 'draft/ticket/new'), { subject: 'A draft by Wilhelmina' });
  await writeStored('holder', { id: her.user.id, isLeaving: true });
  await openApp('/', { as: her });
  expect(await storedTrace()).toBeUndefined();
});
