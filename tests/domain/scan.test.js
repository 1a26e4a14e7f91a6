import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { SYMBOLOGIES } from '../../domain/barcode.js';
import { ABSENCE_MS, AGREEMENT_MS, createReadGate } from '../../domain/readGate.js';
import { resultOfEntry, resultOfScan } from '../../domain/scan.js';
import { describeCode, narrowCode } from '../../domain/scannedCode.js';
import { HISTORY_LIMIT, withEntry } from '../../domain/scanHistory.js';
import { testBarcode } from '../support/seed.js';

describe('a code', () => {
  test('has one description in every form that a platform reports', () => {
    const upcA = { digits: '036000291452', symbology: 'upc_a', keys: ['0036000291452'] };
    assert.deepEqual(describeCode('036000291452', 'upc_a'), upcA);
    assert.deepEqual(describeCode('036000291452', 'ean13'), upcA);
    assert.deepEqual(describeCode('0036000291452', 'ean13'), upcA);

    const upcE = { digits: '04252614', symbology: 'upc_e', keys: ['0042100005264'] };
    assert.deepEqual(describeCode('04252614', 'upc_e'), upcE);
    assert.deepEqual(describeCode('0042100005264', 'upc_e'), upcE);
    assert.deepEqual(describeCode('0425 2614'), upcE);
  });

  test('that is valid both ways narrows to either reading', () => {
    const code = describeCode('02345673');
    assert.equal(code.symbology, undefined);
    assert.deepEqual(
      code.keys.map((key) => narrowCode(code, key).keys),
      [['0000002345673'], ['0023456000073']],
    );
  });

  test('is found again from the digits and symbology that history keeps', () => {
    const body = fc.stringMatching(/^(\d{7}|0{0,6}\d{6}|\d{11,12}|00000\d{7})$/);
    const property = fc.property(body, fc.constantFrom(undefined, ...SYMBOLOGIES), (digits, symbology) => {
      for (const code of [...'0123456789'].map((last) => describeCode(digits + last, symbology))) {
        if (code) assert.deepEqual(describeCode(code.digits, code.symbology), code);
      }
    });
    fc.assert(property, { seed: 952, numRuns: 500 });
  });
});

describe('the read gate', () => {
  const upcE = (data) => ({ type: 'upc_e', data });
  const PACK = upcE('04963406');
  const OTHER = { type: 'ean13', data: '4006381333931' };

  function scansOf(reads, gate = createReadGate(), startMs = 0) {
    return reads.flatMap((read, frame) => gate.offer(read, startMs + frame * 33).code?.digits ?? []);
  }

  test('passes over misreads that have a valid check digit', () => {
    assert.deepEqual(scansOf([upcE('04904144'), PACK, upcE('11904102')]), []);
    assert.deepEqual(scansOf([upcE('04904144'), PACK, upcE('11904102'), PACK]), ['04963406']);
  });

  test('drops events with no data, other formats and invalid codes', () => {
    const noise = [{ type: 'ean13' }, upcE(null), { ...OTHER, type: 'code128' }, upcE('ABC-abc-1234')];
    assert.deepEqual(scansOf([...noise, ...noise]), []);
  });

  test('counts two forms of one code as agreeing', () => {
    assert.deepEqual(scansOf([upcE('04252614'), upcE('0042100005264')]), ['04252614']);
  });

  test('settles on one of two codes in view', () => {
    assert.deepEqual(scansOf([PACK, OTHER, PACK]), ['04963406']);
  });

  test('forgets a read that nothing confirmed in time', () => {
    const gate = createReadGate();
    gate.offer(PACK, 0);
    assert.deepEqual(gate.offer(PACK, AGREEMENT_MS + 1), {});
  });

  test('gives one scan for a pack that stays in view, and another once it has been away', () => {
    const gate = createReadGate();
    assert.deepEqual(scansOf(Array(300).fill(PACK), gate), ['04963406']);
    assert.deepEqual(scansOf([PACK, PACK], gate, 300 * 33 + ABSENCE_MS), ['04963406']);
  });

  test('does not take time on another screen for absence, but lets the next pack through', () => {
    const gate = createReadGate();
    scansOf([PACK, PACK], gate);
    gate.resume(60_000);
    assert.equal(gate.offer(PACK, 60_100).repeated.digits, '04963406');
    assert.deepEqual(scansOf([PACK, OTHER, PACK, OTHER], gate, 60_200), ['4006381333931']);
  });

  test('scans the same pack again once released', () => {
    const gate = createReadGate();
    scansOf([PACK, PACK], gate);
    gate.release();
    assert.deepEqual(scansOf([PACK, PACK], gate, 100), ['04963406']);
  });
});

describe('a result', () => {
  const listed = (verdict, name = 'Serum') => ({ verdict, name, brand: '' });
  const [ANSWERED, CHECKING, FAILED] = [{ isAnswered: true }, { isChecking: true }, { hasFailed: true }];
  const BOTH = [listed('verified'), listed('unverified', 'Gel')];

  for (const [name, scan, believed, outcome] of [
    ['is the verdict of the one product', ANSWERED, [listed('badgeWithdrawn')], 'badgeWithdrawn'],
    ['is "not found" when the server says so', ANSWERED, [{ verdict: 'notFound' }], 'notFound'],
    ['is never "not found" without the server', FAILED, [{ verdict: 'unlisted' }], 'unreachable'],
    ['does not repeat an earlier "not found"', FAILED, [{ verdict: 'notFound' }], 'unreachable'],
    [
      'says that a product which the copy has dropped is no longer listed',
      FAILED,
      [listed('unlisted')],
      'unlisted',
    ],
    ['waits while nothing is known', CHECKING, [{ verdict: 'unknown' }], 'loading'],
    ['comes from the device at once', CHECKING, [listed('verified')], 'verified'],
    ['waits for the server when a code has two readings', CHECKING, BOTH, 'loading'],
    ['offers both saved readings when the server fails', FAILED, BOTH, 'ambiguous'],
    [
      'counts a product under both readings once',
      FAILED,
      [listed('verified'), listed('verified')],
      'verified',
    ],
  ]) {
    test(name, () => assert.equal(resultOfScan(scan, believed).outcome, outcome));
  }

  test('in the history follows what is believed now, not what was shown then', () => {
    const outcomeOf = (entry, verdict) =>
      resultOfEntry({ outcome: 'verified', ...entry }, [{ verdict }]).outcome;
    assert.deepEqual(
      [
        outcomeOf({}, 'withdrawn'),
        outcomeOf({ name: 'Serum' }, 'unlisted'),
        outcomeOf({}, 'unlisted'),
        outcomeOf({ isWaiting: true }, 'unlisted'),
        outcomeOf({ name: 'Serum' }, 'unknown'),
      ],
      ['withdrawn', 'unlisted', 'notFound', 'unreachable', 'unknown'],
    );
  });
});

test('history keeps one entry a barcode, newest first, and never drops a waiting scan', () => {
  let entries = [{ digits: '04252614', symbology: 'upc_e', isWaiting: true }];
  for (let count = 0; count < HISTORY_LIMIT + 5; count += 1)
    entries = withEntry(entries, { digits: testBarcode(count) });
  entries = withEntry(entries, { digits: testBarcode(100) });
  assert.equal(entries.length, HISTORY_LIMIT + 1);
  assert.equal(
    entries.findLastIndex(({ digits }) => digits === testBarcode(100)),
    0,
  );
  assert.equal(entries.at(-1).digits, '04252614');
  assert.ok(withEntry(entries, { digits: '042100005264' }).every(({ isWaiting }) => !isWaiting));
});
