import { z } from 'zod';
import { id } from '../../../domain/fields.js';
import {
  approvalSchema,
  newProductSchema,
  noteDecisionSchema,
  productEditSchema,
  reasonInputSchema,
} from '../../../domain/moderation.js';
import { warningInput } from '../../../domain/warning.js';

// The name is never sent. It labels the write while it waits.
const target = z.object({ id, name: z.string() });

// Pictures that are still on the device. The first release's edits have none.
const photos = z.array(z.string()).optional();
const picturesOf = (payload) => payload.photos ?? [];
const withPictures = (body, newImageUrls) => (newImageUrls.length > 0 ? { ...body, newImageUrls } : body);

const LISTING_READS = ['staffProducts', 'staffRequests', 'products', 'favorites'];

const WARNING_CALLS = {
  issue: (change) => ({ method: 'POST', path: `/staff/products/${change.id}/warnings`, body: change.body }),
  correct: (change) => ({ method: 'PUT', path: `/staff/warnings/${change.warningId}`, body: change.body }),
  lift: (change) => ({ method: 'DELETE', path: `/staff/warnings/${change.warningId}` }),
};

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
  'staff.addProduct': {
    schema: z.object({ name: z.string(), body: newProductSchema, photos }),
    subject: (addition) => `product-for:${addition.body.barcodes[0]}`,
    photos: picturesOf,
    request: ({ body }, urls) => ({
      method: 'POST',
      path: '/staff/products',
      body: withPictures(body, urls),
    }),
    affects: LISTING_READS,
  },
  'staff.editProduct': {
    schema: target.extend({ body: productEditSchema, photos }),
    subject: (edit) => `product-edit:${edit.id}`,
    photos: picturesOf,
    request: (edit, urls) => ({
      method: 'PATCH',
      path: `/staff/products/${edit.id}`,
      body: withPictures(edit.body, urls),
    }),
    affects: LISTING_READS,
  },
  'staff.changeWarning': {
    schema: z.discriminatedUnion('action', [
      target.extend({ action: z.literal('issue'), body: warningInput }),
      target.extend({ action: z.literal('correct'), warningId: id, body: warningInput }),
      target.extend({ action: z.literal('lift'), warningId: id }),
    ]),
    // Apart from the product's edits, so that a refused edit never holds up a recall.
    subject: (change) => `warning:${change.warningId ?? change.id}`,
    request: (change) => WARNING_CALLS[change.action](change),
    affects: LISTING_READS,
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
