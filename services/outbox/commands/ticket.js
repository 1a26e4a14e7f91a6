import { id } from '../../../domain/fields.js';
import {
  answerSchema,
  newMessageSchema,
  newTicketSchema,
  seenVersionSchema,
} from '../../../domain/ticket.js';

const affects = ['tickets'];

/** A write to one ticket, whose payload is the request's body and a `ticketId`. */
const onTicket = ({ schema, subject, method = 'POST', path }) => ({
  schema: schema.extend({ ticketId: id }),
  subject: ({ ticketId }) => `${subject}:${ticketId}`,
  request: ({ ticketId, ...body }) => ({ method, path: path(ticketId), body }),
  affects,
});

export const ticketCommands = {
  'ticket.open': {
    schema: newTicketSchema,
    subject: ({ subject }) => `newTicket:${subject}`,
    request: (body) => ({ method: 'POST', path: '/tickets', body }),
    affects,
  },
  'ticket.reply': onTicket({
    schema: newMessageSchema,
    subject: 'ticket',
    path: (ticketId) => `/tickets/${ticketId}/messages`,
  }),
  'ticket.markRead': {
    ...onTicket({
      schema: seenVersionSchema,
      subject: 'ticketRead',
      method: 'PUT',
      path: (ticketId) => `/tickets/${ticketId}/read`,
    }),
    replacesEarlier: true,
    settledBy: ['not_found'],
  },
  'ticket.answer': onTicket({
    schema: answerSchema,
    subject: 'staffTicket',
    path: (ticketId) => `/staff/tickets/${ticketId}/reply`,
  }),
  'ticket.close': {
    ...onTicket({
      schema: seenVersionSchema,
      subject: 'staffTicket',
      path: (ticketId) => `/staff/tickets/${ticketId}/close`,
    }),
    settledBy: ['stale_version'],
  },
};
