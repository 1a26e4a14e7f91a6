import { Image } from 'expo-image';

export const clearPictureCache = () => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
