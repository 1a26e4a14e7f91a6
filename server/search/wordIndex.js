import { indexWords, joinWords } from '../../domain/search.js';
import { insertRows } from '../db/batches.js';
import { signatureOf } from './signature.js';

const splitWords = (searchWords) => searchWords.split(' ').filter(Boolean);

/** The value of a product's `searchWords` column. */
export function searchWordsOf({ name, brand, barcodes }) {
  return joinWords(indexWords(`${name} ${brand} ${barcodes.join(' ')}`));
}

/** Makes products, given as `{ number, searchWords }`, findable by each of their words. */
export function addToIndex(trx, products) {
  const rows = products.flatMap(({ number, searchWords }) => {
    const words = splitWords(searchWords);
    const signature = signatureOf(words);
    return words.map((word) => ({ word, productNumber: number, signature }));
  });
  return insertRows(trx, 'productWords', rows);
}

export async function removeFromIndex(trx, { number, searchWords }) {
  const words = splitWords(searchWords);
  if (words.length === 0) return;
  await trx
    .deleteFrom('productWords')
    .where('word', 'in', words)
    .where('productNumber', '=', number)
    .execute();
}
