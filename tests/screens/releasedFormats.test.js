import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Buffer } from 'node:buffer';
import { retryWrite } from '../../hooks/useOutbox';
import { useOutboxStore } from '../../stores/outbox';
// Written by the release that introduced this format. Add a fixture for a new format; never rewrite one.
import formatOne from '../fixtures/format-1/phone.json';
import { openApp, press, restartApp, setOnline, type } from '../support/app';
import { keychain } from '../support/device/secureStore';

async function putOnPhone(fixture, { user, token }) {
  const phone = JSON.parse(
    JSON.stringify(fixture).replaceAll('OWNER_ID', user.id).replaceAll('SESSION_TOKEN', token),
  );
  await AsyncStorage.multiSet(Object.entries(phone.storage));
  for (const [key, value] of Object.entries(phone.keychain)) keychain.set(key, value);
  for (const [name, content] of Object.entries(phone.files)) {
    const [[encoding, text]] = Object.entries(content);
    const file = new File(Paths.document, name);
    file.create({ intermediates: true });
    file.write(Buffer.from(text, encoding));
  }
}

test("a phone's format 1 storage opens whole, and its queued writes arrive", async () => {
  await standIn.seed.product({ id: 'serum' });
  const shopper = await standIn.signIn();
  await putOnPhone(formatOne, shopper);
  await setOnline(false);

  await openApp('/profile', { onboarded: false });
  expect(await screen.findByText('Sample Shopper')).toBeOnTheScreen();
  await restartApp('/history');
  await press(/^Sample Serum, Verified, Scanned/);
  expect(await screen.findByRole('heading', { name: 'Verified' })).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: 'Ingredients' })).toBeOnTheScreen();
  await restartApp('/product/serum/review');
  expect(await screen.findByDisplayValue('A draft, half written')).toBeOnTheScreen();
  await restartApp('/scan');
  await type('Barcode', standIn.seed.barcode(2));
  await press('Check');
  expect(await screen.findByText('Never Opened Balm')).toBeOnTheScreen();

  await setOnline(true);
  // Once the fixture is 30 days old, its writes wait for this confirmation.
  for (const { id } of useOutboxStore.getState().entries) await retryWrite(id);
  await waitFor(() => expect(useOutboxStore.getState().entries).toHaveLength(0));
  const [request] = (await shopper.get('/requests')).body.items;
  expect([request.name, request.photoUrls.length]).toEqual(['Calm Cream', 1]);
  expect((await shopper.get('/favorites')).body.product).toEqual(['serum']);
  expect((await shopper.get('/tickets')).body.items).toHaveLength(1);
});
