import { warmScanner } from './decoder';
import { startRechecking } from './recheck';

/** The Scanner's background work, begun after first paint. Answers a function that stops it. */
export function startScanner() {
  warmScanner();
  return startRechecking();
}
