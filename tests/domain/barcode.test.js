import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  barcodeKeys,
  checkDigit,
  cleanBarcode,
  isShopOnlyBarcode,
  printedBarcode,
} from '../../domain/barcode.js';
import { readSharedCsv, withoutSharedData } from '../support/sharedData.js';

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 952, numRuns: 500 });
const digitsOf = (length) =>
  fc.string({ unit: fc.constantFrom(...'0123456789'), minLength: length, maxLength: length });
const validCode = (length) => digitsOf(length - 1).map((digits) => digits + checkDigit(digits));
const anyValidCode = fc.oneof(validCode(8), validCode(12), validCode(13));

test('every public example gives its key', { skip: withoutSharedData }, () => {
  const rows = readSharedCsv('barcodes.csv');
  assert.ok(rows.length > 0);
  for (const { input, symbology, key } of rows) {
    assert.deepEqual(
      barcodeKeys(input, symbology),
      key ? [key] : [],
      `"${input}" as ${symbology || 'typed'}`,
    );
  }
});

const FORMS = [
  ['UPC-A from Android', '036000291452', 'upc_a', ['0036000291452']],
  ['UPC-A from iOS, 12 digits under the type ean13', '036000291452', 'ean13', ['0036000291452']],
  ['UPC-A from a browser', '0036000291452', 'ean13', ['0036000291452']],
  ['UPC-E from a phone', '04252614', 'upc_e', ['0042100005264']],
  ['UPC-E from a browser, already expanded', '0042100005264', 'upc_e', ['0042100005264']],
  ['a code typed without its leading zero', '041196133066', undefined, ['0041196133066']],
  ['UPC-E that is no valid EAN-8', '02349036', undefined, ['0023400000906']],
  ['eight typed digits that are valid both ways', '02345673', undefined, ['0000002345673', '0023456000073']],
  ['the same digits scanned as EAN-8', '02345673', 'ean8', ['0000002345673']],
  ['the same digits scanned as UPC-E', '02345673', 'upc_e', ['0023456000073']],
  ['spaces, a non-breaking one among them', ' 4 006381\u00a0333931 ', undefined, ['4006381333931']],
  ['hyphens and a direction mark', '\u200e4-006381\u2013333931', undefined, ['4006381333931']],
  ['Arabic-Indic digits', '٤٠٠٦٣٨١٣٣٣٩٣١', undefined, ['4006381333931']],
  ['full-width digits', '４００６３８１３３３９３１', undefined, ['4006381333931']],
  ['UPC-E digits scanned as EAN-8', '04252614', 'ean8', []],
  ['a wrong check digit', '4006381333932', undefined, []],
  ['letters', 'ABC-abc-1234', undefined, []],
  ['14 digits', '04006381333931', undefined, []],
  ['nothing', '', undefined, []],
];
for (const [name, text, symbology, keys] of FORMS) {
  test(`keys of ${name}`, () => assert.deepEqual(barcodeKeys(text, symbology), keys));
}

test('shop-only codes are those under prefixes 02, 04 and 20 to 29, and EAN-8 starting with 2', () => {
  const isShopOnly = (digits) => isShopOnlyBarcode(barcodeKeys(digits + checkDigit(digits), 'ean8')[0]);
  for (const digits of ['2045048', '200000000001', '299999999999', '21234500000', '41234500000']) {
    assert.equal(isShopOnly(digits), true, digits);
  }
  for (const digits of ['9638507', '400638133393', '03600029145', '300000000001', '02340000090']) {
    assert.equal(isShopOnly(digits), false, digits);
  }
});

test('a valid code keeps its key whatever separates its digits', () => {
  const separator = fc.constantFrom('', ' ', '-', '\u00a0', '\u202f', '\t');
  check(anyValidCode, separator, (code, between) => {
    assert.equal(barcodeKeys([...code].join(between))[0], code.padStart(13, '0'));
  });
});

test('one wrong digit is always caught', () => {
  check(anyValidCode, fc.nat(), fc.integer({ min: 1, max: 9 }), (code, seed, shift) => {
    const digits = [...code];
    const place = seed % digits.length;
    digits[place] = (Number(digits[place]) + shift) % 10;
    assert.deepEqual(barcodeKeys(digits.join(''), 'ean8'), []);
  });
});

test('the printed digits lead back to the key', () => {
  check(anyValidCode, (code) => {
    const [key] = barcodeKeys(code);
    assert.equal(barcodeKeys(printedBarcode(key))[0], key);
  });
});

test('a UPC-E has one check digit, and its key prints as a UPC-E with the same key', () => {
  check(fc.constantFrom('0', '1'), digitsOf(6), (system, middle) => {
    const keys = [...'0123456789'].flatMap((last) => barcodeKeys(system + middle + last, 'upc_e'));
    assert.equal(keys.length, 1);
    const printed = printedBarcode(keys[0], 'upc_e');
    assert.equal(printed.length, 8);
    assert.deepEqual(barcodeKeys(printed, 'upc_e'), keys);
  });
});

test('any text gives only well-formed keys, and cleaning it twice changes nothing', () => {
  check(fc.oneof(fc.string({ unit: 'binary' }), digitsOf(8), digitsOf(13)), (text) => {
    assert.equal(cleanBarcode(cleanBarcode(text)), cleanBarcode(text));
    for (const key of barcodeKeys(text))
      assert.equal(key, key.match(/^\d{12}/)[0] + checkDigit(key.slice(0, 12)));
  });
});
