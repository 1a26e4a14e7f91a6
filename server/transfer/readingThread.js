// Splitting a file into cells takes a third of an import's time, so a thread does it while the rows before are
// written. This file is both the handle to that thread and the program that it runs.
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { Worker, parentPort, workerData } from 'node:worker_threads';
import { OperatorError } from '../errors.js';
import { IMPORT_BATCH, inSizedBatches } from './streams.js';

const FILE_FAULTS = { ENOENT: 'there is no such file', EISDIR: 'it is a folder' };

/** `readTable` on a new thread, for a file's name or `-` for standard input. Call `close()` when done. */
export async function readTableOnThread(file, { singular, needs, columns }, { encoding, barcodeColumn }) {
  const kind = { singular, needs, columns: columns.map(({ name, aliases }) => ({ name, aliases })) };
  const worker = new Worker(new URL(import.meta.url), {
    workerData: { reading: { file, kind, options: { encoding, barcodeColumn } } },
    stdin: file === '-',
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
  });
  if (file === '-') process.stdin.pipe(worker.stdin);
  function close() {
    if (file === '-') process.stdin.destroy();
    return worker.terminate();
  }

  // Never rejects, since an answer may wait a while for its reader.
  function ask() {
    worker.postMessage('next');
    return once(worker, 'message').then(
      ([answer]) => answer,
      (error) => ({ error }),
    );
  }
  async function valueOf(asked) {
    const { value, refusal, error } = await asked;
    if (!refusal && !error) return value;
    await close();
    throw error ?? new OperatorError(refusal);
  }
  async function* rows() {
    for (let batch = await valueOf(ask()); batch;) {
      const next = ask();
      yield* batch;
      batch = await valueOf(next);
    }
  }

  const table = await valueOf(ask());
  const found = table.found.map(({ column, index }) => ({
    column: columns.find(({ name }) => name === column.name),
    index,
  }));
  return { ...table, found, rows: rows(), close };
}

async function* answers({ file, kind, options }) {
  const { readTable } = await import('./readTable.js');
  const { rows, ...table } = await readTable(
    file === '-' ? process.stdin : createReadStream(file),
    kind,
    options,
  );
  yield table;
  yield* inSizedBatches(rows, IMPORT_BATCH);
}

if (workerData?.reading) {
  const answering = answers(workerData.reading);
  parentPort.on('message', async () => {
    try {
      parentPort.postMessage(await answering.next());
    } catch (error) {
      if (!(error instanceof OperatorError || error.syscall)) throw error;
      const unreadable = `Cannot read ${workerData.reading.file}: ${FILE_FAULTS[error.code] ?? error.message}.`;
      parentPort.postMessage({ refusal: error.syscall ? unreadable : error.message });
    }
  });
}
