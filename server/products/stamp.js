import { STAMP_HEADER, formatStamp } from '../../domain/verdict.js';

/** The catalog's `{ catalogId, revision }` right now. */
export const readStamp = (db) =>
  db.selectFrom('catalogState').select(['catalogId', 'revision']).executeTakeFirstOrThrow();

export async function sendStamp(db, reply) {
  reply.header(STAMP_HEADER, formatStamp(await readStamp(db)));
}

/**
 * Wraps the handler of a route that answers with products, so that a device can tell which of two replies is newer.
 * The stamp is read first. A product that changes while the handler runs carries a later `revision` of its own.
 */
export const stamped = (db, handler) => async (request, reply) => {
  await sendStamp(db, reply);
  return handler(request, reply);
};
