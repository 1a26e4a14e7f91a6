import { stringify } from 'csv-stringify/sync';
import { writeCell } from './cells.js';

const PAGE_ROWS = 1000;
// Without the mark, Excel reads UTF-8 as the system's own encoding.
const BYTE_ORDER_MARK = '\uFEFF';

const toCsv = (rows) => stringify(rows, { quoted_match: /[;\t]/ });

/** Every record of a kind as CSV text, a page at a time. `importRows` reads it back as no change. */
export async function* exportRecords(db, kind) {
  const columns = kind.columns.filter((column) => !column.importOnly);
  yield BYTE_ORDER_MARK + toCsv([columns.map(({ name }) => name)]);

  let page = [];
  do {
    page = await kind.page(db, { after: page.at(-1), limit: PAGE_ROWS });
    yield toCsv(page.map((record) => columns.map((column) => writeCell(column, record[column.name]))));
  } while (page.length === PAGE_ROWS);
}
