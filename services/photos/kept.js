import { PHOTO_SIDE_PIXELS } from '../../domain/limits';
import { fileNames, formPart, removeFile, writeFile } from '../files';
import { newId } from '../ids';
import { shrinkPhoto } from './shrink';

const prefixOf = (ownerId) => `photo-${ownerId}-`;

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

export async function removePhotosOf(ownerId) {
  const names = (await fileNames()).filter((name) => name.startsWith(prefixOf(ownerId)));
  await Promise.all(names.map(removePhoto));
}
