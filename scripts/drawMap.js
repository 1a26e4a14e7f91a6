// Draws the bundled map tiles from Natural Earth's coasts and borders (public domain).
import { mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { geoArea, geoMercator, geoPath } from 'd3-geo';
import { strToU8, zipSync } from 'fflate';
import sharp from 'sharp';
import { feature, mesh } from 'topojson-client';
import { PACK_SIDE, TILES_ACROSS, TILE_PIXELS, WORLD_PIXELS } from '../domain/mapTiles.js';

const FOLDER = new URL('../assets/map/', import.meta.url);
const PACK_PIXELS = PACK_SIDE * TILE_PIXELS;
// To stay under 4.5 MB the map runs from 79° north to 66° south, and leaves out the Arctic islands' long coasts.
const [FIRST_ROW, LAST_ROW] = [1, 5];
const ARCTIC_CANADA = ['1-1', '2-1'];
const COLOURS = { sea: '#d7e1e8', land: '#f3ece8', line: '#bdaea6' };

const atlas = createRequire(import.meta.url)('world-atlas/countries-10m.json');
// A few islets in this data are wound backwards, which on a sphere means everything but the islet.
const landPolygons = feature(atlas, atlas.objects.land).features[0].geometry.coordinates.filter(
  (coordinates) => geoArea({ type: 'Polygon', coordinates }) < 2 * Math.PI,
);
const coasts = { type: 'MultiPolygon', coordinates: landPolygons };
const borders = mesh(atlas, atlas.objects.countries, (one, other) => one !== other);

function drawPack(column, row) {
  const projection = geoMercator()
    .scale(WORLD_PIXELS / (2 * Math.PI))
    .translate([WORLD_PIXELS / 2 - column * PACK_PIXELS, WORLD_PIXELS / 2 - row * PACK_PIXELS])
    .clipExtent([
      [-8, -8],
      [PACK_PIXELS + 8, PACK_PIXELS + 8],
    ]);
  const outline = (shape) => geoPath(projection).digits(1)(shape) ?? '';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PACK_PIXELS}" height="${PACK_PIXELS}">
    <rect width="100%" height="100%" fill="${COLOURS.sea}"/>
    <path d="${outline(coasts)}" fill="${COLOURS.land}"/>
    <path d="${outline(borders)}" fill="none" stroke="${COLOURS.line}" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg), { unlimited: true }).removeAlpha().raw().toBuffer();
}

function cutTile(pixels, position) {
  const [left, top] = [position % PACK_SIDE, Math.floor(position / PACK_SIDE)].map(
    (place) => place * TILE_PIXELS,
  );
  const line = (y) => pixels.subarray(((top + y) * PACK_PIXELS + left) * 3).subarray(0, TILE_PIXELS * 3);
  return Buffer.concat(Array.from({ length: TILE_PIXELS }, (_, y) => line(y)));
}

// Most tiles are all sea or all land, so a pack holds each picture once and an index of which goes where.
async function writePack(column, row) {
  const pixels = await drawPack(column, row);
  const pictures = [];
  const index = Array.from({ length: PACK_SIDE ** 2 }, (_, position) => {
    const tile = cutTile(pixels, position);
    const known = pictures.findIndex((picture) => picture.equals(tile));
    return known === -1 ? pictures.push(tile) - 1 : known;
  });

  const files = { 'index.json': strToU8(JSON.stringify(index)) };
  for (const [number, picture] of pictures.entries()) {
    const raw = { width: TILE_PIXELS, height: TILE_PIXELS, channels: 3 };
    files[number] = await sharp(picture, { raw })
      .png({ colours: 4, dither: 0, effort: 1, compressionLevel: 9 })
      .toBuffer();
  }
  await writeFile(new URL(`${column}-${row}.zip`, FOLDER), zipSync(files, { level: 9, mtime: '2000-01-01' }));
  return `${column}-${row}`;
}

await mkdir(FOLDER, { recursive: true });
const names = [];
for (let row = FIRST_ROW; row <= LAST_ROW; row += 1) {
  for (let column = 0; column < TILES_ACROSS / PACK_SIDE; column += 1) {
    if (!ARCTIC_CANADA.includes(`${column}-${row}`)) names.push(await writePack(column, row));
  }
}
const entries = names.map((name) => `  '${name}': require('./${name}.zip'),\n`).join('');
await writeFile(
  new URL('packs.js', FOLDER),
  `// Written by scripts/drawMap.js.\nexport const packs = {\n${entries}};\n`,
);
