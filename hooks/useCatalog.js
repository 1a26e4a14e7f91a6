import { railsSchema } from '../domain/catalog';
import { pageOf } from '../domain/fields';
import { productSchema } from '../domain/product';
import { useApiList, useApiQuery } from './useApiQuery';
import { useSkinTags } from './useSkinTags';

const RAIL_LENGTH = 12;
const productPage = pageOf(productSchema);

export function useRails() {
  return useApiQuery({
    resource: 'products',
    path: '/rails',
    schema: railsSchema,
    persist: true,
    refreshOnFocus: true,
  });
}

/** A list of the catalog. What people search for is not kept on the device. */
export function useCatalog({ q, categoryId, verified, sort }) {
  const query = { q, categoryId, verified, sort };
  return useApiList({ resource: 'products', path: '/products', query, item: productSchema, persist: !q });
}

/** Verified products that match the user's skin profile. None until the profile has tags. */
export function useRecommendedProducts() {
  const tags = useSkinTags();
  const { data } = useApiQuery({
    resource: 'products',
    path: '/recommendations',
    query: { tags: tags.join(), limit: RAIL_LENGTH },
    schema: productPage,
    // The key holds skin data, so it has to be erased with the account's other reads.
    isPrivate: true,
    persist: true,
    enabled: tags.length > 0,
  });
  return data?.items ?? [];
}
