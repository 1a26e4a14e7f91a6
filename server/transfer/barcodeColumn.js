import { OperatorError } from '../errors.js';
import { digitsOf, keysOf } from './barcodeCell.js';
import { looseName } from './cells.js';
import { shown } from './problems.js';
import { inSizedBatches, rowBatch } from './streams.js';

/** How many rows are looked at before any of them is believed. */
export const SAMPLE = rowBatch(1000);

const BARCODE_WORD = 'barcodes?|eans?|gtins?|upc[aes]?|codes?barres?|c[oó]digodebarras|strichcode';
const PLAIN_HEADING = new RegExp(
  `^(variant|product|item|unit|code)?(${BARCODE_WORD})(${BARCODE_WORD}|or|isbn|code|number|n[or]|\\d)*$`,
);
const MENTIONS_BARCODE = /bar\W?code|gtin|(?<![a-z])(ean|upc)(?![a-z])/i;
const LONGEST_HEADING = 40;
const ANOTHER_PACK = /case|carton|outer|pallet|parent|other/i;

/** How surely a heading names the pack's barcode: 3 for "EAN Barcode", 2 for "Supplier EAN", 1 for "Code", or 0. */
export function headingRank(heading) {
  if (PLAIN_HEADING.test(looseName(heading))) return 3;
  if (heading.length <= LONGEST_HEADING && MENTIONS_BARCODE.test(heading) && !ANOTHER_PACK.test(heading))
    return 2;
  return /^(product|item)?code$/.test(looseName(heading)) ? 1 : 0;
}

/**
 * Tells barcodes from a shop's own numbers, one in ten of which passes the check digit by chance. No single
 * number shows which it is, but the others of its length do: barcodes nearly all pass.
 */
function createTally() {
  const groups = new Map();
  const groupOf = (length) => (length < 8 ? 'short' : length > 8 && length < 12 ? 'upcA' : length);
  let hasLongBarcodes = false;

  function add(cell = '') {
    const digits = digitsOf(cell);
    if (!digits) return undefined;
    const passes = keysOf(digits).length > 0;
    const name = groupOf(digits.length);
    if (!groups.has(name)) groups.set(name, { passed: 0, failed: 0 });
    groups.get(name)[passes ? 'passed' : 'failed'] += 1;
    hasLongBarcodes ||= passes && digits.length > 8;
    return { length: digits.length, passes };
  }

  function believes({ length }) {
    const { passed, failed } = groups.get(groupOf(length));
    // A few typing mistakes must not cost the good rows of a small file.
    if (length >= 12) return failed < 2 * passed + 3;
    if (length === 8) return failed < 2 * passed;
    if (failed * 4 > passed) return false;
    // The more zeros a short number lacks, the more others must pass with it.
    return length > 8 || passed >= (hasLongBarcodes ? 8 - length : 5);
  }
  return { add, believes };
}

function barcodesIn(sample, index) {
  const tally = createTally();
  return sample
    .map(({ cells }) => tally.add(cells?.[index]))
    .filter((number) => number?.passes && tally.believes(number));
}

const differ = (sample, a, b) =>
  sample.some(({ cells = [] }) => {
    const [first, second] = [a, b].map(({ index }) => keysOf(digitsOf(cells[index] ?? '') ?? '')[0]);
    return first !== second;
  });

/**
 * The barcode column's index among `candidates`, each `{ index, heading, rank }`. Of those whose cells are
 * barcodes it takes the surest heading, and of equal headings the clearly fuller column.
 */
export function chooseBarcodeColumn(candidates, sample) {
  const [best, ...others] = candidates
    .map((candidate) => ({ ...candidate, count: barcodesIn(sample, candidate.index).length }))
    .sort((a, b) => Math.sign(b.count) - Math.sign(a.count) || b.rank - a.rank || b.count - a.count);
  const rival = others.find(
    (other) => other.rank === best.rank && other.count * 2 > best.count && differ(sample, best, other),
  );
  if (rival) {
    throw new OperatorError(
      `Both ${shown(best.heading)} and ${shown(rival.heading)} hold barcodes. Name the right one with --barcode-column.`,
    );
  }
  return best.index;
}

const isWhole = ({ length }) => length === 8 || length >= 12;

function doubtAbout(cell, number) {
  const cause = isWhole(number)
    ? 'Most numbers of its length in this column fail the check digit.'
    : `It has ${number.length} digits, and a barcode has 8, 12 or 13.`;
  return `barcode ${shown(cell.trim())} looks like a shop's own number. ${cause}`;
}

/**
 * Gives a problem to each row whose cell at `index` is more likely a shop's own number than a barcode.
 * With `isKnownColumn`, only numbers that would need leading zeros are doubted.
 */
export async function* refusingShopNumbers(rows, { index, isKnownColumn }) {
  const tally = createTally();
  for await (const batch of inSizedBatches(rows, SAMPLE)) {
    const numbers = batch.map(({ cells }) => tally.add(cells?.[index]));
    for (const [position, row] of batch.entries()) {
      const number = numbers[position];
      // A whole number that fails its check digit is told so when it is read.
      const isExempt = !number || (isWhole(number) && (isKnownColumn || !number.passes));
      const isDoubted = !isExempt && !tally.believes(number);
      yield isDoubted ? { line: row.line, problem: doubtAbout(row.cells[index], number) } : row;
    }
  }
}
