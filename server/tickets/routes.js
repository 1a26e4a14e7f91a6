import { z } from 'zod';
import { idParams, pageOf } from '../../domain/fields.js';
import { HOUR_MS } from '../../domain/limits.js';
import {
  TICKET_STATUSES,
  answerSchema,
  newMessageSchema,
  newTicketSchema,
  seenVersionSchema,
  staffThreadSchema,
  threadSchema,
  ticketCountSchema,
  ticketQueueSchema,
  ticketSchema,
} from '../../domain/ticket.js';
import { pageFields, pageQuery } from '../http/paging.js';
import { write } from '../http/write.js';
import { closeTicket, markRead, openTicket, readForStaff, replyAsOwner, replyAsStaff } from './service.js';
import {
  countOpenTickets,
  countUnreadTickets,
  listOwnTickets,
  listTicketQueue,
  readThread,
} from './store.js';

const NEW_TICKETS_PER_HOUR = 60;
// A ticket is how a suspended person appeals.
const OWNER_WRITE = { status: 201, whileSuspended: true };

const queueQuery = z.strictObject({ ...pageFields, status: z.enum(TICKET_STATUSES).default('open') });

function shopperRoutes(app, context) {
  const { db } = context;

  app.get(
    '/tickets',
    {
      schema: {
        summary: 'Your tickets, latest change first',
        querystring: pageQuery,
        response: { 200: pageOf(ticketSchema) },
      },
    },
    ({ user, query }) => listOwnTickets(db, { userId: user.id, ...query }),
  );

  app.get(
    '/tickets/unread-count',
    {
      schema: {
        summary: 'How many of your tickets hold an unread reply',
        response: { 200: ticketCountSchema },
      },
    },
    async ({ user }) => ({ count: await countUnreadTickets(db, user.id) }),
  );

  app.get(
    '/tickets/:id',
    {
      schema: {
        summary: 'One of your tickets, with its messages',
        params: idParams,
        response: { 200: threadSchema },
      },
    },
    ({ user, params }) => readThread(db, { id: params.id, ownerId: user.id }),
  );

  app.post(
    '/tickets',
    {
      config: { rateLimit: { max: NEW_TICKETS_PER_HOUR, timeWindow: HOUR_MS } },
      schema: { summary: 'Open a ticket', body: newTicketSchema, response: { 201: threadSchema } },
    },
    write(
      context,
      ({ trx, user, body, now }) => openTicket(trx, { userId: user.id, ...body, now }),
      OWNER_WRITE,
    ),
  );

  app.post(
    '/tickets/:id/messages',
    {
      schema: {
        summary: 'Reply to your ticket, which reopens it',
        params: idParams,
        body: newMessageSchema,
        response: { 201: z.object({ id: z.string() }) },
      },
    },
    write(
      context,
      ({ trx, user, params, body, now }) =>
        replyAsOwner(trx, { id: params.id, userId: user.id, ...body, now }),
      OWNER_WRITE,
    ),
  );

  app.put(
    '/tickets/:id/read',
    { schema: { summary: 'Mark your ticket as read', params: idParams, body: seenVersionSchema } },
    write(
      context,
      ({ trx, user, params, body }) => markRead(trx, { id: params.id, userId: user.id, ...body }),
      { whileSuspended: true },
    ),
  );
}

function staffRoutes(app, context) {
  const { db } = context;

  app.get(
    '/staff/tickets',
    {
      schema: {
        summary: 'The tickets of one status',
        querystring: queueQuery,
        response: { 200: ticketQueueSchema },
      },
    },
    async ({ query }) => ({ ...(await listTicketQueue(db, query)), openCount: await countOpenTickets(db) }),
  );

  app.get(
    '/staff/tickets/count',
    { schema: { summary: 'How many tickets are open', response: { 200: ticketCountSchema } } },
    async () => ({ count: await countOpenTickets(db) }),
  );

  app.get(
    '/staff/tickets/:id',
    {
      schema: {
        summary: 'Any ticket, with its messages and their authors',
        params: idParams,
        response: { 200: staffThreadSchema },
      },
    },
    ({ user, params }) => readForStaff(db, { id: params.id, moderatorId: user.id }),
  );

  app.post(
    '/staff/tickets/:id/reply',
    {
      schema: {
        summary: 'Answer a ticket',
        params: idParams,
        body: answerSchema,
        response: { 201: z.object({ id: z.string(), status: z.string() }) },
      },
    },
    write(
      context,
      ({ trx, user, params, body, now }) =>
        replyAsStaff(trx, { id: params.id, moderatorId: user.id, ...body, now }),
      { status: 201 },
    ),
  );

  app.post(
    '/staff/tickets/:id/close',
    { schema: { summary: 'Close a ticket', params: idParams, body: seenVersionSchema } },
    write(context, ({ trx, user, params, body, now }) =>
      closeTicket(trx, { id: params.id, moderatorId: user.id, ...body, now }),
    ),
  );
}

export function ticketRoutes(app, context) {
  shopperRoutes(app, context);
  staffRoutes(app, context);
}
