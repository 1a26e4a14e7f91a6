import { forShoppers } from '../../domain/product.js';
import { tagsOfMask } from '../../domain/tags.js';

/** The product columns that `presentProduct` needs, beside `categoryName`. */
export const PRODUCT_FIELDS = [
  'id',
  'barcode',
  'otherBarcodes',
  'revision',
  'name',
  'brand',
  'categoryId',
  'imageUrls',
  'ingredients',
  'tagMask',
  'verified',
  'verifiedAt',
  'badgeSource',
  'checks',
  'badgeWithdrawnAt',
  'withdrawalReason',
  'warnings',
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

// Most of these lists are empty, and every scan reads four of them.
const parseList = (json) => (json === '[]' ? [] : JSON.parse(json));

/** Every key that finds a product row, its main one first. */
export const barcodesOf = (row) => [row.barcode, ...parseList(row.otherBarcodes)];

/** A product row as staff see it: whole, even when hidden. */
export function presentWholeProduct(row) {
  return {
    id: row.id,
    barcode: row.matchedBarcode ?? row.barcode,
    barcodes: barcodesOf(row),
    revision: row.revision,
    name: row.name,
    brand: row.brand,
    categoryId: row.categoryId,
    categoryName: row.categoryName,
    imageUrls: parseList(row.imageUrls),
    ingredients: row.ingredients,
    tags: tagsOfMask(row.tagMask),
    verified: Boolean(row.verified),
    verifiedAt: row.verifiedAt,
    badgeSource: row.badgeSource,
    checks: parseList(row.checks),
    badgeWithdrawnAt: row.badgeWithdrawnAt,
    withdrawalReason: row.withdrawalReason,
    warnings: parseList(row.warnings),
    withdrawn: row.hiddenAt !== null,
    sample: Boolean(row.isSample),
    ratingAvg: row.ratingAvg,
    ratingCount: row.ratingCount,
    ratingHistogram: [row.stars1, row.stars2, row.stars3, row.stars4, row.stars5],
    favoriteCount: row.favoriteCount,
    createdAt: row.createdAt,
  };
}

/** A product row as shoppers see it. */
export const presentProduct = (row) => forShoppers(presentWholeProduct(row));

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
