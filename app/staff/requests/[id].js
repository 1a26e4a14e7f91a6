import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DecisionScreen from '../../../components/staff/DecisionScreen';
import DeskQueue from '../../../components/staff/DeskQueue';
import StaffOnly from '../../../components/staff/StaffOnly';
import StaffRecord from '../../../components/staff/StaffRecord';
import { useIsDesk } from '../../../hooks/useLayout';
import { useStaffRequest } from '../../../hooks/useStaffRequests';
import { t } from '../../../i18n';

function StaffRequest({ id, filters, isDesk, ...decisions }) {
  const query = useStaffRequest(id, filters);
  return (
    <StaffRecord
      query={query}
      wide={isDesk}
      title={t('staff.decision.title')}
      missingTitle={t('requests.detail.missing')}
    >
      <DecisionScreen query={query} filters={filters} {...decisions} />
    </StaffRecord>
  );
}

export default function StaffRequestScreen() {
  const { id, status, categoryId, shared } = useLocalSearchParams();
  const filters = useMemo(() => ({ status, categoryId, shared }), [status, categoryId, shared]);
  const isDesk = useIsDesk();
  // On a slow connection the server's replies still offer requests that were decided here a moment ago.
  const [decidedIds, setDecidedIds] = useState([]);
  return (
    <StaffOnly>
      <View style={styles.panes}>
        {isDesk && <DeskQueue currentId={id} filters={filters} />}
        <StaffRequest
          key={id}
          id={id}
          filters={filters}
          isDesk={isDesk}
          decidedIds={decidedIds}
          onDecided={(ids) => setDecidedIds((earlier) => [...earlier, ...ids])}
        />
      </View>
    </StaffOnly>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
});
