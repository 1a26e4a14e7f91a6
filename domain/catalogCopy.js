import { z } from 'zod';
import { QUARTER_HOUR_MS } from './limits.js';
import { isWholeDay } from './time.js';
import { warningSchema } from './warning.js';

/** A larger download waits for the shopper's yes. */
export const AUTOMATIC_DOWNLOAD_BYTES = 5_000_000;

// A withdrawn badge has a letter for each reason. An app that does not know a letter reads it as unverified.
const LETTERS = { verified: 'v', unverified: 'u', badgeWithdrawn: 'b', withdrawn: 'w', removed: 'r' };
const REASON_LETTERS = { counterfeit_reports: 'c', formula_changed: 'f', listing_error: 'e', recall: 'x' };
const invert = (table) => Object.fromEntries(Object.entries(table).map(([name, letter]) => [letter, name]));
const [VERDICTS, REASONS] = [LETTERS, REASON_LETTERS].map(invert);

export const copyPlanSchema = z.object({
  catalogId: z
    .string()
    .describe('Changes when the catalog is restored or replaced, which voids earlier revisions.'),
  since: z.number().describe('The revision to ask for changes since: 0 when the whole catalog is needed.'),
  revision: z.number().describe('The revision that the copy is at once those changes are applied.'),
  count: z.number(),
  estimatedBytes: z.number(),
});

/** Changes in key order, by column, which compresses far better than by record. */
export const changePageSchema = z.object({
  catalogId: z.string(),
  revision: z.number().describe('The revision at which this page was read.'),
  keySteps: z.array(z.number()).describe('Each key as a number, less the key before it.'),
  verdicts: z
    .string()
    .describe(
      'A letter each: v verified, u unverified, w listing withdrawn, r removed, and b badge withdrawn, or by its reason c counterfeit reports, f formula changed, e listing error, x recall.',
    ),
  verifiedAt: z
    .array(z.number())
    .describe('When the badge was given or withdrawn: quarter hours since 1970, or 0.'),
  names: z.array(z.string()),
  brands: z.array(z.string()),
  warnings: z.array(z.array(warningSchema)).optional().describe('Only in the feed of warned barcodes.'),
  nextCursor: z.string().nullable(),
});

// Every time zone is a whole number of these from UTC, so a badge shows the same day as on the server.
function toQuarterHours(time) {
  if (!time) return 0;
  const quarters = Math.floor(Date.parse(time) / QUARTER_HOUR_MS);
  // A moment just past midnight UTC must not round down to the time that stands for a whole day.
  return isWholeDay(quarters * QUARTER_HOUR_MS) && !isWholeDay(time) ? quarters + 1 : quarters;
}

/** Packs changes, as `summaryOf` gives them and sorted by barcode, into a page's columns. */
export function packChanges(changes) {
  return {
    keySteps: changes.map(({ barcode }, index) => Number(barcode) - Number(changes[index - 1]?.barcode ?? 0)),
    verdicts: changes.map(({ verdict, reason }) => REASON_LETTERS[reason] ?? LETTERS[verdict]).join(''),
    verifiedAt: changes.map(({ decidedAt }) => toQuarterHours(decidedAt)),
    names: changes.map(({ name }) => name),
    brands: changes.map(({ brand }) => brand),
  };
}

const oneField = (text) => text.replace(/[\t\n]/g, ' ');

/** A page's changes as `{ key, line }`, where `line` is how the device stores the record, or null for a removal. */
export function unpackChanges({ keySteps, verdicts, verifiedAt, names, brands, warnings }) {
  let number = 0;
  return keySteps.map((step, index) => {
    number += step;
    const key = String(number).padStart(13, '0');
    if (verdicts[index] === LETTERS.removed) return { key, line: null };
    const fields = [key, verdicts[index], verifiedAt[index], oneField(names[index]), oneField(brands[index])];
    if (warnings) fields.push(JSON.stringify(warnings[index]));
    return { key, line: fields.join('\t') };
  });
}

export const keyOfLine = (line) => line.slice(0, 13);

/** The listing in a stored line. A verdict that this release does not know counts as unverified. */
export function listingOfLine(line) {
  const [barcode, letter, quarterHours, name, brand, warnings] = line.split('\t');
  const reason = REASONS[letter];
  return {
    barcode,
    verdict: reason ? 'badgeWithdrawn' : (VERDICTS[letter] ?? 'unverified'),
    decidedAt: quarterHours > 0 ? new Date(quarterHours * QUARTER_HOUR_MS).toISOString() : null,
    reason,
    name,
    brand,
    warnings: warnings && JSON.parse(warnings),
  };
}
