import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { describe, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { z } from 'zod';
import { barcode } from '../../server/transfer/barcodeCell.js';
import {
  decimal,
  moment,
  paragraphs,
  readCell,
  tags,
  whole,
  writeCell,
  yesOrNo,
} from '../../server/transfer/cells.js';
import { KINDS } from '../../server/transfer/kinds/index.js';
import { pictures } from '../../server/transfer/mediaCells.js';
import { readTable } from '../../server/transfer/readTable.js';

// Letters stand in for barcodes in these files, since the reader passes judgement on numbers.
async function read(content, chunkSize = 64 * 1024, options = {}) {
  const bytes = Buffer.from(content);
  const chunks = [];
  for (let start = 0; start < bytes.length; start += chunkSize)
    chunks.push(bytes.subarray(start, start + chunkSize));
  const { found, rows } = await readTable(Readable.from(chunks), KINDS.products, options);
  const result = [];
  for await (const { line, cells, problem } of rows) {
    result.push([line, ...(problem ? [problem] : found.map(({ index }) => cells[index]?.trim()))]);
  }
  return result;
}

const withoutLines = (rows) => rows.map((row) => row.slice(1));

describe('one table, saved in many ways', () => {
  const PLAIN = 'barcode,name\nA,"Crème, ""riche"""\nB,美容液’s\n';
  const FILES = {
    'as it is': PLAIN,
    'with semicolons': 'barcode;name\nA;"Crème, ""riche"""\nB;美容液’s\n',
    'with tabs': 'barcode\tname\nA\t"Crème, ""riche"""\nB\t美容液’s\n',
    'with bars': 'barcode|name\nA|"Crème, ""riche"""\nB|美容液’s\n',
    'packed with gzip': gzipSync(PLAIN),
    'with a byte-order mark and CRLF': `\uFEFF${PLAIN.replaceAll('\n', '\r\n')}`,
    'with old Mac line ends': PLAIN.replaceAll('\n', '\r'),
    'as UTF-16': Buffer.from('\uFEFFbarcode\tname\r\nA\t"Crème, ""riche"""\r\nB\t美容液’s\r\n', 'utf16le'),
    'under a title': `Barcode\nExported; today, by us\n\n${PLAIN}`,
    'under a sep= line': `sep=,\n${PLAIN}`,
    'with empty rows': 'barcode,name\n\nA,"Crème, ""riche"""\n  \n,\nB,美容液’s\n,,\n',
    'with other headings, order and spacing':
      ' Product Name , Notes, EAN-13,\n"Crème, ""riche""", x, A,\n美容液’s,,B',
    'with its header repeated': 'barcode,name\nA,"Crème, ""riche"""\nbarcode,name\nB,美容液’s\n',
  };
  for (const [manner, content] of Object.entries(FILES)) {
    test(manner, async () => {
      assert.deepEqual(withoutLines(await read(content, 5)), [
        ['A', 'Crème, "riche"'],
        ['B', '美容液’s'],
      ]);
    });
  }
});

test('line numbers count titles, empty rows and line breaks inside cells', async () => {
  const rows = await read('Title\r\n\r\nbarcode,name\r\nA,"a\r\nb\r\nc"\r\n\r\nB,d\r\n');
  assert.deepEqual(
    rows.map(([line]) => line),
    [4, 8],
  );
});

test("stray quotes in Open Beauty Facts' TSV are text, and swallow no rows", async () => {
  const rows = await read('code\tproduct_name\tbrands\nA\t"Rose cream\tA\nB\t5" tube\tB\nC\t"Glow" oil\tC\n');
  assert.deepEqual(rows, [
    [2, 'A', '"Rose cream', 'A'],
    [3, 'B', '5" tube', 'B'],
    [4, 'C', '"Glow" oil', 'C'],
  ]);
});

test('a stray quote in the last column of a TSV is text, and a quoted line break there is not', async () => {
  assert.deepEqual(await read('code\tname\nA\t"Rose\nB\tOat 5"\n'), [
    [2, 'A', '"Rose'],
    [3, 'B', 'Oat 5"'],
  ]);
  assert.deepEqual(await read('code\tname\nA\t"Rose\noil"\n'), [[2, 'A', 'Rose\noil']]);
});

test('rows between two stray quotes are never lost in silence', async () => {
  const [[, problem]] = await read('barcode,name\n40063813,"Rose\n50002131,Oat\n30861261,Tube 5"\n');
  assert.match(problem, /lines 2 to 4 were not read/);
});

test('a quote that is never closed is named with the lines that it took', async () => {
  const [first, second] = await read('barcode,name\nA,"Rose\nB,"Oat"\nC,Fern\n');
  assert.match(first[1], /never closed, so lines 2 to 3/);
  assert.deepEqual(second, [4, 'C', 'Fern']);

  const rows = await read(`barcode,name\n${'A,Fern\n'.repeat(40)}B,"Rose\nC,Oat\n`);
  assert.deepEqual(rows.at(-1), [
    42,
    'A quote is opened and never closed, so the rest of the file was not read.',
  ]);
  assert.equal(rows.length, 41);
});

test('a row with more cells than the header is refused, not shifted', async () => {
  assert.match((await read('barcode,name\nA,Rose, large\n'))[0][1], /3 cells and the header has 2/);
});

test('bytes that are not UTF-8 are refused by line, and a real replacement character is kept', async () => {
  const [garbled, plain] = await read(Buffer.from('barcode,name\nA,Crème\nB,Rose\n', 'latin1'));
  assert.match(garbled[1], /^name is not UTF-8 text at "Cr.me".*--encoding/);
  assert.deepEqual(plain, [3, 'B', 'Rose']);
  assert.deepEqual(await read('barcode,name\nA,A\uFFFD\n'), [[2, 'A', 'A\uFFFD']]);
});

test('a file with no usable header says why', async () => {
  await assert.rejects(read(''), /is empty/);
  await assert.rejects(
    read('sku|name\n1|a\n'),
    /no header row with the column barcode.*"sku\|name".*--barcode-column/,
  );
  await assert.rejects(read('\uFEFF<?xml version="1.0"?>\n<g:gtin>\n1\n</g:gtin>'), /is XML.*Save.*CSV/);
  await assert.rejects(read('<rss version="2.0">\n<item/></rss>'), /is XML/);
  await assert.rejects(read(Buffer.from('d0cf11e0a1b11ae1', 'hex')), /\.xls workbook/);
  await assert.rejects(read(Buffer.from('\uFEFFbarcode,name\n', 'utf16le').swap16()), /not UTF-8 text/);
  await assert.rejects(read('barcode,name,Name\n'), /Two columns are headed "name"/);
});

test('--encoding reads other encodings, wherever a chunk ends', async () => {
  const files = {
    'windows-1252': [[0x80, 0x92, 0xe8, 0x99], '€’è™'],
    shift_jis: [[0x94, 0xfc, 0x97, 0x65], '美容'],
  };
  for (const [encoding, [bytes, name]] of Object.entries(files)) {
    const file = Buffer.concat([Buffer.from('barcode,name\nA,'), Buffer.from(bytes)]);
    for (const size of [1, 100]) assert.deepEqual(await read(file, size, { encoding }), [[2, 'A', name]]);
  }
});

test('a gzip file that is cut short, or unpacks out of all proportion, is refused', async () => {
  await assert.rejects(read(gzipSync('barcode,name\nA,Rose\n').subarray(0, -9)), /damaged or cut short/);
  const endless = gzipSync(`barcode,name\n${`A,${'a'.repeat(2 ** 20)}\n`.repeat(18)}`);
  await assert.rejects(read(endless), /over 200 times its size/);
});

const CELLS = {
  barcodes: [
    barcode,
    {
      4006381333931: ['4006381333931'],
      '400 6381-333931': ['4006381333931'],
      '04006381333931': ['4006381333931'],
      '4006381333931.0': ['4006381333931'],
      36602301467: ['0036602301467'],
      '="036602301467"': ['0036602301467'],
      "'036602301467": ['0036602301467'],
      2349036: ['0023400000906'],
      '02345673': ['0000002345673', '0023456000073'],
      '4.006381333931E+12': ['4006381333931'],
      '3.60055E+12': /scientific notation/,
      '3,60055E+12': /scientific notation/,
      4006381333932: /wrong check digit/,
      14006381333938: /shipping case/,
      17: /has 2 digits/,
      'ABC-123': /digits only/,
      '#N/A': /spreadsheet error/,
    },
  ],
  dates: [
    moment,
    {
      ...Object.fromEntries(
        [
          '2026-03-14',
          '14/03/2026',
          '3/14/2026',
          '14.3.2026',
          '2026/03/14',
          '14 Mar 2026',
          'March 14th, 2026',
          '14-Mar-26',
          '14 OCT 2026',
        ].map((cell) => [cell, `2026-${cell.includes('OCT') ? 10 : '03'}-14T00:00:00.000Z`]),
      ),
      '04/04/2026': '2026-04-04T00:00:00.000Z',
      '3/14/2026 2:30 PM': '2026-03-14T14:30:00.000Z',
      '2026-03-08 02:30:00': '2026-03-08T02:30:00.000Z',
      '2026-03-14T10:00:00+02:00': '2026-03-14T08:00:00.000Z',
      '03/04/2026': /more than one date.*--date-order/,
      '14/03/26': /more than one date/,
      '2026-02-30': /not a date/,
      'next\nweek': /not a date/,
      46095: /serial number/,
    },
  ],
  'yes and no': [
    yesOrNo,
    { TRUE: true, Y: true, 1: true, WAHR: true, No: false, 0: false, maybe: /neither yes nor no/ },
  ],
  decimals: [
    decimal({ min: -90, max: 90 }),
    {
      '51,5136': 51.5136,
      '−0.12': -0.12,
      '5.1E+01': 51,
      515136: /between/,
      '1.234,5': /not a number/,
      NaN: /not a number/,
    },
  ],
  'whole numbers': [
    whole({ min: 0, max: 9999 }),
    { '12,0': 12, '1.000': /fraction or thousands/, 1.5: /not a whole number/ },
  ],
  tags: [
    tags,
    {
      'Dark spots; DRY|acne': ['dry', 'acne', 'dark-spots'],
      'dry, vegan': ['dry'],
    },
  ],
  texts: [
    paragraphs(z.string()),
    {
      'Salt &amp; Fig &lt;1% &#8217;&#xE9;&eacute;': 'Salt & Fig <1% ’éé',
      'R&D &copy 2026; &unknown;': 'R&D &copy 2026; &unknown;',
      '&nbsp;': undefined,
      'bell&#7;': /control character/,
    },
  ],
  pictures: [
    pictures,
    {
      'a.jpg, b c.png': ['a.jpg', 'b c.png'],
      'https://example.com/w_1,h_2/a,https://example.com/b': [
        'https://example.com/w_1,h_2/a',
        'https://example.com/b',
      ],
      'javascript:alert(1)': /neither an http\(s\) address nor a file/,
    },
  ],
};

for (const [name, [type, cases]] of Object.entries(CELLS)) {
  test(`${name} are read as people write them, or refused with the cause`, () => {
    for (const [cell, expected] of Object.entries(cases)) {
      if (expected instanceof RegExp) assert.throws(() => readCell({ name, type }, cell), expected, cell);
      else assert.deepEqual(readCell({ name, type }, cell), expected, cell);
    }
  });
}

test('--date-order settles an ambiguous date, and refuses one that contradicts it', () => {
  assert.equal(moment.read('03/04/2026', { dateOrder: 'dmy' }), '2026-04-03T00:00:00.000Z');
  assert.equal(moment.read('3/4/26', { dateOrder: 'mdy' }), '2026-03-04T00:00:00.000Z');
  assert.throws(() => moment.read('3/14/2026', { dateOrder: 'dmy' }), /not a date/);
});

test('no written cell starts a formula, and each reads back as it was', () => {
  const column = { name: 'body', type: paragraphs(z.string()) };
  const awkwardText = fc.string({
    unit: fc.constantFrom(...`='+-@＝"a1, \n&;`, 'amp', '&lt;', '&#61;'),
    minLength: 1,
  });
  fc.assert(
    fc.property(awkwardText.map((text) => text.trim()).filter(Boolean), (text) => {
      const cell = writeCell(column, text);
      assert.doesNotMatch(cell, /^[=+\-@＝]/);
      assert.equal(readCell(column, cell), text);
    }),
    { seed: 1, numRuns: 500 },
  );
});
