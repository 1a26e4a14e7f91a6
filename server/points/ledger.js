import { DAILY_REVIEW_POINTS, POINTS } from '../../domain/points.js';
import { lockUser } from '../accounts/users.js';
import { readConfig } from '../config/store.js';
import { newId } from '../db/ids.js';
import { paginate } from '../http/paging.js';

async function reviewPointsToday(trx, { userId, now }) {
  const { total } = await trx
    .selectFrom('pointsEntries')
    .select((query) => query.fn.sum('delta').as('total'))
    .where('userId', '=', userId)
    .where('action', '=', 'review')
    .where('createdAt', '>=', now.slice(0, 'YYYY-MM-DD'.length))
    .executeTakeFirst();
  return total ?? 0;
}

/**
 * Awards an action's points once per user and source, while the program is active and within the
 * daily limit on reviews. Returns the points given, which may be 0.
 */
export async function awardPoints(trx, { userId, action, source, now }) {
  const delta = POINTS[action];
  const { pointsActive } = await readConfig(trx);
  if (!pointsActive || !(await lockUser(trx, userId))) return 0;
  if (action === 'review' && (await reviewPointsToday(trx, { userId, now })) + delta > DAILY_REVIEW_POINTS)
    return 0;

  const entry = await trx
    .insertInto('pointsEntries')
    .values({ id: newId(), userId, action, source, delta, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!entry) return 0;

  await trx
    .updateTable('users')
    .set((user) => ({ points: user('points', '+', delta) }))
    .where('id', '=', userId)
    .execute();
  return delta;
}

/** A page of a user's entries, newest first. It is empty while the program is off. */
export async function listPoints(db, { userId, cursor, limit }) {
  if (!(await readConfig(db)).pointsActive) return { items: [], nextCursor: null };
  const entries = db.selectFrom('pointsEntries').selectAll().where('userId', '=', userId);
  return paginate(entries, { by: { createdAt: 'text', id: 'text' }, cursor, limit });
}
