import { shown } from './problems.js';

const NAMES_SHOWN = 30;

const UNVERIFIED_ADVICE = {
  products: 'They scan as "Unverified" until staff or a verified column say otherwise.',
  sellers: 'The app lists a seller only when its verified column says yes.',
};

function listNames(names) {
  const more = names.length - NAMES_SHOWN;
  return names.slice(0, NAMES_SHOWN).map(shown).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

/** What an import collects for its report, beside the counts. The maps hold each name under its loose form. */
export const emptyNotes = () => ({
  newCategories: new Map(),
  unknownTags: new Map(),
  unverified: 0,
  newProducts: 0,
  withoutBarcode: 0,
  missingMedia: 0,
  insecureMedia: 0,
  webmVideos: 0,
});

/** The lines that close an import, the counts last. */
export function describeImport({ counts, notes }, { kindName, table, dryRun }) {
  const { remarks, barcodeHeading, ignored } = table;
  const newCategories = [...notes.newCategories.values()];
  const tally = Object.entries(counts).map(([outcome, count]) => `${count} ${outcome}`);
  return [
    ...remarks,
    barcodeHeading && `Barcodes were read from the column ${shown(barcodeHeading)}.`,
    ignored.length > 0 && `Columns not used: ${listNames(ignored)}.`,
    newCategories.length > 0 &&
      `${dryRun ? 'Categories to create' : 'Categories created'}, of kind "other": ${listNames(newCategories)}.`,
    notes.unknownTags.size > 0 &&
      `Tags left out, since the app does not know them: ${listNames([...notes.unknownTags.values()])}.`,
    notes.unverified > 0 &&
      `New ${kindName} that are not verified: ${notes.unverified}. ${UNVERIFIED_ADVICE[kindName]}`,
    notes.newProducts > 0 &&
      `New unverified products, for barcodes that were not listed: ${notes.newProducts}.`,
    notes.insecureMedia > 0 &&
      `Media addresses that start with http://: ${notes.insecureMedia}. Release builds of the app cannot load them. Give https:// addresses or files.`,
    notes.webmVideos > 0 && `WebM videos: ${notes.webmVideos}. iOS cannot play them. Give MP4.`,
    notes.missingMedia > 0 &&
      `Media addresses that this server does not hold: ${notes.missingMedia}. To move media between servers, use backup and restore.`,
    `${dryRun ? 'Dry run of' : 'Imported'} ${kindName}: ${tally.join(', ')}.${dryRun ? ' Nothing was written.' : ''}`,
  ].filter(Boolean);
}
