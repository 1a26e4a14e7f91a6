import { PRODUCT_FIELDS, presentProduct } from './store.js';

const FIELDS = [...PRODUCT_FIELDS, 'barcode', 'categoryName'];

function toRow(values) {
  const row = {};
  for (let column = 0; column < FIELDS.length; column += 1) row[FIELDS[column]] = values[column];
  return row;
}

/**
 * The scan's look-up: a function from keys to the products they find, each under the key that found it.
 * The query is compiled and prepared once, and nothing is cached, so a withdrawn badge is gone at once.
 */
export function prepareLookup({ db, engine }) {
  const { sql } = db
    .selectFrom('productBarcodes')
    .innerJoin('products', 'products.number', 'productBarcodes.productNumber')
    .leftJoin('categories', 'categories.id', 'products.categoryId')
    .select([
      ...PRODUCT_FIELDS.map((field) => `products.${field}`),
      'productBarcodes.barcode',
      'categories.name',
    ])
    .where('productBarcodes.barcode', '=', '')
    .compile();
  const findByKey = engine.prepare(sql);

  return async (keys) => {
    const products = [];
    for (const key of keys) {
      const [values] = await findByKey([key]);
      const product = values && presentProduct(toRow(values));
      if (product && product.id !== products[0]?.id) products.push(product);
    }
    return products;
  };
}
