import { z } from 'zod';
import { id, pageOf, text, timestamp, version } from './fields.js';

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
  reviewOf: id.optional().describe("A product, when the ticket is about the shopper's review of it."),
});
export const newMessageSchema = z.strictObject({ body: messageText });
export const answerSchema = newMessageSchema.extend({
  version: version
    .optional()
    .describe('The version that was read. If the shopper wrote since, it stays open.'),
});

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

export const staffTicketSchema = ticketSchema
  .omit({ isUnread: true })
  .extend({ userId: z.string(), userName: z.string(), waitingSince: timestamp });
export const staffThreadSchema = staffTicketSchema.extend({
  messages: z.array(messageSchema.extend({ authorName: z.string().nullable() })),
  isOwnCase: z.boolean().describe('The reader opened this ticket, and has to leave it to a colleague.'),
  review: z
    .object({ productName: z.string(), stars: z.number(), text: z.string(), status: z.string() })
    .nullable()
    .describe('The review that the ticket is about, as it stands now.'),
});

export const ticketQueueSchema = pageOf(staffTicketSchema).extend({ openCount: z.number() });

export const ticketCountSchema = z.object({ count: z.number() });
