import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { printedBarcode } from '../domain/barcode';
import { OPEN_REQUEST_LIMIT } from '../domain/limits';
import {
  keysOfRequest,
  keysOfSubmission,
  requestDetailSchema,
  requestSchema,
  sharesKey,
  unreadRequestsSchema,
} from '../domain/request';
import { isListed, listingFor } from '../domain/verdict';
import { draftKey, saveDraft } from '../services/drafts';
import { needsUser } from '../services/outbox/entries';
import { lookUp } from '../services/scanner/products';
import { createLogger } from '../utils/logger';
import { useApiList, useApiQuery, useRefreshOnFocus } from './useApi';
import { queueWrite, usePendingWrites } from './useOutbox';
import { useListings } from './useVerdicts';

const log = createLogger('requests');
const READS = { resource: 'requests', isPrivate: true, persist: true, refreshOnFocus: true };

/**
 * The user's requests in a `state`: 'all', 'open' or 'closed', without those that they have cancelled.
 * The first page of open ones holds them all.
 */
export function useRequests(state) {
  const query = { state: state === 'all' ? undefined : state, limit: OPEN_REQUEST_LIMIT };
  const list = useApiList({ ...READS, path: '/requests', query, item: requestSchema });
  const cancellations = usePendingWrites('request.cancel').filter((entry) => !needsUser(entry));
  const isCancelled = ({ id }) => cancellations.some(({ payload }) => payload.id === id);
  return { ...list, items: list.items.filter((request) => !isCancelled(request)) };
}

export function useRequest(id) {
  return useApiQuery({ ...READS, path: `/requests/${id}`, schema: requestDetailSchema });
}

export function useUnreadRequests() {
  const { data } = useApiQuery({ ...READS, path: '/requests/unread', schema: unreadRequestsSchema });
  return data ?? { count: 0, latest: null };
}

/** The user's submissions and edits that the server has not confirmed, oldest first. */
export const useUnsentRequests = () =>
  usePendingWrites('request.').filter(({ command }) => ['request.create', 'request.edit'].includes(command));

/** The id that the request of an unsent submission or edit has, or will have. */
export const requestIdOf = ({ id, payload }) => payload.id ?? payload.requestId ?? id;

/** Whether the server turned a submission down because of a product or request that it already has. */
export const isUnneeded = ({ command, state, error }) =>
  command === 'request.create' &&
  state === 'failed' &&
  Boolean(error.details?.product ?? error.details?.request);

export const editDraftName = (id) => `request/${id}/edit`;

/** Queues a request's cancellation, and drops a half-typed edit that nothing could open afterwards. */
export async function cancelRequest({ id, barcode, symbology }, options) {
  const { entry } = await queueWrite('request.cancel', { id, barcode, symbology }, options);
  await saveDraft(draftKey(entry.ownerId, editDraftName(id)), null);
}

/** The user's `unsent` submission or open `request` for a code. It works offline, from the saved list. */
export function useOwnRequestFor({ barcode = '', symbology }) {
  const keys = keysOfSubmission({ barcode, symbology });
  const open = useRequests('open');
  const unsent = usePendingWrites('request.create').find(
    (entry) => !isUnneeded(entry) && sharesKey(keysOfSubmission(entry.payload), keys),
  );
  const request = open.items.find((item) => sharesKey(keysOfRequest(item), keys));
  return { unsent, request, isChecking: open.isFetching };
}

/**
 * What a request's barcode finds now, asked again whenever its screen comes into view. `listing` is null until the
 * device knows, and `mayAskAgain` says that a new request for the barcode would be taken.
 */
export function useRequestListing(request) {
  const { barcode, symbology, productId, name, brand } = request;
  const keys = keysOfRequest(request);
  const digits = printedBarcode(barcode, symbology);
  const { refetch, isLoading } = useQuery({
    queryKey: ['products', 'forRequest', keys],
    queryFn: ({ signal }) => lookUp({ keys, digits }, signal).then(() => null),
    retry: false,
    gcTime: 0,
  });
  useRefreshOnFocus(refetch, true);

  const listings = useListings(keys);
  if (!listings) return { listing: null, mayAskAgain: false };
  const verified = listings.find(({ verdict }) => verdict === 'verified');
  const listing = verified ?? listings.find(isListed) ?? listings[0];
  return {
    listing: productId ? listingFor({ id: productId, name, brand }, listing) : listing,
    mayAskAgain: !isLoading && !verified && listings.some(({ verdict }) => verdict !== 'withdrawn'),
  };
}

/** Marks a request's news as read while it is on screen. */
export function useMarkSeen({ id, unread, events }) {
  const isFocused = useIsFocused();
  const position = events.at(-1).position;
  useEffect(() => {
    if (!unread || !isFocused) return;
    queueWrite('request.seen', { id, position }).catch((error) => log.warn('Not marked as read', error));
  }, [id, unread, position, isFocused]);
}
