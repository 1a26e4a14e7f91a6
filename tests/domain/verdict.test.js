import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { listingOfLine, packChanges, unpackChanges } from '../../domain/catalogCopy.js';
import { WITHDRAWAL_REASONS } from '../../domain/product.js';
import { isWholeDay } from '../../domain/time.js';
import { believe, headlineOf, listingFor } from '../../domain/verdict.js';
import { coversBatch } from '../../domain/warning.js';
import { createVerdicts } from '../../services/verdicts/createVerdicts.js';

const at = (revision, epoch = 0) => ({ epoch, revision });
const copy = (verdict, stamp, fields) => ({
  barcode: 'k',
  verdict,
  name: 'Serum',
  brand: 'B',
  stamp,
  asOf: 0,
  ...fields,
});
const reply = (verdict, stamp, fields) => copy(verdict, stamp, { productId: 'a', warnings: [], ...fields });
const RECALL = { kind: 'recall', batches: ['A1'] };
const noWarnings = (stamp) => ({ barcode: 'k', verdict: 'unlisted', warnings: [], stamp });

for (const [name, sources, headline, productId] of [
  ['nothing known is no verdict', {}, 'unknown'],
  [
    'a newer copy wins, whatever the clock says',
    { heard: reply('verified', at(1), { asOf: 9e12 }), copied: copy('withdrawn', at(2)) },
    'withdrawn',
    'a',
  ],
  [
    'a newer reply wins',
    { heard: reply('unverified', at(3)), copied: copy('verified', at(2)) },
    'unverified',
    'a',
  ],
  [
    'a restored catalog wins with a lower revision',
    { heard: reply('verified', at(9)), copied: copy('unverified', at(1, 1)) },
    'unverified',
    'a',
  ],
  [
    'absence from a newer copy means no longer listed',
    { heard: reply('verified', at(1)), copied: { verdict: 'unlisted', stamp: at(2) } },
    'unlisted',
  ],
  [
    'a barcode that went to another product drops the link',
    { heard: reply('verified', at(1)), copied: copy('unverified', at(2), { name: 'Gel' }) },
    'unverified',
  ],
  [
    'a lost copy does not bring back what it overruled',
    { heard: reply('verified', at(1)), copied: { verdict: 'unknown', stamp: at(2) } },
    'unknown',
  ],
  [
    'a badge from before a known change only was verified',
    { copied: copy('verified', at(1)), latest: at(2) },
    'wasVerified',
  ],
  [
    'so is one whose warnings are behind',
    { copied: copy('verified', at(2)), warned: noWarnings(at(1)), latest: at(2) },
    'wasVerified',
  ],
  [
    'a warning stands above a badge',
    { copied: copy('verified', at(2)), warned: copy('verified', at(1), { warnings: [RECALL] }) },
    'batchRecall',
  ],
  [
    'a newer reply lifts a warning',
    { heard: reply('verified', at(2)), warned: copy('verified', at(1), { warnings: [RECALL] }) },
    'verified',
    'a',
  ],
  [
    'a warning of a kind from the future still warns',
    { heard: reply('verified', at(1), { warnings: [{ kind: 'new', batches: [] }] }) },
    'safety',
    'a',
  ],
]) {
  test(name, () => {
    const listing = believe({ barcode: 'k', ...sources });
    assert.deepEqual([headlineOf(listing), listing.productId], [headline, productId]);
  });
}

test('a product never wears the badge of another that has taken its barcode', () => {
  const listing = believe({ barcode: 'k', copied: copy('verified', at(1)) });
  const verdictFor = (name) => listingFor({ id: 'b', name, brand: 'B' }, listing).verdict;
  assert.deepEqual([verdictFor('Serum'), verdictFor('Gel')], ['verified', 'unknown']);
});

test('a database that was rolled back under the same id outranks what was heard before', async () => {
  const replies = [
    ['c.9', true],
    ['c.4', false],
  ];
  const verdicts = createVerdicts({
    saved: { change() {} },
    copyParts: () => ({}),
    async callApi(path, { onHeaders }) {
      const [stamp, verified] = replies.shift();
      onHeaders(new Headers({ 'catalog-stamp': stamp }));
      return { id: 'a', barcode: 'k', barcodes: ['k'], imageUrls: [], warnings: [], revision: 0, verified };
    },
    now: Date.now,
    onChange() {},
    onReply() {},
  });
  while (replies.length > 0) await verdicts.read('/products/a', {}, { productsIn: 'self' });
  assert.equal((await verdicts.find(['k']))[0].verdict, 'unverified');
});

test('a batch matches however it is typed, and no other does', () => {
  const warning = { batches: ['B7K-021', '00412'] };
  const typed = [
    'b7k021',
    'LOT B7K O21',
    'Batch no. b7k 02l',
    'Ｂ７Ｋ０２１',
    '412',
    'B7K022',
    'B7K02',
    '4120',
  ];
  assert.deepEqual(
    typed.map((batch) => coversBatch(warning, batch)),
    [true, true, true, true, true, false, false, false],
  );
});

test('the copy keeps the reason for a withdrawal, and tells a whole day from a moment', () => {
  const day = fc.integer({ min: 19_000, max: 21_000 }).map((days) => days * 86_400_000);
  const time = fc
    .tuple(day, fc.oneof(fc.constant(0), fc.nat(900_000), fc.nat(86_399_999)))
    .map(([start, rest]) => start + rest);
  const property = fc.property(time, fc.constantFrom(...WITHDRAWAL_REASONS), (moment, reason) => {
    const change = {
      barcode: '9520000000011',
      verdict: 'badgeWithdrawn',
      reason,
      decidedAt: new Date(moment).toISOString(),
      name: 'N',
      brand: '',
    };
    const stored = listingOfLine(unpackChanges(packChanges([change]))[0].line);
    assert.deepEqual([stored.verdict, stored.reason ?? 'other'], ['badgeWithdrawn', reason]);
    assert.equal(isWholeDay(stored.decidedAt), isWholeDay(moment));
    assert.ok(Math.abs(Date.parse(stored.decidedAt) - moment) < 900_000);
  });
  fc.assert(property, { seed: 12 });
});
