import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFile, readdir, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { bufferEntry, jsonEntry, packArchive } from '../../server/backup/archive.js';
import { backUp } from '../../server/backup/backUp.js';
import { restore } from '../../server/backup/restore.js';
import { insertRows } from '../../server/db/batches.js';
import { countRows } from '../../server/db/count.js';
import { MIGRATION_NAMES, migrate } from '../../server/db/migrate.js';
import { removeOwnFiles } from '../../server/media/ownership.js';
import { deleteAccount } from '../../server/profile/deletion.js';
import { storePhoto, storeVideo } from '../../server/media/store.js';
import { mediaName } from '../../domain/media.js';
import { runCli } from '../support/cli.js';
import { gatherPeople, runFlows } from '../support/flows.js';
import { dumpInstallation, installationFor } from '../support/installation.js';
import { seeder, testPhoto } from '../support/seed.js';
import { standInFor } from '../support/standIn.js';

const ENGINES = process.env.TEST_DATABASE_URL ? ['sqlite', 'postgres'] : ['sqlite'];
const CREATED_AT = '2026-01-01T00:00:00.000Z';

const addPhoto = async (context, id) =>
  mediaName(await storePhoto(context, { bytes: await testPhoto(), id }));
const catalogIdOf = async ({ db }) =>
  (await db.selectFrom('catalogState').selectAll().executeTakeFirst()).catalogId;

async function smallInstallation(t) {
  const installation = await installationFor(t);
  const context = await installation.open();
  await seeder(context).product();
  const photo = await addPhoto(context);
  return { ...installation, context, photo, file: path.join(installation.folder, 'backup.tar.gz') };
}

function writeArchive(file, { format = 1, migrations = MIGRATION_NAMES, entries = [], rows = 0, files = 0 }) {
  const manifest = jsonEntry('manifest.json', { format, createdAt: CREATED_AT, migrations });
  return writeFile(file, packArchive([manifest, ...entries, jsonEntry('totals.json', { rows, files })]));
}

test('a backup matches row for row and file for file as it moves from engine to engine', async (t) => {
  const standIn = await standInFor(t, { samples: true });
  await runFlows(await gatherPeople(standIn));
  const words = Array.from({ length: 4500 }, (_, n) => ({
    word: `w${n % 7}`,
    productNumber: n,
    signature: 2 ** 52 + n,
  }));
  await insertRows(standIn.context.db, 'productWords', words);
  await storeVideo(standIn.context, {
    name: 'long.mp4',
    content: randomBytes(1_500_001),
    byteSize: 1_500_001,
  });
  const original = await dumpInstallation(standIn.context);

  let source = standIn.context;
  for (const engine of ENGINES) {
    const { folder, open } = await installationFor(t, { engine });
    const [file, target] = [path.join(folder, 'backup.tar.gz'), await open()];
    const { rows, files, missing } = await backUp(source, { file });
    await restore(target, { file });

    assert.deepEqual(await dumpInstallation(target), original);
    assert.deepEqual(
      [rows, files, missing],
      [Object.values(original.tables).flat().length, Object.keys(original.files).length, []],
    );
    assert.notEqual(await catalogIdOf(target), await catalogIdOf(source));
    source = target;
  }
});

test('a backup is of one moment, though rows and files come and go while it runs', async (t) => {
  const { context, photo, file, open } = await smallInstallation(t);
  const server = await open();
  let fleeting;
  let expected;
  const drop = async (name) => {
    await server.db.deleteFrom('media').where('name', '=', name).execute();
    await removeOwnFiles(server, [name]);
  };
  // Each step runs as the backup turns to its next photo: before its snapshot, inside it, and inside the next.
  // The new names sort before the first, so no pass meets a photo that was added during it.
  const steps = [
    async () => (fleeting = await addPhoto(server, '-2')),
    async () => {
      await Promise.all([drop(fleeting), drop(photo), addPhoto(server, '-1')]);
      expected = await dumpInstallation(server);
    },
    () => seeder(server).product({ barcode: '9520000000011' }),
  ];
  async function read(name) {
    const content = name === photo ? await context.files.read(name) : null;
    if (!name.includes('thumbnail')) await steps.shift()?.();
    return content ?? context.files.read(name);
  }

  await backUp({ ...context, files: { read } }, { file });
  const target = await (await installationFor(t)).open();
  await restore(target, { file });
  assert.equal(steps.length, 0);
  assert.deepEqual(await dumpInstallation(target), expected);
});

test('a backup that fails leaves the earlier one as it was, and a lost file is reported', async (t) => {
  const { context, photo, file, folder } = await smallInstallation(t);
  await backUp(context, { file });
  const [earlier, names] = [await readFile(file), await readdir(folder)];
  const failing = { ...context, files: { read: () => Promise.reject(new Error('The store is down')) } };

  await assert.rejects(backUp(context, { file }), /exists.*--overwrite/);
  await assert.rejects(backUp(context, { file: folder, overwrite: true }), /not a plain file/);
  await assert.rejects(backUp(context, { file: path.join(folder, 'no', 'b') }), /no folder/);
  await assert.rejects(backUp(failing, { file, overwrite: true }), /store is down/);
  assert.deepEqual([await readFile(file), await readdir(folder)], [earlier, names]);
  assert.equal((await stat(file)).mode & 0o777, 0o600);

  await context.files.remove(photo);
  await assert.rejects(backUp(context, { file, overwrite: true }), /Most of the media/);
  assert.deepEqual(await readFile(file), earlier);
  await addPhoto(context);
  assert.deepEqual((await backUp(context, { file, overwrite: true })).missing, [photo]);
});

test('a damaged, newer or unloadable archive is refused and changes nothing', async (t) => {
  const { context, file } = await smallInstallation(t);
  await backUp(context, { file });
  const [sound, before] = [await readFile(file), await dumpInstallation(context)];
  const tar = gunzipSync(sound);
  const orphan = jsonEntry('tables/sessions/1.json', {
    columns: ['token_hash', 'user_id', 'last_used_at'],
    rows: [['t', 'nobody', CREATED_AT]],
  });
  const cases = [
    [() => writeFile(file, ''), /damaged/],
    [() => writeFile(file, 'name,brand\n'), /damaged/],
    [() => writeFile(file, gzipSync('name,brand\n'.repeat(500))), /damaged/],
    [() => writeFile(file, sound.subarray(0, -4)), /damaged/],
    [() => writeFile(file, sound.with(-6, sound.at(-6) ^ 1)), /damaged.*data check/],
    [() => writeFile(file, gzipSync(tar.subarray(0, tar.indexOf('totals.json')))), /damaged/],
    [() => writeArchive(file, { entries: [bufferEntry('media/../x.jpg', sound)], files: 1 }), /damaged/],
    [() => writeArchive(file, { format: 2 }), /newer release/],
    [() => writeArchive(file, { migrations: [...MIGRATION_NAMES, '999-later'] }), /newer release/],
    [
      () => writeArchive(file, { entries: [bufferEntry('media/new.mp4', sound), orphan], rows: 1, files: 1 }),
      /foreign key/i,
    ],
  ];

  for (const [write, message] of cases) {
    await write();
    await assert.rejects(restore(context, { file, overwrite: true }), message);
    assert.deepEqual(await dumpInstallation(context), before);
  }
});

test('a backup from an earlier release is brought up to date', async (t) => {
  const { context, file } = await smallInstallation(t);
  const users = jsonEntry('tables/users/1.json', {
    columns: ['id', 'display_name', 'created_at'],
    rows: [['u', 'Ana', CREATED_AT]],
  });
  await writeArchive(file, { migrations: MIGRATION_NAMES.slice(0, 2), entries: [users], rows: 1 });
  await restore(context, { file, overwrite: true });

  const fresh = await dumpInstallation(await (await installationFor(t)).open());
  const { tables, files } = await dumpInstallation(context);
  assert.match(tables.users[0], /"Ana"/);
  assert.deepEqual({ tables: { ...tables, users: [], person_key: fresh.tables.person_key }, files }, fresh);
});

test("a backup leaves an earlier release's database as it is, and restores whole", async (t) => {
  const { folder, environment, open } = await installationFor(t);
  const earlier = await open({ migrates: false });
  await migrate(earlier, '013-reports');
  await earlier.db
    .insertInto('users')
    .values({ id: 'u', displayName: 'Ana', createdAt: CREATED_AT })
    .execute();
  const file = path.join(folder, 'backup.tar.gz');
  assert.equal((await runCli(['backup', file], environment)).stderr, '');
  assert.equal(await countRows(earlier.db, earlier.db.selectFrom('kysely_migration')), 13);

  const target = await (await installationFor(t)).open();
  await restore(target, { file });
  assert.match((await dumpInstallation(target)).tables.users[0], /"Ana"/);
});

test('an account that was deleted after the backup stays deleted, with its photos', async (t) => {
  const { context, file } = await smallInstallation(t);
  const seed = seeder(context);
  const [{ user }] = [
    await seed.session({ email: 'gone@example.com' }),
    await seed.session({ email: 'stays@example.com' }),
  ];
  await storePhoto(context, { bytes: await testPhoto(), ownerId: user.id });
  await backUp(context, { file });
  await deleteAccount(context, { userId: user.id, deleteReviews: false });

  assert.equal((await restore(context, { file, overwrite: true })).deletedAgain, 1);
  const { tables, files } = await dumpInstallation(context);
  assert.deepEqual([tables.identities.join().match(/\w+(?=@)/g), Object.keys(files).length], [['stays'], 2]);
});

test('the restore command waits for the server to stop, and for leave to replace data', async (t) => {
  const { context, file, environment, open } = await smallInstallation(t);
  const run = (...words) => runCli(words, environment);
  const original = await dumpInstallation(context);
  assert.match((await run('backup', file)).stdout, /^Backed up \d+ rows and 2 media files/);
  await addPhoto(context);

  assert.match((await run('restore', file, '--overwrite')).stderr, /using this database. Stop it/);
  await context.close();
  const refusal = await run('restore', file);
  assert.deepEqual([refusal.status, /already holds data/.test(refusal.stderr)], [1, true]);
  assert.equal((await run('restore', file, '--overwrite')).status, 0);
  assert.deepEqual(await dumpInstallation(await open()), original);
});
