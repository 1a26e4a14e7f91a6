import { useLocalSearchParams } from 'expo-router';
import OwnThread from '../../components/tickets/OwnThread';
import TicketsSignIn from '../../components/tickets/TicketsSignIn';
import { useSession } from '../../hooks/useSession';

export default function TicketScreen() {
  const { id } = useLocalSearchParams();
  const { user } = useSession();
  return user ? <OwnThread id={id} /> : <TicketsSignIn />;
}
