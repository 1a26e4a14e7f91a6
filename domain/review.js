import { z } from 'zod';
import { text, timestamp } from './fields.js';
import { SKIN_TYPES } from './tags.js';

export const STARS = [1, 2, 3, 4, 5];
export const REVIEW_LENGTH = { min: 10, max: 1000 };
export const REVIEW_SORTS = ['newest', 'highest', 'lowest'];

/** What an author writes. The editor and the server check it with this one rule. */
export const reviewFields = {
  stars: z.literal(STARS),
  text: text(REVIEW_LENGTH),
  skinType: z.enum(SKIN_TYPES).nullable().default(null),
};

export const reviewInput = z.strictObject({
  ...reviewFields,
  writtenAt: z.iso
    .datetime({ precision: 3 })
    .optional()
    .describe('When the author pressed Save. A write older than the stored one is refused as stale.'),
});

export const reviewSchema = z.object({
  id: z.string(),
  productId: z.string(),
  userId: z.string().nullable().describe('Null, as are the name and avatar, once the account is deleted.'),
  displayName: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  stars: z.number(),
  text: z.string(),
  skinType: z.string().nullable(),
  status: z.string(),
  edited: z.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const ownReviewSchema = reviewSchema.extend({
  hiddenBy: z.string().nullable().describe('reports or moderator'),
  hiddenReason: z.string().nullable(),
});

export const savedReviewSchema = ownReviewSchema.extend({ pointsEarned: z.number() });

export const ownReviewStateSchema = z.object({
  review: ownReviewSchema.nullable(),
  staysHidden: z.boolean().describe('Whatever the caller saves for this product will be hidden.'),
});

export const myReviewSchema = ownReviewSchema.extend({
  product: z.object({
    id: z.string(),
    name: z.string(),
    brand: z.string(),
    imageUrls: z.array(z.string()),
    withdrawn: z.boolean(),
  }),
});

export const skinRatingSchema = z.object({
  skinType: z.string(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  ratingHistogram: z.array(z.number()),
});

export const hiddenReviewerSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});

/** The rating that follows from how many reviews gave 1, 2, 3, 4 and 5 stars. */
export function ratingOf(ratingHistogram) {
  const ratingCount = ratingHistogram.reduce((sum, count) => sum + count, 0);
  const totalStars = ratingHistogram.reduce((sum, count, index) => sum + count * STARS[index], 0);
  return { ratingAvg: ratingCount === 0 ? 0 : totalStars / ratingCount, ratingCount, ratingHistogram };
}

/** An average to one decimal, halves rounded up: `toFixed` alone would turn 4.35 into "4.3". */
export function formatAverage(average) {
  return (Math.round(average * 10) / 10).toFixed(1);
}

/**
 * The `writtenAt` of a save made at `now`. It is never before the version that the author was looking at, so a
 * device whose clock runs behind can still edit.
 */
export function writingTime(now, seenReview) {
  return seenReview && seenReview.updatedAt > now ? seenReview.updatedAt : now;
}
