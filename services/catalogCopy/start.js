import { focusManager } from '@tanstack/react-query';
import { z } from 'zod';
import { isTransient } from '../../domain/errors';
import { DAY_MS, MINUTE_MS } from '../../domain/limits';
import { NO_COPY, useCatalogCopyStore } from '../../stores/catalogCopy';
import { createLogger } from '../../utils/logger';
import { callApi } from '../api';
import { onWake } from '../connection';
import { fileNames, readText, removeFile, writeFile } from '../files';
import { newId } from '../ids';
import { readStored, writeStored } from '../storage';
import { createTurns } from '../turns';
import { createCatalogCopy, manifestSchema } from './createCatalogCopy';
import { exclusively } from './exclusively';

const MANIFEST_KEY = 'catalogCopy';
const POSTPONED_KEY = 'catalogCopyPostponedAt';
const UPDATE_INTERVAL_MS = 5 * MINUTE_MS;
const POSTPONEMENT_MS = 7 * DAY_MS;

const log = createLogger('catalogCopy');
const show = useCatalogCopyStore.setState;

export const catalogCopy = createCatalogCopy({
  files: { fileNames, readText, removeFile, writeFile },
  manifests: {
    read: () => readStored(MANIFEST_KEY, manifestSchema),
    write: (manifest) => writeStored(MANIFEST_KEY, manifest),
  },
  callApi,
  now: () => Date.now(),
  newId,
  onProgress: (plan) => show({ status: 'downloading', plan }),
});

// An update removes the files that it does not know, so two at once would remove each other's.
const inTurn = createTurns();
const updatesUnderWay = new Set();

async function runUpdate(options) {
  const { awaitingApproval } = await exclusively(() => catalogCopy.update(options)).catch((error) => {
    if (!isTransient(error)) log.warn('The update stopped', error);
    return {};
  });
  const { asOf, update } = await catalogCopy.reload();
  if (awaitingApproval) show({ asOf, status: 'awaitingApproval', plan: awaitingApproval });
  else show({ asOf, status: update ? 'interrupted' : 'idle', plan: update });
}

/** Updates the copy, unless that is already under way. `isApproved` allows a large download. */
export async function updateCatalogCopy({ isApproved } = {}) {
  if (updatesUnderWay.size > 0 && !isApproved) return;
  const controller = new AbortController();
  updatesUnderWay.add(controller);
  await inTurn(() => runUpdate({ isApproved, signal: controller.signal })).catch(log.error);
  updatesUnderWay.delete(controller);
}

function stopUpdates() {
  for (const controller of updatesUnderWay) controller.abort();
  updatesUnderWay.clear();
}

/** Keeps a large download from being offered on Home for a week. */
export function postponeCatalogCopy() {
  show({ isPostponed: true });
  return writeStored(POSTPONED_KEY, Date.now());
}

/** Stops any download and frees the copy's space. A catalog that is small enough comes back by itself. */
export async function removeCatalogCopy() {
  stopUpdates();
  await inTurn(() => exclusively(catalogCopy.clear));
  await postponeCatalogCopy();
  await updateCatalogCopy();
}

async function begin() {
  const [{ asOf }, postponedAt] = await Promise.all([
    inTurn(catalogCopy.reload),
    readStored(POSTPONED_KEY, z.number()),
  ]);
  show({ ...NO_COPY, asOf, isPostponed: Date.now() - postponedAt < POSTPONEMENT_MS });
  await updateCatalogCopy();
}

/** Updates now, on reconnecting, on returning to the app and every few minutes. Returns a function that stops. */
export function startCatalogCopy() {
  const timer = setInterval(() => focusManager.isFocused() && updateCatalogCopy(), UPDATE_INTERVAL_MS);
  const stopWaking = onWake(updateCatalogCopy);
  begin().catch(log.error);

  return () => {
    clearInterval(timer);
    stopWaking();
    stopUpdates();
  };
}
