import { z } from 'zod';
import { idParams, pageOf } from '../../domain/fields.js';
import {
  REVIEW_SORTS,
  myReviewSchema,
  ownReviewStateSchema,
  reviewFields,
  reviewInput,
  reviewSchema,
  savedReviewSchema,
  skinRatingSchema,
} from '../../domain/review.js';
import { SKIN_TYPES } from '../../domain/tags.js';
import { found } from '../errors.js';
import { PUBLIC } from '../http/access.js';
import { pageFields, pageQuery } from '../http/paging.js';
import { write } from '../http/write.js';
import { hiddenReviewerRoutes } from './hiddenReviewerRoutes.js';
import { listOwnReviews, listProductReviews } from './lists.js';
import { readSkinRatings } from './ratings.js';
import { deleteReview, saveReview } from './service.js';
import { findOwnReview, presentReview } from './store.js';

const NO_ITEMS = { items: [], nextCursor: null };

const reviewsQuery = z.strictObject({
  sort: z.enum(REVIEW_SORTS).default('newest'),
  stars: z.coerce.number().pipe(reviewFields.stars).optional(),
  skinType: z.enum(SKIN_TYPES).optional(),
  ...pageFields,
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
        response: { 200: pageOf(reviewSchema) },
      },
    },
    async ({ params, query }) =>
      (await isWithdrawn(params.id)) ? NO_ITEMS : listProductReviews(db, { productId: params.id, ...query }),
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
    async ({ params }) =>
      (await isWithdrawn(params.id))
        ? NO_ITEMS
        : { items: await readSkinRatings(db, params.id), nextCursor: null },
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
    write(context, ({ trx, user, params, body, now }) =>
      saveReview(trx, { productId: params.id, userId: user.id, input: body, now }),
    ),
  );

  app.delete(
    '/products/:id/review',
    { schema: { summary: "Delete the caller's review", params: idParams, response: { 204: z.null() } } },
    write(context, ({ trx, user, params, now }) =>
      deleteReview(trx, { productId: params.id, userId: user.id, now }),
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
    ({ user, query }) => listOwnReviews(db, { userId: user.id, ...query }),
  );

  hiddenReviewerRoutes(app, context);
}
