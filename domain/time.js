import { DAY_MS } from './limits.js';

/** The ISO time that lies `milliseconds` after (or, when negative, before) another. */
export function shiftTime(isoTime, milliseconds) {
  return new Date(Date.parse(isoTime) + milliseconds).toISOString();
}

/** A date with no time of day is stored as midnight UTC, and names that day in every time zone. */
export const isWholeDay = (time) => new Date(time).getTime() % DAY_MS === 0;
