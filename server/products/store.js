import { tagsOfMask } from '../../domain/tags.js';

/** The product columns that `presentProduct` needs, beside `barcode` and `categoryName`. */
export const PRODUCT_FIELDS = [
  'id',
  'name',
  'brand',
  'categoryId',
  'imageUrls',
  'ingredients',
  'tagMask',
  'verified',
  'verifiedAt',
  'hiddenAt',
  'isSample',
  'ratingAvg',
  'ratingCount',
  'stars1',
  'stars2',
  'stars3',
  'stars4',
  'stars5',
  'favoriteCount',
  'createdAt',
];

const WITHDRAWN_LISTING = {
  brand: '',
  categoryId: null,
  categoryName: null,
  imageUrls: [],
  ingredients: null,
  tags: [],
  verified: false,
  verifiedAt: null,
  withdrawn: true,
  ratingAvg: 0,
  ratingCount: 0,
  ratingHistogram: [0, 0, 0, 0, 0],
  favoriteCount: 0,
};

/** A product row as staff see it: whole, even when hidden. */
export function presentWholeProduct(row) {
  return {
    id: row.id,
    barcode: row.barcode,
    name: row.name,
    brand: row.brand,
    categoryId: row.categoryId,
    categoryName: row.categoryName,
    imageUrls: JSON.parse(row.imageUrls),
    ingredients: row.ingredients,
    tags: tagsOfMask(row.tagMask),
    verified: Boolean(row.verified),
    verifiedAt: row.verifiedAt,
    withdrawn: row.hiddenAt !== null,
    sample: Boolean(row.isSample),
    ratingAvg: row.ratingAvg,
    ratingCount: row.ratingCount,
    ratingHistogram: [row.stars1, row.stars2, row.stars3, row.stars4, row.stars5],
    favoriteCount: row.favoriteCount,
    createdAt: row.createdAt,
  };
}

/** A product row as shoppers see it. A hidden one keeps only its name, and is never verified. */
export function presentProduct(row) {
  const product = presentWholeProduct(row);
  return product.withdrawn ? { ...product, ...WITHDRAWN_LISTING } : product;
}

/** A query for product rows that can be presented. */
export function selectProducts(db) {
  return db
    .selectFrom('products')
    .leftJoin('categories', 'categories.id', 'products.categoryId')
    .selectAll('products')
    .select('categories.name as categoryName');
}

export function findProduct(db, id) {
  return selectProducts(db).where('products.id', '=', id).executeTakeFirst();
}

/** The rows of the products that these keys find, each with the `matchedBarcode` that found it. */
export function findByBarcodes(db, keys) {
  return selectProducts(db)
    .innerJoin('productBarcodes', 'productBarcodes.productNumber', 'products.number')
    .select('productBarcodes.barcode as matchedBarcode')
    .where('productBarcodes.barcode', 'in', keys)
    .execute();
}

/** Every key that finds a product row, its main one first. */
export async function barcodesOf(db, { number, barcode }) {
  const others = await db
    .selectFrom('productBarcodes')
    .select('barcode')
    .where('productNumber', '=', number)
    .where('barcode', '!=', barcode)
    .orderBy('barcode')
    .execute();
  return [barcode, ...others.map((row) => row.barcode)];
}
