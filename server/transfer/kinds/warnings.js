import { hash } from 'node:crypto';
import { keysToStore } from '../../../domain/barcode.js';
import { productFields } from '../../../domain/product.js';
import {
  BATCHES_LIMIT,
  EVERY_BATCH,
  WARNINGS_PER_PRODUCT,
  WARNING_KINDS,
  isFullRecall,
  settleBatches,
  warningFields,
} from '../../../domain/warning.js';
import { selectInBatches } from '../../db/batches.js';
import { insertProducts } from '../../products/writer.js';
import { correctWarning, issueWarning, presentWarning } from '../../warnings/service.js';
import { barcode } from '../barcodeCell.js';
import { code, line, listOf, looseName, oneOf, paragraphs, pastMoment } from '../cells.js';
import { RowProblem, RowSkipped, shown } from '../problems.js';
import { findOwner, findOwners } from './productMatcher.js';
import { ANY_ID_COLUMN, idClaimer } from './shared.js';

const batchName = line(warningFields.batches.element);
const batchNames = listOf(
  {
    read(cell) {
      if (/^\d[.,]\d+E\+\d+$/.test(cell))
        throw new RowProblem('is in scientific notation. Format the column as text.');
      return batchName.read(cell);
    },
    // Batches match whatever their punctuation, so a separator inside one can become a space.
    write: (name) => batchName.tidy(name.replace(/[|,;]/g, ' ')).trim(),
  },
  { limit: BATCHES_LIMIT },
);
const batchList = {
  hasEntities: true,
  read(cell) {
    const names = EVERY_BATCH.test(cell) ? [] : batchNames.read(cell);
    return names && settleBatches(names);
  },
  write: batchNames.write,
};

const contentOf = ({ kind, text = '', batches = [] }) =>
  JSON.stringify([kind, looseName(text), batches.map(looseName).sort()]);

// The id follows from the row, so that the row still finds its warning after staff have corrected it.
const derivedId = (given) =>
  hash('sha256', JSON.stringify([given.barcode[0], given.id ?? [contentOf(given), given.issuedAt]])).slice(
    0,
    32,
  );

function findWarning(held, given) {
  const isIssuedAgain = ({ liftedAt }) => liftedAt && given.issuedAt > liftedAt;
  return (
    held.find(({ id }) => id === given.id || id === derivedId(given)) ??
    held.find((warning) => contentOf(warning) === contentOf(given) && !isIssuedAgain(warning))
  );
}

/** The standing and then the lifted warnings of these products, by product id. `isByStaff` marks those that staff worded. */
async function warningsOf(db, productIds) {
  const rows = await selectInBatches(productIds, (ids) =>
    db.selectFrom('warnings').selectAll().where('productId', 'in', ids),
  );
  const staffEntries = await selectInBatches(productIds, (ids) =>
    db
      .selectFrom('auditEntries')
      .select('details')
      .where('targetType', '=', 'product')
      .where('targetId', 'in', ids)
      .where('action', 'in', ['warning.issue', 'warning.correct'])
      .where('moderatorId', 'is not', null),
  );
  const byStaff = new Set(staffEntries.map(({ details }) => JSON.parse(details).warningId));
  const byProduct = new Map(productIds.map((id) => [id, []]));
  for (const row of rows) {
    const warning = { ...presentWarning(row), liftedAt: row.liftedAt, isByStaff: byStaff.has(row.id) };
    byProduct.get(row.productId)[row.liftedAt ? 'push' : 'unshift'](warning);
  }
  return byProduct;
}

async function matcher(db, rows) {
  const { owners } = await findOwners(
    db,
    rows.flatMap((row) => row.barcode ?? []),
  );
  const held = await warningsOf(db, [...new Set([...owners.values()].map(({ id }) => id))]);
  const claimId = await idClaimer(db, 'warnings', rows);

  // A product with no id is one that `save` will list. Later rows find it too.
  function listProduct({ barcode: readings, name, brand = '' }) {
    if (!name) throw new RowProblem(`There is no product ${readings[0]}. Give its name to list it.`);
    const product = { barcodes: keysToStore(readings, (key) => owners.has(key)), name, brand, warnings: [] };
    for (const key of product.barcodes) owners.set(key, product);
    return product;
  }

  return (given, isRepeat) => {
    if (!given.barcode) throw new RowProblem('barcode is empty.');
    const product = findOwner(given.barcode, given, owners) ?? listProduct(given);
    const stored = findWarning(held.get(product.id) ?? [], given);
    if (stored?.liftedAt)
      throw new RowSkipped(`staff lifted this warning on ${stored.liftedAt.slice(0, 10)}.`);
    const keys = [derivedId(given), ...(stored ? [`stored ${stored.id}`] : [])];
    if (keys.some(isRepeat)) return { keys };

    const warning = { batches: [], ...stored };
    for (const name of ['kind', 'batches']) warning[name] = given[name] ?? warning[name];
    if (!stored && given.kind && given.text && product.warnings.push(warning) > WARNINGS_PER_PRODUCT) {
      throw new RowProblem(
        `A product can have ${WARNINGS_PER_PRODUCT} warnings. List several batches in one row.`,
      );
    }
    const takesBadge = product.verified && isFullRecall(warning) && !(stored && isFullRecall(stored));
    return {
      keys,
      stored,
      values: { ...given, id: stored?.id ?? claimId(given.id) ?? derivedId(given), product },
      remark: takesBadge
        ? `The badge of ${shown(product.name)} is withdrawn: every batch is recalled.`
        : undefined,
    };
  };
}

async function save(trx, { added, updated, now }) {
  const unlisted = [...new Set(added.map(({ product }) => product))].filter(({ id }) => !id);
  const ids = await insertProducts(trx, unlisted, now);
  for (const { product, ...warning } of added) {
    await issueWarning(trx, { productId: product.id ?? ids[unlisted.indexOf(product)], warning, now });
  }
  for (const { stored, changes } of updated) {
    await correctWarning(trx, { id: stored.id, warning: { ...stored, ...changes }, now });
  }
}

export const warnings = {
  singular: 'warning',
  needs: ['barcode'],
  columns: [
    ANY_ID_COLUMN,
    { name: 'barcode', type: barcode, onlyWhenNew: true },
    { name: 'name', aliases: ['productName', 'product'], type: line(productFields.name), onlyWhenNew: true },
    { name: 'brand', aliases: ['brands', 'brandName'], type: line(productFields.brand), onlyWhenNew: true },
    { name: 'kind', aliases: ['type'], type: oneOf(WARNING_KINDS), required: true },
    {
      name: 'text',
      aliases: ['warning', 'description', 'reason'],
      type: paragraphs(warningFields.text),
      required: true,
    },
    {
      name: 'batches',
      aliases: ['batch', 'batchNumbers', 'batchNumber', 'lots', 'lot', 'lotNumbers', 'lotNumber'],
      type: batchList,
    },
    {
      name: 'sourceUrl',
      aliases: ['url', 'link'],
      type: code(warningFields.sourceUrl, 'is not an http(s) address.'),
    },
    { name: 'issuedAt', aliases: ['issuedOn', 'date'], type: pastMoment, onlyWhenNew: true },
  ],
  matcher,
  save,

  protection: ({ isByStaff }) => isByStaff && 'a warning that staff worded',

  takeNotes(db, { added, notes }) {
    notes.newProducts += new Set(added.map(({ product }) => product).filter(({ id }) => !id)).size;
  },

  async page(db, { after, limit }) {
    const rows = await db
      .selectFrom('warnings')
      .innerJoin('products', 'products.id', 'warnings.productId')
      .selectAll('warnings')
      .select(['barcode', 'name', 'brand'])
      .where('liftedAt', 'is', null)
      .where('warnings.id', '>', after?.id ?? '')
      .orderBy('warnings.id')
      .limit(limit)
      .execute();
    return rows.map((row) => ({ ...row, ...presentWarning(row) }));
  },
};
