import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { OperatorError } from '../errors.js';
import { SAMPLE, chooseBarcodeColumn, refusingShopNumbers } from './barcodeColumn.js';
import { readDelimitedText } from './delimitedText.js';
import { barcodeCandidates, isBlank } from './header.js';
import { ENCODING_ADVICE, assertUnpackable, shown } from './problems.js';
import { findShop, isOpenBeautyFacts, readAsProducts } from './shops.js';
import { peek, peekBytes } from './streams.js';
import { readWorkbook } from './workbook.js';

const SIGNATURES = { gzip: '1f8b', zip: '504b0304', oldExcel: 'd0cf11e0' };

async function* gunzip(chunks) {
  const unpacker = createGunzip();
  let unpacked = 0;
  try {
    // An error on either side destroys the unpacker, and so reaches this loop.
    for await (const chunk of pipeline(chunks, unpacker, () => {})) {
      assertUnpackable({ unpacked: (unpacked += chunk.length), packed: unpacker.bytesWritten });
      yield chunk;
    }
  } catch (error) {
    if (!error.code?.startsWith('Z_')) throw error;
    throw new OperatorError(`The gzip file is damaged or cut short (${error.message}). Fetch it again.`);
  }
}

async function readFormat(chunks, options, isUnpacked = false) {
  const { head, all } = await peekBytes(chunks, 4);
  const startsAs = (format) => head.toString('hex', 0, 4).startsWith(SIGNATURES[format]);
  if (startsAs('gzip') && !isUnpacked) return readFormat(gunzip(all), options, true);
  if (startsAs('oldExcel')) {
    throw new OperatorError(
      'The file is an .xls workbook, or has a password. Save it as plain .xlsx or as CSV.',
    );
  }
  return (startsAs('zip') ? readWorkbook : readDelimitedText)(all, options);
}

async function* withoutFiller(rows, header) {
  const repeatsHeader = (cells) => header.found.every(({ index }) => cells[index] === header.cells[index]);
  for await (const row of rows)
    if (row.problem || !(isBlank(row.cells) || repeatsHeader(row.cells))) yield row;
}

// Undecodable bytes cost a row only when they are in a column that is used.
async function* refusingGarbled(rows, { found, encoding }) {
  for await (const row of rows) {
    const garbled = row.mayBeGarbled && found.find(({ index }) => row.cells[index]?.includes('\uFFFD'));
    const excerpt = garbled && shown(row.cells[garbled.index].match(/.{0,20}\uFFFD.{0,20}/)[0]);
    yield garbled
      ? {
          line: row.line,
          problem: `${garbled.column.name} is not ${encoding} text at ${excerpt}. ${ENCODING_ADVICE}`,
        }
      : row;
  }
}

async function chooseColumns({ header, rows: allRows }, options) {
  const { head: sample, all: rows } = await peek(withoutFiller(allRows, header), SAMPLE);
  const candidates = barcodeCandidates(header.cells, options);
  try {
    const found = header.found.map(({ column, index }) => ({
      column,
      index: column.name === 'barcode' ? chooseBarcodeColumn(candidates, sample) : index,
    }));
    return { found, rows, used: found.map(({ index }) => index) };
  } catch (error) {
    await allRows.return();
    throw error;
  }
}

const barcodeIndex = (found) => found.find(({ column }) => column.name === 'barcode')?.index;

/**
 * Reads a stream of delimited text or an .xlsx workbook, gzipped or not, in one pass. `options` may give the
 * `encoding` and the `barcodeColumn`. `found` gives each known column's index in a row's `cells`, and `rows`
 * yields `{ line, cells, remark }`, or `{ line, problem }` for a row that cannot be used. The rest is for the report.
 */
export async function readTable(stream, kind, { encoding = 'UTF-8', barcodeColumn } = {}) {
  const options = { kind, encoding, barcodeColumn };
  const file = await readFormat(stream, options);
  const header = file.header.cells;
  const table = await chooseColumns(file, options);
  const shop = kind.singular === 'product' ? findShop(header) : undefined;
  const { found, rows, used } = shop ? readAsProducts(shop, { ...table, header, kind }) : table;

  const readable = refusingGarbled(rows, { found, encoding });
  const index = barcodeIndex(found);
  // Open Beauty Facts' dump is in barcode order, so it opens with its made-up codes.
  const isKnownColumn = isOpenBeautyFacts(header);
  return {
    found,
    rows: index === undefined ? readable : refusingShopNumbers(readable, { index, isKnownColumn }),
    remarks: [file.header.remark, shop && `Read as ${shop.name}.`].filter(Boolean),
    barcodeHeading: header[barcodeIndex(table.found)]?.trim(),
    ignored: header.filter((heading, position) => heading.trim() && !used.includes(position)),
  };
}
