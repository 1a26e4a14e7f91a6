import { parse } from 'csv-parse/sync';
import { OperatorError } from '../errors.js';
import { SAVE_AS_UTF8, shown } from './problems.js';

/** How much of a file its layout is judged from, at least. */
export const HEAD_BYTES = 256 * 1024;

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROWS = 50;
const WELL_QUOTED = /^\s*"(?:[^"]|"")*"\s*$/;
const OPEN_BEAUTY_FACTS_HEADING = 'created_t';

export const PARSER_OPTIONS = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

/** Headings and keywords match whatever their letter case, spacing and punctuation. */
export function looseName(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export const isBlank = (cells) => cells.every((cell) => cell.trim() === '');

// The head of a file may stop in the middle of a quoted cell, which is no error here.
const parseHead = (head, options) =>
  parse(head, { ...PARSER_OPTIONS, skip_records_with_error: true, ...options });

/** Each column's position in a header. Its own name wins over an alias, and an earlier alias over a later one. */
function locateColumns(cells, columns) {
  const headings = cells.map(looseName);
  return columns.flatMap((column) => {
    const heading = [column.name, ...(column.aliases ?? [])]
      .map(looseName)
      .find((name) => headings.includes(name));
    if (!heading) return [];
    const index = headings.indexOf(heading);
    return [{ column, index, isRepeated: headings.lastIndexOf(heading) !== index }];
  });
}

/**
 * Open Beauty Facts writes tab-separated text with no quoting, so a quote there is an ordinary character.
 * Such a file has a whole row on every line, and quotes that a quoting writer would have escaped.
 */
function isUnquoted(head, { delimiter, header, position }) {
  if (delimiter !== '\t') return false;
  const [headings, ...lines] = parseHead(head, { delimiter, quote: false }).slice(position);
  if (headings.includes(OPEN_BEAUTY_FACTS_HEADING)) return true;
  const rows = lines.slice(0, head.length < HEAD_BYTES ? undefined : -1).filter((cells) => !isBlank(cells));
  const hasStrayQuote = (cell) => cell.includes('"') && !WELL_QUOTED.test(cell);
  return rows.every((cells) => cells.length === header.length) && rows.flat().some(hasStrayQuote);
}

function explainMissingHeader(head, { needs }) {
  const rows = parseHead(head, { delimiter: '\t', quote: false }).filter((cells) => !isBlank(cells));
  if (rows.length === 0) return 'The file is empty.';
  const firstLine = rows[0].join(' ');
  if (/[\0\uFFFD]/.test(firstLine)) {
    return `The file is not UTF-8 text: it may be a workbook, an archive or text in another encoding. ${SAVE_AS_UTF8}`;
  }
  return `Found no header row with the column ${needs.join(' or ')}, separated by commas, semicolons or tabs. The file starts with ${shown(firstLine)}.`;
}

/**
 * Finds the header in the first bytes of a file: the row and delimiter that name the most known columns.
 * That passes over titles and a `sep=` line with no rule for either.
 */
export function findLayout(head, kind) {
  let best;
  for (const delimiter of DELIMITERS) {
    for (const [position, header] of parseHead(head, { delimiter, to: HEADER_SEARCH_ROWS }).entries()) {
      // UTF-16 that the parser does not know would still match, since headings are compared loosely.
      if (header.join().includes('\0')) continue;
      const found = locateColumns(header, kind.columns);
      const identifiesRows = found.some(({ column }) => kind.needs.includes(column.name));
      if (identifiesRows && found.length > (best?.found.length ?? 0))
        best = { delimiter, position, header, found };
    }
  }
  if (!best) throw new OperatorError(explainMissingHeader(head, kind));

  const repeated = best.found.find(({ isRepeated }) => isRepeated);
  if (repeated)
    throw new OperatorError(`Two columns are headed ${shown(best.header[repeated.index])}. Remove one.`);
  return {
    ...best,
    quote: isUnquoted(head, best) ? false : '"',
    ignored: best.header.filter(
      (heading, index) => heading.trim() && !best.found.some((at) => at.index === index),
    ),
  };
}
