import { useState } from 'react';
import { TICKET_STATUSES } from '../../domain/ticket';
import { useTicketQueue } from '../../hooks/useTickets';
import { t } from '../../i18n';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import PillBar from '../PillBar';
import TicketCard from './TicketCard';
import { describeStatus } from './TicketStatus';

/** The Staff tab's tickets, under the tab's own `header`. */
export default function TicketQueue({ header }) {
  const [status, setStatus] = useState('open');
  const tickets = useTicketQueue(status);
  const filters = TICKET_STATUSES.map((value) => ({ value, label: describeStatus(value) }));

  return (
    <PagedList
      query={tickets}
      header={
        <>
          {header}
          <PillBar label={t('tickets.staff.filter')} options={filters} value={status} onChange={setStatus} />
        </>
      }
      renderItem={(ticket) => <TicketCard ticket={ticket} href={`/staff/tickets/${ticket.id}`} />}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title={t(`tickets.staff.empty.${status}`)}
          message={t('tickets.staff.emptyHint')}
        />
      }
    />
  );
}
