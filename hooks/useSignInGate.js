import { router, usePathname } from 'expo-router';
import { describeError } from '../i18n';
import { clearIntent, readIntent, saveIntent } from '../services/intent';
import { saveSession } from '../services/session';
import { useSessionStore } from '../stores/session';
import { showToast } from '../stores/toast';
import { queueWrite } from './useOutbox';

async function act({ href, write }) {
  if (write) await queueWrite(write.command, write.payload).catch((error) => showToast(describeError(error)));
  if (href) router.push(href);
}

/**
 * `gate({ href })` opens a screen and `gate({ write: { command, payload } })` queues a write: at once
 * for a signed-in user, and after sign-in for a guest. `gate({})` only signs in.
 */
export function useSignInGate() {
  const from = usePathname();
  return async ({ href, write } = {}) => {
    if (useSessionStore.getState().user) return act({ href, write });
    // An action that was interrupted by a restart is still wanted.
    if (href || write || !(await readIntent())) await saveIntent({ from, href, write });
    router.navigate('/auth/sign-in');
  };
}

function leaveSignIn(intent) {
  if (router.canGoBack()) router.back();
  else router.replace(intent?.from ?? '/');
}

async function takeIntent() {
  const intent = await readIntent();
  await clearIntent();
  return intent;
}

const signInExit = {
  async finish(session) {
    const intent = await takeIntent();
    await saveSession(session);
    leaveSignIn(intent);
    if (intent) await act(intent);
  },
  cancel: async () => leaveSignIn(await takeIntent()),
};

/** The two ways out of the sign-in screen. Both return to where the guest came from. */
export function useSignInExit() {
  return signInExit;
}
