import { router, useLocalSearchParams, useNavigation, usePathname, useRoute } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { SIGN_IN_PATH } from '../domain/signIn';
import { describeError } from '../i18n';
import { clearIntent, readIntent, saveIntent } from '../services/intent';
import { saveSession } from '../services/session';
import { redeemCode, requestCode } from '../services/signIn/codes';
import { abandonSignIn, clearAwaitedCode, clearProgress, readAwaitedCode } from '../services/signIn/progress';
import { beginProviderSignIn, redeemHandoff } from '../services/signIn/providers';
import { usePreferences } from '../stores/preferences';
import { useWantedReport } from '../stores/report';
import { useSessionStore } from '../stores/session';
import { showToast } from '../stores/toast';
import { haptics } from '../utils/haptics';
import { goBack } from '../utils/navigation';
import { useAction } from './useApi';
import { useRegion } from './useConfig';
import { queueWrite } from './useOutbox';
import { useSession } from './useSession';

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

function useCompletion() {
  const { finish } = useSignInExit();
  return async (session) => {
    await clearProgress();
    await finish(session);
    haptics.success();
    // A region chosen on this device outranks the account's, and the server has to agree with what is shown.
    const { region } = usePreferences.getState();
    if (region && region !== session.user.region) await queueWrite('profile.region', { region });
  };
}

/** Drops the waiting action when the screen is left, whether by button, gesture or the browser's Back. */
export function useAbandonOnLeaving() {
  const navigation = useNavigation();
  const { key } = useRoute();
  useEffect(
    () => () => {
      // The screen also unmounts when Android ends the activity, and its route is then still in the stack.
      if (!navigation.getState().routes.some((route) => route.key === key)) abandonSignIn();
    },
    [navigation, key],
  );
}

/** Signing in with a code. `awaited` is undefined while it loads, and null until a code has been asked for. */
export function useCodeSignIn() {
  const region = useRegion();
  const complete = useCompletion();
  const [awaited, setAwaited] = useState();
  useEffect(() => {
    readAwaitedCode().then(setAwaited, () => setAwaited(null));
  }, []);

  const verifying = useAction(async (code) => complete(await redeemCode({ ...awaited, region, code })));
  const sending = useAction(async ({ channel, to }) => {
    verifying.reset();
    const sent = await requestCode({ channel, to, region });
    setAwaited({ ...sent, wasResent: Boolean(awaited) });
  });

  function changeAddress() {
    sending.reset();
    setAwaited(null);
    return clearAwaitedCode();
  }

  return { awaited, sending, verifying, changeAddress };
}

/**
 * Signing in with Google or Apple. A browser's answer always passes through the route's parameters, so one path
 * serves the web's redirect, iOS's result and Android's link, which may even start the app afresh.
 */
export function useProviderSignIn() {
  const region = useRegion();
  const complete = useCompletion();
  const navigation = useNavigation();
  const { handoff, failure } = useLocalSearchParams();

  const redeeming = useAction(async (code) => complete(await redeemHandoff(code)));
  const { mutate: redeem } = redeeming;
  useEffect(() => {
    if (handoff) redeem(handoff);
  }, [handoff, redeem]);

  const beginning = useAction(async (provider) => {
    redeeming.reset();
    navigation.setParams({ handoff: undefined, failure: undefined });
    const { session, answer } = await beginProviderSignIn({ provider, region });
    if (session) await complete(session);
    if (answer) navigation.setParams({ handoff: answer.handoff, failure: answer.failure });
  });

  const reportedError = failure && failure !== 'cancelled' ? { code: 'sign_in_failed' } : null;
  return {
    begin: beginning.mutate,
    busyProvider: beginning.isPending ? beginning.variables : null,
    isFinishing: redeeming.isPending,
    error: beginning.error ?? redeeming.error ?? reportedError,
  };
}

/** Reopens sign-in, over the screen it came from, when the app was ended while the shopper fetched their code. */
export function useResumeSignIn() {
  const { user } = useSession();
  const pathname = usePathname();

  const resume = useEffectEvent(async () => {
    if (user || pathname !== '/' || !(await readAwaitedCode())) return;
    const from = (await readIntent())?.from;
    if (from && from !== pathname) router.navigate(from);
    router.push(SIGN_IN_PATH);
  });
  useEffect(() => void resume(), []);
}
