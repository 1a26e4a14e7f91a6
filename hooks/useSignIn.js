import { useLocalSearchParams, useNavigation, useRoute } from 'expo-router';
import { useEffect, useState } from 'react';
import { redeemCode, requestCode } from '../services/signIn/codes';
import { abandonSignIn, clearAwaitedCode, clearProgress, readAwaitedCode } from '../services/signIn/progress';
import { beginProviderSignIn, redeemHandoff } from '../services/signIn/providers';
import { usePreferences } from '../stores/preferences';
import { haptics } from '../utils/haptics';
import { useAction } from './useAction';
import { queueWrite } from './useOutbox';
import { useRegion } from './useRegion';
import { useSignInExit } from './useSignInGate';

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
