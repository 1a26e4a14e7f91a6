import { tagsOfMask } from '../../../domain/tags.js';
import { listCategories } from '../../catalog/categories.js';
import { findByBarcodes } from '../../products/store.js';
import { RowProblem, shown } from '../problems.js';
import { nameKey, valuesOf } from './shared.js';

/** Product rows, as `selectProducts` gives them, under the names of the file's columns. */
export async function toRecords(db, rows) {
  if (rows.length === 0) return [];
  const further = await db
    .selectFrom('productBarcodes')
    .select(['productNumber', 'barcode'])
    .where(
      'productNumber',
      'in',
      rows.map((row) => row.number),
    )
    .orderBy('productNumber')
    .orderBy('barcode')
    .execute();
  const barcodes = new Map(rows.map((row) => [row.number, []]));
  for (const { productNumber, barcode } of further) barcodes.get(productNumber).push(barcode);

  return rows.map((row) => ({
    ...row,
    otherBarcodes: barcodes.get(row.number).filter((barcode) => barcode !== row.barcode),
    category: row.categoryName,
    imageUrls: JSON.parse(row.imageUrls),
    tags: tagsOfMask(row.tagMask),
    verified: Boolean(row.verified),
    sampleContent: Boolean(row.isSample),
  }));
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

const isAlike = (product, values) =>
  ['name', 'brand'].some((name) => values[name] && nameKey(values[name]) === nameKey(product[name]));

// Eight digits that are valid both ways may find an unrelated product under their other reading.
function findOwner(readings, values, owners) {
  const holders = readings.map((key) => owners.get(key));
  const alike = holders.find((holder) => holder && isAlike(holder, values));
  return alike ?? (holders.every(Boolean) || !values.name ? holders.find(Boolean) : undefined);
}

function addedBarcodes(codes, { held, owners }) {
  return codes
    .filter((readings) => !readings.some((key) => held.includes(key)))
    .flatMap((readings) => {
      const free = readings.filter((key) => !owners.has(key));
      if (free.length > 0) return free;
      throw new RowProblem(
        `otherBarcodes holds ${readings[0]}, which belongs to ${shown(owners.get(readings[0]).name)}.`,
      );
    });
}

/** A product is found by its barcodes alone, since the ids in two suppliers' files may well collide. */
export async function productMatcher(db, rows) {
  const keys = rows.flatMap(({ barcode = [], otherBarcodes = [] }) => [barcode, otherBarcodes].flat(2));
  const found = await findByBarcodes(db, ['', ...keys]);
  const owners = new Map((await toRecords(db, found)).map((record) => [record.matchedBarcode, record]));
  const findCategory = await categoryFinder(db);
  const holders = await db
    .selectFrom('products')
    .select('id')
    .where('id', 'in', valuesOf(rows, 'id'))
    .execute();
  const takenIds = new Set(holders.map(({ id }) => id));

  function claimId(id) {
    if (takenIds.has(id))
      throw new RowProblem(`id ${shown(id)} belongs to a product with another barcode. Empty the cell.`);
    takenIds.add(id);
  }

  return (values, isRepeat) => {
    if (!values.barcode) throw new RowProblem('barcode is empty.');
    const readings = values.barcode.filter((key) => !isRepeat(key));
    if (readings.length === 0) return { keys: values.barcode };

    const stored = findOwner(readings, values, owners);
    if (!stored && values.id) claimId(values.id);
    const held = stored
      ? [stored.barcode, ...stored.otherBarcodes]
      : readings.filter((key) => !owners.has(key));
    const barcodes = [...new Set([...held, ...addedBarcodes(values.otherBarcodes ?? [], { held, owners })])];
    const category = values.category ?? values.mainCategoryEn;
    return {
      keys: barcodes,
      stored,
      values: {
        ...values,
        barcode: barcodes[0],
        otherBarcodes: barcodes.slice(1),
        category: category && (findCategory(category)?.name ?? category),
        mainCategoryEn: undefined,
        verifiedAt: (values.verified ?? stored?.verified) ? values.verifiedAt : undefined,
      },
    };
  };
}
