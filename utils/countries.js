import NAMES from '../data/countries.json';
import { hasWords, queryWords } from '../domain/search';

export const countryName = (code) => NAMES[code] ?? code;

/** Codes of the countries whose name or code begins with each word of `query`, in order of name. */
export function findCountries(query) {
  const wanted = queryWords(query);
  if (wanted.length === 0) return Object.keys(NAMES);
  return Object.keys(NAMES).filter((code) =>
    hasWords(`${NAMES[code]} ${code === 'GB' ? 'GB UK' : code}`, wanted),
  );
}
