import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { packChanges } from '../../domain/catalogCopy.js';
import { verdictOf } from '../../domain/scan.js';
import { countRows } from '../db/count.js';

const PAGE_SIZE = 2000;
// Up to this many changes are found by revision and sorted. More are quicker to meet in key order.
const FEW_CHANGES = 20_000;

const changedSince = (db, since) => db.selectFrom('productBarcodes').where('revision', '>', since);

function toChange({ barcode, name, brand, verified, verifiedAt, hiddenAt }) {
  if (name === null) return { barcode, verdict: 'removed', name: '', brand: '' };
  const verdict = verdictOf({ verified, withdrawn: hiddenAt !== null });
  return {
    barcode,
    verdict,
    name,
    brand: verdict === 'withdrawn' ? '' : brand,
    verifiedAt: verdict === 'verified' && verifiedAt,
  };
}

/**
 * The next page of barcodes that changed after revision `since`, as they stand now, in key order.
 * A change that lands behind the cursor has a later revision than the plan's, so the next update has it.
 */
export async function readChanges(db, { since, cursor = '' }) {
  const areFew = since > 0 && (await countRows(db, changedSince(db, since).limit(FEW_CHANGES))) < FEW_CHANGES;
  // Whichever column is wrapped in an expression cannot use its index, which settles the plan on both engines.
  const [barcode, revision] = areFew
    ? [sql`barcode || ''`, sql`revision`]
    : [sql`barcode`, sql`revision + 0`];
  const page = db
    .selectFrom('productBarcodes')
    .select(['barcode', 'productNumber'])
    .where(revision, '>', since)
    .where(barcode, '>', cursor)
    .orderBy(barcode)
    .limit(PAGE_SIZE);
  const rows = await db
    .selectFrom(page.as('page'))
    .leftJoin('products', 'products.number', 'page.productNumber')
    .select(['page.barcode', 'name', 'brand', 'verified', 'verifiedAt', 'hiddenAt'])
    .orderBy('page.barcode')
    .execute();
  return {
    ...packChanges(rows.map(toChange)),
    nextCursor: rows.length === PAGE_SIZE ? rows.at(-1).barcode : null,
  };
}

async function measureChanges(db, since) {
  const count = await countRows(db, changedSince(db, since));
  if (count === 0) return { count, estimatedBytes: 0 };
  const sample = await readChanges(db, { since });
  return {
    count,
    estimatedBytes: Math.ceil((gzipSync(JSON.stringify(sample)).length * count) / sample.names.length),
  };
}

/** A function that tells a device what its update would fetch. Sizes are remembered, since a revision fixes them. */
export function createPlanner(db) {
  const sizes = new LRUCache({
    max: 200,
    fetchMethod: (key, stale, { context: since }) => measureChanges(db, since),
  });

  return async (device) => {
    const { catalogId, revision } = await db.selectFrom('catalogState').selectAll().executeTakeFirstOrThrow();
    const since = device.catalogId === catalogId && device.revision <= revision ? device.revision : 0;
    return {
      catalogId,
      since,
      revision,
      ...(await sizes.fetch(`${catalogId} ${since} ${revision}`, { context: since })),
    };
  };
}

/** Makes every device fetch the catalog afresh. Needed after a restore, which takes revisions back. */
export function renewCatalogId(trx) {
  return trx.updateTable('catalogState').set({ catalogId: randomUUID() }).execute();
}
