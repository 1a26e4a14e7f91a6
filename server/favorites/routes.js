import { favoriteTarget, savedIdsSchema } from '../../domain/favorite.js';
import { pageOf } from '../../domain/fields.js';
import { articleSummarySchema } from '../../domain/learn.js';
import { productSchema } from '../../domain/product.js';
import { pageQuery } from '../http/paging.js';
import { write } from '../http/write.js';
import { presentArticle, selectPublished } from '../learn/store.js';
import { stamped } from '../products/stamp.js';
import { presentProduct, selectProducts } from '../products/store.js';
import { listSaved, listSavedIds, removeFavorites, saveFavorite } from './store.js';

export function favoriteRoutes(app, context) {
  const { db, now } = context;

  app.get(
    '/favorites',
    { schema: { summary: 'The ids of everything the caller has saved', response: { 200: savedIdsSchema } } },
    ({ user }) => listSavedIds(db, user.id),
  );

  app.get(
    '/favorites/product',
    {
      schema: { summary: 'Saved products', querystring: pageQuery, response: { 200: pageOf(productSchema) } },
    },
    stamped(db, ({ user, query }) =>
      listSaved(selectProducts(db), { userId: user.id, targetType: 'product', ...query }, presentProduct),
    ),
  );

  app.get(
    '/favorites/article',
    {
      schema: {
        summary: 'Saved articles',
        querystring: pageQuery,
        response: { 200: pageOf(articleSummarySchema) },
      },
    },
    ({ user, query }) =>
      listSaved(
        selectPublished(db, 'articles', now()),
        { userId: user.id, targetType: 'article', ...query },
        presentArticle,
      ),
  );

  app.put(
    '/favorites/:targetType/:targetId',
    { schema: { summary: 'Save a product or article', params: favoriteTarget } },
    write(context, ({ trx, user, params, now: savedAt }) =>
      saveFavorite(trx, { userId: user.id, ...params, now: savedAt }),
    ),
  );

  app.delete(
    '/favorites/:targetType/:targetId',
    { schema: { summary: 'Stop saving a product or article', params: favoriteTarget } },
    write(context, ({ trx, user, params }) => removeFavorites(trx, { userId: user.id, ...params })),
  );
}
