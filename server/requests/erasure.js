import { mediaName } from '../../domain/media.js';
import { isOpen } from '../../domain/request.js';
import { Refusal, found } from '../errors.js';
import { dropNews } from '../mail/store.js';
import { regroup } from './groups.js';
import { findOwnRequest, findShownPhotos, readEvents } from './store.js';

/** Removes a user's requests and timelines, or only the one with `id`, under the queue's lock. */
export async function eraseRequestsOf(trx, { userId, id }) {
  const isChosen = (where) => where.and(id ? { userId, id } : { userId });
  // Closing them first takes them out of their groups, which refer to them.
  const closed = await trx
    .updateTable('requests')
    .set({ status: 'rejected', isOpen: 0 })
    .where(isChosen)
    .where('isOpen', '=', 1)
    .returning('barcode')
    .execute();
  await regroup(
    trx,
    closed.map((request) => request.barcode),
  );
  await trx.deleteFrom('requests').where(isChosen).execute();
}

/**
 * Removes the caller's open request and its private photos, those that an edit replaced included. Photos that staff
 * published, or that another request shows, stay. Returns the media names whose files can go after the commit.
 */
export async function cancelRequest({ trx, user: { id: userId }, params: { id } }) {
  const request = found(await findOwnRequest(trx, { id, userId }));
  if (!isOpen(request)) throw new Refusal('invalid_transition');
  const replacedUrls = (await readEvents(trx, request))
    .flatMap(({ changes }) => changes)
    .flatMap(({ field, from }) => (field === 'photoUrls' ? from : []));
  await eraseRequestsOf(trx, { userId, id });
  await dropNews(trx, { userId, path: `/requests/${id}` });

  const names = [];
  for (const url of new Set([...request.photoUrls, ...replacedUrls])) {
    if ((await findShownPhotos(trx, { userId, urls: [url] })).length > 0) continue;
    const removed = await trx
      .deleteFrom('media')
      .where((where) => where.and({ name: mediaName(url), ownerId: userId, isPublic: 0 }))
      .returning('name')
      .executeTakeFirst();
    if (removed) names.push(removed.name);
  }
  return names;
}
