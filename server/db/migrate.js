import { Migrator } from 'kysely';
import { OperatorError } from '../errors.js';
import * as accounts from './migrations/001-accounts.js';
import * as service from './migrations/002-service.js';
import * as products from './migrations/003-products.js';
import * as signIn from './migrations/004-sign-in.js';
import * as requests from './migrations/005-requests.js';
import * as reviews from './migrations/006-reviews.js';
import * as favorites from './migrations/007-favorites.js';
import * as sellers from './migrations/008-sellers.js';
import * as learn from './migrations/009-learn.js';
import * as skin from './migrations/010-skin.js';
import * as tickets from './migrations/011-tickets.js';
import * as samples from './migrations/012-samples.js';
import * as reports from './migrations/013-reports.js';
import * as verdicts from './migrations/014-verdicts.js';
import * as mail from './migrations/015-mail.js';
import * as decisions from './migrations/016-decisions.js';
import * as moderation from './migrations/017-moderation.js';
import * as search from './migrations/018-search.js';
import * as operations from './migrations/019-operations.js';

const MIGRATIONS = {
  '001-accounts': accounts,
  '002-service': service,
  '003-products': products,
  '004-sign-in': signIn,
  '005-requests': requests,
  '006-reviews': reviews,
  '007-favorites': favorites,
  '008-sellers': sellers,
  '009-learn': learn,
  '010-skin': skin,
  '011-tickets': tickets,
  '012-samples': samples,
  '013-reports': reports,
  '014-verdicts': verdicts,
  '015-mail': mail,
  '016-decisions': decisions,
  '017-moderation': moderation,
  '018-search': search,
  '019-operations': operations,
};

// SQLite gives up on another process's migration after five seconds, so this waits for ten minutes.
const BUSY_TRIES = 120;

export const MIGRATION_NAMES = Object.keys(MIGRATIONS);

/** Refuses data that a later release wrote, given the names of the migrations behind it. */
export function assertKnownMigrations(names) {
  const unknown = names.find((name) => !MIGRATION_NAMES.includes(name));
  if (unknown) {
    throw new OperatorError(
      `This data was written by a newer release (it has migration "${unknown}"). Upgrade skincare-verify to open it.`,
    );
  }
}

async function appliedMigrations(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some((table) => table.name === 'kysely_migration')) return [];
  const rows = await db.selectFrom('kysely_migration').select('name').execute();
  return rows.map((row) => row.name);
}

/** Brings the database up to date, or up to the migration named `target`. */
export async function migrate({ db, engine }, target = MIGRATION_NAMES.at(-1)) {
  const applied = await appliedMigrations(db);
  assertKnownMigrations(applied);
  if (applied.includes(target)) return;

  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, { up }]) => [name, { up: (trx) => up(trx, engine.types) }]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  for (let tries = 1; ; tries += 1) {
    const { error } = await migrator.migrateTo(target);
    if (!error) return;
    if (!engine.isBusy(error) || tries === BUSY_TRIES) throw error;
  }
}

/** Runs the named migrations again, inside the caller's transaction, after their tables were dropped. */
export async function repeatMigrations(trx, engine, names) {
  for (const name of names) await MIGRATIONS[name].up(trx, engine.types);
}
