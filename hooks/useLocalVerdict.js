import { useQuery } from '@tanstack/react-query';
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
