import { found } from '../errors.js';

const AUTHOR_FIELDS = ['users.displayName', 'users.avatarUrl', 'users.personId as authorPersonId'];
const WORDINGS_KEPT = 5;

/** A query for review rows with their authors' details. */
export function selectReviews(db) {
  return db
    .selectFrom('reviews')
    .leftJoin('users', 'users.id', 'reviews.userId')
    .selectAll('reviews')
    .select(AUTHOR_FIELDS);
}

/** A review row as the API gives it. The route's response schema keeps only what its reader may see. */
export function presentReview(row) {
  return {
    ...row,
    edited: Boolean(row.edited),
    isSensitive: Boolean(row.isSensitive),
    isSuspended: Boolean(row.isSuspended),
    // A review that was last saved before versions had ids goes by its own.
    saveId: row.saveId ?? row.id,
  };
}

export function findReview(db, id) {
  return selectReviews(db).where('reviews.id', '=', id).executeTakeFirst();
}

/** A person's row for a product. A review that was reported and then deleted remains, as status 'deleted'. */
export function findOwnReview(db, { productId, userId }) {
  return selectReviews(db)
    .where('reviews.productId', '=', productId)
    .where('reviews.userId', '=', userId)
    .executeTakeFirst();
}

/**
 * Holds a product's row until the transaction ends. Every change to a review or its reports starts here, so that
 * ratings and report counts are worked out one writer at a time.
 */
export async function lockProduct(trx, productId) {
  return found(
    await trx
      .selectFrom('products')
      .select('hiddenAt')
      .where('id', '=', productId)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
}

/** A review as it stands once its product is locked, or undefined. */
export async function lockReview(trx, id) {
  const review = await trx.selectFrom('reviews').select('productId').where('id', '=', id).executeTakeFirst();
  if (!review) return undefined;
  await lockProduct(trx, review.productId);
  return findReview(trx, id);
}

/** Keeps what a review says before an edit, so that a reader who still sees those words can report them. */
export async function keepWording(trx, { id: reviewId, updatedAt, stars, text }) {
  await trx.insertInto('reviewWordings').values({ reviewId, updatedAt, stars, text }).execute();
  const latest = trx
    .selectFrom('reviewWordings')
    .select('updatedAt')
    .where('reviewId', '=', reviewId)
    .orderBy('updatedAt', 'desc')
    .limit(WORDINGS_KEPT);
  await trx
    .deleteFrom('reviewWordings')
    .where('reviewId', '=', reviewId)
    .where('updatedAt', 'not in', latest)
    .execute();
}

/** `{ stars, text }` as a review had them at an earlier `updatedAt`, or undefined once they are forgotten. */
export function findWording(db, { reviewId, updatedAt }) {
  return db
    .selectFrom('reviewWordings')
    .select(['stars', 'text'])
    .where('reviewId', '=', reviewId)
    .where('updatedAt', '=', updatedAt)
    .executeTakeFirst();
}

export function forgetWordings(trx, reviewId) {
  return trx.deleteFrom('reviewWordings').where('reviewId', '=', reviewId).execute();
}
