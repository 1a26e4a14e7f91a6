import { insertRows } from './db/batches.js';
import { newId } from './db/ids.js';

/**
 * Records actions in the same transaction as the actions. One with no `moderatorId` is the operator's, from the
 * command line. Keep shoppers' words out of `details`.
 */
export function recordAudit(trx, entries) {
  const rows = [entries]
    .flat()
    .map(({ moderatorId = null, action, targetType, targetId, details = {}, now }) => ({
      id: newId(),
      moderatorId,
      action,
      targetType,
      targetId,
      details: JSON.stringify(details),
      createdAt: now,
    }));
  return insertRows(trx, 'auditEntries', rows);
}
