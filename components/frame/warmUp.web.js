import { ctx as routes } from 'expo-router/_ctx';
import { createLogger } from '../../utils/logger';
import { preloadSheet } from './sheetLoader';

const log = createLogger('warm-up');

const SCAN_PATH = ['./(tabs)/scan.js', './product/[id]/index.js'];
const SETTLE_MS = 300;

const pause = (duration) => new Promise((resolve) => setTimeout(resolve, duration));
const idle = () =>
  window.requestIdleCallback
    ? new Promise((resolve) => requestIdleCallback(resolve, { timeout: 200 }))
    : pause(0);

/**
 * Fetches the rest of the app once the first screen is up, the scan's screens first, so that taps need no network.
 * The service worker then keeps it all for the next visit.
 */
export async function warmUp() {
  try {
    await pause(SETTLE_MS);
    await Promise.all(
      routes
        .keys()
        .filter((route) => SCAN_PATH.includes(route))
        .map(routes),
    );
    await idle();
    await preloadSheet();
    await idle();
    await Promise.all(routes.keys().map(routes));
    performance.mark('routes-loaded');
    if (!__DEV__) await navigator.serviceWorker?.register('/sw.js');
  } catch (error) {
    // A screen that was not fetched ahead is fetched when it is opened.
    log.warn(error);
  }
}
