import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchCameraAsync } from 'expo-image-picker';
import { Image } from 'react-native';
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

test('a product verified while the request waited is opened instead', async () => {
  await submitOffline(1);
  const product = await standIn.seed.product({ barcode: `0${BARCODE}` });
  await setOnline(true);
  await arriveAt(`/product/${product.id}`);
  expect(await requestsOf(shopper)).toEqual([]);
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
