import { NO_REVIEW, ownReviewSchema } from '../../domain/review.js';
import { shiftTime } from '../../domain/time.js';
import { accountsOf, refuseIfWaiting } from '../accounts/people.js';
import { newId } from '../db/ids.js';
import { Refusal } from '../errors.js';
import { followReview } from '../reportCases/store.js';
import { screenText } from './screening.js';
import { findOwnReview, forgetWordings, keepWording, lockProduct, presentReview } from './store.js';
import { insertReview, removeReview, rewardReview, updateReview } from './writer.js';

const unlessDeleted = (row) => (row?.status === 'deleted' ? undefined : row);

function conflict(code, review) {
  return new Refusal(code, {
    details: { review: review ? ownReviewSchema.parse(presentReview(review)) : null },
  });
}

function assertSeen(review, replaces) {
  if (replaces && !replaces.includes(review ? presentReview(review).saveId : NO_REVIEW)) {
    throw conflict('review_changed', review);
  }
}

// A deleted review that was reported counts too, or another account would be a way out of its hide.
async function assertFirstOfPerson(trx, { productId, userId, personId }) {
  const other = await trx
    .selectFrom('reviews')
    .select('id')
    .where('productId', '=', productId)
    .where('userId', 'in', accountsOf(trx, personId))
    .where('userId', '!=', userId)
    .executeTakeFirst();
  if (other) throw new Refusal('already_reviewed');
}

async function editReview(trx, { review, written, now }) {
  const isReworded = written.text !== review.text || written.stars !== review.stars;
  await keepWording(trx, review);
  const changes = { ...written, ...(isReworded && { edited: 1 }) };
  const edited = await updateReview(trx, { review, changes, now });
  if (isReworded) await followReview(trx, { review: edited, isReworded, now });
  return review.heldFor ? rewardReview(trx, edited, now) : 0;
}

async function startReview(trx, { owner, deleted, written, now }) {
  const fresh = { ...written, status: 'visible', edited: 0, createdAt: now };
  if (!deleted) await assertFirstOfPerson(trx, owner);
  const review = deleted
    ? await updateReview(trx, { review: deleted, changes: fresh, now })
    : await insertReview(trx, { id: newId(), ...owner, ...fresh }, now);
  await followReview(trx, { review, isReworded: true, now });
  return rewardReview(trx, review, now);
}

/** Creates or replaces a person's one review of a product. Neither clears a hide or open reports. */
export async function saveReview({ trx, user, person, params: { id: productId }, body, now }) {
  const product = await lockProduct(trx, productId);
  if (product.hiddenAt) throw new Refusal('product_withdrawn');

  const owner = { productId, userId: user.id, personId: person.id };
  const row = await findOwnReview(trx, owner);
  const review = unlessDeleted(row);
  const { replaces, saveId = newId(), isSensitive, ...fields } = body;
  assertSeen(review, replaces);
  if (!review) refuseIfWaiting(person, now);
  // A device whose clock runs ahead must not make every later write look stale.
  const writtenAt = fields.writtenAt < now ? fields.writtenAt : now;
  if (!replaces && fields.writtenAt && writtenAt < review?.writtenAt) throw conflict('stale_version', review);

  const written = {
    ...fields,
    // Only new words are screened, so a text that staff let through stays published.
    ...(fields.text !== review?.text &&
      (await screenText(trx, { ...owner, ...fields, region: user.region }))),
    isSensitive: Number(isSensitive),
    saveId,
    writtenAt,
    // Readers and staff name the version that they saw by this time, so no two versions may share it.
    updatedAt: row?.updatedAt >= now ? shiftTime(row.updatedAt, 1) : now,
  };
  const pointsEarned = review
    ? await editReview(trx, { review, written, now })
    : await startReview(trx, { owner, deleted: row, written, now });
  return { ...presentReview(await findOwnReview(trx, owner)), pointsEarned };
}

/** Deletes a person's review, if there is one. One that has a case leaves an empty row to hold its history. */
export async function deleteReview(trx, { productId, userId, replaces, now }) {
  await lockProduct(trx, productId);
  const review = unlessDeleted(await findOwnReview(trx, { productId, userId }));
  if (!review) return;
  assertSeen(review, replaces);

  const emptied = {
    text: '',
    textDigest: null,
    skinType: null,
    isSensitive: 0,
    heldFor: null,
    helpfulCount: 0,
  };
  const changes = { ...emptied, status: 'deleted' };
  const hasCase = await followReview(trx, { review: { ...review, ...changes }, now });
  if (!hasCase) return removeReview(trx, review, now);
  await updateReview(trx, { review, changes, now });
  await forgetWordings(trx, review.id);
  await trx.deleteFrom('helpfulMarks').where('reviewId', '=', review.id).execute();
}
