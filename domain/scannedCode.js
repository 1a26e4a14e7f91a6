import { SYMBOLOGIES, barcodeKeys, cleanBarcode, printedBarcode } from './barcode.js';
import { parseGs1 } from './gs1.js';

/** The 2D formats that can hold a GS1 code, as expo-camera names them. */
export const MATRIX_TYPES = ['datamatrix', 'qr'];

const SYMBOLOGY_BY_LENGTH = { 8: 'ean8', 12: 'upc_a', 13: 'ean13' };

/**
 * One description for every form of a code: `{ digits, symbology, keys }`, with the digits as the pack prints
 * them, or null when it is invalid. Eight typed digits that are valid both ways have two keys and no symbology.
 */
export function describeCode(text, symbology) {
  const keys = barcodeKeys(text, symbology);
  if (keys.length === 0) return null;
  const given = cleanBarcode(text);
  const digits = given.length === 8 ? given : printedBarcode(keys[0], symbology);
  if (keys.length > 1) return { digits, symbology: undefined, keys };
  const isExpanded = digits.padStart(keys[0].length, '0') !== keys[0];
  return { digits, symbology: isExpanded ? 'upc_e' : SYMBOLOGY_BY_LENGTH[digits.length], keys };
}

/**
 * The code in a camera's event, or null: cameras also report other formats, and events with no data. A GS1 code adds
 * `pack`, with its batch and expiry date. Android's `data` is made for display and may drop content, so `raw` wins.
 */
export function codeOfRead({ type, data, raw }, now) {
  const text = raw ?? data;
  if (typeof text !== 'string') return null;
  if (SYMBOLOGIES.includes(type)) return describeCode(text, type);
  const found = MATRIX_TYPES.includes(type) && parseGs1(text, new Date(now).getFullYear());
  return found ? { ...describeCode(found.key), ...(found.pack && { pack: found.pack }) } : null;
}

/** Whether two codes can be on one pack: they name one product, and not two batches of it. */
export function isSamePack(one, other) {
  const batches = [one.pack?.batch, other.pack?.batch];
  return one.keys[0] === other.keys[0] && (batches.includes(undefined) || batches[0] === batches[1]);
}

/** One code for a pack that carries two. It is the first, which takes the second's `pack` if it has none. */
export function mergeCodes(first, second) {
  return first.pack || !second.pack ? first : { ...first, pack: second.pack };
}

/** The codes among one picture's reads, one for each pack. */
export function codesOfPicture(reads, now) {
  const codes = [];
  for (const code of reads.map((read) => codeOfRead(read, now)).filter(Boolean)) {
    const place = codes.findIndex((earlier) => isSamePack(earlier, code));
    if (place < 0) codes.push(code);
    else codes[place] = mergeCodes(codes[place], code);
  }
  return codes;
}

/** The reading of an ambiguous code that leads to `key`. */
export function narrowCode({ digits, keys }, key) {
  return describeCode(digits, key === keys[0] ? 'ean8' : 'upc_e');
}
