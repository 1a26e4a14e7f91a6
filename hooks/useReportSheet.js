import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useSessionStore } from '../stores/session';
import { useSignInGate } from './useSignInGate';

const isSignedIn = () => Boolean(useSessionStore.getState().user);

/** Whether a Report sheet is open. A guest is sent to sign in first, and finds it open on coming back. */
export function useReportSheet() {
  const gate = useSignInGate();
  const [isOpen, setIsOpen] = useState(false);
  const isAwaitingSignIn = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (isAwaitingSignIn.current && isSignedIn()) setIsOpen(true);
      isAwaitingSignIn.current = false;
    }, []),
  );

  function open() {
    if (isSignedIn()) return setIsOpen(true);
    isAwaitingSignIn.current = true;
    return gate({});
  }

  return { isOpen, open, close: () => setIsOpen(false) };
}
