import { sql } from 'kysely';
import { DAY_MS, HOUR_MS } from '../../domain/limits.js';
import { RESEND_PAUSE_MS } from '../../domain/signIn.js';
import { shiftTime } from '../../domain/time.js';
import { Refusal } from '../errors.js';

// The daily rule also bounds guessing, at five tries a code. Many shoppers can share one carrier's address.
const RULES = [
  { rule: 'pause', per: 'addressHash', most: 1, windowMs: RESEND_PAUSE_MS },
  { rule: 'hour', per: 'addressHash', most: 5, windowMs: HOUR_MS },
  { rule: 'day', per: 'addressHash', most: 15, windowMs: DAY_MS },
  { rule: 'caller', per: 'callerHash', most: 100, windowMs: HOUR_MS },
];

/** Counts one sent code against every rule, or refuses, which rolls the counts back. */
export async function countSending(trx, { sender, now }) {
  for (const { rule, per, most, windowMs } of RULES) {
    const resetsAt = shiftTime(now, windowMs);
    const isRunning = sql`sign_in_limits.resets_at > ${now}`;
    const { used } = await trx
      .insertInto('signInLimits')
      .values({ countedHash: sender[per], rule, used: 1, resetsAt })
      .onConflict((conflict) =>
        conflict.columns(['countedHash', 'rule']).doUpdateSet({
          used: sql`case when ${isRunning} then sign_in_limits.used + 1 else 1 end`,
          resetsAt: sql`case when ${isRunning} then sign_in_limits.resets_at else ${resetsAt} end`,
        }),
      )
      .returning('used')
      .executeTakeFirstOrThrow();
    if (used > most) throw new Refusal('rate_limited');
  }
}

/** Lets an address ask again after a code that never left. The caller's own count stands. */
export function uncountSending(db, addressHash) {
  return db
    .updateTable('signInLimits')
    .set((limit) => ({ used: limit('used', '-', 1) }))
    .where('countedHash', '=', addressHash)
    .where('used', '>', 0)
    .execute();
}

export function clearSendingLimits(trx, addressHash) {
  return trx.deleteFrom('signInLimits').where('countedHash', '=', addressHash).execute();
}
