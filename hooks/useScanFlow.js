import { router, useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useId, useLayoutEffect, useRef, useState } from 'react';
import { t } from '../i18n';
import { claimScans, endScan, endScanOf } from '../services/scanner/currentScan';
import { recordScan } from '../services/scanner/history';
import { productHref } from '../services/scanner/links';
import { useCurrentScan } from '../stores/scan';
import { haptics } from '../utils/haptics';
import { useAnnouncement } from './useScreen';
import { useHasLasted } from './useTimers';
import { useScanResult } from './useVerdicts';

// An answer this quick opens its screen directly. A card that came and went before it would only flicker.
const INSTANT_MS = 100;

/** Records, buzzes and speaks a scan's result. The server's answer after a saved one is not buzzed again. */
function useFeedback(scan, result) {
  const outcome = result?.outcome === 'loading' ? undefined : result?.outcome;
  const name = result?.listings.length === 1 && result.listings[0].name;
  useAnnouncement(outcome && [t(`scan.outcomes.${outcome}`), name].filter(Boolean).join(': '));

  const buzzedCode = useRef(null);
  const report = useEffectEvent(() => {
    recordScan(scan, result);
    if (buzzedCode.current === scan.code) return;
    buzzedCode.current = scan.code;
    haptics[outcome === 'verified' ? 'success' : 'warning']();
  });
  useEffect(() => {
    if (outcome) report();
  }, [scan, outcome]);
}

/**
 * Takes the current scan to its one screen: Product Detail when there is a product to open, else the sheet.
 * `sheet` holds the result sheet's props.
 */
export function useScanFlow() {
  const scannerId = useId();
  const scan = useCurrentScan((state) => (state.scannerId === scannerId ? state.scan : null));
  const result = useScanResult(scan);
  const pathname = usePathname();
  useFeedback(scan, result);

  const productId = result?.listings.length === 1 ? result.listings[0].productId : undefined;
  const href = productId && productHref(productId);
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
    } else if (pathname !== openedHref.current) return;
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

  return {
    scan,
    result,
    isWaiting,
    sheet: { visible: sheet === 'open', onDismiss: dismiss, onClosed: finishClosing },
  };
}
