import { useState } from 'react';
import { useWriteDone } from '../../hooks/useOutbox';
import { decideCase, useReportCases } from '../../hooks/useReports';
import { useSelection } from '../../hooks/useScreen';
import { describeError, t } from '../../i18n';
import { showToast } from '../../stores/toast';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import PillBar from '../PillBar';
import HideSheet from './HideSheet';
import ReportCaseCard from './ReportCaseCard';

const STATUSES = ['open', 'actioned'];

const decide = (choice) => decideCase(choice).catch((error) => showToast(describeError(error)));

/** The Staff tab's Reports list: what awaits a decision, and what has been hidden. */
export default function ReportQueue({ header }) {
  const [status, setStatus] = useState('open');
  const cases = useReportCases(status);
  const hiding = useSelection();
  const views = STATUSES.map((value) => ({ value, label: t(`reports.queue.${value}`) }));

  useWriteDone(({ entry, error }) => {
    if (entry.command !== 'report.decide') return;
    showToast(error ? describeError(error) : t(`reports.queue.done.${entry.payload.decision}`));
  });

  return (
    <>
      <PagedList
        query={cases}
        header={
          <>
            {header}
            <PillBar
              wrap
              label={t('reports.queue.views')}
              options={views}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        renderItem={(reportCase) => (
          <ReportCaseCard
            reportCase={reportCase}
            onDecide={(decision) =>
              decision === 'hide' ? hiding.open(reportCase) : decide({ reportCase, decision })
            }
          />
        )}
        empty={
          <EmptyState
            icon="flag-outline"
            title={t(`reports.queue.none.${status}`)}
            message={t(`reports.queue.noneHint.${status}`)}
          />
        }
      />
      {hiding.selected && (
        <HideSheet
          key={hiding.selected.id}
          reportCase={hiding.selected}
          visible={hiding.isOpen}
          onHide={(reason) => decide({ reportCase: hiding.selected, decision: 'hide', reason })}
          onClose={hiding.close}
        />
      )}
    </>
  );
}
