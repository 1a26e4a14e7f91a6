import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  EMPTY_SKIN_PROFILE,
  QUESTIONS,
  answersSchema,
  firstUnanswered,
  isComplete,
  skinTags,
} from '../../domain/skinProfile.js';

const someAnswers = fc.record(
  Object.fromEntries(
    QUESTIONS.map(({ name, options, isMultiple }) => [
      name,
      isMultiple ? fc.subarray(options) : fc.constantFrom(...options),
    ]),
  ),
  { requiredKeys: [], noNullPrototype: true },
);

test('the questionnaire resumes at the first gap, and an empty list counts as an answer', () => {
  fc.assert(
    fc.property(someAnswers, (answers) => {
      const profile = { ...EMPTY_SKIN_PROFILE, ...answers };
      const given = Object.keys(answers).length;
      assert.equal(
        firstUnanswered(profile),
        QUESTIONS.findIndex(({ name }) => !(name in answers)),
      );
      assert.equal(isComplete(profile), given === 5);
      assert.deepEqual(answersSchema.safeParse(answers).data, given > 0 ? answers : undefined);
    }),
    { seed: 6 },
  );
});

test('the tags are the known skin type and the concerns', () => {
  assert.deepEqual(skinTags({ skinType: 'dry', concerns: ['pores', 'acne'] }), ['dry', 'acne', 'pores']);
  assert.deepEqual(skinTags({ skinType: 'unknown', concerns: ['redness'] }), ['redness']);
  assert.deepEqual(skinTags(EMPTY_SKIN_PROFILE), []);
});
