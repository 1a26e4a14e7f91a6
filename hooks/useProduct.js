import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import { listingOf } from '../domain/scan';
import { describeCode } from '../domain/scannedCode';
import { noteProductSeen } from '../services/scanner/history';
import { findCachedProduct, productSpec, refreshProduct } from '../services/scanner/products';
import { useCurrentScan, useScanHistory } from '../stores/scan';
import { useApiQuery } from './useApi';
import { useCopiedListings } from './useVerdicts';

/** One product. Any cached copy, from a list too, shows at once and is refreshed behind. */
export function useProduct(id) {
  const cached = useMemo(() => findCachedProduct((product) => product.id === id), [id]);
  const query = useApiQuery({
    ...productSpec(id),
    initialData: cached?.product,
    initialDataUpdatedAt: cached?.asOf,
  });
  useFocusEffect(useCallback(() => refreshProduct(id), [id]));
  return query;
}

// A key alone cannot tell that a pack prints UPC-E, or which of a product's barcodes it carries.
function useScannedCode(product) {
  const scanned = useScanHistory(({ entries }) => entries.find(({ productId }) => productId === product?.id));
  const current = useCurrentScan(({ scan }) =>
    scan?.code.keys.includes(product?.barcode) ? scan.code : null,
  );
  if (!product) return null;
  const { digits = product.barcode, symbology } = current ?? scanned ?? {};
  return describeCode(digits, symbology);
}

/**
 * What Product Detail shows of a `useProduct` query: `{ product, listing, code }`, or null without data.
 * Where the catalog copy is newer than the cached product and disagrees with it, the copy's verdict stands.
 */
export function useProductVerdict({ data, dataUpdatedAt }) {
  const code = useScannedCode(data);
  const [copied] = useCopiedListings(data ? [data.barcode] : []).listings;
  const isOverruled =
    Boolean(data) && copied?.asOf > dataUpdatedAt && copied.verdict !== listingOf(data).verdict;
  const { verdict, verifiedAt, asOf } = isOverruled ? copied : {};

  const product = useMemo(() => {
    if (!verdict) return data;
    return { ...data, withdrawn: verdict === 'withdrawn', verified: verdict === 'verified', verifiedAt };
  }, [data, verdict, verifiedAt]);

  useEffect(() => {
    if (product) noteProductSeen(product);
  }, [product]);

  return product ? { product, listing: { ...listingOf(product), asOf }, code } : null;
}
