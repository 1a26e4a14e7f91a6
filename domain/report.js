import { z } from 'zod';
import { id, text, timestamp, version } from './fields.js';
import { uploadUrl } from './media.js';
import { photoList } from './request.js';
import { sellerSchema } from './seller.js';

const REPORT_TARGETS = ['review', 'product', 'seller'];
export const REPORT_REASONS = ['spam', 'offensive', 'false_information', 'other'];
export const REPORT_NOTE_LIMIT = 500;

/** How many different people it takes to hide a review until a moderator acts. */
export const AUTO_HIDE_REPORTERS = 3;

/** Each decision on a reported target: the status that its reports must have, and the one they get. */
export const REPORT_DECISIONS = {
  hide: { from: 'open', to: 'actioned' },
  dismiss: { from: 'open', to: 'dismissed' },
  restore: { from: 'actioned', to: 'dismissed' },
};

/** The reason to give for a hide unless the moderator chooses another, from a case's `reasons` and its review. */
export function likelyReason({ reasons, heldFor, hideReason }) {
  const heldAs = heldFor && (heldFor === 'slur' ? 'offensive' : 'spam');
  return reasons[0]?.reason ?? heldAs ?? hideReason ?? 'other';
}

const reason = z.enum(REPORT_REASONS);
const note = text({ min: 0, max: REPORT_NOTE_LIMIT }).nullish();
const seenUpdatedAt = z.iso.datetime().describe('The updatedAt of the review as the caller saw it.');

export const reportFields = { reason, note };

export const reportInput = z.strictObject({
  targetType: z.enum(REPORT_TARGETS),
  targetId: id,
  ...reportFields,
  seenUpdatedAt: seenUpdatedAt.optional(),
});

export const decisionInput = z.strictObject({
  version,
  reason: reason.optional().describe('What the author of a hidden review is told. By default the commonest.'),
});

export const hideReviewInput = z.strictObject({ reason, seenUpdatedAt: seenUpdatedAt.optional() });

/** The note is left out: a reply is kept in a receipt, where it would outlive the erasure of a person it names. */
export const reportSchema = z.object({
  id: z.string(),
  targetType: z.string(),
  targetId: z.string(),
  reason: z.string(),
  status: z.string(),
  createdAt: timestamp,
});

const content = z.object({
  title: z.string().nullable().describe("The author's, product's or seller's name."),
  text: z.string().nullable(),
  stars: z.number().nullable(),
});

/** One row of the staff queue: a target with all its reports. */
export const reportCaseSchema = z.object({
  id: z.string(),
  targetType: z.string(),
  targetId: z.string(),
  status: z.string(),
  autoHidden: z.boolean(),
  heldFor: z.string().nullable().default(null).describe('Why the filter holds a review.'),
  isRewritten: z.boolean().default(false).describe('Its author rewrote a review that a moderator hid.'),
  hideReason: z.string().nullable().default(null).describe('The reason that a moderator chose.'),
  authorId: z.string().nullable().default(null),
  isOwn: z
    .boolean()
    .default(false)
    .describe("It is about the caller's own review, so they cannot decide it."),
  canUndo: z.boolean().default(false),
  version: z.number(),
  since: timestamp.describe('When it was first reported or, once decided, when that happened.'),
  product: z.object({ id: z.string(), name: z.string() }).nullable().describe('What a review is about.'),
  current: content.nullable().describe('Null when the author has deleted the review.'),
  reasons: z.array(z.object({ reason: z.string(), count: z.number() })),
  reported: z.array(content.extend({ isCurrent: z.boolean() })).describe('Each wording that was reported.'),
  notes: z.array(z.object({ id: z.string(), reason: z.string(), note: z.string() })),
  unkeptCount: z.number().default(0).describe('How many reports are about a wording that is no longer kept.'),
  reporters: z
    .array(z.object({ reason: z.string(), upheld: z.number(), dismissed: z.number() }))
    .default([])
    .describe("How each unnamed reporter's other reports ended."),
});

export const reportCountSchema = z.object({
  count: z.number(),
  packCount: z.number().default(0).describe('Products with open "My pack looks different" reports.'),
});

export const staffSellerSchema = sellerSchema.extend({ hiddenAt: timestamp.nullable() });

export const PACK_LIMITS = { batch: 40, boughtAt: 120 };

/** What staff can find: the pack is the maker's own, they issued a warning, or the photos do not settle it. */
export const PACK_OUTCOMES = ['genuine', 'warned', 'unclear'];

/** What a shopper says about a pack that looks different, beside the photos. */
export const packFields = {
  batch: text({ min: 0, max: PACK_LIMITS.batch }).nullish(),
  boughtAt: text({ max: PACK_LIMITS.boughtAt }).describe('The shop or site.'),
  note,
};

export const packReportInput = z.strictObject({ ...packFields, photoUrls: photoList(uploadUrl) });

export const packDecisionFields = {
  outcome: z.enum(PACK_OUTCOMES),
  note: note.describe('The senders are shown it.'),
};

export const packDecisionInput = z.strictObject({
  reportIds: z.array(id).min(1).max(100).describe('The reports that the moderator looked at.'),
  ...packDecisionFields,
});

export const packReportSchema = z.object({
  id: z.string(),
  userId: z.string(),
  productId: z.string(),
  productName: z.string(),
  photoUrls: z.array(z.string()),
  batch: z.string().nullable(),
  boughtAt: z.string(),
  note: z.string().nullable(),
  status: z.string().describe('open, or the outcome: genuine, warned or unclear.'),
  staffNote: z.string().nullable(),
  createdAt: timestamp,
  decidedAt: timestamp.nullable(),
});

/** One row of the staff queue: a product and how many packs of it look different. */
export const packGroupSchema = z.object({
  id: z.string(),
  name: z.string(),
  brand: z.string(),
  imageUrls: z.array(z.string()),
  reportCount: z.number(),
  peopleCount: z.number(),
  since: timestamp,
});
