import { sql } from 'kysely';
import { hasWords, wordPattern } from '../../domain/search.js';
import { countRows } from '../db/count.js';
import { signatureOf } from './signature.js';
import { BARCODE_MARK } from './wordIndex.js';

const LAST_CHARACTER = '\u{10FFFF}';
// Counting stops here, so that learning that a word is common stays cheap.
export const COUNT_CAP = 20_000;
// A shorter number is a size or a sun protection factor, and a shorter word begins too many categories' names.
const BARCODE_START = /^\d{4,13}$/;
const CATEGORY_WORD_LENGTH = 3;
const MOST_CATEGORIES = 200;
const MOST_WORDS_JOINED = 6;

const startingWith = (query, column, start) =>
  query.where(column, '>=', start).where(column, '<', start + LAST_CHARACTER);

const postingsOf = (db, word) =>
  startingWith(db.selectFrom('productWords'), 'word', word).select('productNumber');

// A barcode's key has as many leading zeros as it takes to make 13 digits.
const barcodesStartingWith = (db, digits) =>
  Array.from({ length: 14 - digits.length }, (_, zeros) =>
    startingWith(db.selectFrom('productBarcodes'), 'barcode', '0'.repeat(zeros) + digits).select(
      'productNumber',
    ),
  );

const productsIn = (db, categoryIds) =>
  db
    .selectFrom('products')
    .select('number as productNumber')
    .where('categoryId', 'in', categoryIds)
    .where('hiddenAt', 'is', null);

function categoriesNamed(categories, word) {
  if (word.length < CATEGORY_WORD_LENGTH) return [];
  const singular = word.length > CATEGORY_WORD_LENGTH ? word.replace(/s$/, '') : word;
  return categories.filter(({ name }) => hasWords(name, [singular])).slice(0, MOST_CATEGORIES);
}

/**
 * A term for each word of a search: `{ starts, categoryIds }`. A product meets a term when it is in one of those
 * categories, or has a word with one of those starts. Beside the word itself, they are the barcodes that it begins, and
 * the word run together with its neighbours where the catalog has that: "cera ve" finds CeraVe.
 */
export async function findTerms(db, words) {
  const categories = await db.selectFrom('categories').select(['id', 'name']).execute();
  const terms = words.map((word) => ({
    starts: BARCODE_START.test(word) ? [word, BARCODE_MARK + word] : [word],
    categoryIds: categoriesNamed(categories, word).map(({ id }) => id),
  }));
  for (let first = 0; first < words.length; first += 1) {
    for (let last = first + 1; last < Math.min(words.length, first + MOST_WORDS_JOINED); last += 1) {
      const joined = words.slice(first, last + 1).join('');
      if (/\d/.test(joined) || !(await postingsOf(db, joined).limit(1).executeTakeFirst())) break;
      // The first word begins the joined one, and so needs no mention of it.
      for (const term of terms.slice(first + 1, last + 1)) term.starts.push(joined);
    }
  }
  return terms;
}

/** Narrows a query to the rows whose `column` has each of the `queryWords`. */
export function matchingWords(query, words, column) {
  return words.reduce((narrowed, word) => narrowed.where(column, 'like', wordPattern(word)), query);
}

/** Narrows a query on `products` to those that meet every term. */
export function matchingTerms(query, terms) {
  const meets = (row, { starts, categoryIds }) =>
    row.or([
      // Written as an expression, so that neither planner leaves the sort index for a category's.
      ...(categoryIds.length > 0 ? [row(sql`category_id || ''`, 'in', categoryIds)] : []),
      ...starts.map((start) => row('products.searchWords', 'like', wordPattern(start))),
    ]);
  return query.where((row) => row.and(terms.map((term) => meets(row, term))));
}

// A phrase such as "spf 50" is indexed under each of its words, so any one of them finds it.
function sourcesOf(db, { starts: [typed, ...others], categoryIds }, sift) {
  const otherSources = [
    ...others.flatMap((start) =>
      start[0] === BARCODE_MARK ? barcodesStartingWith(db, typed) : [sift(postingsOf(db, start))],
    ),
    ...(categoryIds.length > 0 ? [productsIn(db, categoryIds)] : []),
  ];
  return typed
    .split(' ')
    .map((word) => otherSources.reduce((all, source) => all.unionAll(source), sift(postingsOf(db, word))));
}

/**
 * A subquery for the numbers of all products that may match: those that meet the rarest term and pass the
 * signature test. `count` is how many meet that term, up to a cap.
 */
export async function findCandidates(db, terms) {
  const required = terms.filter(({ starts, categoryIds }) => starts.length + categoryIds.length === 1);
  const signature = sql.lit(signatureOf(required.flatMap(({ starts }) => starts[0].split(' '))));
  const sift = (postings) => postings.where(sql`signature & ${signature}`, '=', signature);

  const longestFirst = terms.toSorted((a, b) => b.starts[0].length - a.starts[0].length);
  const counts = await Promise.all(
    longestFirst
      .flatMap((term) => sourcesOf(db, term, (postings) => postings))
      .map((source) => countRows(db, db.selectFrom(source.as('source')).limit(COUNT_CAP))),
  );
  const count = Math.min(...counts);
  return { numbers: longestFirst.flatMap((term) => sourcesOf(db, term, sift))[counts.indexOf(count)], count };
}
