import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../domain/limits.js';
import { arrangeReviews } from '../../domain/review.js';
import { shiftTime } from '../../domain/time.js';
import { REVIEW_TEXT, reviewActions } from '../support/reviews.js';
import { standInFor } from '../support/standIn.js';

async function setUp(t) {
  const standIn = await standInFor(t);
  const [product, shopper] = [await standIn.seed.product(), await standIn.signIn()];
  return {
    ...standIn,
    ...reviewActions(standIn),
    product,
    shopper,
    ownPath: `/products/${product.id}/review`,
  };
}

test('acceptance check 5: a first 4-star review makes the rating 4.0 (1)', async (t) => {
  const { product, shopper, guest, save, rating, listed } = await setUp(t);
  assert.deepEqual(await rating(product), [0, 0]);
  assert.equal((await save(guest, product)).status, 401);

  await save(shopper, product, { text: `  ${REVIEW_TEXT}\n` });
  assert.deepEqual(await rating(product), [4, 1]);
  const [review] = await listed(product);
  assert.deepEqual([review.text, review.edited, review.skinType], [REVIEW_TEXT, false, null]);
});

test('a person has one review, which they can edit and delete', async (t) => {
  const { product, shopper, guest, ownPath, save, post, rating } = await setUp(t);
  await post(product, { stars: 5 });
  const first = (await save(shopper, product)).body;
  assert.equal((await save(shopper, product, { skinType: 'dry' })).body.edited, false);

  const second = (await save(shopper, product, { stars: 2 })).body;
  assert.deepEqual([second.id, second.createdAt, second.edited], [first.id, first.createdAt, true]);
  assert.deepEqual((await guest.get(`/products/${product.id}`)).body.ratingHistogram, [0, 1, 0, 0, 1]);
  const [mine] = (await shopper.get('/me/reviews')).body.items;
  assert.deepEqual([mine.id, mine.product.name], [first.id, product.name]);

  assert.equal((await shopper.delete(ownPath)).status, 204);
  assert.equal((await shopper.delete(ownPath)).status, 204);
  assert.deepEqual(await rating(product), [5, 1]);
  assert.deepEqual((await shopper.get(ownPath)).body, { review: null, staysHidden: false });
  assert.deepEqual((await shopper.get('/me/reviews')).body.items, []);
});

test('bad input is refused and leaves the saved review alone', async (t) => {
  const { product, shopper, guest, ownPath, save } = await setUp(t);
  await save(shopper, product);
  const bodies = [
    ...[0, 6, 3.5, '4', null].map((stars) => ({ stars })),
    ...[
      'too short',
      'a'.repeat(1001),
      'ten letters\0',
      '\u200b'.repeat(20),
      `ok${'\u200d\u3164'.repeat(9)}`,
      12345678901,
    ].map((text) => ({ text })),
    { skinType: 'unknown' },
    { status: 'visible' },
    { writtenAt: 'yesterday' },
  ];
  for (const body of bodies) assert.equal((await save(shopper, product, body)).status, 400);
  for (const query of [
    'sort=best',
    'stars=6',
    'skinType=x',
    'cursor=x',
    'sort=lowest&cursor=x',
    'limit=101',
  ]) {
    assert.equal((await guest.get(`${ownPath}s?${query}`)).status, 400, query);
  }
  assert.equal((await save(shopper, { id: 'missing' })).status, 404);
  assert.equal((await guest.get('/products/missing/reviews')).status, 404);
  assert.equal((await shopper.get(ownPath)).body.review.text, REVIEW_TEXT);
});

test('a late or repeated write never overwrites a newer one', async (t) => {
  const { product, shopper, context, ownPath, save, rating } = await setUp(t);
  const replayed = () => shopper.put(ownPath, { stars: 1, text: REVIEW_TEXT }, { 'idempotency-key': 'one' });
  await replayed();
  await save(shopper, product, { stars: 3, writtenAt: shiftTime(context.now(), 365 * DAY_MS) });
  assert.equal((await save(shopper, product, { stars: 5 })).status, 200);

  const late = await save(shopper, product, { stars: 2, writtenAt: shiftTime(context.now(), -DAY_MS) });
  assert.equal(late.body.error.code, 'stale_version');
  assert.equal((await replayed()).status, 200);
  assert.deepEqual(await rating(product), [5, 1]);
});

test('a save or delete from a device that has not seen the latest version is refused, with that version', async (t) => {
  const { product, shopper, ownPath, save, listed } = await setUp(t);
  await save(shopper, product, { saveId: 'first', replaces: ['none'] });
  await save(shopper, product, {
    text: 'Rewritten on the other phone.',
    saveId: 'second',
    replaces: ['first'],
  });

  for (const reply of [
    await shopper.delete(`${ownPath}?replaces=first`),
    await save(shopper, product, { replaces: ['first'] }),
    await save(shopper, product, { replaces: ['none'] }),
  ]) {
    const { error, review } = reply.body;
    assert.deepEqual(
      [error.code, review.saveId, review.text],
      ['review_changed', 'second', 'Rewritten on the other phone.'],
    );
  }

  assert.equal((await shopper.delete(`${ownPath}?replaces=first,second`)).status, 204);
  const late = (await save(shopper, product, { replaces: ['second'] })).body;
  assert.deepEqual([late.error.code, late.review], ['review_changed', null]);
  assert.deepEqual(await listed(product), []);
});

test('a person gives a review one helpful mark, never their own, and can take it back', async (t) => {
  const { product, signIn, save, listed } = await setUp(t);
  const [author, alias, reader, readerAlias] = await Promise.all(
    ['mara', 'mara+2', 'noor', 'noor+2'].map((name) => signIn({ email: `${name}@example.com` })),
  );
  const { id } = (await save(author, product)).body;
  const path = `/reviews/${id}/helpful`;
  const statuses = [];
  for (const person of [author, alias, reader, reader, readerAlias])
    statuses.push((await person.put(path)).status);
  assert.deepEqual(statuses, [403, 403, 204, 204, 204]);
  assert.equal((await listed(product))[0].helpfulCount, 1);
  assert.deepEqual((await readerAlias.get(`/products/${product.id}/helpful-marks`)).body, {
    reviewIds: [id],
  });

  await Promise.all([reader.delete(path), readerAlias.delete(path)]);
  assert.equal((await listed(product))[0].helpfulCount, 0);
});

test('every sort and filter pages through exactly its reviews, in order', async (t) => {
  const { product, guest, post, signIn } = await setUp(t);
  const readers = [await signIn(), await signIn(), await signIn()];
  const newestFirst = [];
  for (const [index, stars] of [5, 1, 3, 5, 5, 1, 4, 3, 5, 1, 5].entries()) {
    const review = await post(product, {
      stars,
      skinType: ['dry', 'oily', null][index % 3],
      isSensitive: index % 2 === 0,
    });
    const helpfulCount = index % 4;
    for (const reader of readers.slice(0, helpfulCount)) await reader.put(`/reviews/${review.id}/helpful`);
    newestFirst.unshift({ ...review, helpfulCount });
  }

  async function walk(query, cursor = '') {
    const { body } = await guest.get(`/products/${product.id}/reviews?limit=2&${query}&cursor=${cursor}`);
    const ids = body.items.map((review) => review.id);
    return body.nextCursor ? [...ids, ...(await walk(query, body.nextCursor))] : ids;
  }

  const ranks = {
    newest: () => 0,
    highest: (review) => -review.stars,
    lowest: (review) => review.stars,
    helpful: (review) => -review.helpfulCount,
  };
  for (const [sort, rank] of Object.entries(ranks)) {
    for (const filter of [
      {},
      { stars: 5 },
      { stars: 2 },
      { skinType: 'dry' },
      { skinType: 'oily', stars: 5 },
      { isSensitive: true },
      { isSensitive: true, skinType: 'dry', stars: 5 },
    ]) {
      const expected = newestFirst
        .filter((review) => Object.entries(filter).every(([field, value]) => review[field] === value))
        .sort((one, other) => rank(one) - rank(other));
      assert.deepEqual(
        arrangeReviews(newestFirst, { sort, ...filter }),
        expected,
        'as a phone sorts it offline',
      );
      const query = new URLSearchParams({ sort, ...filter });
      assert.deepEqual(
        await walk(query),
        expected.map((review) => review.id),
        String(query),
      );
    }
  }
});

test('each skin type has the rating of the reviews that show it', async (t) => {
  const { product, guest, post, save } = await setUp(t);
  await post(product, { stars: 5, skinType: 'dry' });
  await post(product, { stars: 1 });
  const { author } = await post(product, { stars: 3, skinType: 'oily' });
  await save(author, product, { stars: 2, skinType: 'dry' });

  assert.deepEqual((await guest.get(`/products/${product.id}/skin-ratings`)).body.items, [
    { skinType: 'dry', ratingAvg: 3.5, ratingCount: 2, ratingHistogram: [0, 1, 0, 0, 1] },
  ]);
});

test('a review earns 5 points: while active, 10 a day, once per product', async (t) => {
  const { product, shopper, seed, advanceClock, save } = await setUp(t);
  const earned = async (reviewed) =>
    (await save(shopper, reviewed, { text: `About ${reviewed.name}` })).body.pointsEarned;
  assert.equal(await earned(product), 0);

  await seed.config({ pointsActive: true });
  const others = [await seed.product(), await seed.product(), await seed.product()];
  assert.equal(await earned(product), 0, 'an edit earns nothing');
  assert.deepEqual([await earned(others[0]), await earned(others[1]), await earned(others[2])], [5, 5, 0]);

  advanceClock(DAY_MS);
  await shopper.delete(`/products/${others[0].id}/review`);
  assert.equal(await earned(others[0]), 0);
  assert.equal(await earned(await seed.product()), 5);
});

test('text stays as typed, and a public review holds nothing private', async (t) => {
  const { product, post, reportBy, listed } = await setUp(t);
  const typed = { displayName: '<b>ليلى</b> 🌸', text: "<script>alert(1)</script> **bold** 👩🏽‍🔬 שלום\n'; --" };
  const review = await post(product, typed);
  await reportBy(1, review, { note: 'A private note' });

  assert.deepEqual(await listed(product), [
    {
      ...typed,
      id: review.id,
      productId: product.id,
      userId: review.author.user.id,
      avatarUrl: null,
      stars: 4,
      skinType: null,
      isSensitive: false,
      helpfulCount: 0,
      status: 'visible',
      edited: false,
      createdAt: review.createdAt,
      updatedAt: review.updatedAt,
    },
  ]);
});

test('a withdrawn listing shows and takes no reviews, but its authors can delete theirs', async (t) => {
  const { product, shopper, seed, context, ownPath, save, listed } = await setUp(t);
  await save(shopper, product);
  await seed.changeProduct(product.id, { hiddenAt: context.now() });

  assert.deepEqual(await listed(product), []);
  assert.equal((await save(shopper, product)).body.error.code, 'product_withdrawn');
  assert.equal((await shopper.get('/me/reviews')).body.items[0].product.withdrawn, true);
  assert.equal((await shopper.delete(ownPath)).status, 204);
});

test("hiding a person's reviews is private to the reader, and can be undone", async (t) => {
  const { product, shopper, signIn, post, rating } = await setUp(t);
  const { author, userId } = await post(product, { displayName: 'Mara' });
  const hidden = async (person) => (await person.get('/me/hidden-reviewers')).body.items;
  const hide = async (person, id) => (await person.put(`/me/hidden-reviewers/${id}`)).status;

  assert.deepEqual([await hide(shopper, userId), await hide(shopper, userId)], [204, 204]);
  assert.deepEqual(await hidden(shopper), [{ id: userId, displayName: 'Mara', avatarUrl: null }]);
  assert.deepEqual(await hidden(author), []);
  assert.deepEqual(await rating(product), [4, 1]);
  assert.equal(await hide(author, userId), 403);
  assert.equal(await hide(shopper, (await signIn()).user.id), 404, 'someone who has never reviewed');

  await shopper.delete(`/me/hidden-reviewers/${userId}`);
  assert.deepEqual(await hidden(shopper), []);
});
