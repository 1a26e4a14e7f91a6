import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';
import { Image } from 'react-native';
import { useOutboxStore } from '../../stores/outbox';
import { currentPath, openApp, press, restartApp, setOnline, type } from '../support/app';
import { disk } from '../support/device/fileSystem';
import { network } from '../support/device/network';
import { picker } from '../support/device/pictures';
import { requestActions } from '../support/requestActions';
import { expectPhotoCount, fillSubmission } from '../support/requestScreens';
import { signInThroughScreen } from '../support/signInScreen';

const BARCODE = '036000291452';
const FORM = `/requests/new?barcode=${BARCODE}`;
let shopper;
let actions;

beforeEach(async () => {
  await standIn.seed.category();
  shopper = await standIn.signIn();
  actions = requestActions(standIn);
});

const requestsOf = async (person) => (await person.get('/requests')).body.items;
const keptPhotos = () => [...disk.keys()].filter((uri) => uri.includes('/photo-'));
const arriveAt = (path) => waitFor(() => expect(currentPath()).toBe(path));
const pendingRow = () => screen.findByRole('button', { name: /^Calm Cream, Pending/ });

async function submitOffline(photoCount) {
  await openApp(FORM, { as: shopper });
  await screen.findByRole('radio', { name: 'Serums' });
  await setOnline(false);
  await fillSubmission(photoCount);
  await press('Submit');
  await screen.findByText(/It will be sent when you reconnect/);
  await arriveAt('/requests');
}

test("acceptance check 2: a guest's miss survives sign-in, and is pending with two photos", async () => {
  await openApp('/scan');
  await type('Barcode', BARCODE);
  await press('Check');
  await press('Submit for verification');
  await signInThroughScreen(shopper.email);
  await arriveAt('/requests/new');
  await press('Submit');
  await screen.findByText('Add at least one photo.');
  await fillSubmission(2);
  await press('Submit');
  await pendingRow();

  const [request] = await requestsOf(shopper);
  expect([request.barcode, request.photoUrls.length]).toEqual([`0${BARCODE}`, 2]);
  expect((await shopper.get(request.photoUrls[1])).headers.get('content-type')).toBe('image/jpeg');
  // Expo's fetch rejects the classic { uri } part, and can only send one that gives its own bytes.
  const { body } = network.requests.find(({ url }) => url.endsWith('/media'));
  expect(typeof body.get('file').bytes).toBe('function');
  expect(keptPhotos()).toEqual([]);
});

test('acceptance check 3: a second attempt opens the first, from a rescan or from a filled form', async () => {
  await openApp(FORM, { as: shopper });
  await fillSubmission(1);
  const first = await actions.open(shopper, { barcode: `0${BARCODE}` });
  await press('Submit');
  await arriveAt(`/requests/${first.id}`);
  expect(await requestsOf(shopper)).toHaveLength(1);

  await restartApp('/scan');
  await type('Barcode', BARCODE);
  await press('Check');
  await press('View your request');
  await arriveAt(`/requests/${first.id}`);
});

test("the full-screen viewer gives its owner's token in the form that both systems send", async () => {
  const request = await actions.open(shopper);
  await openApp(`/requests/${request.id}`, { as: shopper });
  const measure = jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation(() => {});
  await press('Photo 1');

  const source = {
    uri: standIn.origin + request.photoUrls[0],
    headers: { authorization: `Bearer ${shopper.token}` },
  };
  expect(measure.mock.calls[0].slice(0, 2)).toEqual([source.uri, source.headers]);
  const drawn = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source[0]);
  expect(drawn).toContainEqual(source);
});

test('an offline request keeps its photos through a restart and a lost reply, and arrives once', async () => {
  await submitOffline(4);
  await restartApp('/');
  await press(/^1 request is waiting to be sent/);
  expect(keptPhotos()).toHaveLength(4);

  standIn.faults.add({ kind: 'loseReply', method: 'POST', path: '/requests', times: 1 });
  await setOnline(true);
  await pendingRow();
  await waitFor(() => expect(keptPhotos()).toEqual([]));
  expect((await requestsOf(shopper)).map(({ photoUrls }) => photoUrls.length)).toEqual([4]);
});

test('an unsent request shows on a rescan with no signal, and discarding it removes its photos', async () => {
  await submitOffline(1);
  await restartApp('/scan');
  await type('Barcode', `0${BARCODE}`);
  await press('Check');
  await screen.findByText('Your request is waiting to be sent');
  await press('View your request');
  await press('Discard');
  await screen.findByText('Discard this?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
  await waitFor(() => expect(keptPhotos()).toEqual([]));

  await setOnline(true);
  await screen.findByText('No requests yet');
});

test('a request that was not needed leaves a trace, and never moves the shopper', async () => {
  await submitOffline(1);
  const product = await standIn.seed.product({ barcode: `0${BARCODE}` });
  await restartApp('/tickets/new');
  await type('Subject', 'Half a sen');
  await setOnline(true);
  await waitFor(() => expect(useOutboxStore.getState().entries[0].state).toBe('failed'));
  expect(currentPath()).toBe('/tickets/new');

  await restartApp('/');
  await press(/^1 request wasn't needed/);
  await screen.findByText(/This product already had its badge/);
  await press('View product');
  await arriveAt(`/product/${product.id}`);
  await press('Back');
  await press('Dismiss');
  await screen.findByText('No requests yet');
  expect(keptPhotos()).toEqual([]);
});

test('a request that is being edited waits through a reconnect and a restart, and only the correction is sent', async () => {
  await submitOffline(1);
  await press('Edit');
  await screen.findByDisplayValue('Calm Cream');
  await setOnline(true);
  await type('Product name', 'Night Cream');
  await restartApp('/requests');
  await screen.findByText('Waiting for your changes');
  expect(await requestsOf(shopper)).toEqual([]);

  await press('Edit');
  await screen.findByDisplayValue('Night Cream');
  await press('Submit');
  await screen.findByRole('button', { name: /^Night Cream, Pending/ });
  expect((await requestsOf(shopper)).map(({ name, version }) => [name, version])).toEqual([
    ['Night Cream', 1],
  ]);
});

describe('when staff have a request whose reply was lost', () => {
  beforeEach(async () => {
    standIn.faults.add({ kind: 'loseReply', method: 'POST', path: '/requests' });
    await openApp(FORM, { as: shopper });
    await fillSubmission(1);
    await press('Submit');
    await waitFor(async () => expect(await requestsOf(shopper)).toHaveLength(1));
    await setOnline(false);
    standIn.faults.clear();
    await restartApp('/requests');
    await screen.findByText('Waiting to send');
  });

  test('an edit corrects it', async () => {
    await press('Edit');
    await type('Barcode', '4005900136107');
    await press('Submit');
    await arriveAt('/requests');
    await setOnline(true);
    await pendingRow();
    const requests = await requestsOf(shopper);
    expect(requests.map(({ barcode }) => barcode)).toEqual(['4005900136107']);
    const { events } = await actions.reread(shopper, requests[0]);
    expect(events[1].changes.map(({ field }) => field)).toEqual(['barcode']);
  });

  test('Discard says so, and cancels it', async () => {
    await press('Discard');
    await screen.findByText(/If an earlier try reached us, we'll cancel that too/);
    fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
    await waitFor(() => expect(keptPhotos()).toEqual([]));
    await setOnline(true);
    await waitFor(async () => expect(await requestsOf(shopper)).toEqual([]));
  });
});

test('a correction outlasts a question that arrives under it, and one tap finishes a request that was overtaken', async () => {
  const moderator = await standIn.signIn({ isModerator: true });
  const request = await actions.open(shopper);
  await openApp(`/requests/${request.id}`, { as: shopper });
  await press('Correct details');
  await type('Brand', 'Fernleaf Labs');
  await actions.decide(moderator, request, 'ask', { note: 'Which size?' });
  await press('Save correction');
  await screen.findByText(/The request changed before this arrived/);
  await press('Edit');
  await screen.findByDisplayValue('Fernleaf Labs');
  await press('Send reply');
  await screen.findByText('Brand: Fernleaf → Fernleaf Labs');

  await actions.decide(moderator, await actions.reread(shopper, request), 'ask', { note: 'And the size?' });
  await actions.decide(
    moderator,
    await actions.open(await standIn.signIn(), { barcode: request.barcode }),
    'approve',
  );
  await restartApp(`/requests/${request.id}`);
  await press('Finish request');
  await screen.findByText(/^A moderator approved this request/);
});

test("version 0.1's drafts of a submission and of a reply open", async () => {
  const request = await actions.open(shopper);
  await actions.decide(await standIn.signIn({ isModerator: true }), request, 'ask', { note: 'Which size?' });
  const values = { barcode: BARCODE, name: 'Half a na', brand: '', categoryId: '', reply: 'It is 50 m' };
  const text = JSON.stringify({ version: 1, value: { ...values, photos: [null, null, null, null] } });
  for (const name of [`request/0${BARCODE}`, `request/reply/${request.id}/2`]) {
    await AsyncStorage.setItem(`owner/${shopper.user.id}/draft/${name}`, text);
  }
  await openApp(FORM, { as: shopper });
  await screen.findByDisplayValue('Half a na');
  await press('Start over');
  await waitFor(() => expect(screen.getByLabelText('Product name')).toHaveDisplayValue(''));
  await restartApp(`/requests/${request.id}/edit`);
  await screen.findByDisplayValue('It is 50 m');
});

test("Profile's switch turns news by email off, with no signal too", async () => {
  await openApp('/profile', { as: shopper });
  const control = await screen.findByLabelText('News by email');
  // Android's native switch calls its value `on`.
  const isOn = () => control.props.value ?? control.props.on;
  expect(isOn()).toBe(true);
  await setOnline(false);
  fireEvent(control, 'valueChange', false);
  await waitFor(() => expect(isOn()).toBe(false));
  await setOnline(true);
  await waitFor(async () => expect((await shopper.get('/me/mail')).body.isOn).toBe(false));
});

test('a request whose photo has gone says so, and can be mended without retyping', async () => {
  await submitOffline(2);
  disk.delete(keptPhotos()[0]);
  await setOnline(true);
  await screen.findByText(/A photo is no longer on this device/);
  await press('Edit');
  await press('Remove photo: Front');
  await press('Submit');
  await pendingRow();
  expect((await requestsOf(shopper))[0].photoUrls).toHaveLength(1);
});

test('a request is held through an expired session until its owner signs in', async () => {
  await submitOffline(1);
  standIn.faults.add({ kind: 'refuse', code: 'unauthorized', path: '/media', times: 1 });
  await setOnline(true);
  await press('Sign in');
  expect(await requestsOf(shopper)).toEqual([]);
  await signInThroughScreen(shopper.email);
  await pendingRow();
});

test('the draft outlasts a bad photo, a refused camera and Android closing the app behind the picker', async () => {
  await openApp(FORM, { as: shopper });
  await fillSubmission(1);
  picker.assets = [new Uint8Array([1, 2, 3])];
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await press('Take photo: Barcode');
  await screen.findByText(/isn't a photo we can read/);
  picker.isCameraAllowed = false;
  await press('Take photo: Barcode');
  await screen.findByRole('button', { name: 'Open settings' });

  picker.isCameraAllowed = true;
  await type('Barcode', '4005900136107');
  launchCameraAsync.mockClear().mockImplementationOnce(() => new Promise(() => {}));
  await press('Take photo: Ingredients');
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
  picker.pending = [await standIn.seed.photo()];
  await restartApp('/');

  await screen.findByRole('button', { name: 'Remove photo: Ingredients' });
  await expectPhotoCount(2);
  await press('Submit');
  await pendingRow();
  expect((await requestsOf(shopper))[0].barcode).toBe('4005900136107');
});

test('acceptance check 4: news leads from Home to a reply, and then to the product', async () => {
  await standIn.seed.config({ pointsActive: true });
  const moderator = await standIn.signIn({ isModerator: true });
  const request = await actions.open(shopper);
  await actions.decide(moderator, request, 'ask', { note: 'Which size?' });
  await openApp('/', { as: shopper });
  await press(/^Your request needs more information/);
  await press('Edit and reply');
  await press('Send reply');
  await screen.findByText('Write a reply, or change something below.');
  await type('Product name', 'Calm Cream 50 ml');
  await press('Send reply');
  await screen.findByText('Product name: Calm Cream → Calm Cream 50 ml');

  const { body } = await actions.decide(moderator, await actions.reread(shopper, request), 'approve');
  await restartApp('/requests');
  await press(/Approved, New update/);
  await screen.findByText('+20 points');
  await waitFor(async () => expect((await shopper.get('/requests/unread')).body.count).toBe(0));
  await press('View product');
  await arriveAt(`/product/${body.productId}`);
});

test('a rejected request is submitted again with its details and photos', async () => {
  const request = await actions.open(shopper);
  await actions.decide(await standIn.signIn({ isModerator: true }), request, 'reject', { note: 'Blurred' });
  await openApp(`/requests/${request.id}`, { as: shopper });
  await press('Submit again');
  await press('Submit');
  await pendingRow();
  expect((await requestsOf(shopper))[0].photoUrls).toEqual(request.photoUrls);

  await press('Closed', 'radio');
  await screen.findByRole('button', { name: /^Calm Cream, Rejected/ });
  expect(screen.queryByRole('button', { name: /^Calm Cream, Pending/ })).toBeNull();
});

test("a decided request follows its product's present verdict", async () => {
  const moderator = await standIn.signIn({ isModerator: true });
  const rejected = await actions.open(shopper);
  await actions.decide(moderator, rejected, 'reject', { note: 'Blurred' });
  const approved = await actions.open(shopper, { barcode: rejected.barcode });
  const { productId } = (await actions.decide(moderator, approved, 'approve')).body;
  const productNow = (verdict) =>
    screen.findByRole('button', { name: new RegExp(`^This product now,? ${verdict}`) });

  await openApp(`/requests/${rejected.id}`, { as: shopper });
  await productNow('Verified');
  expect(screen.queryByText('Submit again')).toBeNull();

  await standIn.seed.changeProduct(productId, { verified: false });
  await restartApp(`/requests/${approved.id}`);
  await productNow('Badge withdrawn');
  expect(screen.queryByText(/verified/i)).toBeNull();

  await standIn.seed.changeProduct(productId, { hiddenAt: standIn.context.now() });
  await restartApp(`/requests/${rejected.id}`);
  await productNow('Listing withdrawn');
  expect(screen.queryByText('Submit again')).toBeNull();
});
