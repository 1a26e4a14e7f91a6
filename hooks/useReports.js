import { reportCaseSchema } from '../domain/report';
import { useApiList } from './useApiQuery';
import { queueWrite, usePendingWrites } from './useOutbox';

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
