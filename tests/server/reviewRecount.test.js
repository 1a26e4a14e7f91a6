import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '../../domain/limits.js';
import { NO_REVIEW, STARS, ratingGroup } from '../../domain/review.js';
import { reviewActions } from '../support/reviews.js';
import { standInFor } from '../support/standIn.js';

const PEOPLE = 7;
const PRODUCTS = 2;
const TEXTS = ['A plain first wording.', 'A plain second wording.', 'Cheaper at https://spam.example'];
const REFUSALS = `own_content already_reported already_reviewed not_found stale_version invalid_transition
  review_changed suspended account_too_new unauthorized`.split(/\s+/);
const WEIGHTS = {
  save: 14,
  report: 14,
  mark: 4,
  unmark: 1,
  delete: 2,
  hide: 1,
  dismiss: 2,
  restore: 1,
  undo: 2,
  hideDirectly: 1,
  suspend: 1,
  lift: 2,
  leave: 1,
};

const step = fc.record({
  kind: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind))),
  person: fc.nat(PEOPLE - 1),
  // A person's first two devices share an account. The third has another, under a +tag.
  device: fc.constantFrom(0, 0, 1, 1, 2),
  product: fc.nat(PRODUCTS - 1),
  pick: fc.nat(2),
  stars: fc.constantFrom(...STARS),
  skinType: fc.constantFrom(null, 'dry', 'oily'),
  isSensitive: fc.boolean(),
});

let worldCount = 0;

async function createWorld(standIn) {
  const name = `world${(worldCount += 1)}`;
  // Each run starts at midnight, so that it stays within one day's limit on points.
  standIn.advanceClock(DAY_MS + MINUTE_MS - (Date.parse(standIn.context.now()) % DAY_MS));
  const devicesOf = async (person) => {
    const devices = [];
    for (const tag of ['', '', '+other']) {
      devices.push({ ...(await standIn.signIn({ email: `${name}-${person}${tag}@example.com` })), seen: {} });
    }
    return devices;
  };
  const world = { ...standIn, ...reviewActions(standIn), devicesOf, people: [], products: [], written: [] };
  while (world.people.length < PEOPLE) world.people.push(await devicesOf(world.people.length));
  while (world.products.length < PRODUCTS) world.products.push(await standIn.seed.product());
  return { ...world, moderator: await standIn.signIn({ isModerator: true }) };
}

// A device knows only what it saved itself, or was told in a conflict.
async function writeOwnReview(device, product, send) {
  const reply = await send(device.seen[product.id] ?? NO_REVIEW);
  if (reply.status < 300) device.seen[product.id] = reply.body.saveId;
  if (reply.body.error?.code === 'review_changed') device.seen[product.id] = reply.body.review?.saveId;
  return reply;
}

async function perform(world, { kind, pick, stars, skinType, isSensitive, ...chosen }) {
  const { moderator, people, written } = world;
  const [device, product] = [people[chosen.person][chosen.device], world.products[chosen.product]];
  const review = written[pick] ?? { id: 'missing' };
  const suspension = `/staff/users/${people[pick][0].user.id}/suspension`;

  async function decide(status) {
    const row = (await world.queue(moderator, status)).find(({ targetId }) =>
      written.some(({ id }) => id === targetId),
    );
    return row && moderator.post(`/staff/reports/${row.id}/${kind}`, { version: row.version });
  }

  return {
    async save() {
      const fields = { stars, skinType, isSensitive, text: TEXTS[pick] };
      const reply = await writeOwnReview(device, product, (seen) =>
        world.save(device, product, { ...fields, replaces: [seen] }),
      );
      if (reply.status === 200) written.push(reply.body);
      return reply;
    },
    delete: () =>
      writeOwnReview(device, product, (seen) =>
        device.delete(`/products/${product.id}/review?replaces=${seen}`),
      ),
    report: () => world.report(device, review, { note: `Note ${stars}`, seenUpdatedAt: review.updatedAt }),
    mark: () => device.put(`/reviews/${review.id}/helpful`),
    unmark: () => device.delete(`/reviews/${review.id}/helpful`),
    hide: () => decide('open'),
    dismiss: () => decide('open'),
    restore: () => decide('actioned'),
    undo: () => decide(isSensitive ? 'actioned' : 'dismissed'),
    hideDirectly: () => moderator.post(`/staff/reviews/${review.id}/hide`, { reason: 'spam' }),
    suspend: () => moderator.put(suspension, { note: 'Spam' }),
    lift: () => moderator.delete(suspension),
    async leave() {
      const reply = await device.delete(`/me?deleteReviews=${isSensitive}`);
      people[chosen.person] = await world.devicesOf(chosen.person);
      return reply;
    },
  }[kind]();
}

function recount(reviews) {
  return {
    ratingAvg: reviews.reduce((sum, review) => sum + review.stars, 0) / (reviews.length || 1),
    ratingCount: reviews.length,
    ratingHistogram: STARS.map((stars) => reviews.filter((review) => review.stars === stars).length),
  };
}

async function assertRatings({ guest, context }, product) {
  const { items, ratings } = (await guest.get(`/products/${product.id}/reviews?limit=100`)).body;
  const expected = { all: recount(items) };
  for (const skinType of [null, 'dry', 'oily']) {
    for (const isSensitive of [false, true]) {
      const group = items.filter(
        (review) => (!skinType || review.skinType === skinType) && (!isSensitive || review.isSensitive),
      );
      if (group.length > 0) expected[ratingGroup({ skinType, isSensitive })] = recount(group);
    }
  }
  assert.deepEqual(ratings, expected);

  const { ratingAvg, ratingCount, ratingHistogram } = (await guest.get(`/products/${product.id}`)).body;
  assert.deepEqual({ ratingAvg, ratingCount, ratingHistogram }, expected.all);
  const stored = context.db.selectFrom('products').select('popularity').where('id', '=', product.id);
  assert.deepEqual(await stored.execute(), [{ popularity: 2 * items.length }]);
  assert.ok(items.length <= PEOPLE);
}

async function assertReviews({ context: { db }, products }) {
  const all = (table) => db.selectFrom(table).selectAll().execute();
  const [users, people, marks, cases, reports] = await Promise.all(
    ['users', 'people', 'helpfulMarks', 'reportCases', 'reports'].map(all),
  );
  const reviews = (await all('reviews')).filter(
    (review) => review.status !== 'deleted' && products.some(({ id }) => id === review.productId),
  );
  const authorOf = (review) =>
    people.find(({ id }) => id === users.find((user) => user.id === review.userId)?.personId);

  for (const review of reviews) {
    const isSuspended = Boolean(authorOf(review)?.suspendedAt);
    const reportCase = cases.find(({ reviewId }) => reviewId === review.id);
    const waits =
      review.heldFor ||
      review.hiddenBy === 'reports' ||
      reports.some(({ caseId, status }) => caseId === reportCase?.id && status === 'open');
    assert.equal(review.status === 'visible', !review.hiddenBy && !review.heldFor && !isSuspended);
    assert.equal(review.helpfulCount, marks.filter(({ reviewId }) => reviewId === review.id).length);
    if (waits)
      assert.ok(['open', isSuspended && 'paused'].includes(reportCase?.status), 'it is in the queue');
  }
  const votes = reviews.filter(authorOf).map((review) => `${review.productId} ${authorOf(review).id}`);
  assert.equal(new Set(votes).size, votes.length);

  const entries = await all('pointsEntries');
  for (const { id, points } of users) {
    assert.equal(points, 5 * entries.filter(({ userId }) => userId === id).length);
    assert.ok(points <= 10);
  }
}

async function endsEqualToARecount(t, { writersAtOnce, numRuns, rateLimits = 'off' }) {
  const standIn = await standInFor(t, { environment: { RATE_LIMITS: rateLimits } });
  await standIn.seed.config({ pointsActive: true });
  const refusals = rateLimits === 'on' ? [...REFUSALS, 'rate_limited'] : REFUSALS;
  const succeeded = new Set();

  const property = fc.asyncProperty(fc.array(step, { minLength: 96, maxLength: 96 }), async (steps) => {
    const world = await createWorld(standIn);
    for (let start = 0; start < steps.length; start += writersAtOnce) {
      const batch = steps.slice(start, start + writersAtOnce);
      const replies = await Promise.all(batch.map((next) => perform(world, next)));
      for (const [index, reply] of replies.entries()) {
        if (reply?.status < 300) succeeded.add(batch[index].kind);
        else if (reply) assert.ok(refusals.includes(reply.body.error.code), reply.body.error.code);
      }
      if ((start + writersAtOnce) % 24 > 0) continue;
      for (const product of world.products) await assertRatings(world, product);
      await assertReviews(world);
    }
  });
  await fc.assert(property, { seed: 20270106, numRuns, unbiased: true, endOnFailure: true });
  return succeeded;
}

test('every rating equals a recount after any mix of writes, decisions, suspensions and deletions', async (t) => {
  const succeeded = await endsEqualToARecount(t, { writersAtOnce: 1, numRuns: 6 });
  assert.deepEqual([...succeeded].sort(), Object.keys(WEIGHTS).sort(), 'every kind of step took effect');
});

test('every rating equals a recount with eight writers at once', (t) =>
  endsEqualToARecount(t, { writersAtOnce: 8, numRuns: 6 }));

test('every rating equals a recount with rate limits on', (t) =>
  endsEqualToARecount(t, { writersAtOnce: 8, numRuns: 2, rateLimits: 'on' }));

test('simultaneous reviews all count, and simultaneous reports hide one', async (t) => {
  const standIn = await standInFor(t);
  const { save, report, rating } = reviewActions(standIn);
  const product = await standIn.seed.product();
  const people = await Promise.all(Array.from({ length: 8 }, () => standIn.signIn()));
  const [{ body: review }] = await Promise.all(people.map((person) => save(person, product)));
  assert.deepEqual(await rating(product), [4, 8]);

  await Promise.all(people.slice(1, 4).map((person) => report(person, review)));
  assert.deepEqual(await rating(product), [4, 7]);
});
