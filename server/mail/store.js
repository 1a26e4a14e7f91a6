import { randomBytes } from 'node:crypto';
import { newId } from '../db/ids.js';

/**
 * Whether the user wants news by email, and the address that it goes to: the one that they signed in with by code,
 * or that Google or Apple vouched for. An account with no such address has null.
 */
export async function readMailSettings(db, userId) {
  const row = await db
    .selectFrom('users')
    .leftJoin('identities', (join) =>
      join.onRef('identities.userId', '=', 'users.id').on('provider', '=', 'email'),
    )
    .leftJoin('mailSettings', 'mailSettings.userId', 'users.id')
    .select(['subject as address', 'isOn', 'unsubscribeToken'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...row, isOn: row.isOn !== 0 };
}

const insertSettings = (trx, { userId, isOn }) =>
  trx
    .insertInto('mailSettings')
    .values({ userId, isOn: Number(isOn), unsubscribeToken: randomBytes(24).toString('base64url') });

/**
 * Queues an email to a user in the transaction of the decision that it tells of, unless they have no address or
 * have turned news off. `kind` names its wording in i18n/messages/mail.json, `about` is the product's name or the
 * ticket's subject, and `path` is the screen that its link opens.
 */
export async function queueNews(trx, { userId, kind, about, note, path, now }) {
  const { address, isOn } = await readMailSettings(trx, userId);
  if (!address || !isOn) return;
  await insertSettings(trx, { userId, isOn })
    .onConflict((conflict) => conflict.column('userId').doNothing())
    .execute();
  await trx
    .insertInto('mailQueue')
    .values({
      id: newId(),
      userId,
      kind,
      about,
      note: note || null,
      path,
      tries: 0,
      dueAt: now,
      createdAt: now,
    })
    .execute();
}

/** Removes a user's waiting messages: all of them, or those that link to `path`. */
export async function dropNews(trx, { userId, path }) {
  await trx
    .deleteFrom('mailQueue')
    .where('userId', '=', userId)
    .$if(Boolean(path), (all) => all.where('path', '=', path))
    .execute();
}

export async function setNews(trx, { userId, isOn }) {
  await insertSettings(trx, { userId, isOn })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ isOn: Number(isOn) }))
    .execute();
  if (!isOn) await dropNews(trx, { userId });
}

/** Turns news off for whoever holds `token`. A token that nobody holds, as after a deletion, changes nothing. */
export async function unsubscribe(trx, token) {
  const settings = await trx
    .updateTable('mailSettings')
    .set({ isOn: 0 })
    .where('unsubscribeToken', '=', token)
    .returning('userId')
    .executeTakeFirst();
  if (settings) await dropNews(trx, settings);
}

export async function eraseMailOf(trx, { userId }) {
  await trx.deleteFrom('mailSettings').where('userId', '=', userId).execute();
  await dropNews(trx, { userId });
}
