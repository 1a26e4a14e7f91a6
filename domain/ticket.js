import { z } from 'zod';
import { text, timestamp, version } from './fields.js';

export const TICKET_CATEGORIES = ['account', 'verification', 'content', 'other'];
export const TICKET_STATUSES = ['open', 'answered', 'closed'];
export const SUBJECT_LIMIT = 120;
export const MESSAGE_LIMIT = 2000;
/** A thread is read whole, so a shopper cannot add to one that holds this many messages. */
export const THREAD_LIMIT = 200;

const messageText = text({ max: MESSAGE_LIMIT });

export const newTicketSchema = z.strictObject({
  subject: text({ max: SUBJECT_LIMIT }),
  category: z.enum(TICKET_CATEGORIES),
  message: messageText,
});
export const newMessageSchema = z.strictObject({ body: messageText });

/** The version of a ticket that its reader had on screen. */
export const seenVersionSchema = z.strictObject({ version });

export const ticketSchema = z.object({
  id: z.string(),
  subject: z.string(),
  category: z.string(),
  status: z.string(),
  isUnread: z.boolean(),
  version: z.number(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const messageSchema = z.object({
  id: z.string(),
  isFromStaff: z.boolean(),
  body: z.string(),
  createdAt: timestamp,
});

/** Shoppers hear from "Support": only staff see who wrote what. */
export const threadSchema = ticketSchema.extend({ messages: z.array(messageSchema) });

export const staffTicketSchema = ticketSchema.omit({ isUnread: true }).extend({ userName: z.string() });
export const staffThreadSchema = staffTicketSchema.extend({
  messages: z.array(messageSchema.extend({ authorName: z.string().nullable() })),
});

export const ticketCountSchema = z.object({ count: z.number() });
