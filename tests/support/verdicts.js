import { screen, waitFor } from '@testing-library/react-native';
import { useCopyUpdates, useVerdictStore } from '../../stores/verdicts';
import { press, type } from './app';

/** Keeps the phone from getting either offline copy. */
export const withoutCopy = () =>
  standIn.faults.add({ kind: 'refuse', code: 'internal', path: '/catalog-copy' });

/** Waits until both offline copies are as new as the server's catalog is now. */
export async function copyCaughtUp() {
  const { revision } = (await standIn.guest.get('/catalog-copy')).body;
  await waitFor(() => {
    const { catalog, warned } = useVerdictStore.getState();
    expect([catalog.asOf && catalog.revision, warned.revision, useCopyUpdates.getState().isUpdating]).toEqual(
      [revision, revision, false],
    );
  });
}

/** Types a barcode on the Scanner. */
export async function check(barcode) {
  await type('Barcode', barcode);
  await press('Check');
}

export const heading = (name) => screen.findByRole('heading', { name });

/** The card or row whose label begins with a product's name and holds these words. */
export const cardOf = async (name, words) =>
  (await screen.findAllByRole('button', { name: new RegExp(`^${name},.* ${words}`) }))[0];

export const expectNoVerified = () => expect(screen.queryAllByText('Verified').length).toBe(0);
