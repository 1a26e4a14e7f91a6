import { SYMBOLOGIES, barcodeKeys, cleanBarcode, printedBarcode } from './barcode.js';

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

/** The code in a camera's event, or null: cameras also report other formats, and events with no data. */
export function codeOfRead({ type, data }) {
  return SYMBOLOGIES.includes(type) && typeof data === 'string' ? describeCode(data, type) : null;
}

/** The reading of an ambiguous code that leads to `key`. */
export function narrowCode({ digits, keys }, key) {
  return describeCode(digits, key === keys[0] ? 'ean8' : 'upc_e');
}
