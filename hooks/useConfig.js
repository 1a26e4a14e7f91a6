import { useQuery } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { DEFAULT_CONFIG, configSchema } from '../domain/config';
import { needsUser } from '../services/outbox/entries';
import { apiQueryOptions } from '../services/queries';
import { usePreferences } from '../stores/preferences';
import { usePendingWrites } from './useOutbox';
import { useSession } from './useSession';

/** For a screen that must tell a feature that is off from a config that is not known yet. */
export function useConfigQuery() {
  return useQuery(
    apiQueryOptions({ resource: 'config', path: '/config', schema: configSchema, persist: true }),
  );
}

/** The remote config as last seen. Until then, optional features are off. */
export const useConfig = () => useConfigQuery().data ?? DEFAULT_CONFIG;

/**
 * The country that decides which features are offered, or null if unknown. For someone signed in it is their
 * account's, on every phone. A guest's is the one they chose, else the device's.
 */
export function useRegion() {
  const { user } = useSession();
  const unsent = usePendingWrites('profile.region').findLast((entry) => !needsUser(entry));
  const chosenAsGuest = usePreferences((preferences) => preferences.region);
  const [{ regionCode }] = useLocales();
  if (user) return unsent?.payload.region ?? user.region;
  return chosenAsGuest ?? (/^[A-Z]{2}$/.test(regionCode) ? regionCode : null);
}
