/** Why one row cannot be imported. The other rows still load. */
export class RowProblem extends Error {}

export const SAVE_AS_UTF8 = 'Save the file as "CSV UTF-8".';

/** A cell as a message shows it: on one line, short, and with nothing that a terminal would act on. */
export function shown(cell) {
  return JSON.stringify(cell.length > 60 ? `${cell.slice(0, 57)}...` : cell);
}

/** Notes a RowProblem on its row. Any other error is a fault, and goes on. */
export function noteProblem(row, error) {
  if (!(error instanceof RowProblem)) throw error;
  row.problem = error.message;
}
