import { listingOf } from '../../domain/scan';
import { useCurrentScan } from '../../stores/scan';
import { cancelLookup, findCachedProduct, keepProduct, lastAnsweredAt, lookUp } from './products';

export const currentScan = () => useCurrentScan.getState().scan;

function cachedListings({ keys }, answeredAt) {
  return keys.flatMap((key) => {
    const found = findCachedProduct(({ barcode }) => barcode === key);
    if (!found || found.asOf < answeredAt) return [];
    // A product with several barcodes may have been read since under another.
    const latest = findCachedProduct(({ id }) => id === found.product.id);
    keepProduct(latest);
    return { ...listingOf(latest.product), barcode: key, asOf: latest.asOf };
  });
}

async function check(scan) {
  const checking = { ...scan, isChecking: true };
  useCurrentScan.setState({ scan: checking });
  const ending = await lookUp(scan.code).then(
    (products) => ({ products }),
    () => ({ hasFailed: true }),
  );
  if (currentScan() === checking)
    useCurrentScan.setState({ scan: { ...scan, ...ending, isChecking: false } });
}

/**
 * Looks a code up, in place of any scan before it. The scan holds what the cache knew, and later the server's
 * `products` or `hasFailed`. The request leaves before anything is drawn.
 */
export function startScan(code) {
  endScan();
  const answeredAt = lastAnsweredAt(code);
  check({ code, scannedAt: Date.now(), cached: cachedListings(code, answeredAt), answeredAt });
}

/** Asks again about the scan on screen, if the server has not answered it. */
export function retryScan() {
  const scan = currentScan();
  if (scan && !scan.isChecking && !scan.products) check(scan);
}

export function endScan() {
  const scan = currentScan();
  if (!scan) return;
  useCurrentScan.setState({ scan: null });
  if (scan.isChecking) cancelLookup(scan.code);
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
