import { Directory, File, Paths } from 'expo-file-system';

// Resolved at each use: iOS moves an app's folders when it is updated. config/withoutICloudBackup.cjs names it too.
function folder() {
  const directory = new Directory(Paths.document, 'kept');
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

const fileNamed = (name) => new File(folder(), name);

/** Keeps text or bytes under a name. A reader never sees half of it. */
export async function writeFile(name, content) {
  const partial = fileNamed(`${name}.partial`);
  partial.create({ overwrite: true });
  partial.write(content);
  partial.moveSync(fileNamed(name), { overwrite: true });
}

export async function readText(name) {
  const file = fileNamed(name);
  return file.exists ? file.text() : null;
}

export async function removeFile(name) {
  const file = fileNamed(name);
  if (file.exists) file.delete();
}

export async function fileNames() {
  return folder()
    .list()
    .map((file) => file.name);
}

/** The file as a FormData part, or null. Expo's fetch takes a File and throws on `{ uri, name, type }`. */
export async function formPart(name) {
  const file = fileNamed(name);
  return file.exists ? file : null;
}

/** An address that shows the file, and a function to call once it is no longer shown. */
export async function openFileUri(name) {
  return { uri: fileNamed(name).uri, release() {} };
}

/** The bytes of a file that the picker, the camera or the image manipulator made. */
export function readTemporary(uri) {
  return new File(uri).bytes();
}

/** Deletes such a file. Anything outside the app's cache is the user's own, and stays. */
export function removeTemporary(uri) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Deletes folders that libraries keep in the app's cache. */
export function removeCacheFolders(names) {
  for (const name of names) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
