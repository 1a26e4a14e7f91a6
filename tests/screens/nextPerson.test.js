import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openApp, press, restartApp, type } from '../support/app';
import { askForCode, signInThroughScreen } from '../support/signInScreen';

async function chooseRegion(name) {
  await press(/^Region/);
  await type('Search countries', name);
  fireEvent.press(await screen.findByRole('radio', { name }));
  await screen.findByRole('button', { name: `Region, ${name}` });
}

async function signInFromProfile(person) {
  await press('Sign in');
  await signInThroughScreen(person.email);
  await screen.findByRole('button', { name: 'Sign out' });
}

const regionOnServer = async (person) => (await person.get('/me')).body.region;

test("the region is the account's: it follows another phone, rules both features, and is not inherited", async () => {
  await standIn.seed.config({ nearbyRegions: ['GB'], faceAnalysisRegions: ['GB'] });
  const [ada, ben] = [await standIn.signIn(), await standIn.signIn()];
  await openApp('/profile', { as: ada });
  await chooseRegion('France');
  await waitFor(async () => expect(await regionOnServer(ada)).toBe('FR'));

  await ada.patch('/me', { region: 'GB' });
  await restartApp('/sellers');
  await screen.findByRole('tab', { name: 'Near me' });
  await restartApp('/skin');
  await screen.findByText('Try face analysis');

  await ada.post('/auth/sign-out');
  await restartApp('/profile');
  await signInFromProfile(ben);
  await screen.findByRole('button', { name: 'Region, United States' });
  expect(await regionOnServer(ben)).toBe('US');
});

describe("a guest's heart, left at sign-in when the app was closed", () => {
  async function tapHeart() {
    const product = await standIn.seed.product({ name: 'Dew Serum' });
    await openApp(`/product/${product.id}`);
    await press('Save Dew Serum to favorites');
    await screen.findByLabelText('Email');
  }
  async function expectNoFavorites() {
    await restartApp('/favorites');
    await screen.findByText('Nothing saved yet');
  }

  test('is not given to whoever signs in from Profile', async () => {
    await tapHeart();
    await restartApp('/profile');
    await signInFromProfile(await standIn.signIn());
    await expectNoFavorites();
  });

  test('nor to someone who puts their own address in place of the one awaiting a code', async () => {
    await tapHeart();
    await askForCode('ada@example.com');
    await restartApp('/');
    await press('Use a different email');
    await signInThroughScreen('ben@example.com');
    await expectNoFavorites();
  });
});
