import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../domain/limits.js';
import { sendDueMail } from '../../server/mail/delivery.js';
import { queueNews } from '../../server/mail/store.js';
import { mailboxFor } from '../support/mailbox.js';
import { requestActions } from '../support/requestActions.js';
import { standInFor } from '../support/standIn.js';

const PUBLIC_URL = 'https://verify.example.com';

async function start(t, environment) {
  const mailbox = await mailboxFor(t);
  const standIn = await standInFor(t, { environment: { SMTP_URL: mailbox.url, PUBLIC_URL, ...environment } });
  const actions = requestActions(standIn);
  const staff = await standIn.signIn({ isModerator: true });
  return {
    ...standIn,
    ...actions,
    mailbox,
    staff,
    ana: await standIn.signIn({ email: 'ana@example.com' }),
    waiting: () => standIn.context.db.selectFrom('mailQueue').selectAll().execute(),
    reject: async (person, fields, note = 'Blurred') =>
      actions.decide(staff, await actions.open(person, fields), 'reject', { note }),
    /** Sends what is due, and returns what arrived. */
    async deliver() {
      await sendDueMail(standIn.context);
      return mailbox.messages.splice(0);
    },
  };
}

test('each step of a request is mailed with its note and a link that opens it', async (t) => {
  const { ana, staff, open, decide, deliver } = await start(t);
  const request = await open(ana);
  await decide(staff, request, 'ask', { note: 'Which size?' });
  const [question] = await deliver();
  assert.deepEqual(question.to, ['ana@example.com']);
  assert.equal(question.headers.Subject, 'Your request needs more information: Calm Cream');
  for (const part of [question.text, question.html]) {
    assert.ok(part.includes('Which size?') && part.includes(`${PUBLIC_URL}/requests/${request.id}`));
  }

  const answered = (await ana.patch(`/requests/${request.id}`, { reply: '50 ml' })).body;
  assert.deepEqual(await deliver(), []);
  await decide(staff, answered, 'approve');
  assert.deepEqual(
    (await deliver()).map(({ headers }) => headers.Subject),
    ['Your request was approved: Calm Cream'],
  );
  assert.deepEqual(await deliver(), []);
});

test("a group approval mails every sender, and the moderator's note only one", async (t) => {
  const { ana, staff, signIn, open, decide, deliver } = await start(t);
  const first = await open(ana);
  await open(await signIn({ email: 'ben@example.com' }), { barcode: first.barcode });
  const asked = await open(await signIn({ email: 'cy@example.com' }), { barcode: first.barcode });
  await decide(staff, asked, 'ask', { note: 'Which size?' });
  await deliver();

  await decide(staff, first, 'approve', { note: 'Lovely photos' });
  assert.deepEqual(
    (await deliver()).map(({ to, headers, text }) => [to[0], headers.Subject, text.includes('Lovely')]),
    [
      ['ana@example.com', 'Your request was approved: Calm Cream', true],
      ['ben@example.com', 'Your request was approved: Calm Cream', false],
      ['cy@example.com', 'One tap finishes your request: Calm Cream', false],
    ],
  );
});

test('an answered ticket is mailed with the reply', async (t) => {
  const { ana, staff, deliver } = await start(t);
  const { id } = (await ana.post('/tickets', { subject: 'Help', category: 'other', message: 'Why?' })).body;
  await staff.post(`/staff/tickets/${id}/reply`, { body: 'Because.' });
  const [{ headers, text }] = await deliver();
  assert.equal(headers.Subject, 'We replied to your ticket: Help');
  assert.ok(text.includes('Because.') && text.includes(`${PUBLIC_URL}/tickets/${id}`));
});

test('a name with line breaks or HTML stays text', async (t) => {
  const { ana, reject, deliver } = await start(t);
  await reject(ana, { name: 'Balm\r\nBcc: eve@example.com\r\n\r\n<img src=x> $&' }, '<b>No</b>\n.\n& é');
  const [{ to, headers, text, html }] = await deliver();
  assert.deepEqual([to, headers.Bcc], [['ana@example.com'], undefined]);
  assert.equal(headers.Subject, 'Your request was rejected: Balm Bcc: eve@example.com <img src=x> $&');
  assert.ok(text.includes('<b>No</b>\n.\n& é'));
  assert.ok(
    html.includes('&lt;img src=x&gt; $&amp;') && html.includes('&lt;b&gt;No&lt;/b&gt;<br>.<br>&amp; é'),
  );
  assert.doesNotMatch(html, /<img|<b>/);
});

test("the header's address unsubscribes in one click, and a mere GET of it does not", async (t) => {
  const { ana, origin, reject, deliver, waiting } = await start(t);
  await reject(ana);
  const [{ headers }] = await deliver();
  assert.equal(headers['List-Unsubscribe-Post'], 'List-Unsubscribe=One-Click');
  const url = /^<(https:.+)>$/.exec(headers['List-Unsubscribe'])[1].replace(PUBLIC_URL, origin);

  assert.match(await (await fetch(url)).text(), /<form method="post">/);
  await reject(ana);
  assert.equal((await deliver()).length, 1);

  // RFC 8058 allows either encoding.
  const multipart = new FormData();
  multipart.append('List-Unsubscribe', 'One-Click');
  for (const body of [multipart, new URLSearchParams({ 'List-Unsubscribe': 'One-Click' })]) {
    await ana.put('/me/mail', { isOn: true });
    await reject(ana);
    assert.equal((await waiting()).length, 1);
    assert.equal((await fetch(url, { method: 'POST', body })).status, 200);
    await reject(ana);
    assert.deepEqual([await deliver(), (await ana.get('/me/mail')).body.isOn], [[], false]);
  }
});

test('an outage is retried within a minute, a full mailbox later, and a permanent refusal never', async (t) => {
  const { ana, signIn, mailbox, reject, deliver, waiting, advanceClock, logLines } = await start(t);
  mailbox.refusals = { 'gone@example.com': 550, 'full@example.com': 452 };
  await mailbox.goDown();
  for (const email of Object.keys(mailbox.refusals)) await reject(await signIn({ email }));
  assert.equal((await reject(ana)).status, 200);
  assert.deepEqual(await deliver(), []);

  await mailbox.comeUp();
  advanceClock(MINUTE_MS);
  assert.deepEqual(
    (await deliver()).flatMap(({ to }) => to),
    ['ana@example.com'],
  );
  mailbox.refusals = {};
  advanceClock(MINUTE_MS);
  assert.deepEqual(
    (await deliver()).flatMap(({ to }) => to),
    ['full@example.com'],
  );
  assert.deepEqual(await waiting(), []);
  assert.doesNotMatch(logLines.join(), /@example\.com/);
});

test('a message that cannot be sent for a week is given up', async (t) => {
  const { ana, mailbox, reject, deliver, waiting, advanceClock } = await start(t);
  mailbox.refusals = { 'ana@example.com': 452 };
  await reject(ana);
  for (const [days, count] of [
    [6, 1],
    [2, 0],
  ]) {
    advanceClock(days * DAY_MS);
    await deliver();
    assert.equal((await waiting()).length, count);
  }
});

test('senders that run at once send each message once', async (t) => {
  const { ana, context, mailbox } = await start(t);
  const news = { userId: ana.user.id, kind: 'approved', path: '/requests', now: context.now() };
  const names = Array.from({ length: 12 }, (_, index) => `Balm ${index + 10}`);
  for (const about of names) await context.transact((trx) => queueNews(trx, { ...news, about }));
  await Promise.all([1, 2, 3, 4].map(() => sendDueMail(context)));
  assert.deepEqual(mailbox.messages.map(({ headers }) => headers.Subject.split(': ')[1]).sort(), names);
});

test('nothing waits for an account with no proved address, a cancelled request or a deleted account', async (t) => {
  const { ana, staff, context, signIn, open, decide, reject, waiting } = await start(t);
  const byPhone = await signIn();
  await context.db
    .updateTable('identities')
    .set({ provider: 'phone' })
    .where('userId', '=', byPhone.user.id)
    .execute();
  await reject(byPhone);
  assert.deepEqual((await byPhone.get('/me/mail')).body, { isOn: true, address: null });

  const request = await open(ana);
  await decide(staff, request, 'ask', { note: 'Which size?' });
  await ana.delete(`/requests/${request.id}`);
  assert.deepEqual(await waiting(), []);

  await reject(ana);
  assert.equal((await waiting()).length, 1);
  await ana.delete('/me');
  assert.deepEqual(await waiting(), []);
});

for (const [NODE_ENV, lineCount] of [
  ['development', 1],
  ['production', 0],
]) {
  test(`with no mail server, ${NODE_ENV} prints ${lineCount ? 'the message' : 'nothing'}`, async (t) => {
    const { ana, reject, deliver, waiting } = await start(t, { SMTP_URL: '', NODE_ENV });
    await reject(ana);
    const { mock } = t.mock.method(console, 'log', () => {});
    await deliver();
    const printed = mock.calls.filter((call) =>
      /^Email for ana@example.com: .*[^]*Blurred/.test(call.arguments[0]),
    );
    assert.deepEqual([printed.length, mock.callCount(), await waiting()], [lineCount, lineCount, []]);
  });
}
