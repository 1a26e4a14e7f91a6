import { readFileSync } from 'node:fs';
import path from 'node:path';
import { View } from 'react-native';
import { writeTemporary } from './fileSystem';
import { onReset } from './reset';

/** `isAllowed` is the user's answer, and `coords` the fix, or null when none can be had. */
export const location = {};
onReset(() => Object.assign(location, { isAllowed: true, coords: null }));

export const locationModule = {
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: async () => ({ granted: location.isAllowed }),
  getForegroundPermissionsAsync: async () => ({ granted: location.isAllowed }),
  async getCurrentPositionAsync() {
    if (!location.coords) throw new Error('Current location is unavailable');
    return { coords: location.coords };
  },
};

export const mapsModule = {
  __esModule: true,
  default: (props) => <View testID="platform-map" {...props} />,
  UrlTile: (props) => <View testID="platform-tiles" {...props} />,
};

/** Stands in for `Asset.fromModule` where a module is a file's path: the file is copied to the cache, as on a phone. */
export const bundledAsset = (file) => ({
  downloadAsync: async () => ({ localUri: writeTemporary(readFileSync(path.resolve(file)), 'assets') }),
});
