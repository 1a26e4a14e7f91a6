import { pageOf } from '../../domain/fields';
import { productSchema } from '../../domain/product';
import { apiQueryOptions, productsOfQuery, queryClient } from '../queries';
import { forgetQueries } from '../queryCache';
import { verdicts } from '../verdicts';

const answerSchema = pageOf(productSchema);

// Someone in a shop is better served by "Couldn't check" and a retry than by a long wait.
const PATIENCE_MS = 5000;

/** The read of one product. It is repeated on events, never by age, so a wrong clock cannot make it seem fresh. */
export const productSpec = (id) => ({
  resource: 'products',
  path: `/products/${encodeURIComponent(id)}`,
  schema: productSchema,
  productsIn: 'self',
  about: { productId: id },
  persist: true,
  timeoutMs: PATIENCE_MS,
  retry: false,
  staleTime: Infinity,
  refetchOnReconnect: 'always',
  refetchOnWindowFocus: 'always',
});

/** Hands a product that has just arrived to its page, which then opens without a request. */
export function keepProduct(product) {
  const options = queryClient.defaultQueryOptions(apiQueryOptions(productSpec(product.id)));
  queryClient.getQueryCache().build(queryClient, options).setData(product, { manual: true });
}

/** Asks the server about a code, which the keeper of verdicts then knows. Rejects when it gives no answer. */
export async function lookUp({ keys, digits }, signal) {
  const query = { barcode: keys.length === 1 ? keys[0] : digits };
  const call = { query, schema: answerSchema, signal, timeoutMs: PATIENCE_MS };
  const { items } = await verdicts.read('/products', call, { productsIn: 'items', keys });
  items.forEach(keepProduct);
}

/** The latest `{ product, asOf }` with this id in any list, rail or page that the device holds. */
export function findCachedProduct(id) {
  const copies = queryClient
    .getQueryCache()
    .getAll()
    .flatMap((query) =>
      productsOfQuery(query)
        .filter((product) => product?.id === id)
        .map((product) => ({
          product: productSchema.safeParse(product).data,
          asOf: query.state.dataUpdatedAt,
        })),
    )
    .filter(({ product }) => product);
  return copies.sort((a, b) => b.product.revision - a.product.revision || b.asOf - a.asOf)[0];
}

/** Removes the saved product pages, with their reviews and sellers, since they tell what was scanned. */
export async function forgetProductPages() {
  await forgetQueries(
    ({ queryKey: [, path, query] }) => String(path).startsWith('/products/') || Boolean(query?.barcode),
  );
  // The lists on screen have just lost their verdicts with the rest.
  queryClient.invalidateQueries({ predicate: ({ meta }) => Boolean(meta?.productsIn) });
}
