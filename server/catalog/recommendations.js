import { sql } from 'kysely';
import { TAGS, tagMask, tagsOfMask } from '../../domain/tags.js';
import { loadProducts } from './browse.js';

const EVERY_MASK = Array.from({ length: 2 ** TAGS.length }, (_, mask) => mask);
const TAG_COUNTS = EVERY_MASK.map((mask) => tagsOfMask(mask).length);

// The literals let both planners use the partial index on verified products' tags.
function newestWithMasks(db, masks, limit) {
  return db
    .selectFrom('products')
    .select('number')
    .where(sql`verified = 1 and hidden_at is null and tag_mask in (${sql.raw(masks.join(','))})`)
    .where('warnings', '=', '[]')
    .orderBy('createdAt', 'desc')
    .orderBy('number', 'desc')
    .limit(limit)
    .execute();
}

/** Verified products with the most of `tags`, ties going to the newest. Those with none, or with a warning, are left out. */
export async function recommendProducts(db, { tags, limit }) {
  const wanted = tagMask(tags);
  const rows = [];
  for (let matches = TAG_COUNTS[wanted]; matches > 0 && rows.length < limit; matches -= 1) {
    const masks = EVERY_MASK.filter((mask) => TAG_COUNTS[mask & wanted] === matches);
    rows.push(...(await newestWithMasks(db, masks, limit - rows.length)));
  }
  return loadProducts(db, rows);
}
