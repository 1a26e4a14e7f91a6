import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { currentScan } from '../../services/scanner/currentScan';
import { openApp, press } from '../support/app';
import { camera } from '../support/device/camera';

const IS_IOS = Platform.OS === 'ios';
const KEY = '4006381333931';
const GS = '\u001d';
const PACK = { batch: 'B7K21', expiresOn: '2028-11-30' };

// iOS gives a code's text as `data`. Android gives it as `raw`, beside a `data` that is made for display.
const eventOf = (type, text, display = text) =>
  IS_IOS
    ? { type, data: text, cornerPoints: [] }
    : { type, data: display, raw: text, extra: {}, cornerPoints: [] };

const BARS = eventOf('ean13', KEY);
const MATRIX = eventOf('datamatrix', `${GS}010${KEY}10B7K21${GS}17281100`, `010${KEY}10B7K2117281100`);
const LINK = eventOf('qr', `https://example.com/01/0${KEY}/10/B7K21?17=281130`, 'https://example.com');
const ADVERT = eventOf('qr', 'https://example.com/offer');

const askedTypes = () => camera.props.barcodeScannerSettings.barcodeTypes;
const setAppState = (state) =>
  act(async () => {
    const { calls, results } = AppState.addEventListener.mock;
    calls.forEach(([, listener], index) => results[index].value.remove.mock.calls.length || listener(state));
  });

async function openScanner() {
  await openApp('/scan');
  await screen.findByRole('switch', { name: 'Torch' });
}

test.each([
  ['a DataMatrix', [[MATRIX]]],
  ['a Digital Link', [[LINK]]],
  ['bars and a DataMatrix in one frame', [[BARS, MATRIX]]],
  ['bars, and a DataMatrix a few frames later', [[BARS], [BARS], [MATRIX], [BARS]]],
])('%s gives one scan with the key, batch and date', async (_, frames) => {
  await openScanner();
  for (const events of frames) await camera.emit(...events);
  expect(await screen.findByText('Not found')).toBeOnTheScreen();
  expect(currentScan().code).toEqual({ digits: KEY, symbology: 'ean13', keys: [KEY], pack: PACK });
});

test("one frame's duplicate events give no scan, and iOS is asked for one name of the type it doubles", async () => {
  await openScanner();
  expect(askedTypes().includes('upc_a')).toBe(!IS_IOS);
  await camera.emit(BARS, BARS);
  expect(currentScan()).toBeNull();
  await camera.emit(BARS);
  expect(currentScan().code.keys).toEqual([KEY]);
  await screen.findByText('Not found');
});

test('another QR code gets a hint, and on Android stops hiding the barcode beside it', async () => {
  await openScanner();
  expect(askedTypes()).toEqual(expect.arrayContaining(['qr', 'datamatrix']));
  // Android reports only the first code of a frame, among the types that it was started with.
  const film = () => {
    const inView = [ADVERT, BARS].filter(({ type }) => askedTypes().includes(type));
    return camera.emit(...inView.slice(0, IS_IOS ? 2 : 1));
  };
  await film();
  expect(screen.getByText(/Look for the barcode/)).toBeOnTheScreen();
  await film();
  await film();
  expect(currentScan().code.keys).toEqual([KEY]);
  await screen.findByText('Not found');
});

test('the zoom starts on for a Pro iPhone, and steps on Android', async () => {
  await openScanner();
  const listLenses = (count) =>
    act(async () => camera.props.onAvailableLensesChanged({ lenses: Array(count).fill('') }));
  const zooms = [camera.props.zoom];
  if (IS_IOS) {
    for (const count of [3, 7]) {
      await listLenses(count);
      zooms.push(camera.props.zoom);
    }
    await press('Zoom', 'switch');
    await listLenses(7);
    expect([...zooms, camera.props.zoom]).toEqual([0, 0, 0.15, 0]);
  } else {
    for (const step of [0, 1, 2, 3])
      zooms.push(await press(`Zoom, step ${step} of 3`).then(() => camera.props.zoom));
    expect(zooms).toEqual([0, 0.1, 0.25, 0.5, 0]);
  }
});

test('the camera is released in the background, comes back with the torch off, and says when it fails', async () => {
  await openScanner();
  await press('Torch', 'switch');
  expect(camera.props.enableTorch).toBe(true);
  await setAppState('background');
  expect(camera.props).toBeNull();
  await setAppState('active');
  await waitFor(() => expect(camera.props.enableTorch).toBe(false));

  await act(async () => camera.props.onMountError({ message: 'Camera could not be started' }));
  expect(await screen.findByRole('heading', { name: 'No camera available' })).toBeOnTheScreen();
});
