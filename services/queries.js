import { QueryClient, onlineManager } from '@tanstack/react-query';
import { isTransient } from '../domain/errors';
import { pageOf } from '../domain/fields';
import { useSessionStore } from '../stores/session';
import { ApiError, callApi } from './api';

const FRESH_MS = 30_000;

/** Query options that put a read on the allow-list of the saved cache. */
export const KEPT_ON_DEVICE = { gcTime: Infinity, meta: { persist: true } };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A read is always tried, since the connection flag lags behind a signal that comes and goes.
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: FRESH_MS,
      retry: (failures, error) => failures < 1 && isTransient(error) && onlineManager.isOnline(),
    },
  },
});

export const ownerOfQuery = ({ queryKey }) => queryKey[3];

function tokenOf(ownerId) {
  const { token, user } = useSessionStore.getState();
  if (user?.id !== ownerId) throw new ApiError({ code: 'unauthorized', status: 401 });
  return token;
}

/**
 * React-query options for a read, under the key `[resource, path, query, owner]`. A private read is keyed
 * by its owner and is off for guests. `persist` keeps the answer on the device.
 */
export function apiQueryOptions({
  resource,
  path,
  query = {},
  schema,
  isPrivate,
  persist,
  timeoutMs,
  ...options
}) {
  const ownerId = isPrivate ? (useSessionStore.getState().user?.id ?? 'guest') : null;
  return {
    queryKey: [resource, path, query, ownerId],
    queryFn: ({ signal, pageParam: cursor }) =>
      callApi(path, {
        query: { ...query, cursor },
        schema,
        signal,
        timeoutMs,
        token: ownerId && tokenOf(ownerId),
      }),
    ...(persist && KEPT_ON_DEVICE),
    ...options,
    ...(ownerId === 'guest' && { enabled: false, placeholderData: undefined }),
  };
}

const pageSchemas = new WeakMap();

/** The same for a paged list of `item`. Pass `schema` instead when its pages hold more than items. */
export function apiListOptions({ item, ...spec }) {
  if (item && !pageSchemas.has(item)) pageSchemas.set(item, pageOf(item));
  return {
    ...apiQueryOptions({ schema: pageSchemas.get(item), ...spec }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** Marks these resources stale, and resolves once those on screen have been read again. */
export async function refreshResources(resources) {
  const predicate = ({ queryKey }) => resources.includes(queryKey[0]);
  // A first read that is still under way may have been answered before the change.
  await queryClient.cancelQueries({ predicate, type: 'active' });
  await queryClient.invalidateQueries({ predicate });
}
