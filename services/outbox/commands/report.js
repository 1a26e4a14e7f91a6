import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import { REPORT_DECISIONS, decisionInput, reportInput } from '../../../domain/report.js';

const affects = ['reports', 'reviews', 'products', 'favorites', 'sellers', 'staffProducts'];

export const reportCommands = {
  'report.create': {
    schema: reportInput,
    subject: ({ targetType, targetId }) => `report:${targetType}:${targetId}`,
    request: (body) => ({ method: 'POST', path: '/reports', body }),
    affects,
    replacesEarlier: true,
    settledBy: ['already_reported', 'not_found', 'own_content'],
  },
  'report.decide': {
    schema: decisionInput.extend({ caseId: id, decision: z.enum(Object.keys(REPORT_DECISIONS)) }),
    subject: ({ caseId }) => `reportCase:${caseId}`,
    request: ({ caseId, decision, ...body }) => ({
      method: 'POST',
      path: `/staff/reports/${caseId}/${decision}`,
      body,
    }),
    affects,
    replacesEarlier: true,
    // Sending these again cannot help: the moderator has to look at the case as it now stands.
    settledBy: ['stale_version', 'invalid_transition', 'not_found'],
  },
};
