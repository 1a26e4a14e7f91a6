import { z } from 'zod';
import { id } from './fields.js';

export const FAVORITE_TYPES = ['product', 'article'];
export const FAVORITE_LIMIT = 2000;

export const favoriteTarget = z.strictObject({ targetType: z.enum(FAVORITE_TYPES), targetId: id });

/** The ids of everything that a user has saved. */
export const savedIdsSchema = z.object({
  product: z.array(z.string()),
  article: z.array(z.string()),
  barcodes: z
    .array(z.string())
    .default([])
    .describe('Of the saved products, so that a device can watch them for warnings.'),
});
