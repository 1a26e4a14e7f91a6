import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refreshResources } from '../../services/queries';
import { ownerKey, writeStored } from '../../services/storage';
import { currentPath, openApp, press, restartApp, setOnline } from '../support/app';
import { disk } from '../support/device/fileSystem';
import { picker } from '../support/device/pictures';
import { keychain } from '../support/device/secureStore';
import { signInThroughScreen } from '../support/signInScreen';

const onServer = (shopper, fields) =>
  waitFor(async () => expect((await shopper.get('/me')).body).toMatchObject(fields));
const storedText = async () =>
  JSON.stringify([
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    [...disk.keys()],
    [...keychain],
  ]);

async function rename(name) {
  fireEvent.changeText(await screen.findByLabelText('Display name'), name);
  await press('Save');
}

test('a name and photo changed offline show at once, survive a restart and then reach the server', async () => {
  const shopper = await standIn.signIn();
  await openApp('/profile', { as: shopper });
  await setOnline(false);
  await press('Edit profile');
  picker.isCameraAllowed = false;
  await press('Take photo');
  await screen.findByText('Camera access is off');
  picker.assets = [await standIn.seed.photo()];
  await press('Choose photo');
  await screen.findByRole('button', { name: 'Remove photo' });
  await rename(' ');
  await screen.findByText('Fill this in.');
  await rename('Ada L.');
  await waitFor(() => expect(currentPath()).toBe('/profile'));

  await restartApp('/profile');
  await screen.findByText('Ada L.');
  expect(screen.getAllByText('Waiting to send')).toHaveLength(2);
  await setOnline(true);
  await onServer(shopper, { displayName: 'Ada L.', avatarUrl: expect.stringMatching(/\.jpg$/) });

  await press('Edit profile');
  await press('Remove photo');
  await press('Save');
  await onServer(shopper, { avatarUrl: null });
});

test('a refused name is explained at its field, a restart keeps the edits, and Discard sends nothing', async () => {
  const shopper = await standIn.signIn({ displayName: 'Ada' });
  await openApp('/profile/edit', { as: shopper });
  picker.assets = [await standIn.seed.photo()];
  await press('Choose photo');
  await screen.findByRole('button', { name: 'Remove photo' });
  await rename('Former user');
  await screen.findByText(/can't be mistaken for our staff/);

  await restartApp('/profile');
  await screen.findByText('Ada');
  await press('Edit profile');
  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Former user');
  expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
  await press('Discard');
  await waitFor(() => expect(currentPath()).toBe('/profile'));

  await press('Edit profile');
  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Ada');
  expect(screen.queryByRole('button', { name: 'Remove photo' })).toBeNull();
  expect(standIn.calls.filter(({ url }) => url.includes('/media'))).toEqual([]);
});

test("a guest's region is kept, and becomes the account's on sign-in", async () => {
  const shopper = await standIn.signIn({ region: 'US' });
  await openApp('/profile');
  await press('Region, United States');
  fireEvent.changeText(await screen.findByLabelText('Search countries'), 'turkiye');
  fireEvent.press(await screen.findByRole('radio', { name: 'Türkiye' }));
  await screen.findByRole('button', { name: 'Region, Türkiye' });

  await restartApp('/profile');
  await press('Sign in');
  await signInThroughScreen(shopper.email);
  await onServer(shopper, { region: 'TR' });
});

test('points show only while the program is active', async () => {
  const { awardPoints } = await global.host.importModule('../../server/points/ledger.js');
  const shopper = await standIn.signIn();
  const { transact, now } = standIn.context;
  await standIn.seed.config({ pointsActive: true });
  await transact((trx) =>
    awardPoints(trx, { userId: shopper.user.id, action: 'approved_submission', source: 'x', now: now() }),
  );
  await openApp('/profile', { as: shopper });
  await press('20 points. See history');
  await screen.findByText('Submission approved');

  await standIn.seed.config({ pointsActive: false });
  await act(() => refreshResources(['config']));
  await screen.findByText("The rewards program isn't running at the moment.");
  await press('Back');
  await screen.findByRole('button', { name: 'Sign out' });
  expect(screen.queryByText(/points/i)).toBeNull();
});

test('signing out warns of unsent work, then erases it and revokes the token', async () => {
  const shopper = await standIn.signIn({ displayName: 'Ada' });
  standIn.faults.add({ kind: 'refuse', method: 'PATCH', code: 'internal' });
  await openApp('/profile/edit', { as: shopper });
  await rename('Never sent');
  await press('Sign out');
  await screen.findByText(/1 change hasn't been sent yet/);
  await press('Sign out anyway');

  await screen.findByText("You're signed out");
  await waitFor(async () => expect((await shopper.get('/me')).status).toBe(401));
  expect(await storedText()).not.toMatch(new RegExp(`Never sent|${shopper.user.id}`));
});

test('deletion is confirmed and clears the device, even when its reply is lost', async () => {
  const shopper = await standIn.signIn({ displayName: 'Wilhelmina' });
  await openApp('/profile', { as: shopper });
  await press('Delete account');
  await setOnline(false);
  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await setOnline(true);

  standIn.faults.add({ kind: 'refuse', method: 'DELETE', code: 'internal' });
  await press('Delete my account');
  await press('Delete for good');
  await screen.findByText(/Something went wrong on our side/);
  expect((await shopper.get('/me')).status).toBe(200);

  standIn.faults.clear();
  standIn.faults.add({ kind: 'loseReply', method: 'DELETE', times: 1 });
  fireEvent.press(screen.getByRole('checkbox', { name: 'Also delete my reviews' }));
  await press('Delete my account');
  await press('Delete for good');
  await screen.findByText('Your account is deleted');

  expect(standIn.calls).toContainEqual({ method: 'DELETE', url: '/api/v1/me?deleteReviews=true' });
  expect((await shopper.get('/me')).status).toBe(401);
  expect(await storedText()).not.toMatch(new RegExp(`Wilhelmina|${shopper.user.id}`));
  await press('Go to Home');
  await waitFor(() => expect(currentPath()).toBe('/'));
});

test('a deletion whose outcome could not be learnt clears the device at the next start, if it went through', async () => {
  const shopper = await standIn.signIn();
  async function askThenRestart(kind) {
    standIn.faults.add({ kind, method: 'DELETE' });
    standIn.faults.add({ kind: 'offline', method: 'GET' });
    await press('Delete my account');
    await press('Delete for good');
    await screen.findByText(/couldn't reach the server/);
    standIn.faults.clear();
    await restartApp('/profile/delete');
  }
  await writeStored(ownerKey(shopper.user.id, 'draft/ticket'), 'Private words');
  await openApp('/profile/delete', { as: shopper });

  await askThenRestart('offline');
  expect(await storedText()).toContain('Private words');

  await askThenRestart('loseReply');
  await waitFor(async () => expect(await storedText()).not.toContain(shopper.user.id));
});
