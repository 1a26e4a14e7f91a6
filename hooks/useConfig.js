import { useQuery } from '@tanstack/react-query';
import { DEFAULT_CONFIG, configSchema } from '../domain/config';
import { apiQueryOptions } from '../services/queries';

/** For a screen that must tell a feature that is off from a config that is not known yet. */
export function useConfigQuery() {
  return useQuery(
    apiQueryOptions({ resource: 'config', path: '/config', schema: configSchema, persist: true }),
  );
}

/** The remote config as last seen. Until then, optional features are off. */
export const useConfig = () => useConfigQuery().data ?? DEFAULT_CONFIG;
