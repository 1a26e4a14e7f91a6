import { useState } from 'react';
import { colors } from '../utils/theme';
import { useOnline } from './useOnline';

/** A RefreshControl's props. It spins for the user's own pull, not for refetches in the background. */
export function usePullToRefresh(refresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useOnline();

  async function onRefresh() {
    setIsRefreshing(true);
    try {
      await refresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  // A refetch waits for the network, so offline the spinner would never stop.
  return {
    refreshing: isRefreshing && isOnline,
    onRefresh,
    tintColor: colors.accent,
    colors: [colors.accent],
  };
}
