import { setTimeout as pause } from 'node:timers/promises';
import { mediaName } from '../../domain/media.js';
import { takeDownUnshown } from '../media/takeDown.js';
import { lockCatalog } from '../products/writer.js';
import { readCell } from './cells.js';
import { countMissingMedia, locateFiles } from './mediaCells.js';
import { planRows } from './plan.js';
import { noteProblem } from './problems.js';
import { openScratchMap } from './scratchMap.js';
import { inSizedBatches, rowBatch } from './streams.js';

// A batch ends at whichever it reaches first, which bounds both memory and the time that a lock is held.
const BATCH_ROWS = 500;
// An update costs about as much as this many additions.
const UPDATE_COST = 10;
const PAUSE_BETWEEN_WRITES_MS = 15;

const planned = (rows, outcome) =>
  rows.filter(({ plan }) => plan.outcome === outcome).map(({ plan }) => plan);
const isWrite = ({ plan }) => plan.outcome === 'added' || plan.outcome === 'updated';

async function readValues(row, run) {
  const { kind, found, mediaColumns, folder } = run;
  try {
    row.values = { ...run.emptyValues };
    for (const { column, index } of found)
      row.values[column.name] = readCell(column, row.cells[index] ?? '', run);
    if (mediaColumns.length === 0) return;
    const owner = String(kind.needs.map((name) => row.values[name]));
    row.files = await locateFiles(row.values, { columns: mediaColumns, owner, folder });
  } catch (error) {
    noteProblem(row, error);
  }
}

async function storeFiles(context, row) {
  try {
    for (const file of row.files ?? []) await file.store(context);
  } catch (error) {
    noteProblem(row, error);
  }
}

async function write(context, rows, run) {
  for (const row of rows) await storeFiles(context, row);
  await context.transact(async (trx) => {
    // Staff, or another import, may have written since the rows were planned.
    await lockCatalog(trx);
    await planRows(trx, rows, run);
    const added = planned(rows, 'added').map(({ values }) => values);
    await run.kind.save(trx, { added, updated: planned(rows, 'updated'), now: context.now() });
  });
}

/** This server's media that an update has taken off its record. */
function replacedMedia({ stored, changes }, { mediaColumns }) {
  return mediaColumns.flatMap(({ name }) => {
    if (changes[name] === undefined) return [];
    const kept = [changes[name]].flat();
    return [stored[name] ?? []].flat().filter((url) => mediaName(url) && !kept.includes(url));
  });
}

async function importBatch(context, rows, run) {
  for (const row of rows) if (!row.problem) await readValues(row, run);
  await planRows(context.db, rows, run);
  const writes = rows.filter(isWrite);
  const records = writes.map(({ plan }) => plan.changes ?? plan.values);
  await run.kind.takeNotes?.(context.db, {
    added: planned(rows, 'added').map(({ values }) => values),
    records,
    notes: run.notes,
  });
  const urls = writes.flatMap(({ values }) => run.mediaColumns.flatMap(({ name }) => values[name] ?? []));
  run.notes.insecureMedia += urls.filter((url) => /^http:/i.test(url)).length;
  run.notes.webmVideos += urls.filter((url) => /\.webm([?#]|$)/i.test(url)).length;
  run.notes.withoutBarcode += rows.filter(({ values, problem }) => !problem && !values.barcode).length;
  if (run.dryRun) return;

  let isFirst = true;
  for await (const part of inSizedBatches(writes, {
    size: BATCH_ROWS,
    sizeOf: ({ plan }) => (plan.changes ? UPDATE_COST : 1),
  })) {
    // SQLite does not queue its writers, so a server gets its turn only in a gap.
    if (!isFirst) await pause(PAUSE_BETWEEN_WRITES_MS);
    isFirst = false;
    await write(context, part, run);
  }
  const storedUrls = writes
    .filter(isWrite)
    .flatMap(({ values }) => run.mediaColumns.flatMap(({ name }) => values[name] ?? []));
  run.replacedUrls.push(...planned(writes, 'updated').flatMap((plan) => replacedMedia(plan, run)));
  run.notes.missingMedia += await countMissingMedia(context.db, storedUrls);
}

/**
 * Imports a table, as `readTable` gives it, in short transactions. `onProblem({ line, message })` hears of
 * each bad or skipped row in order, and `onProgress(counts)` of each batch. Local media is found from `folder`.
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
    replacedUrls: [],
    notes: {
      newCategories: new Map(),
      unknownTags: new Map(),
      unverified: 0,
      withoutBarcode: 0,
      missingMedia: 0,
      insecureMedia: 0,
      webmVideos: 0,
    },
  };
  let isComplete = true;

  try {
    for await (const batch of inSizedBatches(rows, rowBatch(BATCH_ROWS))) {
      await importBatch(context, batch, run);
      for (const { line, plan, isFatal } of batch) {
        counts[plan.outcome] += 1;
        if (plan.message) onProblem({ line, message: plan.message });
        if (isFatal) isComplete = false;
      }
      onProgress?.(counts);
    }
  } finally {
    run.seen.close();
  }
  // Only now, since a later row may have given a picture to another record.
  await takeDownUnshown(context.db, run.replacedUrls);
  return { counts, notes: run.notes, isComplete };
}
