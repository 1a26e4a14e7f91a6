import { router, useFocusEffect, useLocalSearchParams, usePathname } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useId, useLayoutEffect, useRef, useState } from 'react';
import { hasExpired } from '../domain/gs1';
import { resultOfScan, soleListing } from '../domain/scan';
import { describeCode } from '../domain/scannedCode';
import { headlineOf } from '../domain/verdict';
import { t } from '../i18n';
import { claimScans, endScan, endScanOf, startScan } from '../services/scanner/currentScan';
import { recordScan } from '../services/scanner/history';
import { useCurrentScan } from '../stores/scan';
import { today } from '../utils/dates';
import { haptics } from '../utils/haptics';
import { listingHref } from '../utils/navigation';
import { useAnnouncement } from './useScreen';
import { useHasLasted } from './useTimers';
import { useListings } from './useVerdicts';

// An answer this quick opens its screen directly. A card that came and went before it would only flicker.
const INSTANT_MS = 100;

// What to say of a result, and how it should feel in the hand.
function feedbackOf({ code }, { outcome, listings }) {
  const listing = soleListing({ listings });
  const headline = listing ? headlineOf(listing) : outcome;
  const isExpired = Boolean(code.pack) && hasExpired(code.pack, today());
  const sentences = [
    [t(`verdict.titles.${headline}`), listing?.name].filter(Boolean).join(': '),
    listing?.warnings[0]?.text,
    isExpired && t('verdict.pack.expired'),
  ];
  const isWarned = listings.some(({ warnings }) => warnings.length > 0);
  const calmHaptic = headline === 'verified' && !isExpired ? 'success' : 'warning';
  return { speech: sentences.filter(Boolean).join('. '), haptic: isWarned ? 'alarm' : calmHaptic };
}

/** Records, buzzes and speaks a scan's result. The server's answer after a saved one buzzes again only if it is worse. */
function useFeedback(scan, result) {
  const { speech, haptic } = result && result.outcome !== 'loading' ? feedbackOf(scan, result) : {};
  useAnnouncement(speech);

  const buzzed = useRef({});
  const report = useEffectEvent(() => {
    recordScan(scan, result);
    const { scannedAt, haptic: before } = buzzed.current;
    if (scannedAt === scan.scannedAt && (haptic === before || haptic === 'success' || before === 'alarm'))
      return;
    buzzed.current = { scannedAt: scan.scannedAt, haptic };
    haptics[haptic]();
  });
  useEffect(() => {
    if (speech) report();
  }, [scan, speech]);
}

/**
 * Takes the current scan to its one screen: Product Detail when there is a product to open, else the sheet.
 * `sheet` holds the result sheet's props.
 */
export function useScanFlow() {
  const scannerId = useId();
  const scan = useCurrentScan((state) => (state.scannerId === scannerId ? state.scan : null));
  const believed = useListings(scan?.code.keys ?? []);
  const result = scan && (believed ? resultOfScan(scan, believed) : { outcome: 'loading', listings: [] });
  const pathname = usePathname();
  useFeedback(scan, result);

  const listing = result ? soleListing(result) : undefined;
  const href = listing?.productId && listingHref(listing);
  const needsSheet = Boolean(scan) && !href && !scan.isChecking && result.outcome !== 'loading';

  // Once open, the sheet stays through retries and corrections, and must have left before a screen opens.
  const [sheet, setSheet] = useState('closed');
  if (sheet === 'closed' && needsSheet && pathname === '/scan') setSheet('open');
  if (sheet === 'open' && (href || !scan)) setSheet('givingWay');
  const isWaiting = useHasLasted(Boolean(scan) && sheet === 'closed' && !href, INSTANT_MS);
  const afterDismissal = useRef(null);

  function dismiss(next) {
    afterDismissal.current = next;
    setSheet('dismissing');
  }

  function finishClosing() {
    setSheet('closed');
    if (sheet !== 'dismissing') return;
    endScan();
    afterDismissal.current?.();
  }

  // The server can contradict a product that was opened from the cache, if the shopper is still looking at it.
  const openedHref = useRef(null);
  const follow = useEffectEvent(() => {
    if (href === openedHref.current) return;
    if (!openedHref.current) {
      if (href) router.push(href);
    } else if (pathname !== openedHref.current.split('?')[0]) return;
    else if (href) router.replace(href);
    else router.back();
    openedHref.current = href ?? null;
  });
  useLayoutEffect(() => {
    if (sheet === 'closed' && (href || needsSheet)) follow();
  }, [href, needsSheet, sheet]);

  // A scan outlives the Scanner's focus only while its product is open.
  useFocusEffect(
    useCallback(() => {
      claimScans(scannerId);
      if (openedHref.current) endScan();
      openedHref.current = null;
      return () => {
        if (!openedHref.current) endScanOf(scannerId);
      };
    }, [scannerId]),
  );
  useEffect(() => () => endScanOf(scannerId), [scannerId]);

  // The history links here to check a code again. The link is used up, so that it works a second time.
  const { revisit, symbology } = useLocalSearchParams();
  useFocusEffect(
    useCallback(() => {
      const code = revisit && describeCode(String(revisit), symbology);
      if (!code) return;
      router.setParams({ revisit: undefined, symbology: undefined });
      startScan(code, { isRevisit: true });
    }, [revisit, symbology]),
  );

  return {
    scan,
    result,
    isWaiting,
    sheet: { visible: sheet === 'open', onDismiss: dismiss, onClosed: finishClosing },
  };
}
