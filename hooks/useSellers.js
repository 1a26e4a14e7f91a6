import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { RADII_KM, offeredProductSchema, offeringSellerSchema, sellerSchema } from '../domain/seller';
import { loadCities } from '../services/map/cities';
import { loadTiles } from '../services/map/tiles';
import { findPosition } from '../services/position';
import { useApiList, useApiQuery } from './useApi';
import { useConfig, useRegion } from './useConfig';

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

/** Where Near me looks: the phone's position or, failing that, a city that the shopper picks. */
export function useNearby() {
  const region = useRegion();
  const isOffered = useConfig().nearbyRegions.includes(region);
  const [whereabouts, setWhereabouts] = useState({});
  const [radiusKm, setRadiusKm] = useState(RADII_KM[0]);
  const [isPicking, setPicking] = useState(false);
  const latestChoice = useRef(0);

  async function locate() {
    const choice = (latestChoice.current += 1);
    setWhereabouts({ isLocating: true });
    const result = await findPosition();
    // A city picked while the fix was on its way stands.
    if (choice !== latestChoice.current) return;
    setWhereabouts(result);
    if (result.problem) setPicking(true);
  }

  function chooseCity(city) {
    latestChoice.current += 1;
    setWhereabouts({ city, place: { lat: city.lat, lng: city.lng } });
    setPicking(false);
  }

  return {
    ...whereabouts,
    isOffered,
    region,
    radiusKm,
    setRadiusKm,
    isPicking,
    setPicking,
    locate,
    chooseCity,
  };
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
