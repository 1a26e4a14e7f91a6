const FORMAT_VERSION = 1;

/** The text kept on the device for a value. The version lets a later release migrate it. */
export function wrapStored(value) {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** The value inside stored text, or null when the text is missing, damaged or does not fit `schema`. */
export function unwrapStored(text, schema) {
  try {
    const { version, value } = JSON.parse(text);
    return version === FORMAT_VERSION ? schema.parse(value) : null;
  } catch {
    return null;
  }
}
