import { Directory, Paths } from 'expo-file-system';

/**
 * Removes the folder in which expo-camera saves pictures; only face analysis takes any with it. Going by folder
 * also catches a picture whose address never reached us, because the capture failed or the app was killed.
 */
export function eraseCameraPictures() {
  const folder = new Directory(Paths.cache, 'Camera');
  if (folder.exists) folder.delete();
}
