import { onlineManager, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState, useSyncExternalStore } from 'react';
import { apiListOptions, apiQueryOptions, queryClient } from '../services/queries';
import { useSessionStore } from '../stores/session';
import { haptics } from '../utils/haptics';
import { colors } from '../utils/theme';

/** Reads again each time the screen comes into view, joining a read that is already under way. */
export function useRefreshOnFocus(refetch, isWanted) {
  useFocusEffect(
    useCallback(() => {
      if (isWanted) refetch({ cancelRefetch: false });
    }, [refetch, isWanted]),
  );
}

// A private read's key holds its owner, so it has to be worked out again when that changes.
const useOwner = ({ isPrivate }) => useSessionStore((session) => isPrivate && session.user?.id);

/** One read from the API. See `apiQueryOptions` for the fields. */
export function useApiQuery({ refreshOnFocus = false, ...spec }) {
  useOwner(spec);
  const options = apiQueryOptions(spec);
  const query = useQuery(options);
  useRefreshOnFocus(query.refetch, refreshOnFocus && options.enabled !== false);
  return query;
}

/** A paged list from the API, with every loaded page's `items` joined. */
export function useApiList({ refreshOnFocus = false, ...spec }) {
  useOwner(spec);
  const options = apiListOptions(spec);
  const query = useInfiniteQuery(options);
  useRefreshOnFocus(query.refetch, refreshOnFocus && options.enabled !== false);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}

/** The state of work that is not queued, such as a step of sign-in. It runs at once, offline too. */
export function useAction(action) {
  return useMutation({
    mutationFn: action,
    networkMode: 'always',
    gcTime: 0,
    onError: () => haptics.warning(),
  });
}

const isOnline = () => onlineManager.isOnline();

/** Whether our API was reachable when last probed. */
export function useOnline() {
  return useSyncExternalStore(onlineManager.subscribe, isOnline);
}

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

/** Pull-to-refresh for a screen that is put together from many reads. */
export const refreshAll = () => queryClient.refetchQueries({ type: 'active' });
