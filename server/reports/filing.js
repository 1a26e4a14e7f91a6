import { AUTO_HIDE_REPORTERS } from '../../domain/report.js';
import { newId } from '../db/ids.js';
import { Refusal, found } from '../errors.js';
import { setReviewHidden } from '../reviews/writer.js';
import { PLACES, countReasons, openCase, selectReports, updateCase } from './cases.js';
import { TARGETS } from './targets.js';

// A person has one open report on a target, and cannot report a wording again: neither the one that they saw nor
// the one that a moderator then judged.
function findEarlierReport(trx, { reporterId, caseId, digest }) {
  return trx
    .selectFrom('reports')
    .select('id')
    .where('reporterId', '=', reporterId)
    .where('caseId', '=', caseId)
    .where((where) => where.or({ status: 'open', reportedDigest: digest, judgedDigest: digest }))
    .executeTakeFirst();
}

async function hideIfReportedEnough(trx, { review, caseId, now }) {
  const reportCase = { id: caseId, status: 'open' };
  // Reports from deleted accounts have no reporter, and so cannot be told apart from one person signing up again.
  const { people } = await selectReports(trx, reportCase)
    .select((query) => query.fn.count('reporterId').as('people'))
    .executeTakeFirstOrThrow();
  if (people < AUTO_HIDE_REPORTERS) return;

  const [{ reason }] = await countReasons(trx, reportCase);
  await setReviewHidden(trx, { review, hiddenBy: 'reports', hiddenReason: reason, now });
  await updateCase(trx, caseId, { place: PLACES.autoHidden });
}

/** Records a report with a copy of what was reported, and hides a review once enough people have reported it. */
export async function fileReport(trx, { reporterId, input: { targetType, targetId, reason, note }, now }) {
  const target = TARGETS[targetType];
  const row = found(await target.lock(trx, targetId));
  if (target.isRemoved(row)) throw new Refusal('not_found');
  if (row.userId === reporterId) throw new Refusal('own_content');

  const content = target.contentOf(row);
  const caseId = await openCase(trx, { targetType, targetId, now });
  const digest = target.digestOf(content);
  if (await findEarlierReport(trx, { reporterId, caseId, digest })) throw new Refusal('already_reported');

  const report = { id: newId(), reason, note: note || null, status: 'open', createdAt: now };
  await trx
    .insertInto('reports')
    .values({
      ...report,
      caseId,
      reporterId,
      reportedDigest: digest,
      reportedTitle: content.title,
      reportedText: content.text,
      reportedStars: content.stars,
    })
    .execute();

  if (targetType === 'review' && !row.hiddenBy) await hideIfReportedEnough(trx, { review: row, caseId, now });
  return { ...report, targetType, targetId };
}
