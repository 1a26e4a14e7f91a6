import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { setTimeout as wait } from 'node:timers/promises';
import { apiClient } from '../support/apiClient.js';
import { succeeding } from '../support/flows.js';
import { installationFor } from '../support/installation.js';
import { mailboxFor } from '../support/mailbox.js';
import { providePostgres, serve } from '../support/operations/services.js';
import { requestActions } from '../support/requestActions.js';
import { seeder } from '../support/seed.js';

const SENDERS = Array.from({ length: 6 }, (_, index) => `sender${index}@example.com`);

const postgres = await providePostgres();
after(() => postgres.stop());

async function approveDuringOutage(t, engine) {
  const mailbox = await mailboxFor(t);
  await mailbox.goDown();
  const settings = { SMTP_URL: mailbox.url, PUBLIC_URL: 'https://verify.example.com', RATE_LIMITS: 'off' };
  const installation = await installationFor(t, { engine, settings });
  const context = await installation.open();
  const seed = seeder(context);
  const { open, decide } = requestActions({ seed });
  const startTwo = () => Promise.all([serve(installation), serve(installation)]);
  const waiting = () => context.db.selectFrom('mailQueue').selectAll().execute();

  const killed = await startTwo();
  const clientOf = async (person, turn) =>
    apiClient(killed[turn % 2].origin, (await seed.session(person)).token);
  const requests = [];
  for (const [turn, email] of SENDERS.entries()) {
    requests.push(await open(await clientOf({ email }, turn), { barcode: seed.barcode(1) }));
  }
  await succeeding(decide(await clientOf({ isModerator: true }, 0), requests[0], 'approve'));
  while (!killed.some(({ lines }) => lines.join().includes('will be tried again'))) await wait(50, null, t);
  await Promise.all(killed.map((server) => server.stop('SIGKILL')));
  assert.equal((await waiting()).length, SENDERS.length);

  await mailbox.comeUp();
  const restarted = await startTwo();
  while ((await waiting()).length > 0) await wait(100, null, t);
  await Promise.all(restarted.map((server) => server.stop()));
  assert.deepEqual(mailbox.messages.flatMap(({ to }) => to).sort(), SENDERS);
}

describe(
  'with mail down, an approval and a kill, each sender gets one message',
  { concurrency: true },
  () => {
    for (const engine of ['sqlite', 'postgres']) {
      test(`from two instances on ${engine}`, { timeout: 180_000 }, (t) => approveDuringOutage(t, engine));
    }
  },
);
