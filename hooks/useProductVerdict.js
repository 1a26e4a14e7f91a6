import { useEffect, useMemo } from 'react';
import { describeCode, listingOf } from '../domain/scan';
import { noteProductSeen } from '../services/scanner/history';
import { useCurrentScan, useScanHistory } from '../stores/scan';
import { useCopiedListings } from './useScanResult';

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
