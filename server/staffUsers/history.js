import { accountsOf, findPerson, standingOf } from '../accounts/people.js';
import { readUser } from '../accounts/users.js';
import { countRows } from '../db/count.js';
import { found } from '../errors.js';

const RECENT_LIMIT = 20;

const newest = (query, columns) =>
  query
    .select(['id', 'status', 'createdAt', columns])
    .orderBy('createdAt', 'desc')
    .limit(RECENT_LIMIT)
    .execute();

/**
 * An account and what its person has sent, for `viewerId`. It leaves out their address, and their reports: the
 * counts of those would let staff put a name to the reporters in the queue.
 */
export async function readHistory(db, { userId, viewerId }) {
  const person = found(await findPerson(db, userId));
  const accounts = accountsOf(db, person.id);
  const [reviews, requests, tickets] = ['reviews', 'requests', 'tickets'].map((table) =>
    db.selectFrom(table).where('userId', 'in', accounts),
  );
  return {
    ...(await readUser(db, userId)),
    isOwn: (await findPerson(db, viewerId))?.id === person.id,
    suspension: standingOf(person).suspension,
    otherAccounts: await accounts
      .select('displayName')
      .where('id', '!=', userId)
      .limit(RECENT_LIMIT)
      .execute(),
    counts: {
      reviews: await countRows(db, reviews.where('status', '!=', 'deleted')),
      requests: await countRows(db, requests),
      pendingRequests: await countRows(db, requests.where('status', '=', 'pending')),
      tickets: await countRows(db, tickets),
    },
    requests: await newest(requests, 'name'),
    tickets: await newest(tickets, 'subject'),
    actions: await db
      .selectFrom('auditEntries')
      .innerJoin('users as staff', 'staff.id', 'auditEntries.moderatorId')
      .select(['auditEntries.id', 'action', 'staff.displayName as by', 'auditEntries.createdAt'])
      .where('targetType', '=', 'user')
      .where('targetId', 'in', accounts)
      .orderBy('auditEntries.id', 'desc')
      .limit(RECENT_LIMIT)
      .execute(),
  };
}
