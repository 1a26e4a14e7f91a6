import { useQuery } from '@tanstack/react-query';
import { DEFAULT_CONFIG, configSchema } from '../domain/config';
import { apiQueryOptions } from '../services/queries';

/** The remote config as last seen. Until then, optional features are off. */
export function useConfig() {
  const options = apiQueryOptions({
    resource: 'config',
    path: '/config',
    schema: configSchema,
    persist: true,
  });
  return useQuery(options).data ?? DEFAULT_CONFIG;
}
