import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { checkDigit } from '../../domain/barcode.js';
import { hasExpired, parseGs1 } from '../../domain/gs1.js';
import { ABSENCE_MS, createReadGate, TICK_MS } from '../../domain/readGate.js';

const GS = '\u001d';
const KEY = '9520000000011';
const GTIN = `0${KEY}`;
const PACK = { batch: 'B7K21', expiresOn: '2028-11-30' };
const SEEDED = { seed: 2027, numRuns: 300 };

const parse = (text) => parseGs1(text, 2027);

describe('a GS1 code', () => {
  for (const [text, pack] of [
    [`01${GTIN}`],
    [`01${GTIN}1728113010B7K21`, PACK],
    [`${GS}01${GTIN}10B7K21${GS}17281130`, PACK],
    [`]d201${GTIN}${GS}21S17${GS}17281100${GS}10B7K21${GS}`, PACK],
    [`1728113001${GTIN}310300012510B7K21`, PACK],
    [`01${GTIN}10B7K2117281130`, { batch: 'B7K2117281130' }],
    [`01${GTIN}2110B7K21`],
    [`01${GTIN}1125010115281130`],
    [`01${GTIN}17281330`],
    [`01${GTIN}1727022910B7K21`, { batch: 'B7K21' }],
    [`01${GTIN}17280200`, { expiresOn: '2028-02-29' }],
    [`01${GTIN}17771231`, { expiresOn: '2077-12-31' }],
    [`01${GTIN}17780101`, { expiresOn: '1978-01-01' }],
    [`01${GTIN}10${'A'.repeat(21)}`],
    [`01${GTIN}10A1${GS}10A2`],
    [`https://id.example.com/01/${GTIN}/10/B7K21?17=281130`, PACK],
    [`]Q1HTTPS://EXAMPLE.COM/SKIN/EU/01/${GTIN}/22/2A/10/B7K21/21/9?utm=x&17=281100#top`, PACK],
    [`http://example.com/gtin/${KEY}/lot/B7K21/?exp=281130`, PACK],
    [`https://example.com/2026/01/news/01/${GTIN}/10/B7K21?17=281130`, PACK],
    [`https://example.com/01/${GTIN}/10/A%2FB+1`, { batch: 'A/B+1' }],
    [`https://example.com/01/${GTIN}/10/%E0%A4%A`],
    [`https://example.com/01/${GTIN}/21/10`],
  ]) {
    test(`reads ${JSON.stringify(text)}`, () =>
      assert.deepEqual(parse(text), { key: KEY, ...(pack && { pack }) }));
  }

  for (const text of [
    '',
    KEY,
    '0109520000000012',
    '0119520000000018',
    `01${GTIN}172811`,
    `01${GTIN}hello`,
    `01${GTIN}0104006381333931`,
    `02${GTIN}3712`,
    'https://example.com/win-a-prize',
    `https://example.com/?next=/01/${GTIN}`,
    `https://example.com/01/${GTIN}9`,
    `javascript://example.com/01/${GTIN}`,
  ]) {
    test(`finds no product in ${JSON.stringify(text)}`, () => assert.equal(parse(text), null));
  }

  const characters = (allowed, lengths) => fc.string({ unit: fc.constantFrom(...allowed), ...lengths });
  const freeText = characters(`0117ABxy!"%&'()*+,-./:;<=>?_`, { minLength: 1, maxLength: 20 });
  const packs = fc.record({
    key: characters('0123456789', { minLength: 12, maxLength: 12 }).map((body) => body + checkDigit(body)),
    batch: freeText,
    serial: freeText,
    expiresOn: fc
      .date({ min: new Date('1978-01-01'), max: new Date('2077-12-31'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10)),
  });
  const shortDate = (date) => date.slice(2).replaceAll('-', '');

  test('gives back what was encoded, in any order and after any prefix', () => {
    const order = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 });
    const prefix = fc.constantFrom('', GS, ']d2', ']Q3');
    const property = fc.property(packs, order, prefix, ({ key, batch, serial, expiresOn }, places, start) => {
      const fields = [
        `010${key}`,
        `17${shortDate(expiresOn)}`,
        '11260101',
        `10${batch}${GS}`,
        `21${serial}${GS}`,
      ];
      const text = start + places.map((place) => fields[place]).join('');
      assert.deepEqual(parse(text), { key, pack: { batch, expiresOn } });
    });
    fc.assert(property, SEEDED);
  });

  test('gives back what a link encodes', () => {
    const property = fc.property(packs, ({ key, batch, serial, expiresOn }) => {
      const path = `/01/0${key}/10/${encodeURIComponent(batch)}/21/${encodeURIComponent(serial)}`;
      const text = `https://example.com/p${path}?17=${shortDate(expiresOn)}`;
      assert.deepEqual(parse(text), { key, pack: { batch, expiresOn } });
    });
    fc.assert(property, SEEDED);
  });

  test('never gives another product, whatever follows the GTIN', () => {
    const start = fc.constantFrom(`01${GTIN}`, `https://example.com/01/${GTIN}/`);
    const property = fc.property(start, characters(`0123456789/?%&=#aé${GS}`), (head, tail) =>
      [undefined, KEY].includes(parse(head + tail)?.key),
    );
    fc.assert(property, SEEDED);
  });

  test('is good through its last day', () => {
    assert.deepEqual(
      [hasExpired(PACK, '2028-11-30'), hasExpired(PACK, '2028-12-01'), hasExpired({}, '2028-12-01')],
      [false, true, false],
    );
  });
});

describe('the read gate', () => {
  const NOW = Date.parse('2027-06-01');
  const BARS = { type: 'ean13', data: KEY };
  const matrix = (batch) => ({ type: 'datamatrix', data: `01${GTIN}10${batch}` });

  test('takes reads of one instant for one read', () => {
    const gate = createReadGate();
    assert.deepEqual(
      [0, 0, 3].map((later) => gate.offer(BARS, NOW + later)),
      [{}, {}, {}],
    );
    assert.equal(gate.offer(BARS, NOW + 33).code.digits, KEY);
  });

  test('takes one frame when two decoders are certain of it', () => {
    assert.equal(createReadGate().offer({ ...BARS, isCertain: true }, NOW).code.digits, KEY);
  });

  test('gives one scan for a pack with both kinds of code, and keeps its batch', () => {
    for (const reads of [
      [BARS, matrix('A1'), BARS, BARS],
      [BARS, BARS, matrix('A1'), BARS],
    ]) {
      const gate = createReadGate();
      const answers = reads.map((read, frame) => gate.offer(read, NOW + 33 * frame));
      assert.equal(answers.filter(({ code }) => code).length, 1);
      assert.deepEqual(answers.at(-1).repeated.pack, { batch: 'A1' });
    }
  });

  test('takes another batch of the same product for another pack', () => {
    const gate = createReadGate();
    gate.offer(matrix('A1'), NOW);
    assert.deepEqual(gate.offer(matrix('A2'), NOW + 500).code.pack, { batch: 'A2' });
  });

  test('does not take a stall of the app for the absence of the pack', () => {
    const gate = createReadGate();
    gate.tick(NOW);
    gate.offer(matrix('A1'), NOW);
    assert.ok(gate.offer(matrix('A1'), NOW + 10_000).repeated);
    for (let later = 0; later <= ABSENCE_MS; later += TICK_MS) gate.tick(NOW + 10_000 + later);
    assert.ok(gate.offer(matrix('A1'), NOW + 10_000 + ABSENCE_MS).code);
  });

  test('says that a QR code names no product', () => {
    const answer = createReadGate().offer({ type: 'qr', data: 'https://example.com/offer' }, NOW);
    assert.deepEqual(answer, { isUnrelated: true });
  });
});
