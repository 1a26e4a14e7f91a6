import assert from 'node:assert/strict';
import { test } from 'node:test';
import { THREAD_LIMIT } from '../../domain/ticket.js';
import { eraseTicketsOf } from '../../server/tickets/erasure.js';
import { standInFor } from '../support/standIn.js';

const FORM = { subject: 'Wrong brand shown', category: 'content', message: 'The <b>brand</b> is wrong 🧴' };

async function start(t) {
  const standIn = await standInFor(t);
  const shopper = await standIn.signIn({ displayName: 'Sam' });
  const moderator = await standIn.signIn({ isModerator: true, displayName: 'Mona' });
  const { id } = (await shopper.post('/tickets', FORM)).body;
  return {
    standIn,
    shopper,
    moderator,
    id,
    thread: async () => (await shopper.get(`/tickets/${id}`)).body,
    unread: async () => (await shopper.get('/tickets/unread-count')).body.count,
    reply: (body) => shopper.post(`/tickets/${id}/messages`, { body }),
    answer: (body) => moderator.post(`/staff/tickets/${id}/reply`, { body }),
    close: (version) => moderator.post(`/staff/tickets/${id}/close`, { version }),
  };
}

const refusal = ({ status, body }) => [status, body.error?.code];

test('a staff reply answers the ticket and marks it unread, without naming the moderator', async (t) => {
  const { thread, unread, answer } = await start(t);
  assert.deepEqual([(await thread()).status, await unread()], ['open', 0]);
  assert.equal((await answer('Fixed, thank you.')).status, 201);

  const ticket = await thread();
  assert.deepEqual([ticket.status, ticket.isUnread, await unread()], ['answered', true, 1]);
  assert.deepEqual(
    ticket.messages.map(({ body, isFromStaff }) => [body, isFromStaff]),
    [
      [FORM.message, false],
      ['Fixed, thank you.', true],
    ],
  );
  assert.doesNotMatch(JSON.stringify(ticket), /Mona|author/);
});

test('reading clears the marker, but not for a reply that came later', async (t) => {
  const { shopper, id, unread, answer } = await start(t);
  await answer('First');
  await answer('Second');
  await shopper.put(`/tickets/${id}/read`, { version: 2 });
  assert.equal(await unread(), 1);
  await shopper.put(`/tickets/${id}/read`, { version: 3 });
  assert.equal(await unread(), 0);
});

test("a shopper's reply reopens an answered or a closed ticket", async (t) => {
  const { thread, reply, answer, close } = await start(t);
  await answer('Does it work now?');
  await reply('Not yet');
  assert.equal((await thread()).status, 'open');

  assert.equal((await close(3)).status, 204);
  assert.equal((await thread()).status, 'closed');
  assert.deepEqual(refusal(await answer('One more thing')), [409, 'ticket_closed']);
  await reply('It is back');
  assert.equal((await thread()).status, 'open');
});

test('staff cannot close over a message they have not seen, and their actions are audited', async (t) => {
  const { standIn, reply, answer, close } = await start(t);
  await reply('More detail');
  assert.deepEqual(refusal(await close(1)), [409, 'stale_version']);
  await answer('Thanks');
  assert.deepEqual([(await close(3)).status, (await close(3)).status], [204, 204]);

  const audited = await standIn.context.db
    .selectFrom('auditEntries')
    .select('action')
    .orderBy('id')
    .execute();
  assert.deepEqual(
    audited.map(({ action }) => action),
    ['ticket.reply', 'ticket.close'],
  );
});

test('the queue pages from the longest wait, and a shopper sees the latest change first', async (t) => {
  const { standIn, shopper, moderator, answer } = await start(t);
  for (const subject of ['Second', 'Third']) await shopper.post('/tickets', { ...FORM, subject });
  const subjects = ({ body }) => body.items.map(({ subject }) => subject);

  const firstPage = await moderator.get('/staff/tickets?limit=2');
  assert.deepEqual(subjects(firstPage), [FORM.subject, 'Second']);
  assert.equal(firstPage.body.items[0].userName, 'Sam');
  assert.deepEqual(subjects(await moderator.get(`/staff/tickets?cursor=${firstPage.body.nextCursor}`)), [
    'Third',
  ]);

  standIn.advanceClock(1000);
  await answer('Done');
  assert.deepEqual((await moderator.get('/staff/tickets/count')).body, { count: 2 });
  assert.deepEqual(subjects(await moderator.get('/staff/tickets?status=answered')), [FORM.subject]);
  assert.deepEqual(subjects(await shopper.get('/tickets')), [FORM.subject, 'Third', 'Second']);
});

test("a ticket is its owner's and the staff's alone", async (t) => {
  const { standIn, shopper, moderator, id } = await start(t);
  const stranger = await standIn.signIn();
  assert.deepEqual((await stranger.get('/tickets')).body.items, []);
  assert.equal((await stranger.get(`/tickets/${id}`)).status, 404);
  assert.equal((await stranger.post(`/tickets/${id}/messages`, { body: 'Hello' })).status, 404);
  assert.equal((await stranger.put(`/tickets/${id}/read`, { version: 1 })).status, 404);
  assert.equal((await shopper.post(`/staff/tickets/${id}/reply`, { body: 'Hello' })).status, 403);
  assert.equal((await standIn.guest.post('/tickets', FORM)).status, 401);
  assert.equal((await moderator.get('/staff/tickets/missing')).status, 404);
});

test('bad input is refused and adds nothing', async (t) => {
  const { shopper, thread, reply } = await start(t);
  const changes = [
    { subject: '  ' },
    { subject: 'x'.repeat(121) },
    { category: 'billing' },
    { message: 'a\0b' },
    { status: 'closed' },
  ];
  for (const change of changes) {
    assert.equal(
      (await shopper.post('/tickets', { ...FORM, ...change })).status,
      400,
      JSON.stringify(change),
    );
  }
  for (const body of ['\n', 'x'.repeat(2001), 7]) assert.equal((await reply(body)).status, 400);
  assert.equal((await shopper.get('/tickets')).body.items.length, 1);
  assert.equal((await thread()).messages.length, 1);
});

test('a repeated write adds one message, and simultaneous ones all land', async (t) => {
  const { shopper, id, thread, reply, answer } = await start(t);
  const repeat = () =>
    shopper.post(`/tickets/${id}/messages`, { body: 'Once' }, { 'idempotency-key': 'reply-1' });
  await Promise.all([repeat(), repeat(), answer('From staff'), reply('Again')]);
  const { messages, version } = await thread();
  assert.deepEqual([messages.length, version], [4, 4]);
});

test('a full thread takes no more from the shopper', async (t) => {
  const { standIn, id, reply } = await start(t);
  const filler = Array.from({ length: THREAD_LIMIT - 2 }, (_, index) => ({
    id: `filler-${index}`,
    ticketId: id,
    ticketVersion: -index,
    isFromStaff: 1,
    body: 'Earlier',
    createdAt: standIn.context.now(),
  }));
  await standIn.context.db.insertInto('ticketMessages').values(filler).execute();
  assert.equal((await reply('The last')).status, 201);
  assert.deepEqual(refusal(await reply('One too many')), [409, 'ticket_full']);
});

test("erasure keeps a moderator's replies, unnamed, and removes a shopper's tickets whole", async (t) => {
  const { standIn, shopper, moderator, id, answer } = await start(t);
  const { db, transact } = standIn.context;
  const colleague = await standIn.signIn({ isModerator: true });
  const lastMessage = async () => (await colleague.get(`/staff/tickets/${id}`)).body.messages.at(-1);
  await answer('We are on it');
  assert.equal((await lastMessage()).authorName, 'Mona');

  await transact((trx) => eraseTicketsOf(trx, { userId: moderator.user.id }));
  const { body, authorName } = await lastMessage();
  assert.deepEqual([body, authorName], ['We are on it', null]);

  await transact((trx) => eraseTicketsOf(trx, { userId: shopper.user.id }));
  for (const table of ['tickets', 'ticketMessages'])
    assert.deepEqual(await db.selectFrom(table).selectAll().execute(), []);
});

test('a reply over a follow-up that staff have not seen is kept, and the ticket stays open', async (t) => {
  const { moderator, id, thread, reply } = await start(t);
  const answerAt = async (version) =>
    (await moderator.post(`/staff/tickets/${id}/reply`, { body: 'Fixed.', version })).body.status;
  await reply('Also, the name is wrong');
  assert.equal(await answerAt(1), 'open');
  const ticket = await thread();
  assert.deepEqual([ticket.status, ticket.isUnread, ticket.messages.length], ['open', true, 3]);
  assert.deepEqual([await answerAt(3), await answerAt(3)], ['answered', 'answered']);
});

test('asking for news keeps a ticket first in the queue, and reopening joins its end', async (t) => {
  const { standIn, shopper, moderator, id, reply, answer } = await start(t);
  const queue = async () => (await moderator.get('/staff/tickets')).body;
  const later = (await shopper.post('/tickets', FORM)).body.id;
  standIn.advanceClock(1000);
  await reply('Any news?');
  assert.deepEqual(
    [(await queue()).items.map((item) => item.id), (await queue()).openCount],
    [[id, later], 2],
  );

  await answer('Fixed.');
  await reply('Not quite');
  assert.deepEqual(
    (await queue()).items.map((item) => item.id),
    [later, id],
  );
});

test('closing without a reply leaves an unread mark', async (t) => {
  const { unread, close } = await start(t);
  await close(1);
  assert.equal(await unread(), 1);
});

test('a moderator leaves their own ticket to a colleague', async (t) => {
  const { standIn, moderator } = await start(t);
  const colleague = await standIn.signIn({ isModerator: true });
  const path = `/staff/tickets/${(await moderator.post('/tickets', FORM)).body.id}`;
  assert.deepEqual(refusal(await moderator.post(`${path}/reply`, { body: 'Granted' })), [403, 'own_case']);
  assert.deepEqual(refusal(await moderator.post(`${path}/close`, { version: 1 })), [403, 'own_case']);
  assert.equal((await colleague.post(`${path}/close`, { version: 1 })).status, 204);
});
