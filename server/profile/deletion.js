import { lockUser } from '../accounts/users.js';
import { abandonAppleGrants, revokeAppleGrants } from '../auth/appleGrants.js';
import { eraseSignInsOf } from '../auth/erasure.js';
import { Refusal } from '../errors.js';
import { eraseFavoritesOf } from '../favorites/erasure.js';
import { removeFiles } from '../media/store.js';
import { eraseReportsOf } from '../reports/erasure.js';
import { eraseRequestsOf } from '../requests/erasure.js';
import { eraseReviewsOf } from '../reviews/erasure.js';
import { eraseSkinOf } from '../skin/erasure.js';
import { eraseTicketsOf } from '../tickets/erasure.js';

const ERASERS = [
  eraseRequestsOf,
  eraseReportsOf,
  eraseReviewsOf,
  eraseFavoritesOf,
  eraseTicketsOf,
  eraseSkinOf,
  eraseSignInsOf,
];

// The emptied row stays, because the staff audit log may point at it.
async function emptyUser(trx, { userId, now }) {
  await trx.deleteFrom('receipts').where('userId', '=', userId).execute();
  await trx.deleteFrom('pointsEntries').where('userId', '=', userId).execute();
  await trx
    .updateTable('users')
    .set({ displayName: '', avatarUrl: null, region: null, isModerator: 0, points: 0, deletedAt: now })
    .where('id', '=', userId)
    .execute();
}

// The records outlive the transaction, hidden and ownerless, so the sweep finds any file that is not removed now.
async function abandonMedia(trx, userId) {
  const media = await trx
    .updateTable('media')
    .set({ ownerId: null, isPublic: 0, isAttached: 0 })
    .where('ownerId', '=', userId)
    .returning('name')
    .execute();
  return media.map(({ name }) => name);
}

async function removeMedia({ db, files, log }, names) {
  try {
    for (const name of names) {
      await removeFiles(files, [name]);
      await db.deleteFrom('media').where('name', '=', name).execute();
    }
  } catch (error) {
    log.error({ err: error }, "a deleted account's photos are left for the sweep");
  }
}

/** Erases an account in one transaction, then removes its photos and revokes its Apple tokens. */
export async function deleteAccount(context, { userId, deleteReviews }) {
  const { mediaNames, grants } = await context.transact(async (trx) => {
    if (!(await lockUser(trx, userId))) throw new Refusal('unauthorized');
    const erasure = { userId, deleteReviews, now: context.now() };
    for (const erase of ERASERS) await erase(trx, erasure);
    await emptyUser(trx, erasure);
    return { mediaNames: await abandonMedia(trx, userId), grants: await abandonAppleGrants(trx, erasure) };
  });
  await Promise.all([removeMedia(context, mediaNames), revokeAppleGrants(context, grants)]);
}
