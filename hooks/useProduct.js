import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { findCachedProduct, productSpec, refreshProduct } from '../services/scanner/products';
import { useApiQuery } from './useApiQuery';

/** One product. Any cached copy, from a list too, shows at once and is refreshed behind. */
export function useProduct(id) {
  const cached = useMemo(() => findCachedProduct((product) => product.id === id), [id]);
  const query = useApiQuery({
    ...productSpec(id),
    initialData: cached?.product,
    initialDataUpdatedAt: cached?.asOf,
  });
  useFocusEffect(useCallback(() => refreshProduct(id), [id]));
  return query;
}
