import { buildApp } from '../../server/app.js';
import { openContext } from '../../server/context.js';
import { sqliteEngine } from '../../server/db/sqlite.js';
import { createLog } from '../../server/log.js';
import { readSettings } from '../../server/settings.js';
import { apiClient } from './apiClient.js';
import { addFaultLayer } from './faults.js';
import { createScratch } from './scratch.js';
import { seeder } from './seed.js';

/**
 * The real API on a loopback port, behind fault switches, on in-memory SQLite (or on PostgreSQL under
 * `npm run test:postgres`). Only the clock and code delivery are replaced; `deliverCodes` keeps the real delivery.
 */
export async function startStandIn({ samples = false, environment = {}, deliverCodes = false } = {}) {
  const scratch = await createScratch();
  const settings = readSettings({
    RATE_LIMITS: 'off',
    WEB_DIR: process.env.WEB_DIR,
    ...scratch.environment,
    ...environment,
  });
  const codes = [];
  const logLines = [];
  let clockOffsetMs = 0;

  function keepLogLine(line) {
    logLines.push(line);
    if (line.includes('"err":')) process.stderr.write(`${JSON.parse(line).err.stack}\n`);
  }

  const context = await openContext(settings, {
    engine: settings.DATABASE_URL ? undefined : sqliteEngine(':memory:'),
    log: createLog(settings, { write: keepLogLine }),
    now: () => new Date(Date.now() + clockOffsetMs).toISOString(),
    deliverCode: deliverCodes ? undefined : async (message) => void codes.push(message),
  });
  if (samples) await (await import('../../server/samples/index.js')).loadSamples(context);

  const app = buildApp(context);
  const faults = addFaultLayer(app);
  const routes = [];
  const calls = [];
  app.addHook('onRoute', (route) => void routes.push(route));
  app.addHook('preParsing', async ({ method, url }) => void calls.push({ method, url }));
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const seed = seeder(context);

  return {
    origin,
    context,
    faults,
    seed,
    routes,
    calls,
    logLines,
    guest: apiClient(origin),
    lastCode: (to) => codes.findLast((message) => message.to === to)?.code,
    advanceClock(milliseconds) {
      clockOffsetMs += milliseconds;
    },
    /** A new session and a client that uses it. */
    async signIn(person) {
      const session = await seed.session(person);
      return { ...session, ...apiClient(origin, session.token) };
    },
    async close() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await context.close();
      await scratch.remove();
    },
  };
}

/** A stand-in that closes when the node:test test `t` ends. */
export async function standInFor(t, options) {
  const standIn = await startStandIn(options);
  t.after(standIn.close);
  return standIn;
}
