import { Readable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { HEAD_BYTES, PARSER_OPTIONS, findLayout, isBlank } from './layout.js';
import { SAVE_AS_UTF8, shown } from './problems.js';

const ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const LINE_BREAKS = /\r\n|\r|\n/g;
// What the parser leaves when a quote that was never closed runs on to the opening quote of a later row.
const RUNAWAY_QUOTE = /^"[^"]*[\r\n](?:[^"]*[,;\t])?"\S/;
const BARCODE_CELL = /^\d{8,14}$/;

async function readHead(chunks) {
  const head = [];
  for (let size = 0; size < HEAD_BYTES; size += head.at(-1).length) {
    const { done, value } = await chunks.next();
    if (done) break;
    head.push(value);
  }
  return Buffer.concat(head);
}

// csv-parse's own count takes a CRLF inside a quoted cell for two lines.
function countLines(cells) {
  let lines = 1;
  for (const cell of cells) lines += cell.match(LINE_BREAKS)?.length ?? 0;
  return lines;
}

// Two stray quotes also make one well-formed cell, and then only its contents give it away.
function holdsRows(cell, { delimiter, width }) {
  const laterLines = cell.split(LINE_BREAKS).slice(1);
  return laterLines.some((text) => {
    const parts = text.split(delimiter);
    return (
      parts.length > 1 &&
      ((delimiter === '\t' && parts.length === width && parts[0] !== '') ||
        parts.some((part) => BARCODE_CELL.test(part)))
    );
  });
}

function shapeProblem(cells, { delimiter, width, line, lines }) {
  if (lines > 1 && cells.some((cell) => RUNAWAY_QUOTE.test(cell) || holdsRows(cell, { delimiter, width }))) {
    return `A quote is opened and never closed, so lines ${line} to ${line + lines - 1} were not read.`;
  }
  if (cells.length > width && !isBlank(cells.slice(width))) {
    return `The row has ${cells.length} cells and the header has ${width}. Put quotes around a cell that holds the separator.`;
  }
  return null;
}

// Undecodable bytes become U+FFFD, but real catalogs also hold that character as it is, so the bytes are checked.
function watchForBadBytes(source) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let isValid = true;
  function check(chunk) {
    try {
      if (isValid) decoder.decode(chunk, { stream: Boolean(chunk) });
    } catch {
      isValid = false;
    }
  }
  source.on('data', check).on('end', check);
  return () => !isValid;
}

function encodingProblem(cells, found) {
  const garbled = found.find(({ index }) => cells[index]?.includes('\uFFFD'));
  if (!garbled) return null;
  const [excerpt] = cells[garbled.index].match(/.{0,20}\uFFFD.{0,20}/);
  return `${garbled.column.name} is not UTF-8 text at ${shown(excerpt)}. ${SAVE_AS_UTF8}`;
}

async function* readRows(source, { delimiter, quote, position, header, found }) {
  // Left undestroyed by an error, the parser first hands over the rows that it had already read.
  const parser = parse({
    ...PARSER_OPTIONS,
    delimiter,
    quote,
    max_record_size: ROW_LIMIT_BYTES,
    autoDestroy: false,
  });
  const hasBadBytes = watchForBadBytes(source);
  source.on('error', (error) => parser.destroy(error)).pipe(parser);
  const width = header.findLastIndex((heading) => heading.trim() !== '') + 1;
  const isHeader = (cells) => found.every(({ index }) => cells[index] === header[index]);

  let line = 1;
  let aboveData = position + 1;
  try {
    for await (const cells of parser) {
      const lines = countLines(cells);
      if (aboveData > 0) {
        aboveData -= 1;
      } else if (!isBlank(cells) && !isHeader(cells)) {
        const isSuspect = hasBadBytes() && parser.options.encoding === 'utf8';
        const problem =
          shapeProblem(cells, { delimiter, width, line, lines }) ||
          (isSuspect && encodingProblem(cells, found));
        yield problem ? { line, problem } : { line, cells };
      }
      line += lines;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause =
      error.code === 'CSV_MAX_RECORD_SIZE'
        ? 'The row is over 2 MB, or a quote in it is never closed'
        : 'A quote is opened and never closed';
    yield { line, problem: `${cause}, so the rest of the file was not read.`, isFatal: true };
  } finally {
    source.destroy();
  }
}

/**
 * Reads a stream of CSV or TSV bytes in one pass. `found` gives each known column's index in a row's
 * `cells`, and `rows` yields `{ line, cells }`, or `{ line, problem }` for a row that cannot be split.
 */
export async function readTable(stream, kind) {
  const chunks = stream[Symbol.asyncIterator]();
  const head = await readHead(chunks);
  const layout = findLayout(head, kind);
  async function* everything() {
    yield head;
    yield* chunks;
  }
  const rows = readRows(Readable.from(everything(), { objectMode: false }), layout);
  return { found: layout.found, ignored: layout.ignored, rows };
}
