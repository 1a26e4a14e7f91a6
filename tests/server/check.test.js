import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { databaseTls } from '../../server/check/findings.js';
import { storePhoto } from '../../server/media/store.js';
import { loadSamples } from '../../server/samples/index.js';
import { runCli } from '../support/cli.js';
import { installationFor } from '../support/installation.js';
import { seeder, testPhoto } from '../support/seed.js';
import { startMailServer } from '../support/signInServices.js';

async function check(environment) {
  const { status, stdout, stderr } = await runCli(['check'], environment);
  assert.equal(stderr, '');
  const lines = stdout.trim().split('\n');
  return { status, verdict: lines.pop(), blocking: lines.filter((line) => line.startsWith('BLOCKS')) };
}

function assertLines(lines, patterns) {
  assert.equal(lines.length, patterns.length, lines.join('\n'));
  patterns.forEach((pattern, index) => assert.match(lines[index], pattern));
}

test('a trial install is told everything that blocks it, each with its remedy', async (t) => {
  const { environment, open } = await installationFor(t);
  await loadSamples(await open());
  const { status, verdict, blocking } = await check({ ...environment, NODE_ENV: '' });

  assert.deepEqual([status, verdict], [1, 'Not ready: 9 to put right.']);
  assertLines(blocking, [
    /NODE_ENV=production/,
    /Set PUBLIC_URL/,
    /Set TRUST_PROXY/,
    /Set SMTP_URL/,
    /sample remove/,
    /moderator add/,
    /config set privacyUrl/,
    /config set termsUrl/,
    /config set supportEmail/,
  ]);
});

test('a ready install passes with no mail sent, and each fault then blocks it', async (t) => {
  const mail = await startMailServer();
  t.after(mail.close);
  const { environment, folder, open } = await installationFor(t);
  const context = await open();
  await seeder(context).session({ isModerator: true });
  await storePhoto(context, { bytes: await testPhoto() });
  const live = {
    ...environment,
    NODE_ENV: 'production',
    PUBLIC_URL: 'https://verify.example.com',
    TRUST_PROXY: 'loopback',
    SMTP_URL: mail.url,
    MAIL_FROM: 'Verify <hello@example.com>',
  };
  const links = { privacyUrl: 'https://example.com/privacy', termsUrl: 'https://example.com/terms' };
  await seeder(context).config(links);
  await runCli(['config', 'set', 'supportEmail', 'Help@Example.com'], live);

  assert.deepEqual(await check(live), { status: 0, verdict: 'Ready to go live.', blocking: [] });
  const mistyped = path.join(folder, 'mistyped');
  const faults = [
    [
      { SMTP_URL: mail.url.replace('p%40ss', 'wrong'), RATE_LIMITS: 'off' },
      [/RATE_LIMITS/, /Wrong password/],
    ],
    [{ PORT: 'many' }, [/Settings: .*PORT/]],
    [{ DATA_DIR: mistyped }, [environment.DATABASE_URL ? /lacks some of .* media/ : /no database at/]],
  ];
  for (const [changes, patterns] of faults) {
    const { status, blocking } = await check({ ...live, ...changes });
    assert.equal(status, 1);
    assertLines(blocking, patterns);
  }
  assert.deepEqual([mail.messages, existsSync(mistyped)], [[], Boolean(environment.DATABASE_URL)]);
});

test('a database on another machine needs TLS, or a decision to do without', () => {
  const judge = (DATABASE_URL) =>
    [...databaseTls({ settings: { DATABASE_URL } })].map(({ isBlocking }) =>
      isBlocking ? 'blocks' : 'advice',
    );
  const cases = {
    'postgres://app@127.0.0.1/verify': [],
    'postgres://app@localhost/verify?host=/run/postgresql': [],
    'postgres://app@db.example.com/verify?sslmode=verify-full': [],
    'postgres://app@db.example.com/verify': ['blocks'],
    'postgres://app@db.example.com/verify?sslmode=no-verify': ['advice'],
    'postgres://app@db.example.com/verify?sslmode=disable': ['advice'],
  };
  for (const [address, expected] of Object.entries(cases))
    assert.deepEqual(judge(address), expected, address);
});
