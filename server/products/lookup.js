import DataLoader from 'dataloader';
import { formatStamp } from '../../domain/verdict.js';
import { rowMaker } from '../db/rows.js';
import { PRODUCT_FIELDS, presentProduct } from './store.js';

const FIELDS = [...PRODUCT_FIELDS, 'matchedBarcode', 'categoryName'];
const KEYS_PER_QUERY = 32;
const toRow = rowMaker(FIELDS);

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

  async function findEach(keys) {
    const rows = await query(blanks.map((blank, index) => keys[index] ?? blank));
    const [catalogId, revision] = rows[0].slice(FIELDS.length);
    const stamp = formatStamp({ catalogId, revision });
    const products = new Map();
    for (const row of rows.map(toRow))
      if (row.id !== null) products.set(row.matchedBarcode, presentProduct(row));
    return keys.map((key) => ({ product: products.get(key), stamp }));
  }
  const loader = new DataLoader(findEach, {
    cache: false,
    maxBatchSize: KEYS_PER_QUERY,
    batchScheduleFn: setImmediate,
  });

  // A scan has one key, or two when its eight digits are valid both ways.
  return async (keys) => {
    const [{ product, stamp }, second] = await Promise.all(keys.map((key) => loader.load(key)));
    const other = second?.product?.id === product?.id ? null : second?.product;
    return { products: [product, other].filter(Boolean), stamp };
  };
}
