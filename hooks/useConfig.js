import { useQuery } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { DEFAULT_CONFIG, configSchema } from '../domain/config';
import { apiQueryOptions } from '../services/queries';
import { usePreferences } from '../stores/preferences';
import { useSession } from './useSession';

/** For a screen that must tell a feature that is off from a config that is not known yet. */
export function useConfigQuery() {
  return useQuery(
    apiQueryOptions({ resource: 'config', path: '/config', schema: configSchema, persist: true }),
  );
}

/** The remote config as last seen. Until then, optional features are off. */
export const useConfig = () => useConfigQuery().data ?? DEFAULT_CONFIG;

/** The shopper's country: as chosen on this device, else the account's, else the device's. Null if unknown. */
export function useRegion() {
  const chosen = usePreferences((preferences) => preferences.region);
  const { user } = useSession();
  const [{ regionCode }] = useLocales();
  return chosen ?? user?.region ?? (/^[A-Z]{2}$/.test(regionCode) ? regionCode : null);
}
