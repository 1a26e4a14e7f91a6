import { listingOf } from '../../domain/scan';
import { scanHistorySchema, summarizeResult, withEntry } from '../../domain/scanHistory';
import { useScanHistory } from '../../stores/scan';
import { createLogger } from '../../utils/logger';
import { readStored, writeStored } from '../storage';
import { forgetLookups } from './products';

const STORAGE_KEY = 'scanHistory';
const log = createLogger('scan history');

// Changes queue behind the first read, so that a scan made while the app starts overwrites nothing.
let queue = null;

export function loadHistory() {
  queue = (queue ?? Promise.resolve())
    .then(() => readStored(STORAGE_KEY, scanHistorySchema))
    .catch(log.error)
    .then((entries) => useScanHistory.setState({ entries: entries ?? [], isLoaded: true }));
  return queue;
}

function change(revise) {
  const saved = (queue ?? loadHistory()).then(() => {
    const before = useScanHistory.getState().entries;
    const entries = revise(before);
    if (JSON.stringify(entries) === JSON.stringify(before)) return undefined;
    useScanHistory.setState({ entries });
    return writeStored(STORAGE_KEY, entries);
  });
  queue = saved.catch(log.error);
  return saved;
}

// History is a convenience: a full disk must not get between the shopper and a verdict.
function changeQuietly(revise) {
  change(revise);
  return queue;
}

const reviseWhere = (isWanted, fields) =>
  changeQuietly((entries) => entries.map((entry) => (isWanted(entry) ? { ...entry, ...fields } : entry)));

export function recordScan({ code: { digits, symbology }, scannedAt, products }, result) {
  const entry = { digits, symbology, scannedAt, isWaiting: !products, isUnseen: false };
  return changeQuietly((entries) => withEntry(entries, { ...entry, ...summarizeResult(result) }));
}

/** Gives a waiting scan the server's result. */
export function settleScan(digits, { result, isUnseen }) {
  const fields = { ...summarizeResult(result), isWaiting: false, isUnseen };
  return reviseWhere((entry) => entry.digits === digits && entry.isWaiting, fields);
}

/** Brings a product's scans up to date with what Product Detail shows. */
export function noteProductSeen(product) {
  const listing = listingOf(product);
  const fields = { ...summarizeResult({ outcome: listing.verdict, listings: [listing] }), isUnseen: false };
  return reviseWhere(({ productId }) => productId === product.id, fields);
}

/** Rejects when the device could not erase it. */
export function clearHistory() {
  forgetLookups();
  return change(() => []);
}
