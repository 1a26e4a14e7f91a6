import DataLoader from 'dataloader';
import { PRODUCT_FIELDS, presentProduct } from './store.js';

const FIELDS = [...PRODUCT_FIELDS, 'barcode', 'categoryName'];
const KEYS_PER_QUERY = 32;

function toRow(values) {
  const row = {};
  for (let column = 0; column < FIELDS.length; column += 1) row[FIELDS[column]] = values[column];
  return row;
}

/**
 * The scan's look-up: a function from keys to the products they find, each under the key that found it.
 * Scans that arrive together share one prepared query, which costs far less than one each. Nothing is
 * cached, so a withdrawn badge is gone at once.
 */
export function prepareLookup({ db, engine }) {
  const { sql, parameters: blanks } = db
    .selectFrom('productBarcodes')
    .innerJoin('products', 'products.number', 'productBarcodes.productNumber')
    .leftJoin('categories', 'categories.id', 'products.categoryId')
    .select([
      ...PRODUCT_FIELDS.map((field) => `products.${field}`),
      'productBarcodes.barcode',
      'categories.name',
    ])
    .where('productBarcodes.barcode', 'in', Array(KEYS_PER_QUERY).fill(null))
    .compile();
  const query = engine.prepare(sql);

  async function findEach(keys) {
    const rows = await query(blanks.map((blank, index) => keys[index] ?? blank));
    const products = new Map(rows.map(toRow).map((row) => [row.barcode, presentProduct(row)]));
    return keys.map((key) => products.get(key) ?? null);
  }
  const loader = new DataLoader(findEach, {
    cache: false,
    maxBatchSize: KEYS_PER_QUERY,
    batchScheduleFn: setImmediate,
  });

  return async (keys) => {
    const [first, second] = await Promise.all(keys.map((key) => loader.load(key)));
    return [first, second?.id === first?.id ? null : second].filter(Boolean);
  };
}
