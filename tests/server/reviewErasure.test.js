import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findPerson } from '../../server/accounts/people.js';
import { reviewActions } from '../support/reviews.js';
import { standInFor } from '../support/standIn.js';

const TABLES = ['reviews', 'reports', 'reportCases', 'hiddenReviewers', 'reviewWordings', 'helpfulMarks'];

// Mara has written, been reported, reported, hidden someone and been hidden, each time leaving her name behind.
async function eraseMara(t, { deleteReviews }) {
  const standIn = await standInFor(t);
  const { db } = standIn.context;
  const actions = reviewActions(standIn);
  const [product, other] = [await standIn.seed.product(), await standIn.seed.product()];

  const kept = await actions.post(product, { stars: 5 });
  const review = await actions.post(product, { displayName: 'Mara', text: 'Mara here, from Leeds.' });
  const mara = review.author;
  await actions.reportBy(1, review, { note: 'Mara is my neighbour' });
  await actions.save(mara, product, { stars: 2, skinType: 'dry' });
  const deleted = (await actions.save(mara, other, { text: 'Mara wrote this too.' })).body;
  await actions.reportBy(1, deleted);
  await mara.delete(`/products/${other.id}/review`);
  await actions.report(mara, kept, { note: 'Signed, Mara' });
  await mara.put(`/me/hidden-reviewers/${kept.userId}`);
  await kept.author.put(`/me/hidden-reviewers/${mara.user.id}`);

  await mara.put(`/reviews/${kept.id}/helpful`);
  const { id: personId } = await findPerson(db, mara.user.id);

  await mara.delete(`/me?deleteReviews=${deleteReviews}`);

  for (const table of TABLES) {
    const stored = JSON.stringify(await db.selectFrom(table).selectAll().execute());
    assert.doesNotMatch(stored, new RegExp(`Mara|${mara.user.id}|${personId}`), table);
  }
  assert.deepEqual((await standIn.guest.get(`/products/${product.id}/skin-ratings`)).body.items, []);
  assert.equal((await actions.listed(product)).at(-1).helpfulCount, 0);
  return { ...actions, product, kept, moderator: await standIn.signIn({ isModerator: true }) };
}

test('a deleted account’s reviews stay, anonymised, and can still be moderated', async (t) => {
  const { product, moderator, listed, rating, decide } = await eraseMara(t, { deleteReviews: false });
  const [review] = await listed(product);
  assert.deepEqual(
    [review.userId, review.displayName, review.avatarUrl, review.skinType],
    [null, null, null, null],
  );
  assert.deepEqual(await rating(product), [3.5, 2]);

  await decide(moderator, 'hide', review);
  assert.deepEqual(await rating(product), [5, 1]);
});

test('"delete my reviews" removes them with their reports, and the rating follows', async (t) => {
  const { product, kept, moderator, rating, queue, reportBy } = await eraseMara(t, { deleteReviews: true });
  assert.deepEqual(await rating(product), [5, 1]);
  assert.deepEqual(
    (await queue(moderator)).map((row) => row.targetId),
    [kept.id],
  );

  await reportBy(2, kept);
  assert.deepEqual(await rating(product), [5, 1], 'a deleted account is not one of the three people');
});
