import { offeredProductSchema, offeringSellerSchema, sellerSchema } from '../domain/seller';
import { useApiList, useApiQuery } from './useApiQuery';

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

export function useSeller(id) {
  return useApiQuery({
    resource,
    path: `/sellers/${encodeURIComponent(id)}`,
    schema: sellerSchema,
    persist: true,
  });
}

export function useOfferedProducts(sellerId) {
  const path = `/sellers/${encodeURIComponent(sellerId)}/products`;
  return useApiList({ resource, path, item: offeredProductSchema, persist: true });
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
