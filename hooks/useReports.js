import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { reportCaseSchema, reportCountSchema, staffSellerSchema } from '../domain/report';
import { useWantedReport } from '../stores/report';
import { useApiList, useApiQuery } from './useApi';
import { queueWrite, usePendingWrites } from './useOutbox';
import { useSelection } from './useScreen';
import { useSession } from './useSession';
import { useSignInGate } from './useSignIn';

/** The user's report on a target, until the server has it. */
export function usePendingReport(targetId) {
  return usePendingWrites('report.create').findLast((entry) => entry.payload.targetId === targetId);
}

/** The staff queue: `open`, `actioned` or `dismissed` cases. Nothing of it is kept on the device. */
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
export function decideCase({ reportCase: { id, version, current }, decision, reason }) {
  return queueWrite('report.decide', { caseId: id, version, decision, reason, isDeleted: !current });
}

/** Undoes the decision that a write with this payload made, which raised its case's version by one. */
export function undoDecision({ caseId, version }) {
  return queueWrite('report.decide', { caseId, version: version + 1, decision: 'undo' });
}

/** Queues a moderator's hide of a review as they saw it, reported or not. */
export function hideReview({ id, updatedAt }, reason) {
  return queueWrite('report.hideReview', { reviewId: id, seenUpdatedAt: updatedAt, reason });
}

export function usePendingHide(reviewId) {
  return usePendingWrites('report.hideReview').findLast((entry) => entry.payload.reviewId === reviewId);
}

/** For staff: a seller, even one that is hidden. */
export function useStaffSeller(id) {
  return useApiQuery({
    resource: 'reports',
    path: `/staff/sellers/${id}`,
    schema: staffSellerSchema,
    isPrivate: true,
  });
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
    open({ targetId: wanted.targetId, seenUpdatedAt: wanted.seenUpdatedAt });
    useWantedReport.setState({ wanted: null });
  });
  useEffect(() => {
    if (isWantedHere) openWanted();
  }, [isWantedHere]);

  return {
    target: selected && { targetType, ...selected },
    isOpen,
    close,
    open: (targetId, seenUpdatedAt) => gate({ report: { targetType, targetId, seenUpdatedAt } }),
  };
}

/** How many reported things (`count`) and products with pack reports (`packCount`) await a moderator. */
export function useReportCounts() {
  const { user } = useSession();
  const { data } = useApiQuery({
    resource: 'reports',
    path: '/staff/reports/count',
    schema: reportCountSchema,
    isPrivate: true,
    enabled: Boolean(user?.isModerator),
    refreshOnFocus: true,
  });
  return data ?? { count: 0, packCount: 0 };
}

export function useReportQueueCount() {
  const { count, packCount } = useReportCounts();
  return count + packCount;
}
