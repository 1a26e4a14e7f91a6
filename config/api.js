import Constants from 'expo-constants';
import { TurboModuleRegistry } from 'react-native';

const DEVELOPMENT_API_PORT = 4000;

// The config built into the app has no `hostUri`: only Expo Go and expo-dev-client fetch one from Metro.
function metroHost() {
  const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return scriptURL?.startsWith('http') ? new URL(scriptURL).hostname : 'localhost';
}

/** Where the API is: the address built into the app, or in development the computer that runs Metro. */
export function apiOrigin() {
  const apiUrl = Constants.expoConfig?.extra?.apiUrl;
  return apiUrl ? apiUrl.replace(/\/+$/, '') : `http://${metroHost()}:${DEVELOPMENT_API_PORT}`;
}
