import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openContext } from '../../server/context.js';
import { readSettings } from '../../server/settings.js';
import { apiClient } from '../support/apiClient.js';
import { runCli, startServer } from '../support/cli.js';
import { createScratch } from '../support/scratch.js';
import { seeder } from '../support/seed.js';

test('config and moderator commands take effect on a running server', async (t) => {
  const { environment, remove } = await createScratch();
  const server = await startServer(environment);
  const context = await openContext(readSettings(environment));
  t.after(() => Promise.all([server.stop(), context.close()]).then(remove));
  const run = (...words) => runCli(words, environment);
  const person = apiClient(
    server.origin,
    (await seeder(context).session({ email: 'pat@example.com' })).token,
  );

  await Promise.all([
    run('config', 'set', 'nearbyRegions', 'us, uk'),
    run('config', 'set', 'POINTSACTIVE', 'Yes'),
    run('config', 'set', 'signInMethods', 'email,google'),
    run('moderator', 'add', ' Pat@Example.com '),
  ]);
  const { nearbyRegions, pointsActive, signInMethods } = (await person.get('/config')).body;
  assert.deepEqual([nearbyRegions, pointsActive, signInMethods], [['US', 'GB'], true, ['email']]);
  assert.equal((await run('config', 'get', 'nearbyRegions')).stdout, 'US,GB\n');
  assert.equal((await person.get('/staff/requests')).status, 200);

  await run('moderator', 'remove', 'pat@example.com');
  assert.equal((await person.get('/staff/requests')).status, 403);

  const mistakes = [
    [run('config', 'set', 'nearbyRegions', 'Britain'), /two-letter country codes/],
    [run('config', 'get', 'colour'), /no config key "colour"/],
    [run('moderator', 'remove', 'nobody@example.com'), /No account/],
    [runCli(['serve'], { ...environment, PORT: 'many' }), /PORT/],
    [runCli(['serve'], { ...environment, PORT: new URL(server.origin).port }), /Cannot listen/],
    [runCli(['serve', '--sample'], { ...environment, NODE_ENV: 'production' }), /without --sample/],
  ];
  for (const [running, message] of mistakes) {
    const { status, stderr } = await running;
    assert.equal(status, 1);
    assert.match(stderr, message);
    assert.doesNotMatch(stderr, /\n\s+at /);
  }
});
