import { sql } from 'kysely';
import { DAY_MS, HOUR_MS } from '../../domain/limits.js';
import { personAddress } from '../../domain/person.js';
import { RESEND_PAUSE_MS } from '../../domain/signIn.js';
import { shiftTime } from '../../domain/time.js';
import { Refusal } from '../errors.js';
import { digest } from './secrets.js';

// The daily rule also bounds guessing, at five tries a code. Many shoppers can share one carrier's address.
const RULES = [
  { rule: 'pause', per: 'recipient', most: 1, windowMs: RESEND_PAUSE_MS },
  { rule: 'hour', per: 'recipient', most: 5, windowMs: HOUR_MS },
  { rule: 'day', per: 'recipient', most: 15, windowMs: DAY_MS },
  { rule: 'caller', per: 'caller', most: 100, windowMs: HOUR_MS },
];

// Codes are counted by the mailbox that receives them, however its address is spelled.
const hashRecipient = (identity) => digest(personAddress(identity));

/** Counts one sent code against every rule, or refuses, which rolls the counts back. */
export async function countSending(trx, { identity, callerAddress, now }) {
  const hashes = { recipient: hashRecipient(identity), caller: digest(callerAddress) };
  for (const { rule, per, most, windowMs } of RULES) {
    const resetsAt = shiftTime(now, windowMs);
    const isRunning = sql`sign_in_limits.resets_at > ${now}`;
    const { used } = await trx
      .insertInto('signInLimits')
      .values({ countedHash: hashes[per], rule, used: 1, resetsAt })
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
export function uncountSending(db, identity) {
  return db
    .updateTable('signInLimits')
    .set((limit) => ({ used: limit('used', '-', 1) }))
    .where('countedHash', '=', hashRecipient(identity))
    .where('used', '>', 0)
    .execute();
}

export function clearSendingLimits(trx, identity) {
  return trx.deleteFrom('signInLimits').where('countedHash', '=', hashRecipient(identity)).execute();
}
