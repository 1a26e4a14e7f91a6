import { createStore, del, get, keys, set } from 'idb-keyval';

const store = createStore('skincare-verify', 'files');

const read = async (name) => (await get(name, store)) ?? null;

export const writeFile = (name, content) => set(name, content, store);
export const readText = read;
export const removeFile = (name) => del(name, store);
export const fileNames = () => keys(store);

export async function formPart(name) {
  const bytes = await read(name);
  return bytes && new File([bytes], name, { type: 'image/jpeg' });
}

export async function openFileUri(name) {
  const file = await formPart(name);
  const uri = file && URL.createObjectURL(file);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export async function readTemporary(uri) {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export function removeTemporary(uri) {
  URL.revokeObjectURL(uri);
}

/** In a browser the libraries hold their pictures in memory, so there is no folder to delete. */
export function removeCacheFolders() {}
