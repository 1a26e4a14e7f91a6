import { useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { codeOfEntry } from '../domain/scanHistory';
import { believe, isNewer, listingFor } from '../domain/verdict';
import { stretchAt } from '../services/catalogCopy/createCatalogCopy';
import { verdicts } from '../services/verdicts';
import { useScanHistory } from '../stores/scan';
import { useVerdictStore } from '../stores/verdicts';
import { useSavedBarcodes } from './useFavorites';

// The copies are files, so they are read through React Query. The answer from before an update stands for the
// moment that it takes to read the new one.
function useDeviceRead({ name, keys, version, read }) {
  return useQuery({
    queryKey: [name, String(keys), version],
    queryFn: () => read(keys),
    enabled: keys.length > 0,
    placeholderData: (previous, query) => (query?.queryKey[1] === String(keys) ? previous : undefined),
    staleTime: Infinity,
    gcTime: 0,
  }).data;
}

/** The listing that the device believes for each of these keys, or null for the moment that it takes to find out. */
export function useListings(keys) {
  const latest = useVerdictStore((state) => state.latest);
  const heard = useVerdictStore(useShallow((state) => keys.map((key) => state.heard[key])));
  const version = useVerdictStore(({ catalog, warned }) =>
    JSON.stringify(keys.flatMap((key) => [stretchAt(catalog, key), stretchAt(warned, key)])),
  );
  const records = useDeviceRead({ name: 'copied', keys, version, read: verdicts.readCopies });

  // No copy can be newer than a reply with the latest stamp, so there is no need to wait for them.
  const isCurrent = (listing) => listing?.warnings && !(latest && isNewer(latest, listing.stamp));
  if (!records && !heard.every(isCurrent)) return null;
  return keys.map((barcode, index) => believe({ barcode, ...records?.[index], heard: heard[index], latest }));
}

/**
 * The listing to show with a product, or null while it is being found. A product's own `verified` is only as new as the
 * reply that brought it, so every badge comes from here.
 */
export function useListing(product, barcode = product?.barcode) {
  const [listing] = useListings(barcode ? [barcode] : []) ?? [];
  return listing ? (product ? listingFor(product, listing) : listing) : null;
}

// A warning that staff have widened or reworded is news again.
const nameOf = ({ id, kind, text, batches }) => JSON.stringify([id, kind, text, batches]);

/**
 * The products that the shopper scanned or saved and that now have a warning, each with the `names` that dismiss it.
 * It is worked out on the device, so the server never learns what was scanned.
 */
export function useWarningNews() {
  const { entries, dismissed } = useScanHistory();
  const keys = [...new Set([...entries.flatMap((entry) => codeOfEntry(entry).keys), ...useSavedBarcodes()])];
  const version = useVerdictStore(({ warned, heard }) =>
    JSON.stringify([warned.stretches, keys.map((key) => heard[key]?.warnings?.length && heard[key].stamp)]),
  );
  const listings = useDeviceRead({ name: 'warned', keys, version, read: verdicts.findWarned }) ?? [];
  const news = listings.map((listing) => ({ listing, names: listing.warnings.map(nameOf) }));
  const onceEach = new Map(news.map((item) => [String(item.names), item]));
  return [...onceEach.values()].filter(({ names }) => names.some((name) => !dismissed.includes(name)));
}
