import { z } from 'zod';

const fields = z.record(z.string(), z.unknown());

/**
 * What a person has changed in a form. `typed` holds only the fields that they changed, and `base` what each of
 * those held before. `writeId` is the last write made from it, and `isQueued` says that nothing was typed since.
 */
export const draftSchema = z.union([
  z.object({ typed: fields, base: fields, writeId: z.string().optional(), isQueued: z.boolean().optional() }),
  // Version 0.1 stored the form's values alone.
  fields.transform((typed) => ({ typed, base: {} })),
]);

export const isSameValue = (one, other) => JSON.stringify(one) === JSON.stringify(other);

function mergeList({ mine, base, theirs }) {
  const kept = theirs.filter((item) => mine.includes(item) || !base.includes(item));
  return [...kept, ...mine.filter((item) => !base.includes(item) && !kept.includes(item))];
}

/**
 * A form's values: `start`, the record as it now stands, with the draft laid over it. Fields named in `lists` keep
 * both people's additions and removals. Any other field that both changed keeps what was typed, and `conflicts`
 * gives the other person's value.
 */
export function applyDraft(start, draft, lists = []) {
  const values = { ...start };
  const conflicts = {};
  for (const [name, mine] of Object.entries(draft?.typed ?? {})) {
    if (!(name in start)) continue;
    const theirs = start[name];
    const base = name in draft.base ? draft.base[name] : theirs;
    const bothChanged = !isSameValue(base, theirs) && !isSameValue(mine, theirs);
    values[name] = bothChanged && lists.includes(name) ? mergeList({ mine, base, theirs }) : mine;
    if (bothChanged && !lists.includes(name)) conflicts[name] = theirs;
  }
  const changed = Object.keys(start).filter((name) => !isSameValue(values[name], start[name]));
  return { values, changed, conflicts };
}

/** The draft after the person sets one field, or null once they have put every field back. */
export function changeDraft(draft, { name, value, start }) {
  const typed = { ...draft?.typed, [name]: value };
  if (isSameValue(value, start[name])) delete typed[name];
  if (Object.keys(typed).length === 0) return null;
  return { typed, base: { ...draft?.base, [name]: start[name] }, writeId: draft?.writeId };
}
