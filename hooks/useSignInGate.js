import { router, usePathname } from 'expo-router';
import { SIGN_IN_PATH } from '../domain/signIn';
import { describeError } from '../i18n';
import { clearIntent, readIntent, saveIntent } from '../services/intent';
import { saveSession } from '../services/session';
import { useWantedReport } from '../stores/report';
import { useSessionStore } from '../stores/session';
import { showToast } from '../stores/toast';
import { goBack } from '../utils/navigation';
import { queueWrite } from './useOutbox';

async function act({ from, href, write, report }) {
  if (write) await queueWrite(write.command, write.payload).catch((error) => showToast(describeError(error)));
  if (href) router.push(href);
  if (report) useWantedReport.setState({ wanted: { ...report, from } });
}

/**
 * `gate({ href })` opens a screen, `gate({ write: { command, payload } })` queues a write and `gate({ report })`
 * opens a Report sheet: at once for a signed-in user, and after sign-in for a guest. `gate({})` only signs in.
 */
export function useSignInGate() {
  const from = usePathname();
  return async (action = {}) => {
    const intent = { from, ...action };
    if (useSessionStore.getState().user) return act(intent);
    // An action that was interrupted by a restart is still wanted.
    if (Object.values(action).some(Boolean) || !(await readIntent())) await saveIntent(intent);
    router.navigate(SIGN_IN_PATH);
  };
}

const leaveSignIn = (intent) => goBack(intent?.from);

async function takeIntent() {
  const intent = await readIntent();
  await clearIntent();
  return intent;
}

const signInExit = {
  async finish(session) {
    // In this order, a keychain that refuses the session leaves the action for the next try.
    await saveSession(session);
    const intent = await takeIntent();
    leaveSignIn(intent);
    if (intent) await act(intent);
  },
  cancel: async () => leaveSignIn(await takeIntent()),
};

/** The two ways out of the sign-in screen. Both return to where the guest came from. */
export function useSignInExit() {
  return signInExit;
}
