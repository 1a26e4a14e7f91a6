import { MEDIA_PREFIX } from '../../domain/media.js';
import { listCategories } from '../catalog/categories.js';
import { removeReleased, takeDownUnshown } from '../media/takeDown.js';
import { deleteProduct, lockCatalog, updateProduct } from '../products/writer.js';
import { deleteAccount } from '../profile/deletion.js';
import { SAMPLE_PREFIX, sampleRecords } from './records.js';

const differs = (row, original, names) => names.some((name) => row[name] !== original[name]);

async function removeModerator(context) {
  const moderator = await context.db
    .selectFrom('sampleState')
    .innerJoin('users', 'users.id', 'sampleState.moderatorId')
    .select('users.id')
    .where('users.deletedAt', 'is', null)
    .executeTakeFirst();
  if (moderator) await deleteAccount(context, { userId: moderator.id, deleteReviews: true });
  return Boolean(moderator);
}

// An import that changes a sample takes its flag off. Staff make one theirs by rewriting it, while verifying
// or hiding one is only trying the app out. Reviews, reports and offers go with a product, and requests stay.
async function removeProducts(trx, { originals, now }) {
  const products = await trx.selectFrom('products').selectAll().where('isSample', '=', 1).execute();
  const kept = [];
  for (const product of products) {
    const original = originals.find(({ id }) => id === product.id);
    if (original && product.version > 1 && differs(product, original, ['name', 'brand', 'ingredients'])) {
      await updateProduct(trx, { id: product.id, changes: { isSample: false }, now });
      kept.push(product.name);
    } else {
      await deleteProduct(trx, product.id);
    }
  }
  const pictures = products.flatMap((product) => JSON.parse(product.imageUrls));
  return { count: products.length - kept.length, kept, pictures };
}

async function removeFlagged(trx, table) {
  const rows = await trx.deleteFrom(table).where('isSample', '=', 1).returning('id').execute();
  return rows.length;
}

// Favorites have no foreign key to follow their article out.
async function removeSavedArticles(trx) {
  const sampleIds = trx.selectFrom('articles').select('id').where('isSample', '=', 1);
  await trx
    .deleteFrom('favorites')
    .where('targetType', '=', 'article')
    .where('targetId', 'in', sampleIds)
    .execute();
}

async function removeCategories(trx, originals) {
  let count = 0;
  for (const category of await listCategories(trx)) {
    const original = originals.find(({ id }) => id === category.id);
    if (!original || differs(category, original, ['name', 'kind', 'order'])) continue;
    const isUsed = await trx
      .selectFrom('products')
      .select('id')
      .where('categoryId', '=', category.id)
      .limit(1)
      .executeTakeFirst();
    if (isUsed) continue;
    await trx.deleteFrom('categories').where('id', '=', category.id).execute();
    count += 1;
  }
  return count;
}

/** Resets the settings that still have the value that the samples gave them, and marks the samples as removed. */
async function removeSettings(trx) {
  const state = await trx.selectFrom('sampleState').select('settings').executeTakeFirst();
  const reset = [];
  for (const [name, value] of Object.entries(JSON.parse(state?.settings ?? '{}'))) {
    const row = await trx
      .deleteFrom('config')
      .where('name', '=', name)
      .where('value', '=', JSON.stringify(value))
      .returning('name')
      .executeTakeFirst();
    if (row) reset.push(name);
  }
  await trx.deleteFrom('sampleState').execute();
  await trx.insertInto('sampleState').values({ id: 1, isLoaded: 0, settings: '{}' }).execute();
  return reset;
}

async function listSampleMedia(trx) {
  const media = await trx
    .selectFrom('media')
    .select('name')
    .where('name', 'like', `${SAMPLE_PREFIX}%`)
    .execute();
  return media.map(({ name }) => MEDIA_PREFIX + name);
}

/** The work of `removeSamples`. Each step can be repeated, so a run that was cut short is finished by the next. */
export async function takeSamplesOut(context) {
  const hadModerator = await removeModerator(context);
  const now = context.now();
  const originals = sampleRecords(now);

  const { unusedMedia, ...result } = await context.transact(async (trx) => {
    await lockCatalog(trx);
    await removeSavedArticles(trx);
    const { count, kept, pictures } = await removeProducts(trx, { originals: originals.products, now });
    const removed = { products: count };
    for (const table of ['sellers', 'articles', 'videos']) removed[table] = await removeFlagged(trx, table);
    removed.categories = await removeCategories(trx, originals.categories);
    // Approvals may have put shoppers' photos on the products.
    const released = await takeDownUnshown(trx, [...pictures, ...(await listSampleMedia(trx))]);
    return { removed, kept, settings: await removeSettings(trx), unusedMedia: released };
  });

  await removeReleased(context, unusedMedia);
  return { ...result, hadModerator };
}
