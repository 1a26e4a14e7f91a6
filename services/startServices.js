import { startCatalogCopy } from './catalogCopy/start';
import { watchConnection } from './connection';
import { eraseCameraPictures } from './face/cameraPictures';
import { getOutbox, startOutbox } from './outbox';
import { loadPreferences } from './preferences';
import { queryClient } from './queries';
import { keepQueriesSaved, loadQueries } from './queryCache';
import { startScanner } from './scanner/start';
import { loadSession } from './session';

const stopAll = (stops) => () => stops.forEach((stop) => stop());

/** Loads what the first screen needs from the device. Resolves to a function that stops it all. */
export async function startServices() {
  await Promise.all([loadPreferences().then(loadSession), loadQueries()]);
  const stop = stopAll([watchConnection(), startOutbox(), keepQueriesSaved(), () => queryClient.clear()]);
  await getOutbox().loaded;
  return stop;
}

/** Starts the work that can wait until the first screen is up. Returns a function that stops it. */
export function startBackgroundWork() {
  eraseCameraPictures();
  return stopAll([startScanner(), startCatalogCopy()]);
}
