import { CHECKS, isAnotherFormula } from '../../domain/product.js';
import { isFullRecall } from '../../domain/warning.js';

const NO_BADGE = {
  verified: 0,
  verifiedAt: null,
  badgeSource: null,
  checks: '[]',
  badgeWithdrawnAt: null,
  withdrawalReason: null,
};

const givenBadge = ({ verifiedAt, badgeSource, checks = [] }, { by, now }) => ({
  ...NO_BADGE,
  verified: 1,
  verifiedAt: verifiedAt ?? now,
  badgeSource: badgeSource === undefined ? (by?.moderatorId ? 'staff' : 'import') : badgeSource,
  checks: JSON.stringify(CHECKS.filter((check) => checks.includes(check))),
});

const withdrawnBadge = (badgeWithdrawnAt, withdrawalReason = null) => ({
  ...NO_BADGE,
  badgeWithdrawnAt,
  withdrawalReason,
});

/** Whether a recall of every batch stands on a product row, or took its badge. Only staff can verify it then. */
export const isRecalled = (row) =>
  row.withdrawalReason === 'recall' || JSON.parse(row.warnings).some(isFullRecall);

/** The badge columns of a new product. One from an export may arrive with its badge already withdrawn. */
export function firstBadge(product, now) {
  if (product.verified) return givenBadge(product, { by: product.by, now });
  return product.badgeWithdrawnAt
    ? withdrawnBadge(product.badgeWithdrawnAt, product.withdrawalReason)
    : NO_BADGE;
}

function reasonToWithdraw(row, { verified, withdrawalReason = 'other', ingredients, warnings = [] }) {
  if (verified === false) return withdrawalReason;
  const recalledBefore = JSON.parse(row.warnings).filter(isFullRecall);
  const isNewRecall = (warning) =>
    isFullRecall(warning) && !recalledBefore.some(({ id }) => id === warning.id);
  if (warnings.some(isNewRecall)) return 'recall';
  return ingredients !== undefined && isAnotherFormula(row.ingredients, ingredients)
    ? 'formula_changed'
    : null;
}

/**
 * The badge columns of a product row after `changes`, or null when its badge stays as it is. A badge covers what
 * was checked, so other ingredients withdraw it unless the same change verifies the product anew.
 */
export function nextBadge(row, { changes, by, now }) {
  if (changes.verified && (by?.moderatorId || !isRecalled(row))) return givenBadge(changes, { by, now });
  const reason = row.verified && reasonToWithdraw(row, changes);
  return reason ? withdrawnBadge(now, reason) : null;
}
