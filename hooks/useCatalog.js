import { useQuery } from '@tanstack/react-query';
import { railsSchema } from '../domain/catalog';
import { pageOf } from '../domain/fields';
import { categorySchema, productSchema } from '../domain/product';
import { apiQueryOptions } from '../services/queries';
import { startFromSaved } from '../services/queryCache';
import { useApiList, useApiQuery } from './useApi';
import { useSkinTags } from './useSkinProfile';

const RAIL_LENGTH = 12;
const productPage = pageOf(productSchema);

export function useRails() {
  return useApiQuery({
    resource: 'products',
    path: '/rails',
    schema: railsSchema,
    productsIn: 'rails',
    persist: true,
    refreshOnFocus: true,
  });
}

/** A list of the catalog. What people search for is not kept on the device. */
export function useCatalog({ q, categoryId, verified, sort }) {
  const query = { q, categoryId, verified, sort };
  return useApiList({
    resource: 'products',
    path: '/products',
    query,
    item: productSchema,
    productsIn: 'items',
    persist: !q,
  });
}

/** Verified products that match the user's skin profile. None until the profile has tags. */
export function useRecommendedProducts() {
  const tags = useSkinTags();
  const { data } = useApiQuery({
    resource: 'products',
    path: '/recommendations',
    query: { tags: tags.join(), limit: RAIL_LENGTH },
    schema: productPage,
    productsIn: 'items',
    // The key holds skin data, so it has to be erased with the account's other reads.
    isPrivate: true,
    persist: true,
    enabled: tags.length > 0,
    ...startFromSaved(/^\/recommendations$/, (saved) => productPage.safeParse(saved).data),
  });
  return (tags.length > 0 && data?.items) || [];
}

const schema = pageOf(categorySchema);
const NONE = [];

export function useCategories() {
  const query = useQuery(
    apiQueryOptions({ resource: 'categories', path: '/categories', schema, persist: true }),
  );
  return { ...query, items: query.data?.items ?? NONE };
}
