import { THREAD_LIMIT } from '../../domain/ticket.js';
import { recordAudit } from '../audit.js';
import { newId } from '../db/ids.js';
import { Refusal } from '../errors.js';
import { queueNews } from '../mail/store.js';
import { isOwnCase } from '../requests/ownCase.js';
import {
  countMessages,
  findReviewOf,
  hasFollowUp,
  insertMessage,
  insertTicket,
  lockTicket,
  readThread,
  updateTicket,
} from './store.js';

/** Moves a locked ticket to its next version. */
async function advance(trx, ticket, { now, ...changes }) {
  const version = ticket.version + 1;
  await updateTicket(trx, ticket.id, { ...changes, version, updatedAt: now });
  return { ...ticket, version };
}

async function addMessage(trx, ticket, { authorId, isFromStaff, body, now }) {
  const id = newId();
  const place = { ticketId: ticket.id, ticketVersion: ticket.version };
  await insertMessage(trx, {
    id,
    ...place,
    authorId,
    isFromStaff: Number(isFromStaff),
    body,
    createdAt: now,
  });
  return { id };
}

const audit = (trx, { moderatorId, action, id, now }) =>
  recordAudit(trx, { moderatorId, action, targetType: 'ticket', targetId: id, now });

export async function openTicket(trx, { userId, subject, category, message, reviewOf, now }) {
  const ticket = {
    id: newId(),
    userId,
    subject,
    category,
    reviewOf,
    status: 'open',
    isUnread: 0,
    version: 1,
  };
  await insertTicket(trx, { ...ticket, createdAt: now, updatedAt: now, waitingSince: now });
  await addMessage(trx, ticket, { authorId: userId, isFromStaff: false, body: message, now });
  return readThread(trx, { id: ticket.id });
}

/** Reopens the ticket, even a closed one: the reply may have been written offline before staff closed it. */
export async function replyAsOwner(trx, { id, userId, body, now }) {
  const ticket = await lockTicket(trx, { id, ownerId: userId });
  if ((await countMessages(trx, id)) >= THREAD_LIMIT) throw new Refusal('ticket_full');
  // A follow-up on a ticket that is waiting already keeps its place in the queue.
  const waitingSince = ticket.status === 'open' ? ticket.waitingSince : now;
  const reopened = await advance(trx, ticket, { status: 'open', waitingSince, now });
  return addMessage(trx, reopened, { authorId: userId, isFromStaff: false, body, now });
}

/** Clears the unread marker, unless the ticket has changed since the version that its owner saw. */
export async function markRead(trx, { id, userId, version }) {
  const ticket = await lockTicket(trx, { id, ownerId: userId });
  if (ticket.version === version) await updateTicket(trx, id, { isUnread: 0 });
}

export async function readForStaff(db, { id, moderatorId }) {
  const thread = await readThread(db, { id });
  return {
    ...thread,
    isOwnCase: await isOwnCase(db, { moderatorId, authorId: thread.userId }),
    review: await findReviewOf(db, thread),
  };
}

async function lockForStaff(trx, { id, moderatorId }) {
  const ticket = await lockTicket(trx, { id });
  if (await isOwnCase(trx, { moderatorId, authorId: ticket.userId })) throw new Refusal('own_case');
  return ticket;
}

/** Adds a moderator's reply. If the shopper wrote after the `version` that was read, the ticket stays as it is. */
export async function replyAsStaff(trx, { id, moderatorId, body, version, now }) {
  const ticket = await lockForStaff(trx, { id, moderatorId });
  if (ticket.status === 'closed') throw new Refusal('ticket_closed');
  const isUnseen = await hasFollowUp(trx, { id, version: version ?? ticket.version });
  const status = isUnseen ? ticket.status : 'answered';
  const answered = await advance(trx, ticket, { status, isUnread: 1, now });

  await audit(trx, { moderatorId, action: 'ticket.reply', id, now });
  const news = { kind: 'ticket_answered', about: ticket.subject, note: body, path: `/tickets/${id}` };
  await queueNews(trx, { userId: ticket.userId, ...news, now });
  return {
    ...(await addMessage(trx, answered, { authorId: moderatorId, isFromStaff: true, body, now })),
    status,
  };
}

/** Refuses to close over a message that the moderator has not seen. Closing twice changes nothing. */
export async function closeTicket(trx, { id, moderatorId, version, now }) {
  const ticket = await lockForStaff(trx, { id, moderatorId });
  if (ticket.status === 'closed') return;
  if (ticket.version !== version) throw new Refusal('stale_version');
  // The owner of an open ticket is waiting for a reply, so its closing is news to them.
  const isUnread = ticket.status === 'open' ? 1 : ticket.isUnread;
  await advance(trx, ticket, { status: 'closed', isUnread, now });
  await audit(trx, { moderatorId, action: 'ticket.close', id, now });
}
