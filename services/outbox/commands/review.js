import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import { hiddenReviewerSchema, reviewInput } from '../../../domain/review.js';

// The name lets My reviews label a write that the server has not seen yet.
const product = { productId: id, productName: z.string() };

const ownReview = {
  subject: ({ productId }) => `review:${productId}`,
  affects: ['reviews', 'products', 'favorites', 'me', 'points'],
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
    schema: z.object(product),
    request: ({ productId }) => ({ method: 'DELETE', path: `/products/${productId}/review` }),
    settledBy: ['not_found'],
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
