import { Directory, Paths } from 'expo-file-system';

/** Where a phone keeps the tiles that are on screen. */
export const tileFolder = () => new Directory(Paths.cache, 'map');

/** How react-native-maps finds them. */
export const tileUrlTemplate = () => `${tileFolder().uri.replace(/\/$/, '')}/{z}-{x}-{y}.png`;
