import { z } from 'zod';
import { id, text, timestamp } from './fields.js';
import { DAY_MS } from './limits.js';
import { tagList } from './tags.js';

export const CATEGORY_KINDS = ['skincare', 'supplement', 'treatment', 'other'];

/** How long a product counts as new, and a review towards popularity. */
export const RECENT_MS = 30 * DAY_MS;

/** What shoppers, moderators and imports may write on a product. */
export const productFields = {
  name: text({ max: 200 }),
  brand: text({ max: 120 }),
  categoryId: id,
  ingredients: text({ min: 0, max: 10_000 }).nullable(),
  tags: tagList,
};

export const categorySchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.string(),
  order: z.number(),
});

export const productSchema = z.object({
  id: z.string(),
  barcode: z.string(),
  name: z.string(),
  brand: z.string(),
  categoryId: z.string().nullable(),
  categoryName: z.string().nullable(),
  imageUrls: z.array(z.string()),
  ingredients: z.string().nullable(),
  tags: z.array(z.string()),
  verified: z.boolean(),
  verifiedAt: timestamp.nullable(),
  withdrawn: z.boolean().describe('Staff hid the listing: only its name and barcode are given.'),
  sample: z.boolean(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  ratingHistogram: z.array(z.number()).describe('Visible reviews with 1, 2, 3, 4 and 5 stars.'),
  favoriteCount: z.number(),
  createdAt: timestamp,
});

export function isNewProduct(product, nowMs) {
  return nowMs - Date.parse(product.createdAt) <= RECENT_MS;
}
