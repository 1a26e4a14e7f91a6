import { countRows } from '../db/count.js';
import { found } from '../errors.js';
import { paginate } from '../http/paging.js';

const BY_LAST_CHANGE = { 'tickets.updatedAt': 'text', 'tickets.id': 'text' };
const LONGEST_WAIT_FIRST = { by: { 'tickets.waitingSince': 'text', 'tickets.id': 'text' }, direction: 'asc' };

const presentTicket = (row) => ({ ...row, isUnread: Boolean(row.isUnread) });

const selectTickets = (db) =>
  db
    .selectFrom('tickets')
    .innerJoin('users', 'users.id', 'tickets.userId')
    .selectAll('tickets')
    .select('users.displayName as userName');

/** Narrows a query to one ticket, which must belong to `ownerId` when that is given. */
const whereTicket = (query, { id, ownerId }) =>
  query
    .where('tickets.id', '=', id)
    .$if(ownerId !== undefined, (own) => own.where('tickets.userId', '=', ownerId));

const countMatching = (db, table, match) =>
  countRows(
    db,
    db.selectFrom(table).where((where) => where.and(match)),
  );

export const countUnreadTickets = (db, userId) => countMatching(db, 'tickets', { userId, isUnread: 1 });
export const countOpenTickets = (db) => countMatching(db, 'tickets', { status: 'open' });
export const countMessages = (db, ticketId) => countMatching(db, 'ticketMessages', { ticketId });

export function listOwnTickets(db, { userId, cursor, limit }) {
  const query = selectTickets(db).where('tickets.userId', '=', userId);
  return paginate(query, { by: BY_LAST_CHANGE, cursor, limit }, presentTicket);
}

/** Open tickets come longest wait first; the others, latest change first. */
export function listTicketQueue(db, { status, cursor, limit }) {
  const query = selectTickets(db).where('tickets.status', '=', status);
  const order = status === 'open' ? LONGEST_WAIT_FIRST : { by: BY_LAST_CHANGE };
  return paginate(query, { ...order, cursor, limit }, presentTicket);
}

/** A ticket with its messages, oldest first. Another owner's ticket is not found. */
export async function readThread(db, { id, ownerId }) {
  const ticket = found(await whereTicket(selectTickets(db), { id, ownerId }).executeTakeFirst());
  const messages = await db
    .selectFrom('ticketMessages')
    .leftJoin('users', 'users.id', 'ticketMessages.authorId')
    .selectAll('ticketMessages')
    .select('users.displayName as authorName')
    .where('ticketId', '=', id)
    .orderBy('ticketVersion')
    .execute();
  return {
    ...presentTicket(ticket),
    messages: messages.map((message) => ({ ...message, isFromStaff: Boolean(message.isFromStaff) })),
  };
}

/** The review that a ticket is about, or null when it is about none or the review has been deleted. */
export async function findReviewOf(db, { userId, reviewOf }) {
  if (!reviewOf) return null;
  const review = await db
    .selectFrom('reviews')
    .innerJoin('products', 'products.id', 'reviews.productId')
    .select(['products.name as productName', 'stars', 'text', 'status'])
    .where('productId', '=', reviewOf)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return review ?? null;
}

/** Whether the ticket's owner has written since `version`. */
export async function hasFollowUp(db, { id, version }) {
  const fromOwner = db.selectFrom('ticketMessages').where('ticketId', '=', id).where('isFromStaff', '=', 0);
  return (await countRows(db, fromOwner.where('ticketVersion', '>', version))) > 0;
}

/** Holds a ticket's row until the transaction ends. Another owner's ticket is not found. */
export async function lockTicket(trx, { id, ownerId }) {
  const query = whereTicket(trx.selectFrom('tickets').selectAll(), { id, ownerId });
  return found(await query.forNoKeyUpdate().executeTakeFirst());
}

export const insertTicket = (trx, ticket) => trx.insertInto('tickets').values(ticket).execute();

export const updateTicket = (trx, id, changes) =>
  trx.updateTable('tickets').set(changes).where('id', '=', id).execute();

export const insertMessage = (trx, message) => trx.insertInto('ticketMessages').values(message).execute();
