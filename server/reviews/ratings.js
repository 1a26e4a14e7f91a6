import { STARS, ratingOf } from '../../domain/review.js';
import { SKIN_TYPES } from '../../domain/tags.js';
import { countReview, uncountReview } from '../catalog/popularity.js';

const STAR_COLUMNS = STARS.map((stars) => `stars${stars}`);

const ifVisible = (review) => (review?.status === 'visible' ? review : null);

async function shiftProductRating(trx, productId, { leaving, entering }) {
  const counts = await trx
    .selectFrom('products')
    .select(STAR_COLUMNS)
    .where('id', '=', productId)
    .executeTakeFirstOrThrow();
  if (leaving) counts[`stars${leaving.stars}`] -= 1;
  if (entering) counts[`stars${entering.stars}`] += 1;

  const { ratingAvg, ratingCount } = ratingOf(STAR_COLUMNS.map((column) => counts[column]));
  await trx
    .updateTable('products')
    .set({ ...counts, ratingAvg, ratingCount })
    .where('id', '=', productId)
    .execute();
}

function shiftSkinRating(trx, { productId, skinType, stars }, change) {
  return trx
    .insertInto('skinRatings')
    .values({ productId, skinType, stars, reviewCount: change })
    .onConflict((conflict) =>
      conflict
        .columns(['productId', 'skinType', 'stars'])
        .doUpdateSet((row) => ({ reviewCount: row('skinRatings.reviewCount', '+', change) })),
    )
    .execute();
}

/**
 * Moves a product's ratings and popularity from one state of a review to the next; either may be missing. It reads
 * counters, never other reviews. The product must be locked.
 */
export async function retally(trx, { before, after, now }) {
  const leaving = ifVisible(before);
  const entering = ifVisible(after);
  const { productId } = before ?? after;

  if (leaving?.stars !== entering?.stars) await shiftProductRating(trx, productId, { leaving, entering });
  if (leaving?.skinType) await shiftSkinRating(trx, leaving, -1);
  if (entering?.skinType) await shiftSkinRating(trx, entering, 1);
  if (leaving && !entering) await uncountReview(trx, leaving.id);
  if (entering && !leaving) await countReview(trx, entering, now);
}

/** A product's rating among the reviewers of each skin type that has any. */
export async function readSkinRatings(db, productId) {
  const rows = await db.selectFrom('skinRatings').selectAll().where('productId', '=', productId).execute();
  const countOf = (skinType, stars) =>
    rows.find((row) => row.skinType === skinType && row.stars === stars)?.reviewCount ?? 0;
  return SKIN_TYPES.map((skinType) => ({
    skinType,
    ...ratingOf(STARS.map((stars) => countOf(skinType, stars))),
  })).filter((rating) => rating.ratingCount > 0);
}
