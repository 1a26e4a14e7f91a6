import { sql } from 'kysely';
import { indexWords, joinWords, wordPattern } from '../../domain/search.js';
import { countRows } from '../db/count.js';
import { signatureOf } from './signature.js';
import { BARCODE_MARK, categoryWord } from './wordIndex.js';

const LAST_CHARACTER = '\u{10FFFF}';
// Counting stops here, so that learning that a word is common stays cheap.
export const COUNT_CAP = 20_000;
// A shorter number is a size or a sun protection factor, and a shorter word begins too many categories' names.
const BARCODE_START = /^\d{4,13}$/;
const CATEGORY_WORD_LENGTH = 3;
// A signature with every bit set.
const ANY_WORDS = -1;
const MOST_CATEGORIES = 200;
const MOST_WORDS_JOINED = 6;

const startingWith = (query, column, start) =>
  query.where(column, '>=', start).where(column, '<', start + LAST_CHARACTER);

const postingsOf = (db, word) =>
  startingWith(db.selectFrom('productWords'), 'word', word).select(['productNumber', 'signature']);

// A barcode's key has as many leading zeros as it takes to make 13 digits.
const barcodesStartingWith = (db, digits) =>
  Array.from({ length: 14 - digits.length }, (_, zeros) =>
    startingWith(db.selectFrom('productBarcodes'), 'barcode', '0'.repeat(zeros) + digits).select([
      'productNumber',
      sql.lit(ANY_WORDS).as('signature'),
    ]),
  );

function categoriesNamed(categories, word) {
  if (word.length < CATEGORY_WORD_LENGTH) return [];
  const singular = word.length > CATEGORY_WORD_LENGTH ? word.replace(/s$/, '') : word;
  return categories.filter(({ words }) => words.includes(` ${singular}`)).slice(0, MOST_CATEGORIES);
}

/**
 * A term for each word of a search: a list of word starts, one of which a product must have. Beside the word itself,
 * they are the categories that it names, the barcodes that it begins, and the word run together with those before it
 * where the catalog has that: "cera ve" finds CeraVe.
 */
export async function findTerms(db, words) {
  const rows = await db.selectFrom('categories').select(['id', 'name']).execute();
  const categories = rows.map(({ id, name }) => ({ id, words: joinWords(indexWords(name)) }));
  const terms = words.map((word) => [
    word,
    ...categoriesNamed(categories, word).map(({ id }) => categoryWord(id)),
    ...(BARCODE_START.test(word) ? [BARCODE_MARK + word] : []),
  ]);
  for (let first = 0; first < words.length; first += 1) {
    for (let last = first + 1; last < Math.min(words.length, first + MOST_WORDS_JOINED); last += 1) {
      const joined = words.slice(first, last + 1).join('');
      if (/\d/.test(joined) || !(await postingsOf(db, joined).limit(1).executeTakeFirst())) break;
      // The first word begins the joined one, and so needs no mention of it.
      for (const term of terms.slice(first + 1, last + 1)) term.push(joined);
    }
  }
  return [...new Map(terms.map((term) => [term.join(), term])).values()];
}

/** Narrows a query to the rows whose `column` has each of the `queryWords`. */
export function matchingWords(query, words, column) {
  return words.reduce((narrowed, word) => narrowed.where(column, 'like', wordPattern(word)), query);
}

/** Narrows a query on `products` to those that meet every term. */
export function matchingTerms(query, terms) {
  const meets = (row, term) =>
    row.or(term.map((start) => row('products.searchWords', 'like', wordPattern(start))));
  return query.where((row) => row.and(terms.map((term) => meets(row, term))));
}

const isBarcodeStart = (start) => start[0] === BARCODE_MARK;

/** Narrows postings to those whose signature allows every term. A signature says nothing of barcodes. */
function sifted(postings, terms) {
  function allows(row, start) {
    const signature = sql.lit(isBarcodeStart(start) ? 0 : signatureOf(start.split(' ')));
    return row(sql`signature & ${signature}`, '=', signature);
  }
  return postings.where((row) =>
    row.and(terms.map((term) => row.or(term.map((start) => allows(row, start))))),
  );
}

// Ways to list the products that meet a term. A phrase such as "spf 50" has one for each of its words.
function listsFor(db, [typed, ...others]) {
  const more = others.flatMap((start) =>
    isBarcodeStart(start) ? barcodesStartingWith(db, typed) : postingsOf(db, start),
  );
  return typed
    .split(' ')
    .map((word) =>
      db.selectFrom(more.reduce((all, list) => all.unionAll(list), postingsOf(db, word)).as('list')),
    );
}

/**
 * A subquery for the numbers of all products that may match: those that meet the rarest term and pass the
 * signature test. `count` is how many meet that term, up to a cap.
 */
export async function findCandidates(db, terms) {
  const lists = terms.toSorted(([a], [b]) => b.length - a.length).flatMap((term) => listsFor(db, term));
  const counts = await Promise.all(lists.map((list) => countRows(db, list.limit(COUNT_CAP))));
  const count = Math.min(...counts);
  return { numbers: sifted(lists[counts.indexOf(count)].select('productNumber'), terms), count };
}
