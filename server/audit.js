import { newId } from './db/ids.js';

/** Records a staff action in the same transaction as the action. Keep shoppers' words out of `details`. */
export function recordAudit(trx, { moderatorId, action, targetType, targetId, details = {}, now }) {
  return trx
    .insertInto('auditEntries')
    .values({
      id: newId(),
      moderatorId,
      action,
      targetType,
      targetId,
      details: JSON.stringify(details),
      createdAt: now,
    })
    .execute();
}
