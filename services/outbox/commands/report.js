import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import { suspensionInput } from '../../../domain/person.js';
import {
  REPORT_DECISIONS,
  decisionInput,
  hideReviewInput,
  packDecisionInput,
  packFields,
  reportInput,
} from '../../../domain/report.js';
import { photoList } from '../../../domain/request.js';

const affects = ['reports', 'reviews', 'products', 'favorites', 'sellers', 'staffProducts', 'staffUsers'];

// Sending these again cannot help: the moderator has to look at things as they now stand.
const OVERTAKEN = ['stale_version', 'invalid_transition', 'not_found', 'own_case'];

export const reportCommands = {
  'report.create': {
    schema: reportInput,
    subject: ({ targetType, targetId }) => `report:${targetType}:${targetId}`,
    request: (body) => ({ method: 'POST', path: '/reports', body }),
    affects,
    settledBy: ['already_reported', 'not_found', 'own_content'],
  },
  'report.decide': {
    schema: decisionInput.extend({
      caseId: id,
      decision: z.enum([...Object.keys(REPORT_DECISIONS), 'undo']),
      isDeleted: z.boolean().optional(),
    }),
    subject: ({ caseId }) => `reportCase:${caseId}`,
    request: ({ caseId, decision, version, reason }) => ({
      method: 'POST',
      path: `/staff/reports/${caseId}/${decision}`,
      body: { version, reason },
    }),
    affects,
    replacesEarlier: true,
    settledBy: OVERTAKEN,
  },
  'report.hideReview': {
    schema: hideReviewInput.extend({ reviewId: id }),
    subject: ({ reviewId }) => `hideReview:${reviewId}`,
    request: ({ reviewId, ...body }) => ({ method: 'POST', path: `/staff/reviews/${reviewId}/hide`, body }),
    affects,
    replacesEarlier: true,
    settledBy: ['not_found'],
  },
  'pack.report': {
    // The name lets My pack reports label a write that the server has not seen yet.
    schema: z.object({
      ...packFields,
      productId: id,
      productName: z.string(),
      photos: photoList(z.string()),
    }),
    subject: ({ photos }) => `pack:${photos[0]}`,
    photos: ({ photos }) => photos,
    request: ({ productId, batch, boughtAt, note }, photoUrls) => ({
      method: 'POST',
      path: `/products/${productId}/pack-reports`,
      body: { batch, boughtAt, note, photoUrls },
    }),
    affects: ['packReports', 'reports'],
  },
  'pack.decide': {
    schema: packDecisionInput.extend({ productId: id }),
    subject: ({ productId }) => `packs:${productId}`,
    request: ({ productId, ...body }) => ({
      method: 'POST',
      path: `/staff/products/${productId}/pack-reports/decide`,
      body,
    }),
    affects: ['packReports', 'reports'],
    settledBy: OVERTAKEN,
  },
  'account.setSuspension': {
    schema: z.object({ userId: id, suspension: suspensionInput.nullable() }),
    subject: ({ userId }) => `suspension:${userId}`,
    request: ({ userId, suspension }) => ({
      method: suspension ? 'PUT' : 'DELETE',
      path: `/staff/users/${userId}/suspension`,
      body: suspension ?? undefined,
    }),
    affects: [...affects, 'staffRequests'],
    replacesEarlier: true,
    settledBy: OVERTAKEN,
  },
};
