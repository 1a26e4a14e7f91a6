import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkDigit } from '../../domain/barcode.js';
import { findObjection } from '../../server/reviews/screening.js';
import { REVIEW_TEXT, reviewActions } from '../support/reviews.js';
import { standInFor } from '../support/standIn.js';

const WITH_LINK = 'Cheaper at https://glowdeals.example today';
const REGIONS = ['US', 'GB', 'DE', 'FR', 'IN', 'ID', 'ZZ', null];

function samples(name) {
  const file = new URL(`../fixtures/reviews/${name}.txt`, import.meta.url);
  return readFileSync(file, 'utf8').trim().split('\n').slice(1);
}

async function setUp(t) {
  const standIn = await standInFor(t);
  await standIn.seed.config({ pointsActive: true });
  const [product, author] = [await standIn.seed.product(), await standIn.signIn()];
  const moderator = await standIn.signIn({ isModerator: true });
  const points = async () => (await author.get('/me')).body.points;
  return { ...standIn, ...reviewActions(standIn), product, author, moderator, points };
}

test('no honest review is held, whatever its author’s region', () => {
  const honest = samples('honest');
  assert.ok(honest.length >= 300);
  assert.deepEqual(
    honest.filter((text) => REGIONS.some((region) => findObjection(text, region))),
    [],
  );
});

test('80 of the 100 spam reviews are held', () => {
  const spam = samples('spam');
  assert.deepEqual([spam.filter((text) => findObjection(text, 'US')).length, spam.length], [80, 100]);
});

test('a barcode, batch, date or price is never taken for a phone number', () => {
  const digits = (length) => fc.stringMatching(new RegExp(`^\\d{${length}}$`));
  const date = fc.date({ min: new Date('2000-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
  const figure = fc.oneof(
    ...[7, 11, 12].map((length) => digits(length).map((code) => code + checkDigit(code))),
    fc.integer({ min: 4, max: 14 }).chain(digits),
    fc
      .tuple(date, fc.constantFrom('-', '.', '/', ' '))
      .map(([day, mark]) => day.toISOString().slice(0, 10).split('-').reverse().join(mark)),
    fc.nat(9_999_999).map((cents) => (cents / 100).toFixed(2)),
  );
  fc.assert(
    fc.property(
      figure,
      fc.constantFrom(...REGIONS),
      (written, region) => !findObjection(`Mine says ${written} on the base.`, region),
    ),
    { seed: 20270106, numRuns: 500 },
  );
});

test('a held review waits for staff, outside the rating and without points, and its author sees why', async (t) => {
  const { product, author, moderator, save, listed, rating, queue, decide, points } = await setUp(t);
  const review = (await save(author, product, { text: WITH_LINK })).body;
  assert.deepEqual([review.status, review.heldFor, review.pointsEarned], ['hidden', 'link', 0]);
  assert.deepEqual([await listed(product), await rating(product)], [[], [0, 0]]);
  assert.deepEqual(
    (await queue(moderator)).map((row) => [row.heldFor, row.current.text]),
    [['link', WITH_LINK]],
  );

  await decide(moderator, 'dismiss', review);
  assert.deepEqual([await rating(product), await points()], [[4, 1], 5]);
  await save(author, product, { text: WITH_LINK, stars: 5 });
  assert.deepEqual(await rating(product), [5, 1], 'a text that staff let through is not held again');
});

test('an edit is checked too, and mending or deleting a held review takes it out of the queue', async (t) => {
  const { product, author, moderator, save, rating, queue, points } = await setUp(t);
  await save(author, product, { text: 'Call me on +1 202 555 0143' });
  assert.equal((await save(author, product)).body.pointsEarned, 5);
  assert.deepEqual([await rating(product), await queue(moderator)], [[4, 1], []]);

  await save(author, product, { text: WITH_LINK });
  assert.deepEqual([await rating(product), (await queue(moderator)).length], [[0, 0], 1]);
  await author.delete(`/products/${product.id}/review`);
  assert.deepEqual([await queue(moderator), await points()], [[], 5]);
});

test('passing through a hold does not clear a hide by reports', async (t) => {
  const { product, author, save, reportBy, rating } = await setUp(t);
  await reportBy(3, (await save(author, product)).body);
  await save(author, product, { text: WITH_LINK });
  assert.equal((await save(author, product)).body.hiddenBy, 'reports');
  assert.deepEqual(await rating(product), [0, 0]);
});

test('a pasted text is held from the fourth product on, but strangers may say the same short thing', async (t) => {
  const { author, seed, signIn, save } = await setUp(t);
  async function heldAmongFive(text, writer) {
    const held = [];
    for (const ending of ['', '!', ' ', '\u200b', '...']) {
      held.push((await save(await writer(), await seed.product(), { text: text + ending })).body.heldFor);
    }
    return held;
  }
  const fromTheFourth = [null, null, null, 'copied', 'copied'];
  assert.deepEqual(await heldAmongFive(REVIEW_TEXT, () => author), fromTheFourth);
  assert.deepEqual(await heldAmongFive(REVIEW_TEXT, () => signIn()), Array(5).fill(null));
  assert.deepEqual(await heldAmongFive(REVIEW_TEXT.repeat(2), () => signIn()), fromTheFourth);
});
