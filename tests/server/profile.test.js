import assert from 'node:assert/strict';
import { test } from 'node:test';
import { attachUploads, findMedia } from '../../server/media/store.js';
import { mediaName } from '../../domain/media.js';
import { awardPoints } from '../../server/points/ledger.js';
import { standInFor } from '../support/standIn.js';

test('name and region change one at a time, and nothing else can be set', async (t) => {
  const shopper = await (await standInFor(t)).signIn();
  await shopper.patch('/me', { displayName: '  Zoë <b>李</b> ' });
  const { body: user } = await shopper.patch('/me', { region: 'fr' });
  assert.deepEqual(user, { ...user, displayName: 'Zoë <b>李</b>', region: 'FR' });

  const refused = [
    {},
    { displayName: ' ' },
    { displayName: 'x'.repeat(41) },
    { displayName: 'a\0' },
    { region: 'France' },
    { isModerator: true },
    { points: 99 },
    { avatarUrl: 'https://other.example/me.jpg' },
  ];
  for (const changes of refused)
    assert.equal((await shopper.patch('/me', changes)).status, 400, JSON.stringify(changes));
  assert.deepEqual((await shopper.get('/me')).body, user);
});

test('an avatar is public until it is replaced or removed', async (t) => {
  const { signIn, seed, guest } = await standInFor(t);
  const shopper = await signIn();
  const upload = async () => (await shopper.upload(await seed.photo())).body.url;
  const [first, second] = [await upload(), await upload()];
  const guestSees = async () => [(await guest.get(first)).status, (await guest.get(second)).status];

  await shopper.patch('/me', { avatarUrl: first });
  assert.equal((await shopper.patch('/me', { avatarUrl: first })).body.avatarUrl, first);
  assert.deepEqual(await guestSees(), [200, 404]);
  await shopper.patch('/me', { avatarUrl: second });
  assert.deepEqual(await guestSees(), [404, 200]);
  assert.equal((await shopper.patch('/me', { avatarUrl: null })).body.avatarUrl, null);
  assert.deepEqual(await guestSees(), [404, 404]);
});

test("neither another person's upload nor a photo already in use can become an avatar", async (t) => {
  const { signIn, seed, context } = await standInFor(t);
  const [owner, other] = [await signIn(), await signIn()];
  const { url } = (await owner.upload(await seed.photo())).body;
  assert.equal((await other.patch('/me', { avatarUrl: url })).body.error.code, 'upload_missing');
  await attachUploads(context.db, { urls: [url], ownerId: owner.user.id });
  assert.equal((await owner.patch('/me', { avatarUrl: url })).body.error.code, 'upload_missing');
  assert.equal((await findMedia(context.db, mediaName(url))).isPublic, 0);
});

test("the points history is the caller's own, newest first, and is empty while the program is off", async (t) => {
  const { signIn, seed, context, advanceClock } = await standInFor(t);
  const [shopper, other] = [await signIn(), await signIn()];
  await seed.config({ pointsActive: true });
  for (const action of ['review', 'approved_submission', 'profile_complete']) {
    advanceClock(1000);
    await context.transact((trx) =>
      awardPoints(trx, { userId: shopper.user.id, action, source: 'x', now: context.now() }),
    );
  }

  const first = (await shopper.get('/me/points?limit=2')).body;
  const second = (await shopper.get(`/me/points?cursor=${first.nextCursor}`)).body;
  assert.deepEqual(
    [...first.items, ...second.items].map(({ delta }) => delta),
    [10, 20, 5],
  );
  assert.equal((await shopper.get('/me')).body.points, 35);
  assert.deepEqual((await other.get('/me/points')).body.items, []);
  await seed.config({ pointsActive: false });
  assert.deepEqual((await shopper.get('/me/points')).body.items, []);
});
