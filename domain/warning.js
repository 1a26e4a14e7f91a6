import { z } from 'zod';
import { text, timestamp } from './fields.js';

/** From the gravest down. */
export const WARNING_KINDS = ['recall', 'counterfeit', 'safety'];
export const WARNING_TEXT_LIMIT = 1000;
export const BATCH_LENGTH_LIMIT = 40;
export const BATCHES_LIMIT = 500;
export const WARNINGS_PER_PRODUCT = 20;

// Read as a batch's name, these words would tell every shopper that their own pack is not listed.
export const EVERY_BATCH =
  /^(\*|-|n\/?a|none|unknown|not (known|given|specified|available)|(all|any|every|tous|toutes|alle|todos)(\s.*)?)\.?$/i;

/** Batch names as a warning stores them: each once, and none when one of them stands for every batch. */
export const settleBatches = (names) =>
  names.some((name) => EVERY_BATCH.test(name)) ? [] : [...new Set(names)];

/** What staff and imports write on a warning. */
export const warningFields = {
  kind: z.enum(WARNING_KINDS),
  text: text({ max: WARNING_TEXT_LIMIT }),
  batches: z
    .array(text({ max: BATCH_LENGTH_LIMIT }))
    .max(BATCHES_LIMIT)
    .overwrite(settleBatches),
  sourceUrl: z
    .url({ protocol: /^https?$/ })
    .max(2000)
    .nullable(),
};

export const warningInput = z.strictObject({
  ...warningFields,
  batches: warningFields.batches.default([]),
  sourceUrl: warningFields.sourceUrl.default(null),
});

export const warningSchema = z.object({
  id: z.string(),
  kind: z.string().describe('recall, counterfeit or safety.'),
  text: z.string(),
  batches: z.array(z.string()).describe('None means every batch.'),
  sourceUrl: z.string().nullable(),
  issuedAt: timestamp,
});

export const isFullRecall = ({ kind, batches }) => kind === 'recall' && batches.length === 0;

/** A warning's kind. One that a later server invents is still shown, as a safety warning. */
export const kindOf = ({ kind }) => (WARNING_KINDS.includes(kind) ? kind : 'safety');

/** Warnings with the gravest first. */
export function byGravity(warnings) {
  const place = (warning) =>
    WARNING_KINDS.indexOf(kindOf(warning)) * 2 + (warning.batches.length > 0 ? 1 : 0);
  return [...warnings].sort((a, b) => place(a) - place(b));
}

// Batches are printed small, in dots. Whatever a reader may take for the same batch counts as the same.
function foldBatch(batch) {
  return batch
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/^(?:LOT|BATCH)(?:NO|NUMBER)?(?=.)/, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/^0+(?=.)/, '');
}

/** Whether a warning covers a pack of this batch. */
export function coversBatch({ batches }, batch) {
  return batches.length === 0 || batches.map(foldBatch).includes(foldBatch(batch));
}
