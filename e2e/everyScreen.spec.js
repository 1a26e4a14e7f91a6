import { addBusyWeek } from './support/busyWeek.js';
import { storeSession } from './support/device.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { enlargeText } from './support/largeText.js';
import { findOverflow } from './support/overflow.js';
import { ROUTES } from './support/routes.js';

const SMALL_PHONE = { width: 360, height: 640 };
const WITH_ADS = ['/', '/learn'];

/** For each person and route: a text that shows the screen has its content, and the `id` or `query` to open it with. */
const visitsIn = ({ shopper, product, seller, article, video, requests, ticket }) => ({
  shopper: {
    '/': { shows: 'Recommended reading' },
    '/catalog': { shows: product.name },
    '/scan': { shows: 'From a photo' },
    '/learn': { shows: article.title },
    '/sellers': { shows: seller.name },
    '/article/[id]': { id: article.id, shows: article.title },
    '/video/[id]': { id: video.id, shows: video.title },
    '/seller/[id]': { id: seller.id, shows: seller.addressText },
    '/favorites': { shows: product.name },
    '/history': { shows: 'No scans yet' },
    '/product/[id]': { id: product.id, shows: 'See all reviews' },
    '/product/[id]/reviews': { id: product.id, shows: 'Wolfeschlegel' },
    '/product/[id]/review': { id: product.id, shows: 'Delete review' },
    '/packs': { shows: 'No pack reports' },
    '/packs/new': { query: `?productId=${product.id}`, shows: 'Where you bought it' },
    '/profile': { shows: 'Combination skin' },
    '/profile/edit': { shows: 'Display name' },
    '/profile/points': { shows: 'Review written' },
    '/profile/region': { shows: 'Albania' },
    '/profile/reviews': { shows: product.name },
    '/profile/delete': { shows: 'Delete my account' },
    '/requests': { shows: requests.pending.name },
    '/requests/new': { query: '?barcode=4006381333931', shows: 'Supplements' },
    '/requests/[id]': { id: requests.pending.id, shows: 'Place in the queue' },
    '/requests/[id]/edit': { id: requests.asked.id, shows: 'The moderator asks' },
    '/skin': { shows: 'For you' },
    '/skin/questions': { query: '?only=concerns', shows: 'Dark spots' },
    '/skin/face': { shows: 'One photo, two hints' },
    '/standards': { shows: 'Be respectful' },
    '/tickets': { shows: ticket.subject },
    '/tickets/new': { shows: 'Subject' },
    '/tickets/[id]': { id: ticket.id, shows: 'We will check it today.' },
  },
  moderator: {
    '/staff': { shows: requests.pending.name },
    '/staff/requests/[id]': { id: requests.pending.id, shows: 'Is it one of these?' },
    '/staff/products/[id]': { id: product.id, shows: 'Withdraw badge' },
    '/staff/products/[id]/warning': { id: product.id, shows: 'Source link' },
    '/staff/products/new': { shows: 'Supplements' },
    '/staff/packs/[id]': { id: product.id, shows: 'Every report is answered' },
    '/staff/sellers/[id]': { id: seller.id, shows: seller.name },
    '/staff/users/[id]': { id: shopper.user.id, shows: 'Suspend account' },
    '/staff/tickets/[id]': { id: ticket.id, shows: 'Close ticket' },
  },
  guest: {
    '/auth/sign-in': { shows: 'Send code' },
    '/+not-found': { shows: 'Page not found' },
  },
});

/** Goes to an address as the browser's history does, which is much quicker than loading the app for each. */
async function visit(page, address) {
  if (page.url() === 'about:blank') return page.goto(address);
  const previous = await page.getByRole('main').elementHandle();
  await page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
  return previous.waitForElementState('hidden');
}

for (const textScale of [1, 2]) {
  test(`every screen is accessible and fits a small phone with text at ${textScale * 100}%`, async ({
    api,
    openPage,
  }) => {
    test.slow();
    const week = await addBusyWeek(api);
    const visits = visitsIn(week);
    expect(Object.values(visits).flatMap(Object.keys).sort()).toEqual(ROUTES.toSorted());

    for (const [person, screens] of Object.entries(visits)) {
      const page = await openPage({ viewport: SMALL_PHONE });
      if (week[person]) await storeSession(page.context(), week[person]);
      if (textScale > 1) await enlargeText(page, textScale);

      for (const [route, { id, query = '', shows }] of Object.entries(screens)) {
        await test.step(route, async () => {
          await visit(page, route.replace('[id]', id) + query);
          await page.getByText(shows).filter({ visible: true }).first().waitFor();
          expect.soft(await findOverflow(page), `overflow on ${route}`).toEqual([]);
          await expect(page.getByText('Advertisement').filter({ visible: true })).toHaveCount(
            WITH_ADS.includes(route) ? 1 : 0,
          );
          await expectAccessible(page);
        });
      }
    }
  });
}

test('the keyboard never rests under a floating bar, and a sheet keeps and returns it', async ({
  api,
  openPage,
}) => {
  const { shopper, product } = await addBusyWeek(api);
  const page = await openPage({ viewport: SMALL_PHONE });
  await storeSession(page.context(), shopper);
  const focused = page.locator(':focus');
  const isUncovered = (control) => {
    const { x, y, width, height } = control.getBoundingClientRect();
    return control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  };

  for (const [address, shows] of [
    ['/sellers', 'The Dew Room'],
    [`/product/${product.id}`, 'See all reviews'],
  ]) {
    await page.goto(address);
    await page.getByText(shows).waitFor();
    for (let stop = 1; stop <= 17; stop += 1) {
      await page.keyboard.press('Tab');
      expect(await focused.evaluate(isUncovered), `stop ${stop} on ${address}`).toBe(true);
    }
  }

  const opener = page.getByRole('button', { name: 'Report product' });
  await opener.press('Enter');
  const sheet = page.getByRole('dialog', { name: 'Report product' });
  const close = sheet.getByRole('button', { name: 'Close' });
  await expect(close).toBeFocused();
  await sheet.getByRole('button', { name: 'Send report' }).press('Tab');
  await expect(close).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
});
