import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import path from 'node:path';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { setTimeout as wait } from 'node:timers/promises';
import { DAY_MS } from '../../domain/limits.js';
import { startSeaweed } from '../../scripts/services/seaweed.js';
import { backUp } from '../../server/backup/backUp.js';
import { restore } from '../../server/backup/restore.js';
import { claimMedia } from '../../server/media/ownership.js';
import { storeVideo } from '../../server/media/store.js';
import { sweep } from '../../server/upkeep/index.js';
import { apiClient } from '../support/apiClient.js';
import { runCli } from '../support/cli.js';
import { gatherPeople, runFlows, succeeding } from '../support/flows.js';
import { dumpInstallation, installationFor } from '../support/installation.js';
import { providePostgres, serve } from '../support/operations/services.js';
import { seeder, testPhoto } from '../support/seed.js';
import { standInFor } from '../support/standIn.js';

const TICKET = { subject: 'Help', category: 'other', message: 'A question.' };
// Long enough to be sent to the bucket in parts.
const VIDEO = randomBytes(9 * 1024 * 1024);

const seaweed = await startSeaweed();
after(() => seaweed.stop());
const postgres = await providePostgres();
after(() => postgres.stop());

const sharedInstallation = async (t) =>
  installationFor(t, { engine: 'postgres', settings: await seaweed.createBucket() });
const addVideo = (context) =>
  storeVideo(context, { name: 'long.mp4', content: Readable.from(VIDEO), byteSize: VIDEO.length });

// Clients whose calls, taken together, go to each server in turn.
function alternating(servers) {
  let turn = 0;
  return (token) => {
    const call =
      (method) =>
      (...parts) =>
        apiClient(servers[(turn += 1) % servers.length].origin, token)[method](...parts);
    return Object.fromEntries(Object.keys(apiClient()).map((method) => [method, call(method)]));
  };
}

test('two instances on one database and one bucket', async (t) => {
  const installation = await sharedInstallation(t);
  const ownFolder = (name) => ({ DATA_DIR: path.join(installation.folder, name) });
  const servers = await Promise.all(['a', 'b'].map((name) => serve(installation, ownFolder(name))));
  const context = await installation.open();
  const clientOf = alternating(servers);
  const guest = clientOf();

  async function signIn(email) {
    await succeeding(guest.post('/auth/email/start', { email }));
    const printed = () => servers.flatMap(({ lines }) => lines).find((line) => line.includes(email));
    while (!printed()) await wait(5, undefined, { signal: t.signal });
    const code = printed().slice(-6);
    return { code, ...clientOf((await succeeding(guest.post('/auth/email/verify', { email, code }))).token) };
  }

  await seeder(context).category();
  await runCli(['moderator', 'add', 'mo@example.com'], installation.environment);
  const people = { guest };
  for (const [role, name] of Object.entries({ shopper: 'ana', neighbour: 'ben', staff: 'mo' })) {
    people[role] = await signIn(`${name}@example.com`);
  }
  const { shopper, neighbour, staff } = people;
  const { product, avatarUrl } = await runFlows(people);
  const onBoth = async (call) => [await call(), await call()];
  const statuses = async (call) => (await onBoth(call)).map(({ status }) => status);

  await t.test('a code is spent, and its sending limit counted, on both', async () => {
    const spent = { email: 'ana@example.com', code: shopper.code };
    assert.deepEqual(await statuses(() => guest.post('/auth/email/verify', spent)), [400, 400]);
    assert.deepEqual(
      await statuses(() => guest.post('/auth/email/start', { email: 'cy@example.com' })),
      [200, 429],
    );
  });

  await t.test('one key sent to both at once makes one record', async () => {
    const send = () => succeeding(neighbour.post('/tickets', TICKET, { 'idempotency-key': 'one' }));
    const ids = (await Promise.all(Array.from({ length: 12 }, send))).map(({ id }) => id);
    const { items } = await succeeding(neighbour.get('/tickets'));
    assert.deepEqual(
      items.map(({ id }) => id),
      [...new Set(ids)],
    );
    assert.equal(items.length, 1);
  });

  await t.test('a withdrawn badge and a changed config show on both at once', async () => {
    const scan = async () =>
      (await succeeding(guest.get(`/products?barcode=${product.barcode}`))).items[0].verified;
    const pointsActive = async () => (await succeeding(guest.get('/config'))).pointsActive;
    assert.deepEqual([await onBoth(scan), await onBoth(pointsActive)].flat(), [true, true, false, false]);
    const { version } = await context.db.selectFrom('products').select('version').executeTakeFirst();
    await succeeding(
      staff.patch(`/staff/products/${product.id}`, { version, verified: false, note: 'Recalled.' }),
    );
    await seeder(context).config({ pointsActive: true });
    assert.deepEqual([await onBoth(scan), await onBoth(pointsActive)].flat(), [false, false, true, true]);
  });

  await t.test('video is served from the bucket in byte ranges', async () => {
    const url = await addVideo(context);
    assert.deepEqual((await guest.get(url, { range: 'bytes=0-0' })).body, VIDEO.subarray(0, 1));
    assert.deepEqual((await guest.get(url, { range: 'bytes=-70000' })).body, VIDEO.subarray(-70_000));
  });

  await t.test('sweeps on both, a deletion and a sign-out leave only what is in use', async () => {
    await succeeding(neighbour.upload(await testPhoto()));
    await claimMedia(context.db, { names: ['stray.jpg'], now: context.now() });
    await context.files.put('stray.jpg', Buffer.from('x'));
    await succeeding(shopper.delete('/me'));
    await succeeding(neighbour.post('/auth/sign-out'));
    const later = { ...context, now: () => new Date(Date.now() + 2 * DAY_MS).toISOString() };
    await Promise.all([sweep(later), sweep(later)]);

    assert.deepEqual(
      [await statuses(() => shopper.get('/me')), await statuses(() => neighbour.get('/me'))].flat(),
      [401, 401, 401, 401],
    );
    assert.deepEqual(await statuses(() => guest.get(avatarUrl)), [404, 404]);
    const published = path.basename(product.imageUrls[0], '.jpg');
    const { files } = await dumpInstallation(context);
    assert.deepEqual(Object.keys(files).sort(), [
      `${published}.jpg`,
      `${published}.thumbnail.jpg`,
      'long.mp4',
    ]);
  });
});

test('a backup of SQLite and a folder restores into PostgreSQL and a bucket, and back', async (t) => {
  const standIn = await standInFor(t, { environment: { DATABASE_URL: '' } });
  await runFlows(await gatherPeople(standIn));
  await addVideo(standIn.context);
  const original = await dumpInstallation(standIn.context);

  let source = standIn.context;
  for (const { folder, open } of [
    await sharedInstallation(t),
    await installationFor(t, { engine: 'sqlite' }),
  ]) {
    const file = path.join(folder, 'backup.tar.gz');
    await backUp(source, { file });
    source = await open();
    await restore(source, { file });
    assert.deepEqual(await dumpInstallation(source), original);
  }
});

test('a missing bucket or a wrong key is reported at the start', async (t) => {
  const bucket = await seaweed.createBucket();
  const open = async (changes) =>
    (await installationFor(t, { engine: 'sqlite', settings: { ...bucket, ...changes } })).open();
  await assert.rejects(open({ S3_URL: new URL('absent', bucket.S3_URL).href }), /no bucket "absent"/);
  await assert.rejects(open({ S3_SECRET_KEY: 'wrong' }), /Check S3_URL, S3_ACCESS_KEY/);
});

for (const engine of ['sqlite', 'postgres']) {
  test(`processes that start together on an empty database all migrate safely on ${engine}`, async (t) => {
    const { environment } = await installationFor(t, { engine });
    const results = await Promise.all(
      Array.from({ length: 6 }, () => runCli(['config', 'set', 'pointsActive', 'true'], environment)),
    );
    for (const { status, stderr } of results) assert.deepEqual([status, stderr], [0, '']);
  });
}

test('on SIGTERM a server finishes the request in hand, takes no more, and ends cleanly', async (t) => {
  const installation = await installationFor(t, { engine: 'postgres' });
  const { token } = await seeder(await installation.open()).session();
  const server = await serve(installation);
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const call = request(`${server.origin}/api/v1/tickets`, { method: 'POST', headers });
  await once(call, 'continue');

  const stopping = server.stop('SIGTERM');
  const isHealthy = async () =>
    (
      await apiClient(server.origin)
        .get('/health')
        .catch(() => null)
    )?.status === 204;
  while (await isHealthy()) await wait(5, undefined, { signal: t.signal });
  const [response] = await once(call.end(JSON.stringify(TICKET)), 'response');
  assert.deepEqual([response.statusCode, (await json(response)).subject, await stopping], [201, 'Help', 0]);
});
