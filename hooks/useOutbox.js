import { useEffect, useEffectEvent, useMemo } from 'react';
import { hasUnfinishedEdit } from '../services/drafts';
import { getOutbox, onWriteDone } from '../services/outbox';
import { useOutboxStore } from '../stores/outbox';
import { useSession } from './useSession';

// After this long a screen stops waiting for the server and shows the write as queued.
const PATIENCE_MS = 4000;

function withinPatience(outcome) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ status: 'waiting' }), PATIENCE_MS);
    outcome.then(resolve).finally(() => clearTimeout(timer));
  });
}

/**
 * Queues a write, and resolves to `{ entry, outcome }` once it is on the device. `outcome` then gives
 * `{ status: 'sent', reply }`, `{ status: 'settled' | 'failed', error }` or `{ status: 'waiting' }`.
 */
export async function queueWrite(command, payload, options) {
  try {
    const { entry, outcome } = await getOutbox().enqueue(command, payload, options);
    return { entry, outcome: withinPatience(outcome) };
  } catch (error) {
    throw Object.assign(error, { code: error.issues ? 'invalid_input' : 'storage_failed' });
  }
}

export const retryWrite = (id) => getOutbox().retry(id);
export const discardWrite = (id) => getOutbox().discard(id);

/**
 * Keeps a queued write from going out while its edit form is open, and afterwards for as long as that form has a
 * draft. The draft's name must end with `/${id}`.
 */
export function useHoldWrite(id) {
  useEffect(() => {
    if (!id) return undefined;
    getOutbox().hold(id, true);
    return () => getOutbox().hold(id, hasUnfinishedEdit(id));
  }, [id]);
}

/** The signed-in user's queued writes whose command begins with `prefix`, oldest first. */
export function usePendingWrites(prefix = '') {
  const ownerId = useSession().user?.id;
  const entries = useOutboxStore((outbox) => outbox.entries);
  return useMemo(
    () => entries.filter((entry) => entry.ownerId === ownerId && entry.command.startsWith(prefix)),
    [entries, ownerId, prefix],
  );
}

/** Calls `listener({ entry, status, reply, error })` when one of the user's writes ends, however late. */
export function useWriteDone(listener) {
  const { user } = useSession();
  const notify = useEffectEvent((ending) => ending.entry.ownerId === user?.id && listener(ending));
  useEffect(() => onWriteDone(notify), []);
}
