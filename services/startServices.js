import { createLogger } from '../utils/logger';
import { startCatalogCopy } from './catalogCopy/updates';
import { watchConnection } from './connection';
import { eraseCameraPictures } from './face/cameraPictures';
import { getOutbox, startOutbox } from './outbox';
import { loadHolder, watchEndedSessions } from './personalData';
import { removeStrayPhotos } from './photos/kept';
import { loadPreferences } from './preferences';
import { queryClient } from './queries';
import { keepQueriesSaved, loadQueries } from './queryCache';
import { startScanner } from './scanner/start';
import { loadSession } from './session';
import { upgradeStorage } from './upgrades';
import { loadVerdicts } from './verdicts';

const log = createLogger('start');

const stopAll = (stops) => () => stops.forEach((stop) => stop());

/** Loads what the first screen needs from the device. Resolves to a function that stops it all. */
export async function startServices() {
  await upgradeStorage().catch((error) => log.error("The device's storage could not be upgraded", error));
  await Promise.all([loadPreferences().then(loadSession), loadQueries(), loadVerdicts()]);
  const stop = stopAll([watchConnection(), startOutbox(), keepQueriesSaved(), () => queryClient.clear()]);
  await getOutbox().loaded;
  await loadHolder();
  return stop;
}

async function removeLeftovers() {
  eraseCameraPictures();
  await removeStrayPhotos();
}

/** Starts the work that can wait until the first screen is up. Returns a function that stops it. */
export function startBackgroundWork() {
  removeLeftovers().catch((error) => log.error('Leftover pictures could not be removed', error));
  return stopAll([startScanner(), startCatalogCopy(), watchEndedSessions()]);
}
