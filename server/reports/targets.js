import { hash } from 'node:crypto';
import { updateProduct } from '../products/writer.js';
import { findReview, lockReview } from '../reviews/store.js';
import { setReviewHidden } from '../reviews/writer.js';

const lines = (...parts) => parts.filter(Boolean).join('\n');
const digest = (...parts) => hash('sha256', lines(...parts), 'base64url');

function listing(table) {
  const select = (db, id) => db.selectFrom(table).selectAll().where('id', '=', id);
  return {
    find: (db, id) => select(db, id).executeTakeFirst(),
    lock: (trx, id) => select(trx, id).forNoKeyUpdate().executeTakeFirst(),
    isRemoved: (row) => row.hiddenAt !== null,
    digestOf: ({ title, text }) => digest(title, text),
  };
}

/**
 * What differs between the things that can be reported. `contentOf` is what a report copies, `digestOf` covers the
 * part of it that must change before the same person can report again, and `setHidden` applies a moderator's decision.
 */
export const TARGETS = {
  review: {
    find: findReview,
    lock: lockReview,
    isRemoved: (review) => review.status === 'deleted' || review.hiddenBy === 'moderator',
    contentOf: ({ status, displayName, text, stars }) =>
      status === 'deleted' ? null : { title: displayName, text, stars },
    digestOf: ({ text }) => digest(text),
    setHidden: (trx, { row, isHidden, reason, now }) =>
      setReviewHidden(trx, {
        review: row,
        hiddenBy: isHidden ? 'moderator' : null,
        hiddenReason: isHidden ? reason : null,
        now,
      }),
  },
  product: {
    ...listing('products'),
    contentOf: ({ name, brand, ingredients }) => ({
      title: name,
      text: lines(brand, ingredients),
      stars: null,
    }),
    setHidden: (trx, { row, isHidden, now }) =>
      updateProduct(trx, { id: row.id, changes: { hiddenAt: isHidden ? now : null }, now }),
  },
  seller: {
    ...listing('sellers'),
    contentOf: ({ name, description, addressText, hours }) => ({
      title: name,
      text: lines(description, addressText, hours),
      stars: null,
    }),
    setHidden: (trx, { row, isHidden, now }) =>
      trx
        .updateTable('sellers')
        .set({ hiddenAt: isHidden ? now : null })
        .where('id', '=', row.id)
        .execute(),
  },
};
