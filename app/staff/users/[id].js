import { useLocalSearchParams } from 'expo-router';
import AccountHistory from '../../../components/staffUsers/AccountHistory';
import StaffOnly from '../../../components/staff/StaffOnly';

export default function StaffUserScreen() {
  const { id } = useLocalSearchParams();
  return (
    <StaffOnly>
      <AccountHistory key={id} userId={id} />
    </StaffOnly>
  );
}
