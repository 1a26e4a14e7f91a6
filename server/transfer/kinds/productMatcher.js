import { barcodeKeys, keysToStore } from '../../../domain/barcode.js';
import { listCategories } from '../../catalog/categories.js';
import { selectInBatches } from '../../db/batches.js';
import { PRODUCT_FIELDS, presentWholeProduct, selectProducts } from '../../products/store.js';
import { looseName } from '../cells.js';
import { RowProblem, RowSkipped, shown } from '../problems.js';
import { settleBadge } from './productBadge.js';
import { idClaimer, nameKey } from './shared.js';
import { markCorrections, namesBehind } from './staffCorrections.js';

// Reading a column for every row is most of what finding a product costs, and files hold no ratings.
const LISTING_FIELDS = ['number', 'version', 'searchWords', ...PRODUCT_FIELDS]
  .filter((name) => !/^(stars|rating|favorite)/.test(name))
  .map((name) => `products.${name}`);

export const selectListings = (db) =>
  selectProducts(db)
    .clearSelect()
    .select([...LISTING_FIELDS, 'categories.name as categoryName']);

/** A product `row`, as `selectListings` gives it, under the names of the file's columns. */
export function toRecord(row) {
  const product = presentWholeProduct(row);
  return Object.assign(product, {
    row,
    barcode: row.barcode,
    otherBarcodes: product.barcodes.slice(1),
    category: row.categoryName,
    hiddenAt: row.hiddenAt,
    sampleContent: product.sample,
  });
}

/** Finds a category by its name, or by its id. */
export async function categoryFinder(db) {
  const categories = await listCategories(db);
  const byKey = new Map([
    ...categories.map((category) => [nameKey(category.id), category]),
    ...categories.map((category) => [nameKey(category.name), category]),
  ]);
  return (name) => byKey.get(nameKey(name));
}

/** The products that hold these keys, as `owners` by key, and the `dropped` keys that a product once held. */
export async function findOwners(db, keys) {
  const pointers = await selectInBatches(keys, (some) =>
    db.selectFrom('productBarcodes').select(['barcode', 'productNumber']).where('barcode', 'in', some),
  );
  const numbers = new Set(pointers.map(({ productNumber }) => productNumber).filter(Boolean));
  const rows = await selectInBatches([...numbers], (some) => selectListings(db).where('number', 'in', some));
  const owners = new Map();
  for (const record of rows.map(toRecord)) for (const key of record.barcodes) owners.set(key, record);
  return {
    owners,
    dropped: pointers.filter(({ productNumber }) => !productNumber).map(({ barcode }) => barcode),
  };
}

const isNamedAs = (product, { name, brand }) =>
  name !== undefined &&
  looseName(name) === looseName(product.name) &&
  (!brand || !product.brand || looseName(brand) === looseName(product.brand));

/**
 * The product that a row's barcode `readings` mean, if any. Eight digits that are valid both as EAN-8 and as UPC-E
 * may find an unrelated product under one reading, and then only the name tells.
 */
export function findOwner(readings, values, owners) {
  const holders = readings.map((key) => owners.get(key));
  if (holders.every((holder) => holder === holders[0])) return holders[0];
  const named = holders.filter((holder) => holder && isNamedAs(holder, values));
  if (named.length === 1) return named[0];
  if (values.name && holders.includes(undefined)) return undefined;
  const meanings = readings.map(
    (key, index) => `${key} (${holders[index] ? shown(holders[index].name) : 'not listed'})`,
  );
  throw new RowProblem(`The barcode's eight digits may mean ${meanings.join(' or ')}. Give the right one.`);
}

// A product that was listed by such eight digits holds both readings, and one of them is not its own.
function assertOwnKey(stored, values) {
  if (values.barcode.length > 1 || stored.barcodes.length < 2) return;
  const readings = stored.barcodes
    .map((key) => barcodeKeys(key.slice(-8)))
    .find(
      (keys) =>
        keys.length > 1 &&
        keys.includes(values.barcode[0]) &&
        keys.every((key) => stored.barcodes.includes(key)),
    );
  const isVouchedFor = values.id === stored.id || values.name === undefined || isNamedAs(stored, values);
  if (!readings || isVouchedFor) return;
  throw new RowProblem(
    `The barcode is one reading of ${readings[0].slice(-8)}, which is listed as ${shown(stored.name)}. ` +
      'Give those eight digits if this is that product. If not, have staff take this reading off it.',
  );
}

function withOtherBarcodes(held, codes, owners) {
  const barcodes = new Set(held);
  for (const readings of codes) {
    if (readings.some((key) => barcodes.has(key))) continue;
    const free = keysToStore(readings, (key) => owners.has(key));
    if (free.length === 0) {
      throw new RowProblem(
        `otherBarcodes holds ${readings[0]}, which belongs to ${shown(owners.get(readings[0]).name)}.`,
      );
    }
    for (const key of free) barcodes.add(key);
  }
  return [...barcodes];
}

/** A product is found by its barcodes alone, since the ids in two suppliers' files may well collide. */
export async function productMatcher(db, rows, { overwrite }) {
  const keys = rows.flatMap(({ barcode = [], otherBarcodes }) => barcode.concat(...(otherBarcodes ?? [])));
  const { owners, dropped } = await findOwners(db, keys);
  const findCategory = await categoryFinder(db);
  const claimId = await idClaimer(db, 'products', rows);
  const formerNames = await namesBehind(db, overwrite ? [] : dropped);
  if (!overwrite) await markCorrections(db, [...owners.values()]);

  return (given, isRepeat) => {
    if (!given.barcode) throw new RowProblem('barcode is empty.');
    const stored = findOwner(given.barcode, given, owners);
    if (stored) assertOwnKey(stored, given);
    const held =
      stored?.barcodes ??
      keysToStore(given.barcode, (key) => owners.has(key) || (given.barcode.length > 1 && isRepeat(key)));
    if (held.length === 0) return { keys: given.barcode };
    if (!stored && formerNames.get(held[0])?.includes(looseName(given.name ?? ''))) {
      throw new RowSkipped('staff took this barcode off the product. Pass --overwrite to list it again.');
    }

    const barcodes = given.otherBarcodes ? withOtherBarcodes(held, given.otherBarcodes, owners) : held;
    const category = given.category ?? given.mainCategoryEn;
    const badge = stored && settleBadge(stored, given);
    const values = {
      ...given,
      id: stored?.id ?? claimId(given.id),
      brand: given.brand ?? (stored ? undefined : ''),
      barcode: barcodes[0],
      otherBarcodes: barcodes.slice(1),
      category: category && (findCategory(category)?.name ?? category),
      mainCategoryEn: undefined,
    };
    return { keys: barcodes, stored, values: Object.assign(values, badge?.values), remark: badge?.remark };
  };
}
