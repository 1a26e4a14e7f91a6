import { RECENT_MS } from '../../domain/product.js';
import { shiftTime } from '../../domain/time.js';

// A product's `popularity` is its favorites plus this much for each of its rows in `recentReviews`.
const REVIEW_WEIGHT = 2;
const EXPIRY_BATCH = 500;

function shiftCounts(trx, productId, { favorites = 0, reviews = 0 }) {
  return trx
    .updateTable('products')
    .set((product) => ({
      favoriteCount: product('favoriteCount', '+', favorites),
      popularity: product('popularity', '+', favorites + reviews * REVIEW_WEIGHT),
    }))
    .where('id', '=', productId)
    .execute();
}

/** Counts one favorite more (`change` 1) or fewer (-1). */
export function countFavorite(trx, productId, change) {
  return shiftCounts(trx, productId, { favorites: change });
}

/** Counts a review `{ id, productId, createdAt }` that has become visible, if it is recent. Safe to repeat. */
export async function countReview(trx, { id, productId, createdAt }, now) {
  if (createdAt < shiftTime(now, -RECENT_MS)) return;
  const added = await trx
    .insertInto('recentReviews')
    .values({ reviewId: id, productId, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('reviewId')
    .executeTakeFirst();
  if (added) await shiftCounts(trx, productId, { reviews: 1 });
}

/** Stops counting a review that was hidden or deleted. Safe to repeat. */
export async function uncountReview(trx, reviewId) {
  const removed = await trx
    .deleteFrom('recentReviews')
    .where('reviewId', '=', reviewId)
    .returning('productId')
    .executeTakeFirst();
  if (removed) await shiftCounts(trx, removed.productId, { reviews: -1 });
}

/** Stops counting reviews that are no longer recent. Call it before sorting by popularity. */
export async function expireRecentReviews({ db, transact, now }) {
  const expired = db
    .selectFrom('recentReviews')
    .select('reviewId')
    .where('createdAt', '<', shiftTime(now(), -RECENT_MS))
    .limit(EXPIRY_BATCH);
  for (let rows = await expired.execute(); rows.length > 0; rows = await expired.execute()) {
    await transact(async (trx) => {
      for (const { reviewId } of rows) await uncountReview(trx, reviewId);
    });
  }
}
