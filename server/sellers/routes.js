import { z } from 'zod';
import { idParams, pageOf, searchText } from '../../domain/fields.js';
import { RADII_KM, offeredProductSchema, offeringSellerSchema, sellerSchema } from '../../domain/seller.js';
import { found } from '../errors.js';
import { PUBLIC } from '../http/access.js';
import { pageFields, pageQuery } from '../http/paging.js';
import { unlessBlank } from '../http/parsing.js';
import { stamped } from '../products/stamp.js';
import { listNearbySellers } from './nearby.js';
import { findSeller, listOfferedProducts, listSellers, listSellersOffering, presentSeller } from './store.js';

// White space would otherwise be read as zero, which is a real place.
const degrees = (limit) => z.string().trim().min(1).transform(Number).pipe(z.number().min(-limit).max(limit));

const sellersQuery = z
  .strictObject({
    q: searchText.optional(),
    lat: unlessBlank(degrees(90).optional()),
    lng: unlessBlank(degrees(180).optional()),
    radiusKm: unlessBlank(z.coerce.number().positive().max(RADII_KM.at(-1)).default(RADII_KM[0])),
    ...pageFields,
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), 'give both lat and lng, or neither');

const publicList = (summary, item) => ({
  config: PUBLIC,
  schema: { summary, params: idParams, querystring: pageQuery, response: { 200: pageOf(item) } },
});

export function sellerRoutes(app, { db, readSlowly }) {
  app.get(
    '/sellers',
    {
      config: PUBLIC,
      schema: {
        summary: 'Verified sellers by name, or with a position those nearby, nearest first',
        querystring: sellersQuery,
        response: { 200: pageOf(sellerSchema) },
      },
    },
    ({ query }) => {
      if (query.lat !== undefined) return readSlowly((snapshot) => listNearbySellers(snapshot, query));
      return query.q ? readSlowly((snapshot) => listSellers(snapshot, query)) : listSellers(db, query);
    },
  );

  app.get(
    '/sellers/:id',
    { config: PUBLIC, schema: { summary: 'One seller', params: idParams, response: { 200: sellerSchema } } },
    async ({ params }) => presentSeller(found(await findSeller(db, params.id))),
  );

  app.get(
    '/sellers/:id/products',
    publicList("A seller's products", offeredProductSchema),
    stamped(db, async ({ params, query }) => {
      found(await findSeller(db, params.id));
      return listOfferedProducts(db, { sellerId: params.id, ...query });
    }),
  );

  app.get(
    '/products/:id/sellers',
    publicList('The sellers that offer a product', offeringSellerSchema),
    ({ params, query }) => listSellersOffering(db, { productId: params.id, ...query }),
  );
}
