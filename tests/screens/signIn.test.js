import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppleAuthenticationButton, AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import appConfig from '../../app.config';
import { APP_RETURN_URL, SIGN_IN_PATH } from '../../domain/signIn';
import { readIntent, saveIntent } from '../../services/intent';
import { currentPath, openApp, press, restartApp, setOnline } from '../support/app';
import { keychain } from '../support/device/secureStore';
import { askForCode, signInClosed, signInThroughScreen, typeCode } from '../support/signInScreen';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  isAvailableAsync: async () => require('react-native').Platform.OS === 'ios',
  signInAsync: jest.fn(),
}));

const EMAIL = 'ada@example.com';

const signedInUser = () => JSON.parse(keychain.get('session') ?? '{}').user;

// Opens sign-in from Profile, with an action waiting that shows when it has run.
async function openSignIn() {
  await openApp('/profile');
  await press('Sign in');
  await screen.findByLabelText('Email');
  await saveIntent({
    from: '/profile',
    write: { command: 'profile.name', payload: { displayName: 'Resumed' } },
  });
}

describe('with a code', () => {
  test('mistakes are explained, and the right code resumes the action with the token in the keychain', async () => {
    await openSignIn();
    expect(screen.queryByRole('button', { name: /Google|Apple|phone/ })).toBeNull();
    fireEvent.changeText(screen.getByLabelText('Email'), 'ada@');
    await press('Send code');
    await screen.findByText(/Enter an email address like/);

    await askForCode('ada@example.org');
    await press('Use a different email');
    await screen.findByDisplayValue('ada@example.org');
    await askForCode(' Ada@Example.com ');
    await press('Verify code');
    await screen.findByText('Enter all 6 digits.');
    await typeCode(standIn.lastCode(EMAIL) === '000000' ? '000001' : '000000');
    await screen.findByText(/That code isn't right/);
    await press('Send a new code');
    await screen.findByText(/We sent a new code/);

    await setOnline(false);
    await typeCode(`Your code: ${standIn.lastCode(EMAIL)}`);
    await screen.findByText(/couldn't reach the server/);
    await setOnline(true);
    await press('Verify code');
    await screen.findByText('Resumed');

    expect([currentPath(), signedInUser().region]).toEqual(['/profile', 'US']);
    const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(stored).not.toContain(JSON.parse(keychain.get('session')).token);
    expect(stored).not.toContain(EMAIL);
  });

  test('an app that was ended while the shopper fetched the code opens where they were', async () => {
    await openSignIn();
    await askForCode(EMAIL);
    await restartApp('/');
    await typeCode(standIn.lastCode(EMAIL));
    await screen.findByText('Resumed');
    expect(currentPath()).toBe('/profile');
  });

  test('going back by the system gesture drops the action, and the code still works on return', async () => {
    standIn.context.settings.RATE_LIMITS = true;
    await openSignIn();
    await askForCode(EMAIL);
    expect(screen.getByRole('button', { name: /Send a new code in \d+ s/ })).toBeDisabled();
    act(() => router.back());
    await waitFor(async () => expect(await readIntent()).toBeNull());

    await press('Sign in');
    await signInThroughScreen(EMAIL);
    await screen.findByText(/^Shopper \d+$/);
  });

  test('a number is read in the region of the device', async () => {
    standIn.context.settings.SMS_URL = `${standIn.origin}/unused`;
    await standIn.seed.config({ signInMethods: ['email', 'phone'] });
    await openSignIn();
    await press('Use a phone number instead');
    fireEvent.changeText(screen.getByLabelText('Mobile number'), '555 0123');
    await press('Send code');
    await screen.findByText('Enter a mobile number with its country code.');

    fireEvent.changeText(screen.getByLabelText('Mobile number'), '(202) 555-0123');
    await press('Send code');
    await screen.findByText(/sent to \+12025550123/);
    await typeCode(standIn.lastCode('+12025550123'));
    await signInClosed();
    expect(signedInUser().authMethods).toEqual(['phone']);
  });
});

describe('with a provider', () => {
  let provider;
  beforeAll(async () => {
    provider = await (await global.host.importModule('./signInServices.js')).startIdentityProvider();
  });
  afterAll(() => provider.close());
  beforeEach(async () => {
    provider.claims = {};
    Object.assign(standIn.context.settings, provider.environment, { PUBLIC_URL: standIn.origin });
    await standIn.seed.config({ signInMethods: ['email', 'google', 'apple'] });
  });

  const nextAddress = async (url, options) =>
    (await global.host.fetch(url, { redirect: 'manual', ...options })).headers.get('location');

  // What the system's browser does. The mock redirects where Apple would post a form.
  async function browse(url) {
    const callback = await nextAddress(await nextAddress(url));
    const [address, body] = callback.split('?');
    const form = { method: 'POST', body, headers: { 'content-type': 'application/x-www-form-urlencoded' } };
    return address.includes('apple') ? nextAddress(address, form) : nextAddress(callback);
  }

  // Android's return is a link, which the router hears as well.
  async function browseAndReturn(start) {
    const url = await browse(start);
    if (Platform.OS === 'android') {
      for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url });
    }
    return { type: 'success', url };
  }

  test('Google: closing the browser does nothing, a refusal is shown, and success resumes the action', async () => {
    await openSignIn();
    openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' }).mockImplementation(browseAndReturn);
    await press('Continue with Google');
    await waitFor(() =>
      expect(openAuthSessionAsync).toHaveBeenCalledWith(expect.any(String), APP_RETURN_URL),
    );
    await waitFor(() => expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled());
    expect(screen.queryByText(/didn't finish/)).toBeNull();

    provider.claims = { aud: 'another-app' };
    await press('Continue with Google');
    await screen.findByText(/Sign-in didn't finish/);

    provider.claims = {};
    await press('Continue with Google');
    await screen.findByText('Resumed');
    expect([currentPath(), signedInUser().authMethods]).toEqual(['/profile', ['google']]);
    expect(standIn.calls.filter(({ url }) => url.endsWith('/auth/handoff'))).toHaveLength(1);
    expect(APP_RETURN_URL).toBe(`${appConfig().scheme}://auth/sign-in`);
  });

  test('Google: the returning link finishes the sign-in in an app that was ended meanwhile', async () => {
    await openSignIn();
    openAuthSessionAsync.mockImplementation(() => new Promise(() => {}));
    await press('Continue with Google');
    await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
    const link = await browse(openAuthSessionAsync.mock.calls[0][0]);
    await restartApp(link.replace(APP_RETURN_URL, SIGN_IN_PATH));
    await screen.findByText('Resumed');
  });

  test('Apple: its own button and sheet on iOS, the browser on Android', async () => {
    const isIos = Platform.OS === 'ios';
    openAuthSessionAsync.mockResolvedValueOnce({ type: 'dismiss' }).mockImplementation(browseAndReturn);
    signInAsync
      .mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' })
      .mockImplementation(async ({ nonce }) => ({
        identityToken: await provider.appleToken({ nonce }),
        authorizationCode: 'from-the-sheet',
      }));
    const [used, unused] = isIos ? [signInAsync, openAuthSessionAsync] : [openAuthSessionAsync, signInAsync];

    await openSignIn();
    await screen.findByRole('button', { name: 'Continue with Google' });
    const pressApple = () =>
      isIos
        ? fireEvent.press(screen.UNSAFE_getByType(AppleAuthenticationButton))
        : press('Continue with Apple');
    await pressApple();
    await waitFor(() => expect(used).toHaveBeenCalled());
    await waitFor(() => expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled());
    expect(screen.queryByText(/didn't finish/)).toBeNull();
    await pressApple();
    await screen.findByText('Resumed');

    expect(signedInUser().authMethods).toEqual(['apple']);
    expect(unused).not.toHaveBeenCalled();
    if (isIos) expect(signInAsync.mock.calls[1][0].requestedScopes).toEqual([AppleAuthenticationScope.EMAIL]);
  });
});
