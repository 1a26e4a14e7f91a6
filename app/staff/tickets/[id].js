import { useLocalSearchParams } from 'expo-router';
import StaffOnly from '../../../components/staff/StaffOnly';
import StaffThread from '../../../components/tickets/StaffThread';

export default function StaffTicketScreen() {
  const { id } = useLocalSearchParams();
  return (
    <StaffOnly>
      <StaffThread id={id} />
    </StaffOnly>
  );
}
