import { z } from 'zod';
import { soleListing } from '../../domain/scan';
import { isSameCode, scanHistorySchema, withEntry } from '../../domain/scanHistory';
import { useScanHistory } from '../../stores/scan';
import { createLogger } from '../../utils/logger';
import { exclusively } from '../exclusively';
import { changeStored, readStored, removeStored } from '../storage';
import { verdicts } from '../verdicts';
import { forgetProductPages } from './products';

const HISTORY_KEY = 'scanHistory';
const DISMISSED_KEY = 'dismissedWarnings';
const dismissedSchema = z.array(z.string());
const log = createLogger('scan history');

/** Reads the history. Doing so again takes in another tab's scans. */
export function loadHistory() {
  return exclusively(HISTORY_KEY, async () => {
    const entries = await readStored(HISTORY_KEY, scanHistorySchema).catch(log.error);
    const dismissed = await readStored(DISMISSED_KEY, dismissedSchema).catch(log.error);
    useScanHistory.setState({ entries: entries ?? [], dismissed: dismissed ?? [], isLoaded: true });
  });
}

async function change(revise) {
  const entries = await changeStored(HISTORY_KEY, scanHistorySchema, (stored) => revise(stored ?? []));
  useScanHistory.setState({ entries });
}

// History is a convenience: a full disk must not get between the shopper and a verdict.
const changeQuietly = (revise) => change(revise).catch(log.error);

/** Changes some fields of the entry for a code, if there is one. */
export const reviseEntry = (code, fields) =>
  changeQuietly((entries) =>
    entries.map((entry) => (isSameCode(entry, code) ? { ...entry, ...fields } : entry)),
  );

/** Puts a scan first. One that was opened from the history keeps its place and its time. */
export function recordScan({ code, scannedAt, isAnswered, isRevisit }, { outcome, listings }) {
  const listing = soleListing({ listings });
  const seen = { outcome, ...(listing && { name: listing.name }) };
  if (isRevisit) return reviseEntry(code, { ...seen, ...(isAnswered && { isWaiting: false }) });
  const { digits, symbology, pack } = code;
  const entry = { digits, symbology, pack, scannedAt, isWaiting: !isAnswered, ...seen };
  return changeQuietly((entries) => withEntry(entries, entry));
}

/** Takes warnings off Home, by the names that `useWarningNews` gives them. */
export async function dismissWarnings(names) {
  const add = (stored) => [...(stored ?? []), ...names];
  useScanHistory.setState({ dismissed: await changeStored(DISMISSED_KEY, dismissedSchema, add) });
}

/** Erases the history and all else on the device that tells what was scanned. Rejects when the device could not. */
export async function clearHistory() {
  useScanHistory.setState({ dismissed: [] });
  await Promise.all([change(() => []), removeStored(DISMISSED_KEY), verdicts.forgetReplies()]);
  await forgetProductPages();
}
