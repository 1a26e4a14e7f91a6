import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eraseSkinOf } from '../../server/skin/erasure.js';
import { standInFor } from '../support/standIn.js';

const PROFILE = '/me/skin-profile';
const TRAITS = '/me/face-traits';
const ANSWERS = {
  skinType: 'dry',
  concerns: ['acne', 'pores'],
  sensitivity: 'high',
  routineSteps: [],
  ageBand: '25-34',
};

async function start(t, config) {
  const standIn = await standInFor(t);
  await standIn.seed.config({ faceAnalysisRegions: ['US'], ...config });
  const shopper = await standIn.signIn({ region: 'US' });
  return { standIn, shopper, read: async () => (await shopper.get(PROFILE)).body };
}

const pointsOf = async ({ context }) =>
  (await context.db.selectFrom('pointsEntries').select(['action', 'delta']).execute()).map(Object.values);

test('answers are saved one at a time, and are private', async (t) => {
  const { standIn, shopper, read } = await start(t);
  await shopper.patch(PROFILE, { skinType: 'oily' });
  await shopper.patch(PROFILE, { concerns: ['pores', 'acne', 'pores'] });

  const { skinType, concerns, sensitivity, completedAt } = await read();
  assert.deepEqual([skinType, concerns, sensitivity, completedAt], ['oily', ['acne', 'pores'], null, null]);
  assert.equal((await (await standIn.signIn()).get(PROFILE)).body.skinType, null);
  assert.equal((await standIn.guest.get(PROFILE)).status, 401);
});

test('completion earns 10 points once, also when the answers arrive together', async (t) => {
  const { standIn, shopper, read } = await start(t, { pointsActive: true });
  const replies = await Promise.all(
    Object.entries(ANSWERS).map(([name, value]) => shopper.patch(PROFILE, { [name]: value })),
  );
  assert.deepEqual(replies.map(({ body }) => body.pointsAwarded).sort(), [0, 0, 0, 0, 10]);
  const { completedAt } = await read();

  assert.deepEqual((await shopper.patch(PROFILE, { ...ANSWERS, skinType: 'unknown' })).body, {
    pointsAwarded: 0,
  });
  assert.equal((await read()).completedAt, completedAt);
  assert.deepEqual(await pointsOf(standIn), [['profile_complete', 10]]);
});

test('with pointsActive false, completion awards nothing', async (t) => {
  const { standIn, shopper, read } = await start(t, { pointsActive: false });
  assert.deepEqual((await shopper.patch(PROFILE, ANSWERS)).body, { pointsAwarded: 0 });
  assert.ok((await read()).completedAt);
  assert.deepEqual(await pointsOf(standIn), []);
});

test('bad answers and traits are refused, and change nothing', async (t) => {
  const { shopper, read } = await start(t);
  await shopper.patch(PROFILE, ANSWERS);
  const before = await read();

  const badAnswers = [
    {},
    { skinType: 'scaly' },
    { skinType: null },
    { concerns: 'acne' },
    { concerns: ['dry'] },
    { faceTraits: { redness: 'low' } },
    { completedAt: null },
  ];
  for (const body of badAnswers)
    assert.equal((await shopper.patch(PROFILE, body)).status, 400, JSON.stringify(body));
  const badTraits = [
    {},
    { redness: null },
    { redness: 0.4 },
    { redness: 'low', image: 'data:image/jpeg;base64,/9j/' },
  ];
  for (const body of badTraits)
    assert.equal((await shopper.put(TRAITS, body)).status, 400, JSON.stringify(body));
  assert.deepEqual(await read(), before);
});

test('a second analysis changes the trait that was accepted and keeps the other', async (t) => {
  const { shopper, read } = await start(t);
  await shopper.put(TRAITS, { oiliness: 'high', redness: 'low' });
  assert.equal((await shopper.put(TRAITS, { redness: 'moderate' })).status, 204);
  assert.deepEqual((await read()).faceTraits, { oiliness: 'high', redness: 'moderate' });
});

test('traits are refused where face analysis is not offered, and can still be erased there', async (t) => {
  const { standIn, shopper, read } = await start(t);
  await shopper.patch(PROFILE, ANSWERS);
  await shopper.put(TRAITS, { oiliness: 'high' });
  await standIn.seed.config({ faceAnalysisRegions: ['GB'] });

  const { status, body } = await shopper.put(TRAITS, { oiliness: 'low' });
  assert.deepEqual([status, body.error.code], [403, 'not_offered']);
  assert.equal((await shopper.delete(TRAITS)).status, 204);
  const { faceTraits, skinType } = await read();
  assert.deepEqual([faceTraits, skinType], [null, 'dry']);
});

test("erasure removes one person's profile only", async (t) => {
  const { standIn, shopper } = await start(t);
  const other = await standIn.signIn();
  for (const person of [shopper, other]) await person.patch(PROFILE, ANSWERS);

  await standIn.context.transact((trx) => eraseSkinOf(trx, { userId: shopper.user.id }));
  const rows = await standIn.context.db.selectFrom('skinProfiles').select('userId').execute();
  assert.deepEqual(rows, [{ userId: other.user.id }]);
});
