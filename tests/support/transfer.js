import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { exportRecords } from '../../server/transfer/exportRecords.js';
import { importRows } from '../../server/transfer/importRows.js';
import { KINDS } from '../../server/transfer/kinds/index.js';
import { readTable } from '../../server/transfer/readTable.js';
import { describeImport } from '../../server/transfer/report.js';

/** Imports and exports against a stand-in's database, with files given as text or bytes. */
export function transferFor({ context }) {
  async function load(kindName, content, options) {
    const kind = KINDS[kindName];
    const problems = [];
    const table = await readTable(Readable.from([Buffer.from(content)]), kind, options);
    const result = await importRows(context, table, {
      kind,
      folder: context.settings.DATA_DIR,
      onProblem: ({ line, message }) => problems.push(`${line}: ${message}`),
      ...options,
    });
    // Only the outcomes that occurred, which keeps assertions short.
    const counts = Object.fromEntries(Object.entries(result.counts).filter(([, count]) => count > 0));
    const report = describeImport(result, { ...options, kindName, table }).join('\n');
    return { ...result, counts, problems, report };
  }

  const save = async (kindName) => text(Readable.from(exportRecords(context.db, KINDS[kindName])));
  const list = async (kindName) => parse(await save(kindName), { columns: true, bom: true });
  return { load, save, list };
}
