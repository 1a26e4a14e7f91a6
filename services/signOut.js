import { useSessionStore } from '../stores/session';
import { clearIntent } from './intent';
import { getOutbox } from './outbox';
import { removePhotosOf } from './photos/kept';
import { forgetQueriesOf } from './queryCache';
import { clearSession } from './session';
import { removeStoredOf } from './storage';

/** Erases everything of the signed-in account from this device, unsent work included. */
export async function forgetAccount(ownerId = useSessionStore.getState().user?.id) {
  await clearSession();
  if (!ownerId) return;
  await getOutbox().forget(ownerId);
  await Promise.all([
    removeStoredOf(ownerId),
    removePhotosOf(ownerId),
    forgetQueriesOf(ownerId),
    clearIntent(),
  ]);
}
