/** Raising this needs a step in services/upgrades.js for whatever changes shape. */
export const FORMAT_VERSION = 2;

/** The text kept on the device for a value. */
export function wrapStored(value) {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/**
 * The value inside stored text, or null when the text is missing, damaged, from a format after `newestFormat`, or does
 * not fit `schema`. A value whose shape has not changed is read as it is, whichever earlier format wrote it.
 */
export function unwrapStored(text, schema, newestFormat = FORMAT_VERSION) {
  try {
    const { version, value } = JSON.parse(text);
    return version <= newestFormat ? schema.parse(value) : null;
  } catch {
    return null;
  }
}
