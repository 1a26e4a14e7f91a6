import pLimit from 'p-limit';
import { Refusal } from '../errors.js';

/**
 * Lets `atOnce` callers in at a time, in order of arrival. One who has waited for `waitLimitMs` is refused as
 * `busy`. `run(work)` holds a place while `work` runs. `enter()` resolves to a function that gives the place up.
 */
export function createGate({ atOnce, waitLimitMs = Infinity }) {
  const limit = pLimit(atOnce);

  const enter = () =>
    new Promise((admit, refuse) => {
      let hasGivenUp = false;
      function giveUp() {
        hasGivenUp = true;
        refuse(new Refusal('busy'));
      }
      const timer = Number.isFinite(waitLimitMs) ? setTimeout(giveUp, waitLimitMs) : undefined;
      limit(() => {
        clearTimeout(timer);
        return hasGivenUp || new Promise((leave) => admit(leave));
      });
    });

  async function run(work) {
    const leave = await enter();
    try {
      return await work();
    } finally {
      leave();
    }
  }

  return { enter, run };
}
