import path from 'node:path';
import { createCodeDelivery } from './auth/codeDelivery.js';
import { createBarcodeReader } from './barcodes/reader.js';
import { chooseEngine, openDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { OperatorError } from './errors.js';
import { createLog } from './log.js';
import { diskFiles } from './media/diskFiles.js';

/** Where media is kept: S3-compatible storage when `S3_URL` is set, otherwise a folder in `DATA_DIR`. */
export async function chooseFiles(settings) {
  if (!settings.S3_URL) return diskFiles(path.join(settings.DATA_DIR, 'media'));
  const { s3Files } = await import('./media/s3Files.js');
  return s3Files(settings);
}

async function assertNotBlank(db) {
  const tables = await db.introspection.getTables();
  if (tables.some(({ name }) => name === 'product_barcodes')) return;
  throw new OperatorError('That database holds no Skincare Verify data. Check DATA_DIR or DATABASE_URL.');
}

/**
 * Everything that routes and commands work with. Tests pass their own engine, clock, log or code delivery.
 * - `isServing` keeps the database's waits off the event loop.
 * - `ifMissing` says what to do when there is no database: 'create' it, 'refuse', or 'imagine' an empty one.
 * - `migrates: false` leaves a database as an earlier release had it.
 */
export async function openContext(settings, { isServing, ifMissing, migrates = true, ...replacements } = {}) {
  const {
    log = createLog(settings),
    engine = chooseEngine(settings, log, { isServing, ifMissing }),
    now = () => new Date().toISOString(),
    deliverCode = createCodeDelivery(settings),
  } = replacements;
  const database = openDatabase(engine);
  const barcodeReader = createBarcodeReader();
  const close = () => Promise.all([database.close(), barcodeReader.close()]);

  try {
    if (ifMissing === 'refuse') await assertNotBlank(database.db);
    if (migrates) await migrate(database);
    const { files = await chooseFiles(settings) } = replacements;
    return { ...database, settings, log, now, deliverCode, files, barcodeReader, close };
  } catch (error) {
    await close();
    throw error;
  }
}
