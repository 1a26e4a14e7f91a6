import { useQuery } from '@tanstack/react-query';
import { offeredProductSchema, offeringSellerSchema, sellerSchema } from '../domain/seller';
import { loadCities } from '../services/map/cities';
import { loadTiles } from '../services/map/tiles';
import { startFromSaved } from '../services/queryCache';
import { useApiList, useApiQuery } from './useApi';

const resource = 'sellers';
const SELLERS_OF_A_PRODUCT = 5;

/** Sellers by name, or nearest first when `near` is `{ lat, lng, radiusKm }`. Searches and positions are not kept. */
export function useSellers({ q, near, enabled }) {
  return useApiList({
    resource,
    path: '/sellers',
    query: { q, ...near },
    item: sellerSchema,
    persist: !q && !near,
    enabled,
  });
}

// Without the distance, which would tell where the shopper was.
const listedSellerSchema = sellerSchema.omit({ distanceKm: true });

/** One seller. It opens offline from any list of sellers that the device holds. */
export function useSeller(id) {
  const pick = ({ pages = [] }) =>
    listedSellerSchema.safeParse(pages.flatMap((page) => page.items).find((seller) => seller?.id === id))
      .data;
  return useApiQuery({
    resource,
    path: `/sellers/${encodeURIComponent(id)}`,
    schema: sellerSchema,
    persist: true,
    ...startFromSaved(/\/sellers$/, pick),
  });
}

export function useOfferedProducts(sellerId) {
  const path = `/sellers/${encodeURIComponent(sellerId)}/products`;
  return useApiList({ resource, path, item: offeredProductSchema, productsIn: 'items', persist: true });
}

export function useOfferingSellers(productId) {
  const query = { limit: SELLERS_OF_A_PRODUCT };
  return useApiList({
    resource,
    path: `/products/${productId}/sellers`,
    query,
    item: offeringSellerSchema,
    persist: true,
  });
}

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
