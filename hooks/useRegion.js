import { useLocales } from 'expo-localization';
import { usePreferences } from '../stores/preferences';
import { useSession } from './useSession';

/** The shopper's country: as chosen on this device, else the account's, else the device's. Null if unknown. */
export function useRegion() {
  const chosen = usePreferences((preferences) => preferences.region);
  const { user } = useSession();
  const [{ regionCode }] = useLocales();
  return chosen ?? user?.region ?? (/^[A-Z]{2}$/.test(regionCode) ? regionCode : null);
}
