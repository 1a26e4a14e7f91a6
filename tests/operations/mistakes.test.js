import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { Client } from 'minio';
import { DAY_MS } from '../../domain/limits.js';
import { mediaName } from '../../domain/media.js';
import { startSeaweed } from '../../scripts/services/seaweed.js';
import { backUp } from '../../server/backup/backUp.js';
import { restore } from '../../server/backup/restore.js';
import { publishMedia, storePhoto } from '../../server/media/store.js';
import { removeReleased } from '../../server/media/takeDown.js';
import { deleteAccount } from '../../server/profile/deletion.js';
import { sweep } from '../../server/upkeep/index.js';
import { runCli } from '../support/cli.js';
import { dumpInstallation, installationFor } from '../support/installation.js';
import { providePostgres } from '../support/operations/services.js';
import { seeder, testPhoto } from '../support/seed.js';

const PHOTO = await testPhoto();
const [postgres, seaweed] = await Promise.all([providePostgres(), startSeaweed()]);
after(() => Promise.all([postgres.stop(), seaweed.stop()]));

const sweepLater = (context) =>
  sweep({ ...context, now: () => new Date(Date.now() + 2 * DAY_MS).toISOString() });
const filesOf = async (context) => Object.keys((await dumpInstallation(context)).files).sort();

for (const engine of ['sqlite', 'postgres']) {
  test(`on ${engine}, a mistyped folder makes no database and keeps last night's backup`, async (t) => {
    const { environment, folder, open } = await installationFor(t, { engine });
    await storePhoto(await open(), { bytes: PHOTO });
    const file = path.join(folder, 'nightly.tar.gz');
    assert.equal((await runCli(['backup', file], environment)).status, 0);
    const good = await readFile(file);

    const mistyped = { ...environment, DATA_DIR: path.join(folder, 'dtaa') };
    const blank = (await installationFor(t, { engine })).environment;
    const empty = await installationFor(t, { engine });
    await empty.open();
    const attempts = [
      [mistyped, ['backup', file, '--overwrite']],
      [blank, ['backup', path.join(folder, 'new.tar.gz')]],
      [blank, ['config', 'get']],
      [blank, ['export', 'products']],
      [empty.environment, ['backup', file, '--overwrite']],
    ];
    for (const [settings, words] of attempts) {
      const { status, stderr } = await runCli(words, settings);
      assert.deepEqual([status, /Check DATA_DIR/.test(stderr)], [1, true], `${words}: ${stderr}`);
    }
    assert.deepEqual(await readFile(file), good);
    for (const { DATA_DIR } of [mistyped, blank])
      assert.ok(!existsSync(path.join(DATA_DIR, 'skincare.sqlite')));
  });
}

const STORES = {
  bucket: () => seaweed.createBucket(),
  folder: async (t) => ({ DATA_DIR: (await installationFor(t, { engine: 'sqlite' })).folder }),
};

for (const [store, provide] of Object.entries(STORES)) {
  test(`production and a staging restored from it share a ${store}, and neither loses a photo`, async (t) => {
    const settings = await provide(t);
    const install = () => installationFor(t, { engine: 'postgres', settings });
    const [live, trial] = [await install(), await install()];
    const [production, staging] = [await live.open(), await trial.open()];
    const file = path.join(live.folder, 'backup.tar.gz');
    const { user } = await seeder(production).session();
    async function addPhoto(context) {
      const url = await storePhoto(context, { bytes: PHOTO, ownerId: user.id });
      return { url, keep: () => publishMedia(context.db, { urls: [url] }) };
    }

    const unattached = await addPhoto(production);
    await backUp(production, { file });
    await restore(staging, { file });
    await unattached.keep();
    await (await addPhoto(production)).keep();
    await (await addPhoto(staging)).keep();
    // An operator's picture has the same name wherever it is imported.
    const picture = await storePhoto(staging, { bytes: PHOTO, id: 'logo' });
    await storePhoto(production, { bytes: PHOTO, id: 'logo' });
    const before = await filesOf(production);

    await deleteAccount(staging, { userId: user.id, deleteReviews: false });
    await removeReleased(staging, [mediaName(picture)]);
    await Promise.all([sweepLater(production), sweepLater(staging)]);
    assert.deepEqual(await filesOf(production), before);

    // Restoring staging again takes away its own photo and thumbnail, and nothing else.
    await restore(staging, { file, overwrite: true });
    assert.equal((await filesOf(production)).length, before.length - 2);
    for (const { name } of await production.db.selectFrom('media').select('name').execute()) {
      assert.ok(await production.files.has(name), name);
    }
  });
}

test('a database that replaces a lost one takes its files over, and can then erase them', async (t) => {
  const settings = await seaweed.createBucket();
  const [lost, successor] = [await installationFor(t, { settings }), await installationFor(t, { settings })];
  const context = await lost.open();
  const { user } = await seeder(context).session();
  await storePhoto(context, { bytes: PHOTO, ownerId: user.id });
  const file = path.join(lost.folder, 'backup.tar.gz');
  await backUp(context, { file });
  const run = async (...words) => (await runCli(words, successor.environment)).stdout;

  assert.match(await run('restore', file), /never delete: 1\b.*--take-over/);
  const report = await run('check');
  assert.deepEqual(report.match(/^\w+ Media: \w+ \w+/gm), ['ADVICE Media: Another database']);
  assert.doesNotMatch(await run('restore', file, '--overwrite', '--take-over'), /never delete/);
  await deleteAccount(await successor.open(), { userId: user.id, deleteReviews: false });
  assert.deepEqual(await filesOf(context), []);
});

test('check blocks on a bucket that is public or absent, and leaves no file behind', async (t) => {
  const settings = await seaweed.createBucket();
  const { environment, open } = await installationFor(t, { settings });
  const context = await open();
  const mediaLines = async (changes) =>
    (await runCli(['check'], { ...environment, ...changes })).stdout.match(/^\w+ Media: .*/gm)?.join();
  const { hostname: endPoint, port, pathname } = new URL(settings.S3_URL);
  const keys = { accessKey: settings.S3_ACCESS_KEY, secretKey: settings.S3_SECRET_KEY };
  const rule = {
    Effect: 'Allow',
    Principal: '*',
    Action: ['s3:GetObject'],
    Resource: [`arn:aws:s3:::${pathname.slice(1)}/*`],
  };
  await new Client({
    endPoint,
    port: Number(port),
    useSSL: false,
    region: 'us-east-1',
    ...keys,
  }).setBucketPolicy(pathname.slice(1), JSON.stringify({ Version: '2012-10-17', Statement: [rule] }));

  assert.match(await mediaLines(), /^BLOCKS Media: Anyone can read/);
  assert.match(await mediaLines({ S3_URL: new URL('absent', settings.S3_URL).href }), /^BLOCKS .*no bucket/);
  assert.deepEqual(await filesOf(context), []);
});
