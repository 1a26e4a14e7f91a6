import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { packChanges } from '../../domain/catalogCopy.js';
import { forShoppers } from '../../domain/product.js';
import { summaryOf } from '../../domain/verdict.js';
import { countRows } from '../db/count.js';

// A feed is `{ since, only }`: the barcodes that changed after revision `since`. With `only: 'warned'` it holds just
// those that have or once had a warning, and carries the warnings.

const PAGE_SIZE = 2000;
// A full page ends at a barcode that this prime divides. If it ended after a fixed number of rows, one new product
// would shift every later page, and no page that the server or a proxy has kept could be used again.
const PAGE_END_DIVISOR = 101;
// Below this many changes it is quickest to find them by revision and sort them. From here on it is quicker to walk
// all barcodes in order and skip those that have not changed.
const FEW_CHANGES = 20_000;

// The literal lets both planners use the partial index.
const barcodesOf = (db, { only }) =>
  db.selectFrom('productBarcodes').$if(only === 'warned', (all) => all.where(sql`was_warned = 1`));

export const changesOf = (db, feed) => barcodesOf(db, feed).where('revision', '>', feed.since);

function toChange(row) {
  if (row.name === null) return { barcode: row.barcode, verdict: 'removed', name: '', brand: '' };
  const warnings = row.warnings && JSON.parse(row.warnings);
  return summaryOf(forShoppers({ ...row, warnings, withdrawn: row.hiddenAt !== null }));
}

/**
 * The next page of a feed, in key order, as the catalog stands at the page's `revision`.
 * A change that lands behind the cursor has a later revision than the plan's, so the next update has it.
 */
export async function readChanges(db, { cursor = '', ...feed }) {
  const areFew =
    feed.since > 0 && (await countRows(db, changesOf(db, feed).limit(FEW_CHANGES))) < FEW_CHANGES;
  // Whichever column is wrapped in an expression cannot use its index, which settles the plan on both engines.
  const [barcode, revision] = areFew
    ? [sql`barcode || ''`, sql`revision`]
    : [sql`barcode`, sql`revision + 0`];
  const page = barcodesOf(db, feed)
    .select(['barcode', 'productNumber'])
    .where(revision, '>', feed.since)
    .where(barcode, '>', cursor)
    .orderBy(barcode)
    .limit(PAGE_SIZE);
  // One statement reads the rows and the revision, so they agree. An empty page still has the catalog's row.
  const found = await db
    .selectFrom('catalogState')
    .leftJoin(page.as('page'), (join) => join.onTrue())
    .leftJoin('products', 'products.number', 'page.productNumber')
    .select(['catalogId', 'catalogState.revision', 'page.barcode', 'name', 'brand'])
    .select(['verified', 'verifiedAt', 'badgeWithdrawnAt', 'withdrawalReason', 'hiddenAt'])
    .$if(feed.only === 'warned', (query) => query.select('warnings'))
    .orderBy('page.barcode')
    .execute();
  const isLast = found.length < PAGE_SIZE;
  const end = isLast ? -1 : found.findLastIndex((row) => Number(row.barcode) % PAGE_END_DIVISOR === 0);
  const rows = found
    .slice(0, end < PAGE_SIZE / 2 ? undefined : end + 1)
    .filter((row) => row.barcode !== null);
  const changes = rows.map(toChange);
  return {
    catalogId: found[0].catalogId,
    revision: found[0].revision,
    ...packChanges(changes),
    ...(feed.only === 'warned' && { warnings: changes.map(({ warnings = [] }) => warnings) }),
    nextCursor: isLast ? null : rows.at(-1).barcode,
  };
}

/** Whether any barcode above `after`, and up to `through` if that is given, changed after revision `since`. */
export async function hasChangedWithin(db, { since, after = '', through }) {
  const changed = await db
    .selectFrom('productBarcodes')
    .select('barcode')
    .where('barcode', '>', after)
    .$if(Boolean(through), (all) => all.where('barcode', '<=', through))
    .where(sql`revision + 0`, '>', since)
    .orderBy('barcode')
    .limit(1)
    .executeTakeFirst();
  return Boolean(changed);
}

/** Makes every device fetch the catalog afresh. Needed after a restore, which takes revisions back. */
export function renewCatalogId(trx) {
  return trx.updateTable('catalogState').set({ catalogId: randomUUID() }).execute();
}
