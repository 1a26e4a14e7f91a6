import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import { hiddenReviewerSchema, replacedSaves, reviewInput } from '../../../domain/review.js';

// The name lets My reviews label a write that the server has not seen yet.
const product = { productId: id, productName: z.string() };

const ownReview = {
  subject: ({ productId }) => `review:${productId}`,
  affects: ['reviews', 'products', 'favorites', 'me', 'points', 'reports'],
  replacesEarlier: true,
};

export const reviewCommands = {
  'review.save': {
    ...ownReview,
    schema: z.object({ ...product, review: reviewInput }),
    request: ({ productId, review }) => ({
      method: 'PUT',
      path: `/products/${productId}/review`,
      body: review,
    }),
  },
  'review.delete': {
    ...ownReview,
    schema: z.object({ ...product, replaces: replacedSaves.optional() }),
    request: ({ productId, replaces }) => ({
      method: 'DELETE',
      path: `/products/${productId}/review`,
      query: { replaces: replaces?.join() },
    }),
    settledBy: ['not_found'],
  },
  'helpful.set': {
    // `shownCount` is what the review's card says until the server's own count has been read again.
    schema: z.object({ reviewId: id, isMarked: z.boolean(), shownCount: z.number() }),
    subject: ({ reviewId }) => `helpful:${reviewId}`,
    request: ({ reviewId, isMarked }) => ({
      method: isMarked ? 'PUT' : 'DELETE',
      path: `/reviews/${reviewId}/helpful`,
    }),
    affects: ['reviews'],
    replacesEarlier: true,
    settledBy: ['not_found', 'own_content', 'account_too_new', 'suspended'],
  },
  'reviewer.setHidden': {
    schema: z.object({ reviewer: hiddenReviewerSchema, isHidden: z.boolean() }),
    subject: ({ reviewer }) => `reviewer:${reviewer.id}`,
    request: ({ reviewer, isHidden }) => ({
      method: isHidden ? 'PUT' : 'DELETE',
      path: `/me/hidden-reviewers/${reviewer.id}`,
    }),
    affects: ['hiddenReviewers'],
    replacesEarlier: true,
    settledBy: ['not_found', 'own_content'],
  },
};
