import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import sax from 'sax';
import yauzl from 'yauzl';
import { DAY_MS } from '../../domain/limits.js';
import { OperatorError } from '../errors.js';
import { HEADER_SEARCH_ROWS, findHeader, missingHeader } from './header.js';
import { ROW_LIMIT_BYTES, assertUnpackable, shown } from './problems.js';
import { openScratchMap } from './scratchMap.js';
import { peek, rowBatch } from './streams.js';

// The number formats that ECMA-376 reserves for dates, and the day that each date system counts from.
const DATE_FORMAT_IDS = /^(1[4-7]|22|2[7-9]|3[0-6]|5[0-8])$/;
const EPOCH_MS = { 1900: Date.UTC(1899, 11, 30), 1904: Date.UTC(1904, 0, 1) };

const localName = (name) => name.slice(name.indexOf(':') + 1);

/** Each `name` element of an XML part, whole, as `{ name, attributes, children, text }`. */
async function* elementsOf(openPart, name) {
  if (!openPart) return;
  const parser = sax.parser(true);
  const [open, finished] = [[], []];
  parser.onerror = (error) => {
    throw error;
  };
  parser.onopentag = (tag) => {
    if (open.length === 0 && localName(tag.name) !== name) return;
    const element = { name: localName(tag.name), attributes: tag.attributes, children: [], text: '' };
    open.at(-1)?.children.push(element);
    open.push(element);
  };
  parser.ontext = parser.oncdata = (text) => {
    if (open.length > 0) open.at(-1).text += text;
  };
  parser.onclosetag = () => {
    const element = open.pop();
    if (element && open.length === 0) finished.push(element);
  };

  let elementSize = 0;
  for await (const text of (await openPart()).setEncoding('utf8')) {
    parser.write(text);
    elementSize = finished.length > 0 || open.length === 0 ? 0 : elementSize + text.length;
    if (elementSize > ROW_LIMIT_BYTES) throw new OperatorError('A row of the workbook is over 2 MB.');
    yield* finished.splice(0);
  }
  parser.close();
}

async function listElements(openPart, name) {
  const elements = [];
  for await (const element of elementsOf(openPart, name)) elements.push(element);
  return elements;
}

// Formatted text is split into runs (`r`). Other children, such as phonetic hints, are not part of it.
const textOf = ({ children }) =>
  children
    .map((child) => (child.name === 't' ? child.text : child.name === 'r' ? textOf(child) : ''))
    .join('');

const unescapeText = (text) =>
  text.replace(/_x([\da-f]{4})_/gi, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

/** A function for each cell style, which writes a number as a date, or with the leading zeros that it shows. */
async function readNumberWriters(styles, epochMs) {
  const formats = await listElements(styles, 'numFmt');
  const [cellStyles] = await listElements(styles, 'cellXfs');
  return (cellStyles?.children ?? []).map(({ attributes: { numFmtId } }) => {
    const format = formats.find(({ attributes }) => attributes.numFmtId === numFmtId);
    const code = format?.attributes.formatCode.replace(/"[^"]*"|\[[^\]]*\]|\\./g, '') ?? '';
    if (/^0+$/.test(code)) return (number) => String(number).padStart(code.length, '0');
    if (!(format ? /[dy]/i.test(code) : DATE_FORMAT_IDS.test(numFmtId))) return String;
    return (days) => new Date(epochMs + Math.round(days * DAY_MS)).toJSON() ?? String(days);
  });
}

function cellText({ attributes: { t: type = 'n', s: style }, children }, { strings, numberWriters }) {
  const inline = children.find(({ name }) => name === 'is');
  const value = inline ? textOf(inline) : (children.find(({ name }) => name === 'v')?.text ?? '');
  if (value === '') return '';
  if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
  // A spreadsheet shows 15 digits, and stores rounding noise beyond them.
  if (type === 'n') return (numberWriters[style] ?? String)(Number(Number(value).toPrecision(15)));
  return unescapeText(type === 's' ? strings.get(Number(value)) : value);
}

const columnIndex = (reference) =>
  [...reference.match(/^[A-Z]{1,3}/)[0]].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1;

// A sheet leaves out its empty rows and cells, and numbers the rest.
async function* rowsOf(sheet, workbook) {
  let line = 0;
  for await (const row of elementsOf(sheet, 'row')) {
    line = Number(row.attributes.r ?? line + 1);
    const cells = [];
    for (const cell of row.children.filter(({ name }) => name === 'c')) {
      cells[cell.attributes.r ? columnIndex(cell.attributes.r) : cells.length] = cellText(cell, workbook);
    }
    yield { line, cells: Array.from(cells, (cell) => cell ?? '') };
  }
}

// yauzl holds each part to the size that the archive declares, so the limit is checked before any is unpacked.
async function listParts(zip) {
  const parts = new Map();
  let unpacked = 0;
  for await (const entry of zip.eachEntry()) {
    parts.set(`/${entry.fileName}`, () => zip.openReadStreamPromise(entry));
    assertUnpackable({ unpacked: (unpacked += entry.uncompressedSize), packed: zip.fileSize });
  }
  return parts;
}

async function* readSheet(zip, { strings, options }) {
  const parts = await listParts(zip);
  const book = parts.get('/xl/workbook.xml');
  if (!book)
    throw new OperatorError(
      'The file is a zip archive but no .xlsx workbook. Unpack it, or save it as .xlsx.',
    );
  const links = await listElements(parts.get('/xl/_rels/workbook.xml.rels'), 'Relationship');
  function linkedPart(isWanted) {
    const link = links.find(({ attributes }) => isWanted(attributes));
    return link && parts.get(path.posix.resolve('/xl', link.attributes.Target));
  }
  const partOfType = (type) => linkedPart(({ Type }) => Type.endsWith(`/${type}`));

  let count = 0;
  for await (const item of elementsOf(partOfType('sharedStrings'), 'si')) strings.set(count++, textOf(item));
  const [properties] = await listElements(book, 'workbookPr');
  const epochMs = EPOCH_MS[/1|true/.test(properties?.attributes.date1904) ? 1904 : 1900];
  const workbook = { strings, numberWriters: await readNumberWriters(partOfType('styles'), epochMs) };

  const sheets = (await listElements(book, 'sheet')).filter(
    ({ attributes }) => !/hidden/i.test(attributes.state),
  );
  const firstRows = [];
  for (const { attributes } of sheets) {
    const linkId = attributes[Object.keys(attributes).find((name) => name.endsWith(':id'))];
    const rows = rowsOf(
      linkedPart(({ Id }) => Id === linkId),
      workbook,
    );
    const { head, all } = await peek(rows, rowBatch(HEADER_SEARCH_ROWS));
    const header = findHeader(head, options);
    if (header) {
      const remark =
        sheets.length > 1 && `Of ${sheets.length} sheets, only ${shown(attributes.name)} was read.`;
      yield { ...header, remark };
      for await (const row of all) if (row.line > header.line) yield row;
      return;
    }
    firstRows.push(...head);
    await rows.return();
  }
  throw missingHeader(firstRows, options);
}

// A zip archive lists its contents at its end, so it is read from a file, also when it comes from a pipe.
// An open file stays readable once removed, so an interrupted import leaves no copy behind.
async function openZip(chunks) {
  const folder = await mkdtemp(path.join(tmpdir(), 'skincare-workbook-'));
  const file = path.join(folder, 'workbook.xlsx');
  try {
    await pipeline(chunks, createWriteStream(file));
    return await yauzl.openPromise(file, { autoClose: false });
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

async function* headerAndRows(chunks, options) {
  const strings = openScratchMap();
  let zip;
  try {
    zip = await openZip(chunks);
    yield* readSheet(zip, { strings, options });
  } catch (error) {
    if (error instanceof OperatorError || error.syscall) throw error;
    throw new OperatorError(`The workbook is damaged (${error.message.split('\n')[0]}). Save it again.`);
  } finally {
    zip?.close();
    strings.close();
  }
}

/** The `header` of an .xlsx workbook's first visible sheet that has one, and the `rows` below it. */
export async function readWorkbook(chunks, options) {
  const rows = headerAndRows(chunks, options);
  return { header: (await rows.next()).value, rows };
}
