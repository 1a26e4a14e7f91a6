import { removeCacheFolders } from '../files';

/**
 * Removes the picture that expo-camera saved of a face, and expo-image-manipulator's smaller copy. Going by folder
 * also catches one whose address never reached us, because the capture failed or the app was killed.
 */
export const eraseCameraPictures = () => removeCacheFolders(['Camera', 'ImageManipulator']);
