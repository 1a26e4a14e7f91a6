import { Image } from 'expo-image';
import { removeCacheFolders } from './files';

// The camera's, the picker's and the manipulator's copies, the photo viewer's on Android, and the seller map's tiles.
const FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator', 'image_cache', 'map'];

/** Removes every picture that the app's libraries have kept. */
export async function clearPictureCache() {
  removeCacheFolders(FOLDERS);
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
