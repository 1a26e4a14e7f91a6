import { productFields } from '../../../domain/product.js';
import { selectProducts } from '../../products/store.js';
import { insertProducts, updateProducts } from '../../products/writer.js';
import { barcode } from '../barcodeCell.js';
import { line, listOf, paragraphs, pastMoment, tags, yesOrNo } from '../cells.js';
import { pictures } from '../mediaCells.js';
import { addCategories, categoryName } from './categories.js';
import { categoryFinder, productMatcher, toRecords } from './productMatcher.js';
import { ID_COLUMN, SAMPLE_COLUMN, countUnverified, nameKey } from './shared.js';

// Open Beauty Facts lists categories from the broadest to the narrowest, some with a language in front.
const narrowestCategory = {
  read(cell) {
    const name = cell
      .split(',')
      .at(-1)
      .trim()
      .replace(/^[a-z]{2}:/, '');
    return name ? categoryName.read(name) : undefined;
  },
};

/** Adds the categories that records name and the database lacks to `unknown`, a Map by name key. */
async function collectUnknownCategories(db, records, unknown) {
  const findCategory = await categoryFinder(db);
  for (const { category } of records) {
    if (category && !findCategory(category) && !unknown.has(nameKey(category)))
      unknown.set(nameKey(category), category);
  }
  return unknown;
}

async function save(trx, { added, updated, now }) {
  const unknown = await collectUnknownCategories(
    trx,
    [...added, ...updated.map(({ changes }) => changes)],
    new Map(),
  );
  await addCategories(
    trx,
    [...unknown.values()].map((name) => ({ name, kind: 'other' })),
  );
  const findCategory = await categoryFinder(trx);
  const categoryIdOf = ({ category }) => category && findCategory(category).id;

  const additions = added.map((values) => ({
    ...values,
    barcodes: [values.barcode, ...values.otherBarcodes],
    brand: values.brand ?? '',
    categoryId: categoryIdOf(values),
    isSample: values.sampleContent,
  }));
  await insertProducts(trx, additions, now);

  const edits = updated.map(({ stored, changes }) => {
    const derived = {
      barcodes: changes.otherBarcodes && [stored.barcode, ...changes.otherBarcodes],
      categoryId: categoryIdOf(changes),
      verified: changes.verifiedAt ? true : changes.verified,
      isSample: false,
    };
    return { id: stored.id, changes: { ...changes, ...derived } };
  });
  await updateProducts(trx, edits, now);
}

export const products = {
  singular: 'product',
  needs: ['barcode'],
  columns: [
    ID_COLUMN,
    {
      name: 'barcode',
      aliases: [
        'ean',
        'ean13',
        'gtin',
        'gtin13',
        'gtin14',
        'upc',
        'upcA',
        'eanUpc',
        'eanCode',
        'barcodeNumber',
        'code',
      ],
      type: barcode,
    },
    {
      name: 'name',
      aliases: ['productName', 'productNameEn', 'product', 'title'],
      type: line(productFields.name),
      required: true,
    },
    { name: 'brand', aliases: ['brands', 'brandName', 'manufacturer'], type: line(productFields.brand) },
    { name: 'category', aliases: ['categoryName', 'categoryId'], type: categoryName },
    {
      name: 'mainCategoryEn',
      aliases: ['mainCategory', 'categoriesEn', 'categories'],
      type: narrowestCategory,
      importOnly: true,
    },
    {
      name: 'ingredients',
      aliases: ['ingredientsText', 'ingredientsTextEn', 'inci'],
      type: paragraphs(productFields.ingredients),
    },
    { name: 'tags', type: tags },
    { name: 'imageUrls', aliases: ['imageUrl', 'images', 'image', 'photos', 'photo'], type: pictures },
    { name: 'verified', aliases: ['isVerified'], type: yesOrNo },
    { name: 'verifiedAt', aliases: ['verifiedOn'], type: pastMoment },
    { name: 'createdAt', type: pastMoment },
    { name: 'otherBarcodes', type: listOf(barcode) },
    { name: 'badgeWithdrawnAt', type: pastMoment, onlyWhenNew: true },
    { name: 'hiddenAt', type: pastMoment, onlyWhenNew: true },
    SAMPLE_COLUMN,
  ],
  matcher: productMatcher,
  save,

  protection({ hiddenAt, verified, badgeWithdrawnAt }) {
    if (hiddenAt) return 'a product that staff hid';
    if (verified) return 'a verified product';
    return badgeWithdrawnAt && 'a product whose badge was withdrawn';
  },

  async takeNotes(db, { added, records, notes }) {
    notes.unverified += countUnverified(added);
    await collectUnknownCategories(db, records, notes.newCategories);
  },

  async page(db, { after, limit }) {
    const rows = await selectProducts(db)
      .where('number', '>', after?.number ?? 0)
      .orderBy('number')
      .limit(limit)
      .execute();
    return toRecords(db, rows);
  },
};
