import { startSession } from '../accounts/sessions.js';
import { findOrCreateUser, findUserId, lockUser, readUser } from '../accounts/users.js';
import { Refusal } from '../errors.js';

/** The reply to a successful sign-in. The lock keeps a session from starting on an account being deleted. */
export async function openSession(trx, { userId, now }) {
  if (!(await lockUser(trx, userId))) throw new Refusal('sign_in_failed');
  return { token: await startSession(trx, { userId, now }), user: await readUser(trx, userId) };
}

/**
 * The user behind a provider's subject. On first sight, an address that the provider vouches for leads to the
 * same account as a code sent to that address would.
 */
export async function findOrLinkUser(trx, { provider, subject, verifiedEmail, region, now }) {
  const identity = { provider, subject };
  if (verifiedEmail && !(await findUserId(trx, identity))) {
    const userId = await findOrCreateUser(trx, { provider: 'email', subject: verifiedEmail, region, now });
    if (!(await lockUser(trx, userId))) throw new Refusal('sign_in_failed');
    await trx
      .insertInto('identities')
      .values({ ...identity, userId, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return findOrCreateUser(trx, { ...identity, region, now });
}
