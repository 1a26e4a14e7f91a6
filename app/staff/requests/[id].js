import { useLocalSearchParams } from 'expo-router';
import DecisionScreen from '../../../components/staff/DecisionScreen';
import StaffOnly from '../../../components/staff/StaffOnly';
import StaffRecord from '../../../components/staff/StaffRecord';
import { useStaffRequest } from '../../../hooks/useStaffRequests';
import { t } from '../../../i18n';

function StaffRequest({ id, filters }) {
  const query = useStaffRequest(id, filters);
  return (
    <StaffRecord query={query} title={t('staff.decision.title')} missingTitle={t('requests.detail.missing')}>
      <DecisionScreen query={query} filters={filters} />
    </StaffRecord>
  );
}

export default function StaffRequestScreen() {
  const { id, status, categoryId, shared } = useLocalSearchParams();
  return (
    <StaffOnly>
      <StaffRequest key={id} id={id} filters={{ status, categoryId, shared }} />
    </StaffOnly>
  );
}
