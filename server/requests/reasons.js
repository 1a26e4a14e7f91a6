import { SAVED_REASON_LIMIT } from '../../domain/moderation.js';
import { newId } from '../db/ids.js';
import { Refusal } from '../errors.js';

/** The notes that the team keeps for reuse, oldest first. */
export function listReasons(db) {
  return db.selectFrom('savedReasons').selectAll().orderBy('createdAt').orderBy('id').execute();
}

/** Keeps a note for reuse. Saving the same one again changes nothing. */
export async function saveReason({ trx, body, now }) {
  const reasons = await listReasons(trx);
  const same = reasons.find(({ decision, text }) => decision === body.decision && text === body.text);
  if (same) return same;
  if (reasons.length >= SAVED_REASON_LIMIT) {
    throw new Refusal('invalid_input', { message: `At most ${SAVED_REASON_LIMIT} reasons can be saved.` });
  }
  const reason = { ...body, id: newId(), createdAt: now };
  await trx.insertInto('savedReasons').values(reason).execute();
  return reason;
}

export async function deleteReason({ trx, params }) {
  await trx.deleteFrom('savedReasons').where('id', '=', params.id).execute();
}
