import { isSameValue } from './cells.js';
import { RowProblem, RowSkipped } from './problems.js';

function findChanges(columns, { values, stored }) {
  const changed = columns.filter(
    (column) =>
      !column.onlyWhenNew &&
      values[column.name] !== undefined &&
      !isSameValue(column, values[column.name], stored[column.name]),
  );
  return Object.fromEntries(changed.map(({ name }) => [name, values[name]]));
}

function decide(row, match, { kind, overwrite, seen }) {
  const isRepeat = (key) => !row.keys?.includes(key) && seen.get(key) !== undefined;
  const { keys, values = row.values, stored, remark: message } = match(row.values, isRepeat);
  const repeated = keys.find(isRepeat);
  if (repeated !== undefined) {
    throw new RowProblem(`The same ${kind.singular} is on line ${seen.get(repeated)}, which was used.`);
  }
  const missing =
    !stored && kind.columns.filter(({ name, required }) => required && values[name] === undefined);
  if (missing && missing.length > 0) {
    throw new RowProblem(`A new ${kind.singular} needs ${missing.map(({ name }) => name).join(', ')}.`);
  }
  for (const key of keys) if (!row.keys?.includes(key)) seen.set(key, row.line);
  row.keys = keys;
  if (!stored) return { outcome: 'added', values, message };

  const changes = findChanges(kind.columns, { values, stored });
  if (Object.keys(changes).length === 0) return { outcome: 'unchanged', message };
  const protection = !overwrite && kind.protection?.(stored, changes);
  if (!protection) return { outcome: 'updated', stored, values, changes, message };
  throw new RowSkipped(
    `it would change ${Object.keys(changes).join(', ')} of ${protection}. Pass --overwrite to apply it.`,
  );
}

/**
 * Sets each row's `plan` from what `db` holds now: added, updated, unchanged, skipped or bad.
 * It writes nothing, and a row may be planned again.
 */
export async function planRows(db, rows, run) {
  const readable = rows.filter((row) => !row.problem);
  const match =
    readable.length > 0 &&
    (await run.kind.matcher(
      db,
      readable.map((row) => row.values),
      run,
    ));
  for (const row of rows) {
    try {
      row.plan = row.problem ? { outcome: 'bad', message: row.problem } : decide(row, match, run);
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      row.plan =
        error instanceof RowSkipped
          ? { outcome: 'skipped', message: `Skipped: ${error.message}` }
          : { outcome: 'bad', message: error.message };
    }
  }
}
