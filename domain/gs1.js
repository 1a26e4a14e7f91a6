// The text of a GS1 DataMatrix or QR code, by the GS1 General Specifications and the Digital Link URI syntax. Both
// list fields, each named by an application identifier (AI).
import { checkDigit } from './barcode.js';

/** @typedef {{ batch?: string, expiresOn?: string }} Pack What a code says of one pack. The date is YYYY-MM-DD. */

const GTIN = '01';
const BATCH = '10';
const EXPIRY = '17';

// Some decoders begin with a symbology identifier such as ]d2, or with a group separator (ASCII 29).
const SEPARATOR = '\u001d';
const SYMBOLOGY_IDENTIFIER = /^\][A-Za-z]\d/;

// Fields whose first two digits fix their length, AI included. Every other field runs to a separator or to the end.
const FIXED_LENGTHS = [
  [/^00/, 20],
  [/^0[1-3]/, 16],
  [/^04/, 18],
  [/^1[1-9]/, 8],
  [/^20/, 4],
  [/^3[1-6]/, 10],
  [/^41/, 16],
];

const LINK =
  /^https?:\/\/[^/?#]+(?:\/[^?#]*?)??(\/(?:01|gtin)\/\d{8,14}(?:\/[^?#]*)?)(?:\?([^#]*))?(?:#.*)?$/i;
// Early Digital Links spell these three out.
const AI_BY_NAME = new Map(Object.entries({ gtin: GTIN, lot: BATCH, exp: EXPIRY }));

// Up to 20 of the 82 characters that GS1 allows.
const BATCH_TEXT = /^[\w!"%&'()*+,\-./:;<=>?]{1,20}$/;

/** `[ai, value]` for each field of an element string, or none when it is not one. Longer AIs are cut at two digits. */
function elementFields(text) {
  const fields = [];
  for (let rest of text.split(SEPARATOR)) {
    while (rest) {
      const fixedLength = FIXED_LENGTHS.find(([start]) => start.test(rest))?.[1];
      const field = rest.slice(0, fixedLength);
      const isWhole = fixedLength
        ? field.length === fixedLength && /^\d+$/.test(field)
        : /^\d\d./.test(field);
      if (!isWhole) return [];
      fields.push([field.slice(0, 2), field.slice(2)]);
      rest = rest.slice(field.length);
    }
  }
  return fields;
}

function percentDecode(text = '') {
  try {
    return decodeURIComponent(text);
  } catch {
    return '';
  }
}

/** The same for a Digital Link, whose path holds /ai/value pairs from the GTIN on, and whose query holds more. */
function linkFields([, path, query = '']) {
  const inPath = [...path.matchAll(/\/([^/]+)\/([^/]+)/g)].map(([, ...pair]) => pair);
  const inQuery = query.split(/[&;]/).map((pair) => pair.split('='));
  return [...inPath, ...inQuery].map(([name, value]) => [AI_BY_NAME.get(name) ?? name, percentDecode(value)]);
}

/** A GTIN as a 13-digit key. Fourteen digits that do not start with 0 name a case of packs, and have no key. */
function toKey(gtin = '') {
  const isValid =
    /^(\d{8}|\d{12,13}|0\d{13})$/.test(gtin) && checkDigit(gtin.slice(0, -1)) === gtin.slice(-1);
  return isValid ? gtin.padStart(14, '0').slice(1) : null;
}

/** YYMMDD as a date. The year lies from 49 years back to 50 ahead, and day 00 is the month's last. */
function toDate(digits = '', thisYear) {
  if (!/^\d{6}$/.test(digits)) return undefined;
  const [shortYear, month, day] = digits.match(/../g).map(Number);
  const latestYear = thisYear + 50;
  const year = latestYear - ((latestYear - shortYear) % 100);
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  if (month < 1 || month > 12 || day > lastDay) return undefined;
  return new Date(Date.UTC(year, month - 1, day || lastDay)).toISOString().slice(0, 10);
}

/**
 * The `{ key, pack? }` in a 2D code's text, or null when it names no retail product. A batch or date that breaks
 * GS1's rules, or is given twice in different ways, is left out: a wrong batch could hide a recall.
 */
export function parseGs1(text, thisYear) {
  const content = text.replace(SYMBOLOGY_IDENTIFIER, '');
  const link = LINK.exec(content);
  const fields = link ? linkFields(link) : elementFields(content);
  const valueOf = (wanted) => {
    const values = new Set(fields.filter(([ai]) => ai === wanted).map(([, value]) => value));
    return values.size === 1 ? [...values][0] : '';
  };

  const key = toKey(valueOf(GTIN));
  if (!key) return null;
  const [batch] = BATCH_TEXT.exec(valueOf(BATCH)) ?? [];
  const expiresOn = toDate(valueOf(EXPIRY), thisYear);
  if (!batch && !expiresOn) return { key };
  return { key, pack: { ...(batch && { batch }), ...(expiresOn && { expiresOn }) } };
}

/** Whether a pack is past its date. It is good through that day. `today` is the shopper's own, as YYYY-MM-DD. */
export function hasExpired({ expiresOn }, today) {
  return Boolean(expiresOn) && expiresOn < today;
}
