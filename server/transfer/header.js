import { OperatorError } from '../errors.js';
import { headingRank } from './barcodeColumn.js';
import { looseName } from './cells.js';
import { shown } from './problems.js';

export const HEADER_SEARCH_ROWS = 50;

export const isBlank = (cells) => cells.every((cell) => cell.trim() === '');

/** The columns that may hold the barcode, each `{ index, heading, rank }`. */
export function barcodeCandidates(header, { barcodeColumn }) {
  const rankOf = (heading) =>
    barcodeColumn ? Number(looseName(heading) === looseName(barcodeColumn)) : headingRank(heading);
  return header
    .map((heading, index) => ({ index, heading: heading.trim(), rank: rankOf(heading) }))
    .filter(({ rank }) => rank > 0);
}

/**
 * Each column's position in a header. Its own name wins over an alias, and an earlier alias over a later one.
 * The barcode's position is provisional, since its cells have a say.
 */
function locateColumns(header, { kind, ...options }) {
  const headings = header.map(looseName);
  return kind.columns.flatMap((column) => {
    if (column.name === 'barcode') {
      return barcodeCandidates(header, options)
        .slice(0, 1)
        .map(({ index }) => ({ column, index }));
    }
    const heading = [column.name, ...(column.aliases ?? [])]
      .map(looseName)
      .find((name) => headings.includes(name));
    if (!heading) return [];
    const index = headings.indexOf(heading);
    return [{ column, index, isRepeated: headings.lastIndexOf(heading) !== index }];
  });
}

/**
 * Finds the header among a file's first rows, each `{ cells }`: the one that names the most known columns.
 * That passes over titles and a `sep=` line with no rule for either. Returns that row with `found`, the
 * `{ column, index }` of each known column, or nothing.
 */
export function findHeader(rows, options) {
  let best;
  for (const row of rows) {
    const found = locateColumns(row.cells, options);
    const identifiesRows = found.some(({ column }) => options.kind.needs.includes(column.name));
    if (identifiesRows && found.length > (best?.found.length ?? 0)) best = { ...row, found };
  }
  const repeated = best?.found.find(({ isRepeated }) => isRepeated);
  if (repeated)
    throw new OperatorError(`Two columns are headed ${shown(best.cells[repeated.index])}. Remove one.`);
  return best;
}

/** The error for a file in which `findHeader` found nothing, given its first rows. */
export function missingHeader(rows, { kind, barcodeColumn }) {
  const first = rows.find(({ cells }) => !isBlank(cells));
  if (!first) return new OperatorError('The file is empty.');
  const wanted = barcodeColumn ? shown(barcodeColumn) : kind.needs.join(' or ');
  const advice =
    kind.needs.includes('barcode') && !barcodeColumn
      ? ' If the barcodes have another heading, name it with --barcode-column.'
      : '';
  return new OperatorError(
    `Found no header row with the column ${wanted}. The file starts with ${shown(first.cells.join(' '))}.${advice}`,
  );
}
