import { useLocalSearchParams } from 'expo-router';
import TicketForm from '../../components/tickets/TicketForm';
import TicketsSignIn from '../../components/tickets/TicketsSignIn';
import { usePendingWrites } from '../../hooks/useOutbox';
import { useSession } from '../../hooks/useSession';

export default function NewTicketScreen() {
  const { edit } = useLocalSearchParams();
  const { user } = useSession();
  const entry = usePendingWrites('ticket.open').find(({ id }) => id === edit);
  return user ? <TicketForm entry={entry} /> : <TicketsSignIn />;
}
