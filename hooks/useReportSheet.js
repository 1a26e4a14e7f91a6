import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useWantedReport } from '../stores/report';
import { useSelection } from './useSelection';
import { useSignInGate } from './useSignInGate';

/** A screen's Report sheet for one type of target. A guest signs in first, and finds it open on coming back. */
export function useReportSheet(targetType) {
  const gate = useSignInGate();
  const { selected, isOpen, open, close } = useSelection();
  const wanted = useWantedReport((state) => state.wanted);
  const pathname = usePathname();
  const isWantedHere = useIsFocused() && wanted?.targetType === targetType && wanted.from === pathname;

  const openWanted = useEffectEvent(() => {
    open(wanted.targetId);
    useWantedReport.setState({ wanted: null });
  });
  useEffect(() => {
    if (isWantedHere) openWanted();
  }, [isWantedHere]);

  return {
    targetId: selected,
    isOpen,
    close,
    open: (targetId) => gate({ report: { targetType, targetId } }),
  };
}
