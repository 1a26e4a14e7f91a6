import { OperatorError } from '../errors.js';

const MEGABYTE = 1024 * 1024;

/** Why one row cannot be imported. The other rows still load. */
export class RowProblem extends Error {}

/** Why a sound row is left out, since it would undo what staff decided. */
export class RowSkipped extends RowProblem {}

export const ENCODING_ADVICE =
  'Name the file\'s encoding, as in --encoding windows-1252, or save it as "CSV UTF-8".';

export const ROW_LIMIT_BYTES = 2 * MEGABYTE;

/** Refuses a gzip file or workbook that unpacks to too many bytes. No real catalog packs 200 to 1. */
export function assertUnpackable({ unpacked, packed }) {
  if (unpacked > 4096 * MEGABYTE || unpacked > Math.max(16 * MEGABYTE, 200 * packed)) {
    throw new OperatorError(
      'The file unpacks to over 4 GB, or to over 200 times its size. Import it as plain text, which has no limit.',
    );
  }
}

/** A cell as a message shows it: on one line, short, and with nothing that a terminal would act on. */
export function shown(cell) {
  return JSON.stringify(cell.length > 60 ? `${cell.slice(0, 57)}...` : cell);
}

/** Notes a RowProblem on its row. Any other error is a fault, and goes on. */
export function noteProblem(row, error) {
  if (!(error instanceof RowProblem)) throw error;
  row.problem = error.message;
}
