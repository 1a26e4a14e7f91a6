import { brandWords, indexWords, joinWords } from '../../domain/search.js';
import { deleteRows, insertRows } from '../db/batches.js';
import { signatureOf } from './signature.js';

/** Marks a barcode among a product's words, so that "spf 50" does not find every barcode that starts with 50. */
export const BARCODE_MARK = '#';

/** The value of a product's `searchWords` column. A change to it needs a migration that rebuilds the index. */
export function searchWordsOf({ name, brand, barcodes }) {
  const numbers = barcodes.map((key) => BARCODE_MARK + key.replace(/^0+/, ''));
  return joinWords([...indexWords(name), ...brandWords(brand), ...numbers]);
}

// Barcodes need no rows here, since `productBarcodes` lists them in order already.
function indexRows({ number, searchWords }) {
  const words = [...new Set(searchWords.split(' '))].filter((word) => word && word[0] !== BARCODE_MARK);
  const signature = signatureOf(words);
  return words.map((word) => ({ word, productNumber: number, signature }));
}

/** Makes products, given as `{ number, searchWords }`, findable by each of their words. */
export const addToIndex = (trx, products) => insertRows(trx, 'productWords', products.flatMap(indexRows));

/** Undoes `addToIndex`. */
export function removeFromIndex(trx, products) {
  const keys = products.flatMap(indexRows).map(({ word, productNumber }) => ({ word, productNumber }));
  return deleteRows(trx, 'productWords', keys);
}
