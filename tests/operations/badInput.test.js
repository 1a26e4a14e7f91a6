import assert from 'node:assert/strict';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { SIGN_IN_METHODS } from '../../domain/config.js';
import { PHOTO_LIMIT_BYTES } from '../../domain/limits.js';
import { API_PREFIX } from '../../domain/media.js';
import { apiClient } from '../support/apiClient.js';
import { succeeding } from '../support/flows.js';
import { installationFor } from '../support/installation.js';
import { FILE_PART, listBadInput, multipart, toWire } from '../support/operations/badInput.js';
import { watchMemory } from '../support/operations/memory.js';
import { providePostgres, serve } from '../support/operations/services.js';
import { prepareValidInput } from '../support/operations/validInput.js';
import { seeder, testPhoto } from '../support/seed.js';
import { startIdentityProvider, startMailServer, startSmsGateway } from '../support/signInServices.js';

const MEMORY_LIMIT_MB = { postgres: 512, sqlite: 612 };
// Only a hang takes this long, however busy the machine.
const HANG_MS = 30_000;
const ROUTES_AT_ONCE = 4;
const CALLER_ADDRESS = '203.0.113.77';
// These succeed only with a secret that a provider or a message would carry.
const NEEDS_A_SECRET = /^\/auth\/(handoff|\w+\/(verify|callback))$/;
const PHOTO = await testPhoto();

const [postgres, mail, gateway, provider] = await Promise.all([
  providePostgres(),
  startMailServer(),
  startSmsGateway(),
  startIdentityProvider(),
]);
after(() => Promise.all([postgres.stop(), mail.close(), gateway.close(), provider.close()]));

const PRODUCTION = {
  ...provider.environment,
  NODE_ENV: 'production',
  LOG_LEVEL: 'debug',
  RATE_LIMITS: 'off',
  TRUST_PROXY: 'loopback',
  PUBLIC_URL: 'http://localhost',
  SMTP_URL: mail.url,
  SMS_URL: gateway.origin,
};

function send(origin, { method, path }, { token, params, query, headers, payload }) {
  const address = `${API_PREFIX}${path.replace(/\{(\w+)\}/g, (_, name) => params[name])}?${query.join('&')}`;
  const length = payload === undefined ? {} : { 'content-length': Buffer.byteLength(payload) };
  const allHeaders = {
    authorization: `Bearer ${token}`,
    'x-forwarded-for': CALLER_ADDRESS,
    ...length,
    ...headers,
  };
  const options = { method, path: address, headers: allHeaders, signal: AbortSignal.timeout(HANG_MS) };
  return new Promise((resolve) => {
    const call = request(origin, options, async (response) => {
      // The server hangs up after this reply without saying so.
      if (response.statusCode === 431) call.shouldKeepAlive = false;
      resolve({ status: response.statusCode, body: await text(response).catch(String) });
    });
    call.on('error', (error) => resolve({ status: error.code })).end(payload);
  });
}

async function listRoutes(origin) {
  const { paths } = await succeeding(apiClient(origin).get('/openapi.json'));
  return Object.entries(paths).flatMap(([path, operations], salt) =>
    Object.entries(operations).map(([method, operation]) => ({
      path: path.slice(API_PREFIX.length),
      method: method.toUpperCase(),
      operation,
      queryNames: (operation.parameters ?? [])
        .filter((parameter) => parameter.in === 'query')
        .map(({ name }) => name),
      isUpload: Boolean(operation.requestBody?.content['multipart/form-data']),
      photo: PHOTO,
      salt,
    })),
  );
}

async function tryRoute(route, { origin, validInput, results }) {
  let example = await validInput(route);
  const unspoiled = {
    change: () => (route.isUpload ? multipart([[FILE_PART, PHOTO]]) : {}),
    isValid: !NEEDS_A_SECRET.test(route.path),
  };

  for (const { change, isRefused, isValid } of [unspoiled, ...listBadInput(example, route)]) {
    const wire = { token: example.token, ...toWire(example), ...change(example) };
    const startedAt = performance.now();
    const { status, body } = await send(origin, route, wire);
    const isRight = isValid ? status < 400 : status < 500 && (status >= 400 || !isRefused);
    const describe = () =>
      [route.method, route.path, status, body, JSON.stringify(wire.params), wire.query, wire.payload]
        .map((part) => String(part).slice(0, 200))
        .join(' ');
    results.push({
      milliseconds: performance.now() - startedAt,
      problem: isRight ? null : describe(),
      token: example.token,
    });
    // A write that went through may have closed its record to the next one.
    if (status < 300 && route.method !== 'GET' && !route.isUpload) example = await validInput(route);
  }
}

async function heavyPhotos() {
  const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'tan' } });
  const photos = await Promise.all([
    blank(4160, 3120)
      .jpeg({ progressive: true, chromaSubsampling: '4:4:4', optimiseCoding: false })
      .toBuffer(),
    blank(10_000, 5000).jpeg({ optimiseCoding: false }).toBuffer(),
    blank(4100, 4100).jpeg().toBuffer(),
  ]);
  return photos.map((photo) => Buffer.concat([photo], PHOTO_LIMIT_BYTES));
}

for (const engine of ['sqlite', 'postgres']) {
  test(`a production server on ${engine}`, async (t) => {
    const installation = await installationFor(t, { engine });
    const context = await installation.open();
    const seed = seeder(context);
    await seed.config({ signInMethods: SIGN_IN_METHODS, faceAnalysisRegions: ['US'], nearbyRegions: ['US'] });
    const { origin, pid, lines, stop } = await serve(installation, PRODUCTION);
    const peakMemory = watchMemory(pid);
    const guest = apiClient(origin);
    const results = [];

    await t.test('answers malformed, oversized and deeply nested input on every route with 4xx', async () => {
      const routes = await listRoutes(origin);
      const validInput = await prepareValidInput(context, origin);
      const waiting = routes.values();
      const work = async () => {
        for (const route of waiting) await tryRoute(route, { origin, validInput, results });
      };
      await Promise.all(Array.from({ length: ROUTES_AT_ONCE }, work));

      assert.ok(routes.length > 80);
      assert.deepEqual(results.map(({ problem }) => problem).filter(Boolean), []);
      const times = results.map(({ milliseconds }) => Math.round(milliseconds)).sort((a, b) => b - a);
      t.diagnostic(
        `${results.length} calls to ${routes.length} routes, p99 ${times[Math.floor(times.length / 100)]} ms, slowest ${times[0]} ms`,
      );
    });

    await t.test('stays within its memory, also under crowds of the heaviest photos', async () => {
      const person = apiClient(origin, (await seed.session({ email: 'heavy@example.com' })).token);
      for (const photo of await heavyPhotos()) {
        const crowd = ['/media', '/barcodes/read'].flatMap((path) =>
          Array.from({ length: 6 }, () => person.upload(photo, path)),
        );
        const statuses = (await Promise.all(crowd)).map(({ status }) => status);
        assert.ok(
          statuses.includes(200) && statuses.every((status) => status === 200 || status === 503),
          String(statuses),
        );
      }
      const ordinary = await testPhoto({ width: 2000, height: 1500 });
      await Promise.all(Array.from({ length: 30 }, () => succeeding(person.upload(ordinary))));
      const peak = peakMemory();
      t.diagnostic(`peak ${peak} MB`);
      assert.ok(peak > 50 && peak < MEMORY_LIMIT_MB[engine], `${peak} MB`);
    });

    await t.test('logs no token, code, address or position, even when it fails', async () => {
      const email = 'private@example.com';
      await succeeding(guest.post('/auth/email/start', { email }));
      const [code] = /\b\d{6}\b/.exec(mail.messages.at(-1).source.match(/^Subject:.*/m)[0]);
      const { token } = await succeeding(guest.post('/auth/email/verify', { email, code }));
      await guest.get(`/nowhere/${email}?token=${token}`);
      await fetch(`${origin}/nowhere/${email}?token=${token}`);

      mail.isRefusing = true;
      const failures = [await guest.post('/auth/email/start', { email })];
      mail.isRefusing = false;
      for (const table of ['sessions', 'signInCodes', 'sellers'])
        await context.db.schema.alterTable(table).renameTo(`${table}Gone`).execute();
      failures.push(
        await apiClient(origin, token).get('/me'),
        await guest.post('/auth/email/verify', { email, code }),
        await guest.get('/sellers?lat=48.858372&lng=2.294481'),
      );
      await stop();

      assert.deepEqual(
        failures.map(({ status }) => status),
        [502, 500, 500, 500],
      );
      // The server names its own address as it starts.
      const log = lines
        .filter((line) => !line.includes(origin))
        .join('\n')
        .replace(/"time":\d+/g, '');
      assert.match(log, /request failed/);
      const secrets = [
        token,
        code,
        '135790',
        '@example.com',
        '2025550143',
        CALLER_ADDRESS,
        '127.0.0.1',
        '48.858',
        '2.294',
        ...new Set(results.map((result) => result.token)),
      ];
      assert.deepEqual(
        secrets.filter((secret) => log.includes(secret)),
        [],
      );
    });
  });
}
