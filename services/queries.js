import { QueryClient, hashKey, onlineManager } from '@tanstack/react-query';
import { isTransient } from '../domain/errors';
import { pageOf } from '../domain/fields';
import { PRODUCTS_IN } from '../domain/product';
import { useSessionStore } from '../stores/session';
import { ApiError, callApi } from './api';
import { verdicts } from './verdicts';

const FRESH_MS = 30_000;
const RETRY_MS = 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A read is always tried, since the connection flag lags behind a signal that comes and goes.
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: FRESH_MS,
      retry: (failures, error) => failures < 1 && isTransient(error) && onlineManager.isOnline(),
      retryDelay: (failures, error) => error.retryAfterMs ?? RETRY_MS,
    },
  },
});

export const ownerOfQuery = ({ queryKey }) => queryKey[3];

function tokenOf(ownerId) {
  const { token, user } = useSessionStore.getState();
  if (user?.id !== ownerId) throw new ApiError({ code: 'unauthorized', status: 401 });
  return token;
}

/** The hashes of the reads that came from the device's storage, until a screen has asked for them. */
export const uncheckedReads = new Set();

// Another release may have saved it, so it goes through its schema like any reply. One that does not fit is dropped.
function checkSavedRead(queryKey, schema) {
  if (uncheckedReads.size === 0 || !uncheckedReads.delete(hashKey(queryKey))) return;
  const query = queryClient.getQueryCache().get(hashKey(queryKey));
  const saved = query?.state.data;
  if (!saved) return;
  try {
    const data = saved.pageParams
      ? { ...saved, pages: saved.pages.map((page) => schema.parse(page)) }
      : schema.parse(saved);
    query.setState({ data });
  } catch {
    queryClient.getQueryCache().remove(query);
  }
}

/** The products in a query's data, every page's for a list. They may not have been through their schema. */
export function productsOfQuery({ meta, state: { data } }) {
  if (!meta?.productsIn || !data) return [];
  return (data.pages ?? [data]).flatMap(PRODUCTS_IN[meta.productsIn]);
}

/**
 * React-query options for a read, under the key `[resource, path, query, owner]`. A private read is keyed
 * by its owner and is off for guests. `persist` keeps the answer on the device. A read whose reply holds products
 * says where with `productsIn`, a key of `PRODUCTS_IN`, and the keeper of verdicts then hears of them.
 */
export function apiQueryOptions({
  resource,
  path,
  query = {},
  schema,
  productsIn,
  about,
  isPrivate,
  persist,
  timeoutMs,
  ...options
}) {
  const ownerId = isPrivate ? (useSessionStore.getState().user?.id ?? 'guest') : null;
  const queryKey = [resource, path, query, ownerId];
  checkSavedRead(queryKey, schema);

  function queryFn({ signal, pageParam: cursor }) {
    const call = {
      query: { ...query, cursor },
      schema,
      signal,
      timeoutMs,
      token: ownerId && tokenOf(ownerId),
    };
    return productsIn ? verdicts.read(path, call, { productsIn, ...about }) : callApi(path, call);
  }

  return {
    queryKey,
    queryFn,
    meta: { persist, productsIn },
    ...(persist && { gcTime: Infinity }),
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
