import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { t } from '../i18n';

const MINUTE_MS = 60_000;

/** "6 Jan 2027", in the device's time zone. Each function takes an ISO string, a Date or milliseconds. */
export const formatDate = (time) => format(new Date(time), 'd MMM yyyy');

/** "6 Jan 2027, 14:05" */
export const formatDateTime = (time) => format(new Date(time), 'd MMM yyyy, HH:mm');

/** "3 hours ago". A time ahead of the device's clock reads "just now". */
export function formatAge(time, now = Date.now()) {
  const then = new Date(time);
  if (now - then < MINUTE_MS) return t('common.justNow');
  return formatDistanceStrict(then, now, { addSuffix: true, roundingMethod: 'floor' });
}
