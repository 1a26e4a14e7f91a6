import { hash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { openContext } from '../../server/context.js';
import { readSettings } from '../../server/settings.js';
import { createScratch } from './scratch.js';

/** An empty installation that lasts for the test `t`. Each `open()` is one more connection to it, as a process has. */
export async function installationFor(t, { engine, settings } = {}) {
  const scratch = await createScratch({ engine });
  const environment = { ...scratch.environment, ...settings };
  const closers = [];
  t.after(async () => {
    for (const close of closers.toReversed()) await close();
    await scratch.remove();
  });

  return {
    folder: scratch.folder,
    environment,
    beforeRemoval: (close) => closers.push(close),
    async open(replacements) {
      const context = await openContext(readSettings(environment), replacements);
      let closing;
      const close = () => (closing ??= context.close());
      closers.push(close);
      return { ...context, close };
    },
  };
}

/** Every row and file of an installation, in a form that compares across engines and stores. */
export async function dumpInstallation({ db, files }) {
  const dump = { tables: {}, files: {} };
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.withoutPlugins().selectFrom(name).selectAll().execute();
    // A restore gives the catalog a new id on purpose, and claims the media afresh.
    dump.tables[name] = rows
      .map(({ catalog_id: catalogId, claimed_at: claimedAt, ...row }) => JSON.stringify(row))
      .sort();
  }
  for await (const { name } of files.list())
    dump.files[name] = hash('sha256', await buffer(await files.read(name)));
  return dump;
}
