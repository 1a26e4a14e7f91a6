import { findPerson } from '../accounts/people.js';

/** Whether a moderator must leave a case to a colleague: one of their own accounts sent it, and they have a colleague. */
export async function isOwnCase(db, { moderatorId, authorId }) {
  const [moderator, author] = [await findPerson(db, moderatorId), await findPerson(db, authorId)];
  if (moderator.id !== author?.id) return false;
  const colleague = await db
    .selectFrom('users')
    .select('id')
    .where('isModerator', '=', 1)
    .where('personId', '!=', moderator.id)
    .limit(1)
    .executeTakeFirst();
  return Boolean(colleague);
}
