import { EMPTY_SKIN_PROFILE } from '../../domain/skinProfile.js';

const JSON_COLUMNS = ['concerns', 'routineSteps', 'faceTraits'];

function convertJsonColumns(record, convert) {
  const present = JSON_COLUMNS.filter((column) => record[column]);
  return { ...record, ...Object.fromEntries(present.map((column) => [column, convert(record[column])])) };
}

/** The user's skin profile, with every field null when they have not begun one. */
export async function readSkinProfile(db, userId) {
  const row = await db.selectFrom('skinProfiles').selectAll().where('userId', '=', userId).executeTakeFirst();
  return row ? convertJsonColumns(row, JSON.parse) : EMPTY_SKIN_PROFILE;
}

export async function changeSkinProfile(trx, { userId, changes, now }) {
  const columns = { ...convertJsonColumns(changes, JSON.stringify), updatedAt: now };
  await trx
    .insertInto('skinProfiles')
    .values({ userId, ...columns })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
    .execute();
}
