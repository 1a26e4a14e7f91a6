import { z } from 'zod';
import { idParams, pageOf } from '../../domain/fields.js';
import {
  REVIEW_SORTS,
  helpfulMarksSchema,
  myReviewSchema,
  ownReviewStateSchema,
  replacedSaves,
  reviewFields,
  reviewInput,
  reviewPageSchema,
  savedReviewSchema,
  skinRatingSchema,
} from '../../domain/review.js';
import { SKIN_TYPES } from '../../domain/tags.js';
import { findPerson } from '../accounts/people.js';
import { found } from '../errors.js';
import { PUBLIC } from '../http/access.js';
import { pageFields, pageQuery } from '../http/paging.js';
import { write } from '../http/write.js';
import { markHelpful, markedReviewIds, unmarkHelpful } from './helpfulMarks.js';
import { hiddenReviewerRoutes } from './hiddenReviewers.js';
import { listProductReviews, listReviewsBy } from './lists.js';
import { readRatings } from './ratings.js';
import { deleteReview, saveReview } from './service.js';
import { findOwnReview, presentReview } from './store.js';

const NO_ITEMS = { items: [], nextCursor: null };

const reviewsQuery = z.strictObject({
  sort: z.enum(REVIEW_SORTS).default('newest'),
  stars: z.coerce.number().pipe(reviewFields.stars).optional(),
  skinType: z.enum(SKIN_TYPES).optional(),
  isSensitive: z.stringbool().optional().describe('true keeps only the reviewers who show sensitive skin.'),
  ...pageFields,
});

const deletionQuery = z.strictObject({
  replaces: z
    .string()
    .transform((list) => list.split(','))
    .pipe(replacedSaves)
    .optional(),
});

export function reviewRoutes(app, context) {
  const { db } = context;

  async function isWithdrawn(productId) {
    const product = db.selectFrom('products').select('hiddenAt').where('id', '=', productId);
    return found(await product.executeTakeFirst()).hiddenAt !== null;
  }

  app.get(
    '/products/:id/reviews',
    {
      config: PUBLIC,
      schema: {
        summary: "A product's visible reviews",
        params: idParams,
        querystring: reviewsQuery,
        response: { 200: reviewPageSchema },
      },
    },
    async ({ params, query }) => {
      if (await isWithdrawn(params.id)) return NO_ITEMS;
      const page = await listProductReviews(db, { productId: params.id, ...query });
      return query.cursor ? page : { ...page, ratings: await readRatings(db, params.id) };
    },
  );

  app.get(
    '/products/:id/skin-ratings',
    {
      config: PUBLIC,
      schema: {
        summary: "A product's rating by the skin type that its reviewers chose to show",
        params: idParams,
        response: { 200: pageOf(skinRatingSchema) },
      },
    },
    async ({ params }) => {
      if (await isWithdrawn(params.id)) return NO_ITEMS;
      const ratings = await readRatings(db, params.id);
      const rated = SKIN_TYPES.filter((skinType) => ratings[skinType]);
      return { items: rated.map((skinType) => ({ skinType, ...ratings[skinType] })), nextCursor: null };
    },
  );

  app.get(
    '/products/:id/review',
    {
      schema: {
        summary: "The caller's own review, even when hidden",
        params: idParams,
        response: { 200: ownReviewStateSchema },
      },
    },
    async ({ params, user }) => {
      const row = await findOwnReview(db, { productId: params.id, userId: user.id });
      const review = row && row.status !== 'deleted' ? presentReview(row) : null;
      return { review, staysHidden: Boolean(row?.hiddenBy) };
    },
  );

  app.put(
    '/products/:id/review',
    {
      schema: {
        summary: "Save the caller's review",
        params: idParams,
        body: reviewInput,
        response: { 200: savedReviewSchema },
      },
    },
    write(context, saveReview),
  );

  app.delete(
    '/products/:id/review',
    {
      schema: {
        summary: "Delete the caller's review",
        params: idParams,
        querystring: deletionQuery,
        response: { 204: z.null() },
      },
    },
    write(context, ({ trx, user, params, query, now }) =>
      deleteReview(trx, { productId: params.id, userId: user.id, replaces: query.replaces, now }),
    ),
  );

  app.get(
    '/me/reviews',
    {
      schema: {
        summary: "The caller's reviews, newest first",
        querystring: pageQuery,
        response: { 200: pageOf(myReviewSchema) },
      },
    },
    ({ user, query }) => listReviewsBy(db, { userIds: [user.id], ...query }),
  );

  app.put(
    '/reviews/:id/helpful',
    { schema: { summary: 'Mark a review helpful', params: idParams, response: { 204: z.null() } } },
    write(context, markHelpful),
  );

  app.delete(
    '/reviews/:id/helpful',
    { schema: { summary: 'Take the mark back', params: idParams, response: { 204: z.null() } } },
    write(context, ({ trx, person, params }) =>
      unmarkHelpful(trx, { reviewId: params.id, personId: person.id }),
    ),
  );

  app.get(
    '/products/:id/helpful-marks',
    {
      schema: {
        summary: "Which of a product's reviews the caller has marked helpful",
        params: idParams,
        response: { 200: helpfulMarksSchema },
      },
    },
    async ({ params, user }) => {
      const person = found(await findPerson(db, user.id));
      return { reviewIds: await markedReviewIds(db, { personId: person.id, productId: params.id }) };
    },
  );

  hiddenReviewerRoutes(app, context);
}
