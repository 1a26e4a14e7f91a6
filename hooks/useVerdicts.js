import { useQuery } from '@tanstack/react-query';
import { resultOfAnswer, resultOfSaved } from '../domain/scan';
import { catalogCopy } from '../services/catalogCopy/start';
import { useCatalogCopyStore } from '../stores/catalogCopy';

const NOTHING = { matches: [], asOf: null };

/** What the device's copy of the catalog says about these keys, and when the copy was last up to date. */
export function useLocalVerdict(keys = []) {
  const asOf = useCatalogCopyStore((copy) => copy.asOf);
  const { data = NOTHING, isLoading } = useQuery({
    queryKey: ['catalogCopy', keys, asOf],
    queryFn: () => catalogCopy.find(keys),
    enabled: keys.length > 0,
    // The answer from before an update stands until the new one is read.
    placeholderData: (previous, query) =>
      String(query?.queryKey[1]) === String(keys) ? previous : undefined,
    gcTime: 0,
    retry: false,
  });
  return { ...data, isPending: isLoading };
}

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
