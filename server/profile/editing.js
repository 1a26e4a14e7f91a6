import { mediaName } from '../../domain/media.js';
import { readUser } from '../accounts/users.js';
import { Refusal } from '../errors.js';
import { attachUploads, findMedia, publishMedia, releaseMedia } from '../media/store.js';
import { posesAsStaff } from './names.js';

// Reviews show the picture, so it is public. It keeps its owner so that deleting the account removes it.
async function adoptAvatar(trx, { userId, url }) {
  // A photo that belongs to a request would become public here, and be deleted when the avatar is replaced.
  if ((await findMedia(trx, mediaName(url)))?.isAttached) {
    throw new Refusal('upload_missing', { details: { missingUrls: [url] } });
  }
  await attachUploads(trx, { urls: [url], ownerId: userId });
  await publishMedia(trx, { urls: [url] });
}

/** Applies `changes` to the user's name, region and picture, and returns the user. */
export async function editProfile(trx, { userId, changes }) {
  if (changes.displayName && posesAsStaff(changes.displayName)) throw new Refusal('name_not_allowed');
  const { avatarUrl: formerUrl } = await readUser(trx, userId);
  if (changes.avatarUrl !== undefined && changes.avatarUrl !== formerUrl) {
    if (changes.avatarUrl) await adoptAvatar(trx, { userId, url: changes.avatarUrl });
    if (formerUrl) await releaseMedia(trx, [formerUrl]);
  }
  await trx.updateTable('users').set(changes).where('id', '=', userId).execute();
  return readUser(trx, userId);
}
