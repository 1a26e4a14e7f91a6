import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { apiListOptions, apiQueryOptions } from '../services/queries';
import { useSessionStore } from '../stores/session';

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
