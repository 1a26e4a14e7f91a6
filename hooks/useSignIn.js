import { router, useLocalSearchParams, useNavigation, usePathname, useRoute } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { SIGN_IN_PATH } from '../domain/signIn';
import { clearIntent, readIntent, saveIntent } from '../services/intent';
import { handOverTo } from '../services/personalData';
import { savePreferences } from '../services/preferences';
import { saveSession } from '../services/session';
import { redeemCode, requestCode } from '../services/signIn/codes';
import { abandonSignIn, clearAwaitedCode, clearProgress, readAwaitedCode } from '../services/signIn/progress';
import { beginProviderSignIn, redeemHandoff } from '../services/signIn/providers';
import { usePreferences } from '../stores/preferences';
import { useWantedReport } from '../stores/report';
import { useSessionStore } from '../stores/session';
import { toastError } from '../stores/toast';
import { haptics } from '../utils/haptics';
import { goBack } from '../utils/navigation';
import { useAction } from './useApi';
import { useRegion } from './useConfig';
import { queueWrite } from './useOutbox';
import { useSession } from './useSession';

async function act({ from, href, write, report }) {
  if (write) await queueWrite(write.command, write.payload).catch(toastError);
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
    // This replaces any action left from an earlier try, which may have been someone else's.
    await saveIntent(intent);
    router.navigate(SIGN_IN_PATH);
  };
}

async function takeIntent() {
  const intent = await readIntent();
  await clearIntent();
  return intent;
}

/** Leaves the sign-in screen for the one that the guest came from, and drops their action. */
export const cancelSignIn = async () => goBack((await takeIntent())?.from);

/** `guestRegion` is what the sign-in screen went by. It fills in for an account that has none. */
async function completeSignIn(session, guestRegion) {
  await clearProgress();
  await handOverTo(session.user.id);
  // In this order, a keychain that refuses the session leaves the action for the next try.
  await saveSession(session);
  const intent = await takeIntent();
  goBack(intent?.from);
  haptics.success();
  if (intent) await act(intent);

  // A region that the guest chose becomes the account's, and the device no longer has one of its own.
  const region = usePreferences.getState().region ?? session.user.region ?? guestRegion;
  if (region !== session.user.region) await queueWrite('profile.region', { region });
  await savePreferences({ region: null });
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
  const complete = (session) => completeSignIn(session, region);
  const [awaited, setAwaited] = useState();
  useEffect(() => {
    readAwaitedCode().then(
      (stored) => setAwaited(stored && { ...stored, isFromEarlierStart: true }),
      () => setAwaited(null),
    );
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
    // Another address after a restart may be another person, who should not inherit the waiting action.
    return awaited.isFromEarlierStart ? abandonSignIn() : clearAwaitedCode();
  }

  return { awaited, sending, verifying, changeAddress };
}

/**
 * Signing in with Google or Apple. A browser's answer always passes through the route's parameters, so one path
 * serves the web's redirect, iOS's result and Android's link, which may even start the app afresh.
 */
export function useProviderSignIn() {
  const region = useRegion();
  const complete = (session) => completeSignIn(session, region);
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
