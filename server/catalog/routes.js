import { z } from 'zod';
import { barcodeKeys } from '../../domain/barcode.js';
import { SORTS, railsSchema } from '../../domain/catalog.js';
import { id, idParams, pageOf, searchText, symbology } from '../../domain/fields.js';
import { RECENT_MS, categorySchema, productSchema } from '../../domain/product.js';
import { tagsParameter } from '../../domain/tags.js';
import { shiftTime } from '../../domain/time.js';
import { STAMP_HEADER } from '../../domain/verdict.js';
import { Refusal } from '../errors.js';
import { PUBLIC } from '../http/access.js';
import { pageFields } from '../http/paging.js';
import { unlessBlank } from '../http/parsing.js';
import { prepareLookup } from '../products/lookup.js';
import { sendStamp, stamped } from '../products/stamp.js';
import { findProduct, presentProduct } from '../products/store.js';
import { browseProducts } from './browse.js';
import { offeredCategories } from './categories.js';
import { recommendProducts } from './recommendations.js';

const RAIL_LENGTH = 12;

const productsQuery = z.strictObject({
  barcode: z.string().optional().describe('Looks up a scan. The other filters then do not apply.'),
  symbology: unlessBlank(symbology.optional()),
  q: searchText.optional(),
  categoryId: unlessBlank(id.optional()),
  verified: unlessBlank(z.stringbool().default(true)).describe('false includes unverified records.'),
  sort: unlessBlank(z.enum(SORTS).default('new')),
  ...pageFields,
});

export function catalogRoutes(app, context) {
  const { db, now } = context;
  const lookUp = prepareLookup(context);
  const browse = stamped(db, ({ query }) => browseProducts(context, query));
  const rail = async (options) =>
    (await browseProducts(context, { verified: true, isRail: true, limit: RAIL_LENGTH, ...options })).items;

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
    async (request, reply) => {
      const { query } = request;
      if (query.barcode === undefined) return browse(request, reply);
      const keys = barcodeKeys(query.barcode, query.symbology);
      if (keys.length === 0) throw new Refusal('invalid_barcode');
      const { products, stamp } = await lookUp(keys);
      reply.header(STAMP_HEADER, stamp);
      return { items: products, nextCursor: null };
    },
  );

  app.get(
    '/products/:id',
    {
      config: PUBLIC,
      schema: { summary: 'One product', params: idParams, response: { 200: productSchema } },
    },
    stamped(db, async ({ params }, reply) => {
      const row = await findProduct(db, params.id);
      if (row) return presentProduct(row);
      // It may have been deleted since the stamp was read, and there is no product to carry that revision.
      await sendStamp(db, reply);
      throw new Refusal('not_found');
    }),
  );

  app.get(
    '/categories',
    {
      config: PUBLIC,
      schema: { summary: 'Every category, in order', response: { 200: pageOf(categorySchema) } },
    },
    async () => ({ items: await offeredCategories(db), nextCursor: null }),
  );

  app.get(
    '/rails',
    { config: PUBLIC, schema: { summary: "Home's New and Popular rails", response: { 200: railsSchema } } },
    stamped(db, async () => ({
      new: await rail({ sort: 'new', since: shiftTime(now(), -RECENT_MS) }),
      popular: await rail({ sort: 'popular' }),
    })),
  );

  app.get(
    '/recommendations',
    {
      config: PUBLIC,
      schema: {
        summary: 'Verified products that match the most tags',
        querystring: z.strictObject({ tags: tagsParameter, limit: pageFields.limit }),
        response: { 200: pageOf(productSchema) },
      },
    },
    stamped(db, async ({ query }) => ({ items: await recommendProducts(db, query), nextCursor: null })),
  );
}
