import geohash from 'ngeohash';
import { foldText, indexWords, joinWords } from '../../domain/search.js';
import { insertRows } from '../db/batches.js';

function toRow({ verified, isSample = false, logoUrl = null, ...seller }) {
  return {
    ...seller,
    logoUrl,
    verified: Number(verified),
    isSample: Number(isSample),
    geohash: geohash.encode(seller.lat, seller.lng),
    sortName: foldText(seller.name),
    searchWords: joinWords(indexWords(`${seller.name} ${seller.addressText}`)),
  };
}

/**
 * Adds or replaces whole sellers by id, deriving what search and Near me need. Each has `id`, `name`,
 * `logoUrl`, `description`, `addressText`, `lat`, `lng`, `region`, `hours`, `verified` and `isSample`.
 */
export async function saveSellers(trx, sellers) {
  const rows = sellers.map(toRow);
  const replacement = (row) =>
    Object.fromEntries(Object.keys(rows[0]).map((name) => [name, row.ref(`excluded.${name}`)]));
  await insertRows(trx, 'sellers', rows, (insert) =>
    insert.onConflict((conflict) => conflict.column('id').doUpdateSet(replacement)),
  );
}
