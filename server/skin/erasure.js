/** Removes a deleted account's answers and face traits. */
export async function eraseSkinOf(trx, { userId }) {
  await trx.deleteFrom('skinProfiles').where('userId', '=', userId).execute();
}
