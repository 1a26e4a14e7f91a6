import { DAY_MS } from '../../domain/limits.js';
import { shiftTime } from '../../domain/time.js';
import { forgetDepartedPeople } from '../accounts/people.js';
import { revokeAppleGrants } from './appleGrants.js';

const REVOCATION_PATIENCE_MS = 30 * DAY_MS;
const REVOCATIONS_PER_SWEEP = 20;

/** Deletes expired codes, limits, provider steps and departed people, and retries revoking Apple tokens. */
export async function sweepSignIns(context) {
  const { db } = context;
  const now = context.now();
  await db
    .deleteFrom('signInCodes')
    .where('expiresAt', '<=', now)
    .where('triesCountedUntil', '<=', now)
    .execute();
  await db.deleteFrom('signInLimits').where('resetsAt', '<=', now).execute();
  await db.deleteFrom('signInSteps').where('expiresAt', '<=', now).execute();
  await forgetDepartedPeople(db, now);
  await db
    .deleteFrom('appleGrants')
    .where('userId', 'is', null)
    .where('updatedAt', '<', shiftTime(now, -REVOCATION_PATIENCE_MS))
    .execute();

  const abandoned = await db
    .selectFrom('appleGrants')
    .selectAll()
    .where('userId', 'is', null)
    .orderBy('updatedAt', 'desc')
    .limit(REVOCATIONS_PER_SWEEP)
    .execute();
  await revokeAppleGrants(context, abandoned);
}
