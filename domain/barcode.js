export const SYMBOLOGIES = ['ean13', 'ean8', 'upc_a', 'upc_e'];

const KEY_LENGTH = 13;
const EAN8_PADDING = '00000';
const SEPARATORS = /[\s\p{Pd}\p{Cf}\u2212]/gu;
const DIGIT = /\p{Nd}/u;
const FOREIGN_DIGITS = /(?![0-9])\p{Nd}/gu;

// Unicode lays every script's digits out in runs of ten that start at zero.
function digitValue(character) {
  const codePoint = character.codePointAt(0);
  let zero = codePoint;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (codePoint - zero) % 10;
}

/** Drops spaces, hyphens and invisible marks, and turns any script's digits into 0–9. */
export function cleanBarcode(text) {
  return text.replace(SEPARATORS, '').replace(FOREIGN_DIGITS, digitValue);
}

/** The GS1 check digit that follows `digits`. */
export function checkDigit(digits) {
  let sum = 0;
  for (let place = 0; place < digits.length; place += 1) {
    sum += Number(digits[digits.length - 1 - place]) * (place % 2 === 0 ? 3 : 1);
  }
  return String((10 - (sum % 10)) % 10);
}

function toKey(digits) {
  const isValid = digits !== null && checkDigit(digits.slice(0, -1)) === digits.slice(-1);
  return isValid ? digits.padStart(KEY_LENGTH, '0') : null;
}

// The sixth data digit of a UPC-E code says where its zeros were removed.
function expandUpcE([system, a, b, c, d, e, mode, check]) {
  if (system > '1') return null;
  if (mode <= '2') return `${system}${a}${b}${mode}0000${c}${d}${e}${check}`;
  if (mode === '3') return `${system}${a}${b}${c}00000${d}${e}${check}`;
  if (mode === '4') return `${system}${a}${b}${c}${d}00000${e}${check}`;
  return `${system}${a}${b}${c}${d}${e}0000${mode}${check}`;
}

function compressUpcE(upcA) {
  const [system, a, b, c, d, e, , , x, y, z, check] = upcA;
  return [`${x}${y}${z}${c}`, `${c}${y}${z}3`, `${c}${d}${z}4`, `${c}${d}${e}${z}`]
    .map((middle) => `${system}${a}${b}${middle}${check}`)
    .find((upcE) => expandUpcE(upcE) === upcA);
}

/**
 * The 13-digit keys that a scanned or typed code may stand for: none when it is invalid, and two
 * (EAN-8 first) when eight digits are valid both as EAN-8 and as UPC-E and no symbology settles it.
 * Longer codes ignore the symbology, since platforms report lengths that do not match it.
 */
export function barcodeKeys(text, symbology) {
  const digits = cleanBarcode(text);
  if (!/^(\d{8}|\d{12,13})$/.test(digits)) return [];
  const asPrinted = digits.length === 8 && symbology === 'upc_e' ? null : toKey(digits);
  const expanded = digits.length === 8 && symbology !== 'ean8' ? toKey(expandUpcE(digits)) : null;
  return [asPrinted, expanded === asPrinted ? null : expanded].filter(Boolean);
}

/**
 * The keys that a product gets for a code with these `readings`. Eight digits that are valid both ways get both,
 * so that either scan finds the product, but never a key that another product holds. None: the code is taken.
 */
export const keysToStore = (readings, isHeldByAnother) => readings.filter((key) => !isHeldByAnother(key));

/** A key's digits as a pack prints them. Only the symbology can tell that a UPC-A was printed as UPC-E. */
export function printedBarcode(key, symbology) {
  if (!key.startsWith('0')) return key;
  const upcE = symbology === 'upc_e' && compressUpcE(key.slice(1));
  return upcE || key.slice(key.startsWith(EAN8_PADDING) ? EAN8_PADDING.length : 1);
}

/** Whether GS1 leaves this number to each shop, so that it may mean another product elsewhere. */
export function isShopOnlyBarcode(key) {
  return /^(02|04|2|000002)/.test(key);
}
