// A connection on a thread of its own. This file is both the handle to that thread and the program that it runs.
import { Worker, parentPort, workerData } from 'node:worker_threads';
import { connect } from './sqliteConnection.js';

const METHODS = ['execute', 'lockOthersOut', 'emptyLog', 'expectBulkWrites', 'close'];

/** `connect` on a new thread. The methods return promises, and run in the order of the calls. */
export function connectOnThread(options) {
  const worker = new Worker(new URL(import.meta.url), {
    workerData: { sqlite: options },
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
  });
  const unanswered = [];
  worker.on('message', ({ result, failure }) => {
    const { resolve, reject } = unanswered.shift();
    if (failure) reject(Object.assign(new Error(failure.message), failure));
    else resolve(result);
  });

  const remote = (method) => (argument) =>
    new Promise((resolve, reject) => {
      worker.postMessage({ method, argument });
      unanswered.push({ resolve, reject });
    });
  const methods = Object.fromEntries(METHODS.map((method) => [method, remote(method)]));
  return { ...methods, close: () => methods.close().finally(() => worker.terminate()) };
}

if (workerData?.sqlite) {
  let connection;
  parentPort.on('message', ({ method, argument }) => {
    try {
      connection ??= connect(workerData.sqlite);
      parentPort.postMessage({ result: connection[method](argument) });
    } catch ({ name, message, code }) {
      // An Error would lose its code on the way.
      parentPort.postMessage({ failure: { name, message, code } });
    }
  });
}
