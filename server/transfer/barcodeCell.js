import { barcodeKeys, cleanBarcode } from '../../domain/barcode.js';
import { listOf } from './cells.js';
import { RowProblem } from './problems.js';

const FEWEST_DIGITS = 5;
const EAN8_DIGITS = 8;
const SCIENTIFIC = /^(\d)(?:[.,](\d+))?E\+?(\d+)$/i;

/** A cell's digits, without the marks that keep a spreadsheet from treating them as a number. */
export function digitsOf(cell) {
  if (/^\d+$/.test(cell)) return cell;
  const [, first, rest, exponent] = cell.trim().match(SCIENTIFIC) ?? [];
  // A spreadsheet keeps six digits. A program that keeps them all leaves out only a final zero.
  if (rest?.length >= 10 && [0, 1].includes(exponent - rest.length))
    return first + rest.padEnd(exponent, '0');
  const digits = cleanBarcode(cell.trim().replace(/^="(.*)"$|^'(.*)$|^(\d+)\.0$/, '$1$2$3'));
  return /^\d+$/.test(digits) ? digits : undefined;
}

/** The keys that digits stand for once dropped leading zeros are put back, or a 14-digit code's zero is taken off. */
export function keysOf(digits) {
  if (digits.length < FEWEST_DIGITS || /^[^0]\d{13}|\d{15}/.test(digits)) return [];
  return barcodeKeys(
    digits.length <= EAN8_DIGITS ? digits.padStart(EAN8_DIGITS, '0') : digits.padStart(13, '0').slice(-13),
  );
}

function readBarcode(cell, fewestDigits) {
  const digits = digitsOf(cell);
  if (!digits) {
    throw new RowProblem(
      SCIENTIFIC.test(cell)
        ? 'is in scientific notation, which drops digits. Format the column as text and enter it again.'
        : 'is not a barcode: it must be digits only.',
    );
  }
  if (digits.length === 14 && !digits.startsWith('0')) {
    throw new RowProblem("is a shipping case's 14-digit code. Give the barcode on the pack.");
  }
  if (digits.length < fewestDigits || digits.length > 14) {
    throw new RowProblem(`has ${digits.length} digits, and a barcode has 8, 12 or 13.`);
  }
  const keys = keysOf(digits);
  if (keys.length === 0) throw new RowProblem('has a wrong check digit.');
  return keys;
}

/**
 * A file's barcode column. It reads as the code's one or two keys, and writes a single key. It accepts short
 * numbers, since `barcodeColumn.js` has already refused those that are not likely to be barcodes.
 */
export const barcode = { read: (cell) => readBarcode(cell, FEWEST_DIGITS), write: String };

/** Any number of further barcodes. Nothing vouches for a short number here, so none is accepted. */
export const barcodeList = listOf(
  { read: (cell) => readBarcode(cell, EAN8_DIGITS), write: String },
  { limit: Infinity },
);
