import { REPORT_DECISIONS, likelyReason } from '../../domain/report.js';
import { lockUser } from '../accounts/users.js';
import { recordAudit } from '../audit.js';
import { Refusal, found } from '../errors.js';
import { lockCatalog } from '../products/writer.js';
import { PLACES, countReasons, findCase, openCase, targetIdOf, updateCase } from '../reportCases/store.js';
import { findReview } from '../reviews/store.js';
import { TARGETS } from './targets.js';

// Publishing a review may earn its author points, and hiding a product changes the catalog. Both of those locks
// come before a product's own.
async function lockTarget({ trx, person }, { targetType, targetId }) {
  const authorId = targetType === 'review' && (await findReview(trx, targetId))?.userId;
  if (authorId) await lockUser(trx, authorId);
  if (targetType === 'product') await lockCatalog(trx);
  const row = found(await TARGETS[targetType].lock(trx, targetId));
  if (row.authorPersonId === person.id) throw new Refusal('own_case');
  return row;
}

async function lockCase(call) {
  const { trx, params, body } = call;
  const known = found(await findCase(trx, params.id));
  const row = await lockTarget(call, { targetType: known.targetType, targetId: targetIdOf(known) });
  const reportCase = found(await findCase(trx, params.id));
  if (reportCase.version !== body.version) throw new Refusal('stale_version');
  return { row, reportCase };
}

function audit({ trx, user, now }, { reportCase, action, ...details }) {
  const target = { targetType: reportCase.targetType, targetId: targetIdOf(reportCase) };
  return recordAudit(trx, { moderatorId: user.id, action: `report.${action}`, ...target, details, now });
}

async function decide(call, { row, reportCase, decision }) {
  const { trx, user, body, now } = call;
  const { id, status, place, since, hideReason, version } = reportCase;
  const { from, to } = REPORT_DECISIONS[decision];
  if (status !== from) throw new Refusal('invalid_transition');

  const target = TARGETS[reportCase.targetType];
  const reasons = await countReasons(trx, reportCase);
  const usualReason = likelyReason({ reasons, heldFor: row.heldFor, hideReason: row.hiddenReason });
  const reason = decision === 'hide' ? (body.reason ?? usualReason) : undefined;
  const changes = target.changesFor(decision, { reason, now });
  if (changes) await target.apply(trx, { row, changes, moderatorId: user.id, now });

  const content = target.contentOf(row);
  await trx
    .updateTable('reports')
    .set({ status: to, judgedDigest: content && target.digestOf(content), decidedVersion: version + 1 })
    .where('caseId', '=', id)
    .where('status', '=', from)
    .execute();
  const targetBefore = changes && Object.fromEntries(Object.keys(changes).map((name) => [name, row[name]]));
  await updateCase(trx, id, {
    status: to,
    place: PLACES.ordinary,
    since: now,
    hideReason: reason ?? null,
    beforeDecision: JSON.stringify({
      reportCase: { status, place, since, hideReason },
      target: targetBefore,
    }),
  });
  await audit(call, {
    reportCase,
    action: decision,
    reason,
    reasons,
    autoHidden: row.hiddenBy === 'reports',
  });
}

/** Applies a moderator's `decision` (hide, dismiss or restore) to a case as they saw it, and audits it. */
export async function decideCase(call, decision) {
  await decide(call, { ...(await lockCase(call)), decision });
}

/** Hides a review that a moderator came across. It gets a case like any other, so it can be restored there. */
export async function hideReview(call) {
  const { trx, params, body, now } = call;
  const target = { targetType: 'review', targetId: params.id };
  const row = await lockTarget(call, target);
  if (row.status === 'deleted') throw new Refusal('not_found');
  if (body.seenUpdatedAt && body.seenUpdatedAt !== row.updatedAt) throw new Refusal('stale_version');
  const reportCase = await findCase(trx, await openCase(trx, { ...target, now }));
  await decide(call, { row, reportCase, decision: 'hide' });
}

/** Puts a case, its reports and its target back as they were before the last decision. */
export async function undoDecision(call) {
  const { trx, user, now } = call;
  const { row, reportCase } = await lockCase(call);
  if (!reportCase.beforeDecision) throw new Refusal('invalid_transition');

  const before = JSON.parse(reportCase.beforeDecision);
  const target = TARGETS[reportCase.targetType];
  if (before.target) await target.apply(trx, { row, changes: before.target, moderatorId: user.id, now });
  await trx
    .updateTable('reports')
    .set({ status: before.reportCase.status })
    .where('caseId', '=', reportCase.id)
    .where('decidedVersion', '=', reportCase.version)
    .execute();
  await updateCase(trx, reportCase.id, before.reportCase);
  await audit(call, { reportCase, action: 'undo' });
}
