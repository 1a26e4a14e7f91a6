import { barcodeKeys, cleanBarcode } from '../../domain/barcode.js';
import { RowProblem } from './problems.js';

// One number in ten passes the check digit, so a shorter one is more likely a row number than a barcode.
const FEWEST_DIGITS = 5;

/** The keys for a barcode as a spreadsheet leaves it: marked as text, short of leading zeros, or padded to 14. */
function readBarcode(cell) {
  if (/^\d([.,]\d+)?E\+?\d+$/i.test(cell)) {
    throw new RowProblem(
      'is in scientific notation, which drops digits. Format the column as text and enter it again.',
    );
  }
  const digits = cleanBarcode(cell.replace(/^="(.*)"$|^'(.*)$|^(\d+)\.0$/, '$1$2$3'));
  if (!/^\d+$/.test(digits)) throw new RowProblem('is not a barcode: it must be digits only.');
  if (digits.length === 14 && !digits.startsWith('0')) {
    throw new RowProblem("is a shipping case's 14-digit code. Give the barcode on the pack.");
  }
  if (digits.length < FEWEST_DIGITS || digits.length > 14) {
    throw new RowProblem(`has ${digits.length} digits, and a barcode has 8, 12 or 13.`);
  }
  const keys = barcodeKeys(
    digits.length <= 8 ? digits.padStart(8, '0') : digits.padStart(13, '0').slice(-13),
  );
  if (keys.length === 0) throw new RowProblem('has a wrong check digit.');
  return keys;
}

/** Reads as the code's one or two keys, and writes a single key. */
export const barcode = { read: readBarcode, write: String };
