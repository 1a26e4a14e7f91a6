import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { OPEN_REQUEST_LIMIT } from '../domain/limits';
import {
  keysOfRequest,
  keysOfSubmission,
  requestDetailSchema,
  requestSchema,
  sharesKey,
  unreadRequestsSchema,
} from '../domain/request';
import { createLogger } from '../utils/logger';
import { useApiList, useApiQuery } from './useApi';
import { queueWrite, usePendingWrites } from './useOutbox';

const log = createLogger('requests');
const READS = { resource: 'requests', isPrivate: true, persist: true, refreshOnFocus: true };

/** The user's requests in a `state`: 'all', 'open' or 'closed'. The first page of open ones holds them all. */
export function useRequests(state) {
  const query = { state: state === 'all' ? undefined : state, limit: OPEN_REQUEST_LIMIT };
  return useApiList({ ...READS, path: '/requests', query, item: requestSchema });
}

export function useRequest(id) {
  return useApiQuery({ ...READS, path: `/requests/${id}`, schema: requestDetailSchema });
}

export function useUnreadRequests() {
  const { data } = useApiQuery({ ...READS, path: '/requests/unread', schema: unreadRequestsSchema });
  return data ?? { count: 0, latest: null };
}

/** The user's submissions and replies that the server has not confirmed, oldest first. */
export function useUnsentRequests() {
  const entries = usePendingWrites('request.');
  return useMemo(() => entries.filter((entry) => entry.command !== 'request.seen'), [entries]);
}

/** The user's `unsent` submission or open `request` for a code. It works offline, from the saved list. */
export function useOwnRequestFor({ barcode = '', symbology }) {
  const keys = keysOfSubmission({ barcode, symbology });
  const open = useRequests('open');
  const unsent = usePendingWrites('request.create').find(({ payload }) =>
    sharesKey(keysOfSubmission(payload), keys),
  );
  const request = open.items.find((item) => sharesKey(keysOfRequest(item), keys));
  return { unsent, request, isChecking: open.isFetching };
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
