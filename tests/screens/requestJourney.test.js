import { screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { openApp, press, restartApp } from '../support/app';
import { requestActions } from '../support/requestActions';
import { fillSubmission } from '../support/requestScreens';

// tests/operations/phone.test.js runs this file again on PostgreSQL, with a bucket's settings in TEST_BUCKET.
const bucket = JSON.parse(process.env.TEST_BUCKET ?? '{}');

test("a request goes from the phone's own files to a decision, and a cancelled one leaves no photo", async () => {
  await standIn.close();
  global.standIn = await global.host.startStandIn({ environment: bucket });
  Constants.expoConfig.extra.apiUrl = standIn.origin;
  const { settings, files } = standIn.context;
  if (bucket.S3_URL)
    expect([settings.S3_URL, settings.DATABASE_URL]).toEqual([
      bucket.S3_URL,
      expect.stringMatching(/^postgres/),
    ]);

  await standIn.seed.category();
  const shopper = await standIn.signIn();
  const moderator = await standIn.signIn({ isModerator: true });
  async function submit(barcode, photoCount) {
    await fillSubmission(photoCount);
    await press('Submit');
    await screen.findByRole('button', { name: /^Calm Cream, Pending/ });
    return (await moderator.get('/staff/requests')).body.items.find((item) => item.barcode === barcode);
  }
  const [kept, cancelled] = [1, 2].map(standIn.seed.barcode);

  await openApp(`/requests/new?barcode=${kept}`, { as: shopper });
  const request = await submit(kept, 2);
  await screen.findByText(new RegExp(`^We'll email ${shopper.email} when`));
  const [published, unpublished] = request.photoUrls;
  expect((await moderator.get(unpublished)).headers.get('content-type')).toBe('image/jpeg');
  await requestActions(standIn).decide(moderator, request, 'approve', {
    product: { imageUrls: [published] },
  });
  expect((await standIn.guest.get(published)).status).toBe(200);
  expect((await standIn.guest.get(unpublished)).status).toBe(404);

  await restartApp(`/requests/new?barcode=${cancelled}`);
  const name = (await submit(cancelled, 1)).photoUrls[0].split('/').at(-1);
  expect(await files.has(name)).toBe(true);
  await screen.findByRole('button', { name: /^Calm Cream, Approved, New update/ });
  await press(/^Calm Cream, Pending/);
  await press('Cancel request');
  await press('Yes, cancel it');
  await waitFor(async () => expect(await files.has(name)).toBe(false));
  expect(screen.queryByRole('button', { name: /^Calm Cream, Pending/ })).toBeNull();
});
