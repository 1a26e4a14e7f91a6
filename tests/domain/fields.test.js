import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DEFAULT_CONFIG, configSchema } from '../../domain/config.js';
import { countCharacters, text } from '../../domain/fields.js';

const INVISIBLE = [
  ...' \n\t\u00a0\u00ad\u034f\u115f\u180e\u200b\u200c\u200d\u200e\u202e\u2060\u2800\u3000\u3164\ufe0f\ufeff\uffa0\u{e0041}',
];

test('text made only of invisible characters is empty', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...INVISIBLE), maxLength: 30 }), (blank) => {
      assert.equal(countCharacters(blank), 0);
      assert.equal(text({ min: 0, max: 10 }).parse(blank), '');
      assert.equal(text({ max: 40 }).safeParse(blank).error.issues[0].code, 'too_small');
    }),
    { seed: 1 },
  );
});

test('invisible characters that spell a word or an emoji are kept', () => {
  for (const typed of ['می\u200cخواهم', '👩\u200d🔬', '❤\ufe0f', 'क्\u200dष']) {
    assert.equal(text({ max: 40 }).parse(` ${typed} `), typed);
  }
});

test('a config without the legal keys still parses', () => {
  const { privacyUrl, termsUrl, supportEmail, ...older } = DEFAULT_CONFIG;
  assert.deepEqual(configSchema.parse(older), { ...older, privacyUrl, termsUrl, supportEmail });
});
