import { listChanges } from '../../domain/request.js';
import { tagMask, tagsOfMask } from '../../domain/tags.js';
import { recordAudit } from '../audit.js';
import { insertRows, selectInBatches, updateRows } from '../db/batches.js';
import { newId } from '../db/ids.js';
import { Refusal, found } from '../errors.js';
import { addToIndex, removeFromIndex, searchWordsOf } from '../search/wordIndex.js';
import { firstBadge, nextBadge } from './badge.js';
import { barcodesOf, presentWholeProduct } from './store.js';

// Every change to a listing goes through this file, which gives it a revision and an audit entry. A change's `by` is
// `{ moderatorId }` and any details for that entry, such as a `note`. With no `by`, the change is the operator's.

/** The fields whose old and new values go into a product's history. */
const EDITED_FIELDS = ['name', 'brand', 'categoryId', 'ingredients', 'tags', 'barcodes', 'imageUrls'];

/**
 * Takes the catalog's lock until the transaction ends, so that revisions commit in order and a reader of the change
 * feed never skips one. Call it before deciding whether a barcode is free.
 */
export function lockCatalog(trx) {
  return trx.selectFrom('catalogState').select('id').forUpdate().execute();
}

function takeRevision(trx, newProducts = 0) {
  return trx
    .updateTable('catalogState')
    .set((state) => ({
      revision: state('revision', '+', 1),
      lastNumber: state('lastNumber', '+', newProducts),
    }))
    .returning(['revision', 'lastNumber'])
    .executeTakeFirstOrThrow();
}

// A barcode's row outlives its product, so that the change feed can report the removal. It stays marked as warned,
// so that the feed of warned barcodes can report that a warning was lifted.
function pointBarcodes(trx, rows) {
  return insertRows(trx, 'productBarcodes', rows, (insert) =>
    insert.onConflict((conflict) =>
      conflict.column('barcode').doUpdateSet((row) => ({
        productNumber: row.ref('excluded.productNumber'),
        revision: row.ref('excluded.revision'),
        wasWarned: row('productBarcodes.wasWarned', '|', row.ref('excluded.wasWarned')),
      })),
    ),
  );
}

async function assertFree(trx, barcodes) {
  const taken = await selectInBatches(barcodes, (some) =>
    trx
      .selectFrom('productBarcodes')
      .select('barcode')
      .where('barcode', 'in', some)
      .where('productNumber', 'is not', null),
  );
  if (taken.length > 0 || new Set(barcodes).size < barcodes.length) throw new Refusal('barcode_taken');
}

// In the form in which they are stored, so that saying the same thing another way is not a change.
function tidy({ barcodes, imageUrls, ingredients, tags, ...fields }) {
  const [mainBarcode, ...others] = new Set(barcodes);
  return {
    ...fields,
    barcodes: barcodes && [mainBarcode, ...others.sort()],
    imageUrls: imageUrls && [...new Set(imageUrls)],
    ingredients: ingredients === '' ? null : ingredients,
    tags: tags && tagsOfMask(tagMask(tags)),
  };
}

const listingColumns = (listing) => ({
  barcode: listing.barcodes[0],
  otherBarcodes: JSON.stringify(listing.barcodes.slice(1)),
  name: listing.name,
  brand: listing.brand,
  categoryId: listing.categoryId ?? null,
  tagMask: tagMask(listing.tags ?? []),
  searchWords: searchWordsOf(listing),
  imageUrls: JSON.stringify(listing.imageUrls ?? []),
  ingredients: listing.ingredients ?? null,
});

function auditEntry({ id, by: { moderatorId, ...given } = {} }, { action, ...details }, now) {
  return { moderatorId, action, targetType: 'product', targetId: id, details: { ...given, ...details }, now };
}

/**
 * Adds products and returns their ids. Each needs `barcodes` (free keys, the main one first), `name` and `brand`, and
 * may have `by`, `id`, `categoryId`, `imageUrls`, `ingredients`, `tags`, `createdAt`, `hiddenAt`, `isSample` and the
 * badge's fields. The operator's additions get no audit entry, since a catalog has millions and `createdAt` says it all.
 */
export async function insertProducts(trx, additions, now) {
  if (additions.length === 0) return [];
  const products = additions.map((product) => tidy({ ...product, id: product.id ?? newId() }));
  const { revision, lastNumber } = await takeRevision(trx, products.length);
  await assertFree(
    trx,
    products.flatMap((product) => product.barcodes),
  );

  const rows = products.map((product, index) => ({
    number: lastNumber - products.length + index + 1,
    id: product.id,
    revision,
    isSample: Number(product.isSample ?? false),
    createdAt: product.createdAt ?? now,
    hiddenAt: product.hiddenAt ?? null,
    ...listingColumns(product),
    ...firstBadge(product, now),
  }));
  await insertRows(trx, 'products', rows);
  await pointBarcodes(
    trx,
    products.flatMap(({ barcodes }, index) =>
      barcodes.map((barcode) => ({ barcode, productNumber: rows[index].number, revision, wasWarned: 0 })),
    ),
  );
  await addToIndex(trx, rows);
  const byStaff = products.filter(({ by }) => by);
  await recordAudit(
    trx,
    byStaff.map((product) => auditEntry(product, { action: 'product.create' }, now)),
  );
  return rows.map((row) => row.id);
}

// What one edit does to a product's row: its new `columns`, and the `actions` for its history.
function planEdit(row, { id, by, ...edit }, now) {
  const changes = tidy(edit.changes);
  const before = presentWholeProduct(row);
  const edited = listChanges(before, changes, EDITED_FIELDS);
  const badge = nextBadge(row, { changes, by, now });
  const isMoved = changes.hiddenAt !== undefined && before.withdrawn !== Boolean(changes.hiddenAt);

  const columns = {
    ...listingColumns({ ...before, ...Object.fromEntries(edited.map(({ field, to }) => [field, to])) }),
    ...badge,
    createdAt: changes.createdAt,
    hiddenAt: isMoved ? changes.hiddenAt : undefined,
    isSample: changes.isSample === undefined ? undefined : Number(changes.isSample),
    warnings: changes.warnings && JSON.stringify(changes.warnings),
  };
  const actions = [
    edited.length > 0 && { action: 'product.edit', changes: edited },
    badge?.verified === 1 && { action: 'product.verify', checks: JSON.parse(badge.checks) },
    badge?.verified === 0 && { action: 'product.withdraw_badge', reason: badge.withdrawalReason },
    isMoved && { action: changes.hiddenAt ? 'product.hide' : 'product.restore' },
  ].filter(Boolean);
  const changed = Object.entries(columns).filter(
    ([name, value]) => value !== undefined && value !== row[name],
  );
  return { id, by, row, columns: Object.fromEntries(changed), actions };
}

// One statement sets the same columns in all its rows, and leaves the indexes on other columns alone.
async function saveColumns(trx, plans, revision) {
  const alike = new Map();
  for (const { row, columns } of plans) {
    const names = Object.keys(columns).join();
    if (!alike.has(names)) alike.set(names, []);
    alike.get(names).push({ number: row.number, revision, version: row.version + 1, ...columns });
  }
  for (const rows of alike.values()) await updateRows(trx, 'products', { key: 'number', rows });

  const reworded = plans.filter(({ columns }) => columns.searchWords !== undefined);
  await removeFromIndex(
    trx,
    reworded.map(({ row }) => row),
  );
  await addToIndex(
    trx,
    reworded.map(({ row, columns }) => ({ number: row.number, searchWords: columns.searchWords })),
  );
}

/**
 * Applies edits `{ id, changes, by }`, each to another product. `changes` holds any fields that `insertProducts` takes,
 * and `warnings`. `barcodes` replaces the keys. `verified: true` gives the badge anew, with its `checks`, and
 * `verified: false` withdraws it, for a `withdrawalReason`. An edit that changes nothing leaves no trace.
 */
export async function updateProducts(trx, edits, now) {
  if (edits.length === 0) return;
  await lockCatalog(trx);
  const ids = edits.map(({ id }) => id);
  const stored = await selectInBatches(ids, (some) =>
    trx.selectFrom('products').selectAll().where('id', 'in', some),
  );
  const rows = new Map(stored.map((row) => [row.id, row]));
  const plans = edits
    .map((edit) => planEdit(found(rows.get(edit.id)), edit, now))
    .filter(({ columns, actions }) => Object.keys(columns).length + actions.length > 0);
  if (plans.length === 0) return;

  const { revision } = await takeRevision(trx);
  const [gained, pointers] = [[], []];
  for (const { row, columns } of plans) {
    const after = { ...row, ...columns };
    const [oldKeys, newKeys] = [barcodesOf(row), barcodesOf(after)];
    const wasWarned = Number(after.warnings !== '[]');
    gained.push(...newKeys.filter((key) => !oldKeys.includes(key)));
    for (const barcode of new Set([...newKeys, ...oldKeys])) {
      pointers.push({
        barcode,
        productNumber: newKeys.includes(barcode) ? row.number : null,
        revision,
        wasWarned,
      });
    }
  }
  await saveColumns(trx, plans, revision);
  await assertFree(trx, gained);
  await pointBarcodes(trx, pointers);
  await recordAudit(
    trx,
    plans.flatMap((plan) => plan.actions.map((action) => auditEntry(plan, action, now))),
  );
}

export const updateProduct = (trx, { now, ...edit }) => updateProducts(trx, [edit], now);

/** Removes a product for good, with its favorites. Staff hide one instead, through `hiddenAt`. */
export async function deleteProduct(trx, id) {
  const { revision } = await takeRevision(trx);
  const product = found(await trx.selectFrom('products').selectAll().where('id', '=', id).executeTakeFirst());
  await trx
    .updateTable('productBarcodes')
    .set({ productNumber: null, revision })
    .where('productNumber', '=', product.number)
    .execute();
  await removeFromIndex(trx, [product]);
  await trx.deleteFrom('favorites').where('targetType', '=', 'product').where('targetId', '=', id).execute();
  await trx.deleteFrom('products').where('id', '=', id).execute();
}
