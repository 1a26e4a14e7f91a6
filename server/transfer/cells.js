import { id } from '../../domain/fields.js';
import { DAY_MS } from '../../domain/limits.js';
import { TAGS } from '../../domain/tags.js';
import { shiftTime } from '../../domain/time.js';
import { readDate } from './dates.js';
import { looseName } from './layout.js';
import { RowProblem, shown } from './problems.js';

// A cell type has `read(cell, options)`, which throws a RowProblem, and `write(value)`, which gives text.

const LIST_LIMIT = 20;
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;
const SPREADSHEET_ERROR = /^#(N\/A|(REF|VALUE|DIV\/0|NUM|NULL|SPILL)!|NAME\?)$/;
const CONTROL_CHARACTER = /[^\t\n\r -\uFFFF]/;
const YES = new Set([
  'yes',
  'y',
  'true',
  't',
  '1',
  'x',
  'on',
  '✓',
  '✔',
  'verified',
  'oui',
  'vrai',
  'ja',
  'wahr',
  'sí',
  'si',
  'verdadero',
]);
const NO = new Set([
  'no',
  'n',
  'false',
  'f',
  '0',
  'off',
  'unverified',
  'non',
  'faux',
  'nein',
  'falsch',
  'falso',
]);

/** An apostrophe keeps a spreadsheet from running a cell as a formula. `readCell` takes exactly one off again. */
export function writeCell({ type }, value) {
  if (value === null || value === undefined) return '';
  const cell = type.write(value);
  return typeof value !== 'number' && FORMULA_START.test(cell) ? `'${cell}` : cell;
}

/** A cell's value, or undefined for an empty cell, which leaves the stored value as it is. */
export function readCell({ name, type }, rawCell, options) {
  const trimmed = rawCell.trim();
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

/** One of a few words, in any letter case, or in the plural. */
export function oneOf(words) {
  const byName = new Map(words.flatMap((word) => [word, `${word}s`].map((form) => [looseName(form), word])));
  return {
    read(cell) {
      const word = byName.get(looseName(cell));
      if (!word) throw new RowProblem(`is not one of ${words.join(', ')}.`);
      return word;
    },
    write: String,
  };
}

/** Several values of one type in a cell. They are written with a bar between them. */
export const listOf = (type, separator = /[|,;\n]/) => ({
  read(cell, options) {
    const items = cell
      .split(separator)
      .map((item) => item.trim())
      .filter(Boolean);
    if (items.length === 0) return undefined;
    if (items.length > LIST_LIMIT) throw new RowProblem(`lists more than ${LIST_LIMIT} items.`);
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

const tagWords = listOf(oneOf(TAGS));

/** Tags come out in the vocabulary's order, as they are stored. */
export const tags = {
  read(cell) {
    const given = tagWords.read(cell);
    return given && TAGS.filter((tag) => given.includes(tag));
  },
  write: tagWords.write,
};
