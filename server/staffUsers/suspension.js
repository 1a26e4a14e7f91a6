import { accountsOf, lockPerson } from '../accounts/people.js';
import { recordAudit } from '../audit.js';
import { Refusal, found } from '../errors.js';
import { lockCatalog } from '../products/writer.js';
import { setCasesPaused } from '../reportCases/store.js';
import { rejectRequestsOf } from '../requests/decisions.js';
import { lockReview } from '../reviews/store.js';
import { updateReview } from '../reviews/writer.js';

async function lockOtherPerson({ trx, person, params }) {
  const other = found(await lockPerson(trx, params.id));
  if (other.id === person.id) throw new Refusal('own_case');
  return other;
}

// The flag is apart from every other reason to hide a review, so lifting it brings back only what it hid.
async function setSuspended(trx, { personId, note, now }) {
  const isSuspended = note !== null;
  await trx
    .updateTable('people')
    .set(({ fn, val }) => ({
      suspendedAt: isSuspended ? fn.coalesce('suspendedAt', val(now)) : null,
      suspensionNote: note,
    }))
    .where('id', '=', personId)
    .execute();

  // This, a deletion and an import each hold many products at once, so they take turns.
  await lockCatalog(trx);
  const reviewIds = trx.selectFrom('reviews').select('id').where('userId', 'in', accountsOf(trx, personId));
  const changing = await reviewIds.where('isSuspended', '=', Number(!isSuspended)).execute();
  for (const { id } of changing) {
    await updateReview(trx, {
      review: await lockReview(trx, id),
      changes: { isSuspended: Number(isSuspended) },
      now,
    });
  }
  await setCasesPaused(trx, { reviewIds, isPaused: isSuspended });
  return changing.length;
}

function audit({ trx, user, params, now }, action, details) {
  return recordAudit(trx, {
    moderatorId: user.id,
    action,
    targetType: 'user',
    targetId: params.id,
    details,
    now,
  });
}

/** Suspends the person behind an account, or changes the reason. Take the request queue's lock first. */
export async function suspend(call) {
  const { trx, user, body, now } = call;
  const { id: personId } = await lockOtherPerson(call);
  const reviews = await setSuspended(trx, { personId, note: body.note, now });

  let requests = 0;
  for (const { id: userId } of body.rejectRequests ? await accountsOf(trx, personId).execute() : []) {
    requests += await rejectRequestsOf(trx, { userId, moderatorId: user.id, note: body.note, now });
  }
  await audit(call, 'user.suspend', { reviews, requests });
}

/** Lifts a suspension, if there is one. Rejected requests stay rejected. */
export async function liftSuspension(call) {
  const { id: personId, suspendedAt } = await lockOtherPerson(call);
  if (!suspendedAt) return;
  const reviews = await setSuspended(call.trx, { personId, note: null, now: call.now });
  await audit(call, 'user.lift_suspension', { reviews });
}
