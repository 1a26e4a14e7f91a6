import { pageOf } from '../../domain/fields';
import { productSchema } from '../../domain/product';
import { apiQueryOptions, queryClient } from '../queries';

const RESOURCE = 'products';
const answerSchema = pageOf(productSchema);

// Someone in a shop is better served by "Couldn't check" and a retry than by a long wait.
const IMPATIENT = { resource: RESOURCE, persist: true, timeoutMs: 5000, retry: false };

/** Long enough that opening a scan's product does not fetch it a second time. */
const JUST_FETCHED_MS = 2000;

export const productSpec = (id) => ({
  ...IMPATIENT,
  path: `/products/${encodeURIComponent(id)}`,
  schema: productSchema,
  staleTime: JUST_FETCHED_MS,
  refetchOnReconnect: 'always',
});

// Asking by key gives every form of a code one cached answer.
const lookupOptions = ({ keys, digits }) =>
  apiQueryOptions({
    ...IMPATIENT,
    path: '/products',
    query: { barcode: keys.length === 1 ? keys[0] : digits },
    schema: answerSchema,
    staleTime: 0,
  });

const productKey = (id) => apiQueryOptions(productSpec(id)).queryKey;

/** Reads a product that is on screen again, unless it has only just arrived. */
export function refreshProduct(id) {
  queryClient.refetchQueries({ queryKey: productKey(id), stale: true }, { cancelRefetch: false });
}

/** Hands a product to Product Detail, which then opens without a request. */
export function keepProduct({ product, asOf }) {
  queryClient.setQueryData(productKey(product.id), product, { updatedAt: asOf });
}

/** Asks the server which products carry a code. Rejects when it gives no answer. */
export async function lookUp(code) {
  const { items } = await queryClient.fetchQuery(lookupOptions(code));
  items.forEach((product) => keepProduct({ product, asOf: Date.now() }));
  return items;
}

export function cancelLookup(code) {
  queryClient.cancelQueries({ queryKey: lookupOptions(code).queryKey });
}

/** When the server last answered for this code, or 0. */
export function lastAnsweredAt(code) {
  return queryClient.getQueryState(lookupOptions(code).queryKey)?.dataUpdatedAt ?? 0;
}

/** The cached answers say what was scanned, so they go with the history. */
export function forgetLookups() {
  queryClient.removeQueries({
    queryKey: [RESOURCE, '/products'],
    predicate: ({ queryKey: [, , query] }) => Boolean(query?.barcode),
  });
}

const HOLDS_PRODUCTS = [RESOURCE, 'favorites', 'sellers'];

// Pages, rails, favorites and offers each wrap their products differently.
function productsIn(data) {
  if (typeof data !== 'object' || data === null) return [];
  return 'ratingHistogram' in data && 'barcode' in data ? [data] : Object.values(data).flatMap(productsIn);
}

/** The newest cached `{ product, asOf }` that passes `isWanted`, from any scan, list, rail or Product Detail. */
export function findCachedProduct(isWanted) {
  let newest;
  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    if (!HOLDS_PRODUCTS.includes(queryKey[0]) || state.dataUpdatedAt <= newest?.asOf) continue;
    const product = productsIn(state.data).find(isWanted);
    if (product) newest = { product, asOf: state.dataUpdatedAt };
  }
  return newest;
}
