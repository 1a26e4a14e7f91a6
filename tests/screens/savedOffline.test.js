import { screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { useOutboxStore } from '../../stores/outbox';
import { queryClient } from '../../services/queries';
import { openApp, press, restartApp, setOnline, type } from '../support/app';
import { bundledAsset } from '../support/device/places';

let content;
let shopper;
beforeEach(async () => {
  content = await global.host.importModule('./content.js');
  shopper = await standIn.signIn();
});

const isRead = (path) =>
  queryClient
    .getQueryCache()
    .getAll()
    .some(({ queryKey, state }) => queryKey[1] === path && state.data);

async function restartOffline(path) {
  await waitFor(() => expect([useOutboxStore.getState().entries, queryClient.isFetching()]).toEqual([[], 0]));
  await setOnline(false);
  await restartApp(path);
}

test('hearts changed online are in Favorites offline, though it was never opened', async () => {
  const removed = await standIn.seed.product({ name: 'Old Toner' });
  await standIn.seed.product({ name: 'Dew Serum' });
  await shopper.put(`/favorites/product/${removed.id}`);
  await openApp('/catalog', { as: shopper });
  await press('Remove Old Toner from favorites');
  await press('Save Dew Serum to favorites');
  await screen.findByRole('button', { name: 'Remove Dew Serum from favorites' });

  await restartOffline('/favorites');
  await screen.findByText('Dew Serum');
  expect(screen.queryByText('Old Toner')).toBeNull();
});

test('what was saved on another phone opens offline, beyond the first page too', async () => {
  const oldest = await standIn.seed.product({
    name: 'Dew Serum',
    ingredients: 'Aqua, Glycerin',
    verified: false,
  });
  await shopper.put(`/favorites/product/${oldest.id}`);
  for (let count = 0; count < 100; count += 1) {
    await shopper.put(`/favorites/product/${(await standIn.seed.product({ verified: false })).id}`);
  }
  await content.seedArticle(standIn.context, {
    id: 'steps',
    title: 'Three steps',
    body: 'One.\n\nRinse well.',
  });
  await shopper.put('/favorites/article/steps');
  await openApp('/profile', { as: shopper });
  await waitFor(() =>
    expect(isRead('/articles/steps') && standIn.calls.some(({ url }) => /cursor/.test(url))).toBe(true),
  );

  await restartOffline(`/product/${oldest.id}`);
  await screen.findByText('Aqua, Glycerin');
  await restartApp('/favorites');
  await press('Articles', 'tab');
  await press(/^Three steps/);
  await screen.findByText('Rinse well.');
});

test('a product hearted offline in a search opens after a restart', async () => {
  await standIn.seed.product({ name: 'Dew Serum', ingredients: 'Aqua, Glycerin', verified: false });
  await openApp('/catalog', { as: shopper });
  await type(/Search/, 'dew');
  await screen.findByRole('heading', { name: 'Results' });
  await press(/unverified/i);
  await screen.findByText('Dew Serum');
  await setOnline(false);
  await press('Save Dew Serum to favorites');
  await screen.findByRole('button', { name: 'Remove Dew Serum from favorites' });

  await restartApp('/favorites');
  await press(/^Dew Serum/);
  await screen.findByText('Aqua, Glycerin');
});

test('a seller in the saved list opens offline', async () => {
  jest.spyOn(Asset, 'fromModule').mockImplementation(bundledAsset);
  await content.seedSellers(standIn.context, [{ id: 'shop', name: 'Corner Shop', hours: 'Daily 9–5' }]);
  await openApp('/sellers');
  await screen.findByText('Corner Shop');

  await restartOffline('/sellers');
  await press(/^Corner Shop/);
  await screen.findByText('Daily 9–5');
});

test('changing skin type offline keeps Learn and the recommendations on Home', async () => {
  await standIn.seed.product({ name: 'Dew Serum', tags: ['dry'] });
  await content.seedArticle(standIn.context, { id: 'steps', title: 'Three steps' });
  await shopper.patch('/me/skin-profile', { skinType: 'dry' });
  await openApp('/', { as: shopper });
  await screen.findByRole('heading', { name: 'For you' });

  await restartOffline('/skin/questions?only=skinType');
  await press('Oily', 'radio');
  await press('Save');
  await screen.findByText('Oily skin');
  await restartApp('/');
  await screen.findByRole('heading', { name: 'For you' });
  await screen.findByText('Three steps');
  await restartApp('/learn');
  await screen.findByText('Three steps');
});
