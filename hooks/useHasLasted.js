import { useEffect, useState } from 'react';

/** Whether `isOn` has been true for `delayMs` without a break. */
export function useHasLasted(isOn, delayMs) {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!isOn) return undefined;
    const timer = setTimeout(() => setHasLasted(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [isOn, delayMs]);
  return isOn && hasLasted;
}
