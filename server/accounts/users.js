import { randomInt } from 'node:crypto';
import { newId } from '../db/ids.js';
import { findOrCreatePerson } from './people.js';

const neutralName = () => `Shopper ${randomInt(1000, 10_000)}`;

/** The id of the user who has this identity, or undefined. An email identity's subject is the address. */
export async function findUserId(db, { provider, subject }) {
  const identity = await db
    .selectFrom('identities')
    .select('userId')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();
  return identity?.userId;
}

/** The id of the user who has this identity, created on first sight. */
export async function findOrCreateUser(trx, { provider, subject, region = null, now }) {
  const knownId = await findUserId(trx, { provider, subject });
  if (knownId) return knownId;

  const id = newId();
  const personId = await findOrCreatePerson(trx, { provider, subject });
  await trx
    .insertInto('users')
    .values({ id, personId, displayName: neutralName(), region, createdAt: now })
    .execute();
  const claimed = await trx
    .insertInto('identities')
    .values({ provider, subject, userId: id, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .executeTakeFirst();
  if (claimed) return id;

  // A simultaneous first sign-in got there first.
  await trx.deleteFrom('users').where('id', '=', id).execute();
  return findUserId(trx, { provider, subject });
}

/** Holds the user's row until the transaction ends. False when the account has been deleted. */
export async function lockUser(trx, userId) {
  const user = await trx
    .selectFrom('users')
    .select('deletedAt')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return user?.deletedAt === null;
}

export function setModerator(trx, { userId, isModerator }) {
  return trx
    .updateTable('users')
    .set({ isModerator: Number(isModerator) })
    .where('id', '=', userId)
    .execute();
}

/** The user as the API shows them to themselves. */
export async function readUser(db, userId) {
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
  const identities = await db
    .selectFrom('identities')
    .select('provider')
    .where('userId', '=', userId)
    .execute();
  return {
    ...user,
    isModerator: Boolean(user.isModerator),
    authMethods: identities.map((row) => row.provider),
  };
}
