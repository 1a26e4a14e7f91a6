import DataLoader from 'dataloader';
import { formatStamp } from '../../domain/verdict.js';
import { PRODUCT_FIELDS, presentProduct } from './store.js';

const FIELDS = [...PRODUCT_FIELDS, 'matchedBarcode', 'categoryName'];
const KEYS_PER_QUERY = 64;

function toRow(values) {
  const row = {};
  for (let column = 0; column < FIELDS.length; column += 1) row[FIELDS[column]] = values[column];
  return row;
}

/**
 * The scan's look-up: a function from keys to `{ products, stamp }`, each product under the key that found it.
 * Scans that arrive together share one prepared query, which costs far less than one each. Nothing is
 * cached, so a withdrawn badge is gone at once.
 */
export function prepareLookup({ db, engine }) {
  // Starting from the catalog's one row gives even a miss the revision that it was read at.
  const { sql, parameters: blanks } = db
    .selectFrom('catalogState')
    .leftJoin('productBarcodes', (join) =>
      join.on('productBarcodes.barcode', 'in', Array(KEYS_PER_QUERY).fill(null)),
    )
    .leftJoin('products', 'products.number', 'productBarcodes.productNumber')
    .leftJoin('categories', 'categories.id', 'products.categoryId')
    .select([
      ...PRODUCT_FIELDS.map((field) => `products.${field}`),
      'productBarcodes.barcode',
      'categories.name',
      'catalogState.catalogId',
      'catalogState.revision',
    ])
    .compile();
  const query = engine.prepare(sql);

  async function findEach(scans) {
    const wanted = scans.flat();
    const rows = await query(blanks.map((blank, index) => wanted[index] ?? blank));
    const [catalogId, revision] = rows[0].slice(FIELDS.length);
    const stamp = formatStamp({ catalogId, revision });
    const byKey = new Map();
    for (const row of rows.map(toRow))
      if (row.id !== null) byKey.set(row.matchedBarcode, presentProduct(row));

    return scans.map((keys) => {
      const [first, second] = keys.map((key) => byKey.get(key));
      return { products: [first, second?.id === first?.id ? null : second].filter(Boolean), stamp };
    });
  }

  // A scan has one key, or two when its eight digits are valid both ways.
  const loader = new DataLoader(findEach, {
    cache: false,
    maxBatchSize: KEYS_PER_QUERY / 2,
    batchScheduleFn: setImmediate,
  });
  return (keys) => loader.load(keys);
}
