import { REVIEW_TEXT, reviewActions } from '../tests/support/reviews.js';
import { expect, expectAccessible, decodersLoaded, screenshot, test } from './support/fixtures.js';
import { signInThroughScreen } from './support/signIn.js';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

async function sampleProduct(api) {
  const [product] = (await api.guest.get('/products?barcode=9520000000011')).body.items;
  return api.seed.product({
    name: 'Dewdrop Barrier Serum',
    brand: 'Fog & Fern',
    imageUrls: product.imageUrls,
  });
}

test('acceptance check 5: a guest signs in, resumes "Write review" and the rating shows 4.0 (1)', async ({
  page,
  api,
}) => {
  const product = await sampleProduct(api);
  await page.goto(`/product/${product.id}`);
  await expect(shown(page, 'No ratings yet')).toBeVisible();
  await button(page, 'Write review').click();
  await signInThroughScreen(page, api);

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill(REVIEW_TEXT);
  await expectAccessible(page);
  await screenshot(page, 'review-editor');
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Your review' })).toHaveValue(REVIEW_TEXT);
  await button(page, 'Post review').click();

  await expect(shown(page, '4.0 (1)')).toBeVisible();
  await expect(page.getByText('You earned 5 points')).toBeVisible();
  await expect(page.getByRole('article')).toContainText(REVIEW_TEXT);
});

test('acceptance check 6: a third report hides the review until a moderator dismisses it', async ({
  page,
  api,
  signIn,
  openPage,
}) => {
  const actions = reviewActions(api);
  const product = await sampleProduct(api);
  const review = await actions.post(product, { displayName: 'Mara' });
  await actions.reportBy(2, review);

  await page.goto(`/product/${product.id}`);
  await button(page, 'Options for the review by Mara').click();
  await page.getByRole('button', { name: /^Report review/ }).click();
  await signInThroughScreen(page, api);
  await page.getByRole('radio', { name: 'False information' }).click();
  await page.getByLabel('Note for moderators').fill('Copied from the box');
  await expectAccessible(page);
  await screenshot(page, 'report-sheet');
  await button(page, 'Send report').click();
  await expect(shown(page, REVIEW_TEXT)).toHaveCount(0);
  await expect(shown(page, 'No ratings yet')).toBeVisible();

  await actions.save(review.author, product, { text: 'Reworded after the reports came in.' });
  await actions.reportBy(1, product, { targetType: 'product', reason: 'other' });
  const staff = await openPage();
  await signIn(staff, { isModerator: true });
  await staff.goto('/staff');
  await staff.getByRole('tab', { name: 'Reports, 2' }).click();
  const card = staff.getByRole('article').first();
  await expect(card).toContainText(/Auto-hidden.*sinks in quickly.*Reworded.*Copied from the box/);
  await expectAccessible(staff);
  await screenshot(staff, 'report-queue');
  await button(card, 'Dismiss').click();
  await expect(staff.getByRole('article')).toHaveCount(1);
  expect(await actions.rating(product)).toEqual([4, 1]);

  const isWithdrawn = async () => (await api.guest.get(`/products/${product.id}`)).body.withdrawn;
  await button(card, 'Hide').click();
  await button(staff, 'Hide product').click();
  await expect.poll(isWithdrawn).toBe(true);
  await staff.getByRole('radio', { name: 'Hidden' }).click();
  await button(card, 'Restore').click();
  await expect.poll(isWithdrawn).toBe(false);
});

test('reviews show as typed, page, sort and filter, and stay readable offline', async ({
  page,
  api,
  signIn,
}) => {
  const actions = reviewActions(api);
  const product = await sampleProduct(api);
  const reader = await signIn(page, { displayName: 'Noor Haddad' });
  await reader.patch('/me/skin-profile', { skinType: 'oily' });
  await actions.save(reader, product, { stars: 5, text: 'My second bottle. Calms redness within a week.' });
  await actions.post(product, { stars: 1, text: 'The oldest review, on the second page.' });
  for (let n = 0; n < 20; n += 1) {
    await actions.post(product, { stars: [5, 4, 5, 3][n % 4], skinType: ['dry', 'oily', null][n % 3] });
  }
  const typed = { displayName: 'ليلى 🌸', text: 'كريم رائع للبشرة الجافة! <b>bold</b> <img src=x> 👩🏽‍🔬' };
  await actions.post(product, { ...typed, stars: 2 });

  await page.goto(`/product/${product.id}`);
  const reviews = page.getByRole('article');
  await expect(reviews.first()).toContainText('Your review');
  await expect(reviews.nth(1)).toContainText(typed.displayName);
  await expect(shown(page, typed.text)).toHaveCSS('direction', 'rtl');
  const skinTypes = page.getByRole('group', { name: 'Ratings by skin type' }).getByRole('checkbox');
  await expect(skinTypes).toHaveText([/Oily, like yours · 4\.1 \(7\)/, /Dry · 4\.3 \(7\)/]);
  await page
    .getByRole('heading', { name: 'Reviews' })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await screenshot(page, 'product-reviews');

  await decodersLoaded(page);
  await page.context().setOffline(true);
  await button(page, 'See all reviews').click();
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(shown(page, typed.text)).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, 'Offline')).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, 'review-list');

  await expect(async () => {
    await reviews.last().scrollIntoViewIfNeeded();
    await expect(reviews.last()).toContainText('The oldest review', { timeout: 300 });
  }).toPass();
  await page.getByRole('radio', { name: 'Lowest' }).click();
  await expect(reviews.nth(1)).toContainText('The oldest review');
  await skinTypes.first().click();
  await page.getByRole('checkbox', { name: '2 3-star reviews' }).click();
  await expect(reviews).toHaveCount(2);
  await screenshot(page, 'review-list-filtered');
});

test('a double tap on Dismiss leaves the card that slides under it undecided', async ({
  page,
  api,
  signIn,
}) => {
  const actions = reviewActions(api);
  const product = await sampleProduct(api);
  for (let count = 0; count < 2; count += 1)
    await actions.reportBy(3, await actions.post(product, { displayName: 'Mara' }));
  await signIn(page, { isModerator: true });
  await page.goto('/staff');
  await page.getByRole('tab', { name: 'Reports, 2' }).click();
  const dismiss = button(page, 'Dismiss').first();
  await dismiss.scrollIntoViewIfNeeded();

  // Both taps come from inside the page, so that the second lands at the moment when the first card goes.
  const tapped = await dismiss.evaluate(async (first) => {
    const { x, y, width, height } = first.getBoundingClientRect();
    first.click();
    while (document.querySelectorAll('article').length > 1) await new Promise(requestAnimationFrame);
    const second = document.elementFromPoint(x + width / 2, y + height / 2);
    second.click();
    return second.dataset.testid;
  });
  expect(tapped).toBe('settling-row');
  expect(await actions.rating(product)).toEqual([4, 1]);
});
