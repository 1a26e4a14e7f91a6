import { listChanges } from '../../domain/request.js';
import { tagMask, tagsOfMask } from '../../domain/tags.js';
import { recordAudit } from '../audit.js';
import { insertRows, selectInBatches, updateRows } from '../db/batches.js';
import { newId } from '../db/ids.js';
import { Refusal, found } from '../errors.js';
import { searchWordsOf, updateIndex } from '../search/wordIndex.js';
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
  const inKeyOrder = rows.toSorted((a, b) => (a.barcode < b.barcode ? -1 : 1));
  return insertRows(trx, 'productBarcodes', inKeyOrder, (insert) =>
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

// The edited fields in the form in which they are stored, so that saying the same thing another way is not a change.
function tidy({ name, brand, categoryId, barcodes, imageUrls, ingredients, tags }) {
  return {
    name,
    brand,
    categoryId,
    barcodes: barcodes && [...new Set([barcodes[0], ...barcodes.toSorted()])],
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
  const listings = additions.map(tidy);
  const { revision, lastNumber } = await takeRevision(trx, additions.length);
  await assertFree(
    trx,
    listings.flatMap(({ barcodes }) => barcodes),
  );

  const rows = additions.map((product, index) => {
    const row = {
      number: lastNumber - additions.length + index + 1,
      id: product.id ?? newId(),
      revision,
      isSample: Number(product.isSample ?? false),
      createdAt: product.createdAt ?? now,
      hiddenAt: product.hiddenAt ?? null,
    };
    return Object.assign(row, listingColumns(listings[index]), firstBadge(product, now));
  });
  await insertRows(trx, 'products', rows);
  await pointBarcodes(
    trx,
    listings.flatMap(({ barcodes }, index) =>
      barcodes.map((barcode) => ({ barcode, productNumber: rows[index].number, revision, wasWarned: 0 })),
    ),
  );
  await updateIndex(trx, rows);
  await recordAudit(
    trx,
    additions.flatMap(({ by }, index) =>
      by ? auditEntry({ id: rows[index].id, by }, { action: 'product.create' }, now) : [],
    ),
  );
  return rows.map((row) => row.id);
}

// What one edit does to a product's row: its new `columns`, and the `actions` for its history.
function planEdit(row, { id, by, changes }, now) {
  const listing = presentWholeProduct(row);
  const edited = listChanges(listing, tidy(changes), EDITED_FIELDS);
  for (const { field, to } of edited) listing[field] = to;
  const badge = nextBadge(row, { changes, by, now });
  const isMoved = changes.hiddenAt !== undefined && listing.withdrawn !== Boolean(changes.hiddenAt);

  const wanted = Object.assign(listingColumns(listing), badge, {
    createdAt: changes.createdAt,
    hiddenAt: isMoved ? changes.hiddenAt : undefined,
    isSample: changes.isSample === undefined ? undefined : Number(changes.isSample),
    warnings: changes.warnings && JSON.stringify(changes.warnings),
  });
  const columns = {};
  for (const name in wanted)
    if (wanted[name] !== undefined && wanted[name] !== row[name]) columns[name] = wanted[name];
  const actions = [
    edited.length > 0 && { action: 'product.edit', changes: edited },
    badge?.verified === 1 && { action: 'product.verify', checks: JSON.parse(badge.checks) },
    badge?.verified === 0 && { action: 'product.withdraw_badge', reason: badge.withdrawalReason },
    isMoved && { action: changes.hiddenAt ? 'product.hide' : 'product.restore' },
  ].filter(Boolean);
  return { id, by, row, columns, actions };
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
  await updateIndex(
    trx,
    reworded.map(({ row, columns }) => ({
      number: row.number,
      searchWords: columns.searchWords,
      formerWords: row.searchWords,
    })),
  );
}

/**
 * Applies edits `{ id, changes, by }`, each to another product. `changes` holds any fields that `insertProducts` takes,
 * and `warnings`. `barcodes` replaces the keys. `verified: true` gives the badge anew, with its `checks`, and
 * `verified: false` withdraws it, for a `withdrawalReason`. An edit that changes nothing leaves no trace.
 * A caller that has read the product's `row` at the present revision may pass it, to spare a second read.
 */
export async function updateProducts(trx, edits, now) {
  if (edits.length === 0) return;
  await lockCatalog(trx);
  const ids = edits.filter(({ row }) => !row).map(({ id }) => id);
  const stored = await selectInBatches(ids, (some) =>
    trx.selectFrom('products').selectAll().where('id', 'in', some),
  );
  const rows = new Map(stored.map((row) => [row.id, row]));
  const plans = edits
    .map((edit) => planEdit(edit.row ?? found(rows.get(edit.id)), edit, now))
    .filter(({ columns, actions }) => Object.keys(columns).length + actions.length > 0);
  if (plans.length === 0) return;

  const { revision } = await takeRevision(trx);
  const [gained, pointers] = [[], []];
  for (const { row, columns } of plans) {
    const {
      barcode: mainKey = row.barcode,
      otherBarcodes = row.otherBarcodes,
      warnings = row.warnings,
    } = columns;
    const [oldKeys, newKeys] = [barcodesOf(row), barcodesOf({ barcode: mainKey, otherBarcodes })];
    const wasWarned = Number(warnings !== '[]');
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
  await updateIndex(trx, [{ number: product.number, formerWords: product.searchWords }]);
  await trx.deleteFrom('favorites').where('targetType', '=', 'product').where('targetId', '=', id).execute();
  await trx.deleteFrom('products').where('id', '=', id).execute();
}
