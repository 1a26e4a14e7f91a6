import { isListed, isSameProduct } from './verdict.js';

// A result is `{ outcome, listings }`. Its outcome is the verdict of its one listing, `ambiguous` with two, and with none
// `loading`, `notFound`, `unlisted` (it was listed once), `unreachable` (no answer yet) or `unknown`.

function resultOf(believed, whenNone) {
  const [first, second] = believed.filter(isListed);
  const listings = [first, second && isSameProduct(first, second) ? null : second].filter(Boolean);
  return { outcome: listings.length > 1 ? 'ambiguous' : (first?.verdict ?? whenNone), listings };
}

/** A scan's result, from what the device believes about each of its keys. Only the server can say "not found". */
export function resultOfScan({ isAnswered, hasFailed }, believed) {
  if (isAnswered) return resultOf(believed, 'notFound');
  // With two readings, the one that this device knows may not be the pack in hand.
  if (!hasFailed) return resultOf(believed.length > 1 ? [] : believed, 'loading');
  const wasListed = believed.some(({ verdict, name }) => verdict === 'unlisted' && name);
  return resultOf(believed, wasListed ? 'unlisted' : 'unreachable');
}

/** The present result of an entry in the scan history. */
export function resultOfEntry({ name, isWaiting }, believed) {
  const isAbsent = believed.every(({ verdict }) => verdict === 'notFound' || verdict === 'unlisted');
  if (isAbsent && name) return resultOf(believed, 'unlisted');
  if (isWaiting) return resultOf(believed, 'unreachable');
  return resultOf(believed, isAbsent ? 'notFound' : 'unknown');
}

/** A result's listing, when it has exactly one. */
export const soleListing = ({ listings }) => (listings.length === 1 ? listings[0] : undefined);
