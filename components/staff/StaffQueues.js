import { useState } from 'react';
import { useReportQueueCount } from '../../hooks/useReports';
import { useRequestQueueCounts } from '../../hooks/useStaffRequests';
import { useTicketQueueCount } from '../../hooks/useTickets';
import { t } from '../../i18n';
import PageTitle from '../PageTitle';
import PillBar from '../PillBar';
import ReportQueue from '../reports/ReportQueue';
import TicketQueue from '../tickets/TicketQueue';
import RequestQueue from './RequestQueue';

const QUEUES = { requests: RequestQueue, reports: ReportQueue, tickets: TicketQueue };

export default function StaffQueues() {
  const [queue, setQueue] = useState('requests');
  const counts = {
    requests: useRequestQueueCounts().data?.pending.barcodes,
    reports: useReportQueueCount(),
    tickets: useTicketQueueCount(),
  };
  const tabs = Object.keys(QUEUES).map((value) => ({
    value,
    label: t(`staff.queues.${value}`),
    count: counts[value],
  }));
  const Queue = QUEUES[queue];

  return (
    <Queue
      header={
        <>
          <PageTitle title={t('staff.title')} />
          <PillBar
            mode="tabs"
            label={t('staff.queues.label')}
            options={tabs}
            value={queue}
            onChange={setQueue}
          />
        </>
      }
    />
  );
}
