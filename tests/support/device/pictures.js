import { Buffer } from 'node:buffer';
import { Platform } from 'react-native';
import { disk, writeTemporary } from './fileSystem';
import { onReset } from './reset';

/** Set `assets` to the bytes of what the user picks next, and `pending` to what Android recovers after a restart. */
export const picker = {};
onReset(() => Object.assign(picker, { assets: [], pending: [], isCameraAllowed: true }));

const PNG_FIRST_BYTE = 0x89;
// What each system's JPEG encoder puts in place of transparency.
const JPEG_BACKGROUND = Platform.OS === 'android' ? 'black' : 'white';

function take(list) {
  const assets = picker[list].map((bytes) => ({
    uri: writeTemporary(bytes),
    mimeType: bytes[0] === PNG_FIRST_BYTE ? 'image/png' : 'image/jpeg',
  }));
  picker[list] = [];
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

export const pickerModule = {
  requestCameraPermissionsAsync: async () => ({ granted: picker.isCameraAllowed }),
  launchCameraAsync: jest.fn(async () => take('assets')),
  launchImageLibraryAsync: jest.fn(async () => take('assets')),
  getPendingResultAsync: async () => (picker.pending.length > 0 ? take('pending') : null),
};

// A native object cannot be used once it is released.
function sharedObject(members) {
  let isReleased = false;
  return new Proxy(
    { ...members, release: () => void (isReleased = true) },
    {
      get(object, name) {
        if (isReleased && name in members) throw new Error(`${name} was used after release()`);
        return object[name];
      },
    },
  );
}

function manipulate(uri) {
  let size;
  const context = sharedObject({
    resize(newSize) {
      size = newSize;
      return context;
    },
    async renderAsync() {
      const { default: sharp } = await global.host.importModule('sharp');
      const upright = sharp(Buffer.from(disk.get(uri))).autoOrient();
      const { data, info } = await upright
        .resize(size?.width, size?.height)
        .raw()
        .toBuffer({ resolveWithObject: true });
      const { width, height, channels } = info;
      async function saveAsync({ format }) {
        const pixels = sharp(data, { raw: { width, height, channels } });
        const encoded =
          format === 'webp' ? pixels.webp() : pixels.flatten({ background: JPEG_BACKGROUND }).jpeg();
        return { uri: writeTemporary(await encoded.toBuffer(), 'ImageManipulator'), width, height };
      }
      return sharedObject({ width, height, saveAsync });
    },
  });
  return context;
}

export const manipulatorModule = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
};
