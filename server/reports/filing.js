import { DAY_MS, HOUR_MS } from '../../domain/limits.js';
import { AUTO_HIDE_REPORTERS } from '../../domain/report.js';
import { shiftTime } from '../../domain/time.js';
import { accountsOf } from '../accounts/people.js';
import { countRows } from '../db/count.js';
import { newId } from '../db/ids.js';
import { Refusal, found } from '../errors.js';
import { PLACES, countReasons, openCase, selectReports, updateCase } from '../reportCases/store.js';
import { findWording } from '../reviews/store.js';
import { updateReview } from '../reviews/writer.js';
import { TARGETS } from './targets.js';

const REPORTING_LIMITS = [
  { most: 10, windowMs: HOUR_MS },
  { most: 30, windowMs: DAY_MS },
];

/** Wraps a write that files a report, to refuse a person who has sent too many of any kind lately. */
export function limitReporting({ settings }, file) {
  return async (call) => {
    const { trx, person, now } = call;
    const sent = [
      trx.selectFrom('reports').where('personId', '=', person.id),
      trx.selectFrom('packReports').where('userId', 'in', accountsOf(trx, person.id)),
    ];
    for (const { most, windowMs } of settings.RATE_LIMITS ? REPORTING_LIMITS : []) {
      let count = 0;
      for (const rows of sent)
        count += await countRows(trx, rows.where('createdAt', '>', shiftTime(now, -windowMs)));
      if (count >= most) throw new Refusal('rate_limited');
    }
    return file(call);
  };
}

// What the reporter saw, which is not what a review says now if its author has edited it since.
async function seenContent(trx, { targetType, row, seenUpdatedAt }) {
  const content = TARGETS[targetType].contentOf(row);
  if (targetType !== 'review' || !seenUpdatedAt || seenUpdatedAt === row.updatedAt) return content;
  const wording = await findWording(trx, { reviewId: row.id, updatedAt: seenUpdatedAt });
  return wording ? { ...content, ...wording } : { title: null, text: null, stars: null };
}

/**
 * Whether this adds a note to the person's open report. It refuses one that says nothing new, and one about a
 * review's wording that they reported before or that a moderator then judged. A shop or product can go wrong anew
 * without its words changing, so it can always be reported again.
 */
async function checkEarlierReports(trx, { personId, caseId, targetType, digest, note }) {
  const earlier = await trx
    .selectFrom('reports')
    .select(['status', 'note', 'reportedDigest', 'judgedDigest'])
    .where('personId', '=', personId)
    .where('caseId', '=', caseId)
    .execute();
  const open = earlier.filter(({ status }) => status === 'open');
  const isRepeat =
    open.length > 0
      ? !note || open.some((report) => report.note === note)
      : targetType === 'review' &&
        earlier.some(({ reportedDigest, judgedDigest }) => [reportedDigest, judgedDigest].includes(digest));
  if (isRepeat) throw new Refusal('already_reported');
  return open.length > 0;
}

async function hideIfReportedEnough(trx, { review, caseId, now }) {
  const reportCase = { id: caseId, status: 'open' };
  // A deleted account's reports have no person, so the join leaves them out.
  const counted = selectReports(trx, reportCase)
    .innerJoin('people', 'people.id', 'reports.personId')
    .where('people.suspendedAt', 'is', null)
    .where(({ or, eb, ref }) => or([eb('waitsUntil', 'is', null), eb('waitsUntil', '<=', ref('createdAt'))]))
    .groupBy('people.id');
  if ((await countRows(trx, counted)) < AUTO_HIDE_REPORTERS) return;

  const [{ reason }] = await countReasons(trx, reportCase);
  await updateReview(trx, { review, changes: { hiddenBy: 'reports', hiddenReason: reason }, now });
  await updateCase(trx, caseId, { place: PLACES.outOfSight });
}

/** Records a report with a copy of what was reported, and hides a review once enough people have reported it. */
export async function fileReport({ trx, user, person, body, now }) {
  const { targetType, targetId, reason, note, seenUpdatedAt } = body;
  const target = TARGETS[targetType];
  const row = found(await target.lock(trx, targetId));
  if (target.isRemoved(row)) throw new Refusal('not_found');
  if (row.authorPersonId === person.id) throw new Refusal('own_content');

  const content = await seenContent(trx, { targetType, row, seenUpdatedAt });
  const caseId = await openCase(trx, { targetType, targetId, now });
  const digest = target.digestOf(content);
  const isFollowUp = await checkEarlierReports(trx, {
    personId: person.id,
    caseId,
    targetType,
    digest,
    note,
  });

  const report = { id: newId(), reason, note: note || null, status: 'open', createdAt: now };
  await trx
    .insertInto('reports')
    .values({
      ...report,
      caseId,
      reporterId: user.id,
      personId: person.id,
      isFollowUp: Number(isFollowUp),
      reportedDigest: digest,
      reportedTitle: content.title,
      reportedText: content.text,
      reportedStars: content.stars,
    })
    .execute();

  if (targetType === 'review' && !row.hiddenBy) await hideIfReportedEnough(trx, { review: row, caseId, now });
  return { ...report, targetType, targetId };
}

/** Erases an account's pack reports, and its name and notes from its other reports. Their bare reasons stay. */
export async function eraseReportsOf(trx, { userId, person }) {
  await trx
    .updateTable('reports')
    .set({ reporterId: null, personId: null, note: null })
    .where('personId', '=', person.id)
    .where('reporterId', '=', userId)
    .execute();
  await trx.deleteFrom('packReports').where('userId', '=', userId).execute();
}
