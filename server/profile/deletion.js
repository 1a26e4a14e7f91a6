import { leavePerson, lockPerson } from '../accounts/people.js';
import { lockUser, readUser } from '../accounts/users.js';
import { abandonAppleGrants, revokeAppleGrants } from '../auth/appleGrants.js';
import { eraseSignInsOf } from '../auth/erasure.js';
import { Refusal } from '../errors.js';
import { eraseFavoritesOf } from '../favorites/erasure.js';
import { eraseMailOf } from '../mail/store.js';
import { releaseMedia } from '../media/store.js';
import { removeReleased } from '../media/takeDown.js';
import { lockCatalog } from '../products/writer.js';
import { eraseReportsOf } from '../reports/filing.js';
import { eraseRequestsOf } from '../requests/erasure.js';
import { lockQueue } from '../requests/groups.js';
import { eraseReviewsOf } from '../reviews/erasure.js';
import { eraseSkinOf } from '../skin/erasure.js';
import { eraseTicketsOf } from '../tickets/erasure.js';

const ERASERS = [
  eraseRequestsOf,
  eraseReviewsOf,
  eraseFavoritesOf,
  // After the products, which is the order in which a moderator's decision locks them.
  eraseReportsOf,
  eraseTicketsOf,
  eraseSkinOf,
  eraseMailOf,
  eraseSignInsOf,
  leavePerson,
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

// Photos that staff published stay on their products. The other records outlive the transaction, hidden and
// ownerless, so the sweep finds any file that is not removed now.
async function abandonMedia(trx, userId) {
  const { avatarUrl } = await readUser(trx, userId);
  if (avatarUrl) await releaseMedia(trx, [avatarUrl]);
  const media = await trx
    .updateTable('media')
    .set((row) => ({ ownerId: null, isAttached: row.ref('isPublic') }))
    .where('ownerId', '=', userId)
    .returning(['name', 'isPublic'])
    .execute();
  return media.filter(({ isPublic }) => !isPublic).map(({ name }) => name);
}

function removeMedia(context, names) {
  return removeReleased(context, names).catch((error) =>
    context.log.error({ err: error }, "a deleted account's photos are left for the sweep"),
  );
}

/** Erases an account in one transaction, then removes its photos and revokes its Apple tokens. */
export async function deleteAccount(context, { userId, deleteReviews }) {
  const { mediaNames, grants } = await context.transact(async (trx) => {
    await lockQueue(trx);
    if (!(await lockUser(trx, userId))) throw new Refusal('unauthorized');
    const person = await lockPerson(trx, userId);
    // This and an import each hold many products at once, so they take turns.
    await lockCatalog(trx);
    const erasure = { userId, person, deleteReviews, now: context.now() };
    for (const erase of ERASERS) await erase(trx, erasure);
    const abandoned = await abandonMedia(trx, userId);
    await emptyUser(trx, erasure);
    return { mediaNames: abandoned, grants: await abandonAppleGrants(trx, erasure) };
  });
  await Promise.all([removeMedia(context, mediaNames), revokeAppleGrants(context, grants)]);
}
