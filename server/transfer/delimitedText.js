import { Readable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import { OperatorError } from '../errors.js';
import { HEADER_SEARCH_ROWS, findHeader, isBlank, missingHeader } from './header.js';
import { ENCODING_ADVICE, ROW_LIMIT_BYTES } from './problems.js';
import { isOpenBeautyFacts } from './shops.js';
import { peekBytes } from './streams.js';

// How much of a file its layout is judged from, at least.
const HEAD_BYTES = 256 * 1024;
const DELIMITERS = [',', ';', '\t', '|'];
const PARSER_OPTIONS = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

const XML_START = /^\s*<(\?xml|!|[a-z][\w:-]*(\s+[\w:]+=|>\s*<))/i;
const LINE_BREAKS = /\r\n|\r|\n/g;
const WELL_QUOTED = /^\s*"(?:[^"]|"")*"\s*$/;
// What the parser leaves when a quote that was never closed runs on to the opening quote of a later row.
const RUNAWAY_QUOTE = /^"[^"]*[\r\n](?:[^"]*[,;\t|])?"\S/;
const BARCODE_CELL = /^\d{8,14}$/;

// The head of a file may stop in the middle of a quoted cell, which is no error here.
const parseHead = (head, options) =>
  parseAll(head, { ...PARSER_OPTIONS, skip_records_with_error: true, ...options });

/**
 * Open Beauty Facts and many feeds write text with no quoting, so a quote there is an ordinary character.
 * Such a file has a whole row on every line, and quotes that a quoting writer would have escaped.
 */
function isUnquoted(head, { delimiter, cells: header, position }) {
  if (delimiter !== '\t' && delimiter !== '|') return false;
  const [headings, ...lines] = parseHead(head, { delimiter, quote: false }).slice(position);
  if (isOpenBeautyFacts(headings) && !headings[0].startsWith('"')) return true;
  const rows = lines.slice(0, head.length < HEAD_BYTES ? undefined : -1).filter((cells) => !isBlank(cells));
  const hasStrayQuote = (cell) => cell.includes('"') && !WELL_QUOTED.test(cell);
  return rows.every((cells) => cells.length === header.length) && rows.flat().some(hasStrayQuote);
}

function findLayout(head, options) {
  if (XML_START.test(head.toString('utf8', 0, 200))) {
    throw new OperatorError(
      'The file is XML, which is not read. Save the feed as CSV or TSV text, or as .xlsx.',
    );
  }
  const rows = DELIMITERS.flatMap((delimiter) =>
    parseHead(head, { delimiter, to: HEADER_SEARCH_ROWS }).map((cells, position) => ({
      cells,
      position,
      delimiter,
    })),
  );
  // UTF-16 that the parser does not know would still match, since headings are compared loosely.
  const header = findHeader(
    rows.filter(({ cells }) => !cells.join().includes('\0')),
    options,
  );
  if (header) return { ...header, quote: isUnquoted(head, header) ? false : '"' };

  const lines = parseHead(head, { delimiter: '\t', quote: false }).map((cells) => ({ cells }));
  const start = lines.find(({ cells }) => !isBlank(cells))?.cells.join() ?? '';
  if (/[\0\uFFFD]/.test(start)) {
    throw new OperatorError(`The file is not ${options.encoding} text, .xlsx or gzip. ${ENCODING_ADVICE}`);
  }
  throw missingHeader(lines, options);
}

// csv-parse's own count takes a CRLF inside a quoted cell for two lines.
function countLines(cells) {
  let lines = 1;
  for (const cell of cells) {
    if (cell.includes('\n') || cell.includes('\r')) lines += cell.match(LINE_BREAKS).length;
  }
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

const isUtf8 = (encoding) => encoding.toUpperCase() === 'UTF-8';

async function* decode(chunks, encoding) {
  const decoder = new TextDecoder(encoding);
  // Without `stream`, some releases of Node decode windows-1252 as Latin-1, which loses ’, € and ™.
  for await (const chunk of chunks) yield Buffer.from(decoder.decode(chunk, { stream: true }));
  yield Buffer.from(decoder.decode());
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

async function* readRows(source, { delimiter, quote, position, cells: header }, { encoding }) {
  // Left undestroyed by an error, the parser first hands over the rows that it had already read.
  const parser = parse({
    ...PARSER_OPTIONS,
    delimiter,
    quote,
    max_record_size: ROW_LIMIT_BYTES,
    autoDestroy: false,
  });
  const hasBadBytes = isUtf8(encoding) ? watchForBadBytes(source) : () => true;
  source.on('error', (error) => parser.destroy(error)).pipe(parser);
  const width = header.findLastIndex((heading) => heading.trim() !== '') + 1;

  let line = 1;
  let aboveData = position + 1;
  try {
    for await (const cells of parser) {
      const lines = countLines(cells);
      if (aboveData > 0) {
        aboveData -= 1;
      } else {
        const problem = shapeProblem(cells, { delimiter, width, line, lines });
        const mayBeGarbled = hasBadBytes() && parser.options.encoding === 'utf8';
        yield problem ? { line, problem } : { line, cells, mayBeGarbled };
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

/** The `header` of CSV, TSV or bar-separated bytes, as `findHeader` gives it, and the `rows` below it. */
export async function readDelimitedText(chunks, options) {
  const { head, all } = await peekBytes(
    isUtf8(options.encoding) ? chunks : decode(chunks, options.encoding),
    HEAD_BYTES,
  );
  const header = findLayout(head, options);
  return { header, rows: readRows(Readable.from(all, { objectMode: false }), header, options) };
}
