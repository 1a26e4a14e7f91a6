import { Refusal } from '../errors.js';

const selectCategories = (db) =>
  db.selectFrom('categories').select(['id', 'name', 'kind', 'position as order']);

export function listCategories(db) {
  return selectCategories(db).orderBy('position').orderBy('id').execute();
}

export async function assertCategoryExists(db, id) {
  if (!(await selectCategories(db).where('id', '=', id).executeTakeFirst()))
    throw new Refusal('unknown_category');
}
