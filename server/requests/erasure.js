import { regroup } from './groups.js';

/** Removes a user's requests and timelines, under the queue's lock. Other people's requests keep their turn. */
export async function eraseRequestsOf(trx, { userId }) {
  // Closing them first takes them out of their groups, which refer to them.
  const closed = await trx
    .updateTable('requests')
    .set({ status: 'rejected', isOpen: 0 })
    .where('userId', '=', userId)
    .where('isOpen', '=', 1)
    .returning('barcode')
    .execute();
  await regroup(
    trx,
    closed.map((request) => request.barcode),
  );
  await trx.deleteFrom('requests').where('userId', '=', userId).execute();
}
