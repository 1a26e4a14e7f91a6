import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { checkDigit } from '../../domain/barcode.js';
import { testBarcode } from '../support/seed.js';
import { standInFor } from '../support/standIn.js';
import { transferFor } from '../support/transfer.js';

const [A, B, C, D] = [1, 2, 3, 4].map(testBarcode);
const checked = (digits) => `${digits}${checkDigit(String(digits))}`;
const picture = (name) => `https://example.com/${name}.jpg`;
const pictures = (...names) => names.map(picture).join(' | ');

/** Imports into an empty catalog. `stored(...columns)` lists those columns of what the catalog then holds. */
async function imported(t, file, options) {
  const { load, list } = transferFor(await standInFor(t));
  const result = await load('products', file, options);
  const records = await list('products');
  assert.equal((await load('products', file, options)).counts.updated, undefined);
  return { ...result, stored: (...names) => records.map((record) => names.map((name) => record[name])) };
}

const column = (heading, cells) => `${heading},name\n${cells.map((cell) => `${cell},Cream`).join('\n')}`;

describe('the barcode column', () => {
  const CHOICES = [
    ['a sure heading beats Code', `Code,Name,EAN Barcode\n${B},Oil,${A}`, 'EAN Barcode'],
    ['contents beat a heading', `Barcode,Name,Code\n410231,Oil,${A}\n410232,Gel,${B}`, 'Code'],
    ['an empty column loses', `UPC,Name,Supplier EAN\n,Oil,${A}`, 'Supplier EAN'],
    ["a case's code is not the pack's", `Case Barcode,Name,Code\n${B},Oil,${A}`, 'Code'],
    ['two columns that agree are one', `EAN,Name,GTIN\n${A},Oil,0${A}`, 'EAN'],
    ['the operator may name it', `SKU,Name,EAN\n${A},Oil,${B}`, 'SKU', { barcodeColumn: 'sku' }],
  ];
  for (const [rule, file, heading, options] of CHOICES) {
    test(rule, async (t) => {
      const { stored, report } = await imported(t, file, options);
      assert.equal(stored('barcode')[0][0], A);
      assert.ok(report.includes(`Barcodes were read from the column "${heading}".`), report);
    });
  }

  test('two that are equally likely stop the import', async (t) => {
    await assert.rejects(
      imported(t, `EAN,Name,UPC\n${A},Oil,${B}`),
      /Both "EAN" and "UPC".*--barcode-column/,
    );
  });

  test('dropped zeros come back among barcodes', async (t) => {
    const { stored } = await imported(t, column('UPC', ['36000291452', '2349036', A]));
    assert.deepEqual(stored('barcode').flat(), ['0036000291452', '0023400000906', A]);
  });

  test('a short number that passes its check digit is still no barcode', async (t) => {
    for (const cells of [['31233'], ['31233', '52146'], [checked(410231)], [A, B, C, '31233']]) {
      const { stored, problems } = await imported(t, column('barcode', cells));
      assert.deepEqual(
        stored('barcode').flat(),
        cells.slice(0, -1).filter((cell) => cell.length === 13),
      );
      assert.match(problems.at(-1), /looks like a shop's own number/);
    }
  });

  test("a shop's run of numbers is never stored, at any length, also far below real barcodes", async (t) => {
    const { load } = transferFor(await standInFor(t));
    const real = Array.from({ length: 1005 }, (_, n) => testBarcode(n));
    async function storesNone(length, start, above) {
      const numbers = Array.from({ length: 30 }, (_, n) => 10 ** (length - 1) + start + n);
      const { counts } = await load('products', column('barcode', [...above, ...numbers]), { dryRun: true });
      assert.equal(counts.bad, 30);
    }
    const lengths = fc.integer({ min: 5, max: 12 });
    await fc.assert(fc.asyncProperty(lengths, fc.nat(80_000), fc.constantFrom([], real), storesNone), {
      seed: 3,
      numRuns: 25,
    });
  });
});

describe("shops' exports", () => {
  test('Shopify: variants take after their product, and rows of pictures add to it', async (t) => {
    const { stored, counts, problems } = await imported(
      t,
      `Handle,Title,Vendor,Product Category,Type,Tags,Option1 Value,Option2 Value,Variant SKU,Variant Barcode,Image Src,Variant Image,Verified
tint,Skin Tint,Moor &amp; Co,Beauty > Tints,,"dry, new",Fair,30 ml,T1,'${A},${picture('a')},,yes
tint,,,,,,Deep,30 ml,T2,'${B},,${picture('deep')},
tint,,,,,,Tester,,T3,,,,
tint,,,,,,,,,,${picture('b')},,
soap,Soap,Moor,,Soaps,,Default Title,,,'${C},,,`,
    );
    assert.deepEqual(stored('barcode', 'name', 'brand', 'category', 'tags', 'imageUrls', 'verified'), [
      [A, 'Skin Tint Fair 30 ml', 'Moor & Co', 'Tints', 'dry', pictures('a', 'b'), 'yes'],
      [B, 'Skin Tint Deep 30 ml', 'Moor & Co', 'Tints', 'dry', pictures('deep', 'a', 'b'), 'yes'],
      [C, 'Soap', 'Moor', 'Soaps', '', '', 'no'],
    ]);
    assert.deepEqual([counts, problems], [{ added: 3, bad: 1 }, ['4: barcode is empty.']]);
  });

  test('Shopify: its newer headings, and more pictures than a product can have', async (t) => {
    const more = Array.from({ length: 30 }, (_, n) => `,mist,,,,${picture(n)}`);
    const { stored } = await imported(
      t,
      `Title,URL handle,Vendor,Barcode,Option1 value,Product image URL\nMist 50 ml,mist,Moor,${A},50 ml,\n${more.join('\n')}`,
    );
    const [[name, imageUrls]] = stored('name', 'imageUrls');
    assert.deepEqual([name, imageUrls.split(' | ').length], ['Mist 50 ml', 20]);
  });

  test('WooCommerce: a variation finds its parent by SKU or id, above or below it', async (t) => {
    const { stored, counts, problems } = await imported(
      t,
      `ID,Type,SKU,"GTIN, UPC, EAN, or ISBN",Name,Categories,Images,Parent,Brands
7,"variation, virtual",,${A},Gel - Small,,,id:9,
8,variable,OIL,,Oil,"Sale, Body > Oils\\, dry","${picture('a')}, ${picture('b')}",,Moor
9,variable,,,Gel,Uncategorized,${picture('c')},,Fell
10,simple,S,${B},Soap,Soaps,,,Moor
11,variation,OIL-L,${C},Oil - Large,,${picture('d')},oil,
12,variation,,${D},Mist - Small,,,MIST,`,
    );
    assert.deepEqual(stored('name', 'brand', 'category', 'imageUrls').sort(), [
      ['Gel - Small', 'Fell', '', picture('c')],
      ['Mist - Small', '', '', ''],
      ['Oil - Large', 'Moor', 'Oils, dry', picture('d')],
      ['Soap', 'Moor', 'Soaps', ''],
    ]);
    assert.deepEqual(counts, { added: 4 });
    assert.match(problems.join(), /^7: Its parent "MIST" is not in the file/);
  });

  test("Google Merchant: pictures and a category load, and the feed's ids do not", async (t) => {
    const { stored } = await imported(
      t,
      `id|title|gtin|image link|additional image link|additional image link|google product category|product type
shop:1|5" Brush|${A}|${picture('a')}|${picture('b')},${picture('c')}|${picture('d')}|567|Tools > Brushes
7|Gel|${B}||||Beauty > Skin Care|
7|Oil|${C}||||567|`,
    );
    assert.deepEqual(stored('name', 'category', 'imageUrls'), [
      ['5" Brush', 'Brushes', pictures('a', 'b', 'c', 'd')],
      ['Gel', 'Skin Care', ''],
      ['Oil', '', ''],
    ]);
  });

  test('unknown tags cost no row and are named once, as are pictures that phones cannot load', async (t) => {
    const many = Array.from({ length: 25 }, () => 'Vegan').join();
    const { stored, report } = await imported(
      t,
      `barcode,name,tags,image\n${A},Oil,"${many},Dry",http://example.com/a.jpg\n${B},Gel,vegan,`,
    );
    assert.deepEqual(stored('tags').flat(), ['dry', '']);
    assert.match(report, /does not know them: "vegan"\.\n/);
    assert.match(report, /start with http:\/\/: 1\. Release builds/);
  });
});

describe('workbooks', () => {
  const text = (reference, value) => `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;

  function workbook(sheets, { strings = [], properties = '' } = {}) {
    const link = (id, type, target) =>
      `<Relationship Id="${id}" Type="urn:test/${type}" Target="${target}"/>`;
    const parts = {
      ...Object.fromEntries(
        sheets.map(({ rows }, n) => [
          `xl/s${n}.xml`,
          `<x:worksheet><x:sheetData>${rows}</x:sheetData></x:worksheet>`,
        ]),
      ),
      'xl/strings.xml': `<sst>${strings.map((item) => `<si>${item}</si>`).join('')}</sst>`,
      'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="00000000"/></numFmts>
        <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
      'xl/workbook.xml': `<workbook><workbookPr ${properties}/><sheets>${sheets
        .map(({ name, state = 'visible' }, n) => `<sheet name="${name}" state="${state}" r:id="s${n}"/>`)
        .join('')}</sheets></workbook>`,
      'xl/_rels/workbook.xml.rels': `<Relationships>${link('a', 'styles', 'styles.xml')}
        ${link('b', 'sharedStrings', '/xl/strings.xml')}
        ${sheets.map((_, n) => link(`s${n}`, 'worksheet', `s${n}.xml`)).join('')}</Relationships>`,
    };
    return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
  }

  const HEADER = `<row r="2">${text('A2', 'EAN')}${text('C2', 'Name')}${text('D2', 'Verified')}${text('AA2', 'Verified on')}</row>`;

  test('cells are read as they show, from the first visible sheet that has a header', async (t) => {
    const rows = `${HEADER}
      <row r="3"><c r="A3"><v>${Number(A).toExponential()}</v></c><c r="C3" t="s"><v>0</v></c>
        <c r="D3" t="b"><v>1</v></c><c r="AA3" s="1"><v>46095</v></c></row>
      <row r="7"><c r="A7" s="2"><v>31233</v></c><c/><c t="str"><f>B1</f><v>Oil_x000D_ &amp; Gel</v></c></row>
      <row r="9">${text('A9', B)}<c r="C9" t="e"><v>#N/A</v></c></row>`;
    const file = workbook(
      [
        { name: 'Old', state: 'hidden', rows: `${HEADER}<row>${text('A3', D)}${text('C3', 'Gone')}</row>` },
        { name: 'Read me', rows: `<row>${text('A1', 'Prices for spring')}</row>` },
        { name: 'Range', rows },
      ],
      { strings: ['<r><t>美容</t></r><r><t xml:space="preserve"> Crème</t></r><rPh><t>ビヨウ</t></rPh>'] },
    );
    const { stored, problems, report } = await imported(t, file);
    assert.deepEqual(stored('barcode', 'name', 'verifiedAt'), [
      [A, '美容 Crème', '2026-03-14T00:00:00.000Z'],
      ['0000000031233', 'Oil & Gel', ''],
    ]);
    assert.deepEqual(problems, ['9: name "#N/A" is a spreadsheet error.']);
    assert.match(report, /only "Range" was read/);
  });

  test("dates follow the workbook's date system, and long text survives every chunk's end", async (t) => {
    const name = (n) => `${'美'.repeat(150)}${n}`;
    const rows = Array.from(
      { length: 300 },
      (_, n) =>
        `<row>${text('A', testBarcode(n))}${text('C', name(n))}${text('D', 'y')}<c r="AA" s="1"><v>44633</v></c></row>`,
    );
    const file = workbook([{ name: 'One', rows: HEADER + rows.join('') }], { properties: 'date1904="1"' });
    const { stored } = await imported(t, file);
    assert.deepEqual(
      stored('name', 'verifiedAt'),
      rows.map((_, n) => [name(n), '2026-03-14T00:00:00.000Z']),
    );
  });

  test('one that is damaged, too large unpacked, or another kind of archive says so', async (t) => {
    const sheet = (rows) => workbook([{ name: 'One', rows }]);
    await assert.rejects(imported(t, sheet(HEADER).subarray(0, 300)), /workbook is damaged/);
    await assert.rejects(imported(t, sheet(`${HEADER}<row>`)), /workbook is damaged/);
    await assert.rejects(imported(t, sheet(' '.repeat(17 * 2 ** 20))), /over 200 times its size/);
    await assert.rejects(imported(t, sheet('')), /is empty/);
    await assert.rejects(imported(t, zipSync({ 'a.csv': strToU8('barcode') })), /zip archive but no .xlsx/);
  });
});
