import { toMapPixels } from '../../domain/mapTiles';
import { hasWords, queryWords } from '../../domain/search';
import { loadCityRows } from './cityRows';

const LABEL = { width: 96, height: 24 };
const MOST_LABELS = 7;
// The pin stands above the centre, and would hide a name drawn there.
const isUnderPin = (left, top) => Math.abs(left) < 60 && top > -56 && top < -10;

/** The bundled cities, largest first. */
export async function loadCities() {
  return (await loadCityRows()).map(([name, region, division, lat, lng]) => ({
    name,
    region,
    division,
    lat,
    lng,
  }));
}

export const cityTitle = ({ name, division }) => (division ? `${name}, ${division}` : name);

/** A region's cities in whose name every word of `search` begins a word, whatever the accents. */
export function searchCities(cities, { region, search }) {
  const wanted = queryWords(search);
  return cities.filter(
    (city) => city.region === region && (wanted.length === 0 || hasWords(cityTitle(city), wanted)),
  );
}

/** The largest cities that fit on a map centred on `place` without their names touching, with pixel offsets. */
export function cityLabels(cities, place, { width, height }) {
  const centre = toMapPixels(place);
  const labels = [];
  for (const city of cities) {
    const { x, y } = toMapPixels(city);
    const [left, top] = [x - centre.x, y - centre.y];
    const fits = Math.abs(left) < (width - LABEL.width) / 2 && Math.abs(top) < height / 2 - LABEL.height;
    const touches = (other) =>
      Math.abs(other.left - left) < LABEL.width && Math.abs(other.top - top) < LABEL.height;
    if (fits && !isUnderPin(left, top) && !labels.some(touches)) labels.push({ name: city.name, left, top });
    if (labels.length === MOST_LABELS) break;
  }
  return labels;
}
