import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openApp, press } from '../support/app';

const LEGAL = {
  privacyUrl: 'https://example.com/privacy',
  termsUrl: 'https://example.com/terms',
  supportEmail: 'help@example.com',
};

test('a guest reaches the privacy policy, terms and support from Profile and from sign-in', async () => {
  await standIn.seed.config(LEGAL);
  await openApp('/profile');
  await press('Privacy policy', 'link');
  Linking.openURL.mockRejectedValueOnce(new Error('No mail app'));
  await press('Contact support, help@example.com', 'link');
  await screen.findByText('No app on this device can open that link.');

  await press('Sign in');
  await screen.findByText(/By continuing you accept the Terms of use/);
  await press('Terms of use', 'link');
  expect(Linking.openURL.mock.calls.flat()).toEqual([
    LEGAL.privacyUrl,
    'mailto:help@example.com',
    LEGAL.termsUrl,
  ]);
});

test('the deletion page tells a guest what is erased and what is kept', async () => {
  await openApp('/profile/delete');
  await screen.findByText('Your name, photo and sign-in details');
  expect(screen.getByText('Products and photos that staff published')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});
