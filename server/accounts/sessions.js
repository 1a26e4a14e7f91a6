import { hash, randomBytes } from 'node:crypto';
import { HOUR_MS, SESSION_IDLE_MS } from '../../domain/limits.js';
import { shiftTime } from '../../domain/time.js';

// Noting every use would turn each signed-in read into a write.
const TOUCH_INTERVAL_MS = HOUR_MS;

const hashToken = (token) => hash('sha256', token, 'base64url');

/** Starts a session and returns its token. Only the token's hash is stored. */
export async function startSession(trx, { userId, now }) {
  const token = randomBytes(32).toString('base64url');
  await trx
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

/** The user behind a live token, as `{ id, isModerator, region }`, or null. */
export async function resumeSession(db, { token, now }) {
  const tokenHash = hashToken(token);
  const session = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.isModerator', 'users.region', 'sessions.lastUsedAt'])
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedAt', '>', shiftTime(now, -SESSION_IDLE_MS))
    .executeTakeFirst();
  if (!session) return null;

  if (session.lastUsedAt < shiftTime(now, -TOUCH_INTERVAL_MS)) {
    // Not awaited, so that a read never waits for the write lock. If this fails, the next call tries again.
    const touch = db.updateTable('sessions').set({ lastUsedAt: now }).where('tokenHash', '=', tokenHash);
    touch.execute().catch(() => null);
  }
  return { id: session.id, isModerator: Boolean(session.isModerator), region: session.region };
}

export function endSession(trx, token) {
  return trx.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}
