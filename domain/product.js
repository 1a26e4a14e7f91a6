import { z } from 'zod';
import { id, text, timestamp } from './fields.js';
import { DAY_MS } from './limits.js';
import { tagList } from './tags.js';
import { warningSchema } from './warning.js';

export const CATEGORY_KINDS = ['skincare', 'supplement', 'treatment', 'other'];

/** How long a product counts as new, and a review towards popularity. */
export const RECENT_MS = 30 * DAY_MS;

/** What staff can tick as compared with the pack when they give a badge. */
export const CHECKS = ['barcode', 'name', 'ingredients', 'photos'];

/** Why a badge was withdrawn, as shoppers are told. */
export const WITHDRAWAL_REASONS = [
  'counterfeit_reports',
  'formula_changed',
  'listing_error',
  'recall',
  'other',
];

const BRAND_LIMIT = 120;

/** A listing may lack a brand, as many catalog files do. A shopper who holds the pack is asked for it. */
export const requiredBrand = text({ max: BRAND_LIMIT });

/** What shoppers, moderators and imports may write on a product. */
export const productFields = {
  name: text({ max: 200 }),
  brand: text({ min: 0, max: BRAND_LIMIT }),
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

/** The fields with a default are missing from products that the first release saved on phones. */
export const productSchema = z.object({
  id: z.string(),
  barcode: z.string().describe('Its main key or, in the answer to a scan, the key that found it.'),
  barcodes: z.array(z.string()).default([]).describe('Every key that finds it, the main one first.'),
  revision: z.number().default(0).describe("The catalog's revision when the listing last changed."),
  name: z.string(),
  brand: z.string(),
  categoryId: z.string().nullable(),
  categoryName: z.string().nullable(),
  imageUrls: z.array(z.string()),
  ingredients: z.string().nullable(),
  tags: z.array(z.string()),
  verified: z.boolean(),
  verifiedAt: timestamp.nullable(),
  badgeSource: z.string().nullable().default(null).describe('staff or import. Null when not recorded.'),
  checks: z
    .array(z.string())
    .default([])
    .describe(`What staff compared: any of ${CHECKS.join(', ')}.`),
  badgeWithdrawnAt: timestamp.nullable().default(null),
  withdrawalReason: z.string().nullable().default(null).describe(WITHDRAWAL_REASONS.join(', ')),
  warnings: z.array(warningSchema).default([]),
  withdrawn: z.boolean().describe('Staff hid the listing: only its name, barcodes and warnings are given.'),
  sample: z.boolean(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  ratingHistogram: z.array(z.number()).describe('Visible reviews with 1, 2, 3, 4 and 5 stars.'),
  favoriteCount: z.number(),
  createdAt: timestamp,
});

/** The shapes of the replies that carry products, each with the way to its products. */
export const PRODUCTS_IN = {
  self: (product) => [product],
  items: (page) => page.items,
  rails: (rails) => [...rails.new, ...rails.popular],
};

const HIDDEN_DETAILS = {
  brand: '',
  categoryId: null,
  categoryName: null,
  imageUrls: [],
  ingredients: null,
  tags: [],
  verified: false,
  verifiedAt: null,
  badgeSource: null,
  checks: [],
  badgeWithdrawnAt: null,
  withdrawalReason: null,
  ratingAvg: 0,
  ratingCount: 0,
  ratingHistogram: [0, 0, 0, 0, 0],
  favoriteCount: 0,
};

/** A product as shoppers see it. A hidden one keeps its name, barcodes and warnings, and is never verified. */
export const forShoppers = (product) => (product.withdrawn ? { ...product, ...HIDDEN_DETAILS } : product);

/** Whether two ingredient lists differ by more than spacing and letter case. */
export function isAnotherFormula(before, after) {
  const fold = (list) => (list ?? '').normalize('NFC').toLowerCase().replace(/\s/g, '');
  return fold(before) !== fold(after);
}

export function isNewProduct(product, nowMs) {
  return nowMs - Date.parse(product.createdAt) <= RECENT_MS;
}
