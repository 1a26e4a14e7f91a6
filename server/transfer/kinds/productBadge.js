import { MINUTE_MS } from '../../../domain/limits.js';
import { isAnotherFormula } from '../../../domain/product.js';
import { shiftTime } from '../../../domain/time.js';
import { isRecalled } from '../../products/badge.js';
import { decodeEntities } from '../cells.js';
import { shown } from '../problems.js';

// A spreadsheet may round a time, or keep only its day.
const isLater = (time, than) => time > shiftTime(than, MINUTE_MS);
const dayOf = (time) => time.slice(0, 10);
const KEEP_BADGE = { verified: undefined, verifiedAt: undefined };

function forUnverified(stored, { verified, verifiedAt }) {
  if (!verified) return { values: KEEP_BADGE };
  if (isRecalled(stored.row)) {
    return {
      values: KEEP_BADGE,
      remark: 'The product stays unverified: after a recall, only staff can verify it.',
    };
  }
  if (!verifiedAt || !stored.badgeWithdrawnAt || verifiedAt > stored.badgeWithdrawnAt) return {};
  return {
    values: KEEP_BADGE,
    remark: `The product stays unverified: its badge was withdrawn at ${stored.badgeWithdrawnAt}, after the row's verifiedAt.`,
  };
}

function forVerified(stored, { verified, verifiedAt, ingredients }) {
  if (verified === false) return { values: { verifiedAt: undefined } };
  const mayRenew = !isRecalled(stored.row);
  const isSameDate =
    !verifiedAt ||
    (dayOf(verifiedAt) === dayOf(stored.verifiedAt) && !isLater(verifiedAt, stored.verifiedAt));
  const values = mayRenew && !isSameDate ? {} : { ...KEEP_BADGE };
  if (
    ingredients === undefined ||
    ingredients === stored.ingredients ||
    !isAnotherFormula(stored.ingredients, ingredients)
  )
    return { values };
  // A list that was stored with its HTML entities is still the list that was checked.
  if (!isAnotherFormula(decodeEntities(stored.ingredients ?? ''), ingredients)) {
    return { values: { ...values, ingredients: undefined } };
  }
  if (mayRenew && (verifiedAt ? isLater(verifiedAt, stored.verifiedAt) : verified)) {
    return { values: { isVerifiedAnew: true } };
  }
  return {
    values: KEEP_BADGE,
    remark: `The badge of ${shown(stored.name)} is withdrawn: its ingredients changed, and the row does not verify it anew.`,
  };
}

/**
 * What a row may say about a stored product's badge: `values` to use in place of the row's own, and a `remark` for the
 * report. A row verifies anew with a later `verifiedAt`, or with `verified` and no date. One that repeats the old date does not.
 */
export const settleBadge = (stored, given) => (stored.verified ? forVerified : forUnverified)(stored, given);
