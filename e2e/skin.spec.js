import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { fakeCameraArguments, launchOptions } from './support/browser.js';
import { expect, expectAccessible, screenshot, test as base } from './support/fixtures.js';

const DRAWN_FACE = 'tests/fixtures/drawnFace.svg';

const test = base.extend({
  /** Opens a signed-in phone whose camera shows a sharp image, and records what it sends and fetches. */
  async openPhoneShowing({ openPage, signIn }, provide, testInfo) {
    let browser;
    await provide(async (image) => {
      const clip = testInfo.outputPath('camera.mjpeg');
      await writeFile(clip, await image.jpeg({ quality: 95 }).toBuffer());
      browser = await chromium.launch(launchOptions({ args: fakeCameraArguments(clip) }));
      const page = await openPage({ browser });
      const requests = [];
      page.on('request', (request) => requests.push(request));
      return {
        page,
        shopper: await signIn(page, { region: 'US' }),
        bodiesSent: () => requests.map((request) => request.postData()).filter(Boolean),
        hasFetchedAnalyzer: () => requests.some((request) => /\/analyzer-/.test(request.url())),
      };
    });
    await browser.close();
  },
});

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function takePhoto(page) {
  await button(page, 'I agree, open the camera').click();
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await button(page, 'Take photo').click();
}

async function expectNoImageStored(page) {
  const storage = await page.context().storageState({ indexedDB: true });
  expect(JSON.stringify(storage)).not.toMatch(/data:image|iVBOR|\/9j\//);
}

test('acceptance check 10: a photo with no face says so, and nothing is stored', async ({
  openPhoneShowing,
}) => {
  const shoulder = sharp(DRAWN_FACE).extract({ left: 0, top: 480, width: 120, height: 160 }).resize(480);
  const { page, shopper, bodiesSent } = await openPhoneShowing(shoulder);
  await page.goto('/skin/face');
  await takePhoto(page);

  await expect(page.getByText('No face found, try better light')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'face-none');
  expect(bodiesSent()).toEqual([]);
  await expectNoImageStored(page);
  expect((await shopper.get('/me/skin-profile')).body).toMatchObject({ faceTraits: null, updatedAt: null });
});

test('a face gives hints, and only the accepted words leave the device', async ({ openPhoneShowing }) => {
  const { page, bodiesSent, hasFetchedAnalyzer } = await openPhoneShowing(sharp(DRAWN_FACE));
  await page.goto('/skin');
  await button(page, 'Try face analysis').click();
  await expect(page.getByText('One photo, two hints')).toBeVisible();
  await screenshot(page, 'face-consent');
  expect(hasFetchedAnalyzer()).toBe(false);

  await takePhoto(page);
  await expect(page.getByText('Your hints')).toBeVisible();
  expect(hasFetchedAnalyzer()).toBe(true);
  await expect(page.locator('video')).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, 'face-result');

  await button(page, 'Accept').click();
  await expect(button(page, 'Erase traits')).toBeVisible();
  expect(bodiesSent()).toEqual(['{"oiliness":"low","redness":"low"}']);
  await expectNoImageStored(page);
});

test('the questionnaire resumes after a reload, earns points and brings recommendations', async ({
  page,
  signIn,
}) => {
  const shopper = await signIn(page, { region: 'US' });
  await page.goto('/skin');
  await expect(page.getByText('Earn 10 points when you finish')).toBeVisible();
  await screenshot(page, 'skin-intro');
  await button(page, 'Start').click();
  await expect(button(page, 'Next')).toBeDisabled();
  await page.getByRole('radio', { name: /^Dry/ }).click();
  await screenshot(page, 'skin-type');
  await button(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Redness' }).click();
  await page.getByRole('checkbox', { name: 'Fine lines' }).click();
  await expectAccessible(page);
  await screenshot(page, 'skin-concerns');
  await button(page, 'Next').click();
  await expect(page.getByText('Question 3 of 5')).toBeVisible();

  await page.reload();
  await page.getByRole('radio', { name: 'Medium' }).click();
  await button(page, 'Next').click();
  await button(page, 'None of these').click();
  await page.getByRole('radio', { name: 'Prefer not to say' }).click();
  await button(page, 'Finish').click();
  await expect(page.getByRole('heading', { name: 'For you' })).toBeVisible();
  await expect.poll(async () => (await shopper.get('/me')).body.points).toBe(10);
  await expectAccessible(page);
  await screenshot(page, 'skin-summary');

  await button(page, /^Skin type/).click();
  await page.getByRole('radio', { name: 'Oily' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Oily skin' })).toBeVisible();
});
