import { Refusal } from '../errors.js';

// Requests and approvals need a category, and an operator may never import one.
const FALLBACK_CATEGORY = { id: 'other', name: 'Other', kind: 'other', order: 1_000_000 };

export const selectCategories = (db) =>
  db.selectFrom('categories').select(['id', 'name', 'kind', 'position as order']);

export function listCategories(db) {
  return selectCategories(db).orderBy('position').orderBy('id').execute();
}

/** The categories to choose from, which are never none. */
export async function offeredCategories(db) {
  const categories = await listCategories(db);
  return categories.length > 0 ? categories : [FALLBACK_CATEGORY];
}

/** Refuses a category that is not on offer. The fallback is stored the first time that it is chosen. */
export async function chooseCategory(trx, id) {
  if (await selectCategories(trx).where('id', '=', id).executeTakeFirst()) return;
  const offered = (await offeredCategories(trx)).find((category) => category.id === id);
  if (!offered) throw new Refusal('unknown_category');

  const { order: position, ...columns } = offered;
  await trx
    .insertInto('categories')
    .values({ ...columns, position })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
