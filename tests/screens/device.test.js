import Constants from 'expo-constants';
import { TurboModuleRegistry } from 'react-native';
import { apiOrigin } from '../../config/api';
import { updateCatalogCopy } from '../../services/catalogCopy/updates';
import { loadDrafts } from '../../services/drafts';
import { fileNames, writeFile } from '../../services/files';
import { getOutbox, startOutbox } from '../../services/outbox';
import { removeStrayPhotos } from '../../services/photos/kept';
import { saveSession } from '../../services/session';
import { ownerKey, writeStored } from '../../services/storage';
import { loadVerdicts, verdicts } from '../../services/verdicts';
import { network } from '../support/device/network';

test('a development build finds the API on the computer that served its bundle', () => {
  Constants.expoConfig = { extra: {} };
  const getConstants = () => ({ scriptURL: 'http://192.0.2.7:8081/index.bundle?platform=ios' });
  const registry = jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({ getConstants });
  const origin = apiOrigin();
  registry.mockRestore();
  expect(origin).toBe('http://192.0.2.7:4000');
});

test('a return to the app and a reconnect at one moment make one update of the catalog copy', async () => {
  const { barcode } = await standIn.seed.product();
  await loadVerdicts();
  await Promise.all([updateCatalogCopy(), updateCatalogCopy()]);

  expect(standIn.calls.filter(({ url }) => url.includes('/changes'))).toHaveLength(1);
  expect(await verdicts.find([barcode])).toMatchObject([{ verdict: 'verified' }]);
});

test('a photo stays on the device only while a write or a draft that can be opened names it', async () => {
  const { token, user } = await standIn.signIn();
  await saveSession({ token, user });
  const photos = ['drafted', 'edited', 'queued', 'stray'].map((name) => `photo-${user.id}-${name}.jpg`);
  const [drafted, edited, queued] = photos;
  for (const photo of photos) await writeFile(photo, 'bytes');
  network.setOnline(false);
  const stopOutbox = startOutbox();
  const submission = { barcode: '9529999999993', name: 'Balm', brand: 'House', categoryId: 'c' };
  const { entry } = await getOutbox().enqueue('request.create', { ...submission, photos: [queued] });
  await writeStored(ownerKey(user.id, 'draft/request/new'), { photos: [drafted] });
  await writeStored(ownerKey(user.id, `draft/request/unsent/${entry.id}`), { photos: [queued, edited] });
  await loadDrafts();

  await removeStrayPhotos();
  const whileQueued = await fileNames();
  await getOutbox().discard(entry.id);
  stopOutbox();
  await removeStrayPhotos();

  expect([whileQueued, await fileNames()]).toEqual([[drafted, edited, queued], [drafted]]);
});
