import { openAuthSessionAsync } from 'expo-web-browser';
import { APP_RETURN_URL } from '../../domain/signIn';

export const returnUrl = () => APP_RETURN_URL;

/** Shows `url` in the system's sign-in browser. Resolves to the fields it came back with, or null if closed. */
export async function visitProvider(url) {
  const result = await openAuthSessionAsync(url, APP_RETURN_URL);
  return result.type === 'success' ? Object.fromEntries(new URL(result.url).searchParams) : null;
}
