import { english } from './english';

/**
 * The sentence for a dotted key, with its `{placeholders}` filled in.
 * A message written as `{ one, other }` follows `values.count`.
 */
export function t(key, values = {}) {
  const found = key.split('.').reduce((branch, part) => branch?.[part], english);
  const message = typeof found === 'object' ? found[values.count === 1 ? 'one' : 'other'] : found;
  if (message === undefined) throw new Error(`No message for "${key}"`);
  return message.replace(/\{(\w+)\}/g, (_, name) => values[name]);
}

/** What to tell the user about a failed call. A newer server may send a code that this app does not know. */
export function describeError(error) {
  return english.errors[error?.code] ?? english.errors.internal;
}
