import { FAVORITE_LIMIT } from '../../domain/favorite.js';
import { countFavorite } from '../catalog/popularity.js';
import { countRows } from '../db/count.js';
import { Refusal, found } from '../errors.js';
import { paginate } from '../http/paging.js';

const TABLES = { product: 'products', article: 'articles' };

const favoritesOf = (db, userId) => db.selectFrom('favorites').where('userId', '=', userId);

export async function listSavedIds(db, userId) {
  const rows = await favoritesOf(db, userId)
    .leftJoin('products', 'products.id', 'favorites.targetId')
    .select(['targetType', 'targetId', 'barcode'])
    .execute();
  const column = (type, name) => rows.filter((row) => row.targetType === type).map((row) => row[name]);
  return {
    product: column('product', 'targetId'),
    article: column('article', 'targetId'),
    barcodes: column('product', 'barcode').filter(Boolean),
  };
}

/** A page of the rows of `query` (on products or articles) that the user saved, the latest save first. */
export function listSaved(query, { userId, targetType, cursor, limit }, present) {
  const saved = query
    .innerJoin('favorites', 'favorites.targetId', `${TABLES[targetType]}.id`)
    .select(['favorites.savedAt', 'favorites.targetId'])
    .where('favorites.userId', '=', userId)
    .where('favorites.targetType', '=', targetType);
  return paginate(
    saved,
    { by: { 'favorites.savedAt': 'text', 'favorites.targetId': 'text' }, cursor, limit },
    present,
  );
}

export async function saveFavorite(trx, { userId, targetType, targetId, now }) {
  found(await trx.selectFrom(TABLES[targetType]).select('id').where('id', '=', targetId).executeTakeFirst());
  const added = await trx
    .insertInto('favorites')
    .values({ userId, targetType, targetId, savedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('targetId')
    .executeTakeFirst();
  if (!added) return;

  const count = await countRows(trx, favoritesOf(trx, userId));
  if (count > FAVORITE_LIMIT) throw new Refusal('too_many_favorites');
  if (targetType === 'product') await countFavorite(trx, targetId, 1);
}

/** Removes the favorites that equal `filter`, which holds at least a `userId`. */
export async function removeFavorites(trx, filter) {
  const removed = await trx
    .deleteFrom('favorites')
    .where((where) => where.and(filter))
    .returning(['targetType', 'targetId'])
    .execute();
  for (const { targetType, targetId } of removed) {
    if (targetType === 'product') await countFavorite(trx, targetId, -1);
  }
}
