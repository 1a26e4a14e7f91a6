import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import pLimit from 'p-limit';
import { resultOfScan, soleListing } from '../../domain/scan';
import { codeOfEntry, isNewResult } from '../../domain/scanHistory';
import { headlineOf } from '../../domain/verdict';
import { t } from '../../i18n';
import { useScanHistory } from '../../stores/scan';
import { showToast } from '../../stores/toast';
import { resultHref } from '../../utils/navigation';
import { onWake } from '../connection';
import { verdicts } from '../verdicts';
import { currentScan, retryScan } from './currentScan';
import { loadHistory, reviseEntry } from './history';
import { lookUp } from './products';

// A failing server or a captive portal recovers without any network event, so waiting scans are also polled.
const FIRST_DELAY_MS = 10_000;
const LONGEST_DELAY_MS = 5 * 60_000;

const waitingEntries = () => useScanHistory.getState().entries.filter(({ isWaiting }) => isWaiting);

function tellShopper(changed) {
  const [{ entry, result }] = changed;
  const listing = soleListing(result);
  const message = t('scan.rechecked', {
    count: changed.length,
    subject: listing?.name ?? entry.digits,
    outcome: t(`verdict.titles.${listing ? headlineOf(listing) : result.outcome}`),
  });
  const href = changed.length === 1 ? resultHref(entry, result) : '/history';
  showToast(message, { action: { label: t('scan.view'), onPress: () => router.navigate(href) } });
}

async function checkWaitingScans() {
  retryScan();
  const changed = [];
  for (const entry of waitingEntries()) {
    if (entry.digits === currentScan()?.code.digits) continue;
    const code = codeOfEntry(entry);
    const isAnswered = await lookUp(code).then(
      () => true,
      () => false,
    );
    if (!isAnswered) break;
    const result = resultOfScan({ isAnswered }, await verdicts.find(code.keys));
    await reviseEntry(code, { isWaiting: false, name: result.listings[0]?.name ?? entry.name });
    if (isNewResult(entry, result.outcome)) changed.push({ entry, result });
  }
  if (changed.length > 0) tellShopper(changed);
}

/** Checks the scans that the server has not answered, whenever it may be back. Returns a function that stops. */
export function startRechecking() {
  let delayMs = FIRST_DELAY_MS;
  let timer = null;
  const inTurn = pLimit(1);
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
    inTurn(async () => {
      await loadHistory();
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
