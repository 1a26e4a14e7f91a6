import { useQuery } from '@tanstack/react-query';
import { pageOf } from '../domain/fields';
import { categorySchema } from '../domain/product';
import { apiQueryOptions } from '../services/queries';

const schema = pageOf(categorySchema);
const NONE = [];

export function useCategories() {
  const query = useQuery(
    apiQueryOptions({ resource: 'categories', path: '/categories', schema, persist: true }),
  );
  return { ...query, items: query.data?.items ?? NONE };
}
