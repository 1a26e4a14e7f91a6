import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useTickets } from '../../hooks/useTickets';
import { t } from '../../i18n';
import { space } from '../../utils/theme';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import PendingWrite from '../PendingWrite';
import TicketCard from './TicketCard';

function UnsentTicket({ entry }) {
  const canEdit = entry.state === 'failed';
  return (
    <View style={styles.unsent}>
      <TicketCard ticket={{ ...entry.payload, updatedAt: entry.createdAt }} />
      <PendingWrite
        entry={entry}
        onEdit={canEdit ? () => router.navigate(`/tickets/new?edit=${entry.id}`) : undefined}
      />
    </View>
  );
}

export default function TicketList() {
  const { query, unsent } = useTickets();
  return (
    <PagedList
      query={query}
      header={unsent.length > 0 && unsent.map((entry) => <UnsentTicket key={entry.id} entry={entry} />)}
      renderItem={(ticket) => <TicketCard ticket={ticket} href={`/tickets/${ticket.id}`} />}
      empty={
        unsent.length === 0 && (
          <EmptyState
            icon="chatbubbles-outline"
            title={t('tickets.empty')}
            message={t('tickets.emptyHint')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  unsent: { gap: space.sm },
});
