import { fileURLToPath } from 'node:url';
import { findOrCreateUser, findUserId, setModerator } from '../accounts/users.js';
import { saveConfig } from '../config/store.js';
import { inBatches } from '../db/batches.js';
import { lockCatalog } from '../products/writer.js';
import { importRows } from '../transfer/importRows.js';
import { KINDS } from '../transfer/kinds/index.js';
import { locateFiles } from '../transfer/mediaCells.js';
import { SAMPLE_MODERATOR, SAMPLE_PREFIX, SAMPLE_SETTINGS, sampleRecords } from './records.js';
import { isUntouched } from './state.js';

const MEDIA_FOLDER = fileURLToPath(new URL('media', import.meta.url));
const RECORDS_AT_ONCE = 16;

async function storeMedia(context, { kind, records }) {
  const columns = kind.columns.filter(({ type }) => type.media);
  async function storeFilesOf(record) {
    const files = await locateFiles(record, {
      columns,
      owner: record.id,
      folder: MEDIA_FOLDER,
      prefix: SAMPLE_PREFIX,
    });
    await Promise.all(files.map((file) => file.store(context)));
  }
  for (const batch of inBatches(records, RECORDS_AT_ONCE)) await Promise.all(batch.map(storeFilesOf));
}

function importRecords(context, { kind, records }) {
  const columns = kind.columns.filter(({ name }) => name in records[0]);
  const table = {
    found: columns.map((column, index) => ({ column, index })),
    rows: records.map((record, index) => ({
      line: index + 1,
      cells: columns.map(({ name }) => [record[name]].flat().join('|')),
    })),
  };
  return importRows(context, table, {
    kind,
    onProblem({ line, message }) {
      throw new Error(`Sample ${kind.singular} ${line}: ${message}`);
    },
  });
}

/** Returns the new account's id, or null when the operator has made one with that address. */
async function addModerator(trx, now) {
  if (await findUserId(trx, SAMPLE_MODERATOR)) return null;
  const userId = await findOrCreateUser(trx, { ...SAMPLE_MODERATOR, region: 'US', now });
  await setModerator(trx, { userId, isModerator: true });
  return userId;
}

/** Sets the keys that the operator has not, and returns them. */
async function addSettings(trx) {
  const chosen = await trx.selectFrom('config').select('name').execute();
  const settings = Object.fromEntries(
    Object.entries(SAMPLE_SETTINGS).filter(([key]) => !chosen.some(({ name }) => name === key)),
  );
  await saveConfig(trx, settings);
  return settings;
}

/** Stores the media, then every record in one transaction, so that a crash or a second server never leaves half. */
export async function addSamples(context) {
  const tables = Object.entries(sampleRecords(context.now())).map(([name, records]) => ({
    kind: KINDS[name],
    records,
  }));
  for (const table of tables) await storeMedia(context, table);

  return context.transact(async (trx) => {
    await lockCatalog(trx);
    if (!(await isUntouched(trx))) return false;
    for (const table of tables)
      await importRecords({ ...context, db: trx, transact: (work) => work(trx) }, table);
    const moderatorId = await addModerator(trx, context.now());
    const settings = JSON.stringify(await addSettings(trx));
    await trx.insertInto('sampleState').values({ id: 1, isLoaded: 1, moderatorId, settings }).execute();
    return true;
  });
}
