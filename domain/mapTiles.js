/** The one zoom level of the bundled map, in the usual web map numbering. */
export const MAP_ZOOM = 8;
export const TILE_PIXELS = 256;
export const TILES_ACROSS = 2 ** MAP_ZOOM;
/** Tiles are bundled in square packs with this many along a side. */
export const PACK_SIDE = 32;

export const WORLD_PIXELS = TILES_ACROSS * TILE_PIXELS;
const MERCATOR_LIMIT = 85.05;

/** A place's position on the whole Web Mercator map, in pixels. */
export function toMapPixels({ lat, lng }) {
  const radians = (Math.max(-MERCATOR_LIMIT, Math.min(MERCATOR_LIMIT, lat)) * Math.PI) / 180;
  return {
    x: ((lng + 180) / 360) * WORLD_PIXELS,
    y: (0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI)) * WORLD_PIXELS,
  };
}

function span(middle, length) {
  const [first, last] = [middle - length / 2, middle + length / 2].map((edge) =>
    Math.floor(edge / TILE_PIXELS),
  );
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** The tiles under a view centred on `place`, each with its corner's offset from that centre. */
export function tilesAround(place, { width, height }) {
  const centre = toMapPixels(place);
  const rows = span(centre.y, height).filter((y) => y >= 0 && y < TILES_ACROSS);
  return span(centre.x, width).flatMap((column) =>
    rows.map((y) => ({
      x: (column + TILES_ACROSS) % TILES_ACROSS,
      y,
      left: column * TILE_PIXELS - centre.x,
      top: y * TILE_PIXELS - centre.y,
    })),
  );
}

/** Which pack holds a tile, and the tile's place in that pack's index. */
export function packOf({ x, y }) {
  return {
    name: `${Math.floor(x / PACK_SIDE)}-${Math.floor(y / PACK_SIDE)}`,
    position: (y % PACK_SIDE) * PACK_SIDE + (x % PACK_SIDE),
  };
}
