import { z } from 'zod';
import { barcodeText, id, text, timestamp, version } from './fields.js';
import { uploadUrl } from './media.js';
import { CHECKS, WITHDRAWAL_REASONS, productFields, productSchema } from './product.js';
import {
  NOTE_LIMIT,
  OPEN_STATUSES,
  REQUEST_PHOTO_LIMIT,
  changeSchema,
  eventSchema,
  optionalNote,
  requestSchema,
} from './request.js';

export const SAVED_REASON_LIMIT = 30;
const PRODUCT_BARCODE_LIMIT = 50;

const imageUrl = z.string().max(2000);
const checks = z.array(z.enum(CHECKS)).max(CHECKS.length).describe('What was compared with the pack.');
export const requiredNote = text({ max: NOTE_LIMIT });

export const noteDecisionSchema = z.strictObject({ version, note: requiredNote });

export const approvalSchema = z.strictObject({
  version,
  note: optionalNote,
  productId: id
    .nullish()
    .describe('Links this product. Null insists on a new one. Left out, the barcode decides.'),
  productVersion: version.optional().describe('The version of that product that the moderator saw.'),
  confirmed: z.boolean().optional().describe('Verifies a product despite its withdrawn badge or warnings.'),
  checks: checks.optional(),
  barcode: barcodeText.optional().describe('The key to keep, when the request has two.'),
  product: z
    .strictObject({
      ...productFields,
      imageUrls: z.array(imageUrl).max(REQUEST_PHOTO_LIMIT).describe("The request's photos to publish."),
    })
    .partial()
    .optional(),
});

/** Whether verifying this product would override a withdrawal or a warning, which must be done on purpose. */
export const needsConfirmation = (product) =>
  Boolean(product?.badgeWithdrawnAt) || product?.warnings.length > 0;

export const decisionSchema = requestSchema
  .pick({ id: true, status: true, version: true, productId: true, updatedAt: true })
  .extend({ decidedCount: z.number().describe('With the other requests that an approval settled.') });

export const queueFilterFields = {
  status: z.enum(OPEN_STATUSES).default('pending'),
  categoryId: id.optional(),
  shared: z.stringbool().default(false).describe('Only barcodes that several people asked about.'),
};

export const queueItemSchema = requestSchema.omit({ unread: true }).extend({ peopleCount: z.number() });

const tally = z.object({ barcodes: z.number(), requests: z.number() });
export const queueCountsSchema = z.object({ pending: tally, needs_info: tally });

export const staffProductSchema = productSchema.extend({ version: z.number() });

export const staffRequestSchema = queueItemSchema.extend({
  events: z.array(eventSchema),
  others: z.array(requestSchema.omit({ unread: true })).describe('The oldest other requests of its group.'),
  listings: z.array(staffProductSchema).describe('What its keys find now, each under the key that found it.'),
  sender: z
    .object({ displayName: z.string(), approved: z.number(), rejected: z.number() })
    .describe('With the outcomes of their other requests.'),
  rejections: z
    .array(requestSchema.pick({ id: true, userId: true, moderatorNote: true, updatedAt: true }))
    .describe('The latest other rejected requests for its barcode.'),
  isOwnCase: z.boolean().describe('The caller sent it, and must leave it to a colleague.'),
  nextId: z.string().nullable().describe('The request after its group, in the filtered queue.'),
});

export const photoCheckSchema = z.object({
  photos: z.array(
    z.object({
      url: z.string(),
      barcodes: z.array(z.string()).nullable().describe('Null when the photo could not be checked.'),
    }),
  ),
});

/**
 * What the barcodes read from a request's photos say about its keys. The `finding` is `confirmed` or `mismatch`,
 * each with the photo's `number` and the `barcode` read, else `unchecked` or `unreadable`.
 */
export function judgePhotos(photos, keys) {
  const readings = photos.flatMap(({ barcodes }, index) =>
    (barcodes ?? []).map((barcode) => ({ number: index + 1, barcode })),
  );
  const match = readings.find(({ barcode }) => keys.includes(barcode));
  if (match) return { finding: 'confirmed', ...match };
  if (photos.some(({ barcodes }) => barcodes === null)) return { finding: 'unchecked' };
  return readings.length > 0 ? { finding: 'mismatch', ...readings[0] } : { finding: 'unreadable' };
}

export const reasonInputSchema = z.strictObject({ decision: z.enum(['reject', 'ask']), text: requiredNote });
export const reasonSchema = z.object({ id: z.string(), decision: z.string(), text: z.string() });

const listingFields = {
  ...productFields,
  barcodes: z.array(barcodeText).min(1).max(PRODUCT_BARCODE_LIMIT),
  newImageUrls: z
    .array(uploadUrl)
    .max(REQUEST_PHOTO_LIMIT)
    .describe("The caller's uploads, to add as pictures."),
  checks,
};

export const newProductSchema = z
  .strictObject({ ...listingFields, verified: z.boolean() })
  .partial()
  .required({ name: true, barcodes: true });

export const productEditSchema = z
  .strictObject({
    ...listingFields,
    imageUrls: z.array(imageUrl).describe('Those of its pictures to keep, in order.'),
    verified: z
      .boolean()
      .describe('False withdraws the badge. True gives one, and with `checks` renews one.'),
    withdrawalReason: z.enum(WITHDRAWAL_REASONS),
    withdrawn: z.boolean(),
  })
  .partial()
  .extend({ version, note: optionalNote });

export const auditEntrySchema = z.object({
  id: z.string(),
  action: z.string(),
  moderatorName: z.string().describe('Empty for the operator, and for a deleted account.'),
  byOperator: z.boolean(),
  note: z.string().nullable(),
  changes: z.array(changeSchema),
  checks: z.array(z.string()).describe('What was compared, when a badge was given.'),
  reason: z.string().nullable().describe('Why a badge was withdrawn.'),
  warning: z
    .object({ kind: z.string(), text: z.string(), changed: z.array(z.string()) })
    .nullable()
    .describe('The warning as this entry left it, and the fields that a correction changed.'),
  createdAt: timestamp,
});
