import { sql } from 'kysely';
import { STARS } from '../../domain/review.js';
import { afterCursor, paginate, readCursor, toPage } from '../http/paging.js';
import { presentProduct } from '../products/store.js';
import { presentReview, selectReviews } from './store.js';

const BY_AGE = { 'reviews.createdAt': 'text', 'reviews.id': 'text' };
const BY_STARS = { 'reviews.stars': 'integer', ...BY_AGE };
const BY_HELP = { 'reviews.helpfulCount': 'integer', ...BY_AGE };
const STAR_ORDERS = { highest: STARS.toReversed(), lowest: STARS };

// Reading one star value at a time keeps the newest first within each, in either direction, from one index.
async function pageByStars(visible, { order, cursor, limit }) {
  const [lastStars, ...lastAge] = cursor ? readCursor(cursor, BY_STARS) : [];
  const rows = [];
  for (const stars of cursor ? order.slice(order.indexOf(lastStars)) : order) {
    const group = afterCursor(visible.where('reviews.stars', '=', stars), { by: BY_AGE })
      .$if(stars === lastStars, (query) =>
        query.where((where) => where(where.refTuple(...Object.keys(BY_AGE)), '<', where.tuple(...lastAge))),
      )
      .limit(limit + 1 - rows.length);
    rows.push(...(await group.execute()));
    if (rows.length > limit) break;
  }
  return toPage(rows.map(presentReview), { by: BY_STARS, limit });
}

/** A page of a product's visible reviews. Every sort and filter reads only its own rows, at any depth. */
export function listProductReviews(db, { productId, sort, stars, skinType, isSensitive, cursor, limit }) {
  const visible = selectReviews(db)
    .where('reviews.productId', '=', productId)
    // Literals, so that the planner can match the partial indexes.
    .where('reviews.status', '=', sql.lit('visible'))
    .$if(Boolean(isSensitive), (query) => query.where('reviews.isSensitive', '=', sql.lit(1)))
    .$if(Boolean(skinType), (query) => query.where('reviews.skinType', '=', skinType));

  if (sort === 'helpful') {
    const shown = stars ? visible.where('reviews.stars', '=', stars) : visible;
    return paginate(shown, { by: BY_HELP, cursor, limit }, presentReview);
  }
  if (stars) return pageByStars(visible, { order: [stars], cursor, limit });
  if (sort === 'newest') return paginate(visible, { by: BY_AGE, cursor, limit }, presentReview);
  return pageByStars(visible, { order: STAR_ORDERS[sort], cursor, limit });
}

/** A page of the reviews of some accounts (`userIds`: a list or a subquery), hidden ones too, with their products. */
export async function listReviewsBy(db, { userIds, cursor, limit }) {
  const own = selectReviews(db)
    .where('reviews.userId', 'in', userIds)
    .where('reviews.status', '!=', 'deleted');
  const page = await paginate(own, { by: BY_AGE, cursor, limit }, presentReview);
  if (page.items.length === 0) return page;

  const productIds = page.items.map((review) => review.productId);
  const rows = await db.selectFrom('products').selectAll().where('id', 'in', productIds).execute();
  const products = new Map(rows.map((row) => [row.id, presentProduct(row)]));
  return {
    ...page,
    items: page.items.map((review) => ({ ...review, product: products.get(review.productId) })),
  };
}
