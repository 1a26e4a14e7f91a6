import { CHECKS, WITHDRAWAL_REASONS, productFields } from '../../../domain/product.js';
import { insertProducts, updateProducts } from '../../products/writer.js';
import { barcode, barcodeList } from '../barcodeCell.js';
import { line, listOf, oneOf, paragraphs, pastMoment, tags, yesOrNo } from '../cells.js';
import { pictures } from '../mediaCells.js';
import { addCategories, categoryName } from './categories.js';
import { categoryFinder, productMatcher, selectListings, toRecord } from './productMatcher.js';
import { ANY_ID_COLUMN, SAMPLE_COLUMN, countUnverified, nameKey } from './shared.js';

// Categories are listed from the broadest to the narrowest. Open Beauty Facts puts a language in front of some.
const narrowestCategory = {
  hasEntities: true,
  read(cell) {
    const name = cell
      .split(/[,>]/)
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

  // Object.assign copies these wide rows several times quicker than a spread does.
  const additions = added.map((values) =>
    Object.assign(
      {
        barcodes: [values.barcode, ...values.otherBarcodes],
        categoryId: categoryIdOf(values),
        isSample: values.sampleContent,
      },
      values,
    ),
  );
  await insertProducts(trx, additions, now);

  const edits = updated.map(({ stored, values, changes }) => ({
    id: stored.id,
    row: stored.row,
    changes: Object.assign({}, changes, {
      barcodes: changes.otherBarcodes && [stored.barcode, ...changes.otherBarcodes],
      categoryId: categoryIdOf(changes),
      verified: changes.verifiedAt || values.isVerifiedAnew ? true : changes.verified,
      isSample: false,
    }),
  }));
  await updateProducts(trx, edits, now);
}

export const products = {
  singular: 'product',
  needs: ['barcode'],
  columns: [
    ANY_ID_COLUMN,
    { name: 'barcode', type: barcode },
    {
      name: 'name',
      aliases: ['productName', 'productNameEn', 'product', 'title', 'productTitle', 'itemName'],
      type: line(productFields.name),
      required: true,
    },
    {
      name: 'brand',
      aliases: ['brands', 'brandName', 'manufacturer', 'vendor'],
      type: line(productFields.brand),
    },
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
    { name: 'otherBarcodes', type: barcodeList },
    { name: 'badgeWithdrawnAt', type: pastMoment, onlyWhenNew: true },
    { name: 'withdrawalReason', type: oneOf(WITHDRAWAL_REASONS), onlyWhenNew: true },
    { name: 'badgeSource', type: oneOf(['staff', 'import']), onlyWhenNew: true },
    { name: 'checks', type: listOf(oneOf(CHECKS)), onlyWhenNew: true },
    { name: 'hiddenAt', type: pastMoment, onlyWhenNew: true },
    SAMPLE_COLUMN,
  ],
  matcher: productMatcher,
  followsRevision: true,
  save,

  protection({ hiddenAt, verified, badgeWithdrawnAt, corrected = [] }, changes) {
    if (hiddenAt) return 'a product that staff hid';
    if (verified) return 'a verified product';
    if (badgeWithdrawnAt) return 'a product whose badge was withdrawn';
    const undone = corrected.find((name) => name in changes);
    return undone && `a product whose ${undone} staff corrected`;
  },

  async takeNotes(db, { added, records, notes }) {
    notes.unverified += countUnverified(added);
    await collectUnknownCategories(db, records, notes.newCategories);
  },

  async page(db, { after, limit }) {
    const rows = await selectListings(db)
      .where('number', '>', after?.row.number ?? 0)
      .orderBy('number')
      .limit(limit)
      .execute();
    return rows.map(toRecord);
  },
};
