// Writes data/countries.json from the CLDR names in Node, because Hermes has no Intl.DisplayNames.
import { writeFile } from 'node:fs/promises';
import { getCountries } from 'libphonenumber-js';

const names = new Intl.DisplayNames('en', { type: 'region' });

// Having a dialling code is a fair test of being a place where people live.
const countries = getCountries()
  .map((code) => [code, names.of(code)])
  .sort(([, one], [, other]) => one.localeCompare(other, 'en'));

await writeFile(
  new URL('../data/countries.json', import.meta.url),
  `${JSON.stringify(Object.fromEntries(countries), null, 2)}\n`,
);
