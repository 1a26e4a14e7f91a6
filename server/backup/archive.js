// A backup is a gzipped tar file. In order, it holds manifest.json, media/NAME for each file,
// tables/NAME/N.json for each page of rows (parents first), and totals.json.
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { Header, Parser, Pax } from 'tar';

export const FORMAT = 1;

const BLOCK_BYTES = 512;
// Most of a backup is photos, which no effort makes smaller.
const ZLIB_OPTIONS = { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 };
const END_OF_ENTRY = Symbol('end of entry');

// The last stream of a pipeline fails with whichever part failed, so its reader hears of it.
const chain = (...streams) => pipeline(...streams, () => {});

export const bufferEntry = (path, bytes) => ({ path, size: bytes.length, content: [bytes] });
export const jsonEntry = (path, value) => bufferEntry(path, Buffer.from(JSON.stringify(value)));

async function* toTar(entries) {
  const mtime = new Date();
  for await (const { path, size, content } of entries) {
    const header = new Header({ path, size, mtime, type: 'File', mode: 0o600 });
    if (header.encode()) yield new Pax({ path, size }).encode();
    yield header.block;
    let written = 0;
    for await (const chunk of content) {
      written += chunk.length;
      yield chunk;
    }
    if (written !== size) throw new Error(`${path} has ${written} bytes where its record says ${size}.`);
    yield Buffer.alloc((BLOCK_BYTES - (size % BLOCK_BYTES)) % BLOCK_BYTES);
  }
  yield Buffer.alloc(2 * BLOCK_BYTES);
}

/** The archive's bytes as a stream, from entries `{ path, size, content }`. */
export const packArchive = (entries) => chain(toTar(entries), createGzip(ZLIB_OPTIONS));

// The parser is fed only when its output has been taken, so memory does not grow with the archive.
async function* readPieces(file) {
  const pieces = [];
  const parser = new Parser({
    strict: true,
    onReadEntry(entry) {
      pieces.push({ path: entry.path, size: entry.size });
      entry.on('end', () => pieces.push(END_OF_ENTRY)).on('data', (chunk) => pieces.push(chunk));
    },
  });
  let failure;
  parser.on('error', (error) => (failure = error));
  for await (const chunk of chain(createReadStream(file), createGunzip(ZLIB_OPTIONS))) {
    parser.write(chunk);
    if (failure) throw failure;
    yield* pieces.splice(0);
  }
}

async function* readContent(pieces) {
  for (let piece = await pieces.next(); piece.value !== END_OF_ENTRY; piece = await pieces.next()) {
    if (piece.done) throw new Error('unexpected end of file');
    yield piece.value;
  }
}

/** An archive's entries `{ path, size, content }`. Content that is left unread is skipped. */
export async function* readArchive(file) {
  const pieces = readPieces(file);
  for await (const piece of pieces) if (piece.path) yield { ...piece, content: readContent(pieces) };
}
