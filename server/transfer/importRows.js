import { setTimeout as pause } from 'node:timers/promises';
import { noteReplaced, takeDownReplaced } from '../media/takeDown.js';
import { lockCatalog } from '../products/writer.js';
import { readCell } from './cells.js';
import { countMissingMedia, locateFiles } from './mediaCells.js';
import { planRows } from './plan.js';
import { noteProblem } from './problems.js';
import { emptyNotes } from './report.js';
import { openScratchMap } from './scratchMap.js';
import { IMPORT_BATCH, inSizedBatches } from './streams.js';

// A larger transaction costs less for each row, but a server's writes wait for it. So each takes as many rows as
// can be written in this time, going by the one before.
const WRITING_MS = 350;
const FIRST_TRANSACTION_ROWS = 250;
const FEWEST_TRANSACTION_ROWS = 50;
// SQLite does not queue its writers, so a server gets its turn only in a gap.
const PAUSE_BETWEEN_WRITES_MS = 25;

const planned = (rows, outcome) =>
  rows.filter(({ plan }) => plan.outcome === outcome).map(({ plan }) => plan);
const isWrite = ({ plan }) => plan.outcome === 'added' || plan.outcome === 'updated';
const mediaOf = (record, { mediaColumns }) => mediaColumns.flatMap(({ name }) => record[name] ?? []);

const currentRevision = async (db) =>
  (await db.selectFrom('catalogState').select('revision').executeTakeFirstOrThrow()).revision;

async function readValues(row, run) {
  const { kind, found, mediaColumns, folder } = run;
  try {
    row.values = { ...run.emptyValues };
    for (const { column, index } of found)
      row.values[column.name] = readCell(column, row.cells[index] ?? '', run);
    if (!row.values.barcode) run.notes.withoutBarcode += 1;
    if (mediaColumns.length === 0) return;
    const owner = String(kind.needs.map((name) => row.values[name]));
    row.files = await locateFiles(row.values, { columns: mediaColumns, owner, folder });
  } catch (error) {
    noteProblem(row, error);
  }
}

async function storeFiles(context, row) {
  try {
    for (const file of row.files) await file.store(context);
  } catch (error) {
    noteProblem(row, error);
  }
}

/** The media that updates take off their records, and that no row beside them shows. */
function replacedMedia(rows, run) {
  const shown = new Set(rows.filter(isWrite).flatMap(({ values }) => mediaOf(values, run)));
  return planned(rows, 'updated')
    .flatMap(({ stored, changes }) =>
      run.mediaColumns.flatMap(({ name }) => (changes[name] && stored[name]) ?? []),
    )
    .filter((url) => !shown.has(url));
}

function fitNextTransaction(run, { rowCount, tookMs }) {
  const fitting = Math.max(Math.floor((rowCount * WRITING_MS) / tookMs), FEWEST_TRANSACTION_ROWS);
  // A few rows at the end of a batch say little about how long many would take.
  if (rowCount === run.transactionRows || tookMs > WRITING_MS)
    run.transactionRows = Math.min(fitting, 2 * rowCount);
}

/** Writes rows that were planned at `revision`. Returns the new revision if nobody else has written since then. */
async function write(trx, rows, { run, revision, now }) {
  await lockCatalog(trx);
  const startedAt = performance.now();
  const isUndisturbed = run.kind.followsRevision && revision === (await currentRevision(trx));
  if (!isUndisturbed || rows.some(({ problem }) => problem)) await planRows(trx, rows, run);
  const added = planned(rows, 'added').map(({ values }) => values);
  await run.kind.save(trx, { added, updated: planned(rows, 'updated'), now });
  await noteReplaced(trx, replacedMedia(rows, run), now);
  fitNextTransaction(run, { rowCount: rows.length, tookMs: performance.now() - startedAt });
  return isUndisturbed ? currentRevision(trx) : undefined;
}

async function writeInTurns(context, writes, { run, revision }) {
  for (let start = 0; start < writes.length;) {
    const rows = writes.slice(start, start + run.transactionRows);
    start += rows.length;
    for (const row of rows) if (row.files) await storeFiles(context, row);
    await pause(Math.max(0, run.committedAt + PAUSE_BETWEEN_WRITES_MS - performance.now()));
    revision = await context.transact((trx) => write(trx, rows, { run, revision, now: context.now() }));
    run.committedAt = performance.now();
  }
}

async function importBatch(context, rows, run) {
  const { db } = context;
  const { notes } = run;
  for (const row of rows) if (!row.problem) await readValues(row, run);
  const revision = await currentRevision(db);
  await planRows(db, rows, run);
  const writes = rows.filter(isWrite);
  await run.kind.takeNotes?.(db, {
    added: planned(rows, 'added').map(({ values }) => values),
    records: writes.map(({ plan }) => plan.changes ?? plan.values),
    notes,
  });
  const urlsIn = (some) => some.flatMap(({ values }) => mediaOf(values, run));
  for (const url of urlsIn(writes)) {
    if (/^http:/i.test(url)) notes.insecureMedia += 1;
    if (/\.webm([?#]|$)/i.test(url)) notes.webmVideos += 1;
  }
  if (run.dryRun) return;

  await writeInTurns(context, writes, { run, revision });
  notes.missingMedia += await countMissingMedia(db, urlsIn(writes.filter(isWrite)));
}

/**
 * Imports a table, as `readTable` gives it, in short transactions. `onProblem({ line, message })` hears of each row
 * that the report mentions, in order, and `onProgress(counts)` of each batch. Local media is found from `folder`.
 * Returns the `counts` by outcome, `notes` for the operator, and whether the file was read to its end.
 */
export async function importRows(context, { found, rows }, { onProblem, onProgress, ...options }) {
  const counts = { added: 0, updated: 0, unchanged: 0, skipped: 0, bad: 0 };
  const run = {
    ...options,
    found,
    mediaColumns: found.map(({ column }) => column).filter(({ type }) => type.media),
    // Rows that all have one shape are several times quicker to copy.
    emptyValues: Object.fromEntries(options.kind.columns.map(({ name }) => [name, undefined])),
    now: context.now(),
    seen: openScratchMap(),
    notes: emptyNotes(),
    transactionRows: FIRST_TRANSACTION_ROWS,
    committedAt: -Infinity,
  };
  let isComplete = true;

  try {
    for await (const batch of inSizedBatches(rows, IMPORT_BATCH)) {
      await importBatch(context, batch, run);
      for (const { line, plan, remark, isFatal } of batch) {
        counts[plan.outcome] += 1;
        const message = plan.message ?? remark;
        if (message) onProblem({ line, message });
        if (isFatal) isComplete = false;
      }
      onProgress?.(counts);
    }
  } finally {
    run.seen.close();
  }
  // Only now, since a later row may have given a picture to another record.
  if (!run.dryRun) await takeDownReplaced(context.db, context.now());
  return { counts, notes: run.notes, isComplete };
}
