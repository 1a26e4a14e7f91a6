import { ticketCountSchema } from '../domain/ticket';
import { useApiQuery } from './useApiQuery';
import { useSession } from './useSession';
import { TICKET_READS } from './useTickets';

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
