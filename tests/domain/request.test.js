import assert from 'node:assert/strict';
import { test } from 'node:test';
import { judgePhotos } from '../../domain/moderation.js';
import { keysOfSubmission, listChanges, nextStatus, typicalWait } from '../../domain/request.js';

test("a request moves only along the specification's transitions", () => {
  const allowed = ['pending', 'needs_info', 'approved', 'rejected'].flatMap((status) =>
    ['approve', 'reject', 'ask', 'edit']
      .filter((action) => nextStatus(status, action))
      .map((action) => `${status} -> ${nextStatus(status, action)}`),
  );
  assert.deepEqual(allowed, [
    'pending -> approved',
    'pending -> rejected',
    'pending -> needs_info',
    'pending -> pending',
    'needs_info -> pending',
  ]);
});

test('a symbology narrows eight digits only when they fit it', () => {
  assert.deepEqual(keysOfSubmission({ barcode: '02345673' }), ['0000002345673', '0023456000073']);
  assert.deepEqual(keysOfSubmission({ barcode: '02345673', symbology: 'upc_e' }), ['0023456000073']);
  assert.deepEqual(keysOfSubmission({ barcode: '04252614', symbology: 'ean8' }), ['0042100005264']);
});

test('the typical wait needs five decisions, and one slow decision does not move it', () => {
  assert.equal(typicalWait([1, 2, 3, 4]), null);
  assert.equal(typicalWait([30, 1_000_000, 9, 10, 20]), 20);
});

test('changes leave out fields that are absent or the same', () => {
  const before = { name: 'A', brand: 'B', photoUrls: ['x'] };
  assert.deepEqual(listChanges(before, { name: 'C', photoUrls: ['x'] }, Object.keys(before)), [
    { field: 'name', from: 'A', to: 'C' },
  ]);
});

test('a photo check confirms, or reports a mismatch only when every photo was read', () => {
  const judge = (...readings) =>
    judgePhotos(
      readings.map((barcodes) => ({ barcodes })),
      ['key'],
    );
  assert.deepEqual(judge(['other'], ['key'], null), { finding: 'confirmed', number: 2, barcode: 'key' });
  assert.deepEqual(judge([], ['other']), { finding: 'mismatch', number: 2, barcode: 'other' });
  assert.deepEqual(judge(['other'], null), { finding: 'unchecked' });
  assert.deepEqual(judge([], []), { finding: 'unreadable' });
});
