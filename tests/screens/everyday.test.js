import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { openApp, press, restartApp, type } from '../support/app';
import { location } from '../support/device/places';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => {}),
}));

let content;
beforeEach(async () => {
  content = await global.host.importModule('./content.js');
});

test('"See all" opens Catalog and Learn afresh, each time', async () => {
  await standIn.seed.product({ name: 'Dew Serum' });
  await content.seedArticle(standIn.context, { id: 'steps', title: 'Three steps' });
  await openApp('/');
  for (let visit = 0; visit < 2; visit += 1) {
    await press(/See all.*New/);
    expect(await screen.findByLabelText(/Search/)).toHaveDisplayValue('');
    await screen.findByRole('heading', { name: 'All products' });
    await type(/Search/, 'no such thing');
    await screen.findByRole('heading', { name: 'Results' });
    await press('Home', 'tab');
  }
  await press('Catalog', 'tab');
  expect(await screen.findByLabelText(/Search/)).toHaveDisplayValue('no such thing');

  await press('Learn', 'tab');
  await press('Videos', 'tab');
  await press('Home', 'tab');
  await press(/See all.*Recommended/);
  await screen.findByRole('tab', { name: 'Articles', selected: true });
});

test('Near me follows a shopper who travels: on returning to the app or the tab, and when asked', async () => {
  await standIn.seed.config({ nearbyRegions: ['US'] });
  const towns = ['North Shop', 'South Shop'].map((name, n) => ({ id: `s${n}`, name, lat: 40 - n, lng: -74 }));
  await content.seedSellers(standIn.context, towns);
  async function travel({ name, lat, lng }, action) {
    location.coords = { latitude: lat, longitude: lng };
    await action();
    await screen.findByRole('button', { name: new RegExp(`${name}.*About 1 km`) });
  }
  await openApp('/sellers');
  await travel(towns[0], () => press('Near me', 'tab'));
  await travel(towns[1], () => press('Update my location'));
  await travel(towns[0], () => act(() => [false, true].forEach((isOn) => focusManager.setFocused(isOn))));
  await press('Home', 'tab');
  await travel(towns[1], () => press('Sellers', 'tab'));
});

test('an article draws tables, entities and task lists', async () => {
  const body = [
    'Salt &amp; caf&eacute;, typed as `&amp;`. [More](https://example.com/?a=1&amp;b=2)',
    '| Step | When |\n| --- | --: |\n| **Cleanse** | Night |',
    '- [x] Patch test\n- [ ] Sunscreen',
  ].join('\n\n');
  await content.seedArticle(standIn.context, { id: 'steps', body });
  await openApp('/article/steps');

  await screen.findByText('Salt & café, typed as &amp;. More');
  for (const words of ['Step', 'Cleanse', 'Night', 'Patch test', 'Sunscreen']) screen.getByText(words);
  expect(screen.getAllByRole('img', { name: /^(Done|To do)$/ })).toHaveLength(2);
  expect(screen.queryByText(/\||\[/)).toBeNull();
  await press('More', 'link');
  expect(openURL).toHaveBeenCalledWith('https://example.com/?a=1&b=2');
  expect((await standIn.guest.get('/articles/steps')).body.excerpt).toBe('Salt & café, typed as &amp;. More');
});

test('Points stops offering a skin profile that was finished while the program was off', async () => {
  const shopper = await standIn.signIn();
  await standIn.seed.config({ pointsActive: true });
  await openApp('/profile/points', { as: shopper });
  await screen.findByText('Complete your skin profile');

  await standIn.seed.config({ pointsActive: false });
  const answers = { skinType: 'dry', concerns: [], sensitivity: 'low', routineSteps: [], ageBand: '25-34' };
  await shopper.patch('/me/skin-profile', answers);
  await standIn.seed.config({ pointsActive: true });
  await restartApp('/profile/points');
  await screen.findByText('Write a review');
  await waitFor(() => expect(screen.queryByText('Complete your skin profile')).toBeNull());
});
