import { useQueries } from '@tanstack/react-query';
import { pageOf } from '../domain/fields';
import {
  photoCheckSchema,
  queueCountsSchema,
  queueItemSchema,
  reasonSchema,
  staffRequestSchema,
} from '../domain/moderation';
import { productSchema } from '../domain/product';
import { apiQueryOptions } from '../services/queries';
import { useApiList, useApiQuery } from './useApiQuery';

const PHOTO_CHECK_TIMEOUT_MS = 45_000;
const SEARCH_RESULTS = 5;
const READS = { resource: 'staffRequests', isPrivate: true };
const productPage = pageOf(productSchema);
const reasonPage = pageOf(reasonSchema);

const requestRead = (id, filters) => ({
  ...READS,
  path: `/staff/requests/${id}`,
  query: filters,
  schema: staffRequestSchema,
});

const photoCheckRead = (id) => ({
  resource: 'photoChecks',
  isPrivate: true,
  path: `/staff/requests/${id}/photo-check`,
  schema: photoCheckSchema,
  timeoutMs: PHOTO_CHECK_TIMEOUT_MS,
  staleTime: 0,
});

export function useRequestQueue(filters) {
  return useApiList({
    ...READS,
    path: '/staff/requests',
    query: filters,
    item: queueItemSchema,
    refreshOnFocus: true,
  });
}

export function useRequestQueueCounts() {
  return useApiQuery({
    ...READS,
    path: '/staff/requests/counts',
    schema: queueCountsSchema,
    refreshOnFocus: true,
  });
}

export function useStaffRequest(id, filters) {
  return useApiQuery({ ...requestRead(id, filters), staleTime: 0 });
}

export const usePhotoCheck = (id) => useApiQuery(photoCheckRead(id));

/** Loads the next request and has its photos read while the moderator is still looking at this one. */
export function useReadAhead(nextId, filters) {
  const reads = nextId ? [requestRead(nextId, filters), photoCheckRead(nextId)] : [];
  useQueries({ queries: reads.map(apiQueryOptions) });
}

/** Products to link a request to: those that `search` finds, or the likely matches when it is empty. */
export function useLinkCandidates(requestId, search) {
  const read = search
    ? {
        resource: 'products',
        path: '/products',
        query: { q: search, verified: false, limit: SEARCH_RESULTS },
      }
    : { ...READS, path: `/staff/requests/${requestId}/matches` };
  return useApiQuery({ ...read, schema: productPage });
}

export function useSavedReasons() {
  const read = { resource: 'reasons', isPrivate: true, path: '/staff/reasons', schema: reasonPage };
  return useApiQuery({ ...read, persist: true }).data?.items ?? [];
}
