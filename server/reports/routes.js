import { z } from 'zod';
import { idParams, pageOf } from '../../domain/fields.js';
import {
  decisionInput,
  hideReviewInput,
  reportCaseSchema,
  reportCountSchema,
  reportInput,
  reportSchema,
  staffSellerSchema,
} from '../../domain/report.js';
import { findPerson } from '../accounts/people.js';
import { found } from '../errors.js';
import { pageFields } from '../http/paging.js';
import { write } from '../http/write.js';
import { presentSeller } from '../sellers/store.js';
import { decideCase, hideReview, undoDecision } from './decisions.js';
import { fileReport, limitReporting } from './filing.js';
import { packReportRoutes } from './packRoutes.js';
import { countPackGroups } from './packs.js';
import { countOpenCases, listCases } from './queue.js';
import { TARGETS } from './targets.js';

const DECISION_SUMMARIES = {
  hide: 'Hide the reported content',
  dismiss: 'Dismiss the reports, and publish a review that is hidden or held',
  restore: 'Bring back what a moderator hid',
};

const queueQuery = z.strictObject({
  status: z
    .enum(['open', 'actioned', 'dismissed'])
    .default('open')
    .describe('actioned lists what moderators have hidden, and dismissed what they let stand.'),
  ...pageFields,
});

export function reportRoutes(app, context) {
  const { db } = context;
  const decisionRoute = (summary, body) => ({
    schema: { summary, params: idParams, body, response: { 204: z.null() } },
  });

  app.post(
    '/reports',
    {
      schema: {
        summary: 'Report a review, product or seller',
        body: reportInput,
        response: { 201: reportSchema },
      },
    },
    write(context, limitReporting(context, fileReport), { status: 201 }),
  );

  app.get(
    '/staff/reports',
    {
      schema: {
        summary: 'The Reports queue, one row per target',
        querystring: queueQuery,
        response: { 200: pageOf(reportCaseSchema) },
      },
    },
    async ({ user, query }) => listCases(db, { ...query, viewer: found(await findPerson(db, user.id)) }),
  );

  app.get(
    '/staff/reports/count',
    { schema: { summary: 'How many targets await a decision', response: { 200: reportCountSchema } } },
    async () => ({ count: await countOpenCases(db), packCount: await countPackGroups(db) }),
  );

  for (const [decision, summary] of Object.entries(DECISION_SUMMARIES)) {
    app.post(
      `/staff/reports/:id/${decision}`,
      decisionRoute(summary, decisionInput),
      write(context, (call) => decideCase(call, decision)),
    );
  }

  app.post(
    '/staff/reports/:id/undo',
    decisionRoute(
      'Undo the last decision, if nothing has happened since',
      decisionInput.pick({ version: true }),
    ),
    write(context, undoDecision),
  );

  app.post(
    '/staff/reviews/:id/hide',
    decisionRoute('Hide a review, reported or not', hideReviewInput),
    write(context, hideReview),
  );

  app.get(
    '/staff/sellers/:id',
    {
      schema: {
        summary: 'A seller, even when hidden',
        params: idParams,
        response: { 200: staffSellerSchema },
      },
    },
    async ({ params }) => presentSeller(found(await TARGETS.seller.find(db, params.id))),
  );

  packReportRoutes(app, context);
}
