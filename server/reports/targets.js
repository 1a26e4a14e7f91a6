import { hash } from 'node:crypto';
import { updateProduct } from '../products/writer.js';
import { findReview, lockReview } from '../reviews/store.js';
import { rewardReview, updateReview } from '../reviews/writer.js';

const lines = (...parts) => parts.filter(Boolean).join('\n');
const digest = (...parts) => hash('sha256', lines(...parts), 'base64url');

function listing(table) {
  const select = (db, id) => db.selectFrom(table).selectAll().where('id', '=', id);
  return {
    find: (db, id) => select(db, id).executeTakeFirst(),
    lock: (trx, id) => select(trx, id).forNoKeyUpdate().executeTakeFirst(),
    isRemoved: (row) => row.hiddenAt !== null,
    digestOf: ({ title, text }) => digest(title, text),
    // Reports never hide a listing, so dismissing them must not bring back one that staff hid elsewhere.
    changesFor: (decision, { now }) => ({ hide: { hiddenAt: now }, restore: { hiddenAt: null } })[decision],
  };
}

/**
 * What differs between the things that can be reported. `contentOf` is what a report copies, and `digestOf` tells
 * one wording from another. `changesFor` gives the columns that a decision sets, if any, and `apply` stores them.
 */
export const TARGETS = {
  review: {
    find: findReview,
    lock: lockReview,
    isRemoved: ({ status, hiddenBy, isSuspended }) =>
      status === 'deleted' || hiddenBy === 'moderator' || Boolean(isSuspended),
    contentOf: ({ status, displayName, text, stars }) =>
      status === 'deleted' ? null : { title: displayName, text, stars },
    digestOf: ({ text }) => digest(text),
    changesFor: (decision, { reason = null }) => ({
      hiddenBy: decision === 'hide' ? 'moderator' : null,
      hiddenReason: reason,
      heldFor: null,
    }),
    async apply(trx, { row, changes, now }) {
      const review = await updateReview(trx, { review: row, changes, now });
      if (row.heldFor) await rewardReview(trx, review, now);
    },
  },
  product: {
    ...listing('products'),
    contentOf: ({ name, brand, ingredients }) => ({
      title: name,
      text: lines(brand, ingredients),
      stars: null,
    }),
    apply: (trx, { row, changes, moderatorId, now }) =>
      updateProduct(trx, { id: row.id, changes, by: { moderatorId }, now }),
  },
  seller: {
    ...listing('sellers'),
    contentOf: ({ name, description, addressText, hours }) => ({
      title: name,
      text: lines(description, addressText, hours),
      stars: null,
    }),
    apply: (trx, { row, changes }) =>
      trx.updateTable('sellers').set(changes).where('id', '=', row.id).execute(),
  },
};
