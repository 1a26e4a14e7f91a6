import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import {
  approvalSchema,
  noteDecisionSchema,
  productEditSchema,
  reasonInputSchema,
} from '../../../domain/moderation.js';

// The name is never sent. It labels the write while it waits.
const target = z.object({ id, name: z.string() });

export const staffCommands = {
  'staff.decideRequest': {
    schema: z.discriminatedUnion('action', [
      target.extend({ action: z.literal('approve'), body: approvalSchema }),
      target.extend({ action: z.enum(['reject', 'ask']), body: noteDecisionSchema }),
    ]),
    subject: (decision) => `request-decision:${decision.id}`,
    request: (decision) => ({
      method: 'POST',
      path: `/staff/requests/${decision.id}/${decision.action}`,
      body: decision.body,
    }),
    replacesEarlier: true,
    affects: ['staffRequests', 'staffProducts', 'requests', 'products'],
  },
  'staff.editProduct': {
    schema: target.extend({ body: productEditSchema }),
    subject: (edit) => `product-edit:${edit.id}`,
    request: (edit) => ({ method: 'PATCH', path: `/staff/products/${edit.id}`, body: edit.body }),
    affects: ['staffProducts', 'staffRequests', 'products', 'favorites'],
  },
  'staff.saveReason': {
    schema: reasonInputSchema,
    subject: ({ decision, text }) => `reason:${decision}:${text}`,
    request: (body) => ({ method: 'POST', path: '/staff/reasons', body }),
    // A colleague filled the list first. The note itself travels with its decision.
    settledBy: ['invalid_input'],
    replacesEarlier: true,
    affects: ['reasons'],
  },
  'staff.deleteReason': {
    schema: z.object({ id }),
    subject: (reason) => `reason:${reason.id}`,
    request: (reason) => ({ method: 'DELETE', path: `/staff/reasons/${reason.id}` }),
    replacesEarlier: true,
    affects: ['reasons'],
  },
};
