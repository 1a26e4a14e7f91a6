import assert from 'node:assert/strict';
import { cp } from 'node:fs/promises';
import { test } from 'node:test';
import { openContext } from '../../server/context.js';
import { awardPoints } from '../../server/points/ledger.js';
import { readSettings } from '../../server/settings.js';
import { createScratch } from '../support/scratch.js';

test('an approval that format 1 paid for is not paid again', async (t) => {
  const scratch = await createScratch({ engine: 'sqlite' });
  await cp(new URL('../fixtures/format-1/data', import.meta.url), scratch.folder, { recursive: true });
  const { db, transact, now, close } = await openContext(readSettings(scratch.environment));
  t.after(() => close().then(scratch.remove));
  const { userId, productId } = await db
    .selectFrom('requests')
    .selectAll()
    .where('status', '=', 'approved')
    .executeTakeFirst();

  const award = (source) =>
    transact((trx) => awardPoints(trx, { userId, action: 'approved_submission', source, now: now() }));
  assert.deepEqual([await award(productId), await award('another')], [0, 20]);
});
