import { z } from 'zod';
import { isTransient } from '../domain/errors';
import { useSessionStore } from '../stores/session';
import { createLogger } from '../utils/logger';
import { apiUrl, callApi } from './api';
import { apiCall } from './apiCall';
import { clearPictureCache } from './pictureCache';
import { savePreferences } from './preferences';
import { clearHistory } from './scanner/history';
import { expireSession } from './session';
import { forgetAccount } from './signOut';
import { readStored, removeStored, writeStored } from './storage';

const log = createLogger('account');
// The server removes photos and calls Apple before it answers.
const DELETION_TIMEOUT_MS = 45_000;

// Holds the user's id from asking for deletion until the answer is known. Deleting revokes the token, so a 401
// meanwhile means that a call whose reply was lost went through.
const UNANSWERED_KEY = 'unansweredDeletion';
const readUnanswered = () => readStored(UNANSWERED_KEY, z.string());
const clearUnanswered = () => removeStored(UNANSWERED_KEY);

// The chosen region goes too, or it would be copied to whoever signs in next.
const leaveDevice = (userId) => Promise.all([forgetAccount(userId), savePreferences({ region: null })]);

/** Signs out at once, with or without a signal, and revokes the token if the server can be reached. */
export async function signOut() {
  const { token, user } = useSessionStore.getState();
  apiCall(apiUrl('/auth/sign-out'), { method: 'POST', token }).catch((error) =>
    log.warn('The session was not revoked, so it will lapse unused', error),
  );
  await clearUnanswered();
  await leaveDevice(user?.id);
}

async function askToDelete({ token, user, deleteReviews }) {
  const wasAsked = (await readUnanswered()) === user.id;
  await writeStored(UNANSWERED_KEY, user.id).catch(log.error);
  try {
    await apiCall(apiUrl('/me'), {
      method: 'DELETE',
      query: { deleteReviews },
      token,
      timeoutMs: DELETION_TIMEOUT_MS,
    });
  } catch (error) {
    if (error.code === 'unauthorized' && wasAsked) return;
    if (!isTransient(error)) await clearUnanswered();
    if (error.code === 'unauthorized') await expireSession(token);
    throw error;
  }
}

async function eraseDeleted(userId) {
  const erasures = [leaveDevice(userId), clearHistory(), clearPictureCache()];
  for (const { reason } of await Promise.allSettled(erasures)) {
    if (reason) log.error("Part of a deleted account's copy could not be erased", reason);
  }
  await clearUnanswered();
}

/** Deletes the account on the server, then everything about the person on this device. */
export async function deleteAccount({ deleteReviews }) {
  const request = { ...useSessionStore.getState(), deleteReviews };
  await askToDelete(request).catch((error) =>
    isTransient(error) ? askToDelete(request) : Promise.reject(error),
  );
  await eraseDeleted(request.user.id);
}

async function settleUnanswered() {
  const userId = await readUnanswered();
  if (!userId) return;
  const { token } = useSessionStore.getState();
  if (!token) return eraseDeleted(userId);
  // A 401 here ends the session, which settles it in turn.
  await callApi('/me', { token }).then(clearUnanswered, () => null);
}

/** Clears the device after a deletion whose replies were all lost, across a restart too. Returns a function that stops. */
export function watchDeletion() {
  const settle = () => settleUnanswered().catch(log.error);
  settle();
  return useSessionStore.subscribe(({ token }, before) => before.token && !token && settle());
}
