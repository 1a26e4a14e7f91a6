import { onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import PhotoScanButton from '../../components/photoScan/PhotoScanButton';
import { press } from '../support/app';
import { disk } from '../support/device/fileSystem';
import { picker } from '../support/device/pictures';

const CODE = '4005900136107';
const OTHER_CODE = '3337875597197';

const onCode = jest.fn();
const onActiveChange = jest.fn();

const uploads = () => standIn.calls.filter(({ url }) => url.endsWith('/barcodes/read'));

async function openSheet() {
  render(<PhotoScanButton onCode={onCode} onActiveChange={onActiveChange} />);
  await press('From a photo');
  await screen.findByText('Sent for reading, not kept');
}

async function pickPhotoOf(...codes) {
  const { photoOfBarcodes } = await global.host.importModule(require.resolve('../support/barcodePhotos'));
  picker.assets = [await photoOfBarcodes(...codes)];
  await press(/^Choose (a|another) photo$/);
}

afterEach(() => act(() => onlineManager.setOnline(true)));

test('the shopper is told first, compares the digits and confirms, and no file is left', async () => {
  await openSheet();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  expect(onActiveChange).toHaveBeenLastCalledWith(true);

  await pickPhotoOf(CODE);
  await screen.findByText(CODE);
  expect(onCode).not.toHaveBeenCalled();
  expect(disk.size).toBe(0);

  await press('They match, check it');
  await waitFor(() => expect(onCode.mock.calls).toEqual([[CODE]]));
  expect(onActiveChange).toHaveBeenLastCalledWith(false);
});

test('after a busy server, the same photo is sent again and one of its two codes is chosen', async () => {
  standIn.faults.add({ kind: 'refuse', code: 'busy', path: '/barcodes', times: 1 });
  await openSheet();
  await pickPhotoOf(CODE, OTHER_CODE);
  await screen.findByText(/We're busy right now/);

  await press('Try again');
  await screen.findByText('We found 2 barcodes');
  await press(`Check ${OTHER_CODE}`);
  await waitFor(() => expect(onCode.mock.calls).toEqual([[OTHER_CODE]]));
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
  expect(disk.size).toBe(0);
  warn.mockRestore();
});

test('cancelling while a photo is read gives no code, and the sheet opens afresh', async () => {
  standIn.faults.add({ kind: 'slow', delayMs: 60_000, path: '/barcodes' });
  await openSheet();
  await pickPhotoOf(CODE);
  await screen.findByText('Reading the photo…');
  await press('Cancel');
  await waitFor(() => expect(onActiveChange).toHaveBeenLastCalledWith(false));

  await press('From a photo');
  await screen.findByText('Sent for reading, not kept');
  expect(onCode).not.toHaveBeenCalled();
});

test('offline, the sheet says that it needs a connection, and the photo can be sent once it is back', async () => {
  onlineManager.setOnline(false);
  standIn.faults.add({ kind: 'offline' });
  await openSheet();
  expect(screen.getByText(/Reading a photo needs a connection/)).toBeTruthy();
  await pickPhotoOf(CODE);
  await screen.findByText("The photo wasn't read");

  standIn.faults.clear();
  await press('Try again');
  await screen.findByText(CODE);
});
