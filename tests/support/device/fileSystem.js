import { Buffer } from 'node:buffer';
import { onReset } from './reset';

/** Every file on the phone: its uri and its bytes. */
export const disk = new Map();
onReset(() => disk.clear());

const join = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');

class Directory {
  constructor(...parts) {
    this.uri = `${join(parts)}/`;
  }

  get exists() {
    return this.list().length > 0;
  }

  create() {}

  list() {
    return [...disk.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }

  delete() {
    for (const file of this.list()) file.delete();
  }
}

class File {
  constructor(...parts) {
    this.uri = join(parts);
  }

  get exists() {
    return disk.has(this.uri);
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }

  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    this.write('');
  }

  write(content) {
    disk.set(this.uri, Uint8Array.from(Buffer.from(content)));
  }

  bytesSync() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return disk.get(this.uri);
  }

  async bytes() {
    return this.bytesSync();
  }

  async text() {
    return Buffer.from(this.bytesSync()).toString();
  }

  copySync(destination, options) {
    const bytes = this.bytesSync();
    destination.create(options);
    destination.write(bytes);
  }

  async copy(destination, options) {
    this.copySync(destination, options);
  }

  moveSync(destination, options) {
    this.copySync(destination, options);
    this.delete();
    this.uri = destination.uri;
  }

  delete() {
    if (!disk.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

export const fileSystemModule = {
  Directory,
  File,
  Paths: { document: new Directory('file:///documents'), cache: new Directory('file:///cache') },
};

let temporaryCount = 0;

/** Puts bytes in a folder of the cache, as the camera, the picker and the manipulator do, and returns the uri. */
export function writeTemporary(bytes, folder = 'ImagePicker') {
  const file = new File(fileSystemModule.Paths.cache, folder, `${(temporaryCount += 1)}.jpg`);
  file.write(bytes);
  return file.uri;
}
