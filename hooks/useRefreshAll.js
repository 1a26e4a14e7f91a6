import { queryClient } from '../services/queries';

const refreshAll = () => queryClient.refetchQueries({ type: 'active' });

/** Pull-to-refresh for a screen that is put together from many reads. */
export function useRefreshAll() {
  return refreshAll;
}
