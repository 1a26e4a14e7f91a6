export const JSON_LIMIT_BYTES = 100_000;
export const PHOTO_LIMIT_BYTES = 15 * 1024 * 1024;
export const PHOTO_LIMIT_PIXELS = 50_000_000;
/** The longest side of a stored photo, which keeps an ingredient list legible. */
export const PHOTO_SIDE_PIXELS = 2000;
export const PAGE_LIMIT = 100;
export const OPEN_REQUEST_LIMIT = 50;

export const MINUTE_MS = 60_000;
export const QUARTER_HOUR_MS = 15 * MINUTE_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const SESSION_IDLE_MS = 30 * DAY_MS;
/** A queued write older than this waits for the user to confirm it, well before its receipt could expire. */
export const WRITE_STALE_MS = 30 * DAY_MS;
export const RECEIPT_LIFETIME_MS = 60 * DAY_MS;

/** A button that appears under the finger waits this long, so that the second half of a double tap misses it. */
export const DOUBLE_TAP_MS = 600;
