import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import PageTitle from '../../components/PageTitle';
import PillBar from '../../components/PillBar';
import ReportQueue from '../../components/reports/ReportQueue';
import Screen from '../../components/Screen';
import RequestQueue from '../../components/staff/RequestQueue';
import StaffOnly from '../../components/staff/StaffOnly';
import TabHeader from '../../components/TabHeader';
import TicketQueue from '../../components/tickets/TicketQueue';
import { useReportQueueCount } from '../../hooks/useReports';
import { useRequestQueueCounts } from '../../hooks/useStaffRequests';
import { useTicketQueueCount } from '../../hooks/useTickets';
import { t } from '../../i18n';

function Queues() {
  const [queue, setQueue] = useState('requests');
  const [filters, setFilters] = useState({});
  const counts = {
    requests: useRequestQueueCounts().data?.pending.barcodes,
    reports: useReportQueueCount(),
    tickets: useTicketQueueCount(),
  };
  const tabs = Object.entries(counts).map(([value, count]) => ({
    value,
    count,
    label: t(`staff.queues.${value}`),
  }));
  const header = (
    <>
      <View style={styles.title}>
        <PageTitle title={t('staff.title')} />
        <Button
          compact
          variant="secondary"
          icon="add"
          title={t('staff.product.add')}
          href="/staff/products/new"
        />
      </View>
      <PillBar mode="tabs" label={t('staff.queues.label')} options={tabs} value={queue} onChange={setQueue} />
    </>
  );

  if (queue === 'reports') return <ReportQueue header={header} />;
  if (queue === 'tickets') return <TicketQueue header={header} />;
  return <RequestQueue header={header} filters={filters} onFilter={setFilters} />;
}

export default function StaffScreen() {
  return (
    <StaffOnly header={<TabHeader />}>
      <Screen title={t('staff.title')} header={<TabHeader />} layout="list">
        <Queues />
      </Screen>
    </StaffOnly>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
