/** Removes a deleted account's tickets. A moderator's replies on other people's tickets stay, with no author. */
export async function eraseTicketsOf(trx, { userId }) {
  // Locked first, so that a staff reply cannot land between the two deletes.
  const ownTickets = trx.selectFrom('tickets').select('id').where('userId', '=', userId);
  await ownTickets.forNoKeyUpdate().execute();
  await trx.deleteFrom('ticketMessages').where('ticketId', 'in', ownTickets).execute();
  await trx.deleteFrom('tickets').where('userId', '=', userId).execute();
  await trx.updateTable('ticketMessages').set({ authorId: null }).where('authorId', '=', userId).execute();
}
