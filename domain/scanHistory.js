import { z } from 'zod';
import { barcodeText, symbology } from './fields.js';
import { describeCode } from './scannedCode.js';

export const HISTORY_LIMIT = 200;

/** What was scanned, and when. An entry holds no verdict: its row asks for the present one. */
export const scanHistorySchema = z.array(
  z.object({
    digits: barcodeText,
    symbology: symbology.optional(),
    pack: z.object({ batch: z.string().optional(), expiresOn: z.string().optional() }).optional(),
    scannedAt: z.number(),
    name: z.string().optional().describe('Stays when the product is no longer listed.'),
    outcome: z.string().describe('What the shopper was last shown, so that a change can be marked as new.'),
    isWaiting: z.boolean().describe('The server has not answered, so the scan is checked again.'),
  }),
);

export const codeOfEntry = ({ digits, symbology: scannedAs, pack }) => ({
  ...describeCode(digits, scannedAs),
  pack,
});

/** Whether two entries are of one barcode, which a pack may carry in more than one form. */
export const isSameCode = (one, other) => String(codeOfEntry(one).keys) === String(codeOfEntry(other).keys);

/** Whether an entry's present `outcome` is one that the shopper has not seen. */
export function isNewResult(entry, outcome) {
  const asSeen = (name) => (name === 'unlisted' ? 'notFound' : name);
  return !['unreachable', 'unknown'].includes(outcome) && asSeen(outcome) !== asSeen(entry.outcome);
}

/** The history with `entry` first and no earlier scan of its code. The limit never drops a waiting scan. */
export function withEntry(entries, entry) {
  return [entry, ...entries.filter((other) => !isSameCode(other, entry))].filter(
    ({ isWaiting }, position) => isWaiting || position < HISTORY_LIMIT,
  );
}
