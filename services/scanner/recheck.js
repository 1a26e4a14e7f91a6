import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { resultOfAnswer } from '../../domain/scan';
import { describeCode } from '../../domain/scannedCode';
import { summarizeResult } from '../../domain/scanHistory';
import { t } from '../../i18n';
import { useScanHistory } from '../../stores/scan';
import { showToast } from '../../stores/toast';
import { onWake } from '../connection';
import { currentScan, retryScan } from './currentScan';
import { loadHistory, settleScan } from './history';
import { entryHref } from './links';
import { lookUp } from './products';

// A failing server or a captive portal recovers without any network event, so waiting scans are also polled.
const FIRST_DELAY_MS = 10_000;
const LONGEST_DELAY_MS = 5 * 60_000;

const waitingEntries = () => useScanHistory.getState().entries.filter(({ isWaiting }) => isWaiting);

function tellShopper(changed) {
  const [entry] = changed;
  const message = t('scan.rechecked', {
    count: changed.length,
    subject: entry.name ?? entry.digits,
    outcome: t(`scan.outcomes.${entry.outcome}`),
  });
  const href = changed.length === 1 ? entryHref(entry) : '/history';
  showToast(message, { action: { label: t('scan.view'), onPress: () => router.navigate(href) } });
}

async function checkWaitingScans() {
  retryScan();
  const changed = [];
  for (const entry of waitingEntries()) {
    if (entry.digits === currentScan()?.code.digits) continue;
    const products = await lookUp(describeCode(entry.digits, entry.symbology)).catch(() => null);
    if (!products) break;
    const result = resultOfAnswer(products);
    const isUnseen = result.outcome !== entry.outcome;
    await settleScan(entry.digits, { result, isUnseen });
    if (isUnseen) changed.push({ ...entry, ...summarizeResult(result) });
  }
  if (changed.length > 0) tellShopper(changed);
}

/** Checks the scans that the server has not answered, whenever it may be back. Answers a function that stops. */
export function startRechecking() {
  let delayMs = FIRST_DELAY_MS;
  let timer = null;
  let running = loadHistory();
  let isStopped = false;

  function checkSoon() {
    if (isStopped || timer !== null) return;
    if (waitingEntries().length === 0) delayMs = FIRST_DELAY_MS;
    else timer = setTimeout(() => checkNow(Math.min(delayMs * 2, LONGEST_DELAY_MS)), delayMs);
  }

  function checkNow(nextDelayMs = FIRST_DELAY_MS) {
    clearTimeout(timer);
    timer = null;
    delayMs = nextDelayMs;
    running = running.then(async () => {
      if (isStopped || !onlineManager.isOnline()) return;
      await checkWaitingScans();
      checkSoon();
    });
  }

  const unsubscribes = [onWake(checkNow), useScanHistory.subscribe(checkSoon)];
  checkNow();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribes.forEach((unsubscribe) => unsubscribe());
  };
}
