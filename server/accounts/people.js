import { createHmac } from 'node:crypto';
import { WAIT_AFTER_DELETION_MS, personAddress } from '../../domain/person.js';
import { shiftTime } from '../../domain/time.js';
import { Refusal } from '../errors.js';

// A person is a mailbox or phone number, and may have several accounts. Their id is a keyed hash of that address.

/** The id of the person behind an identity `{ provider, subject }`, who is created on first sight. */
export async function findOrCreatePerson(trx, identity) {
  const { secret } = await trx.selectFrom('personKey').select('secret').executeTakeFirstOrThrow();
  const id = createHmac('sha256', secret).update(personAddress(identity)).digest('base64url');
  await trx
    .insertInto('people')
    .values({ id })
    // Updating locks the row, which keeps the sweep from removing it before the new account refers to it.
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ id }))
    .execute();
  return id;
}

const selectPerson = (db, userId) =>
  db
    .selectFrom('people')
    .selectAll()
    .where('id', '=', db.selectFrom('users').select('personId').where('id', '=', userId));

/** The person behind an account, or undefined once it is deleted. */
export const findPerson = (db, userId) => selectPerson(db, userId).executeTakeFirst();

/** The same, held until the transaction ends, so that all of a person's accounts and their suspension take turns. */
export const lockPerson = (trx, userId) => selectPerson(trx, userId).forNoKeyUpdate().executeTakeFirst();

/** A subquery for the ids of a person's accounts. */
export const accountsOf = (db, personId) =>
  db.selectFrom('users').select('users.id').where('users.personId', '=', personId);

export function standingOf({ suspendedAt, suspensionNote, waitsUntil }, now) {
  return {
    suspension: suspendedAt && { since: suspendedAt, note: suspensionNote },
    waitsUntil: waitsUntil > now ? waitsUntil : null,
  };
}

export function refuseIfSuspended(person) {
  if (!person?.suspendedAt) return;
  throw new Refusal('suspended', { details: { suspension: standingOf(person).suspension } });
}

/** Refuses a new vote from a person who deleted an account lately: that account's votes may still stand. */
export function refuseIfWaiting(person, now) {
  const { waitsUntil } = standingOf(person, now);
  if (waitsUntil) throw new Refusal('account_too_new', { details: { waitsUntil } });
}

/** Unlinks an account that is being deleted from its person, who is remembered for the wait that follows. */
export async function leavePerson(trx, { userId, person, now }) {
  await trx.updateTable('users').set({ personId: null }).where('id', '=', userId).execute();
  await trx
    .updateTable('people')
    .set({ waitsUntil: shiftTime(now, WAIT_AFTER_DELETION_MS), suspensionNote: null })
    .where('id', '=', person.id)
    .execute();
}

/** Forgets the people who have no account left and whose wait is over. */
export function forgetDepartedPeople(db, now) {
  return db
    .deleteFrom('people')
    .where('waitsUntil', '<=', now)
    .where(({ not, exists, ref }) => not(exists(accountsOf(db, ref('people.id')))))
    .execute();
}
