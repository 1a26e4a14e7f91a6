import { seedPerson } from '../tests/support/person.js';
import { storeSession } from './support/device.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const tab = (page, name) => page.getByRole('tab', { name, exact: true });

// Runs in the page. The catalog copy is left out, since it names every product.
async function readStorage() {
  const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const records = [...Object.entries(localStorage), ...Object.entries(sessionStorage), document.cookie];
  for (const { name } of await indexedDB.databases()) {
    const database = await result(indexedDB.open(name));
    for (const store of database.objectStoreNames) {
      const open = () => database.transaction(store).objectStore(store);
      for (const key of await result(open().getAllKeys())) {
        if (!/^(catalog|warned)-/.test(key)) records.push([key, await result(open().get(key))]);
      }
    }
    database.close();
  }
  return JSON.stringify(records);
}

const readScreen = () =>
  [
    document.body.textContent,
    ...[...document.querySelectorAll('input, textarea')].map(({ value }) => value),
  ].join();

const keptPictures = async () => (await (await caches.open('pictures')).keys()).map(({ url }) => url).join();

async function scan(page, barcode) {
  await page.goto('/scan');
  await page.getByRole('textbox', { name: 'Barcode' }).fill(barcode);
  await button(page, 'Check').click();
}

async function useEverything(page, her, api) {
  const isStored = (text) => expect.poll(() => page.evaluate(readStorage)).toContain(text);
  await page.goto('/skin');
  await isStored('dark-spots');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await scan(page, her.missed);
  await isStored(her.missed);
  await scan(page, her.product.barcode);
  await button(page, 'Save Private Balm to favorites').click();
  await isStored('Words by Wilhelmina');
  for (const list of ['/requests', '/tickets']) {
    await page.goto(list);
    await page.getByRole('button', { name: /Words by Wilhelmina/ }).click();
    await isStored(`"${list}/`);
  }
  await page.goto('/tickets/new');
  await page.getByRole('textbox', { name: 'Subject' }).fill('A draft by Wilhelmina');
  await isStored('A draft by');
  await page.goto('/profile/edit');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (await choosing).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await api.seed.photo() });
  await isStored(`photo-${her.user.id}`);

  await page.goto('/catalog');
  await page.getByRole('searchbox').fill('wilhelmina');
  await tab(page, 'Sellers').click();
  await tab(page, 'Near me').click();
  const picker = page.getByRole('dialog', { name: 'Pick a city' });
  await picker.getByRole('searchbox').fill('Yonkers');
  await picker.getByRole('button', { name: 'Yonkers' }).click();
  await page.getByText('Around Yonkers').waitFor();
  await expect.poll(() => page.evaluate(keptPictures)).toContain('/media/');
  await page.getByRole('button', { name: /^Profile/ }).click();
}

const WAYS_OUT = {
  async 'signing out'(page) {
    await button(page, 'Sign out').click();
    await expect(page.getByText(/scan history, searches, chosen city/)).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'sign-out');
    await button(page, 'Clear and sign out').click();
    await expect(page.getByText("You're signed out")).toBeVisible();
  },
  async 'deleting the account'(page) {
    for (const name of ['Delete account', 'Delete my account', 'Delete for good'])
      await button(page, name).click();
    await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  },
};

test.use({ sample: false, serviceWorkers: 'allow' });

for (const [way, leave] of Object.entries(WAYS_OUT)) {
  test(`${way} leaves nothing of the person on any screen or in storage`, async ({ page, context, api }) => {
    test.slow();
    const her = await seedPerson(api);
    await context.grantPermissions([]);
    await storeSession(context, her);
    await useEverything(page, her, api);
    await leave(page);

    // The tabs are still mounted behind this screen, so this reads them too.
    expect(await page.evaluate(readScreen)).not.toMatch(her.traces);
    expect(await page.evaluate(keptPictures)).toBe('');
    // Offline, the screens can show only what the device holds.
    await context.setOffline(true);
    // Both ways erase through one function, so one walk through every screen is enough.
    for (const path of way === 'signing out' ? her.paths : [`/product/${her.product.id}`]) {
      await page.goto(path);
      await page.getByRole('heading').first().waitFor();
      expect(await page.evaluate(readScreen), path).not.toMatch(her.traces);
    }
    expect(await page.evaluate(readStorage)).not.toMatch(her.traces);
  });
}

test('signing out in one tab of a browser clears the others', async ({ page, context, api }) => {
  const her = await seedPerson(api);
  await storeSession(context, her);
  const other = await context.newPage();
  await other.goto('/requests');
  await other.getByRole('button', { name: /Words by Wilhelmina/ }).waitFor();

  await page.goto('/profile');
  await WAYS_OUT['signing out'](page);

  await expect(other.getByRole('button', { name: /^Sign in/ })).toBeVisible();
  expect(await other.evaluate(readScreen)).not.toMatch(her.traces);
  await expect.poll(() => other.evaluate(readStorage)).not.toMatch(her.traces);
});
