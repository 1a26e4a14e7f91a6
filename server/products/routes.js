import { z } from 'zod';
import { barcodeKeys } from '../../domain/barcode.js';
import { SORTS } from '../../domain/catalog.js';
import { id, idParams, pageOf, searchText, symbology } from '../../domain/fields.js';
import { productSchema } from '../../domain/product.js';
import { browseProducts } from '../catalog/browse.js';
import { Refusal, found } from '../errors.js';
import { PUBLIC } from '../http/access.js';
import { pageFields } from '../http/paging.js';
import { unlessBlank } from '../http/parsing.js';
import { prepareLookup } from './lookup.js';
import { findProduct, presentProduct } from './store.js';

const productsQuery = z.strictObject({
  barcode: z.string().optional().describe('Looks up a scan. The other filters then do not apply.'),
  symbology: unlessBlank(symbology.optional()),
  q: searchText.optional(),
  categoryId: unlessBlank(id.optional()),
  verified: unlessBlank(z.stringbool().default(true)).describe('false includes unverified records.'),
  sort: unlessBlank(z.enum(SORTS).default('new')),
  ...pageFields,
});

export function productRoutes(app, context) {
  const lookUp = prepareLookup(context);

  app.get(
    '/products',
    {
      config: PUBLIC,
      // `presentProduct` names every field, so the busiest route need not check its reply a second time.
      serializerCompiler: () => JSON.stringify,
      schema: {
        summary: 'Look up a barcode, or browse and search the catalog',
        querystring: productsQuery,
        response: { 200: pageOf(productSchema) },
      },
    },
    async ({ query }) => {
      if (query.barcode === undefined) return browseProducts(context, query);
      const keys = barcodeKeys(query.barcode, query.symbology);
      if (keys.length === 0) throw new Refusal('invalid_barcode');
      return { items: await lookUp(keys), nextCursor: null };
    },
  );

  app.get(
    '/products/:id',
    {
      config: PUBLIC,
      schema: { summary: 'One product', params: idParams, response: { 200: productSchema } },
    },
    async ({ params }) => presentProduct(found(await findProduct(context.db, params.id))),
  );
}
