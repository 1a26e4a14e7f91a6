import { isTransient } from '../domain/errors';
import { useSessionStore } from '../stores/session';
import { createLogger } from '../utils/logger';
import { apiUrl } from './api';
import { apiCall } from './apiCall';
import { clearPictureCache } from './pictureCache';
import { savePreferences } from './preferences';
import { clearHistory } from './scanner/history';
import { expireSession } from './session';
import { forgetAccount } from './signOut';

const log = createLogger('account');
// The server removes photos and calls Apple before it answers.
const DELETION_TIMEOUT_MS = 45_000;

let unansweredToken = null;

// The chosen region goes too, or it would be copied to whoever signs in next.
const leaveDevice = (userId) => Promise.all([forgetAccount(userId), savePreferences({ region: null })]);

/** Signs out at once, with or without a signal, and revokes the token if the server can be reached. */
export async function signOut() {
  const { token, user } = useSessionStore.getState();
  apiCall(apiUrl('/auth/sign-out'), { method: 'POST', token }).catch((error) =>
    log.warn('The session was not revoked, so it will lapse unused', error),
  );
  await leaveDevice(user?.id);
}

async function askToDelete({ token, deleteReviews }) {
  try {
    await apiCall(apiUrl('/me'), {
      method: 'DELETE',
      query: { deleteReviews },
      token,
      timeoutMs: DELETION_TIMEOUT_MS,
    });
  } catch (error) {
    // Deleting revokes the token, so a 401 after a call whose answer was lost means that the call went through.
    if (error.code === 'unauthorized' && unansweredToken === token) return;
    if (error.code === 'unauthorized') await expireSession(token);
    if (isTransient(error)) unansweredToken = token;
    throw error;
  }
}

/** Deletes the account on the server, then everything about the person on this device. */
export async function deleteAccount({ deleteReviews }) {
  const { token, user } = useSessionStore.getState();
  const request = { token, deleteReviews };
  await askToDelete(request).catch((error) =>
    isTransient(error) ? askToDelete(request) : Promise.reject(error),
  );

  const erasures = [leaveDevice(user.id), clearHistory(), clearPictureCache()];
  for (const { reason } of await Promise.allSettled(erasures)) {
    if (reason) log.error("Part of a deleted account's copy could not be erased", reason);
  }
}
