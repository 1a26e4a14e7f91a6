import { CODE_LIFETIME_MS, CODE_TRIES } from '../../domain/signIn.js';
import { shiftTime } from '../../domain/time.js';
import { digest } from './secrets.js';

export const hashAddress = (channel, address) => digest(`${channel}:${address}`);

const hashCode = (addressHash, code) => digest(`${addressHash}:${code}`);
const countedTries = (record, now) => (record.triesCountedUntil > now ? record.wrongTries : 0);

/** Replaces the address's code and keeps its count of wrong tries. False while those have locked it. */
export async function saveCode(trx, { addressHash, code, now }) {
  const fresh = { codeHash: hashCode(addressHash, code), expiresAt: shiftTime(now, CODE_LIFETIME_MS) };
  const record = await trx
    .insertInto('signInCodes')
    .values({ addressHash, ...fresh, wrongTries: 0, triesCountedUntil: now })
    .onConflict((conflict) => conflict.column('addressHash').doUpdateSet(fresh))
    .returningAll()
    .executeTakeFirstOrThrow();
  return countedTries(record, now) < CODE_TRIES;
}

/** Forgets an address's code and tries. */
export async function forgetAddress(trx, addressHash) {
  await trx.deleteFrom('signInCodes').where('addressHash', '=', addressHash).execute();
}

/**
 * Uses up a right code and answers null, or answers an error code. It does not throw, because a wrong
 * try has to be committed. The row lock makes simultaneous guesses take turns.
 */
export async function spendCode(trx, { addressHash, code, now }) {
  const record = await trx
    .selectFrom('signInCodes')
    .selectAll()
    .where('addressHash', '=', addressHash)
    .forUpdate()
    .executeTakeFirst();
  if (!record) return 'code_expired';

  const wrongTries = countedTries(record, now);
  if (wrongTries >= CODE_TRIES) return 'too_many_attempts';
  if (record.expiresAt <= now) return 'code_expired';
  if (record.codeHash === hashCode(addressHash, code)) {
    await forgetAddress(trx, addressHash);
    return null;
  }

  // The count outlasts the code that was guessed at, so no code gets more than its tries.
  await trx
    .updateTable('signInCodes')
    .set({ wrongTries: wrongTries + 1, triesCountedUntil: shiftTime(now, CODE_LIFETIME_MS) })
    .where('addressHash', '=', addressHash)
    .execute();
  return 'wrong_code';
}
