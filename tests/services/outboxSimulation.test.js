import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE_MS } from '../../domain/limits.js';
import { API_PREFIX } from '../../domain/media.js';
import { ApiError, apiCall } from '../../services/apiCall.js';
import { createPhone } from '../support/outboxPhone.js';
import { standInFor } from '../support/standIn.js';

const SEQUENCES = 1000;
const AT_ONCE = 10;

const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([name, count]) => Array(count).fill(name)));
const WRITES = { reply: 5, favorite: 3, submit: 1 };
const UPSETS = {
  kill: 3,
  wait: 2,
  expireSession: 1,
  switchAccount: 2,
  signOut: 1,
  discard: 1,
  sweepUploads: 1,
};
const sequenceOf = fc.record({
  steps: fc.array(
    fc.record({ action: weighted({ ...WRITES, ...UPSETS }), turns: fc.nat(6), flag: fc.boolean() }),
    {
      minLength: 6,
      maxLength: 12,
    },
  ),
  faults: fc.array(weighted({ none: 4, offline: 2, loseReply: 2, serverError: 1 }), {
    minLength: 12,
    maxLength: 12,
  }),
});

/** A phone shared by two people, whose calls meet `faults` one after another. */
async function setUp(standIn, faults, tally) {
  const people = [await standIn.signIn(), await standIn.signIn()];
  const { id: ticketId } = (
    await people[0].post('/tickets', { subject: 'A', category: 'other', message: 'Opening' })
  ).body;
  const { id: otherId } = (
    await people[1].post('/tickets', { subject: 'B', category: 'other', message: 'Opening' })
  ).body;
  [people[0].ticketId, people[1].ticketId] = [ticketId, otherId];

  const phone = createPhone({
    async transport(path, options) {
      const fault = faults.shift() ?? 'none';
      tally(fault);
      if (fault === 'offline') throw new ApiError({ code: 'unreachable' });
      if (fault === 'serverError') throw new ApiError({ code: 'internal', status: 500 });
      const reply = await apiCall(standIn.origin + API_PREFIX + path, options).catch((error) => {
        tally(error.code);
        throw error;
      });
      if (fault === 'loseReply') throw new ApiError({ code: 'unreachable' });
      return reply;
    },
  });
  phone.signIn(people[0]);
  return { phone, people };
}

async function runSequence(standIn, { steps, faults }, { product, photo, tally }) {
  const { phone, people } = await setUp(standIn, faults, tally);
  const { db } = standIn.context;
  // A write is owed once the outbox has accepted it, unless the user then discards it.
  const writes = [];
  let person = people[0];

  async function signInAs(someone) {
    person = someone;
    phone.signIn(await standIn.seed.session({ email: someone.email }));
  }
  async function queue(kind, mark, command, payload) {
    if (!phone.session.user) await signInAs(person);
    const write = { kind, mark, person, isOwed: false };
    writes.push(write);
    phone.outbox
      .enqueue(command, payload)
      .then(({ entry }) => Object.assign(write, { id: entry.id, isOwed: !write.isForgiven }));
  }
  const forgive = (isChosen) =>
    writes.filter(isChosen).forEach((write) => Object.assign(write, { isOwed: false, isForgiven: true }));

  const actions = {
    reply: (mark) => queue('reply', mark, 'ticket.reply', { ticketId: person.ticketId, body: mark }),
    favorite: (mark, isSaved) =>
      queue('favorite', isSaved, 'favorite.set', {
        targetType: 'product',
        targetId: product.id,
        target: {},
        isSaved,
      }),
    submit(mark, hasTwoPhotos) {
      const photos = hasTwoPhotos ? [`${mark}a.jpg`, `${mark}b.jpg`] : [`${mark}a.jpg`];
      for (const name of photos) phone.photos.set(name, photo);
      const fields = { name: mark, brand: 'B', categoryId: product.categoryId };
      return queue('submit', mark, 'request.create', {
        barcode: standIn.seed.barcode(writes.length),
        ...fields,
        photos,
      });
    },
    kill: () => phone.kill(),
    async wait() {
      await phone.settle();
      phone.pass(MINUTE_MS);
    },
    expireSession: () => db.deleteFrom('sessions').where('userId', '=', person.user.id).execute(),
    switchAccount: () => signInAs(people.find((someone) => someone !== person)),
    async signOut() {
      const unsent = phone.entries.filter(({ ownerId }) => ownerId === person.user.id).map(({ id }) => id);
      phone.signIn(null);
      forgive(
        (write) =>
          write.person === person && (!write.id || unsent.includes(write.id) || phone.disk.has(write.id)),
      );
      await phone.outbox.forget(person.user.id);
    },
    async discard() {
      const entry = phone.entries.find(({ ownerId }) => ownerId === phone.session.user?.id);
      forgive((write) => entry && write.id === entry.id);
      await phone.outbox.discard(entry?.id);
    },
    sweepUploads: () =>
      db.deleteFrom('media').where('ownerId', '=', person.user.id).where('isAttached', '=', 0).execute(),
  };

  for (const [index, { action, turns, flag }] of steps.entries()) {
    tally(action);
    await actions[action](`step-${index}`, flag);
    for (let turn = 0; turn < turns; turn += 1) await new Promise(setImmediate);
  }

  faults.length = 0;
  for (const someone of people) {
    await signInAs(someone);
    for (let round = 0; round < 3; round += 1) await actions.wait();
    await phone.settle();
  }
  assert.deepEqual([phone.entries, phone.disk.size, phone.errors], [[], 0, []]);
  for (const someone of people)
    await assertArrived(
      db,
      someone,
      writes.filter((write) => write.person === someone),
    );
  for (const { isOwed } of writes) tally(isOwed ? 'owed' : 'notOwed');
}

async function assertArrived(db, { user }, writes) {
  const column = async (table, owner, name) =>
    (
      await db
        .selectFrom(table)
        .select(name)
        .where(owner, '=', user.id)
        .orderBy(table === 'favorites' ? name : 'id')
        .execute()
    ).map((row) => row[name]);
  const arrived = {
    reply: (await column('ticketMessages', 'authorId', 'body')).slice(1),
    submit: (await column('requests', 'userId', 'name')).sort(),
  };

  for (const [kind, marks] of Object.entries(arrived)) {
    const expected = writes.filter(
      (write) => write.kind === kind && (write.isOwed || marks.includes(write.mark)),
    );
    assert.deepEqual(
      marks.toSorted(),
      expected.map(({ mark }) => mark).sort(),
      'none lost, doubled or sent as another',
    );
  }
  const owedReplies = writes.filter(({ kind, isOwed }) => kind === 'reply' && isOwed).map(({ mark }) => mark);
  assert.deepEqual(
    arrived.reply.filter((mark) => owedReplies.includes(mark)),
    owedReplies,
    'in order',
  );

  const hearts = writes.filter(({ kind }) => kind === 'favorite');
  if (hearts.every(({ isOwed }) => isOwed)) {
    assert.equal((await column('favorites', 'userId', 'targetId')).length > 0, hearts.at(-1)?.mark ?? false);
  }
}

test('1,000 sequences of writes and upsets lose nothing, double nothing and send nothing as the wrong person', async (t) => {
  const standIn = await standInFor(t);
  const counts = {};
  const tally = (name) => (counts[name] = (counts[name] ?? 0) + 1);
  const shared = {
    product: await standIn.seed.product(),
    photo: await standIn.seed.photo({ width: 8, height: 8 }),
    tally,
  };
  const sequences = fc.sample(sequenceOf, { seed: 2027, numRuns: SEQUENCES, unbiased: true });

  async function runNext() {
    for (let sequence = sequences.pop(); sequence; sequence = sequences.pop()) {
      const story = JSON.stringify(sequence);
      await runSequence(standIn, sequence, shared).catch((error) =>
        assert.fail(`${error.message}\n${story}`),
      );
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, runNext));

  t.diagnostic(JSON.stringify(counts));
  for (const name of ['owed', 'kill', 'loseReply', 'serverError', 'unauthorized', 'switchAccount'])
    assert.ok(counts[name] > 100, name);
});
