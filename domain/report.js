import { z } from 'zod';
import { id, text, timestamp, version } from './fields.js';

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

const reason = z.enum(REPORT_REASONS);

export const reportFields = { reason, note: text({ min: 0, max: REPORT_NOTE_LIMIT }).nullish() };

export const reportInput = z.strictObject({
  targetType: z.enum(REPORT_TARGETS),
  targetId: id,
  ...reportFields,
});

export const decisionInput = z.strictObject({
  version,
  reason: reason.optional().describe('What the author of a hidden review is told. By default the commonest.'),
});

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
  version: z.number(),
  since: timestamp.describe('When it was first reported or, once decided, when that happened.'),
  product: z.object({ id: z.string(), name: z.string() }).nullable().describe('What a review is about.'),
  current: content.nullable().describe('Null when the author has deleted the review.'),
  reasons: z.array(z.object({ reason: z.string(), count: z.number() })),
  reported: z.array(content.extend({ isCurrent: z.boolean() })).describe('Each wording that was reported.'),
  notes: z.array(z.object({ id: z.string(), reason: z.string(), note: z.string() })),
});

export const reportCountSchema = z.object({ count: z.number() });
