import { z } from 'zod';
import { railsSchema } from '../../domain/catalog.js';
import { pageOf } from '../../domain/fields.js';
import { RECENT_MS, categorySchema, productSchema } from '../../domain/product.js';
import { tagsParameter } from '../../domain/tags.js';
import { shiftTime } from '../../domain/time.js';
import { PUBLIC } from '../http/access.js';
import { pageFields } from '../http/paging.js';
import { browseProducts } from './browse.js';
import { offeredCategories } from './categories.js';
import { recommendProducts } from './recommendations.js';

const RAIL_LENGTH = 12;

export function catalogRoutes(app, context) {
  const { db, now } = context;
  const rail = async (options) =>
    (await browseProducts(context, { verified: true, limit: RAIL_LENGTH, ...options })).items;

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
    async () => ({
      new: await rail({ sort: 'new', since: shiftTime(now(), -RECENT_MS) }),
      popular: await rail({ sort: 'popular' }),
    }),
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
    async ({ query }) => ({ items: await recommendProducts(db, query), nextCursor: null }),
  );
}
