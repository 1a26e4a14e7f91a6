import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { STARS, foldReview, formatAverage, ratingOf, reviewInput } from '../../domain/review.js';

test('a review has 10 to 1000 code points once trimmed', () => {
  const cases = [
    ['a'.repeat(9), false],
    ['a'.repeat(10), true],
    [`  ${'a'.repeat(9)}\n\n`, false],
    ['😀'.repeat(5), false],
    ['😀'.repeat(1000), true],
    ['😀'.repeat(1001), false],
    [` ${'a'.repeat(1000)} `, true],
    [`${'a'.repeat(10)}\0`, false],
  ];
  for (const [text, isValid] of cases) {
    assert.equal(reviewInput.safeParse({ stars: 3, text }).success, isValid, text.slice(0, 12));
  }
});

test('a rating from counters equals the mean of the stars', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...STARS), { minLength: 1, size: 'large' }), (given) => {
      const rating = ratingOf(STARS.map((stars) => given.filter((other) => other === stars).length));
      assert.equal(rating.ratingCount, given.length);
      assert.equal(rating.ratingAvg, given.reduce((sum, stars) => sum + stars) / given.length);
    }),
    { seed: 4 },
  );
  assert.equal(ratingOf([0, 0, 0, 0, 0]).ratingAvg, 0);
});

test('every average that ends in a half rounds up', () => {
  assert.equal(formatAverage(4), '4.0');
  assert.equal(formatAverage(13 / 3), '4.3');
  for (let twentieths = 21; twentieths < 100; twentieths += 2) {
    assert.equal(formatAverage(twentieths / 20), ((twentieths + 1) / 20).toFixed(1));
  }
});

test('a folded review is a few lines, and opening it loses no word', () => {
  assert.deepEqual(foldReview('Short.\n\n\n\nAnd sweet.'), { whole: 'Short.\n\nAnd sweet.', opening: null });
  assert.equal(foldReview(`Great${'\n'.repeat(990)}cream`).whole, 'Great\n\ncream');

  const piece = fc.constantFrom('a', 'word ', '😀', '\n', '\r\n', '\u2028', ' \n');
  const wordsOf = (text) => text.split(/\s+/).filter(Boolean);
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 600, size: 'max' }), (pieces) => {
      const text = pieces.join('');
      const { whole, opening } = foldReview(text);
      const shown = opening ?? whole;
      assert.deepEqual(wordsOf(whole), wordsOf(text));
      assert.ok(whole.startsWith(shown) && shown.isWellFormed());
      assert.ok(whole.split('\n').length <= 30 && shown.split('\n').length <= 6 && [...shown].length <= 400);
    }),
    { seed: 4 },
  );
});
