import { sql } from 'kysely';
import { barcodeKeys } from '../../domain/barcode.js';
import { queryWords } from '../../domain/search.js';
import { afterCursor, toPage } from '../http/paging.js';
import { findByBarcodes, presentProduct, selectProducts } from '../products/store.js';
import { COUNT_CAP, findCandidates, findTerms, matchingTerms } from '../search/wordSearch.js';
import { expireRecentReviews } from './popularity.js';

const ORDERS = {
  new: { createdAt: 'text', number: 'integer' },
  popular: { popularity: 'integer', createdAt: 'text', number: 'integer' },
  rating: { ratingAvg: 'number', ratingCount: 'integer', number: 'integer' },
};

// Up to this many candidates are simply read and sorted.
const FEW_CANDIDATES = 1500;
// With more, matches are likely dense, and this many products are tried in the list's own order first.
const WALK_LENGTH = 4000;

const descending = (by) => (a, b) => {
  const column = Object.keys(by).find((name) => a[name] !== b[name]);
  return a[column] < b[column] ? 1 : -1;
};

// One side of the catalog, verified or not, in order. Each side has its own run in every sort index.
function listed(db, { verified, categoryId, since, isRail, by, cursor }) {
  const query = db
    .selectFrom('products')
    .select(Object.keys(by))
    .where('hiddenAt', 'is', null)
    .where('verified', '=', verified)
    .$if(Boolean(categoryId), (all) => all.where('categoryId', '=', categoryId))
    .$if(Boolean(since), (all) => all.where('createdAt', '>=', since))
    .$if(Boolean(isRail), (all) => all.where('warnings', '=', '[]'))
    .$if(Boolean(isRail && by.popularity), (all) => all.where('popularity', '>', 0));
  return afterCursor(query, { by, cursor });
}

// Null when the walk ran out before it filled a page or reached the end of the list.
async function walk(db, side, { terms, size }) {
  const stretch = listed(db, side).select('searchWords').limit(WALK_LENGTH).as('products');
  const matches = matchingTerms(db.selectFrom(stretch).select(Object.keys(side.by)), terms);
  const rows = await afterCursor(matches, { by: side.by }).limit(size).execute();
  if (rows.length === size) return rows;
  const beyond = await listed(db, side).limit(1).offset(WALK_LENGTH).executeTakeFirst();
  return beyond ? null : rows;
}

// The filters are written as expressions so that neither planner prefers a sort index to the candidates.
function amongCandidates(db, { sides, categoryId, by, cursor }, { numbers, terms, size }) {
  const query = db
    .selectFrom('products')
    .select(Object.keys(by))
    .where('number', 'in', numbers)
    .where(sql`coalesce(hidden_at, '')`, '=', '')
    .where(sql`verified + 0`, 'in', sides)
    .$if(Boolean(categoryId), (all) => all.where(sql`category_id || ''`, '=', categoryId));
  return afterCursor(matchingTerms(query, terms), { by, cursor }).limit(size).execute();
}

// A walk fills a page only if the candidates are a large enough share of the catalog.
async function isWorthWalking(db, count, size) {
  if (count <= FEW_CANDIDATES) return false;
  const { lastNumber } = await db.selectFrom('catalogState').select('lastNumber').executeTakeFirst();
  return count >= COUNT_CAP || (count / lastNumber) * WALK_LENGTH > size;
}

async function findRows(db, filters, { words, size }) {
  const eachSide = (read) => Promise.all(filters.sides.map((verified) => read({ ...filters, verified })));
  if (words.length === 0) return (await eachSide((side) => listed(db, side).limit(size).execute())).flat();

  const terms = await findTerms(db, words);
  const { numbers, count } = await findCandidates(db, terms);
  if (await isWorthWalking(db, count, size)) {
    const walked = await eachSide((side) => walk(db, side, { terms, size }));
    if (!walked.includes(null)) return walked.flat();
  }
  return amongCandidates(db, filters, { numbers, terms, size });
}

/** Whole products for rows that hold only `number`, in the same order. */
export async function loadProducts(db, rows) {
  if (rows.length === 0) return [];
  const numbers = rows.map((row) => row.number);
  const products = await selectProducts(db).where('products.number', 'in', numbers).execute();
  return products.sort((a, b) => numbers.indexOf(a.number) - numbers.indexOf(b.number)).map(presentProduct);
}

async function findByWholeBarcode(db, q) {
  const keys = barcodeKeys(q);
  const rows = keys.length > 0 ? await findByBarcodes(db, keys) : [];
  const listedOnce = new Map(rows.filter((row) => row.hiddenAt === null).map((row) => [row.id, row]));
  return [...listedOnce.values()].map(presentProduct);
}

/**
 * A page of the catalog. Every word of `q` must begin a word of the name, brand, category or barcode; a
 * whole barcode finds its product whatever the filters say. `since` keeps only products created from then on.
 * A rail on Home (`isRail`) recommends, so it leaves out products with a warning, and Popular those with no score.
 */
export async function browseProducts(
  context,
  { q = '', categoryId, verified, sort, since, isRail, cursor, limit },
) {
  const { db } = context;
  const byBarcode = await findByWholeBarcode(db, q);
  if (byBarcode.length > 0) return { items: byBarcode, nextCursor: null };

  const words = queryWords(q);
  if (q && words.length === 0) return { items: [], nextCursor: null };
  if (sort === 'popular') await expireRecentReviews(context);

  const by = ORDERS[sort];
  const filters = { sides: verified ? [1] : [1, 0], categoryId, since, isRail, by, cursor };
  const read = (reader) => findRows(reader, filters, { words, size: limit + 1 });
  const rows = await (words.length > 0 ? context.readSlowly(read) : read(db));
  const { items, nextCursor } = toPage(rows.sort(descending(by)), { by, limit });
  return { items: await loadProducts(db, items), nextCursor };
}
