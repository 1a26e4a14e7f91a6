import { hash } from 'node:crypto';
import { brandWords, indexWords, joinWords } from '../../domain/search.js';
import { deleteRows, insertRows } from '../db/batches.js';
import { signatureOf } from './signature.js';

/** Marks a barcode among a product's words, so that "spf 50" does not find every barcode that starts with 50. */
export const BARCODE_MARK = '#';

/** The word that a category's products have in the index. It follows from the id, so the category can be renamed. */
export const categoryWord = (id) => `@${hash('sha1', id).slice(0, 10)}`;

/** The value of a product's `searchWords` column. A change to it needs a migration that rebuilds the index. */
export function searchWordsOf({ name, brand, categoryId, barcodes }) {
  const numbers = barcodes.map((key) => BARCODE_MARK + key.replace(/^0+/, ''));
  const words = [...indexWords(name), ...brandWords(brand), ...numbers];
  return joinWords(categoryId ? [...words, categoryWord(categoryId)] : words);
}

// Barcodes need no rows here, since `productBarcodes` lists them in order already.
const indexedWords = (searchWords) =>
  [...new Set(searchWords.split(' '))].filter((word) => word && word[0] !== BARCODE_MARK);

// In the index's order, so that rows on the same page are written together.
function inIndexOrder(rows) {
  const byWord = new Map();
  for (const row of rows) {
    if (byWord.has(row.word)) byWord.get(row.word).push(row);
    else byWord.set(row.word, [row]);
  }
  return [...byWord.keys()].sort().flatMap((word) => byWord.get(word));
}

/**
 * Makes products, given as `{ number, searchWords, formerWords }`, findable by their words and no longer by
 * their former ones. A new product has no `formerWords`, and a deleted one no `searchWords`.
 */
export async function updateIndex(trx, products) {
  const [kept, lost] = [[], []];
  for (const { number: productNumber, searchWords = '', formerWords } of products) {
    const words = indexedWords(searchWords);
    const signature = signatureOf(words);
    for (const word of words) kept.push({ word, productNumber, signature });
    if (!formerWords) continue;
    for (const word of indexedWords(formerWords))
      if (!words.includes(word)) lost.push({ word, productNumber });
  }
  await deleteRows(trx, 'productWords', inIndexOrder(lost));
  await insertRows(trx, 'productWords', inIndexOrder(kept), (insert) =>
    insert.onConflict((conflict) =>
      conflict
        .columns(['word', 'productNumber'])
        .doUpdateSet((row) => ({ signature: row.ref('excluded.signature') })),
    ),
  );
}
