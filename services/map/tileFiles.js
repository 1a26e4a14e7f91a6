import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { MAP_ZOOM } from '../../domain/mapTiles';
import { tileFolder } from './tileFolder';

export async function readPack(assetModule) {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri).bytes();
}

/** An address that shows a tile's PNG bytes. */
export function showTile({ x, y }, bytes) {
  tileFolder().create({ idempotent: true, intermediates: true });
  const file = new File(tileFolder(), `${MAP_ZOOM}-${x}-${y}.png`);
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}
