import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { MAP_ZOOM } from '../../domain/mapTiles';

const folder = () => new Directory(Paths.cache, 'map');

/** Where react-native-maps finds the tiles that `showTile` has laid out. */
export const tileUrlTemplate = () => `${folder().uri.replace(/\/$/, '')}/{z}-{x}-{y}.png`;

export async function readPack(assetModule) {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri).bytes();
}

/** An address that shows a tile's PNG bytes. */
export function showTile({ x, y }, bytes) {
  folder().create({ idempotent: true, intermediates: true });
  const file = new File(folder(), `${MAP_ZOOM}-${x}-${y}.png`);
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}
