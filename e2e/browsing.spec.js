import { expect, expectAccessible, decodersLoaded, screenshot, test } from './support/fixtures.js';
import { signInThroughScreen } from './support/signIn.js';

const CLEANSER = 'Dewy Morning Gel Cleanser';
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function look(page, name) {
  await expectAccessible(page);
  await screenshot(page, name);
}

test('acceptance check 7: a guest taps the heart, signs in, and finds the product in Favorites', async ({
  page,
  api,
}) => {
  await page.goto('/catalog');
  await expect(heading(page, 'Supplements')).toBeVisible();
  await look(page, 'catalog');
  await page.getByRole('searchbox').fill('DEWY morn');
  await expect(heading(page, 'Results')).toBeVisible();
  await page.getByRole('button', { name: `Save ${CLEANSER} to favorites` }).click();
  await signInThroughScreen(page, api);

  await expect(page.getByRole('button', { name: `Remove ${CLEANSER} from favorites` })).toBeVisible();
  await screenshot(page, 'catalog-search');
  await page.getByRole('button', { name: 'Favorites', exact: true }).click();
  await expect(page).toHaveURL('/favorites');
  await page.reload();
  await expect(page.getByText(CLEANSER)).toBeVisible();
  await look(page, 'favorites');
  await page.getByRole('tab', { name: 'Articles' }).click();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});

test('acceptance check 8: outside nearbyRegions, Sellers has no Near me tab', async ({ openPage }) => {
  const page = await openPage({ locale: 'fr-FR' });
  const config = page.waitForResponse('**/config');
  await page.goto('/sellers');
  await config;
  await expect(page.getByRole('button', { name: 'Petal Row' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Near me' })).toHaveCount(0);
  await look(page, 'sellers');
});

test('acceptance check 9: with location denied, Near me opens the city picker', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto('/sellers');
  await page.getByRole('tab', { name: 'Near me' }).click();
  const picker = page.getByRole('dialog', { name: 'Pick a city' });
  await expect(picker.getByText('Location is off')).toBeVisible();
  await expect(picker.getByText('Chicago')).toBeVisible();
  await look(page, 'city-picker');

  await picker.getByRole('searchbox').fill('new yo');
  await picker.getByRole('button', { name: 'New York City' }).click();
  await expect(page.getByRole('button', { name: /Petal Row.* km/ })).toBeVisible();
  await screenshot(page, 'near-me');
});

test('Near me finds sellers around the position, and a seller shows a map and products', async ({
  openPage,
}) => {
  const page = await openPage({
    locale: 'en-GB',
    permissions: ['geolocation'],
    geolocation: { latitude: 51.51, longitude: -0.12 },
  });
  await page.goto('/sellers');
  await page.getByRole('tab', { name: 'Near me' }).click();
  await page.getByRole('button', { name: /Marigold Mews.* km/ }).click();

  const map = page.getByRole('img', { name: /^Area map/ });
  await expect(map.getByText('London')).toBeVisible();
  await expect(map.locator('img').first()).toHaveJSProperty('naturalWidth', 256);
  await look(page, 'seller');
});

test('the sample video plays and seeks', async ({ page }) => {
  await page.goto('/learn');
  await expect(page.getByText('min read').first()).toBeVisible();
  await look(page, 'learn');
  await page.getByRole('tab', { name: 'Videos' }).click();
  await page.getByRole('button', { name: /\d:\d\d/ }).click();

  const player = page.locator('video');
  const position = () => player.evaluate((video) => video.currentTime);
  await player.evaluate((video) => Object.assign(video, { muted: true }).play());
  await expect.poll(position).toBeGreaterThan(0.2);
  const target = await player.evaluate((video) => {
    video.pause();
    video.currentTime = Math.floor(video.duration * 0.75);
    return new Promise((resolve) =>
      video.addEventListener('seeked', () => resolve(Math.floor(video.duration * 0.75))),
    );
  });
  expect(await position()).toBeCloseTo(target);
  await look(page, 'video');
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance check 11: with no network Home shows its cached rails and the Offline chip', async ({
    page,
    context,
    api,
  }) => {
    const chip = page.getByText('Offline', { exact: true });
    const cached = [
      ['/article/sample-three-steps', 'min read'],
      ['/seller/sample-petal-row', 'Opening hours'],
      ['/product/sample-9520000000011', CLEANSER],
      ['/', CLEANSER],
    ];
    for (const [address, text] of cached) {
      await page.goto(address);
      await expect(page.getByText(text).first()).toBeVisible();
      await decodersLoaded(page);
      await screenshot(page, address.split('/')[1] || 'home');
    }
    await page.evaluate(() => navigator.serviceWorker.ready);
    await expectAccessible(page);
    await expect(chip).toHaveCount(0);

    api.faults.add({ kind: 'refuse', code: 'internal', path: '/rails' });
    await page.reload();
    await expect(chip).toBeVisible();

    await api.close();
    await context.setOffline(true);
    for (const [address, text] of cached) {
      await page.goto(address);
      await expect(page.getByText(text).first()).toBeVisible();
      await expect(chip.first()).toBeVisible();
    }
    await expect(heading(page, 'New')).toBeVisible();
    await screenshot(page, 'home-offline');
  });
});
