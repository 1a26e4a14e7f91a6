const EARTH_RADIUS_KM = 6371.0088;

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toDegrees = (radians) => (radians * 180) / Math.PI;

/** The great-circle distance between two `{ lat, lng }` points. */
export function distanceKm(from, to) {
  const haversine = (degrees) => Math.sin(toRadians(degrees) / 2) ** 2;
  const across = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine(to.lat - from.lat) + across)));
}

/** Boxes that together hold every point within the radius: two where the circle crosses the date line. */
export function boxesAround({ lat, lng }, radiusKm) {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const band = { south: Math.max(-90, lat - toDegrees(angle)), north: Math.min(90, lat + toDegrees(angle)) };
  if (band.south === -90 || band.north === 90) return [{ ...band, west: -180, east: 180 }];

  const reach = toDegrees(Math.asin(Math.min(1, Math.sin(angle) / Math.cos(toRadians(lat)))));
  return [-360, 0, 360]
    .map((turn) => ({
      ...band,
      west: Math.max(-180, lng - reach + turn),
      east: Math.min(180, lng + reach + turn),
    }))
    .filter(({ west, east }) => west <= east);
}
