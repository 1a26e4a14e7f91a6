import { z } from 'zod';
import { barcodeText, symbology } from './fields.js';
import { OUTCOMES } from './scan.js';

export const HISTORY_LIMIT = 200;

export const scanHistorySchema = z.array(
  z.object({
    digits: barcodeText,
    symbology: symbology.optional(),
    scannedAt: z.number(),
    outcome: z.enum(OUTCOMES),
    name: z.string().optional(),
    productId: z.string().optional(),
    imageUrl: z.string().optional(),
    isWaiting: z.boolean().describe('The server has not answered, so the scan is checked again.'),
    isUnseen: z.boolean().describe('A later check changed the outcome, and the shopper has not opened it.'),
  }),
);

/** The fields of a history entry that follow from a scan's result. */
export function summarizeResult({ outcome, listings }) {
  const { name, productId, imageUrl } = listings.length === 1 ? listings[0] : {};
  return { outcome, name, productId, imageUrl };
}

/** The history with `entry` first and no earlier scan of its code. The limit never drops a waiting scan. */
export function withEntry(entries, entry) {
  return [entry, ...entries.filter(({ digits }) => digits !== entry.digits)].filter(
    ({ isWaiting }, position) => isWaiting || position < HISTORY_LIMIT,
  );
}
