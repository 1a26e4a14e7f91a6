import { dehydrate, focusManager, hydrate } from '@tanstack/react-query';
import { z } from 'zod';
import { pageOf } from '../domain/fields';
import { createLogger } from '../utils/logger';
import { readText, writeFile } from './files';
import { queryClient, uncheckedReads } from './queries';
import { unwrapStored, wrapStored } from './storedFormat';

// React Query's own persister saves after a change to any query, the first time at once. That would put the writing of
// this whole file between a scan and its verdict, so only its `dehydrate` and `hydrate` are used.

const FILE = 'queries.json';
const SAVE_DELAY_MS = 250;
const KEPT_QUERIES = 400;
export const KEPT_PAGES = 3;

const log = createLogger('queryCache');
const savedSchema = z.object({
  queries: z.array(
    z.looseObject({ queryKey: z.array(z.unknown()), queryHash: z.string(), state: z.looseObject({}) }),
  ),
});

const firstPages = (data) =>
  data?.pageParams
    ? { pages: data.pages.slice(0, KEPT_PAGES), pageParams: data.pageParams.slice(0, KEPT_PAGES) }
    : data;

// Each comes back stale, so that it is shown at once and refreshed behind.
const asRestored = (state) => ({
  ...state,
  status: 'success',
  error: null,
  fetchFailureReason: null,
  isInvalidated: true,
});

function saveQueries() {
  // Reads in use come first, which includes the user's favorites however long ago they were read.
  const isInUse = ({ queryHash }) =>
    Number(queryClient.getQueryCache().get(queryHash).getObserversCount() > 0);
  const queries = dehydrate(queryClient, {
    // Whatever has data is kept, even when its last refetch failed: that is when it matters most.
    shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.persist) && state.data !== undefined,
    shouldDehydrateMutation: () => false,
    serializeData: firstPages,
  })
    .queries.sort((a, b) => isInUse(b) - isInUse(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, KEPT_QUERIES);
  return writeFile(FILE, wrapStored({ queries })).catch((error) =>
    log.error('The cache could not be saved', error),
  );
}

/** Puts the kept reads back. */
export async function loadQueries() {
  const saved = unwrapStored(await readText(FILE).catch(() => null), savedSchema)?.queries ?? [];
  const queries = saved.map((query) => ({ ...query, state: asRestored(query.state) }));
  hydrate(queryClient, { queries }, { defaultOptions: { queries: { gcTime: Infinity } } });
  for (const { queryHash } of queries) uncheckedReads.add(queryHash);
}

/** Saves kept reads soon after they change, and at once when the app leaves the front. Returns a function that stops. */
export function keepQueriesSaved() {
  let timer = null;

  function saveIfDue() {
    if (timer === null) return;
    clearTimeout(timer);
    timer = null;
    saveQueries();
  }

  const stopChanges = queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    const hasChanged = type === 'removed' || action?.type === 'success';
    if (hasChanged && query.meta?.persist) timer ??= setTimeout(saveIfDue, SAVE_DELAY_MS);
  });
  const stopFocus = focusManager.subscribe(saveIfDue);

  return () => {
    stopChanges();
    stopFocus();
    saveIfDue();
  };
}

/** Removes the reads that pass `isUnwanted`, from the device too. */
export function forgetQueries(isUnwanted) {
  queryClient.removeQueries({ predicate: isUnwanted });
  return saveQueries();
}

/**
 * Query options that start a read from others on the device, so that it has something to show offline. The newest
 * read whose path matches, and of whose data `pick` makes something, is used. It is read from the server at once.
 */
export function startFromSaved(pathPattern, pick) {
  const find = () =>
    queryClient
      .getQueryCache()
      .findAll({ predicate: ({ queryKey, state }) => Boolean(state.data) && pathPattern.test(queryKey[1]) })
      .map(({ state }) => ({ data: pick(state.data), asOf: state.dataUpdatedAt }))
      .sort((a, b) => b.asOf - a.asOf)
      .find(({ data }) => data);
  return { initialData: () => find()?.data, initialDataUpdatedAt: () => find()?.asOf, staleTime: 0 };
}

/** The same for a list of `item` at `path`, which starts from the first page of that list under other parameters. */
export const startFromSavedList = (path, item) =>
  startFromSaved(new RegExp(`^${path}$`), ({ pages }) => {
    const page = pageOf(item).safeParse(pages?.[0]).data;
    // Its cursor belongs to the other parameters.
    return page && { pages: [{ ...page, nextCursor: null }], pageParams: [null] };
  });
