import { PHOTO_SIDE_PIXELS } from '../../domain/limits';
import { fileNames, formPart, removeFile, writeFile } from '../files';
import { newId } from '../ids';
import { readOwnersText } from '../storage';
import { shrinkPhoto } from './shrink';

const PREFIX = 'photo-';
const prefixOf = (ownerId) => `${PREFIX}${ownerId}-`;

/** Copies a picked photo to lasting storage, and returns the relative name that drafts and writes hold. */
export async function keepPhoto(asset, ownerId) {
  const name = `${prefixOf(ownerId)}${newId()}.jpg`;
  await writeFile(name, await shrinkPhoto(asset, PHOTO_SIDE_PIXELS));
  return name;
}

/** A multipart body with the photo as `file`, or null when the photo has gone. */
export async function photoForm(name) {
  const part = await formPart(name);
  if (!part) return null;
  const form = new FormData();
  form.append('file', part);
  return form;
}

export const removePhoto = (name) => removeFile(name);

const namesFrom = async (prefix) => (await fileNames()).filter((name) => name.startsWith(prefix));

export async function removePhotosOf(ownerId) {
  await Promise.all((await namesFrom(prefixOf(ownerId))).map(removePhoto));
}

/** Removes the photos that no draft or write names. For start-up, before a form can hold one that it has not saved. */
export async function removeStrayPhotos() {
  const names = await namesFrom(PREFIX);
  if (names.length === 0) return;
  const stored = await readOwnersText();
  await Promise.all(names.filter((name) => !stored.includes(name)).map(removePhoto));
}
