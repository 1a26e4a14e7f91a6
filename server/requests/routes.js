import { z } from 'zod';
import { idParams, pageOf } from '../../domain/fields.js';
import {
  newRequestSchema,
  requestDetailSchema,
  requestEditSchema,
  requestSchema,
  unreadRequestsSchema,
} from '../../domain/request.js';
import { found } from '../errors.js';
import { pageFields } from '../http/paging.js';
import { write } from '../http/write.js';
import { removeOwnFiles } from '../media/ownership.js';
import { finishRequest } from './decisions.js';
import { cancelRequest } from './erasure.js';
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
        body: newRequestSchema,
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
        summary:
          'Correct a pending request, or answer one that needs information, which makes it pending again',
        params: idParams,
        body: requestEditSchema,
        response: { 200: requestDetailSchema },
      },
    },
    write(context, editRequest, { lockFirst: lockQueue }),
  );

  app.post(
    '/requests/:id/finish',
    {
      schema: {
        summary: 'Finish a request that needs information, once its product is verified',
        params: idParams,
        response: { 200: requestDetailSchema },
      },
    },
    write(context, finishRequest, { lockFirst: lockQueue }),
  );

  app.delete(
    '/requests/:id',
    {
      schema: {
        summary: 'Cancel an open request, which removes it and its private photos',
        params: idParams,
      },
    },
    async (request, reply) => {
      let mediaNames = [];
      async function cancel(call) {
        mediaNames = await cancelRequest(call);
      }
      await write(context, cancel, { lockFirst: lockQueue, whileSuspended: true })(request, reply);
      await removeOwnFiles(context, mediaNames).catch((error) =>
        context.log.error({ err: error }, "a cancelled request's files are left for the sweep"),
      );
      return reply;
    },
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
    write(
      context,
      async ({ trx, user, params, body }) => {
        const { id } = found(await findOwnRequest(trx, { id: params.id, userId: user.id }));
        await markSeen(trx, { id, position: body.position });
      },
      { whileSuspended: true },
    ),
  );

  staffRequestRoutes(app, context);
  reasonRoutes(app, context);
}
