/** Whether a moderator must leave a case to a colleague: it is their own, and there is another moderator. */
export async function isOwnCase(db, { moderatorId, authorId }) {
  if (moderatorId !== authorId) return false;
  const colleague = await db
    .selectFrom('users')
    .select('id')
    .where('isModerator', '=', 1)
    .where('id', '!=', moderatorId)
    .limit(1)
    .executeTakeFirst();
  return Boolean(colleague);
}
