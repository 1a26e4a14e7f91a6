import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { SIGN_IN_PATH } from '../domain/signIn';
import { readIntent } from '../services/intent';
import { readAwaitedCode } from '../services/signIn/progress';
import { useSession } from './useSession';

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
