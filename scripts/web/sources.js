import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../support.js';

const SOURCES = [
  ...['app', 'assets', 'components', 'config', 'data', 'domain', 'hooks', 'i18n', 'public', 'reader'],
  ...['services', 'stores', 'utils', 'scripts/web', 'scripts/buildWeb.js'],
  ...['app.config.js', 'babel.config.cjs', 'metro.config.cjs', 'package-lock.json'],
];

/** Every file at or under `location`, in a steady order. */
export function listFiles(location) {
  if (!existsSync(location)) return [];
  if (statSync(location).isFile()) return [location];
  return readdirSync(location)
    .sort()
    .flatMap((name) => listFiles(path.join(location, name)));
}

/** A hash of all that the web build is made from. */
export function fingerprintSources() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => listFiles(path.join(ROOT, source)))) {
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}
