import { sql } from 'kysely';
import { queryWords } from '../../domain/search.js';
import { paginate } from '../http/paging.js';
import { presentProduct, selectProducts } from '../products/store.js';
import { matchingWords } from '../search/wordSearch.js';

const BY_NAME = { by: { 'sellers.sortName': 'text', 'sellers.id': 'text' }, direction: 'asc' };

export const presentSeller = (row) => ({
  ...row,
  verified: Boolean(row.verified),
  sample: Boolean(row.isSample),
});

/** The sellers that shoppers see, narrowed to those whose name or address matches `q`. */
export function listedSellers(db, q = '') {
  // Written with literals, so that both planners can use the partial indexes.
  const listed = db.selectFrom('sellers').where(sql`sellers.verified = 1 and sellers.hidden_at is null`);
  const words = queryWords(q);
  return q && words.length === 0
    ? listed.where(sql`1 = 0`)
    : matchingWords(listed, words, 'sellers.searchWords');
}

export function findSeller(db, id) {
  return listedSellers(db).selectAll().where('id', '=', id).executeTakeFirst();
}

export function listSellers(db, { q, cursor, limit }) {
  return paginate(listedSellers(db, q).selectAll(), { ...BY_NAME, cursor, limit }, presentSeller);
}

export function listSellersOffering(db, { productId, cursor, limit }) {
  const offering = listedSellers(db)
    .innerJoin('offers', 'offers.sellerId', 'sellers.id')
    .innerJoin('products', 'products.id', 'offers.productId')
    .selectAll('sellers')
    .select('offers.priceText')
    .where('offers.productId', '=', productId)
    .where('products.hiddenAt', 'is', null);
  return paginate(offering, { ...BY_NAME, cursor, limit }, presentSeller);
}

export function listOfferedProducts(db, { sellerId, cursor, limit }) {
  const offered = selectProducts(db)
    .innerJoin('offers', 'offers.productId', 'products.id')
    .select(['offers.productId', 'offers.priceText'])
    .where('offers.sellerId', '=', sellerId)
    .where('products.hiddenAt', 'is', null);
  return paginate(offered, { by: { 'offers.productId': 'text' }, cursor, limit }, (row) => ({
    ...presentProduct(row),
    priceText: row.priceText,
  }));
}
