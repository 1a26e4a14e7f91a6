import { hash } from 'node:crypto';
import { lockPerson, refuseIfSuspended } from '../accounts/people.js';
import { lockUser } from '../accounts/users.js';
import { Refusal } from '../errors.js';

const KEY_FORMAT = /^[\w.:-]{1,128}$/;

function receiptOf(request) {
  const idempotencyKey = request.headers['idempotency-key'];
  if (idempotencyKey === undefined) return null;
  if (!KEY_FORMAT.test(idempotencyKey)) {
    throw new Refusal('invalid_input', {
      message: 'Idempotency-Key: use up to 128 letters, digits or - _ . :',
    });
  }
  // The body is left out: a retry that had to upload a photo again names it by a new address.
  const fingerprint = hash('sha256', `${request.method} ${request.url}`, 'base64url');
  return { userId: request.user.id, idempotencyKey, fingerprint };
}

async function replay(trx, { userId, idempotencyKey, fingerprint }) {
  const stored = await trx
    .selectFrom('receipts')
    .select(['fingerprint', 'reply'])
    .where('userId', '=', userId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
  if (stored && stored.fingerprint !== fingerprint) throw new Refusal('idempotency_key_reused');
  return stored?.reply;
}

/**
 * A route handler that runs `change({ trx, user, person, params, query, body, now })` in one transaction, holding the
 * rows of the user and their person so that their writes take turns. The receipt for an `Idempotency-Key` commits
 * with the change, and a repeat gets the first reply. A change that returns nothing answers 204.
 * A suspended person is refused, unless the route is open to them `whileSuspended`.
 * `lockFirst(trx)` takes a lock that comes before users' rows in the order: the request queue, users, people, the
 * catalog, products. Keeping to that order keeps PostgreSQL from stalling on a deadlock.
 */
export function write({ transact, now }, change, { status = 200, lockFirst, whileSuspended } = {}) {
  return async (request, reply) => {
    const { user, params, query, body } = request;
    const receipt = receiptOf(request);

    const json = await transact(async (trx) => {
      await lockFirst?.(trx);
      if (!(await lockUser(trx, user.id))) throw new Refusal('unauthorized');
      const earlier = receipt ? await replay(trx, receipt) : undefined;
      if (earlier !== undefined) return earlier;

      const person = await lockPerson(trx, user.id);
      if (!whileSuspended) refuseIfSuspended(person);

      const createdAt = now();
      const result = await change({ trx, user, person, params, query, body, now: createdAt });
      const answer = result === undefined ? '' : reply.code(status).serialize(result);
      if (receipt)
        await trx
          .insertInto('receipts')
          .values({ ...receipt, reply: answer, createdAt })
          .execute();
      return answer;
    });

    if (json === '') return reply.code(204).send();
    return reply.code(status).type('application/json; charset=utf-8').send(json);
  };
}
