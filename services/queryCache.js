import { focusManager } from '@tanstack/react-query';
import { z } from 'zod';
import { createLogger } from '../utils/logger';
import { readText, writeFile } from './files';
import { KEPT_ON_DEVICE, ownerOfQuery, queryClient } from './queries';
import { unwrapStored, wrapStored } from './storedFormat';

const FILE = 'queries.json';
const SAVE_DELAY_MS = 250;
const KEPT_QUERIES = 400;
const KEPT_PAGES = 3;

const log = createLogger('queryCache');
const cacheSchema = z.array(
  z.object({ queryKey: z.array(z.unknown()), data: z.unknown(), updatedAt: z.number() }),
);

// Whatever has data is kept, even when its last refetch failed: that is when the copy matters most.
const isKept = ({ meta, state }) => meta?.persist && state.data !== undefined;

function toRecord({ queryKey, state: { data, dataUpdatedAt } }) {
  const firstPages = data?.pageParams && {
    pages: data.pages.slice(0, KEPT_PAGES),
    pageParams: data.pageParams.slice(0, KEPT_PAGES),
  };
  return { queryKey, data: firstPages || data, updatedAt: dataUpdatedAt };
}

function saveQueries() {
  const records = queryClient.getQueryCache().getAll().filter(isKept).map(toRecord);
  const newest = records.sort((a, b) => b.updatedAt - a.updatedAt).slice(0, KEPT_QUERIES);
  return writeFile(FILE, wrapStored(newest)).catch((error) =>
    log.error('The cache could not be saved', error),
  );
}

/** Puts the kept reads back, marked stale so that each is shown at once and refreshed behind. */
export async function loadQueries() {
  const records = unwrapStored(await readText(FILE).catch(() => null), cacheSchema) ?? [];
  for (const { queryKey, data, updatedAt } of records) {
    const query = queryClient.getQueryCache().build(queryClient, { queryKey, ...KEPT_ON_DEVICE });
    query.setData(data, { updatedAt, manual: true });
    query.invalidate();
  }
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

export function forgetQueriesOf(ownerId) {
  queryClient.removeQueries({ predicate: (query) => ownerOfQuery(query) === ownerId });
  return saveQueries();
}
