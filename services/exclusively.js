import pLimit from 'p-limit';

const queues = new Map();

/**
 * Runs `work` while nothing else that uses this `name` does. A browser's lock covers all its tabs, which share their
 * storage. A phone, and a page on plain HTTP, have no such lock and queue the work instead.
 */
export function exclusively(name, work) {
  if (globalThis.navigator?.locks) return navigator.locks.request(name, work);
  if (!queues.has(name)) queues.set(name, pLimit(1));
  return queues.get(name)(work);
}
