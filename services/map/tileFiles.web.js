import { Asset } from 'expo-asset';

export async function readPack(assetModule) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return new Uint8Array(await response.arrayBuffer());
}

export const showTile = (tile, bytes) => `data:image/png;base64,${btoa(String.fromCharCode(...bytes))}`;
