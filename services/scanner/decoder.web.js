import { wrap } from 'comlink';
import { createLogger } from '../../utils/logger';

const log = createLogger('decoder');

let loading = null;

async function startWorkers() {
  // Metro finds a worker's source by this exact form.
  const workers = [0, 1].map(() => new Worker(new URL('./decoderWorker', window.location.href)));
  const [quick, thorough] = workers.map((worker) => wrap(worker));
  const failure = new Promise((_, reject) => {
    for (const worker of workers) worker.onerror = () => reject(new Error('The decoder did not load'));
  });
  try {
    await Promise.race([Promise.all([quick.load(), thorough.load()]), failure]);
    return { quick, thorough };
  } catch (error) {
    workers.forEach((worker) => worker.terminate());
    loading = null;
    throw error;
  }
}

/** Resolves to two workers, so that a hard frame in the `thorough` one never holds up an easy one in the `quick`. */
export function loadDecoders() {
  loading ??= startWorkers();
  return loading;
}

/** Readies the decoders and the browser's camera service before the first scan. The Scanner retries a failure. */
export function warmScanner() {
  loadDecoders().then(() => performance.mark('decoders-loaded'), log.warn);
  // Listing devices needs no permission and turns no camera on.
  navigator.mediaDevices?.enumerateDevices().catch(log.warn);
}
