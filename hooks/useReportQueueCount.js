import { reportCountSchema } from '../domain/report';
import { useApiQuery } from './useApiQuery';
import { useSession } from './useSession';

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
