import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import {
  staffThreadSchema,
  threadSchema,
  ticketCountSchema,
  ticketQueueSchema,
  ticketSchema,
} from '../domain/ticket';
import { apiQueryOptions, queryClient } from '../services/queries';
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

const QUEUE_COUNT_READ = { ...TICKET_READS, path: '/staff/tickets/count', schema: ticketCountSchema };

/** The tickets of one status. Each page brings the count of open ones, so the two always agree. */
export function useTicketQueue(status) {
  const queue = useApiList({
    ...TICKET_READS,
    path: '/staff/tickets',
    query: { status },
    schema: ticketQueueSchema,
  });
  const count = queue.data?.pages.at(-1).openCount;
  const { dataUpdatedAt } = queue;
  useEffect(() => {
    const { queryKey } = apiQueryOptions(QUEUE_COUNT_READ);
    const isNewest = dataUpdatedAt >= (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0);
    if (count !== undefined && isNewest) queryClient.setQueryData(queryKey, { count });
  }, [count, dataUpdatedAt]);
  return queue;
}

export const useTicketWrites = (command, ticketId) =>
  usePendingWrites(command).filter(({ payload }) => payload.ticketId === ticketId);

function useThread({ id, folder, replyCommand, ...read }) {
  const path = `${folder}/${encodeURIComponent(id)}`;
  const query = useApiQuery({ ...TICKET_READS, path, refetchInterval: THREAD_REFRESH_MS, ...read });
  return {
    query,
    unsent: notYetIn(query.data?.messages, useTicketWrites(replyCommand, id)),
    replyCommand,
    replyFields: { ticketId: id },
    draftName: `${replyCommand}/${id}`,
  };
}

/** One of the user's tickets, with their `unsent` replies. Having it on screen marks it as read. */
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
export function useStaffTicket(id) {
  const thread = useThread({
    id,
    folder: '/staff/tickets',
    replyCommand: 'ticket.answer',
    schema: staffThreadSchema,
  });
  return { ...thread, replyFields: { ticketId: id, version: thread.query.data?.version } };
}

/** How many of the user's tickets hold a reply that they have not read. */
export function useUnreadTicketCount() {
  const { data } = useApiQuery({ ...TICKET_READS, path: '/tickets/unread-count', schema: ticketCountSchema });
  return data?.count ?? 0;
}

/** How many tickets wait for staff. Zero for anyone but a moderator. */
export function useTicketQueueCount() {
  const { user } = useSession();
  const { data } = useApiQuery({ ...QUEUE_COUNT_READ, enabled: Boolean(user?.isModerator) });
  return data?.count ?? 0;
}
