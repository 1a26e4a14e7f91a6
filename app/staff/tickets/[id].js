import { useLocalSearchParams } from 'expo-router';
import StaffThread from '../../../components/tickets/StaffThread';
import TicketsSignIn from '../../../components/tickets/TicketsSignIn';
import { useSession } from '../../../hooks/useSession';

export default function StaffTicketScreen() {
  const { id } = useLocalSearchParams();
  const { user } = useSession();
  return user ? <StaffThread id={id} /> : <TicketsSignIn />;
}
