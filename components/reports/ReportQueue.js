import { useState } from 'react';
import { likelyReason } from '../../domain/report';
import { refreshAll } from '../../hooks/useApi';
import { useWriteDone } from '../../hooks/useOutbox';
import { usePackGroups } from '../../hooks/usePackReports';
import { decideCase, undoDecision, useReportCases, useReportCounts } from '../../hooks/useReports';
import { useSelection } from '../../hooks/useScreen';
import { t } from '../../i18n';
import { showToast, toastError } from '../../stores/toast';
import { formatAge } from '../../utils/dates';
import Card from '../Card';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import PillBar from '../PillBar';
import ProductHeading from '../reviews/ProductHeading';
import Text from '../Text';
import HideSheet from './HideSheet';
import ReportCaseCard from './ReportCaseCard';

const VIEWS = ['open', 'packs', 'actioned', 'dismissed'];

const decide = (choice) => decideCase(choice).catch(toastError);

function announce({ entry: { command, payload }, error }) {
  if (command !== 'report.decide') return;
  if (error) return toastError(error);
  const { decision, isDeleted } = payload;
  const undo = { label: t('reports.queue.undo'), onPress: () => undoDecision(payload).catch(toastError) };
  const done = decision === 'restore' && isDeleted ? 'restoreDeleted' : decision;
  showToast(t(`reports.queue.done.${done}`), { action: decision === 'undo' ? undefined : undo });
}

/** The Staff tab's Reports: cases to decide, packs that look different, and what has been decided. */
export default function ReportQueue({ header }) {
  const [view, setView] = useState('open');
  const { packCount } = useReportCounts();
  const views = VIEWS.map((value) => ({
    value,
    label: t(`reports.queue.${value}`),
    count: value === 'packs' ? packCount : 0,
  }));
  useWriteDone(announce);

  const list = {
    // The counts on the tabs are read again with the list.
    onRefresh: refreshAll,
    header: (
      <>
        {header}
        <PillBar label={t('reports.queue.views')} options={views} value={view} onChange={setView} />
      </>
    ),
    empty: (
      <EmptyState
        icon="flag-outline"
        title={t(`reports.queue.none.${view}`)}
        message={t(`reports.queue.noneHint.${view}`)}
      />
    ),
  };
  return view === 'packs' ? <PackGroups {...list} /> : <Cases status={view} {...list} />;
}

function Cases({ status, ...list }) {
  const cases = useReportCases(status);
  const hiding = useSelection();
  return (
    <>
      <PagedList
        query={cases}
        renderItem={(reportCase) => (
          <ReportCaseCard
            reportCase={reportCase}
            onDecide={(decision) =>
              decision === 'hide' ? hiding.open(reportCase) : decide({ reportCase, decision })
            }
          />
        )}
        {...list}
      />
      {hiding.selected && (
        <HideSheet
          key={hiding.selected.id}
          targetType={hiding.selected.targetType}
          likelyReason={likelyReason(hiding.selected)}
          visible={hiding.isOpen}
          onHide={(reason) => decide({ reportCase: hiding.selected, decision: 'hide', reason })}
          onClose={hiding.close}
        />
      )}
    </>
  );
}

function PackGroups(list) {
  function renderGroup({ reportCount, peopleCount, since, ...product }) {
    const reports = t('reports.pack.staff.count', { count: reportCount });
    const summary = t('reports.pack.staff.people', { reports, count: peopleCount, age: formatAge(since) });
    return (
      <Card label={`${product.name}, ${summary}`} href={`/staff/packs/${product.id}`}>
        <ProductHeading opens product={product}>
          <Text variant="caption" color="accent">
            {summary}
          </Text>
        </ProductHeading>
      </Card>
    );
  }
  return <PagedList query={usePackGroups()} renderItem={renderGroup} {...list} />;
}
