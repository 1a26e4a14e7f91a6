import { useQuery } from '@tanstack/react-query';
import { loadCities } from '../services/map/cities';
import { loadTiles } from '../services/map/tiles';

/** The bundled cities, read when first needed. */
export function useCities() {
  return useQuery({
    queryKey: ['cities'],
    queryFn: loadCities,
    staleTime: Infinity,
    structuralSharing: false,
  });
}

/** The tiles around a place. They are laid out afresh each time, since the system may empty its cache folder. */
export function useTiles({ lat, lng }, size) {
  return useQuery({
    queryKey: ['tiles', { lat, lng, ...size }],
    queryFn: () => loadTiles({ lat, lng }, size),
    gcTime: 0,
  }).data;
}
