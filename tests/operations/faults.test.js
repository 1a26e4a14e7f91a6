import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { apiClient } from '../support/apiClient.js';
import { installationFor } from '../support/installation.js';
import { startLoad } from '../support/operations/load.js';
import { providePostgres, serve } from '../support/operations/services.js';
import { createSmallDisk } from '../support/operations/smallDisk.js';
import { seeder } from '../support/seed.js';

const CLIENTS = 200;
const KILLS = Number(process.env.KILLS ?? 50);
const WRITES_BETWEEN_KILLS = 15;
const LIMITS = { timeout: 10 * 60_000 };

const repeat = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));
const sorted = (rows) => rows.map((row) => row.join(' ')).sort();

async function startScene(t, { engine, disk, instances, afterwards }) {
  const settings = { DATA_DIR: path.join(disk.folder, 'data'), RATE_LIMITS: 'off', LOG_LEVEL: 'silent' };
  const installation = await installationFor(t, { engine, settings });
  t.after(afterwards);
  const context = await installation.open();
  const seed = seeder(context);
  const products = [];
  while (products.length < 5) products.push(await seed.product());
  const sessions = await repeat(CLIENTS, () => seed.session());
  // A connection held open here would spare the servers their recovery after a kill.
  await context.close();

  const servers = await repeat(instances, () => serve(installation));
  const origins = () => servers.filter(Boolean).map(({ origin }) => origin);
  const load = startLoad({ sessions, products, origins, signal: t.signal });
  return { installation, servers, load, disk };
}

function killRepeatedly({ installation, servers, load }) {
  return repeat(servers.length, async (place) => {
    for (let kills = 0; kills < KILLS / servers.length; kills += 1) {
      await load.until('writes', WRITES_BETWEEN_KILLS);
      const victim = servers[place];
      servers[place] = null;
      await victim.stop('SIGKILL');
      servers[place] = await serve(installation);
    }
  });
}

async function fillDisk({ servers, load, disk }, recover) {
  const pids = servers.map(({ pid }) => pid);
  await disk.fill(pids);
  await load.until('serverErrors', 3 * CLIENTS);
  await disk.free(pids);
  await recover?.();
  await load.until('writes', CLIENTS);
}

async function assertNothingLostOrDoubled(t, { installation, servers, load, disk }) {
  const clients = await load.finish();
  const { db } = await installation.open();
  const stored = async (table, columns) =>
    sorted((await db.selectFrom(table).select(columns).execute()).map(Object.values));
  const acknowledged = (list) => sorted(clients.flatMap(list));
  const reviews = clients.flatMap(({ userId, reviews }) =>
    Object.entries(reviews).map(([id, { stars, text }]) => [userId, id, stars, text]),
  );
  const favorites = clients.flatMap(({ userId, favorites }) => [...favorites].map((id) => [userId, id]));

  assert.deepEqual(
    await stored('ticketMessages', ['ticketId', 'body']),
    acknowledged(({ messages }) => messages),
  );
  assert.deepEqual(
    await stored('requests', ['id']),
    acknowledged(({ requests }) => requests.map(([id]) => [id])),
  );
  assert.deepEqual(await stored('reviews', ['userId', 'productId', 'stars', 'text']), sorted(reviews));
  assert.deepEqual(await stored('favorites', ['userId', 'targetId']), sorted(favorites));
  for (const { id, ratingCount, favoriteCount } of await db.selectFrom('products').selectAll().execute()) {
    const counts = [reviews, favorites].map((rows) => rows.filter((row) => row[1] === id).length);
    assert.deepEqual([ratingCount, favoriteCount], counts);
  }
  for (const { token, requests } of clients) {
    const replies = await Promise.all(
      requests.map(([, url]) => apiClient(servers[0].origin, token).get(url)),
    );
    for (const { status } of replies) assert.equal(status, 200);
  }
  assert.ok(load.counts.dropped >= KILLS);
  t.diagnostic(`${JSON.stringify(load.counts)}, full disk by ${disk.kind}`);
}

test(
  `on SQLite, ${KILLS} kills and a full disk lose no acknowledged write and double none`,
  LIMITS,
  async (t) => {
    const disk = await createSmallDisk();
    const scene = await startScene(t, { engine: 'sqlite', disk, instances: 1, afterwards: disk.remove });

    await killRepeatedly(scene);
    await fillDisk(scene);
    await assertNothingLostOrDoubled(t, scene);
  },
);

test(
  `on PostgreSQL, nor do ${KILLS} kills of two instances, database restarts and a full disk`,
  LIMITS,
  async (t) => {
    const disk = await createSmallDisk();
    const postgres = await providePostgres({ durable: true, parent: disk.folder });
    const afterwards = () => postgres.stop().finally(disk.remove);
    const scene = await startScene(t, { engine: 'postgres', disk, instances: 2, afterwards });

    await killRepeatedly(scene);
    for (const mode of ['fast', 'immediate']) {
      await postgres.restart(mode);
      await scene.load.until('writes', CLIENTS);
    }
    // PostgreSQL shuts down if it cannot extend its write-ahead log, and is then for its supervisor to start.
    await fillDisk(scene, () => postgres.restart('immediate'));
    await assertNothingLostOrDoubled(t, scene);
  },
);
