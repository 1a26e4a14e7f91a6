import { focusManager } from '@tanstack/react-query';
import { z } from 'zod';
import { isTransient } from '../../domain/errors';
import { DAY_MS, MINUTE_MS } from '../../domain/limits';
import { isNewer } from '../../domain/verdict';
import { NOT_UPDATING, useCopyUpdates, useVerdictStore } from '../../stores/verdicts';
import { createLogger } from '../../utils/logger';
import { onWake } from '../connection';
import { exclusively } from '../exclusively';
import { readStored, writeStored } from '../storage';
import { onProductReply, verdicts } from '../verdicts';

const POSTPONED_KEY = 'catalogCopyPostponedAt';
const UPDATE_INTERVAL_MS = 5 * MINUTE_MS;
const POSTPONEMENT_MS = 7 * DAY_MS;
// During an import every reply has a new stamp, so updates that follow stamps keep this far apart.
const LEAST_GAP_MS = 2000;

const log = createLogger('catalogCopy');
const show = useCopyUpdates.setState;

// An update removes the files that it does not know, so two at once would remove each other's.
const inTurn = (work) => exclusively('catalog-copy', work);
const underWay = new Set();
let pause = null;

function isBehind() {
  const { latest, catalog, warned } = useVerdictStore.getState();
  const wanted = useCopyUpdates.getState().offer ? [warned] : [warned, catalog];
  return Boolean(latest) && wanted.some((manifest) => isNewer(latest, manifest));
}

function catchUp() {
  if (pause === null && isBehind()) updateCatalogCopy();
}

function catchUpAfter(delayMs) {
  clearTimeout(pause);
  pause = setTimeout(() => {
    pause = null;
    catchUp();
  }, delayMs);
}

/**
 * Updates the warnings, which never wait for the shopper's yes, and then the whole copy. `isApproved` allows a large
 * download. Otherwise it does nothing while an update is under way.
 */
export async function updateCatalogCopy({ isApproved } = {}) {
  if (underWay.size > 0 && !isApproved) return;
  const controller = new AbortController();
  const { signal } = controller;
  underWay.add(controller);
  show({ isUpdating: true });

  const { awaitingApproval = null, error } = await inTurn(async () => {
    await verdicts.warned.update({ isApproved: true, signal });
    return verdicts.catalog.update({ isApproved, signal });
  }).catch((failure) => ({ error: failure }));
  underWay.delete(controller);
  if (signal.aborted) return;

  if (error && !isTransient(error)) log.warn('The update stopped', error);
  show({
    isUpdating: underWay.size > 0,
    hasFailed: Boolean(error),
    ...(!error && { offer: awaitingApproval }),
  });
  // A busy server says when to come back, and phones spread out after that. Other failures wait for a sign of life.
  if (error?.retryAfterMs) catchUpAfter(error.retryAfterMs * (1 + Math.random()));
  else if (!error) catchUpAfter(LEAST_GAP_MS);
}

function stopUpdates() {
  for (const controller of underWay) controller.abort();
  underWay.clear();
  clearTimeout(pause);
  pause = null;
}

/** Keeps a large download from being offered on Home for a week. */
export function postponeCatalogCopy() {
  show({ isPostponed: true });
  return writeStored(POSTPONED_KEY, Date.now());
}

/** Stops any download and frees the copy's space. A catalog that is small enough comes back by itself. */
export async function removeCatalogCopy() {
  stopUpdates();
  await inTurn(verdicts.catalog.clear);
  await postponeCatalogCopy();
  await updateCatalogCopy();
}

/**
 * Updates now, when a reply's stamp is ahead of the copy, on reconnecting, on returning to the app and every few
 * minutes. Returns a function that stops.
 */
export function startCatalogCopy() {
  show(NOT_UPDATING);
  readStored(POSTPONED_KEY, z.number()).then(
    (at) => show({ isPostponed: Date.now() - at < POSTPONEMENT_MS }),
    log.error,
  );
  const timer = setInterval(() => focusManager.isFocused() && updateCatalogCopy(), UPDATE_INTERVAL_MS);
  const stops = [
    onProductReply(catchUp),
    onWake(updateCatalogCopy),
    // Another tab may have learnt something while this one was behind it.
    focusManager.subscribe((isFocused) => isFocused && verdicts.load().catch(log.error)),
  ];
  updateCatalogCopy();

  return () => {
    clearInterval(timer);
    stops.forEach((stop) => stop());
    stopUpdates();
  };
}
