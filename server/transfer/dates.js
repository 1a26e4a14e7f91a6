import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { RowProblem } from './problems.js';

const NUMERIC_PATTERNS = { dmy: 'd/M/', mdy: 'M/d/' };
const DATE_ORDERS = Object.keys(NUMERIC_PATTERNS);

const PLAIN_PATTERNS = [
  'yyyy/M/d',
  'd/MMMM/yyyy',
  'MMMM/d/yyyy',
  'do/MMMM/yyyy',
  'MMMM/do/yyyy',
  'yyyy/MMMM/d',
];
const ISO_DATE = /^\d{4}-\d\d-\d\d$/;
const DATE_AND_TIME =
  /^(.+?)(?:(?:T|,? )(\d{1,2})(:\d\d(?::\d\d(?:\.\d+)?)?) ?([ap]m)? ?(?:Z|UTC|GMT)?([+-]\d\d(?::?\d\d)?)?)?$/i;
// Two-digit years fall within fifty years of this date.
const CENTURY_ANCHOR = new Date(2020, 0, 1);
const twoDigits = (number) => String(number).padStart(2, '0');

/** Every day that the text can mean, as YYYY-MM-DD. */
function possibleDays(text, dateOrder) {
  if (ISO_DATE.test(text)) return [text];
  const slashed = text.replace(/[\s,./-]+/g, '/');
  const hasFullYear = /\d{4}/.test(slashed);
  const year = hasFullYear ? 'yyyy' : 'yy';
  // With a two-digit year even 14/03/26 has two readings, so the order must be given.
  const orders = dateOrder ? [dateOrder] : hasFullYear ? DATE_ORDERS : [];
  const patterns = [
    ...(hasFullYear ? PLAIN_PATTERNS : ['d/MMMM/yy']),
    ...orders.map((order) => NUMERIC_PATTERNS[order] + year),
  ];
  const days = patterns
    .map((pattern) => parse(slashed, pattern, CENTURY_ANCHOR))
    .filter((date) => isValid(date) && date.getFullYear() >= 1900)
    .map((date) => `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`);
  return [...new Set(days)];
}

/** The ISO time of a date as spreadsheets spell it. With no zone it is UTC, whatever the machine's zone. */
export function readDate(cell, { dateOrder } = {}) {
  const [, day, hour = '0', rest = ':00', half, offset = 'Z'] = cell
    .replace(/\s+/g, ' ')
    .match(DATE_AND_TIME);
  const days = possibleDays(day, dateOrder);
  if (days.length > 1 || (days.length === 0 && !dateOrder && /^\d\d?\D\d\d?\D\d\d$/.test(day))) {
    throw new RowProblem(
      'can be read as more than one date. Write it as YYYY-MM-DD, or pass --date-order dmy or mdy.',
    );
  }
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'pm' ? 12 : 0) : hour;
  const moment = parseISO(`${days[0]}T${twoDigits(hours)}${rest}${offset}`);
  if (isValid(moment)) return moment.toISOString();
  if (/^\d{5}([.,]\d+)?$/.test(cell)) {
    throw new RowProblem(
      "is a spreadsheet's serial number. Format the column as a date, such as 2026-03-14.",
    );
  }
  throw new RowProblem('is not a date. Write it as YYYY-MM-DD.');
}
