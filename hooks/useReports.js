import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { reportCaseSchema, reportCountSchema } from '../domain/report';
import { useWantedReport } from '../stores/report';
import { useApiList, useApiQuery } from './useApi';
import { queueWrite, usePendingWrites } from './useOutbox';
import { useSelection } from './useScreen';
import { useSession } from './useSession';
import { useSignInGate } from './useSignIn';

export const sendReport = (report) => queueWrite('report.create', report);

/** The user's report on a target, until the server has it. */
export function usePendingReport(targetId) {
  return usePendingWrites('report.create').findLast((entry) => entry.payload.targetId === targetId);
}

/** The staff queue: `open` cases, or `actioned` ones. Nothing of it is kept on the device. */
export function useReportCases(status) {
  return useApiList({
    resource: 'reports',
    path: '/staff/reports',
    query: { status },
    item: reportCaseSchema,
    isPrivate: true,
    refreshOnFocus: true,
  });
}

/** Queues a moderator's `decision` on a case as they saw it. */
export function decideCase({ reportCase: { id, version }, decision, reason }) {
  return queueWrite('report.decide', { caseId: id, version, decision, reason });
}

export function usePendingDecision(caseId) {
  return usePendingWrites('report.decide').findLast((entry) => entry.payload.caseId === caseId);
}

/** A screen's Report sheet for one type of target. A guest signs in first, and finds it open on coming back. */
export function useReportSheet(targetType) {
  const gate = useSignInGate();
  const { selected, isOpen, open, close } = useSelection();
  const wanted = useWantedReport((state) => state.wanted);
  const pathname = usePathname();
  const isWantedHere = useIsFocused() && wanted?.targetType === targetType && wanted.from === pathname;

  const openWanted = useEffectEvent(() => {
    open(wanted.targetId);
    useWantedReport.setState({ wanted: null });
  });
  useEffect(() => {
    if (isWantedHere) openWanted();
  }, [isWantedHere]);

  return {
    targetId: selected,
    isOpen,
    close,
    open: (targetId) => gate({ report: { targetType, targetId } }),
  };
}

/** How many reported things await a moderator. 0 for everybody else. */
export function useReportQueueCount() {
  const { user } = useSession();
  const { data } = useApiQuery({
    resource: 'reports',
    path: '/staff/reports/count',
    schema: reportCountSchema,
    isPrivate: true,
    enabled: Boolean(user?.isModerator),
    refreshOnFocus: true,
  });
  return data?.count ?? 0;
}
