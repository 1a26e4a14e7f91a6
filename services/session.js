import { sessionSchema } from '../domain/user';
import { usePreferences } from '../stores/preferences';
import { SIGNED_OUT, useSessionStore } from '../stores/session';
import { createLogger } from '../utils/logger';
import { readSessionText, removeSessionText, writeSessionText } from './secureSession';

const log = createLogger('session');

async function readSession() {
  try {
    const text = await readSessionText();
    return text && sessionSchema.parse(JSON.parse(text));
  } catch (error) {
    log.error('The stored session could not be read', error);
    return null;
  }
}

/** Call after the preferences have loaded. */
export async function loadSession() {
  // The iOS keychain outlives an uninstall, and a fresh install must start as a guest.
  if (!usePreferences.getState().disclaimerAck) return clearSession();
  useSessionStore.setState((await readSession()) ?? SIGNED_OUT);
}

/** The token and its user are one record, so a write can never go out under another person's token. */
export async function saveSession({ token, user }) {
  await writeSessionText(JSON.stringify({ token, user }));
  useSessionStore.setState({ token, user });
}

/** Takes in fresh details of the user, unless they have signed out meanwhile. */
export async function updateSessionUser(user) {
  const { token, user: current } = useSessionStore.getState();
  if (current?.id !== user.id) return;
  useSessionStore.setState({ user });
  await writeSessionText(JSON.stringify({ token, user }));
}

export async function clearSession() {
  useSessionStore.setState(SIGNED_OUT);
  await removeSessionText();
}

/** Ends the session if `token`, which the server refused, is still its token. Unsent work stays for its owner. */
export async function expireSession(token) {
  if (token && token === useSessionStore.getState().token) await clearSession();
}
