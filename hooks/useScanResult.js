import { resultOfAnswer, resultOfSaved } from '../domain/scan';
import { useLocalVerdict } from './useLocalVerdict';

/** The catalog copy's `listings` for some keys, each with the copy's `asOf` in milliseconds. */
export function useCopiedListings(keys) {
  const { matches, asOf, isPending } = useLocalVerdict(keys);
  return { listings: matches.map((match) => ({ ...match, asOf: new Date(asOf).getTime() })), isPending };
}

/** The best `{ outcome, listings }` so far for a scan, or null without one. */
export function useScanResult(scan) {
  const copy = useCopiedListings(scan?.code.keys ?? []);
  if (!scan) return null;
  if (scan.products) return resultOfAnswer(scan.products);
  // The copy may know that a cached badge has since been withdrawn.
  if (copy.isPending) return { outcome: 'loading', listings: [] };
  return resultOfSaved({ ...scan, keys: scan.code.keys, copied: copy.listings });
}
