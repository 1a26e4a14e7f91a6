import { id } from '../../../domain/fields.js';
import { selectInBatches } from '../../db/batches.js';
import { recordId, yesOrNo } from '../cells.js';
import { RowProblem, shown } from '../problems.js';

export const ID_COLUMN = { name: 'id', type: recordId, onlyWhenNew: true };

/** For records that a barcode identifies. Their file's ids may be a shop's or a regulator's own, and cost no row. */
export const ANY_ID_COLUMN = { name: 'id', type: { read: String, write: String }, onlyWhenNew: true };

/** A function that returns a row's id if a new record of `table` can have it, and then counts it as taken. */
export async function idClaimer(db, table, rows) {
  const usable = new Set(rows.map((row) => row.id).filter((given) => given && id.safeParse(given).success));
  const taken = await selectInBatches([...usable], (ids) =>
    db.selectFrom(table).select('id').where('id', 'in', ids),
  );
  for (const record of taken) usable.delete(record.id);
  return (given) => (usable.delete(given) ? given : undefined);
}

/** Keeps samples removable on another server that their export is imported into. */
export const SAMPLE_COLUMN = { name: 'sampleContent', type: yesOrNo, onlyWhenNew: true };

/** Names match whatever their letter case, and whether spaces, hyphens or underscores part their words. */
export const nameKey = (name) =>
  name
    .normalize()
    .toLowerCase()
    .replace(/[\s_-]+/g, ' ');

/** The distinct values that rows give for a column. SQL has no empty list, so there is always a blank one. */
export const valuesOf = (rows, name) => [...new Set(['', ...rows.flatMap((row) => row[name] ?? [])])];

/** Values without the columns that a row left empty, so that they can be spread over defaults. */
export const givenValues = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));

export const countUnverified = (records) => records.filter((record) => !record.verified).length;

export function pageById(query, { after, limit }) {
  return query
    .where('id', '>', after?.id ?? '')
    .orderBy('id')
    .limit(limit)
    .execute();
}

/** Finds a record by its id, or else by the `label` column and, where given, a `detail` that tells namesakes apart. */
export function recordFinder(records, { label, detail }) {
  const byId = new Map(records.map((record) => [record.id, record]));
  const byLabel = new Map();
  for (const record of records) {
    const key = nameKey(record[label]);
    if (!byLabel.has(key)) byLabel.set(key, []);
    byLabel.get(key).push(record);
  }

  return (values) => {
    if (byId.has(values.id) || values[label] === undefined) return byId.get(values.id);
    const namesakes = (byLabel.get(nameKey(values[label])) ?? []).filter(
      (record) => values[detail] === undefined || nameKey(record[detail]) === nameKey(values[detail]),
    );
    if (namesakes.length > 1) {
      throw new RowProblem(
        `${namesakes.length} records are called ${shown(values[label])}. Give the id, as export lists it.`,
      );
    }
    return namesakes[0];
  };
}

/** A kind's matcher for records that `recordFinder` can find. */
export function matchByIdOrLabel(records, { label, detail }) {
  const find = recordFinder(records, { label, detail });
  return (values) => {
    const stored = find(values);
    const record = { ...stored, ...givenValues(values) };
    const keys = [stored?.id ?? values.id].filter(Boolean).map((given) => `id ${given}`);
    if (record[label] !== undefined)
      keys.push(`label ${nameKey(`${record[label]}\n${record[detail] ?? ''}`)}`);
    return { keys, stored };
  };
}
