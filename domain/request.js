import { z } from 'zod';
import { barcodeKeys } from './barcode.js';
import { barcodeText, symbology, text, timestamp, version } from './fields.js';
import { uploadUrl } from './media.js';
import { productFields, requiredBrand } from './product.js';

export const REQUEST_PHOTO_LIMIT = 4;
export const NOTE_LIMIT = 1000;
/** Places in the queue are counted this far, so that a long queue costs no more to read than a short one. */
export const PLACE_LIMIT = 500;
/** Fewer decisions than this say nothing about the typical wait. */
const WAIT_SAMPLE_MINIMUM = 5;

export const OPEN_STATUSES = ['pending', 'needs_info'];

const TRANSITIONS = {
  pending: { approve: 'approved', reject: 'rejected', ask: 'needs_info', edit: 'pending' },
  needs_info: { edit: 'pending' },
};

/** The status that `action` leads to, or undefined when it is not allowed from `status`. */
export const nextStatus = (status, action) => TRANSITIONS[status]?.[action];

export const isOpen = (request) => OPEN_STATUSES.includes(request.status);

/** The keys that a request stands for: two when its eight digits are valid both ways. */
export const keysOfRequest = (request) => [request.barcode, request.otherBarcode].filter(Boolean);

export const sharesKey = (keys, otherKeys) => keys.some((key) => otherKeys.includes(key));

/** The keys of a submission's code. A symbology that the digits do not fit is ignored. */
export function keysOfSubmission({ barcode, symbology: scannedAs }) {
  const keys = barcodeKeys(barcode, scannedAs);
  return keys.length > 0 ? keys : barcodeKeys(barcode);
}

/** The median of recent waits, or null when there are too few. */
export function typicalWait(waitsMs) {
  if (waitsMs.length < WAIT_SAMPLE_MINIMUM) return null;
  return [...waitsMs].sort((a, b) => a - b)[Math.floor(waitsMs.length / 2)];
}

/** `{ field, from, to }` for each of `fields` that `after` gives a different value. */
export function listChanges(before, after, fields) {
  return fields
    .filter((field) => after[field] !== undefined)
    .filter((field) => JSON.stringify(after[field]) !== JSON.stringify(before[field]))
    .map((field) => ({ field, from: before[field], to: after[field] }));
}

export const photoList = (photo) => z.array(photo).min(1).max(REQUEST_PHOTO_LIMIT);
export const optionalNote = text({ min: 0, max: NOTE_LIMIT }).nullish();

/** What a shopper enters, beside the photos. */
export const submissionFields = {
  barcode: barcodeText,
  symbology: symbology.nullish(),
  name: productFields.name,
  brand: requiredBrand,
  categoryId: productFields.categoryId,
};

export const submissionSchema = z.strictObject({ ...submissionFields, photoUrls: photoList(uploadUrl) });
export const newRequestSchema = submissionSchema.extend({
  id: z
    .string()
    .regex(/^[\da-f-]{32,36}$/)
    .optional()
    .describe(
      'A random UUID that becomes its id. Sending it again corrects that request while it is pending.',
    ),
});
export const requestEditSchema = submissionSchema
  .partial()
  .extend({ version: version.optional(), reply: optionalNote });

export const requestSchema = z.object({
  id: z.string(),
  userId: z.string(),
  barcode: z.string(),
  otherBarcode: z.string().nullable().describe('The second key of eight digits that are valid both ways.'),
  symbology: z.string().nullable(),
  name: z.string(),
  brand: z.string(),
  categoryId: z.string().nullable(),
  photoUrls: z.array(z.string()),
  status: z.string(),
  moderatorNote: z.string().nullable(),
  productId: z.string().nullable(),
  version: z.number(),
  unread: z.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const changeSchema = z.object({ field: z.string(), from: z.unknown(), to: z.unknown() });

export const eventSchema = z.object({
  position: z.number(),
  type: z
    .string()
    .describe('submitted, corrected, needs_info, edited, product_listed, finished, approved or rejected.'),
  status: z.string().describe('The status after the event.'),
  note: z.string().nullable(),
  changes: z.array(changeSchema),
  productId: z.string().nullable(),
  points: z.number(),
  createdAt: timestamp,
});

export const requestDetailSchema = requestSchema.extend({
  events: z.array(eventSchema),
  canFinish: z
    .boolean()
    .default(false)
    .describe('It needs information, but its product is verified already.'),
  queue: z
    .object({
      place: z.number().nullable().describe(`From 1, in barcodes. Null past ${PLACE_LIMIT}.`),
      peopleCount: z.number(),
      typicalWaitMs: z.number().nullable(),
    })
    .nullable()
    .describe('Given while the request is pending.'),
});

export const unreadRequestsSchema = z.object({ count: z.number(), latest: requestSchema.nullable() });
