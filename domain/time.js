/** The ISO time that lies `milliseconds` after (or, when negative, before) another. */
export function shiftTime(isoTime, milliseconds) {
  return new Date(Date.parse(isoTime) + milliseconds).toISOString();
}
