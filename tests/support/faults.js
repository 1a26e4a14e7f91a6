import { setTimeout as wait } from 'node:timers/promises';
import { API_PREFIX } from '../../domain/media.js';
import { Refusal } from '../../server/errors.js';

const hangUp = (request) => request.raw.socket.destroy();

const BEFORE_THE_ROUTE = {
  slow: (request, reply, { delayMs }) => wait(delayMs, undefined, { ref: false }),
  offline(request, reply) {
    reply.hijack();
    hangUp(request);
  },
  portal: (request, reply) => reply.type('text/html').send('<h1>Accept the terms to use this Wi-Fi</h1>'),
  refuse(request, reply, { code }) {
    throw new Refusal(code);
  },
};

/**
 * Fault switches in front of the real API. `add` takes `{ kind, method?, path?, times? }`, where `path`
 * is how the address begins after /api/v1, and `kind` is one of:
 * 'slow' (with `delayMs`), 'offline', 'portal', 'refuse' (with an error `code`, such as 'unauthorized',
 * 'stale_version' or 'internal') and 'loseReply' (the change commits, then the connection drops).
 */
export function addFaultLayer(app) {
  let faults = [];
  let isClosed = false;
  const losing = new WeakSet();

  app.addHook('onRequest', async (request, reply) => {
    const fault = faults.find(
      ({ method = request.method, path = '/', times }) =>
        times > 0 && method === request.method && request.url.startsWith(API_PREFIX + path),
    );
    if (!fault) return;
    fault.times -= 1;
    if (fault.kind === 'loseReply') losing.add(request);
    else await BEFORE_THE_ROUTE[fault.kind](request, reply, fault);
    // A slowed request can outlast its test, and the database with it.
    if (isClosed) reply.hijack();
  });

  app.addHook('onClose', async () => {
    isClosed = true;
  });

  app.addHook('onSend', async (request) => {
    if (losing.has(request)) hangUp(request);
  });

  return {
    add: (fault) => void faults.push({ times: Infinity, ...fault }),
    clear() {
      faults = [];
    },
  };
}
