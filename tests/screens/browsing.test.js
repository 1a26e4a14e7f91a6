import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { router } from 'expo-router';
import { currentPath, openApp, press, restartApp, setOnline } from '../support/app';
import { disk } from '../support/device/fileSystem';
import { bundledAsset, location } from '../support/device/places';
import { video } from '../support/device/video';
import { signInThroughScreen } from '../support/signInScreen';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => {}),
}));

const MANHATTAN = { id: 'manhattan', name: 'Corner Shop', lat: 40.73, lng: -73.99, hours: 'Daily 9–5' };
let content;

beforeEach(async () => {
  content = await global.host.importModule('./content.js');
  jest.spyOn(Asset, 'fromModule').mockImplementation(bundledAsset);
});

test('acceptance check 7: a guest taps the heart, signs in, and finds the product in Favorites', async () => {
  const product = await standIn.seed.product({ name: 'Dew Serum' });
  await openApp(`/product/${product.id}`);
  await press('Save Dew Serum to favorites');
  await signInThroughScreen();

  expect(currentPath()).toBe(`/product/${product.id}`);
  await screen.findByRole('button', { name: 'Remove Dew Serum from favorites' });
  await waitFor(async () =>
    expect((await standIn.guest.get(`/products/${product.id}`)).body.favoriteCount).toBe(1),
  );
  await restartApp('/favorites');
  expect(await screen.findByText('Dew Serum')).toBeOnTheScreen();

  await press('Remove Dew Serum from favorites');
  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  await press('Browse');
  await waitFor(() => expect(currentPath()).toBe('/catalog'));
});

test('a heart tapped offline shows at once, survives a restart and is sent on reconnect', async () => {
  await standIn.seed.product({ name: 'Dew Serum' });
  const shopper = await standIn.signIn();
  await openApp('/catalog', { as: shopper });
  await screen.findByText('Dew Serum');
  await setOnline(false);
  await press('Save Dew Serum to favorites');
  await screen.findByRole('button', { name: 'Remove Dew Serum from favorites' });

  await restartApp('/favorites');
  expect(await screen.findByText('Dew Serum')).toBeOnTheScreen();
  await setOnline(true);
  await waitFor(async () => expect((await shopper.get('/favorites')).body.product).toHaveLength(1));
});

test('acceptance check 11: with no network Home shows its cached rails and the Offline chip', async () => {
  await standIn.seed.product({ name: 'Dew Serum' });
  await openApp('/');
  await screen.findAllByText('Dew Serum');
  expect(screen.queryByText('Offline')).toBeNull();

  standIn.faults.add({ kind: 'refuse', code: 'internal', path: '/rails' });
  await restartApp('/');
  expect(await screen.findByText('Offline')).toBeOnTheScreen();

  await setOnline(false);
  await restartApp('/');
  expect(await screen.findByText('Dew Serum')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('the catalog narrows by category and search, and offers unverified records when nothing matches', async () => {
  const { id: categoryId } = await standIn.seed.category({
    id: 'vitamins',
    name: 'Vitamins',
    kind: 'supplement',
  });
  await standIn.seed.product({ name: 'Dew Serum' });
  await standIn.seed.product({ name: 'Zinc Tablets', categoryId });
  await standIn.seed.product({ name: 'Crème Capsules', categoryId, verified: false });
  await openApp('/catalog');
  await screen.findByText('Supplements');

  await press('Vitamins');
  await screen.findByText('Zinc Tablets');
  expect(screen.queryByText('Dew Serum')).toBeNull();

  fireEvent.changeText(screen.getByRole('searchbox'), 'creme');
  await press('Include unverified');
  expect(await screen.findByText('Crème Capsules')).toBeOnTheScreen();
});

test('acceptance check 8: outside nearbyRegions, Sellers has no Near me tab', async () => {
  await standIn.seed.config({ nearbyRegions: ['GB'], adTitle: 'Config has loaded' });
  await content.seedSellers(standIn.context, [MANHATTAN]);
  await openApp('/');
  await screen.findByText('Config has loaded');
  await press('Sellers', 'tab');

  await screen.findByText('Corner Shop');
  expect(screen.queryByText('Near me')).toBeNull();
});

test('acceptance check 9: with location denied, Near me opens the city picker', async () => {
  await standIn.seed.config({ nearbyRegions: ['US'] });
  await content.seedSellers(standIn.context, [MANHATTAN]);
  location.isAllowed = false;
  await openApp('/sellers');
  await press('Near me', 'tab');

  expect(await screen.findByRole('heading', { name: 'Pick a city' })).toBeOnTheScreen();
  await press('New York City, NY');
  expect(await screen.findByText('About 3 km')).toBeOnTheScreen();
});

test('Near me widens from 10 km, and the position is never stored', async () => {
  await standIn.seed.config({ nearbyRegions: ['US'] });
  await content.seedSellers(standIn.context, [MANHATTAN]);
  location.coords = { latitude: 40.9123456, longitude: -73.99 };
  await openApp('/sellers');
  await press('Near me', 'tab');
  await press('Look within 25 km');
  expect(await screen.findByText('About 20 km')).toBeOnTheScreen();

  await restartApp('/sellers');
  expect([...disk.values()].map((bytes) => new TextDecoder().decode(bytes)).join()).not.toContain('40.91');
});

test("a seller's map uses bundled tiles, and never mounts Google's map without a key", async () => {
  await content.seedSellers(standIn.context, [MANHATTAN]);
  const hidden = { includeHiddenElements: true };
  await openApp('/seller/manhattan');
  await screen.findByText('Daily 9–5');
  await screen.findAllByTestId(Platform.OS === 'android' ? 'tile' : 'platform-map', hidden);
  expect(screen.queryAllByTestId('platform-map', hidden)).toHaveLength(Platform.OS === 'android' ? 0 : 1);

  Constants.expoConfig.extra.hasGoogleMapsKey = true;
  await setOnline(false);
  await restartApp('/seller/manhattan');
  const { urlTemplate } = (await screen.findByTestId('platform-tiles', hidden)).props;
  const tile = disk.get(urlTemplate.replace('{z}-{x}-{y}', '8-75-96'));
  expect(String.fromCharCode(...tile.subarray(1, 4))).toBe('PNG');
});

test('an article shows markup as text, opens only safe links, and reads offline', async () => {
  const body =
    '## Steps\n\n<script>alert(1)</script>\n\n- Go **gently**\n\n[safe](https://example.com) [unsafe](javascript:alert(1))';
  await content.seedArticle(standIn.context, { id: 'steps', body, readMinutes: 3 });
  await openApp('/article/steps');

  expect(await screen.findByText('<script>alert(1)</script>')).toBeOnTheScreen();
  expect(screen.getAllByRole('link')).toHaveLength(1);
  await press('safe', 'link');
  expect(openURL).toHaveBeenCalledWith('https://example.com');

  await setOnline(false);
  await restartApp('/article/steps');
  expect(await screen.findByText('gently')).toBeOnTheScreen();
});

test('a video streams from our API, can be tried again after failing, and pauses when covered', async () => {
  await content.seedVideo(standIn.context, { id: 'clip', title: 'A clip' });
  video.status = 'error';
  await openApp('/learn');
  await press('Videos', 'tab');
  await press('A clip, 1:15');
  await screen.findByText("Couldn't play this video");

  video.status = 'readyToPlay';
  await press('Try again');
  expect(screen.queryByText("Couldn't play this video")).toBeNull();
  expect(video.sources.at(-1)).toEqual({ uri: `${standIn.origin}/api/v1/media/test.mp4` });

  expect(video.pauses).toBe(0);
  act(() => router.push('/history'));
  await waitFor(() => expect(video.pauses).toBe(1));
});
