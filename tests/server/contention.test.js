import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { buildApp } from '../../server/app.js';
import { createGate } from '../../server/db/gate.js';
import { connect } from '../../server/db/sqliteConnection.js';
import { createLog } from '../../server/log.js';
import { lockUser } from '../../server/accounts/users.js';
import { apiClient } from '../support/apiClient.js';
import { installationFor } from '../support/installation.js';
import { seeder } from '../support/seed.js';
import { standInFor } from '../support/standIn.js';

// The server shares this test's event loop, so a wait on that loop would stop the test itself.
async function serverBesideCommand(t) {
  const { open, beforeRemoval } = await installationFor(t);
  const command = await open();
  const context = await open({ isServing: true, log: createLog({ LOG_LEVEL: 'silent' }) });
  const app = buildApp(context);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  beforeRemoval(() => app.close());
  const seed = seeder(command);
  const [product, { token, user }] = [await seed.product(), await seed.session()];

  async function holdLock() {
    const trx = await command.db.startTransaction().execute();
    await lockUser(trx, user.id);
    return () => trx.rollback().execute();
  }
  return { context, product, holdLock, guest: apiClient(origin), shopper: apiClient(origin, token) };
}

test('while another process holds the lock, reads are answered and a write waits for its turn', async (t) => {
  const { product, holdLock, guest, shopper } = await serverBesideCommand(t);
  const release = await holdLock();
  let isSaved = false;
  const saving = shopper.put(`/favorites/product/${product.id}`).finally(() => (isSaved = true));

  for (let round = 0; round < 5; round += 1) {
    assert.equal((await guest.get(`/products?barcode=${product.barcode}`)).body.items[0].id, product.id);
    assert.equal((await guest.get('/products')).body.items.length, 1);
    assert.equal((await shopper.get('/me')).status, 200);
  }
  assert.equal(isSaved, false);
  await release();
  assert.equal((await saving).status, 204);
});

test('writes that never get the lock are told when to try again, and then succeed', async (t) => {
  const { product, holdLock, guest, shopper } = await serverBesideCommand(t);
  const save = () => shopper.put(`/favorites/product/${product.id}`);
  const release = await holdLock();
  const crowd = Array.from({ length: 15 }, save);
  const { status, body, headers } = await Promise.race(crowd);
  assert.deepEqual([status, body.error.code, headers.get('retry-after')], [503, 'busy', '2']);
  assert.equal((await guest.get('/config')).status, 200);

  await release();
  for (const reply of await Promise.all(crowd)) assert.ok([204, 503].includes(reply.status));
  assert.equal((await save()).status, 204);
});

test('with every place for slow reads taken, one more is refused and everything else goes on', async (t) => {
  const { context, product, guest, shopper } = await serverBesideCommand(t);
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  const slow = Array.from({ length: context.engine.slowReadsAtOnce }, () =>
    context.readSlowly(() => finished),
  );

  await assert.rejects(context.readSlowly(assert.fail), { code: 'busy' });
  assert.equal((await guest.get(`/products?barcode=${product.barcode}`)).status, 200);
  assert.equal((await shopper.put(`/favorites/product/${product.id}`)).status, 204);
  finish();
  await Promise.all(slow);
  assert.deepEqual((await context.readSlowly((db) => sql`select 1 as one`.execute(db))).rows, [{ one: 1 }]);
});

test("a server's failed transaction leaves nothing, and keeps the database's error code", async (t) => {
  const { context } = await serverBesideCommand(t);
  const insert = (trx) => trx.insertInto('config').values({ name: 'twice', value: '1' }).execute();
  await assert.rejects(
    context.transact((trx) => insert(trx).then(() => insert(trx))),
    context.engine.isUniqueViolation,
  );
  await context.transact(insert);
});

test('once SQLite has rolled a transaction back by itself, its later statements do not run', () => {
  const { execute, close } = connect({ file: ':memory:', cacheMb: 1 });
  const inTransaction = (statement) => execute({ sql: statement, isInTransaction: true });
  execute({ sql: 'create table notes (id integer primary key on conflict rollback)' });
  execute({ sql: 'begin' });
  assert.throws(() => inTransaction('insert into notes values (1), (1)'), /UNIQUE/);
  assert.throws(() => inTransaction('insert into notes values (2)'), /already rolled/);
  inTransaction('rollback');
  assert.deepEqual(execute({ sql: 'select * from notes' }).rows, []);
  close();
});

test('a gate admits in order, and whoever gave up waiting takes no place', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const gate = createGate({ atOnce: 1, waitLimitMs: 100 });
  const admitted = [];
  const visit = (name) => gate.run(() => admitted.push(name));
  const leave = await gate.enter();
  const early = visit('early');
  t.mock.timers.tick(60);
  const later = [visit('second'), visit('third')];
  t.mock.timers.tick(60);

  await assert.rejects(early, { code: 'busy' });
  leave();
  await Promise.all(later);
  assert.deepEqual(admitted, ['second', 'third']);
});

test("nothing else uses up an address's look-ups, and signed-in callers are counted by account", async (t) => {
  const { guest, signIn, origin } = await standInFor(t, { environment: { RATE_LIMITS: 'on' } });
  const [ana, ben] = [await signIn({ email: 'ana@example.com' }), await signIn({ email: 'ben@example.com' })];
  const remaining = async (client, path) => (await client.get(path)).headers.get('x-ratelimit-remaining');
  const scan = '/products?barcode=9529999999993';

  assert.equal(await remaining(guest, '/products'), '1199');
  assert.equal(await remaining(guest, '/categories?barcode=1'), '1198');
  assert.equal(await remaining(apiClient(origin, 'made-up'), '/me'), '1197');
  assert.equal(await remaining(guest, scan), '5999');
  assert.deepEqual([await remaining(ana, '/me'), await remaining(ana, '/products')], ['1199', '1198']);
  assert.equal(await remaining(ben, '/me'), '1199');
});
