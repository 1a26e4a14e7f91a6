import { useLocalSearchParams } from 'expo-router';
import PackComparison from '../../../components/reports/PackComparison';
import StaffOnly from '../../../components/staff/StaffOnly';

export default function StaffPacksScreen() {
  const { id } = useLocalSearchParams();
  return (
    <StaffOnly>
      <PackComparison key={id} productId={id} />
    </StaffOnly>
  );
}
