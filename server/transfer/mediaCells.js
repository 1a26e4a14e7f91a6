import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { PHOTO_LIMIT_BYTES } from '../../domain/limits.js';
import { MEDIA_PREFIX, mediaName } from '../../domain/media.js';
import { selectInBatches } from '../db/batches.js';
import { Refusal } from '../errors.js';
import { openImage } from '../media/images.js';
import { findMedia, publishMedia, storePhoto, storeVideo } from '../media/store.js';
import { listOf } from './cells.js';
import { RowProblem, shown } from './problems.js';

const ADDRESS_LIMIT = 2000;
// Commas are common inside addresses, so one separates pictures only after an extension or before the next address.
const PICTURE_SEPARATOR = /[|\n]|(?<=\.(?:jpe?g|png|webp|avif|gif))\s*[,;]|[,; ](?=\s*https?:\/\/)/i;

const isAddress = (cell) => /^https?:\/\//i.test(cell) || cell.startsWith(MEDIA_PREFIX);

const mediaCell = (media) => ({
  media,
  read(cell) {
    if (cell.length > ADDRESS_LIMIT) throw new RowProblem(`is over ${ADDRESS_LIMIT} characters.`);
    const isSound = isAddress(cell)
      ? URL.canParse(cell, 'https://localhost')
      : !/^[a-z][a-z+.-]+:/i.test(cell);
    if (!isSound) throw new RowProblem('is neither an http(s) address nor a file name.');
    return cell;
  },
  write: String,
});

const PHOTO = {
  async extensionOf(file, byteSize) {
    if (byteSize > PHOTO_LIMIT_BYTES) throw new Refusal('photo_too_large');
    await openImage(await readFile(file));
    return 'jpg';
  },
  store: async (context, { file, id }) => storePhoto(context, { bytes: await readFile(file), id }),
};

const VIDEO = {
  async extensionOf(file) {
    const start = (await buffer(createReadStream(file, { end: 7 }))).toString('latin1');
    if (start.endsWith('ftyp')) return 'mp4';
    if (start.startsWith('\x1a\x45\xdf\xa3')) return 'webm';
    throw new RowProblem('It is neither MP4 nor WebM.');
  },
  store: (context, { file, name, byteSize }) =>
    storeVideo(context, { name, content: createReadStream(file), byteSize }),
};

export const picture = mediaCell(PHOTO);
export const pictures = { ...listOf(picture, { separator: PICTURE_SEPARATOR }), media: PHOTO };
export const video = mediaCell(VIDEO);

async function blamingFile(cell, work) {
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof Refusal || error instanceof RowProblem)) throw error;
    throw new RowProblem(`The file ${shown(cell)} cannot be used. ${error.message}`);
  }
}

async function describeFile(file, { media, owner, prefix }) {
  const details = await stat(file);
  if (!details.isFile()) throw new RowProblem('It is not a file.');
  const extension = await media.extensionOf(file, details.size);
  const digest = createHash('sha256').update(owner);
  for await (const chunk of createReadStream(file)) digest.update(chunk);
  const id = prefix + digest.digest('hex').slice(0, 32);
  return { file, id, name: `${id}.${extension}`, byteSize: details.size };
}

/**
 * The address that a local file will have, and `store(context)` to put it there. The address follows from
 * the content, so a second import sees no change. It also follows from the `owner` record, so that staff who
 * take a picture off one product do not take it from another.
 */
async function locateFile(cell, { media, folder, owner, prefix = '' }) {
  const file = path.resolve(folder, cell);
  const described = await blamingFile(cell, () =>
    describeFile(file, { media, owner, prefix }).catch((error) => {
      if (!error.syscall) throw error;
      throw new RowProblem(`${error.code === 'ENOENT' ? 'Nothing is at' : 'Cannot read'} ${file}.`);
    }),
  );
  const url = MEDIA_PREFIX + described.name;
  async function store(context) {
    if ((await findMedia(context.db, described.name))?.isPublic) return;
    await blamingFile(cell, () => media.store(context, described));
    // A copy that staff had released is waiting to be swept away.
    await publishMedia(context.db, { urls: [url] });
  }
  return { url, store };
}

/** Replaces each file name in a row's values with its address, and returns the files to be stored. */
export async function locateFiles(values, { columns, owner, folder, prefix }) {
  const files = [];
  for (const { name, type } of columns) {
    if (!values[name]) continue;
    const urls = [];
    for (const cell of [values[name]].flat()) {
      if (!isAddress(cell)) files.push(await locateFile(cell, { media: type.media, folder, owner, prefix }));
      urls.push(isAddress(cell) ? cell : files.at(-1).url);
    }
    values[name] = Array.isArray(values[name]) ? [...new Set(urls)] : urls[0];
  }
  return files;
}

/** How many of these addresses point at this server and answer nothing, as after a move from another one. */
export async function countMissingMedia(db, urls) {
  const names = [...new Set(urls.map(mediaName).filter(Boolean))];
  const held = await selectInBatches(names, (some) =>
    db.selectFrom('media').select('name').where('name', 'in', some).where('isPublic', '=', 1),
  );
  return names.length - held.length;
}
