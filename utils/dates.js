import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { MINUTE_MS } from '../domain/limits';
import { isWholeDay } from '../domain/time';
import { t } from '../i18n';

/**
 * "6 Jan 2027": the day of a moment in the device's time zone, or a whole day as it was given.
 * Each function takes an ISO string, a Date or milliseconds.
 */
export function formatDate(time) {
  const date = new Date(time);
  const day = isWholeDay(time)
    ? new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate())
    : date;
  return format(day, 'd MMM yyyy');
}

/** Today in the device's time zone, as "2027-01-06". */
export const today = () => format(new Date(), 'yyyy-MM-dd');

/** "6 Jan 2027, 14:05" */
export const formatDateTime = (time) => format(new Date(time), 'd MMM yyyy, HH:mm');

/** "3 hours ago". A time ahead of the device's clock reads "just now". */
export function formatAge(time, now = Date.now()) {
  const then = new Date(time);
  if (now - then < MINUTE_MS) return t('common.justNow');
  return formatDistanceStrict(then, now, { addSuffix: true, roundingMethod: 'floor' });
}
