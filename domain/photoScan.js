import { z } from 'zod';
import { SYMBOLOGIES } from './barcode.js';

/** The longest side at which a photo is read. A barcode a tenth as wide still has two pixels to a bar. */
export const READING_SIDE_PIXELS = 2560;

const key = z.string().regex(/^\d{13}$/);

export const photoScanSchema = z.object({
  barcodes: z.array(key).describe('The keys found in the photo, most prominent first.'),
  codes: z
    .array(
      z.object({
        digits: z.string().describe('As the pack prints them.'),
        symbology: z.enum(SYMBOLOGIES),
        keys: z.array(key),
        pack: z
          .object({ batch: z.string().optional(), expiresOn: z.iso.date().optional() })
          .optional()
          .describe('From a GS1 DataMatrix or QR code.'),
      }),
    )
    .describe('The same in full, one for each pack.'),
});
