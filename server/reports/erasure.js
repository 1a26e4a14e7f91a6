/** Removes a person's name and notes from the reports that they made. The bare reasons stay for moderators. */
export async function eraseReportsOf(trx, { userId }) {
  await trx
    .updateTable('reports')
    .set({ reporterId: null, note: null })
    .where('reporterId', '=', userId)
    .execute();
}

/** Removes from a review's reports all that could tell who wrote it: the copies, and notes, which may name them. */
export async function forgetReportedAuthor(trx, reviewId) {
  await trx
    .updateTable('reports')
    .set({ reportedTitle: null, reportedText: null, reportedStars: null, note: null })
    .where('caseId', 'in', trx.selectFrom('reportCases').select('id').where('reviewId', '=', reviewId))
    .execute();
}
