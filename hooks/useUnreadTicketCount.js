import { ticketCountSchema } from '../domain/ticket';
import { useApiQuery } from './useApiQuery';
import { TICKET_READS } from './useTickets';

/** How many of the user's tickets hold a reply that they have not read. */
export function useUnreadTicketCount() {
  const { data } = useApiQuery({ ...TICKET_READS, path: '/tickets/unread-count', schema: ticketCountSchema });
  return data?.count ?? 0;
}
