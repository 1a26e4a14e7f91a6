import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const STARTING = { state: 'starting' };

// iOS is `inactive` under its permission dialog and Control Centre, where the camera can stay on.
function useIsInForeground() {
  const [isInForeground, setIsInForeground] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsInForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isInForeground;
}

/**
 * The state of the Scanner's camera, which runs only while the Scanner is in front and not `isPaused`.
 * `status.state` is `starting`, `ready`, `denied` or `unavailable`. A new `attempt` starts the camera over.
 */
export function useScanCamera({ isPaused }) {
  const isFocused = useIsFocused();
  const isActive = useIsInForeground() && isFocused && !isPaused;
  const [status, setStatus] = useState(STARTING);
  const [attempt, setAttempt] = useState(0);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isZoomed, setIsZoomed] = useState(false);

  if (!isActive && status.state === 'ready') setStatus({ ...status, ...STARTING });
  if (!isActive && isTorchOn) setIsTorchOn(false);

  return {
    status,
    attempt,
    isReady: status.state === 'ready',
    hasProblem: status.state === 'denied' || status.state === 'unavailable',
    viewProps: { isActive, isTorchOn, isZoomed, onStatus: setStatus },
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    toggleZoom: () => setIsZoomed(!isZoomed),
    retry() {
      setStatus(STARTING);
      setAttempt(attempt + 1);
    },
  };
}
