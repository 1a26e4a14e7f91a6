import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyDraft, changeDraft, draftSchema } from '../../domain/draft.js';

const START = { name: 'Balm', brand: 'Fern', tags: ['dry'] };
const typing = (changes, start = START) =>
  Object.entries(changes).reduce((draft, [name, value]) => changeDraft(draft, { name, value, start }), null);

test("what was typed stays, and untouched fields follow a colleague's change", () => {
  const shown = applyDraft({ ...START, brand: 'Fernleaf' }, typing({ name: 'Night Balm' }));
  assert.deepEqual(shown, {
    values: { name: 'Night Balm', brand: 'Fernleaf', tags: ['dry'] },
    changed: ['name'],
    conflicts: {},
  });
});

test('a field that both changed keeps what was typed, and names the other value', () => {
  const { values, conflicts } = applyDraft({ ...START, brand: 'Theirs' }, typing({ brand: 'Mine' }));
  assert.deepEqual([values.brand, conflicts], ['Mine', { brand: 'Theirs' }]);
});

test('putting every field back leaves no draft', () => {
  assert.equal(changeDraft(typing({ name: 'B' }), { name: 'name', value: 'Balm', start: START }), null);
});

test('a draft that version 0.1 stored opens, without fields that the form no longer has', () => {
  const draft = draftSchema.parse({ name: 'Half writ', brand: 'Fern', gone: 1 });
  const { values, changed } = applyDraft(START, draft);
  assert.deepEqual([values, changed], [{ ...START, name: 'Half writ' }, ['name']]);
});

test("a merged list holds both people's additions and removals", () => {
  const ITEMS = ['a', 'b', 'c', 'd', 'e'];
  const list = fc.shuffledSubarray(ITEMS);
  const property = fc.property(list, list, list, (base, mine, theirs) => {
    const { values } = applyDraft({ tags: theirs }, typing({ tags: mine }, { tags: base }), ['tags']);
    const isTouched = (item) => mine.includes(item) !== base.includes(item);
    const expected = ITEMS.filter((item) => (isTouched(item) ? mine : theirs).includes(item));
    assert.deepEqual(values.tags.toSorted(), expected);
  });
  fc.assert(property, { seed: 14, numRuns: 500 });
});
