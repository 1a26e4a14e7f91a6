import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import {
  staffThreadSchema,
  staffTicketSchema,
  threadSchema,
  ticketCountSchema,
  ticketSchema,
} from '../domain/ticket';
import { createLogger } from '../utils/logger';
import { useApiList, useApiQuery } from './useApi';
import { queueWrite, usePendingWrites } from './useOutbox';
import { useSession } from './useSession';

const log = createLogger('tickets');
const THREAD_REFRESH_MS = 20_000;

const TICKET_READS = { resource: 'tickets', isPrivate: true, refreshOnFocus: true };

/** The entries whose result is not among `records` yet. */
const notYetIn = (records, entries) =>
  entries.filter(({ reply }) => !records?.some(({ id }) => id === reply?.id));

/** The user's tickets, and the new ones that are still in the outbox. */
export function useTickets() {
  const query = useApiList({ ...TICKET_READS, path: '/tickets', item: ticketSchema, persist: true });
  return { query, unsent: notYetIn(query.items, usePendingWrites('ticket.open')) };
}

export const useTicketQueue = (status) =>
  useApiList({ ...TICKET_READS, path: '/staff/tickets', query: { status }, item: staffTicketSchema });

export const useTicketWrites = (command, ticketId) =>
  usePendingWrites(command).filter(({ payload }) => payload.ticketId === ticketId);

function useThread({ id, folder, replyCommand, ...read }) {
  const path = `${folder}/${encodeURIComponent(id)}`;
  const query = useApiQuery({ ...TICKET_READS, path, refetchInterval: THREAD_REFRESH_MS, ...read });
  return {
    query,
    unsent: notYetIn(query.data?.messages, useTicketWrites(replyCommand, id)),
    sendReply: (body, queue) => queue(replyCommand, { ticketId: id, body }),
  };
}

/** One of the user's tickets: `{ query, unsent, sendReply }`. Having it on screen marks it as read. */
export function useTicket(id) {
  const thread = useThread({
    id,
    folder: '/tickets',
    replyCommand: 'ticket.reply',
    schema: threadSchema,
    persist: true,
  });
  const { isUnread, version } = thread.query.data ?? {};
  useFocusEffect(
    useCallback(() => {
      if (isUnread)
        queueWrite('ticket.markRead', { ticketId: id, version }).catch((error) => log.error(error));
    }, [id, isUnread, version]),
  );
  return thread;
}

/** Any ticket, for a moderator. It holds a shopper's words, so it is not kept on the device. */
export const useStaffTicket = (id) =>
  useThread({ id, folder: '/staff/tickets', replyCommand: 'ticket.answer', schema: staffThreadSchema });

/** How many of the user's tickets hold a reply that they have not read. */
export function useUnreadTicketCount() {
  const { data } = useApiQuery({ ...TICKET_READS, path: '/tickets/unread-count', schema: ticketCountSchema });
  return data?.count ?? 0;
}

/** How many tickets wait for staff. Zero for anyone but a moderator. */
export function useTicketQueueCount() {
  const { user } = useSession();
  const { data } = useApiQuery({
    ...TICKET_READS,
    path: '/staff/tickets/count',
    schema: ticketCountSchema,
    enabled: Boolean(user?.isModerator),
  });
  return data?.count ?? 0;
}
