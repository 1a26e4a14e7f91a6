import { z } from 'zod';
import { countCharacters, id, pageOf, text, timestamp } from './fields.js';
import { SKIN_TYPES } from './tags.js';

export const STARS = [1, 2, 3, 4, 5];
export const REVIEW_LENGTH = { min: 10, max: 1000 };
export const REVIEW_SORTS = ['newest', 'helpful', 'highest', 'lowest'];

/** Stands in `replaces` for "I had no review". */
export const NO_REVIEW = 'none';
export const REPLACES_LIMIT = 20;

/** Characters that draw nothing, such as zero-width spaces and the blank Braille cell. */
export const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** What an author writes. The editor and the server check it with this one rule. */
export const reviewFields = {
  stars: z.literal(STARS),
  text: text(REVIEW_LENGTH).check(({ value, issues }) => {
    if (countCharacters(value.replace(INVISIBLE, '')) >= REVIEW_LENGTH.min) return;
    issues.push({
      code: 'too_small',
      origin: 'string',
      minimum: REVIEW_LENGTH.min,
      inclusive: true,
      input: value,
    });
  }),
  skinType: z.enum(SKIN_TYPES).nullable().default(null),
  isSensitive: z.boolean().default(false),
};

export const replacedSaves = z
  .array(id)
  .min(1)
  .max(REPLACES_LIMIT)
  .describe(
    `The saveId of each version that the author knows of, or "${NO_REVIEW}". Any other is 409 review_changed.`,
  );

export const reviewInput = z.strictObject({
  ...reviewFields,
  saveId: id
    .optional()
    .describe('Names this version, so that a later write can replace it before any reply.'),
  replaces: replacedSaves.optional(),
  writtenAt: z.iso
    .datetime({ precision: 3 })
    .optional()
    .describe(
      'Without `replaces`: when the author pressed Save. A write older than the stored one is stale.',
    ),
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
  isSensitive: z.boolean().default(false),
  helpfulCount: z.number().default(0),
  status: z.string(),
  edited: z.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const ownReviewSchema = reviewSchema.extend({
  hiddenBy: z.string().nullable().describe('reports or moderator'),
  hiddenReason: z.string().nullable(),
  heldFor: z
    .string()
    .nullable()
    .default(null)
    .describe('Why it waits for staff: link, phone, slur or copied.'),
  isSuspended: z.boolean().default(false),
  saveId: z.string().optional(),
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

const ratingSchema = z.object({
  ratingAvg: z.number(),
  ratingCount: z.number(),
  ratingHistogram: z.array(z.number()),
});

export const skinRatingSchema = ratingSchema.extend({ skinType: z.string() });

export const reviewPageSchema = pageOf(reviewSchema).extend({
  ratings: z
    .record(z.string(), ratingSchema)
    .optional()
    .describe(
      'On the first page: the rating of each group that has one (all, dry, sensitive, dry-sensitive…).',
    ),
});

export const helpfulMarksSchema = z.object({ reviewIds: z.array(z.string()) });

/** The key in `ratings` of the reviewers who show this skin type, sensitive skin, both or anything. */
export function ratingGroup({ skinType, isSensitive }) {
  return [skinType, isSensitive && 'sensitive'].filter(Boolean).join('-') || 'all';
}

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

/** Whether a review is among those that a list's filter keeps. */
export function matchesFilter(review, { stars, skinType, isSensitive }) {
  return (
    (!stars || review.stars === stars) &&
    (!skinType || review.skinType === skinType) &&
    (!isSensitive || Boolean(review.isSensitive))
  );
}

const RANKS = {
  newest: () => 0,
  highest: ({ stars }) => -stars,
  lowest: ({ stars }) => stars,
  helpful: ({ helpfulCount = 0 }) => -helpfulCount,
};

/** What the server would list, worked out from all of a product's reviews. Equals stay newest first. */
export function arrangeReviews(newestFirst, { sort = 'newest', ...filter }) {
  return newestFirst
    .map((review, position) => ({ review, position, rank: RANKS[sort](review) }))
    .filter(({ review }) => matchesFilter(review, filter))
    .sort((one, other) => one.rank - other.rank || one.position - other.position)
    .map(({ review }) => review);
}

const FOLD = { lines: 6, characters: 320 };
const MOST_LINES = 30;

/** A review's text for a card: `whole`, without runs of empty lines, and its `opening` when that is much shorter. */
export function foldReview(written) {
  const lines = written
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)
    .map((line) => (countCharacters(line) === 0 ? '' : line))
    .filter((line, index, all) => line || all[index - 1]);
  const whole = [lines.slice(0, MOST_LINES).join('\n'), ...lines.slice(MOST_LINES).filter(Boolean)].join(' ');
  if (lines.length <= FOLD.lines && countCharacters(whole) <= 1.25 * FOLD.characters)
    return { whole, opening: null };

  const first = [...lines.slice(0, FOLD.lines).join('\n')];
  const cut = first.slice(0, FOLD.characters).join('');
  return {
    whole,
    opening: (first.length > FOLD.characters ? cut.replace(/\s\S{0,20}$/, '') : cut).trimEnd(),
  };
}
