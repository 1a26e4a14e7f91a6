import { text } from '../../../domain/fields.js';
import { CATEGORY_KINDS } from '../../../domain/product.js';
import { listCategories, selectCategories } from '../../catalog/categories.js';
import { insertRows } from '../../db/batches.js';
import { newId } from '../../db/ids.js';
import { line, oneOf, whole } from '../cells.js';
import { ID_COLUMN, matchByIdOrLabel, pageById } from './shared.js';

export const categoryName = line(text({ max: 100 }));

/** Adds categories and returns their rows. Those with no `order` go after all the others. */
export async function addCategories(trx, added) {
  if (added.length === 0) return [];
  const { last } = await trx
    .selectFrom('categories')
    .select(({ fn }) => fn.max('position').as('last'))
    .executeTakeFirst();
  const rows = added.map(({ id = newId(), name, kind, order }, index) => ({
    id,
    name,
    kind,
    position: order ?? (last ?? 0) + index + 1,
  }));
  await insertRows(trx, 'categories', rows);
  return rows;
}

export const categories = {
  singular: 'category',
  needs: ['name', 'id'],
  columns: [
    ID_COLUMN,
    { name: 'name', aliases: ['category', 'categoryName'], type: categoryName, required: true },
    { name: 'kind', aliases: ['type'], type: oneOf(CATEGORY_KINDS), required: true },
    { name: 'order', aliases: ['position', 'sortOrder'], type: whole({ min: 0, max: 1_000_000 }) },
  ],

  matcher: async (db) => matchByIdOrLabel(await listCategories(db), { label: 'name' }),

  async save(trx, { added, updated }) {
    await addCategories(trx, added);
    for (const { stored, changes } of updated) {
      const { name, kind, order: position } = changes;
      await trx.updateTable('categories').set({ name, kind, position }).where('id', '=', stored.id).execute();
    }
  },

  page: (db, paging) => pageById(selectCategories(db), paging),
};
