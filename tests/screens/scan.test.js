import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { AccessibilityInfo, AppState, Platform } from 'react-native';
import { currentPath, openApp, restartApp, setOnline } from '../support/app';
import { camera } from '../support/device/camera';
import { withoutCopy } from '../support/verdicts';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));

// The offline copy has its own tests. Here the phone knows only what it has been told.
beforeEach(withoutCopy);

const EAN13 = '4006381333931';
const UNKNOWN = '0052000328660';
const LOOKUP = '/products?barcode=';

const button = (name) => screen.findByRole('button', { name });
const press = async (name) => fireEvent.press(await button(name));
const heading = (name) => screen.findByRole('heading', { name });
const gone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
const lookups = () => standIn.calls.filter(({ url }) => url.includes(LOOKUP));
const spoken = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();
const goBack = () => act(async () => router.back());
const setAppState = (state) =>
  act(async () => {
    const { calls, results } = AppState.addEventListener.mock;
    calls.forEach(([, listener], index) => results[index].value.remove.mock.calls.length || listener(state));
  });

async function film(read, times = 2) {
  await waitFor(() => expect(camera.props).not.toBeNull());
  for (let frame = 0; frame < times; frame += 1) await camera.emit(read);
}

async function type(text, label = 'Barcode') {
  const field = await screen.findByLabelText(label);
  fireEvent.changeText(field, text);
  fireEvent(field, 'submitEditing');
}

describe('reading', () => {
  const isIos = Platform.OS === 'ios';
  // iOS reports UPC-A as ean13, less its leading zero. Android adds the raw value.
  const eventOf = (type, data) =>
    isIos ? { type: type === 'upc_a' ? 'ean13' : type, data } : { type, data, raw: data, extra: {} };

  test('acceptance check 1: a guest scans a verified product in each of the four formats', async () => {
    const packs = [
      ['ean13', EAN13, EAN13],
      ['ean8', '96385074', '0000096385074'],
      ['upc_a', '036000291452', '0036000291452'],
      ['upc_e', '04252614', '0042100005264'],
    ];
    await openApp('/scan');
    for (const [symbology, digits, barcode] of packs) {
      const product = await standIn.seed.product({ barcode, name: `Serum ${symbology}` });
      await film(eventOf(symbology, digits));
      expect(await heading(product.name)).toBeOnTheScreen();
      expect(await heading('Verified')).toBeOnTheScreen();
      expect(screen.getByText(digits)).toBeOnTheScreen();
      expect(screen.getByText(/A counterfeit can copy a barcode/)).toBeOnTheScreen();
      expect(currentPath()).toBe(`/product/${product.id}`);
      await goBack();
    }
  });

  test('misreads are ignored, and a burst of reads gives one look-up, buzz and screen', async () => {
    await standIn.seed.product({ barcode: '0049000006346', name: 'Cola Balm' });
    await openApp('/scan');
    await film({ type: 'ean13' });
    await film(eventOf('upc_e', '04904144'), 1);
    await film(eventOf('upc_e', '11904102'), 1);
    await film(eventOf('upc_e', '04963406'), 1);
    await camera.emit(...Array(5).fill(eventOf('upc_e', '04963406')));

    await heading('Cola Balm');
    expect(lookups()).toHaveLength(1);
    expect(notificationAsync.mock.calls).toEqual([['success']]);
    expect(spoken()).toEqual(
      expect.arrayContaining(['Hold the barcode inside the frame', 'Verified: Cola Balm']),
    );
    expect(camera.props).toBeNull();

    await goBack();
    await film(eventOf('upc_e', '04963406'), 5);
    expect(currentPath()).toBe('/scan');
    await press('Show result again');
    await heading('Cola Balm');
  });

  test('denied permission leaves manual entry and the settings link, until it is granted there', async () => {
    camera.permission = 'denied';
    await openApp('/scan');
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();

    await type('ABC-abc-1234');
    expect(await screen.findByText('Not a valid barcode')).toBeOnTheScreen();
    expect(lookups()).toEqual([]);

    await setAppState('background');
    camera.permission = 'granted';
    await setAppState('active');
    expect(await screen.findByText('Hold the barcode inside the frame')).toBeOnTheScreen();
  });
});

describe('outcomes', () => {
  test('not found keeps the code in view, and correcting it finds an unverified product', async () => {
    await standIn.seed.product({ barcode: EAN13, verified: false });
    await openApp('/scan');
    await type('2045 0489');
    await heading('Not found');
    expect(screen.getByText('20450489')).toBeOnTheScreen();
    expect(screen.getByText(/Other shops may use the same number/)).toBeOnTheScreen();
    expect(await button('Submit for verification')).toBeOnTheScreen();

    await press('Edit the barcode');
    await type(EAN13, 'Corrected barcode');
    await waitFor(() => expect(currentPath()).toMatch(/^\/product\//));
    expect(await heading('Unverified')).toBeOnTheScreen();
    expect(await button('Request verification')).toBeOnTheScreen();
  });

  test('a miss in the history is checked again, and opens one screen', async () => {
    await openApp('/scan');
    await type(EAN13);
    await press('Scan another');
    await gone('Not found');
    await standIn.seed.product({ barcode: EAN13, name: 'Listed Since' });
    await press('Scan history');
    await press(/^4006381333931, Not found/);

    await heading('Listed Since');
    expect(notificationAsync.mock.calls).toEqual([['warning'], ['success']]);
    await goBack();
    expect(currentPath()).toBe('/scan');
  });

  test('the shopper picks between two readings, and a withdrawn listing shows only its name', async () => {
    await standIn.seed.product({ barcode: '0000002345673', name: 'Short Code Gel' });
    const { id } = await standIn.seed.product({ barcode: '0023456000073', name: 'Old Toner', brand: 'Gone' });
    await standIn.seed.changeProduct(id, { hiddenAt: new Date().toISOString() });
    await openApp('/scan');
    await type('02345673');
    await button(/Short Code Gel/);
    await press('Old Toner, Listing withdrawn');

    await waitFor(() => expect(currentPath()).toBe(`/product/${id}`));
    expect(await heading('Listing withdrawn')).toBeOnTheScreen();
    expect(screen.getByText('02345673')).toBeOnTheScreen();
    expect(screen.queryByText('Gone')).toBeNull();
    expect(screen.queryByText('Ingredients')).toBeNull();
  });
});

describe('poor signal', () => {
  test("a 5xx, a captive portal and a timeout are Couldn't check, and a retry gets through", async () => {
    await standIn.seed.product({ barcode: UNKNOWN, name: 'Patient Cream' });
    await openApp('/scan');
    const faults = [
      { kind: 'refuse', code: 'internal' },
      { kind: 'portal' },
      { kind: 'slow', delayMs: 60_000 },
    ];
    for (const fault of faults) {
      if (fault !== faults[0]) await press('Scan another');
      await gone("Couldn't check");
      standIn.faults.clear();
      withoutCopy();
      standIn.faults.add({ ...fault, path: LOOKUP });
      await type(UNKNOWN);
      await heading("Couldn't check");
      expect(screen.queryByText('Not found')).toBeNull();
    }
    expect(await button('Submit for verification')).toBeOnTheScreen();

    standIn.faults.clear();
    await press('Try again');
    await waitFor(() => expect(currentPath()).toMatch(/^\/product\//));
  });

  test('a slow look-up can be cancelled, and the camera reads again', async () => {
    standIn.faults.add({ kind: 'slow', delayMs: 60_000, path: LOOKUP + UNKNOWN });
    await standIn.seed.product({ barcode: EAN13, name: 'Next Pack' });
    await openApp('/scan');
    await type(UNKNOWN);
    await press('Cancel');
    await film({ type: 'ean13', data: EAN13 });
    expect(await heading('Next Pack')).toBeOnTheScreen();
  });

  test('an offline scan survives a restart, is checked on reconnect, and can be cleared', async () => {
    await openApp('/scan');
    await setOnline(false);
    await standIn.seed.product({ barcode: EAN13, name: 'Basement Balm' });
    await type(EAN13);
    await heading("Couldn't check");

    await restartApp('/history');
    await button(/^4006381333931, Couldn't check/);
    await setOnline(true);
    expect(await screen.findByText('Saved scan checked. Basement Balm: Verified')).toBeOnTheScreen();
    await button(/^Basement Balm, Verified, New result/);

    await press('Clear history');
    await press('Clear');
    await heading('No scans yet');
    await restartApp('/history');
    expect(await heading('No scans yet')).toBeOnTheScreen();
  });

  test('a product seen before opens offline with its age', async () => {
    const { name } = await standIn.seed.product({ barcode: EAN13 });
    await openApp('/scan');
    await type(EAN13);
    await heading(name);

    await setOnline(false);
    await restartApp('/scan');
    await type(EAN13);
    await heading('Verified');
    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Verdict saved on this device just now')).toBeOnTheScreen();
  });

  test("a product on Home's rails opens offline, though it was never opened before", async () => {
    await standIn.seed.product({ name: 'Rail Serum', ingredients: 'Aqua, Glycerin' });
    await openApp('/');
    const [card] = await screen.findAllByRole('button', {
      name: /Rail Serum.*Testbrand|Testbrand.*Rail Serum/,
    });
    await setOnline(false);
    fireEvent.press(card);
    expect(await heading('Verified')).toBeOnTheScreen();
    expect(screen.getByText('Aqua, Glycerin')).toBeOnTheScreen();
  });

  test('a cached product gives way when the server no longer lists its barcode', async () => {
    const { id, name } = await standIn.seed.product({ barcode: EAN13 });
    await openApp('/scan');
    await type(EAN13);
    await heading(name);
    await goBack();

    await standIn.seed.changeProduct(id, { barcodes: [UNKNOWN] });
    standIn.faults.add({ kind: 'slow', delayMs: 300, path: LOOKUP });
    await type(EAN13);
    await heading('Not found');
    expect(currentPath()).toBe('/scan');
  });
});
