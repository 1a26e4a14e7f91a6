import { z } from 'zod';
import { PAGE_LIMIT } from '../../domain/limits.js';
import { Refusal } from '../errors.js';

const DEFAULT_PAGE_SIZE = 20;
const CURSOR_TYPES = {
  text: z.string().refine((value) => !value.includes('\0')),
  integer: z.int32(),
  number: z.number(),
};

/** Query fields of every paged list. */
export const pageFields = {
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(PAGE_LIMIT).default(DEFAULT_PAGE_SIZE),
};
export const pageQuery = z.strictObject(pageFields);

const fieldOf = (column) => column.split('.').at(-1);

/** The sort values inside a cursor, checked against `by`: column names with 'text', 'integer' or 'number'. */
export function readCursor(cursor, by) {
  const values = z.tuple(Object.values(by).map((type) => CURSOR_TYPES[type]));
  try {
    return values.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid_input', { message: 'cursor: not one that this list gave out' });
  }
}

/** Sorts a query by the columns of `by` and starts it after the cursor, at a cost that does not grow with depth. */
export function afterCursor(query, { by, direction = 'desc', cursor }) {
  const columns = Object.keys(by);
  const sorted = columns.reduce((partial, column) => partial.orderBy(column, direction), query);
  if (!cursor) return sorted;
  const values = readCursor(cursor, by);
  return sorted.where((where) =>
    where(where.refTuple(...columns), direction === 'desc' ? '<' : '>', where.tuple(...values)),
  );
}

/** A page from sorted rows, of which one more than `limit` was asked for. */
export function toPage(rows, { by, limit }) {
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return { items, nextCursor: null };
  const values = Object.keys(by).map((column) => items.at(-1)[fieldOf(column)]);
  return { items, nextCursor: Buffer.from(JSON.stringify(values)).toString('base64url') };
}

/** One page of a query. The columns of `by` must be selected, and together be unique. */
export async function paginate(query, { by, direction, cursor, limit }, present = (row) => row) {
  const rows = await afterCursor(query, { by, direction, cursor })
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, { by, limit });
  return { items: items.map((row) => present(row)), nextCursor };
}
