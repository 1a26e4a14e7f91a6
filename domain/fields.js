import { z } from 'zod';
import { SYMBOLOGIES, barcodeKeys } from './barcode.js';

// PostgreSQL cannot store NUL, and half a surrogate pair cannot be encoded as UTF-8.
const UNSTORABLE = /[\0\p{Cs}]/u;
const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;
// Anything that leaves a mark. The last two exceptions are the blank braille cell and the null notehead.
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800\u{1d159}]/u;

// Invisible characters stay beside visible ones, since emoji and several scripts are spelled with them.
const trimmed = (value) => (VISIBLE.test(value) ? value.trim() : '');

/** Options for `refine` that make a failure carry one of the API's error codes. */
export const failsAs = (code) => ({ params: { code } });

/** Length as people count it: code points, without the surrounding white space. Invisible text has none. */
export function countCharacters(value) {
  const shown = trimmed(value);
  return shown.length - (shown.match(SURROGATE_PAIRS)?.length ?? 0);
}

/** Text that a person types: trimmed, and limited by `countCharacters`. */
export function text({ min = 1, max }) {
  return z
    .string()
    .overwrite(trimmed)
    .check(({ value: input, issues }) => {
      const length = countCharacters(input);
      const bound = { origin: 'string', inclusive: true, input };
      if (length < min) issues.push({ ...bound, code: 'too_small', minimum: min });
      if (length > max) issues.push({ ...bound, code: 'too_big', maximum: max });
    })
    .refine((value) => !UNSTORABLE.test(value), failsAs('unsupported_text'))
    .meta({ minLength: min, maxLength: max });
}

export const id = z.string().regex(/^[\w-]{1,64}$/);
export const idParams = z.strictObject({ id });
export const timestamp = z.string().meta({ format: 'date-time' });
export const version = z.int32().min(1);
export const region = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/);
export const symbology = z.enum(SYMBOLOGIES);
export const searchText = text({ min: 0, max: 100 });

/** A barcode as scanned or typed. `barcodeKeys` turns it into keys. */
export const barcodeText = z
  .string()
  .max(64)
  .refine((value) => barcodeKeys(value).length > 0, failsAs('invalid_barcode'));

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .refine((value) => z.regexes.email.test(value), failsAs('invalid_email'));

/** A list reply. */
export const pageOf = (item) => z.object({ items: z.array(item), nextCursor: z.string().nullable() });
