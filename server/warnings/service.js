import { listChanges } from '../../domain/request.js';
import { WARNINGS_PER_PRODUCT, warningFields } from '../../domain/warning.js';
import { recordAudit } from '../audit.js';
import { newId } from '../db/ids.js';
import { Refusal, found } from '../errors.js';
import { findProduct } from '../products/store.js';
import { lockCatalog, updateProduct } from '../products/writer.js';

// In each function `by` is `{ moderatorId }`, or is left out for the operator.

export const presentWarning = ({ id, kind, text, batches, sourceUrl, issuedAt }) => ({
  id,
  kind,
  text,
  batches: JSON.parse(batches),
  sourceUrl,
  issuedAt,
});

const toColumns = ({ kind, text, batches = [], sourceUrl = null }) => ({
  kind,
  text,
  batches: JSON.stringify([...new Set(batches)]),
  sourceUrl,
});

async function lockWarning(trx, id) {
  await lockCatalog(trx);
  return found(await trx.selectFrom('warnings').selectAll().where('id', '=', id).executeTakeFirst());
}

// A product's row holds a copy of its standing warnings, so that a scan reads one row.
async function publish(trx, { row, action, changes, by, now }) {
  const details = { warningId: row.id, kind: row.kind, text: row.text, changes };
  await recordAudit(trx, { ...by, action, targetType: 'product', targetId: row.productId, details, now });
  const standing = await trx
    .selectFrom('warnings')
    .selectAll()
    .where('productId', '=', row.productId)
    .where('liftedAt', 'is', null)
    .orderBy('issuedAt', 'desc')
    .orderBy('id')
    .execute();
  await updateProduct(trx, {
    id: row.productId,
    changes: { warnings: standing.map(presentWarning) },
    by,
    now,
  });
  return presentWarning(row);
}

/** Puts a warning on a product, and returns it. One from a file may bring its own `id` and `issuedAt`. */
export async function issueWarning(trx, { productId, warning, by, now }) {
  await lockCatalog(trx);
  const product = found(await findProduct(trx, productId));
  if (JSON.parse(product.warnings).length >= WARNINGS_PER_PRODUCT) throw new Refusal('too_many_warnings');
  const row = {
    id: warning.id ?? newId(),
    productId,
    issuedAt: warning.issuedAt ?? now,
    ...toColumns(warning),
  };
  await trx.insertInto('warnings').values(row).execute();
  return publish(trx, { row, action: 'warning.issue', by, now });
}

/** Rewrites a standing warning, and returns it. */
export async function correctWarning(trx, { id, warning, by, now }) {
  const before = await lockWarning(trx, id);
  if (before.liftedAt) throw new Refusal('invalid_transition');
  const row = { ...before, ...toColumns(warning) };
  const changes = listChanges(presentWarning(before), presentWarning(row), Object.keys(warningFields));
  if (changes.length === 0) return presentWarning(row);
  await trx.updateTable('warnings').set(toColumns(warning)).where('id', '=', id).execute();
  return publish(trx, { row, action: 'warning.correct', changes, by, now });
}

/** Takes a warning off its product. Its row stays, so that importing the same list again does not bring it back. */
export async function liftWarning(trx, { id, by, now }) {
  const row = await lockWarning(trx, id);
  if (row.liftedAt) return;
  await trx.updateTable('warnings').set({ liftedAt: now }).where('id', '=', id).execute();
  await publish(trx, { row, action: 'warning.lift', by, now });
}
