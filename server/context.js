import path from 'node:path';
import { createCodeDelivery } from './auth/codeDelivery.js';
import { createBarcodeReader } from './barcodes/reader.js';
import { chooseEngine, openDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { createLog } from './log.js';
import { diskFiles } from './media/diskFiles.js';

/** Where media is kept: S3-compatible storage when `S3_URL` is set, otherwise a folder in `DATA_DIR`. */
export async function chooseFiles(settings) {
  if (!settings.S3_URL) return diskFiles(path.join(settings.DATA_DIR, 'media'));
  const { s3Files } = await import('./media/s3Files.js');
  return s3Files(settings);
}

/**
 * Everything that routes and commands work with, on a migrated database.
 * `isServing` keeps the database's waits off the event loop. Tests pass their own engine, clock, log or code delivery.
 */
export async function openContext(settings, { isServing, ...replacements } = {}) {
  const {
    log = createLog(settings),
    engine = chooseEngine(settings, log, { isServing }),
    now = () => new Date().toISOString(),
    deliverCode = createCodeDelivery(settings),
  } = replacements;
  const database = openDatabase(engine);
  const barcodeReader = createBarcodeReader();
  const close = () => Promise.all([database.close(), barcodeReader.close()]);

  try {
    await migrate(database);
    const files = await chooseFiles(settings);
    return { ...database, settings, log, now, deliverCode, files, barcodeReader, close };
  } catch (error) {
    await close();
    throw error;
  }
}
