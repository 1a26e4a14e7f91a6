import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { apiUrl } from './api';

/** Tells react-query when our API is reachable and when the app is in front. Returns a function that stops. */
export function watchConnection() {
  // By default NetInfo asks Google, itself or through Android, and so reports offline wherever Google is blocked.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: apiUrl('/health'),
    reachabilityTest: async (response) => response.status === 204,
  });

  let isOnline = true;
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Reachability is null while a probe is under way.
    isOnline = isConnected !== false && (isInternetReachable ?? isOnline);
    onlineManager.setOnline(isOnline);
  });
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );

  return () => {
    stopNetInfo();
    appState?.remove();
  };
}

/** Calls `listener` on reconnecting and on returning to the app. Returns a function that stops. */
export function onWake(listener) {
  const stops = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isOn) => isOn && listener()),
  );
  return () => stops.forEach((stop) => stop());
}
