import { useLocalSearchParams } from 'expo-router';
import TicketForm from '../../components/tickets/TicketForm';
import TicketsSignIn from '../../components/tickets/TicketsSignIn';
import { useSession } from '../../hooks/useSession';

export default function NewTicketScreen() {
  const params = useLocalSearchParams();
  const { user } = useSession();
  return user ? <TicketForm {...params} /> : <TicketsSignIn />;
}
