import { startIdentityProvider } from '../tests/support/signInServices.js';
import { expect, expectAccessible, screenshot, test } from './support/fixtures.js';
import { askForCode, codeField } from './support/signIn.js';

const EMAIL = 'ada@example.com';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const storedIntent = (page) => page.evaluate(() => localStorage.getItem('intent'));

async function review(page, name) {
  await expectAccessible(page);
  await screenshot(page, name);
}

test.use({ sample: false });

test("email sign-in survives a reload, and the browser's Back cancels it", async ({ page, api }) => {
  await page.goto('/profile');
  await expect(button(page, 'Sign in')).toBeVisible();
  await review(page, 'profile-guest');
  await button(page, 'Sign in').click();
  await askForCode(page, EMAIL);
  expect(await storedIntent(page)).not.toBeNull();
  await page.goBack();
  await expect.poll(() => storedIntent(page)).toBeNull();

  await button(page, 'Sign in').click();
  await askForCode(page, EMAIL);
  await page.reload();
  await codeField(page).fill(api.lastCode(EMAIL) === '000000' ? '000001' : '000000');
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await review(page, 'sign-in-code');
  await codeField(page).fill(api.lastCode(EMAIL));
  await expect(page.getByRole('heading', { name: /^Shopper \d+$/ })).toBeVisible();
  await expect(page).toHaveURL('/profile');
});

test('Google sign-in goes to the provider and comes back to the same screen', async ({
  page,
  api,
  allowedOrigins,
}) => {
  const provider = await startIdentityProvider();
  try {
    allowedOrigins.add(provider.origin);
    Object.assign(api.context.settings, provider.environment, {
      PUBLIC_URL: api.origin,
      SMS_URL: `${api.origin}/unused`,
    });
    await api.seed.config({ signInMethods: ['email', 'google', 'apple', 'phone'] });
    await page.goto('/profile');
    await button(page, 'Sign in').click();
    await expect(button(page, 'Continue with Google')).toBeVisible();
    await review(page, 'sign-in');

    provider.claims = { nonce: 'another' };
    await button(page, 'Continue with Google').click();
    await expect(page.getByText("Sign-in didn't finish")).toBeVisible();
    provider.claims = {};
    await button(page, 'Continue with Google').click();
    await expect(button(page, 'Sign out')).toBeVisible();
    await expect(page).toHaveURL('/profile');
  } finally {
    provider.close();
  }
});

test('a shopper edits their profile, reads their points and deletes the account', async ({
  page,
  api,
  signIn,
}) => {
  await api.seed.config({ pointsActive: true });
  const shopper = await signIn(page);
  const product = await api.seed.product();
  await shopper.put(`/products/${product.id}/review`, { stars: 5, text: 'Light and sinks in quickly.' });
  await page.goto('/profile');

  await button(page, 'Edit profile').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (await choosing).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await api.seed.photo() });
  await expect(button(page, 'Remove photo')).toBeVisible();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Wilhelmina Quist');
  await review(page, 'profile-edit');
  await button(page, 'Save').click();

  await button(page, 'Region, United States').click();
  await expect(page.getByRole('radio', { name: 'United States' })).toBeChecked();
  await review(page, 'profile-region');
  await page.getByRole('searchbox').fill('uk');
  await page.getByRole('radio', { name: 'United Kingdom' }).click();
  await expect
    .poll(async () => (await shopper.get('/me')).body)
    .toMatchObject({
      displayName: 'Wilhelmina Quist',
      region: 'GB',
      avatarUrl: expect.stringMatching(/\.jpg$/),
    });

  await page.getByRole('button', { name: /^5 points/ }).click();
  await expect(page.getByText('Review written')).toBeVisible();
  await review(page, 'profile-points');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Wilhelmina Quist' })).toBeVisible();
  await review(page, 'profile');

  await button(page, 'Delete account').click();
  await expect(button(page, 'Delete my account')).toBeVisible();
  await review(page, 'profile-delete');
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await review(page, 'profile-deleted');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(shopper.user.id);
  expect((await shopper.get('/me')).status).toBe(401);
});
