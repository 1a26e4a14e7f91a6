import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 4000;

/** Where the API is: the address built into the app, or in development the computer that runs Metro. */
export function apiOrigin() {
  const { extra, hostUri = 'localhost' } = Constants.expoConfig ?? {};
  if (extra?.apiUrl) return extra.apiUrl.replace(/\/+$/, '');
  return `http://${hostUri.replace(/:\d+$/, '')}:${DEVELOPMENT_API_PORT}`;
}
