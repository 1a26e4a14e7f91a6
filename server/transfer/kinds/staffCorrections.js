import { sql } from 'kysely';
import { selectInBatches } from '../../db/batches.js';
import { looseName } from '../cells.js';

// Written with literals, so that both planners can use the partial index.
const staffEdits = (db) =>
  db
    .selectFrom('auditEntries')
    .select(['targetId', 'details'])
    .where(sql`moderator_id is not null and action = 'product.edit'`);

const changesIn = ({ details }) => JSON.parse(details).changes ?? [];
const COLUMN_OF_FIELD = { categoryId: 'category', barcodes: 'otherBarcodes' };

/** Gives each record `corrected`: the columns that hold what staff last entered. */
export async function markCorrections(db, records) {
  const byId = new Map(records.filter(({ row }) => row.version > 1).map((record) => [record.id, record]));
  for (const edit of await selectInBatches([...byId.keys()], (ids) =>
    staffEdits(db).where('targetId', 'in', ids),
  )) {
    const record = byId.get(edit.targetId);
    const standing = changesIn(edit).filter(
      ({ field, to }) => field === 'barcodes' || JSON.stringify(record[field]) === JSON.stringify(to),
    );
    (record.corrected ??= []).push(...standing.map(({ field }) => COLUMN_OF_FIELD[field] ?? field));
  }
}

/** For each of the `dropped` keys that staff took off a product, the names that this product has had. */
export async function namesBehind(db, dropped) {
  if (dropped.length === 0) return new Map();
  const rekeyed = staffEdits(db).where('details', 'like', '%"barcodes"%');
  const edits = await rekeyed
    .innerJoin('products', 'products.id', 'targetId')
    .select('products.name')
    .execute();
  const entries = edits.flatMap((edit) => {
    const before = Object.fromEntries(changesIn(edit).map(({ field, from }) => [field, from]));
    const keys = (before.barcodes ?? []).filter((key) => dropped.includes(key));
    return keys.map((key) => [key, [edit.name, before.name ?? edit.name].map(looseName)]);
  });
  return new Map(entries);
}
