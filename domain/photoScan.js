import { z } from 'zod';

/** The longest side at which a photo is read. A barcode a tenth as wide still has two pixels to a bar. */
export const READING_SIDE_PIXELS = 2560;

/** The 13-digit keys found in a photo, most prominent first. */
export const photoScanSchema = z.object({ barcodes: z.array(z.string().regex(/^\d{13}$/)) });
