import { MINUTE_MS } from '../../domain/limits.js';
import { shiftTime } from '../../domain/time.js';
import { Refusal } from '../errors.js';
import { digest, newSecret } from './secrets.js';

const LIFETIMES_MS = { state: 15 * MINUTE_MS, nonce: 15 * MINUTE_MS, handoff: 2 * MINUTE_MS };

/** Remembers one step of a provider's sign-in, and returns the single-use secret that continues it. */
export async function beginStep(db, { purpose, userId = null, details = {}, now }) {
  const secret = newSecret();
  await db
    .insertInto('signInSteps')
    .values({
      secretHash: digest(secret),
      purpose,
      userId,
      details: JSON.stringify(details),
      expiresAt: shiftTime(now, LIFETIMES_MS[purpose]),
    })
    .execute();
  return secret;
}

/** Uses up a step's secret and returns what was remembered. Call it outside a transaction that may roll back. */
export async function takeStep(db, { purpose, secret, now }) {
  const step = await db
    .deleteFrom('signInSteps')
    .where('secretHash', '=', digest(secret))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now)
    .returning(['userId', 'details'])
    .executeTakeFirst();
  if (!step) throw new Refusal('sign_in_failed');
  return { userId: step.userId, ...JSON.parse(step.details) };
}
