import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS } from '../../domain/limits.js';
import { STARS } from '../../domain/review.js';
import { SKIN_TYPES } from '../../domain/tags.js';
import { reviewActions } from '../support/reviews.js';
import { startStandIn } from '../support/standIn.js';

const PEOPLE = 6;
const PRODUCTS = 3;
const EXPECTED_REFUSALS = ['own_content', 'already_reported', 'not_found', 'stale_version'];

let standIn;
let actions;
let moderator;

before(async () => {
  standIn = await startStandIn();
  actions = reviewActions(standIn);
  moderator = await standIn.signIn({ isModerator: true });
  await standIn.seed.config({ pointsActive: true });
});
after(() => standIn.close());

const several = (count, make) => Promise.all(Array.from({ length: count }, () => make()));
const repeat = (kind, weight) => Array(weight).fill(kind);

const step = fc.record({
  kind: fc.constantFrom(...repeat('save', 6), ...repeat('report', 8), 'delete', 'hide', 'dismiss', 'restore'),
  person: fc.nat(PEOPLE - 1),
  product: fc.nat(PRODUCTS - 1),
  pick: fc.nat(1),
  stars: fc.constantFrom(...STARS),
  skinType: fc.constantFrom(null, 'dry', 'oily'),
});

async function perform({ kind, pick, stars, skinType, ...chosen }, { people, products, written }) {
  const [person, product] = [people[chosen.person], products[chosen.product]];
  if (kind === 'delete') return person.delete(`/products/${product.id}/review`);
  if (kind === 'report') return written[pick] && actions.report(person, written[pick]);
  if (kind === 'save') {
    const reply = await actions.save(person, product, { stars, skinType, text: `Wording number ${pick}` });
    if (reply.status === 200) written.push(reply.body);
    return reply;
  }
  const cases = await actions.queue(moderator, kind === 'restore' ? 'actioned' : 'open');
  const reportCase = cases.find((row) => row.targetId === written[pick]?.id);
  return (
    reportCase && moderator.post(`/staff/reports/${reportCase.id}/${kind}`, { version: reportCase.version })
  );
}

function recount(reviews) {
  return {
    ratingAvg: reviews.reduce((sum, review) => sum + review.stars, 0) / (reviews.length || 1),
    ratingCount: reviews.length,
    ratingHistogram: STARS.map((stars) => reviews.filter((review) => review.stars === stars).length),
  };
}

async function assertRatings(product) {
  const visible = await actions.listed(product, 'limit=100');
  const { ratingAvg, ratingCount, ratingHistogram } = (await standIn.guest.get(`/products/${product.id}`))
    .body;
  assert.deepEqual({ ratingAvg, ratingCount, ratingHistogram }, recount(visible));

  const bySkinType = SKIN_TYPES.map((skinType) => ({
    skinType,
    ...recount(visible.filter((review) => review.skinType === skinType)),
  })).filter((rating) => rating.ratingCount > 0);
  assert.deepEqual((await standIn.guest.get(`/products/${product.id}/skin-ratings`)).body.items, bySkinType);

  const stored = standIn.context.db.selectFrom('products').select('popularity').where('id', '=', product.id);
  assert.deepEqual(await stored.execute(), [{ popularity: 2 * visible.length }]);
}

async function assertPoints({ user }, written) {
  const { db } = standIn.context;
  const reviewed = new Set(
    written.filter((review) => review.userId === user.id).map((review) => review.productId),
  );
  const entries = await db
    .selectFrom('pointsEntries')
    .select('delta')
    .where('userId', '=', user.id)
    .execute();
  const { points } = await db
    .selectFrom('users')
    .select('points')
    .where('id', '=', user.id)
    .executeTakeFirst();
  assert.equal(points, Math.min(10, 5 * reviewed.size));
  assert.equal(
    points,
    entries.reduce((sum, entry) => sum + entry.delta, 0),
  );
}

async function assertHides(products) {
  for (const row of await actions.queue(moderator)) {
    if (!products.some((product) => product.id === row.product.id)) continue;
    const reports = row.reasons.reduce((sum, { count }) => sum + count, 0);
    const isListed = (await actions.listed(row.product)).some((review) => review.id === row.targetId);
    assert.equal(row.autoHidden, reports >= 3);
    assert.equal(isListed, !row.autoHidden && row.current !== null);
  }
}

function endsEqualToARecount(writersAtOnce) {
  return fc.asyncProperty(fc.array(step, { minLength: 48, maxLength: 48 }), async (steps) => {
    // Each run starts at midnight, so that it stays within one day's limit on points.
    standIn.advanceClock(DAY_MS - (Date.parse(standIn.context.now()) % DAY_MS));
    moderator = await standIn.signIn({ isModerator: true });
    const people = await several(PEOPLE, standIn.signIn);
    const world = { people, products: await several(PRODUCTS, standIn.seed.product), written: [] };

    for (let start = 0; start < steps.length; start += writersAtOnce) {
      const batch = steps.slice(start, start + writersAtOnce);
      for (const reply of await Promise.all(batch.map((next) => perform(next, world)))) {
        if (reply?.status >= 400)
          assert.ok(EXPECTED_REFUSALS.includes(reply.body.error.code), reply.body.error.code);
      }
    }
    for (const product of world.products) await assertRatings(product);
    for (const person of people) await assertPoints(person, world.written);
    await assertHides(world.products);
  });
}

const RUNS = {
  seed: 20270106,
  numRuns: 8,
  unbiased: true,
  endOnFailure: true,
};

test('ratings and points equal a recount after any sequence of writes', () =>
  fc.assert(endsEqualToARecount(1), RUNS));

test('ratings and points equal a recount with eight writers at once', () =>
  fc.assert(endsEqualToARecount(8), RUNS));

test('simultaneous reviews all count, and simultaneous reports hide one', async () => {
  const product = await standIn.seed.product();
  const people = await several(8, standIn.signIn);
  const [{ body: review }] = await Promise.all(people.map((person) => actions.save(person, product)));
  assert.deepEqual(await actions.rating(product), [4, 8]);

  await Promise.all(people.slice(1, 4).map((person) => actions.report(person, review)));
  assert.deepEqual(await actions.rating(product), [4, 7]);
});
