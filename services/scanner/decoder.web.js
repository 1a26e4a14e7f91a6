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

/** Fetches and compiles the decoder before the first scan. If that fails, the Scanner tries again. */
export function warmDecoder() {
  loadDecoder().catch(log.warn);
}
