import { z } from 'zod';
import { idParams, pageOf } from '../../domain/fields.js';
import {
  approvalSchema,
  decisionSchema,
  noteDecisionSchema,
  photoCheckSchema,
  queueCountsSchema,
  queueFilterFields,
  queueItemSchema,
  staffRequestSchema,
} from '../../domain/moderation.js';
import { productSchema } from '../../domain/product.js';
import { found } from '../errors.js';
import { pageFields } from '../http/paging.js';
import { write } from '../http/write.js';
import { stamped } from '../products/stamp.js';
import { approveRequest, decideWithNote } from './decisions.js';
import { lockQueue } from './groups.js';
import { findLikelyMatches } from './matches.js';
import { checkPhotos } from './photoCheck.js';
import { detailForStaff, listQueue, readQueueCounts } from './queue.js';
import { findRequest } from './store.js';

const DECISIONS = {
  approve: {
    summary: 'Approve a request, creating or linking a verified product',
    description: '409 needs_confirmation: the product has a withdrawn badge or a warning. Send `confirmed`.',
    body: approvalSchema,
    decide: approveRequest,
  },
  reject: {
    summary: 'Reject a request with a note',
    body: noteDecisionSchema,
    decide: (call) => decideWithNote(call, 'reject'),
  },
  ask: {
    summary: 'Ask the sender for more information',
    body: noteDecisionSchema,
    decide: (call) => decideWithNote(call, 'ask'),
  },
};

export function staffRequestRoutes(app, context) {
  const { db } = context;
  const requestAt = async (params) => found(await findRequest(db, params.id));

  app.get(
    '/staff/requests',
    {
      schema: {
        summary: 'The queue, oldest first, one row for each barcode',
        querystring: z.strictObject({ ...queueFilterFields, ...pageFields }),
        response: { 200: pageOf(queueItemSchema) },
      },
    },
    ({ query }) => listQueue(db, query),
  );

  app.get(
    '/staff/requests/counts',
    { schema: { summary: 'How many barcodes and requests are open', response: { 200: queueCountsSchema } } },
    () => readQueueCounts(db),
  );

  app.get(
    '/staff/requests/:id',
    {
      schema: {
        summary: 'A request to decide',
        params: idParams,
        querystring: z.strictObject(queueFilterFields),
        response: { 200: staffRequestSchema },
      },
    },
    async ({ user, params, query }) =>
      detailForStaff(db, await requestAt(params), { filters: query, moderatorId: user.id }),
  );

  app.get(
    '/staff/requests/:id/photo-check',
    {
      schema: {
        summary: "The barcodes read from a request's photos",
        params: idParams,
        response: { 200: photoCheckSchema },
      },
    },
    async ({ params }, reply) => {
      const { photoUrls: urls } = await requestAt(params);
      return { photos: await checkPhotos(context, { urls, isAbandoned: () => reply.raw.destroyed }) };
    },
  );

  app.get(
    '/staff/requests/:id/matches',
    {
      schema: {
        summary: 'Products that a request may mean',
        params: idParams,
        response: { 200: pageOf(productSchema) },
      },
    },
    stamped(db, async ({ params }) => ({
      items: await findLikelyMatches(context, await requestAt(params)),
      nextCursor: null,
    })),
  );

  for (const [action, { decide, ...schema }] of Object.entries(DECISIONS)) {
    app.post(
      `/staff/requests/:id/${action}`,
      { schema: { ...schema, params: idParams, response: { 200: decisionSchema } } },
      write(context, decide, { lockFirst: lockQueue }),
    );
  }
}
