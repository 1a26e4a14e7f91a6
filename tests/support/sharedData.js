import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';

const FOLDER = path.resolve(process.env.TEST_DATA_DIR ?? '../shared/data');

/** Public test data that is not part of the project. Tests that need it pass this as their `skip` option. */
export const withoutSharedData = existsSync(FOLDER) ? false : 'the public test data is not present';

export const sharedPath = (...parts) => path.join(FOLDER, ...parts);

export const readSharedCsv = (...parts) => parse(readFileSync(sharedPath(...parts)), { columns: true });
