import { STARS, ratingGroup, ratingOf } from '../../domain/review.js';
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

// The `skinType` column holds a rating group, and a review that shows both a type and "Sensitive" is in three.
async function shiftSkinRatings(trx, { productId, skinType, isSensitive, stars }, change) {
  const groups = new Set([{ skinType }, { isSensitive }, { skinType, isSensitive }].map(ratingGroup));
  groups.delete('all');
  if (groups.size === 0) return;
  await trx
    .insertInto('skinRatings')
    .values([...groups].map((group) => ({ productId, skinType: group, stars, reviewCount: change })))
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
  if (leaving) await shiftSkinRatings(trx, leaving, -1);
  if (entering) await shiftSkinRatings(trx, entering, 1);
  if (leaving && !entering) await uncountReview(trx, leaving.id);
  if (entering && !leaving) await countReview(trx, entering, now);
}

/** A product's rating in each group of reviewers that has one, by `ratingGroup`, and always that of `all`. */
export async function readRatings(db, productId) {
  const counts = db.selectFrom('products').select(STAR_COLUMNS).where('id', '=', productId);
  const histograms = { all: Object.values(await counts.executeTakeFirstOrThrow()) };
  const rows = db
    .selectFrom('skinRatings')
    .selectAll()
    .where('productId', '=', productId)
    .where('reviewCount', '>', 0);
  for (const { skinType: group, stars, reviewCount } of await rows.execute()) {
    histograms[group] ??= STARS.map(() => 0);
    histograms[group][STARS.indexOf(stars)] = reviewCount;
  }
  return Object.fromEntries(
    Object.entries(histograms).map(([group, histogram]) => [group, ratingOf(histogram)]),
  );
}
