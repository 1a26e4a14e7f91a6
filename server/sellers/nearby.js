import geohash from 'ngeohash';
import { boxesAround, distanceKm } from '../../domain/geo.js';
import { readCursor, toPage } from '../http/paging.js';
import { listedSellers, presentSeller } from './store.js';

const BY_DISTANCE = { distanceKm: 'number', id: 'text' };
const MOST_CELLS = 24;
const INNER_SHARE = 0.2;
// The width and height in degrees of a geohash cell of 5, 4, 3, 2 and 1 characters.
const CELL_SIZES = [5, 4, 3, 2, 1].map((length) => ({
  length,
  width: 360 / 2 ** Math.ceil(length * 2.5),
  height: 180 / 2 ** Math.floor(length * 2.5),
}));

// Points from one edge to the other, no further apart than a cell, so that they touch every cell between.
function steps(from, to, size) {
  const count = Math.ceil((to - from) / size);
  return [...Array.from({ length: count }, (_, index) => from + index * size), to];
}

function cellsCovering({ south, north, west, east }) {
  const countAt = ({ width, height }) => ((east - west) / width + 1) * ((north - south) / height + 1);
  const { length, width, height } =
    CELL_SIZES.find((size) => countAt(size) <= MOST_CELLS) ?? CELL_SIZES.at(-1);
  const cells = steps(south, north, height).flatMap((lat) =>
    steps(west, east, width).map((lng) => geohash.encode(lat, lng, length)),
  );
  return [...new Set(cells)];
}

async function sellersIn(db, box, q) {
  const inCell = (cell) =>
    listedSellers(db, q)
      .select(['id', 'lat', 'lng'])
      .where('geohash', '>=', cell)
      .where('geohash', '<', `${cell}~`)
      .where((where) =>
        where.between('lat', box.south, box.north).and(where.between('lng', box.west, box.east)),
      );
  const [first, ...others] = cellsCovering(box).map(inCell);
  return others.reduce((union, query) => union.unionAll(query), first).execute();
}

const nearerFirst = (a, b) => a.distanceKm - b.distanceKm || Number(a.id > b.id) - Number(a.id < b.id);

async function sellersWithin(db, { place, radiusKm, q, last }) {
  const inBoxes = await Promise.all(boxesAround(place, radiusKm).map((box) => sellersIn(db, box, q)));
  return inBoxes
    .flat()
    .map((seller) => ({ id: seller.id, distanceKm: distanceKm(place, seller) }))
    .filter((seller) => seller.distanceKm <= radiusKm && nearerFirst(seller, last) > 0);
}

/** A page of the sellers within `radiusKm` of a position, nearest first. The position is not kept. */
export async function listNearbySellers(db, { lat, lng, radiusKm, q, cursor, limit }) {
  const [lastDistance, lastId] = cursor ? readCursor(cursor, BY_DISTANCE) : [-1, ''];
  const search = { place: { lat, lng }, q, last: { distanceKm: lastDistance, id: lastId } };
  // In a crowded town a small circle already fills the page.
  const inner = await sellersWithin(db, { ...search, radiusKm: radiusKm * INNER_SHARE });
  const nearby = inner.length > limit ? inner : await sellersWithin(db, { ...search, radiusKm });

  const { items, nextCursor } = toPage(nearby.sort(nearerFirst), { by: BY_DISTANCE, limit });
  if (items.length === 0) return { items, nextCursor };
  const distances = new Map(items.map((seller) => [seller.id, seller.distanceKm]));
  const rows = await db
    .selectFrom('sellers')
    .selectAll()
    .where('id', 'in', [...distances.keys()])
    .execute();
  return {
    items: rows
      .map((row) => ({ ...presentSeller(row), distanceKm: distances.get(row.id) }))
      .sort(nearerFirst),
    nextCursor,
  };
}
