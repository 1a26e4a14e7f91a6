import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';
import { ROUTES } from './support/routes.js';

const tab = (page, name) => page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name });

/** The address of every file in app/, with a made-up id wherever one is needed. */
const ADDRESSES = ROUTES.filter((route) => route !== '/+not-found').map((route) =>
  route.replace('[id]', 'none'),
);

test.describe('a first visit', () => {
  test.use({ onboarded: false, sample: false });

  test('shows onboarding once, then lands where the link pointed', async ({ page }) => {
    await page.goto('/learn');
    await expect(page.getByRole('heading', { name: 'Check before you buy' })).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'onboarding');
    for (let card = 0; card < 3; card += 1) await page.getByRole('button', { name: 'Next' }).click();
    await expect(page.getByText('not a substitute for professional medical advice')).toBeVisible();
    await page.getByRole('button', { name: 'I understand' }).click();

    await expect(tab(page, 'Learn')).toHaveAttribute('aria-selected', 'true');
    await expect(page).toHaveURL('/learn');
    await page.reload();
    await expect(tab(page, 'Learn')).toBeVisible();
  });
});

test("a moderator's six tabs fit the narrowest phone and work by keyboard", async ({ page, signIn }) => {
  await signIn(page, { isModerator: true });
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/');
  for (const name of ['Home', 'Catalog', 'Scan', 'Learn', 'Sellers', 'Staff']) {
    await expect(tab(page, name)).toBeInViewport({ ratio: 1 });
    const { width, height } = await tab(page, name).boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    const isCut = await tab(page, name)
      .getByText(name)
      .evaluate((label) => label.scrollWidth > label.clientWidth || label.scrollHeight > label.clientHeight);
    expect(isCut).toBe(false);
  }
  await screenshot(page, 'tabs-360');

  await tab(page, 'Catalog').press('Enter');
  await expect(page).toHaveURL('/catalog');
  await tab(page, 'Learn').press('Space');
  await expect(page).toHaveURL('/learn');
  await expect(page.getByRole('main')).toHaveCount(1);
});

test('an unknown address says so and leads a guest Home, with no Staff tab', async ({ page }) => {
  await page.goto('/no/such/page');
  await expect(page).toHaveTitle('Page not found · Skincare Verify');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
  await expect(tab(page, 'Staff')).toHaveCount(0);
});

test.describe('after one visit', () => {
  test.use({ serviceWorkers: 'allow' });

  test('every screen opens with the server gone, and no API reply was kept by the worker', async ({
    page,
    api,
  }) => {
    test.slow();
    await page.goto('/');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.reload();
    await expect(tab(page, 'Home')).toBeVisible();
    await api.close();

    for (const address of ADDRESSES) {
      await test.step(address, async () => {
        await page.goto(address);
        await expect(page.locator('#root [role="button"]').filter({ visible: true }).first()).toBeVisible();
        await expect(
          page.getByRole('heading', { name: /^(Something went wrong|Page not found)$/ }),
        ).toHaveCount(0);
      });
    }

    const kept = await page.evaluate(async () => {
      const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
      const requests = await Promise.all(stores.map((store) => store.keys()));
      return requests.flat().map(({ url }) => new URL(url).pathname);
    });
    expect(kept).toContain('/zxing_reader.wasm');
    expect(kept.filter((file) => file.endsWith('.ttf'))).toHaveLength(2);
    expect(kept.filter((file) => file.startsWith('/api/') && !file.startsWith('/api/v1/media/'))).toEqual([]);
  });
});
