import assert from 'node:assert/strict';
import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/limits.js';
import { insertRows } from '../../server/db/batches.js';
import { countRows } from '../../server/db/count.js';
import { storeVideo } from '../../server/media/store.js';
import { deleteAccount } from '../../server/profile/deletion.js';
import { startUpkeep, sweep } from '../../server/upkeep/index.js';
import { installationFor } from '../support/installation.js';
import { refusalOf, requestDesk } from '../support/requests.js';
import { seeder } from '../support/seed.js';
import { standInFor } from '../support/standIn.js';

const fileNames = async ({ settings }) => (await readdir(path.join(settings.DATA_DIR, 'media'))).sort();

test('codes, sessions and receipts each go when their own time is up, however many there are', async (t) => {
  const { context, signIn, guest, advanceClock } = await standInFor(t);
  const { user } = await signIn();
  await guest.post('/auth/email/start', { email: 'ana@example.com' });
  const receipt = { userId: user.id, fingerprint: '', reply: '', createdAt: context.now() };
  await insertRows(
    context.db,
    'receipts',
    Array.from({ length: 1201 }, (_, n) => ({ ...receipt, idempotencyKey: `k${n}` })),
  );
  async function countsAfter(days) {
    advanceClock(days * DAY_MS);
    await Promise.all([sweep(context), sweep(context)]);
    return Promise.all(
      ['signInCodes', 'sessions', 'receipts'].map((table) =>
        countRows(context.db, context.db.selectFrom(table)),
      ),
    );
  }

  assert.deepEqual(await countsAfter(0), [1, 1, 1201]);
  assert.deepEqual(await countsAfter(29), [0, 1, 1201]);
  assert.deepEqual(await countsAfter(30), [0, 0, 1201]);
  assert.deepEqual(await countsAfter(2), [0, 0, 0]);
});

test('a late retry is replayed if it had landed, and asked for its photo again if it had not', async (t) => {
  const { context, ana, upload, submit, seed, advanceClock } = await requestDesk(t);
  const landed = { barcode: seed.barcode(101), photoUrls: [await upload(ana)] };
  const unsent = { barcode: seed.barcode(102), photoUrls: [await upload(ana)] };
  const send = (fields) => submit(ana, fields, { 'idempotency-key': fields.barcode });
  const first = await send(landed);
  advanceClock(29 * DAY_MS);
  const recent = await upload(ana);
  await sweep(context);

  assert.deepEqual((await send(landed)).body, first.body);
  assert.equal((await ana.get(landed.photoUrls[0])).status, 200);
  assert.deepEqual(refusalOf(await send(unsent)), [400, 'upload_missing']);
  assert.equal((await fileNames(context)).length, 4);
  assert.equal((await send({ ...unsent, photoUrls: [recent] })).status, 201);
});

test('an upload that is attached during a sweep is kept whole or refused', async (t) => {
  const { context, ana, upload, submit, advanceClock } = await requestDesk(t);
  for (let round = 0; round < 12; round += 1) {
    const url = await upload(ana);
    advanceClock(2 * DAY_MS);
    const sweeping = new Promise((resolve) => setTimeout(resolve, round * 2)).then(() => sweep(context));
    const [reply] = await Promise.all([submit(ana, { photoUrls: [url] }), sweeping]);
    const outcome = [...refusalOf(reply), (await ana.get(url)).status];
    assert.deepEqual(outcome, reply.status === 201 ? [201, undefined, 200] : [400, 'upload_missing', 404]);
  }
});

test('what a crash left goes after a day, and no file that this database did not store ever does', async (t) => {
  const { context, advanceClock } = await standInFor(t);
  const crashing = { ...context.files, put: (...parts) => context.files.put(...parts).then(assert.fail) };
  await assert.rejects(
    storeVideo({ ...context, files: crashing }, { name: 'a.mp4', content: 'x', byteSize: 1 }),
  );
  for (const name of ['b.partial', 'notes.txt', 'theirs.jpg']) await context.files.put(name, 'x');

  await sweep(context);
  assert.equal((await fileNames(context)).length, 4);
  advanceClock(2 * DAY_MS);
  await sweep(context);
  assert.deepEqual(await fileNames(context), ['notes.txt', 'theirs.jpg']);
});

test("after the next sweep, SQLite's files hold nothing of a deleted account", async (t) => {
  const { folder, open } = await installationFor(t, { engine: 'sqlite' });
  const context = await open();
  const { user } = await seeder(context).session({
    email: 'zelda.quill@example.com',
    displayName: 'Zelda Quill',
  });
  async function isOnDisk() {
    const names = (await readdir(folder)).filter((name) => /\.sqlite(-wal)?$/.test(name));
    const contents = await Promise.all(names.map((name) => readFile(path.join(folder, name), 'latin1')));
    return /zelda/i.test(contents.join());
  }

  await sweep(context);
  await deleteAccount(context, { userId: user.id, deleteReviews: false });
  assert.equal(await isOnDisk(), true);
  await sweep(context);
  assert.equal(await isOnDisk(), false);
});

test('upkeep goes on after a chore fails, until it is stopped', async (t) => {
  const { context } = await standInFor(t);
  const failedChores = [];
  let stop;
  await new Promise((sweptTwice) => {
    const log = { error: ({ chore }) => failedChores.push(chore) === 2 && sweptTwice() };
    const engine = { forgetErased: () => Promise.reject(new Error('The disk is full')) };
    stop = startUpkeep({ ...context, log, engine }, { intervalMs: 5 });
  });
  await stop();
  assert.deepEqual(failedChores, ['erasedPages', 'erasedPages']);
});
