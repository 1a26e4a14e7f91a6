import { sql } from 'kysely';
import { wordPattern } from '../../domain/search.js';
import { countRows } from '../db/count.js';
import { signatureOf } from './signature.js';

const LAST_CHARACTER = '\u{10FFFF}';
// Counting stops here, so that learning that a word is common stays cheap.
export const COUNT_CAP = 20_000;

const postingsOf = (db, word) =>
  db
    .selectFrom('productWords')
    .where('word', '>=', word)
    .where('word', '<', word + LAST_CHARACTER);

const countPostings = (db, word) => countRows(db, postingsOf(db, word).limit(COUNT_CAP));

/** Narrows a query on `products` to those in which every word begins a word. */
export function matchingWords(query, words, column = 'products.searchWords') {
  return words.reduce((narrowed, word) => narrowed.where(column, 'like', wordPattern(word)), query);
}

/**
 * A subquery for the numbers of all products that may match: those that have the query's rarest word
 * and pass the signature test. `count` is how many have that word, up to a cap.
 */
export async function findCandidates(db, words) {
  const counts = await Promise.all(words.map((word) => countPostings(db, word)));
  const [{ word, count }] = words
    .map((candidate, index) => ({ word: candidate, count: counts[index] }))
    .sort((a, b) => a.count - b.count || b.word.length - a.word.length);
  const signature = sql.lit(signatureOf(words));
  const numbers = postingsOf(db, word)
    .select('productNumber')
    .where(sql`signature & ${signature}`, '=', signature);
  return { numbers, count };
}
