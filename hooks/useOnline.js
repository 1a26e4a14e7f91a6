import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const isOnline = () => onlineManager.isOnline();

/** Whether our API was reachable when last probed. */
export function useOnline() {
  return useSyncExternalStore(onlineManager.subscribe, isOnline);
}
