import { newId } from '../db/ids.js';
import { Refusal } from '../errors.js';
import { awardPoints } from '../points/ledger.js';
import { markReviewChanged } from '../reports/cases.js';
import { findOwnReview, lockProduct, presentReview } from './store.js';
import { insertReview, removeReview, updateReview } from './writer.js';

async function editReview(trx, { review, written, now }) {
  if (written.writtenAt < review.writtenAt) throw new Refusal('stale_version');
  const isReworded = written.text !== review.text || written.stars !== review.stars;
  await updateReview(trx, { review, changes: { ...written, ...(isReworded && { edited: 1 }) }, now });
  if (isReworded) await markReviewChanged(trx, review.id);
}

async function startReview(trx, { productId, userId, deleted, written, now }) {
  const status = deleted?.hiddenBy ? 'hidden' : 'visible';
  const fresh = { ...written, status, edited: 0, createdAt: now };
  if (deleted) {
    await updateReview(trx, { review: deleted, changes: fresh, now });
    await markReviewChanged(trx, deleted.id);
  } else {
    await insertReview(trx, { id: newId(), productId, userId, ...fresh }, now);
  }
  return status === 'visible' ? awardPoints(trx, { userId, action: 'review', source: productId, now }) : 0;
}

/** Creates or replaces a person's one review of a product. Neither clears a hide or open reports. */
export async function saveReview(trx, { productId, userId, input, now }) {
  const product = await lockProduct(trx, productId);
  if (product.hiddenAt) throw new Refusal('product_withdrawn');

  // A device whose clock runs ahead must not make every later write look stale.
  const writtenAt = input.writtenAt < now ? input.writtenAt : now;
  const written = { ...input, writtenAt, updatedAt: now };
  const review = await findOwnReview(trx, { productId, userId });

  let pointsEarned = 0;
  if (review && review.status !== 'deleted') await editReview(trx, { review, written, now });
  else pointsEarned = await startReview(trx, { productId, userId, deleted: review, written, now });

  return { ...presentReview(await findOwnReview(trx, { productId, userId })), pointsEarned };
}

/** Deletes a person's review, if there is one. A reported one leaves an empty row that holds its history. */
export async function deleteReview(trx, { productId, userId, now }) {
  await lockProduct(trx, productId);
  const review = await findOwnReview(trx, { productId, userId });
  if (!review || review.status === 'deleted') return;

  const wasReported = await markReviewChanged(trx, review.id);
  const changes = { status: 'deleted', text: '', skinType: null, updatedAt: now };
  if (wasReported) await updateReview(trx, { review, changes, now });
  else await removeReview(trx, review, now);
}
