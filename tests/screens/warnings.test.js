import { act, render, screen, waitFor, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import Result from '../../components/product/Result';
import { LOOKS } from '../../components/product/VerdictBadge';
import { LISTED_VERDICTS, headlineOf } from '../../domain/verdict';
import { useScanHistory } from '../../stores/scan';
import { useCopyUpdates } from '../../stores/verdicts';
import { tones } from '../../utils/theme';
import { closeApp, openApp, press, restartApp, setOnline, type } from '../support/app';
import { camera } from '../support/device/camera';
import { cardOf, check, copyCaughtUp, expectNoVerified, heading } from '../support/verdicts';

const BARCODE = '9520000000011';
const TEXT = 'It protects less than its SPF says.';

const serum = () => standIn.seed.product({ barcode: BARCODE, name: 'Dew Serum' });

async function importRecall(batches) {
  const { transferFor } = await global.host.importModule('./transfer.js');
  await transferFor(standIn).load(
    'warnings',
    `barcode,kind,text,batches\n${BARCODE},recall,${TEXT},${batches}`,
  );
}

async function liftWarning() {
  const [{ warnings }] = (await standIn.guest.get(`/products?barcode=${BARCODE}`)).body.items;
  await (await standIn.signIn({ isModerator: true })).call('DELETE', `/staff/warnings/${warnings[0].id}`);
}

test('a recall imported while the app is closed shows on Home for someone who scanned the product, until it is lifted', async () => {
  await serum();
  await openApp('/scan');
  await check(BARCODE);
  await heading('Verified');
  await waitFor(() => expect(useScanHistory.getState().entries).toHaveLength(1));
  await closeApp();
  await importRecall('B7K21');

  standIn.calls.length = 0;
  await restartApp('/');
  await heading('Warnings on your products');
  await cardOf('Dew Serum', 'Batches recalled');
  expectNoVerified();
  expect(standIn.calls.filter(({ url }) => url.includes(BARCODE))).toEqual([]);
  await act(async () => router.navigate('/catalog'));
  await cardOf('Dew Serum', 'Batches recalled');

  await liftWarning();
  await restartApp('/history');
  await copyCaughtUp();
  await setOnline(false);
  for (const path of ['/', '/catalog', '/history']) {
    await restartApp(path);
    await cardOf('Dew Serum', 'Verified');
    expect(screen.queryByText(/recalled|Warnings on/)).toBeNull();
  }
});

test('a saved product warns on Home too, and stays dismissed', async () => {
  const { id } = await serum();
  const shopper = await standIn.signIn();
  await shopper.put(`/favorites/product/${id}`);
  await importRecall('');
  await openApp('/', { as: shopper });
  await press('Dismiss the warning on Dew Serum');
  await waitFor(() => expect(screen.queryAllByText(TEXT).length).toBe(0));

  await restartApp('/favorites');
  await cardOf('Dew Serum', 'Recalled');
  await act(async () => router.navigate('/'));
  await heading('Check a product in seconds');
  expect(screen.queryByText(TEXT)).toBeNull();
});

test('with no signal and a large copy put off, a product never opened shows its batch recall', async () => {
  const { seedBulkyCatalog } = await global.host.importModule('./content.js');
  await seedBulkyCatalog(standIn.context);
  await serum();
  await importRecall('B7K21');
  await openApp('/history');
  await press('Not now');
  await waitFor(() => expect(useCopyUpdates.getState().isUpdating).toBe(false));

  await setOnline(false);
  await restartApp('/scan');
  await check(BARCODE);
  await heading('Last known result');
  await heading('Batches recalled');
  expect(notificationAsync.mock.calls).toEqual([['error']]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    `Batches recalled: Dew Serum. ${TEXT}`,
  );
  await type("Your pack's batch", 'lot b7k21');
  expect(screen.getByText('Batch lot b7k21 is listed. Do not use this pack.')).toBeOnTheScreen();
  await type("Your pack's batch", 'B7K22');
  expect(screen.getByText(/Batch B7K22 isn't on this list/)).toBeOnTheScreen();
});

test("a 2D code's batch is matched against the recall, and its date against today", async () => {
  await serum();
  await importRecall('B7K21');
  await openApp('/scan');
  await waitFor(() => expect(camera.props?.onBarcodeScanned).toBeTruthy());
  await camera.emit({ type: 'datamatrix', data: `010${BARCODE}1725113010B7K21` });

  expect(await screen.findByText('Batch B7K21 is listed. Do not use this pack.')).toBeOnTheScreen();
  expect(screen.getByText('This pack has expired')).toBeOnTheScreen();
  expect(screen.getByText('Its code says to use it by 30 Nov 2025.')).toBeOnTheScreen();
});

describe('every verdict, with every warning, online and offline', () => {
  const warning = (kind, batches = []) => ({
    id: kind,
    kind,
    text: TEXT,
    batches,
    issuedAt: '2026-03-14T00:00:00.000Z',
  });
  const WARNINGS = {
    none: [],
    Recalled: [warning('recall')],
    'Batches recalled': [warning('recall', ['A1'])],
    'Counterfeits found': [warning('counterfeit')],
    'Safety warning': [warning('safety')],
  };
  const STATES = [
    { freshness: 'confirmed', isBehind: false },
    { freshness: 'saved', isBehind: false },
    { freshness: 'saved', isBehind: true },
  ];

  test.each([...LISTED_VERDICTS, 'unlisted', 'unknown'])('%s reassures only when it should', (verdict) => {
    for (const [title, warnings] of Object.entries(WARNINGS)) {
      for (const { freshness, isBehind } of STATES) {
        const listing = {
          verdict,
          warnings,
          isBehind,
          name: 'Dew Serum',
          decidedAt: '2026-03-14T00:00:00.000Z',
          asOf: Date.now(),
        };
        const { unmount } = render(<Result listing={listing} freshness={freshness} />);
        const [firstHeading] = screen.getAllByRole('heading');
        const drawn = JSON.stringify(screen.toJSON());
        const isAllClear = verdict === 'verified' && warnings.length === 0 && !isBehind;

        expect({
          saysVerified: screen.queryAllByText('Verified').length > 0,
          isGreen: drawn.includes(tones.done.wash),
          isGreenOnCards: LOOKS[headlineOf(listing)].tone === 'done',
          excuses: drawn.includes('nothing against the product'),
          givesAge: drawn.includes('saved on this device'),
          leadsWithWarning: within(firstHeading).queryAllByText(title).length > 0,
        }).toEqual({
          saysVerified: isAllClear,
          isGreen: isAllClear,
          isGreenOnCards: isAllClear,
          excuses: verdict === 'unverified' && warnings.length === 0,
          givesAge: freshness === 'saved',
          leadsWithWarning: warnings.length > 0,
        });
        unmount();
      }
    }
  });
});
