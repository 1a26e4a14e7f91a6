import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { currentScan } from '../../services/scanner/currentScan';
import { openApp, press } from '../support/app';
import { camera } from '../support/device/camera';
import { disk, writeTemporary } from '../support/device/fileSystem';
import { picker } from '../support/device/pictures';

const CODE = '4005900136107';
const OTHER_CODE = '3337875597197';

const pictures = () => global.host.importModule(require.resolve('../support/barcodePhotos'));
const lookedUp = () => standIn.calls.flatMap(({ url }) => /barcode=(\d+)/.exec(url)?.[1] ?? []);
const temporaryFiles = () => [...disk.keys()].filter((uri) => uri.includes('/cache/'));
const uploads = () => standIn.calls.filter(({ url }) => url.endsWith('/barcodes/read'));

async function openSheet() {
  await openApp('/scan');
  await press('From a photo');
  await screen.findByText('Sent for reading, not kept');
}

async function pickPhotoOf(...codes) {
  const { photoOfBarcodes } = await pictures();
  picker.assets = [await photoOfBarcodes(...codes)];
  await press(/^Choose (a|another) photo$/);
}

afterEach(() => act(() => onlineManager.setOnline(true)));

test('the shopper is told first, compares the digits and confirms, and no file is left', async () => {
  await openSheet();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  expect(camera.props).toBeNull();

  await pickPhotoOf(CODE);
  await screen.findByText(CODE);
  expect(lookedUp()).toEqual([]);
  expect(temporaryFiles()).toEqual([]);

  await press('They match, check it');
  await waitFor(() => expect(lookedUp()).toEqual([CODE]));
  expect(camera.props).not.toBeNull();
});

test('after a busy server, the same photo is sent again and one of its two codes is chosen', async () => {
  standIn.faults.add({ kind: 'refuse', code: 'busy', path: '/barcodes', times: 1 });
  await openSheet();
  await pickPhotoOf(CODE, OTHER_CODE);
  await screen.findByText(/We're busy right now/);

  await press('Try again');
  await screen.findByText('We found 2 barcodes');
  await press(`Check ${OTHER_CODE}`);
  await waitFor(() => expect(lookedUp()).toEqual([OTHER_CODE]));
  expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);
});

test('a photo with no barcode and a file that will not open each say what to do next', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await openSheet();
  await pickPhotoOf();
  await screen.findByText('No barcode we could read');

  picker.assets = ['not a picture'];
  await press('Choose another photo');
  await screen.findByText("We couldn't open that photo");
  expect(uploads()).toHaveLength(1);
  expect(temporaryFiles()).toEqual([]);
  warn.mockRestore();
});

test('cancelling while a photo is read gives no code, and the sheet opens afresh', async () => {
  standIn.faults.add({ kind: 'slow', delayMs: 60_000, path: '/barcodes' });
  await openSheet();
  await pickPhotoOf(CODE);
  await screen.findByText('Reading the photo…');
  await press('Cancel');
  await waitFor(() => expect(camera.props).not.toBeNull());

  await press('From a photo');
  await screen.findByText('Sent for reading, not kept');
  expect(lookedUp()).toEqual([]);
});

test('offline, the sheet says that it needs a connection, and the photo can be sent once it is back', async () => {
  await openSheet();
  act(() => onlineManager.setOnline(false));
  standIn.faults.add({ kind: 'offline' });
  expect(screen.getByText(/Reading a photo needs a connection/)).toBeTruthy();
  await pickPhotoOf(CODE);
  await screen.findByText("The photo wasn't read");

  standIn.faults.clear();
  await press('Try again');
  await screen.findByText(CODE);
});

test('a UPC-E on a transparent ground is read, and keeps its eight digits', async () => {
  const { drawBarcode } = await pictures();
  await openSheet();
  picker.assets = [await drawBarcode('04252614', { format: 'upce', isTransparent: true })];
  await press('Choose a photo');
  await screen.findByText('04252614');
  await press('They match, check it');
  await waitFor(() => expect(currentScan()?.code).toMatchObject({ digits: '04252614', symbology: 'upc_e' }));
});

test('after a wait with no read there is advice, and one tap sends a silent still', async () => {
  const { drawBarcode, photoOfLabels } = await pictures();
  const label = await drawBarcode(`(01)0${CODE}(10)B7K21`, { format: 'gs1datamatrix' });
  const still = await photoOfLabels([label]);
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  camera.takePicture = jest
    .fn(async () => ({ uri: writeTemporary(still) }))
    .mockRejectedValueOnce(new Error('Image could not be captured'));
  await openApp('/scan');
  await screen.findByText(/Move back to about 20 cm, add light/);
  expect(screen.getByText(/It goes to our server to be read/)).toBeOnTheScreen();
  expect(camera.takePicture).not.toHaveBeenCalled();

  await press('Take a picture');
  await screen.findByText("The picture wasn't taken. Try again.");
  await press('Take a picture');
  await screen.findByText('Batch B7K21');
  expect(camera.takePicture).toHaveBeenLastCalledWith(expect.objectContaining({ shutterSound: false }));
  expect(uploads()).toHaveLength(1);
  expect(temporaryFiles()).toEqual([]);

  await press('They match, check it');
  await waitFor(() => expect(currentScan()?.code).toMatchObject({ keys: [CODE], pack: { batch: 'B7K21' } }));
  warn.mockRestore();
});
