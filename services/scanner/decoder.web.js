import { createLogger } from '../../utils/logger';

const log = createLogger('decoder');

let loading = null;

/** Resolves to the frame decoder. Keep this its only import, so that it stays out of the first screen's code. */
export function loadDecoder() {
  loading ??= import('./frameDecoder')
    .then(({ createFrameDecoder }) => createFrameDecoder())
    .catch((error) => {
      loading = null;
      throw error;
    });
  return loading;
}

/** Readies the decoder and the browser's camera service before the first scan. The Scanner retries a failure. */
export function warmScanner() {
  loadDecoder().catch(log.warn);
  // Listing devices needs no permission and turns no camera on.
  navigator.mediaDevices?.enumerateDevices().catch(log.warn);
}
