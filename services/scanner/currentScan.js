import { useCurrentScan } from '../../stores/scan';
import { lookUp } from './products';

let lookingUp = null;

export const currentScan = () => useCurrentScan.getState().scan;

const revise = (fields) => useCurrentScan.setState({ scan: { ...currentScan(), ...fields } });

async function check() {
  lookingUp = new AbortController();
  const { signal } = lookingUp;
  const asking = lookUp(currentScan().code, signal);
  revise({ isChecking: true });
  const ending = await asking.then(
    () => ({ isAnswered: true }),
    () => ({ hasFailed: true }),
  );
  if (!signal.aborted) revise({ ...ending, isChecking: false });
}

/**
 * Looks a code up, in place of any scan before it. The request leaves before anything is drawn. The scan says only how
 * the look-up stands: `isChecking`, `isAnswered` or `hasFailed`. `isRevisit` marks one that the history opened.
 */
export function startScan(code, { isRevisit = false } = {}) {
  endScan();
  useCurrentScan.setState({ scan: { code, scannedAt: Date.now(), isRevisit } });
  check();
}

/** Gives the scan under way its batch and expiry date: a phone can report the 2D code a frame after the bars. */
export function addPackToScan(pack) {
  const scan = currentScan();
  if (scan) revise({ code: { ...scan.code, pack } });
}

/** Asks again about the scan on screen, if the server has not answered it. */
export function retryScan() {
  const scan = currentScan();
  if (scan && !scan.isChecking && !scan.isAnswered) check();
}

export function endScan() {
  lookingUp?.abort();
  if (currentScan()) useCurrentScan.setState({ scan: null });
}

/** A link can put a second Scanner on the stack. Scans belong to the one that was last in front. */
export function claimScans(scannerId) {
  if (useCurrentScan.getState().scannerId === scannerId) return;
  endScan();
  useCurrentScan.setState({ scannerId });
}

export function endScanOf(scannerId) {
  if (useCurrentScan.getState().scannerId === scannerId) endScan();
}
