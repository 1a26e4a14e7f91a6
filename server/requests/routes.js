import { z } from 'zod';
import { idParams, pageOf } from '../../domain/fields.js';
import {
  requestDetailSchema,
  requestEditSchema,
  requestSchema,
  submissionSchema,
  unreadRequestsSchema,
} from '../../domain/request.js';
import { found } from '../errors.js';
import { pageFields } from '../http/paging.js';
import { write } from '../http/write.js';
import { lockQueue } from './groups.js';
import { detailForOwner } from './queue.js';
import { reasonRoutes } from './reasonRoutes.js';
import { staffRequestRoutes } from './staffRoutes.js';
import { findOwnRequest, listOwnRequests, markSeen, readUnread } from './store.js';
import { editRequest, submitRequest } from './submissions.js';

export function requestRoutes(app, context) {
  const { db } = context;

  app.post(
    '/requests',
    {
      schema: {
        summary: 'Send a product in for verification',
        description: '409 duplicate_open_request carries `request`, and already_verified carries `product`.',
        body: submissionSchema,
        response: { 201: requestDetailSchema },
      },
    },
    write(context, submitRequest, { status: 201, lockFirst: lockQueue }),
  );

  app.get(
    '/requests',
    {
      schema: {
        summary: 'Your requests, the latest change first',
        querystring: z.strictObject({ state: z.enum(['open', 'closed']).optional(), ...pageFields }),
        response: { 200: pageOf(requestSchema) },
      },
    },
    ({ user, query }) => listOwnRequests(db, { userId: user.id, ...query }),
  );

  app.get(
    '/requests/unread',
    { schema: { summary: 'Your requests that have news', response: { 200: unreadRequestsSchema } } },
    ({ user }) => readUnread(db, user.id),
  );

  app.get(
    '/requests/:id',
    {
      schema: {
        summary: 'One of your requests, with its timeline',
        params: idParams,
        response: { 200: requestDetailSchema },
      },
    },
    async ({ user, params }) =>
      detailForOwner(db, found(await findOwnRequest(db, { id: params.id, userId: user.id }))),
  );

  app.patch(
    '/requests/:id',
    {
      schema: {
        summary: 'Edit or reply to a request that needs more information, which makes it pending again',
        params: idParams,
        body: requestEditSchema,
        response: { 200: requestDetailSchema },
      },
    },
    write(context, editRequest, { lockFirst: lockQueue }),
  );

  app.put(
    '/requests/:id/seen',
    {
      schema: {
        summary: "Mark a request's timeline as read, up to the event at a position",
        params: idParams,
        body: z.strictObject({ position: z.int32().min(1) }),
      },
    },
    write(context, async ({ trx, user, params, body }) => {
      const { id } = found(await findOwnRequest(trx, { id: params.id, userId: user.id }));
      await markSeen(trx, { id, position: body.position });
    }),
  );

  staffRequestRoutes(app, context);
  reasonRoutes(app, context);
}
