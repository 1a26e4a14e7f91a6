import { strFromU8, unzipSync } from 'fflate';
import { packs } from '../../assets/map/packs';
import { packOf, tilesAround } from '../../domain/mapTiles';
import { readPack, showTile } from './tileFiles';

const unzip = (pack, name) => unzipSync(pack, { filter: (file) => file.name === name })[name];

/** The bundled tiles under a view centred on `place`, each with a `uri` and its offset from the centre. */
export async function loadTiles(place, size) {
  const tiles = tilesAround(place, size).filter((tile) => packs[packOf(tile).name]);
  const opened = {};
  const loaded = [];
  for (const tile of tiles) {
    const { name, position } = packOf(tile);
    opened[name] ??= await readPack(packs[name]);
    const index = JSON.parse(strFromU8(unzip(opened[name], 'index.json')));
    loaded.push({ ...tile, uri: showTile(tile, unzip(opened[name], String(index[position]))) });
  }
  return loaded;
}
