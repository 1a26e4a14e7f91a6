import { REPORT_DECISIONS } from '../../domain/report.js';
import { recordAudit } from '../audit.js';
import { Refusal, found } from '../errors.js';
import { lockCatalog } from '../products/writer.js';
import { PLACES, countReasons, findCase, targetIdOf, updateCase } from './cases.js';
import { TARGETS } from './targets.js';

async function lockCase(trx, id) {
  const known = found(await findCase(trx, id));
  // Hiding a product takes the catalog's lock, which other writers take before a product's own.
  if (known.targetType === 'product') await lockCatalog(trx);
  const row = found(await TARGETS[known.targetType].lock(trx, targetIdOf(known)));
  return { row, reportCase: found(await findCase(trx, id)) };
}

/** Applies a moderator's `decision` (hide, dismiss or restore) to a case and its reports, and audits it. */
export async function decideCase(trx, { id, decision, moderatorId, input, now }) {
  const { from, to } = REPORT_DECISIONS[decision];
  const { row, reportCase } = await lockCase(trx, id);
  if (reportCase.version !== input.version) throw new Refusal('stale_version');
  if (reportCase.status !== from) throw new Refusal('invalid_transition');

  const { targetType } = reportCase;
  const target = TARGETS[targetType];
  const reasons = await countReasons(trx, reportCase);
  const isHidden = decision === 'hide';
  const reason = isHidden ? (input.reason ?? reasons[0].reason) : undefined;
  const autoHidden = reportCase.place === PLACES.autoHidden;
  // Dismissal undoes only what the reports did, not a hide that staff made elsewhere.
  if (decision !== 'dismiss' || autoHidden) {
    await target.setHidden(trx, { row, isHidden, reason, now });
  }

  const content = target.contentOf(row);
  await trx
    .updateTable('reports')
    .set({ status: to, judgedDigest: content && target.digestOf(content) })
    .where('caseId', '=', id)
    .where('status', '=', from)
    .execute();
  await updateCase(trx, id, { status: to, place: PLACES.ordinary, since: now });
  await recordAudit(trx, {
    moderatorId,
    action: `report.${decision}`,
    targetType,
    targetId: row.id,
    details: { reason, reasons, autoHidden },
    now,
  });
}
