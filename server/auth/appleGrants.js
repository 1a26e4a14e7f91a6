import { newId } from '../db/ids.js';
import { hasCredentials } from '../config/signInMethods.js';
import { describeFailure } from './outsideCalls.js';

/** Keeps Apple's refresh token, whose only use is to be revoked when the account is deleted. */
export function saveAppleGrant(trx, { userId, clientId, refreshToken, now }) {
  const latest = { refreshToken, updatedAt: now };
  return trx
    .insertInto('appleGrants')
    .values({ id: newId(), userId, clientId, ...latest })
    .onConflict((conflict) => conflict.columns(['userId', 'clientId']).doUpdateSet(latest))
    .execute();
}

/** Unlinks a user's grants and returns them. A grant with no user is waiting to be revoked. */
export function abandonAppleGrants(trx, { userId, now }) {
  return trx
    .updateTable('appleGrants')
    .set({ userId: null, updatedAt: now })
    .where('userId', '=', userId)
    .returningAll()
    .execute();
}

/** Revokes grants at Apple and deletes them. One that fails stays for the next sweep. */
export async function revokeAppleGrants(context, grants) {
  if (grants.length === 0 || !hasCredentials('apple', context.settings)) return;
  // Loaded here so that the sweep brings in no token library on servers without Apple sign-in.
  const { openIdClient } = await import('./openId.js');
  for (const { id, clientId, refreshToken } of grants) {
    try {
      await openIdClient(context, { provider: 'apple', clientId }).revoke(refreshToken);
      await context.db.deleteFrom('appleGrants').where('id', '=', id).execute();
    } catch (error) {
      context.log.warn(describeFailure(error), 'an Apple token could not be revoked yet');
    }
  }
}
