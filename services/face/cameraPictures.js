import { Directory, Paths } from 'expo-file-system';

// Where expo-camera saves a picture, and expo-image-manipulator its smaller copy.
const FOLDERS = ['Camera', 'ImageManipulator'];

/**
 * Removes a face's pictures. Going by folder also catches one whose address never reached us, because the capture
 * failed or the app was killed.
 */
export function eraseCameraPictures() {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
