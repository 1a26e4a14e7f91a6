import { decodeHTMLStrict } from 'entities/decode';
import { id } from '../../domain/fields.js';
import { DAY_MS } from '../../domain/limits.js';
import { TAGS } from '../../domain/tags.js';
import { shiftTime } from '../../domain/time.js';
import { readDate } from './dates.js';
import { RowProblem, shown } from './problems.js';

// A cell type has `read(cell, options)`, which throws a RowProblem, and `write(value)`, which gives text.
// In a type with `hasEntities`, `&amp;` stands for `&`, as shops and Open Beauty Facts export it.

export const LIST_LIMIT = 20;
const MOST_UNKNOWN_TAGS = 1000;
const LIST_SEPARATOR = /[|,;\n]/;
const ENTITY = /&#?\w+;/g;
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;
const SPREADSHEET_ERROR = /^#(N\/A|(REF|VALUE|DIV\/0|NUM|NULL|SPILL)!|NAME\?)$/;
const CONTROL_CHARACTER = /[^\t\n\r -\uFFFF]/;
const YES = new Set('yes y true t 1 x on ✓ ✔ verified oui vrai ja wahr sí si verdadero'.split(' '));
const NO = new Set('no n false f 0 off unverified non faux nein falsch falso'.split(' '));

/** Headings and keywords match whatever their letter case, spacing and punctuation. */
export function looseName(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export const decodeEntities = (text) => (text.includes('&') ? decodeHTMLStrict(text) : text);

// Stored text that happens to spell an entity must come back as it is.
const escapeEntities = (text) =>
  text.replace(ENTITY, (entity) => (decodeEntities(entity) === entity ? entity : `&amp;${entity.slice(1)}`));

/** An apostrophe keeps a spreadsheet from running a cell as a formula. `readCell` takes exactly one off again. */
export function writeCell({ type }, value) {
  if (value === null || value === undefined) return '';
  const cell = type.hasEntities ? escapeEntities(type.write(value)) : type.write(value);
  return typeof value !== 'number' && FORMULA_START.test(cell) ? `'${cell}` : cell;
}

/** A cell's value, or undefined for an empty cell, which leaves the stored value as it is. */
export function readCell({ name, type }, rawCell, options) {
  const trimmed = (type.hasEntities ? decodeEntities(rawCell) : rawCell).trim();
  if (trimmed === '') return undefined;
  const cell = trimmed[0] === "'" && FORMULA_START.test(trimmed) ? trimmed.slice(1) : trimmed;
  try {
    if (CONTROL_CHARACTER.test(cell)) throw new RowProblem('holds a control character. Type it again.');
    if (SPREADSHEET_ERROR.test(cell)) throw new RowProblem('is a spreadsheet error.');
    return type.read(cell, options);
  } catch (error) {
    if (error instanceof RowProblem) error.message = `${name} ${shown(cell)} ${error.message}`;
    throw error;
  }
}

/** Whether a value that was read says what is stored already, apart from the tidying that reading does. */
export function isSameValue({ type }, value, stored) {
  if (value === stored) return true;
  return stored !== null && type.write(value) === (type.tidy ?? type.write)(stored);
}

function checked(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const [issue] = error.issues;
  throw new RowProblem(issue.code === 'too_big' ? `is over ${issue.maximum} characters.` : 'is not valid.');
}

const tidiedText = (tidy) => (schema) => ({
  read: (cell) => checked(schema, tidy(cell)),
  write: String,
  hasEntities: true,
  tidy,
});

/** Text on one line, held to a zod schema. */
export const line = tidiedText((text) => text.normalize().replace(/\s+/g, ' '));

/** Text that keeps its line breaks, held to a zod schema. */
export const paragraphs = tidiedText((text) => text.normalize().replace(/\r\n?/g, '\n'));

/** Text that a zod schema accepts, with what to say when it does not. */
export const code = (schema, complaint) => ({
  read(cell) {
    const { data, error } = schema.safeParse(cell);
    if (error) throw new RowProblem(complaint);
    return data;
  },
  write: String,
});

export const recordId = code(id, 'may hold only letters, digits, hyphens and underscores, 64 at most.');

export const yesOrNo = {
  read(cell) {
    const word = cell.normalize('NFKC').toLowerCase();
    if (!YES.has(word) && !NO.has(word)) throw new RowProblem('is neither yes nor no.');
    return YES.has(word);
  },
  write: (value) => (value ? 'yes' : 'no'),
};

export const moment = { read: readDate, write: String };

/** A day's grace lets someone east of Greenwich write today's date. */
export const pastMoment = {
  read(cell, options) {
    const time = readDate(cell, options);
    if (time > shiftTime(options.now, DAY_MS)) throw new RowProblem('is in the future.');
    return time;
  },
  write: String,
};

/** No column here reaches a thousand with a fraction, so a single comma is a decimal comma. */
export const decimal = ({ min, max }) => ({
  read(cell) {
    const plain = cell.normalize('NFKC').replace('−', '-').replace(',', '.');
    if (!/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(plain)) throw new RowProblem('is not a number.');
    const value = Number(plain);
    if (value < min || value > max) throw new RowProblem(`is not between ${min} and ${max}.`);
    return value;
  },
  write: String,
});

export const whole = (range) => ({
  read(cell) {
    if (/[.,]\d{3}$/.test(cell)) throw new RowProblem('may be a fraction or thousands. Write digits only.');
    const value = decimal(range).read(cell);
    if (!Number.isInteger(value)) throw new RowProblem('is not a whole number.');
    return value;
  },
  write: String,
});

const byLooseName = (words) =>
  new Map(words.flatMap((word) => [word, `${word}s`].map((form) => [looseName(form), word])));

/** One of a few words, in any letter case, or in the plural. */
export function oneOf(words) {
  const byName = byLooseName(words);
  return {
    read(cell) {
      const word = byName.get(looseName(cell));
      if (!word) throw new RowProblem(`is not one of ${words.join(', ')}.`);
      return word;
    },
    write: String,
  };
}

const splitList = (cell, separator) =>
  cell
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);

/** Several values of one type in a cell. They are written with a bar between them. */
export const listOf = (type, { separator = LIST_SEPARATOR, limit = LIST_LIMIT } = {}) => ({
  read(cell, options) {
    const items = splitList(cell, separator);
    if (items.length === 0) return undefined;
    if (items.length > limit) throw new RowProblem(`lists more than ${limit} items.`);
    return items.map((item) => {
      try {
        return type.read(item, options);
      } catch (error) {
        if (error instanceof RowProblem && items.length > 1)
          error.message = `holds ${shown(item)}, which ${error.message}`;
        throw error;
      }
    });
  },
  write: (values) => values.map(type.write).join(' | '),
});

const TAGS_BY_NAME = byLooseName(TAGS);

/** The known tags in a cell, in the vocabulary's order, as they are stored. Others go in the report's notes. */
export const tags = {
  hasEntities: true,
  read(cell, { notes } = {}) {
    const given = new Set();
    for (const word of splitList(cell, LIST_SEPARATOR)) {
      const tag = TAGS_BY_NAME.get(word) ?? TAGS_BY_NAME.get(looseName(word));
      if (tag) given.add(tag);
      else if (notes?.unknownTags.size < MOST_UNKNOWN_TAGS) notes.unknownTags.set(looseName(word), word);
    }
    return given.size > 0 ? TAGS.filter((tag) => given.has(tag)) : undefined;
  },
  write: (values) => values.join(' | '),
};
