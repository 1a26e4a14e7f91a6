import { randomUUID } from 'node:crypto';
import { MEDIA_PREFIX, mediaName } from '../../domain/media.js';
import { Refusal } from '../errors.js';
import { thumbnailName } from './fileNames.js';
import { decodePhoto } from './images.js';
import { claimOrShare } from './ownership.js';

const namesOf = (urls) => urls.map(mediaName).filter(Boolean);

export function findMedia(db, name) {
  return db.selectFrom('media').selectAll().where('name', '=', name).executeTakeFirst();
}

// The record comes after the files, so that an address never answers with a file missing.
async function recordMedia({ db, now }, { name, ownerId, byteSize }) {
  const isOperators = Number(ownerId === null);
  await db
    .insertInto('media')
    .values({ name, ownerId, byteSize, isPublic: isOperators, isAttached: isOperators, createdAt: now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return MEDIA_PREFIX + name;
}

/**
 * Re-encodes and stores a photo, and returns its address. A user's photo is private and is swept away
 * unless it gets attached. One with no owner is the operator's, and public.
 */
export async function storePhoto(context, { bytes, ownerId = null, id = randomUUID() }) {
  const name = `${id}.jpg`;
  const { photo, thumbnail } = await decodePhoto(bytes, 'stored', ownerId === null ? 'operator' : 'upload');
  await claimOrShare(context, name);
  await Promise.all([context.files.put(name, photo), context.files.put(thumbnailName(name), thumbnail)]);
  return recordMedia(context, { name, ownerId, byteSize: photo.length });
}

/** Stores an operator's video (`name` ends in .mp4 or .webm) and returns its address. */
export async function storeVideo(context, { name, content, byteSize }) {
  await claimOrShare(context, name);
  await context.files.put(name, content, byteSize);
  return recordMedia(context, { name, ownerId: null, byteSize });
}

/** Keeps a user's own uploads. Refuses with `upload_missing`, and their addresses, if any is gone or not theirs. */
export async function attachUploads(trx, { urls, ownerId }) {
  if (urls.length === 0) return;
  const kept = await trx
    .updateTable('media')
    .set({ isAttached: 1 })
    .where('name', 'in', urls.map(mediaName))
    .where('ownerId', '=', ownerId)
    // A public photo belongs to something else, and is swept away when that lets go of it.
    .where('isPublic', '=', 0)
    .returning('name')
    .execute();
  const missingUrls = urls.filter((url) => !kept.some(({ name }) => name === mediaName(url)));
  if (missingUrls.length > 0) throw new Refusal('upload_missing', { details: { missingUrls } });
}

/** Opens photos to everyone. */
export async function publishMedia(trx, { urls }) {
  if (namesOf(urls).length === 0) return;
  await trx
    .updateTable('media')
    .set({ isPublic: 1, isAttached: 1 })
    .where('name', 'in', namesOf(urls))
    .execute();
}

/** Hands media that nothing uses any more to the sweep, and hides it meanwhile. */
export async function releaseMedia(trx, urls) {
  if (namesOf(urls).length === 0) return;
  await trx
    .updateTable('media')
    .set({ isPublic: 0, isAttached: 0 })
    .where('name', 'in', namesOf(urls))
    .execute();
}
