import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { forShoppers } from '../domain/product';
import { codeOfEntry, isNewResult } from '../domain/scanHistory';
import { describeCode } from '../domain/scannedCode';
import { verdictOf } from '../domain/verdict';
import { reviseEntry } from '../services/scanner/history';
import { findCachedProduct, productSpec } from '../services/scanner/products';
import { useCurrentScan, useScanHistory } from '../stores/scan';
import { useApiQuery, useOnline } from './useApi';
import { useListing } from './useVerdicts';

/**
 * One product. Any cached copy, from a list too, shows at once, and it is read again whenever its screen comes into
 * view. `hasJustArrived` spares the first of those reads.
 */
export function useProduct(id, { hasJustArrived = false } = {}) {
  const cached = useMemo(() => findCachedProduct(id), [id]);
  const query = useApiQuery({
    ...productSpec(id),
    initialData: cached?.product,
    initialDataUpdatedAt: cached?.asOf,
  });
  const { refetch } = query;
  const isSpared = useRef(hasJustArrived);
  useFocusEffect(
    useCallback(() => {
      if (!isSpared.current) refetch({ cancelRefetch: false });
      isSpared.current = false;
    }, [refetch]),
  );
  return query;
}

function freshnessOf({ query, scan, isOnline }) {
  if (query.isFetching) return 'checking';
  if (query.isError || !isOnline) return 'saved';
  return query.isFetchedAfterMount || scan?.isAnswered ? 'confirmed' : 'checking';
}

/**
 * What a product's page shows. Opened for a scanned `barcode`, it gives that barcode's verdict, and the `code` as the
 * pack printed it. `freshness` is `confirmed` by the server on this visit, `checking`, or `saved` when that failed.
 */
export function useProductPage(id, barcode) {
  const scan = useCurrentScan((state) => (state.scan?.code.keys.includes(barcode) ? state.scan : null));
  const entry = useScanHistory(
    ({ entries }) => barcode && entries.find((one) => codeOfEntry(one).keys.includes(barcode)),
  );
  const query = useProduct(id, { hasJustArrived: scan?.isAnswered });
  const freshness = freshnessOf({ query, scan, isOnline: useOnline() });
  const believed = useListing(query.data, barcode);

  const { data } = query;
  const hasLeft = freshness === 'confirmed' && Boolean(barcode) && data?.barcodes.includes(barcode) === false;
  const isOfAnother = !data && believed?.productId !== id;
  const listing = believed &&
    !isOfAnother && {
      ...believed,
      ...(hasLeft && { verdict: 'unlisted', warnings: data.warnings }),
      isBehind: believed.isBehind && freshness !== 'confirmed',
    };

  const verdict = listing?.verdict;
  useEffect(() => {
    if (entry && verdict && isNewResult(entry, verdict)) reviseEntry(entry, { outcome: verdict });
  }, [entry, verdict]);

  // The copy has learnt of a change while the page was open, so the details are old too.
  const isOutdated =
    freshness === 'confirmed' && Boolean(data && verdict) && !hasLeft && verdict !== verdictOf(data);
  const readAgain = useEffectEvent(() => isOutdated && query.refetch());
  useEffect(() => void readAgain(), [verdict]);

  const product = useMemo(
    () => data && forShoppers({ ...data, withdrawn: verdict === 'withdrawn' || data.withdrawn }),
    [data, verdict],
  );
  const scanned = scan?.code ?? (entry && codeOfEntry(entry));
  const code = scanned || (listing && describeCode(listing.barcode));
  return { query, product, listing, code, freshness, isFromScanner: Boolean(scan) };
}
