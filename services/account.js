import { useSessionStore } from '../stores/session';
import { createLogger } from '../utils/logger';
import { callApi } from './api';
import { erasePerson, isAccountDeleted } from './personalData';

const log = createLogger('account');
// The server removes photos and calls Apple before it answers.
const DELETION_TIMEOUT_MS = 45_000;

/** Signs out at once, with or without a signal, and revokes the token if the server can be reached. */
export async function signOut() {
  const { token, user } = useSessionStore.getState();
  if (!user) return;
  callApi('/auth/sign-out', { method: 'POST', token }).catch((error) =>
    log.warn('The session was not revoked, so it will lapse unused', error),
  );
  await erasePerson(user.id);
}

/** Deletes the account on the server, then everything about the person on this device. */
export async function deleteAccount({ deleteReviews }) {
  const { token, user } = useSessionStore.getState();
  try {
    await callApi('/me', {
      method: 'DELETE',
      query: { deleteReviews },
      token,
      timeoutMs: DELETION_TIMEOUT_MS,
    });
  } catch (error) {
    // The deletion may have gone through with only its reply lost.
    if (!(await isAccountDeleted(user.id))) throw error;
  }
  await erasePerson(user.id);
}
